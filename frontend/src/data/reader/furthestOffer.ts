import type { PageEntry } from "@ggr/domain/content/page";
import { TURNS_TO_FORGET } from "@ggr/domain/reader/journey";
import { useState } from "react";
import { storedValue } from "../storage/storedValue";
import { useFurthestPage } from "./places";
import type { Reading } from "./useReading";

/** By guide id: the furthest page that the player did not want to be offered. */
const declined = storedValue(
  "furthestDeclined",
  (stored) => Object(stored) as Record<string, unknown>,
);

export interface FurthestOffer {
  page: PageEntry;
  decline(): void;
}

/** The furthest page read, while it lies ahead and is news: not a page that was just left. */
export function useFurthestOffer(reading: Reading): FurthestOffer | null {
  const { guideId, sitting, visit, contents, entry } = reading;
  const page = useFurthestPage(guideId, contents);
  const unwanted = declined.useValue()[guideId];
  const [since, setSince] = useState({ id: page?.id, serial: visit.serial });
  if (since.id !== page?.id) setSince({ id: page?.id, serial: visit.serial });

  if (!page || !entry || page.order <= entry.order || page.id === unwanted) return null;
  if (sitting.hasVisited(page.id) || visit.serial - since.serial >= TURNS_TO_FORGET) return null;
  return { page, decline: () => void declined.set({ ...declined.get(), [guideId]: page.id }) };
}

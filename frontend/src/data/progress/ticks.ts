import i18next from "i18next";
import { feelTick } from "../../platform/haptics";
import { showNotice } from "../notices";
import { progress } from "./progress";
import { useProgress } from "./useProgress";

export function useFound(markerId: string): boolean {
  return useProgress((book) => book.get("found", markerId) === true);
}

/** Ticks or unticks a marker. With its title, a notice offers to undo that. */
export function setFound(markerId: string, found: boolean, title?: string): void {
  change([markerId], found, title && i18next.t(found ? "map:ticked" : "map:unticked", { title }));
  feelTick(found);
}

/** Unticks whichever of these markers are ticked, and offers to undo that. */
export function resetFound(markerIds: readonly string[]): void {
  const ticked = markerIds.filter((id) => progress().get("found", id));
  change(ticked, false, i18next.t("map:resetDone", { count: ticked.length }));
}

function change(markerIds: readonly string[], found: boolean, message?: string): void {
  // Held, so that Undo reaches this book even if another account has signed in by then.
  const book = progress();
  const write = (value: boolean): void => void book.set("found", markerIds, value || null);
  write(found);
  if (!message) return;
  showNotice({ message, action: { label: i18next.t("undo"), run: () => write(!found) } });
}

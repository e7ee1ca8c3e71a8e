import type { Ad } from "@ggr/domain/api/billing";
import { useMemo } from "react";
import { usePersonalQuery } from "../api/queries";
import { useBenefit } from "./entitlements";

/** The first comes below a phone's first screen, so that its arrival moves nothing in view. */
const FIRST_AFTER = 5;
const THEN_EVERY = 15;

export interface AdPlace {
  id: string;
  ad: Ad;
}

export function isAd(row: object): row is AdPlace {
  return "ad" in row;
}

/** A browse list's rows with ads among them, unless the player has paid for none. */
export function useRowsWithAds<Row>(
  rows: readonly Row[],
  wanted: boolean,
): readonly (Row | AdPlace)[] {
  const shown = !useBenefit("noAds") && wanted && rows.length >= FIRST_AFTER;
  const ads = usePersonalQuery("GET /api/ads", {}, { enabled: shown }).data?.items;
  return useMemo(() => {
    if (!shown || !ads?.length) return rows;
    return rows.flatMap((row, index) => {
      const place = (index + 1 - FIRST_AFTER) / THEN_EVERY;
      const ad = place >= 0 && Number.isInteger(place) ? ads[place % ads.length] : undefined;
      return ad ? [row, { id: `ad ${place}`, ad }] : [row];
    });
  }, [rows, ads, shown]);
}

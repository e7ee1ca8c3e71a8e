import { loadPainter } from "../../components/mapCanvas/loadPainter";
import type { ScreenTable } from "../../navigation/screenTable";

export type MapParams = {
  /**
   * Opens centred on `marker`, or with `checklist` drawn and at its `step`. With `page`, it shows
   * only the markers that the page names, with `named` those of that name, and with `item` those
   * that hold it, which `named` then only labels.
   */
  Map: {
    id: string;
    marker?: string;
    checklist?: string;
    step?: string;
    page?: string;
    named?: string;
    item?: string;
  };
};

/** A screen that took longer to arrive shows a slow connection. */
const QUICK_MS = 200;

export const mapScreens: ScreenTable<MapParams> = {
  Map: {
    path: "maps/:id",
    async load() {
      const asked = Date.now();
      const screen = await import("./MapScreen");
      // Otherwise the canvas loads Skia, after the floor's picture. It also shows any failure.
      if (Date.now() - asked < QUICK_MS) loadPainter().catch(() => {});
      return screen;
    },
  },
};

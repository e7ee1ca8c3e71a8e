import type { Ticks } from "./firstPageApi";

/** Outside the app's own keys, whose presence says that it has run. */
const EARLY_TICKS = "early-ticks";

/** Ticks and unticks made on a drawing, by id, which wait on the device for the app to save them. */
export const earlyTicks = {
  read(): Ticks {
    try {
      return Object(JSON.parse(localStorage.getItem(EARLY_TICKS) ?? "{}")) as never;
    } catch {
      return {};
    }
  },
  add(id: string, found: boolean): void {
    localStorage.setItem(EARLY_TICKS, JSON.stringify({ ...earlyTicks.read(), [id]: found }));
  },
  clear: (): void => localStorage.removeItem(EARLY_TICKS),
};

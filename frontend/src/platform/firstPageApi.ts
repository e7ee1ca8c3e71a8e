import type { FrameEvent, FrameFont } from "@ggr/domain/reader/frameMessages";

/** What `beforeApp.web.ts` leaves for the app, while the server's drawing is on screen. */
export interface FirstPage {
  element: HTMLElement;
  /** Where the player has scrolled to in a page. */
  anchor?: string;
  /** What was done in the page that only the app can answer, such as a tick. */
  events: FrameEvent[];
  /** The last button that was pressed in vain, by `nameOf`. */
  pressed?: string;
  /** The faces that the drawing's page is set in, as they arrive. */
  fonts: FrameFont[];
}

/** What the app gives for taking over. */
export interface Successor {
  isLoading(scrolled: boolean): boolean;
  saveTicks(ticks: Ticks): Promise<void>;
}

declare global {
  var firstPage: FirstPage | undefined;
}

export const BUTTONS = "button, a, [role=tab]";

export function nameOf(control: Element): string {
  return control.getAttribute("aria-label") ?? control.textContent ?? "";
}

export type Ticks = Record<string, boolean>;

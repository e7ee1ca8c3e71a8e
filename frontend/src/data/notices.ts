import { observable } from "@legendapp/state";

export interface Notice {
  message: string;
  action?: { label: string; run: () => void };
}

let current: Notice | null = null;
/** Counts notices, so that the same words twice are announced twice. */
export const noticeCount$ = observable(0);

/** How far each open sheet or panel reaches from the foot of the screen, or from its left side. */
export const noticeClearances$ = observable<Record<string, Record<"bottom" | "left", number>>>({});

/** Shows a short message over any screen, with an action such as Undo. Null takes it away. */
export function showNotice(notice: Notice | null): void {
  current = notice;
  noticeCount$.set((count) => count + 1);
}

export function currentNotice(): Notice | null {
  return current;
}

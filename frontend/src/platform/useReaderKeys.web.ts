import { turnOfKey } from "@ggr/domain/reader/turnKeys";
import { useEffect, useEffectEvent } from "react";
import type { ReaderKeys } from "./readerKeys";

const SCROLLS: Record<string, number> = {
  ArrowDown: 0.1,
  ArrowUp: -0.1,
  PageDown: 0.9,
  PageUp: -0.9,
};
/** Where the arrows already mean something. */
const OWN_ARROWS = "input,textarea,[role=slider],[role=dialog],[role=application]";

/** Turns and scrolls the page by key while the focus is outside its frame. */
export function useReaderKeys(enabled: boolean, { turn, scroll }: ReaderKeys): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.target instanceof Element && event.target.closest(OWN_ARROWS)) return;
    const [by, share] = [turnOfKey(event), SCROLLS[event.key]];
    if (by) turn(by);
    if (!share) return;
    event.preventDefault();
    scroll(share);
  });
  useEffect(() => {
    if (!enabled) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, [enabled]);
}

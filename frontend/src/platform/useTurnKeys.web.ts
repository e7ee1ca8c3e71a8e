import { turnOfKey } from "@ggr/domain/reader/turnKeys";
import { useEffect, useEffectEvent } from "react";

/** Where the arrows already mean something. */
const OWN_ARROWS = "input,textarea,[role=slider],[role=dialog]";

/** Turns the page on the arrow keys while the focus is outside its frame. */
export function useTurnKeys(enabled: boolean, turn: (by: 1 | -1) => void): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const by = turnOfKey(event);
    if (by && !(event.target instanceof Element && event.target.closest(OWN_ARROWS))) turn(by);
  });
  useEffect(() => {
    if (!enabled) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, [enabled]);
}

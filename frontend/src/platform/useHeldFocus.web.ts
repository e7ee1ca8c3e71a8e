import { type RefObject, useLayoutEffect, useRef, useState } from "react";
import type { View } from "react-native";

const TABBABLE = "button, input, textarea, a[href], [tabindex='0']";

/** What opened the last sheet, for one that takes that sheet's place. */
let lastOpener: HTMLElement | null = null;

function wrapTab(sheet: HTMLElement, event: KeyboardEvent): void {
  if (event.key !== "Tab" || sheet.ariaModal !== "true") return;
  const stops = [...sheet.querySelectorAll<HTMLElement>(TABBABLE)].filter(
    (stop) => !stop.closest("[inert], [disabled]"),
  );
  if (event.shiftKey) stops.reverse();
  if (event.target !== stops.at(-1) && !(event.shiftKey && event.target === sheet)) return;
  event.preventDefault();
  stops[0]?.focus();
}

/**
 * A ref for a sheet: the keyboard's focus moves into it, stays there if it is `aria-modal`, and
 * goes back to where it was when the sheet closes.
 */
export function useHeldFocus(): RefObject<View | null> {
  const ref = useRef<View>(null);
  const [focused] = useState(() => document.activeElement as HTMLElement | null);

  useLayoutEffect(() => {
    const sheet = ref.current as unknown as HTMLElement | null;
    if (!sheet) return;
    const opener = (lastOpener = focused?.isConnected ? focused : lastOpener);
    sheet.tabIndex = -1;
    sheet.style.outline = "none";
    if (!sheet.contains(document.activeElement)) sheet.focus({ preventScroll: true });
    // A field that is focused or typed in while the sheet slides in scrolls its frames to show itself.
    const unscroll = ({ target: frame }: Event): void => {
      const holdsSheet = frame instanceof Element && frame.contains(sheet);
      if (holdsSheet && getComputedStyle(frame).overflowY === "hidden") frame.scrollTop = 0;
    };
    for (let frame = sheet.parentElement; frame; frame = frame.parentElement) frame.scrollTop = 0;
    document.addEventListener("scroll", unscroll, true);

    sheet.onkeydown = (event) => wrapTab(sheet, event);
    return () => {
      document.removeEventListener("scroll", unscroll, true);
      if (sheet.contains(document.activeElement)) opener?.focus({ preventScroll: true });
    };
  }, [focused]);
  return ref;
}

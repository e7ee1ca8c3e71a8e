import type { View } from "react-native";

const TABBABLE = "button, input, textarea, a[href], [tabindex='0']";

/**
 * A ref for a sheet: the keyboard's focus moves into it, stays there if it is `aria-modal`, and
 * goes back to where it was when the sheet closes.
 */
export function holdFocus(view: View | null): (() => void) | undefined {
  const sheet = view as unknown as HTMLElement | null;
  if (!sheet) return;
  const opener = document.activeElement as HTMLElement | null;
  sheet.tabIndex = -1;
  sheet.style.outline = "none";
  if (!sheet.contains(opener)) sheet.focus({ preventScroll: true });
  // A field that took the focus before the sheet slid in has scrolled its frames to show itself.
  for (let frame = sheet.parentElement; frame; frame = frame.parentElement) frame.scrollTop = 0;

  const wrapTab = (event: KeyboardEvent): void => {
    if (event.key !== "Tab" || sheet.ariaModal !== "true") return;
    const stops = [...sheet.querySelectorAll<HTMLElement>(TABBABLE)].filter(
      (stop) => !stop.closest("[inert], [disabled]"),
    );
    if (event.shiftKey) stops.reverse();
    if (event.target !== stops.at(-1) && !(event.shiftKey && event.target === sheet)) return;
    event.preventDefault();
    stops[0]?.focus();
  };
  sheet.addEventListener("keydown", wrapTab);
  return () => {
    sheet.removeEventListener("keydown", wrapTab);
    if (sheet.contains(document.activeElement)) opener?.focus({ preventScroll: true });
  };
}

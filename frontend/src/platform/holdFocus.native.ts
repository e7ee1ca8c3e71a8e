import { AccessibilityInfo, type View } from "react-native";

/** A ref for a sheet: a screen reader moves into it. */
export function holdFocus(view: View | null): (() => void) | undefined {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, "focus");
  return undefined;
}

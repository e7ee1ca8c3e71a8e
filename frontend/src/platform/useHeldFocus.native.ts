import { type RefObject, useEffect, useRef } from "react";
import { AccessibilityInfo, type View } from "react-native";

/** A ref for a sheet: a screen reader moves into it. */
export function useHeldFocus(): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, "focus");
  }, []);
  return ref;
}

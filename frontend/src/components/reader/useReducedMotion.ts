import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useReducedMotion as useReducedAtLaunch } from "react-native-reanimated";

/** Whether the device asks for less motion now. Reanimated only knows whether it did at launch. */
export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(useReducedAtLaunch());
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const listener = AccessibilityInfo.addEventListener("reduceMotionChanged", setReduced);
    return () => listener?.remove();
  }, []);
  return reduced;
}

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId } from "react";
import { noticeClearances$ } from "../../data/notices";

/** Keeps notices above a control of this height at the foot, or beside one docked at this width. */
export function useNoticeClearance(height: number, dockWidth: number | null = null): void {
  const id = useId();
  const shown = useIsFocused();
  useEffect(() => {
    if (!shown) return;
    noticeClearances$[id]!.set(
      dockWidth === null ? { bottom: height, left: 0 } : { bottom: 0, left: dockWidth },
    );
    return () => void noticeClearances$[id]!.delete();
  }, [id, shown, height, dockWidth]);
}

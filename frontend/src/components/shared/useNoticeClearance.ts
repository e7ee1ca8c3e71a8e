import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId } from "react";
import { noticeClearances$ } from "../../data/notices";

/** Keeps notices above a control that covers this much of the screen's foot. */
export function useNoticeClearance(height: number): void {
  const id = useId();
  const shown = useIsFocused();
  useEffect(() => {
    if (!shown) return;
    noticeClearances$[id]!.set(height);
    return () => void noticeClearances$[id]!.delete();
  }, [id, shown, height]);
}

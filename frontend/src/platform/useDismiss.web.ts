import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

/** Calls `dismiss` on the Escape key. */
export function useDismiss(dismiss: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const listener = (event: KeyboardEvent): void => {
        if (event.key === "Escape") dismiss();
      };
      // Captured, because text fields stop their keys from bubbling.
      document.addEventListener("keydown", listener, true);
      return () => document.removeEventListener("keydown", listener, true);
    }, [dismiss]),
  );
}

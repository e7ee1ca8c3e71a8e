import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/** Calls `dismiss` on Android's Back button, in place of leaving the screen. */
export function useDismiss(dismiss: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        dismiss();
        return true;
      });
      return () => listener.remove();
    }, [dismiss]),
  );
}

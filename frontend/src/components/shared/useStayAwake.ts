import { useIsFocused } from "@react-navigation/native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";
import { AppState } from "react-native";

/** Keeps the display on while this screen is in front, as the player's hands are on a controller. */
export function useStayAwake(): void {
  const tag = useId();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    // A device may refuse, as on a low battery, and then simply sleeps.
    const ask = (): Promise<void> => activateKeepAwakeAsync(tag).catch(() => {});
    const release = (): Promise<void> => deactivateKeepAwake(tag).catch(() => {});
    let held = ask();
    // A browser lets go of the screen whenever its tab is hidden, so each return asks again.
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") held = held.then(release).then(ask);
    });
    return () => {
      listener.remove();
      void held.then(release);
    };
  }, [tag, focused]);
}

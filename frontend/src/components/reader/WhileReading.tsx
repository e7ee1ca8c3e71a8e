import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { AppState } from "react-native";
import { usePaper } from "./usePaper";

/** Keeps the screen awake, and the status bar legible on the paper. */
export function WhileReading(): ReactElement {
  // A browser lets go of the screen whenever its tab is hidden, so each return asks again.
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") setReturns((count) => count + 1);
    });
    return () => listener.remove();
  }, []);
  useKeepAwake(`reader ${returns}`, { suppressDeactivateWarnings: true });
  return <StatusBar style={usePaper().scheme === "dark" ? "light" : "dark"} />;
}

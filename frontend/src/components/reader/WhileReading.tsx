import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useStayAwake } from "../shared/useStayAwake";
import { usePaper } from "./usePaper";

/** Keeps the screen awake, and the status bar legible on the paper. */
export function WhileReading(): ReactElement {
  useStayAwake();
  return <StatusBar style={usePaper().scheme === "dark" ? "light" : "dark"} />;
}

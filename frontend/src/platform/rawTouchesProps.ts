import type { Touch } from "@ggr/domain/map/touch";
import type { ReactElement, RefObject } from "react";
import type { View } from "react-native";

/** Worklets, which hear of the touches that have changed. Points are in the view. */
export interface TouchListener {
  /** `fingers` counts all that are down. */
  down(touches: Touch[], fingers: number): void;
  moved(touches: Touch[]): void;
  up(touches: Touch[]): void;
  cancel(): void;
}

export interface RawTouchesProps {
  listener: TouchListener;
  /** The one child, and its ref. */
  children: ReactElement;
  view: RefObject<View | null>;
}

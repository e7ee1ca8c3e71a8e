import type { Move } from "@ggr/domain/map/flight";
import type { RefObject } from "react";
import type { View } from "react-native";

/** A phone moves the map by touch and by buttons alone. */
export function useMouseAndKeys(
  _view: RefObject<View | null>,
  _move: (move: Move, animate: boolean) => void,
  _keysHint: string,
): void {}

export function hasMouse(): boolean {
  return false;
}

import type { Visit } from "@ggr/domain/reader/journey";
import { useEffectEvent, useLayoutEffect } from "react";
import type { ViewStyle } from "react-native";
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { prefs } from "../../data/prefs/prefs";
import { useReducedMotion } from "./useReducedMotion";

/** A page comes in from this far to the side, and has faded out when pulled this far. */
const TRAVEL = 72;
/** The page moves this much for each point that the finger does. */
const DRAG_SHARE = 0.35;
const SETTLE = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface PageTurn {
  style: AnimatedStyle<ViewStyle>;
  /** Follows a swipe. 0 lets the page fall back. */
  drag(distance: number): void;
}

/** The slide and fade of a turning page, unless the player or the device has it off. */
export function usePageTurn({ serial, turn }: Visit): PageTurn {
  const reducedMotion = useReducedMotion();
  const animated = prefs.useValue().animate && !reducedMotion;
  const offset = useSharedValue(0);

  const enter = useEffectEvent(() => {
    if (!animated || turn === 0) return offset.set(0);
    offset.set(withSequence(withTiming(turn * TRAVEL, { duration: 0 }), withTiming(0, SETTLE)));
  });
  useLayoutEffect(() => enter(), [serial]);

  return {
    style: useAnimatedStyle(() => ({
      opacity: Math.max(0, 1 - (offset.get() / TRAVEL) ** 2),
      transform: [{ translateX: offset.get() }],
    })),
    drag(distance) {
      if (!animated) return;
      const pulled = Math.sign(distance) * Math.min(Math.abs(distance) * DRAG_SHARE, TRAVEL * 0.85);
      offset.set(distance === 0 ? withTiming(0, SETTLE) : pulled);
    },
  };
}

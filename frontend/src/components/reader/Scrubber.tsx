import type { PageEntry } from "@ggr/domain/content/page";
import {
  moveScrub,
  needsFineSteps,
  pageAtShare,
  type Scrub,
  shareOfPage,
  startScrub,
} from "@ggr/domain/reader/scrub";
import { type ReactElement, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, State } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { RADIUS, TARGET } from "../../theme/metrics";
import { Text } from "../shared/Text";
import { useIsShort } from "./useIsShort";
import { usePaper } from "./usePaper";

const THUMB = 20;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  Home: -Infinity,
  End: Infinity,
};

/** The page under the thumb during a drag. */
export interface Landing {
  index: number;
  /** The pages are too many for the track, and the finger has not yet lifted to slow it. */
  coarse: boolean;
}

interface Props {
  contents: readonly PageEntry[];
  index: number;
  /** Null when the drag has ended. */
  onScrub: (landing: Landing | null) => void;
  onRelease: (index: number) => void;
  onTurn: (by: 1 | -1) => void;
}

export function Scrubber(props: Props): ReactElement {
  const { contents, index, onRelease, onTurn } = props;
  const { t } = useTranslation("reader");
  const { accent, rule, muted } = usePaper();
  const short = useIsShort();
  const [width, setWidth] = useState(0);
  const count = contents.length;
  const entry = contents[index];
  const movable = count > 1;

  const share = useSharedValue(shareOfPage(index, count));
  useLayoutEffect(() => share.set(shareOfPage(index, count)), [share, index, count]);

  // The gesture is made once, because replacing it would end a drag.
  const latest = useRef({ ...props, track: { width, count } });
  useLayoutEffect(() => void (latest.current = { ...props, track: { width, count } }));
  const drag = useMemo(() => {
    // In an object, because the worklets plugin gives each callback its own copy of a variable.
    const held: { scrub: Scrub | null } = { scrub: null };
    function follow(next: Scrub): void {
      const { track, onScrub } = latest.current;
      held.scrub = next;
      share.set(next.share);
      const coarse = needsFineSteps(track) && !next.detached;
      onScrub({ index: pageAtShare(next.share, track.count), coarse });
    }
    return Gesture.Pan()
      .withTestId("scrubber")
      .runOnJS(true)
      .enabled(movable)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x }) => {
        const { track, index: from } = latest.current;
        follow(startScrub(x - THUMB / 2, track, shareOfPage(from, track.count)));
      })
      .onUpdate(({ x, y }) => {
        if (held.scrub) follow(moveScrub(held.scrub, x - THUMB / 2, -y, latest.current.track));
      })
      .onFinalize(({ state }) => {
        const { track, index: from, onScrub, onRelease: release } = latest.current;
        const { scrub } = held;
        const to =
          scrub && state !== State.CANCELLED ? pageAtShare(scrub.share, track.count) : from;
        held.scrub = null;
        share.set(shareOfPage(to, track.count));
        if (to !== from) release(to);
        onScrub(null);
      });
  }, [movable, share]);

  function step(by: number): void {
    const to = Math.max(0, Math.min(count - 1, index + by));
    if (to === index) return;
    if (by === 1 || by === -1) onTurn(by);
    else onRelease(to);
  }
  const keys = {
    onKeyDown(event: { key: string; altKey: boolean; preventDefault(): void }): void {
      const by = KEY_STEPS[event.key];
      if (!by || event.altKey) return;
      event.preventDefault();
      step(by);
    },
  };

  const filled = useAnimatedStyle(() => ({ width: share.get() * width }));
  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: share.get() * width }] }));
  const numbers = { order: index + 1, total: count };
  return (
    <View style={[styles.fill, short && styles.row]}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          // VoiceOver does not take role="slider" for something that it can adjust.
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label={t("scrubber.label")}
          aria-disabled={!movable}
          aria-valuemin={1}
          aria-valuemax={Math.max(1, count)}
          aria-valuenow={Math.max(1, index + 1)}
          aria-valuetext={entry && t("pageOf", { ...numbers, title: entry.title })}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            step(nativeEvent.actionName === "increment" ? 1 : -1)
          }
          {...keys}
          onLayout={({ nativeEvent }) => setWidth(Math.max(0, nativeEvent.layout.width - THUMB))}
          style={[styles.slider, short && styles.fill]}
        >
          <View style={[styles.track, { backgroundColor: rule }]}>
            <Animated.View style={[styles.filled, { backgroundColor: accent }, filled]} />
            {movable && (
              <Animated.View style={[styles.thumb, { backgroundColor: accent }, thumb]} />
            )}
          </View>
        </View>
      </GestureDetector>
      <Text
        aria-hidden
        type="label"
        center
        maxFontSizeMultiplier={1.2}
        style={[short ? styles.beside : styles.under, { color: muted }]}
      >
        {entry && t("scrubber.count", numbers)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  slider: { height: TARGET, justifyContent: "center", userSelect: "none", cursor: "pointer" },
  track: {
    height: 4,
    marginHorizontal: THUMB / 2,
    borderRadius: RADIUS.pill,
    pointerEvents: "none",
  },
  filled: { height: 4, borderRadius: RADIUS.pill },
  thumb: {
    position: "absolute",
    top: 2 - THUMB / 2,
    left: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.pill,
  },
  // Outside the slider, so that a tap on the count moves nothing.
  under: { height: 20, userSelect: "none" },
  beside: { minWidth: 72, userSelect: "none" },
});

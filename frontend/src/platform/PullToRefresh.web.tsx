import { type ReactElement, useEffect, useRef, useState } from "react";
import { ActivityIndicator, type RefreshControlProps, StyleSheet, View } from "react-native";

/** How far a finger must pull, in pixels. The spinner follows at half the distance. */
const PULL = 90;

/** React Native for Web draws nothing for `RefreshControl`. This one wraps the scroll view too. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const { children, style, refreshing, onRefresh, tintColor, progressBackgroundColor } = props;
  const frame = useRef<View>(null);
  const latest = useRef(onRefresh);
  const [pulled, setPulled] = useState(0);
  useEffect(() => void (latest.current = onRefresh));

  useEffect(() => {
    const scroller = (frame.current as unknown as HTMLElement).firstElementChild as HTMLElement;
    const listening = new AbortController();
    const options = { passive: true, signal: listening.signal };
    let startY: number | undefined;
    let distance = 0;
    const pullTo = (pixels: number): void =>
      setPulled((distance = Math.max(0, Math.min(pixels, PULL))));
    const start = ({ touches }: TouchEvent): void => {
      startY = scroller.scrollTop <= 0 ? touches[0]?.clientY : undefined;
    };
    const move = ({ touches }: TouchEvent): void => {
      if (startY !== undefined)
        pullTo(scroller.scrollTop > 0 ? 0 : (touches[0]?.clientY ?? 0) - startY);
    };
    const end = (): void => {
      if (distance === PULL) latest.current?.();
      pullTo(0);
    };
    scroller.addEventListener("touchstart", start, options);
    scroller.addEventListener("touchmove", move, options);
    scroller.addEventListener("touchend", end, options);
    scroller.addEventListener("touchcancel", () => pullTo(0), options);
    return () => listening.abort();
  }, []);

  const shown = refreshing ? PULL : pulled;
  const spinner = {
    top: shown / 2 - 32,
    opacity: shown / PULL,
    backgroundColor: progressBackgroundColor,
  };
  return (
    <View ref={frame} style={[style, styles.frame]}>
      {children}
      {shown > 0 && (
        <ActivityIndicator aria-hidden color={tintColor} style={[styles.spinner, spinner]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  spinner: { position: "absolute", alignSelf: "center", padding: 10, borderRadius: 20 },
});

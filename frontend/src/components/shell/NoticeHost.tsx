import { useSelector } from "@legendapp/state/react";
import { type ReactElement, useEffect } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { currentNotice, noticeClearances$, noticeCount$, showNotice } from "../../data/notices";
import { announce } from "../../platform/announce";
import { GUTTER, RADIUS, TAB_BAR_HEIGHT, TOP_BAR_HEIGHT } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Button } from "../shared/Button";
import { Text } from "../shared/Text";

const SHOWN_MS = { plain: 4000, withAction: 8000 };
const HEIGHT = 48;
const GAP = 8;

function useCovered(side: "bottom" | "left"): number {
  return useSelector(() =>
    Math.max(0, ...Object.values(noticeClearances$.get()).map((each) => each[side])),
  );
}

/**
 * Draws the current notice near the thumb: above the tab bar, the reader's bar or an open sheet.
 * A tap on its words takes it away.
 */
export function NoticeHost(): ReactElement {
  useSelector(noticeCount$);
  const notice = currentNotice();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const docked = useCovered("left");
  // Where something is docked, there is no tab bar and no height to spare.
  const covered = Math.max(useCovered("bottom"), insets.bottom + (docked ? 0 : TAB_BAR_HEIGHT));
  const highest = useWindowDimensions().height - insets.top - TOP_BAR_HEIGHT - HEIGHT - GAP;
  const place = { left: docked + GAP, bottom: Math.min(covered + GAP, highest) };

  useEffect(() => {
    if (!notice) return;
    announce(notice.message);
    const timer = setTimeout(
      () => showNotice(null),
      notice.action ? SHOWN_MS.withAction : SHOWN_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [notice]);

  function act(): void {
    showNotice(null);
    notice?.action?.run();
  }

  return (
    <View role="status" style={[styles.layer, place]}>
      {notice && (
        <View
          style={[styles.notice, { backgroundColor: palette.card, borderColor: palette.cyanText }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => showNotice(null)}
            style={styles.message}
          >
            <Text type="strong">{notice.message}</Text>
          </Pressable>
          {notice.action && <Button look="quiet" label={notice.action.label} onPress={act} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    right: GAP,
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  notice: {
    flexShrink: 1,
    maxWidth: 480,
    minHeight: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  message: {
    flexShrink: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
  },
});

import { useSelector } from "@legendapp/state/react";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { currentNotice, noticeCount$, showNotice } from "../../data/notices";
import { GUTTER, RADIUS, TOP_BAR_HEIGHT } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Button } from "../shared/Button";
import { Text } from "../shared/Text";

const SHOWN_MS = { plain: 4000, withAction: 8000 };
const HEIGHT = 48;
const PAST_BACK = 56;

/**
 * Draws the current notice over the top bar's title, clear of Back and of the rows and ticks below.
 * A tap on its words takes it away.
 */
export function NoticeHost(): ReactElement {
  useSelector(noticeCount$);
  const notice = currentNotice();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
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
    <View role="status" style={[styles.layer, { top: top + (TOP_BAR_HEIGHT - HEIGHT) / 2 }]}>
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
    left: PAST_BACK,
    right: 8,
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

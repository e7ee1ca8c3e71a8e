import { useSelector } from "@legendapp/state/react";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { currentNotice, noticeCount$, showNotice } from "../../data/notices";
import { GUTTER, RADIUS, TOP_BAR_HEIGHT } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Button } from "../shared/Button";
import { Text } from "../shared/Text";

const SHOWN_MS = { plain: 4000, withAction: 8000 };

/** Draws the current notice under the top bar, where no sheet, scrubber or tab bar is. */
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
    <View role="status" style={[styles.layer, { top: top + TOP_BAR_HEIGHT + 64 }]}>
      {notice && (
        <View
          style={[styles.notice, { backgroundColor: palette.card, borderColor: palette.cyanText }]}
        >
          <Text type="strong" style={styles.message}>
            {notice.message}
          </Text>
          {notice.action && <Button look="quiet" label={notice.action.label} onPress={act} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    flexDirection: "row",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
  notice: {
    flexShrink: 1,
    maxWidth: 480,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  message: { flexShrink: 1, paddingVertical: 8, paddingHorizontal: GUTTER },
});

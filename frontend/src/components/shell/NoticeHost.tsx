import { useSelector } from "@legendapp/state/react";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { currentNotice, noticeCount$, showNotice } from "../../data/notices";
import { GUTTER, TOP_BAR_HEIGHT } from "../../theme/metrics";
import { Button } from "../shared/Button";
import { Row } from "../shared/Stack";
import { Text } from "../shared/Text";

const SHOWN_MS = { plain: 4000, withAction: 8000 };

/** Draws the current notice under the top bar, where no sheet, scrubber or tab bar is. */
export function NoticeHost(): ReactElement {
  useSelector(noticeCount$);
  const notice = currentNotice();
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
        <Row
          flexShrink={1}
          maxWidth={480}
          minHeight={48}
          paddingLeft="gutter"
          paddingRight={notice.action ? 0 : "gutter"}
          borderRadius="tile"
          borderWidth={1}
          borderColor="cyanText"
          backgroundColor="card"
        >
          <Text type="strong" style={styles.message}>
            {notice.message}
          </Text>
          {notice.action && <Button look="quiet" label={notice.action.label} onPress={act} />}
        </Row>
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
  message: { flexShrink: 1, paddingVertical: 8 },
});

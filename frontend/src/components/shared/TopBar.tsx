import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TARGET, TOP_BAR_HEIGHT } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Frosted } from "./Frosted";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useGoBack } from "./useGoBack";

export interface TopBarProps {
  title: string;
  /** In place of the Back button. */
  leading?: ReactNode;
  /** Icon buttons at the far end. */
  actions?: ReactNode;
}

export const TopBar = memo(function TopBar({ title, leading, actions }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const palette = usePalette();
  const goBack = useGoBack();
  const frame = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    boxShadow: `0 4px 20px ${palette.glow}`,
  };
  return (
    <View role="banner" style={[styles.frame, frame]}>
      <Frosted />
      <View style={styles.bar}>
        <View style={styles.side}>
          {leading ?? <IconButton icon="arrow-back" label={t("back")} onPress={goBack} />}
        </View>
        <Text
          type="title"
          heading={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          center
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.end]}>{actions}</View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { zIndex: 1 },
  bar: {
    height: TOP_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
  },
  side: { minWidth: TARGET, flexDirection: "row", alignItems: "center" },
  end: { justifyContent: "flex-end" },
  title: { flex: 1 },
});

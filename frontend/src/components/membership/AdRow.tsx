import type { Ad } from "@ggr/domain/api/billing";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GUTTER, RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { openOutside } from "../shared/openOutside";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";

/** Outlined instead of filled, so that it cannot be taken for a guide. */
export function AdRow({ ad: { title, text, url } }: { ad: Ad }): ReactElement {
  const { t } = useTranslation("membership");
  const { navigate } = useNavigation();
  const palette = usePalette();
  return (
    <Touch
      testID="ad-row"
      onPress={() => (url ? openOutside(url) : navigate("Membership"))}
      style={[styles.frame, { borderColor: palette.border }]}
    >
      <Text type="eyebrow" color="muted">
        {t("ad")}
      </Text>
      <Text type="title">{title}</Text>
      <Text type="caption" color="muted">
        {text}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 4,
    padding: GUTTER,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});

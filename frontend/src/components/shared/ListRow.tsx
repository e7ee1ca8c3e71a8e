import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../theme/palettes";
import { usePalette } from "../../theme/usePalette";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props {
  title: string;
  detail?: string;
  detailColor?: ColorName;
  icon?: IconName;
  /** In place of an icon, such as a picture. */
  leading?: ReactNode;
  /** In place of the chevron. It must not be tappable when the row is. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  detailColor = "muted",
  icon,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const Frame = onPress ? Touch : View;
  return (
    <Frame onPress={onPress} style={[styles.row, { borderColor: palette.border }]}>
      {leading ?? (icon && <Icon name={icon} color="cyanText" />)}
      <View style={styles.words}>
        <Text type="strong">{title}</Text>
        {!!detail && (
          <Text type="caption" color={detailColor}>
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingVertical: 8,
    borderBottomWidth: 1,
  },
  words: { flex: 1 },
});

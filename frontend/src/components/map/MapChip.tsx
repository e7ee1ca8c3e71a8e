import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../shared/Icon";
import { Text } from "../shared/Text";
import { Touch, type TouchProps } from "../shared/Touch";
import { Floating } from "./MapButton";

interface Props extends Omit<TouchProps, "children" | "style"> {
  icon: IconName;
  words: string;
  /** It is narrowing what the map shows. */
  lit?: boolean;
  after?: IconName;
}

/** A button with words that floats over a map. */
export function MapChip({ icon, words, lit, after, ...touch }: Props): ReactElement {
  const color = lit ? "cyanText" : "text";
  return (
    <Floating style={styles.ground}>
      <Touch aria-label={words} {...touch} style={styles.chip}>
        <Icon name={icon} size={20} color={color} />
        <Text
          type="button"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.words}
        >
          {words}
        </Text>
        {after && <Icon name={after} size={18} color={color} />}
      </Touch>
    </Floating>
  );
}

const styles = StyleSheet.create({
  ground: { maxWidth: "100%" },
  chip: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: 14 },
  words: { flexShrink: 1 },
});

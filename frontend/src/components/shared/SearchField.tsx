import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { RADIUS, TARGET } from "../../theme/metrics";
import { TYPE } from "../../theme/typography";
import { usePalette } from "../../theme/usePalette";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface Props extends TextInputProps {
  /** What a screen reader calls it. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** `SheetInput` when the field is in a sheet. */
  Input?: React.ComponentType<TextInputProps>;
}

export function SearchField({ label, Input = TextInput, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: palette.tile, borderColor: focused ? palette.cyanText : palette.border },
      ]}
    >
      <Icon name="search" color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[TYPE.input, styles.input, { color: palette.text }]}
        {...input}
      />
      {input.value !== "" && (
        <IconButton
          icon="close"
          color="muted"
          label={t("clearSearch")}
          onPress={() => input.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: "100%",
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  // The pill's border shows the focus.
  input: { flex: 1, minWidth: 0, minHeight: TARGET, outlineStyle: "solid", outlineWidth: 0 },
});

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { TARGET } from "../../theme/metrics";
import { TYPE } from "../../theme/typography";
import { usePalette } from "../../theme/usePalette";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";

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
    <Row
      flexShrink={1}
      flexGrow={0}
      width="100%"
      gap={8}
      paddingLeft={14}
      borderRadius="pill"
      borderWidth={1}
      borderColor={focused ? "cyanText" : "border"}
      backgroundColor="tile"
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
    </Row>
  );
}

const styles = StyleSheet.create({
  // The pill's border shows the focus.
  input: { flex: 1, minWidth: 0, minHeight: TARGET, outlineStyle: "solid", outlineWidth: 0 },
});

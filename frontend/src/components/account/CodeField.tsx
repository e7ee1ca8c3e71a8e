import { CODE_LENGTH } from "@ggr/domain/accounts/inputs";
import { type ReactElement, useRef } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import OtpInput from "react-native-otp-textinput";
import { RADIUS } from "../../theme/metrics";
import { TYPE } from "../../theme/typography";
import { usePalette } from "../../theme/usePalette";
import { Text } from "../shared/Text";

interface Props {
  label: string;
  onChange: (code: string) => void;
}

/** One cell for the whole code: with a cell per digit, pasting and autofill keep only the first. */
export function CodeField({ label, onChange }: Props): ReactElement {
  const palette = usePalette();
  const input = useRef<OtpInput>(null);
  const colors = { color: palette.text, backgroundColor: palette.tile };
  return (
    <View style={styles.field}>
      <Text type="strong">{label}</Text>
      <OtpInput
        ref={input}
        aria-label={label}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        inputCount={1}
        inputCellLength={CODE_LENGTH}
        // A pasted code often brings spaces or words with it.
        maxLength={undefined}
        onChangeText={(text) =>
          input.current?.setValue(text.replace(/\D/g, "").slice(0, CODE_LENGTH))
        }
        handleTextChange={onChange}
        tintColor={palette.cyanText}
        offTintColor={palette.border}
        textInputStyle={{ ...TYPE.display, ...styles.cell, ...colors } as ViewStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  cell: {
    width: "100%",
    height: "auto",
    minHeight: 60,
    margin: 0,
    letterSpacing: 10,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: RADIUS.tile,
  },
});

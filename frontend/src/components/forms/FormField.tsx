import type { ReactElement } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { TYPE } from "../../theme/typography";
import { usePalette } from "../../theme/usePalette";
import { ErrorText } from "../shared/ErrorText";
import { Text } from "../shared/Text";

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  /** Shows a count against this. The form's schema enforces it, so pasted text is never cut. */
  limit?: number;
}

/** A labelled text field of a react-hook-form, with its error beside it. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  label,
  limit,
  style,
  ...input
}: Props<Values>): ReactElement {
  const palette = usePalette();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text = String(value ?? "");
  const colors = {
    color: palette.text,
    backgroundColor: palette.tile,
    borderColor: error ? palette.error : palette.border,
  };
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text type="strong">{label}</Text>
        {limit !== undefined && (
          <Text
            type="caption"
            color={text.length > limit ? "error" : "muted"}
          >{`${text.length} / ${limit}`}</Text>
        )}
      </View>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={!!error}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={palette.muted}
        style={[TYPE.input, styles.input, input.multiline && styles.multiline, colors, style]}
        {...input}
      />
      <ErrorText error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
});

import { HARDEST } from "@ggr/domain/achievements/ratings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StarIcon } from "react-native-star-rating-widget";
import { usePalette } from "../../theme/usePalette";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";

interface Props {
  label: string;
  value: number | null;
  onChange: (value: number) => void;
  disabled?: boolean;
}

const STEPS = Array.from({ length: HARDEST }, (_, index) => index + 1);
const HALVES = [STEPS.slice(0, HARDEST / 2), STEPS.slice(HARDEST / 2)];

/**
 * The widget's own row is one drag surface that takes no keyboard, and ten stars across a phone
 * are too small for a thumb. So each star is a radio button, and the row breaks in the middle.
 */
export function DifficultyStars({ label, value, onChange, disabled }: Props): ReactElement {
  const { t } = useTranslation("achievements");
  const palette = usePalette();
  const star = (step: number): ReactElement => {
    const lit = step <= (value ?? 0);
    return (
      <Touch
        key={step}
        role="radio"
        aria-label={t("star", { value: step, most: HARDEST })}
        aria-checked={step === value}
        disabled={disabled}
        onPress={() => onChange(step)}
        style={styles.star}
      >
        <StarIcon
          index={step}
          size={30}
          type={lit ? "full" : "empty"}
          color={lit ? palette.limeText : palette.muted}
        />
        <Text type="label" color={lit ? "text" : "muted"}>
          {step}
        </Text>
      </Touch>
    );
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {HALVES.map((steps) => (
        <View key={steps[0]} style={styles.half}>
          {steps.map(star)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap" },
  half: { flexGrow: 1, flexDirection: "row" },
  star: { flexGrow: 1, alignItems: "center", paddingVertical: 4 },
});

import type { Achievement } from "@ggr/domain/content/achievement";
import { matchRanges } from "@ggr/domain/text/search";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSecret } from "../../data/spoilers/secrets";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Marked } from "../shared/Marked";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { factWords } from "./achievementWords";

interface Props {
  achievement: Achievement;
  /** Named where the list spans games. */
  gameTitle?: string;
  terms?: readonly string[];
  /** A control of its own, beside the part that opens the achievement. It gets the name shown. */
  tick?: (name: string) => ReactNode;
}

export function AchievementLine({ achievement, gameTitle, terms = [], tick }: Props): ReactElement {
  const { t } = useTranslation("achievements");
  const { t: secretWords } = useTranslation("search");
  const navigation = useNavigation();
  const palette = usePalette();
  const { id } = achievement;
  const { veiled, reveal } = useSecret(achievement);
  const { name, requirement } = veiled
    ? { name: secretWords("secret"), requirement: secretWords("secretDetail") }
    : achievement;
  const sought = veiled ? [] : terms;
  const facts = [gameTitle, factWords(t, achievement)].filter(Boolean).join(" · ");
  return (
    <View style={[styles.tile, { backgroundColor: palette.card }]}>
      <Touch
        aria-label={[name, requirement, facts].filter(Boolean).join(", ")}
        onPress={veiled ? reveal : () => navigation.navigate("Achievement", { id })}
        style={styles.words}
      >
        <Text type="strong">
          <Marked text={name} ranges={matchRanges(name, sought)} />
        </Text>
        <Text type="caption" color="muted" numberOfLines={terms.length > 0 ? undefined : 3}>
          <Marked
            text={requirement || t("noRequirement")}
            ranges={matchRanges(requirement, sought)}
          />
        </Text>
        <Text type="label" color="cyanText">
          {facts}
        </Text>
      </Touch>
      {tick?.(name)}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 6,
    borderRadius: RADIUS.tile,
  },
  words: { flex: 1, alignSelf: "stretch", gap: 3, padding: 14, paddingRight: 8 },
});

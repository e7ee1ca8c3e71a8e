import type { Achievement } from "@ggr/domain/content/achievement";
import { matchRanges } from "@ggr/domain/text/search";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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
  /** A control of its own, beside the part that opens the achievement. */
  tick?: ReactNode;
}

export function AchievementLine({ achievement, gameTitle, terms = [], tick }: Props): ReactElement {
  const { t } = useTranslation("achievements");
  const navigation = useNavigation();
  const palette = usePalette();
  const { id, name, requirement } = achievement;
  const facts = [gameTitle, factWords(t, achievement)].filter(Boolean).join(" · ");
  return (
    <View style={[styles.tile, { backgroundColor: palette.card }]}>
      <Touch
        aria-label={[name, requirement, facts].filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("Achievement", { id })}
        style={styles.words}
      >
        <Text type="strong">
          <Marked text={name} ranges={matchRanges(name, terms)} />
        </Text>
        <Text type="caption" color="muted" numberOfLines={terms.length > 0 ? undefined : 3}>
          <Marked
            text={requirement || t("noRequirement")}
            ranges={matchRanges(requirement, terms)}
          />
        </Text>
        <Text type="label" color="cyanText">
          {facts}
        </Text>
      </Touch>
      {tick}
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

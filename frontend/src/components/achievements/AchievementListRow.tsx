import type { AchievementRow } from "@ggr/domain/api/achievements";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RowProps } from "../listing/BrowseList";
import { BrowseRow, type Fact } from "../listing/BrowseRow";
import { AchievementLine } from "./AchievementLine";

/** A row of the Achievements tab: a game, or an achievement that a search found. */
export const AchievementListRow = memo(function AchievementListRow({
  row: { game, achievement },
  ...place
}: RowProps<AchievementRow>): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  if (achievement) {
    return <AchievementLine achievement={achievement} gameTitle={game.title} terms={place.terms} />;
  }
  const facts: Fact[] = [
    { icon: "emoji-events", text: t("count.achievement", { count: game.achievementCount }) },
  ];
  if (game.hasAchievementGuide) facts.push({ icon: "military-tech", text: t("achievementGuide") });
  return (
    <BrowseRow
      {...place}
      game={game}
      title={game.title}
      byline={[game.publisher]}
      facts={facts}
      onPress={() => navigation.navigate("GameAchievements", { id: game.id })}
    />
  );
});

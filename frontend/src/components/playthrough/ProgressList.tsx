import type { Goals } from "@ggr/domain/content/goals";
import { linesByArea, linesByKind } from "@ggr/domain/playthrough/goalLines";
import { sumOf } from "@ggr/domain/playthrough/goals";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGroupTallies } from "../../data/playthrough/goals";
import { useOutlook } from "../../data/playthrough/outlook";
import { ListRow } from "../shared/ListRow";
import { Loading } from "../shared/States";
import { AreaRow, KindRow } from "./GoalRows";
import { headed, HeadedList, type ListLine } from "./HeadedList";
import { ProgressSummary } from "./ProgressSummary";
import { TagSwitches } from "./TagSwitches";
import { Badge } from "./TallyRow";

export function ProgressList({ gameId, goals }: { gameId: string; goals: Goals }): ReactElement {
  const { t } = useTranslation("playthrough");
  const { navigate } = useNavigation();
  const tallies = useGroupTallies(gameId, goals);
  const outlook = useOutlook(gameId);
  if (!tallies) return <Loading />;
  const { behind, upcoming } = outlook;
  const row = (type: string, draw: ListLine["draw"], index = 0): ListLine => {
    return { key: `${type} ${index}`, type, draw };
  };

  const summary = row("summary", () => (
    <ProgressSummary gameId={gameId} tally={sumOf(tallies)} outlook={outlook} />
  ));
  const left = row("behind", () => (
    <ListRow
      title={t("behindCount", { count: behind.length })}
      leading={<Badge icon="history" fill="cyan" />}
      onPress={() => navigate("LeftBehind", { id: gameId })}
    />
  ));
  const kinds = linesByKind(goals, tallies).map((line, index) =>
    row("kind", () => <KindRow gameId={gameId} line={line} upcoming={upcoming} />, index),
  );
  const areas = linesByArea(goals, tallies).map((line, index) =>
    row("area", () => <AreaRow gameId={gameId} line={line} upcoming={upcoming} />, index),
  );
  const tags = row("tags", () => <TagSwitches gameId={gameId} tags={goals.tags} />);
  return (
    <HeadedList
      lines={[
        summary,
        ...headed(t("behind"), behind.length > 0 ? [left] : []),
        ...headed(t("byKind"), kinds),
        ...headed(t("byArea"), areas),
        ...headed(t("countedTags"), goals.tags.length > 0 ? [tags] : []),
      ]}
    />
  );
}

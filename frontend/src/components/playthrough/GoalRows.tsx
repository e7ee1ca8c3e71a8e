import type { GoalKind } from "@ggr/domain/content/goals";
import type { Errand } from "@ggr/domain/content/playthrough";
import { ownerOf } from "@ggr/domain/ids";
import type { Area, GoalLine } from "@ggr/domain/playthrough/goalLines";
import { nextGoal } from "@ggr/domain/playthrough/goals";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { foundWithin } from "../../data/progress/ticks";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { Badge, BADGE_SIZE, TallyRow } from "./TallyRow";
import { useOpenErrand } from "./useOpenErrand";

interface Props<Subject> {
  gameId: string;
  line: GoalLine<Subject>;
  /** What the walkthrough comes to next is opened first. */
  upcoming: readonly Errand[];
}

const BADGES = {
  steps: { icon: "task-alt", fill: "lime" },
  checklist: { icon: "checklist", fill: "cyan" },
  items: { icon: "inventory-2", fill: "violet" },
  creatures: { icon: "pets", fill: "violet" },
} as const;

function nextIn({ line, upcoming }: Props<unknown>): string | undefined {
  return nextGoal(
    line.tallies,
    upcoming.map(({ tickId }) => tickId),
    foundWithin,
  );
}

/** Opens the map on the line's next marker or, when none is left, on its first map. */
function useOpenMap(props: Props<unknown>): () => void {
  const { navigate } = useNavigation();
  return () => {
    const marker = nextIn(props);
    const id = marker ? ownerOf(marker) : props.line.tallies[0]?.group.ownerId;
    if (id) navigate("Map", { id, marker });
  };
}

export function KindRow(props: Props<GoalKind>): ReactElement {
  const { t } = useTranslation("playthrough");
  const { navigate } = useNavigation();
  const openErrand = useOpenErrand();
  const openMap = useOpenMap(props);
  const { gameId, line, upcoming } = props;
  const kind = line.subject;
  if (kind.type === "category") {
    const badge = <CategoryBadge category={kind.category} size={BADGE_SIZE} />;
    return <TallyRow title={kind.category.name} tally={line} badge={badge} onPress={openMap} />;
  }

  function open(): void {
    const next = nextIn(props);
    if (kind.type === "checklist") return navigate("Checklist", { id: kind.id, marker: next });
    if (kind.type === "steps") {
      const errand = upcoming.find(({ tickId }) => tickId === next);
      return errand ? openErrand(errand) : navigate("Reader", { id: gameId });
    }
    if (next) navigate(kind.type === "items" ? "Item" : "Creature", { id: next });
    else navigate("Database", { id: gameId });
  }
  const title = kind.type === "checklist" ? kind.name : t(`kind.${kind.type}`);
  return (
    <TallyRow title={title} tally={line} badge={<Badge {...BADGES[kind.type]} />} onPress={open} />
  );
}

export function AreaRow(props: Props<Area>): ReactElement {
  const { t } = useTranslation("playthrough");
  const area = props.line.subject;
  return (
    <TallyRow
      title={area.level === "elsewhere" ? t("elsewhere") : area.name}
      tally={props.line}
      badge={area.level === "map" && <Badge icon="map" fill="cyan" />}
      onPress={useOpenMap(props)}
    />
  );
}

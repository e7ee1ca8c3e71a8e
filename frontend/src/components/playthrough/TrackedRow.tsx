import type { Tracked } from "@ggr/domain/content/achievement";
import { ownerOf } from "@ggr/domain/ids";
import { tallyOf } from "@ggr/domain/playthrough/tally";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoals } from "../../data/playthrough/goals";
import { useIsTicked } from "../../data/playthrough/useIsTicked";
import { ListRow } from "../shared/ListRow";
import { Badge, TallyRow } from "./TallyRow";

/** The checklist or category that an achievement asks for, with its count and the way to it. */
export function TrackedRow({ gameId, tracks }: { gameId: string; tracks: Tracked }): ReactElement {
  const { t } = useTranslation("playthrough");
  const { navigate } = useNavigation();
  const ids = useGoals(gameId).data?.tracked[tracks.id] ?? [];
  const isTicked = useIsTicked();
  const next = ids.find((id) => !isTicked(id));
  const isList = tracks.kind === "checklist";

  function open(): void {
    if (isList) navigate("Checklist", { id: tracks.id, marker: next });
    else if (ids[0]) navigate("Map", { id: ownerOf(next ?? ids[0]), marker: next });
    else navigate("GameMaps", { id: gameId });
  }
  const badge = <Badge icon={isList ? "checklist" : "map"} fill="cyan" />;
  // The count is not known yet, or all of it is locked.
  if (ids.length === 0) return <ListRow title={tracks.name} leading={badge} onPress={open} />;
  const tally = tallyOf(ids, isTicked);
  const figure = t("countOf", { ...tally });
  return (
    <TallyRow title={tracks.name} tally={tally} figure={figure} badge={badge} onPress={open} />
  );
}

import type { Guide } from "@ggr/domain/content/guide";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGameMaps } from "../../data/maps/maps";
import { Button } from "../shared/Button";

function MapButton({ guide: { id, mapCount } }: { guide: Guide }): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const [only, another] = useGameMaps(id).data?.items ?? [];
  return (
    <Button
      look="primary"
      icon="map"
      label={t("lead.map", { count: mapCount })}
      onPress={() =>
        only && !another
          ? navigation.navigate("Map", { id: only.id })
          : navigation.navigate("GameMaps", { id })
      }
    />
  );
}

/** The main action of a guide that has no pages to read. */
export function LeadButton({ guide }: { guide: Guide }): ReactElement | null {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  if (guide.hasMaps) return <MapButton guide={guide} />;
  const lead = (
    [
      { has: guide.hasDatabase, icon: "inventory-2", screen: "Database" },
      { has: guide.checklistCount > 0, icon: "checklist", screen: "Checklists" },
      { has: guide.achievementCount > 0, icon: "emoji-events", screen: "GameAchievements" },
      { has: true, icon: "newspaper", screen: "GameUpdates" },
    ] as const
  ).find(({ has }) => has)!;
  return (
    <Button
      look="primary"
      icon={lead.icon}
      label={t(`lead.${lead.screen}`)}
      onPress={() => navigation.navigate(lead.screen, { id: guide.id })}
    />
  );
}

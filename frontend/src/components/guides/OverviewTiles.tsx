import type { Guide } from "@ggr/domain/content/guide";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useChecklistProgress, useChecklists } from "../../data/checklists/checklists";
import { GUTTER, RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Icon, type IconName } from "../shared/Icon";
import { Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { databaseSize } from "./guideWords";

interface TileProps {
  icon: IconName;
  label: string;
  figure: number | string;
  /** For a screen reader, where the figure alone says too little. */
  spoken?: string;
  onPress: () => void;
}

const LEAST_TILE_WIDTH = 136;

function Tile({ icon, label, figure, spoken, onPress }: TileProps): ReactElement {
  const { t } = useTranslation("guides");
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const shown = typeof figure === "number" ? t("number", { value: figure }) : figure;
  return (
    <Touch
      aria-label={`${label}, ${spoken ?? shown}`}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: LEAST_TILE_WIDTH * fontScale, backgroundColor: palette.tile },
      ]}
    >
      <Row justifyContent="space-between" gap={4}>
        <Text type={shown.length > 6 ? "title" : "display"} style={styles.figure}>
          {shown}
        </Text>
        <Icon name={icon} color="cyanText" />
      </Row>
      <Text type="eyebrow" color="muted">
        {label}
      </Text>
    </Touch>
  );
}

function ChecklistTile({ guide: { id, checklistCount } }: { guide: Guide }): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const checklists = useChecklists(id).data?.items;
  const { found, total } = useChecklistProgress(checklists ?? []);
  return (
    <Tile
      icon="checklist"
      label={t("tiles.checklists")}
      figure={checklists ? `${found}/${total}` : "–"}
      spoken={checklists ? t("foundOf", { found, total }) : String(checklistCount)}
      onPress={() => navigation.navigate("Checklists", { id })}
    />
  );
}

/** A way into each thing that the guide holds, with how much of it there is. */
export function OverviewTiles({ guide }: { guide: Guide }): ReactElement | null {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const { id } = guide;
  if (!guide.hasMaps && !guide.hasDatabase && guide.achievementCount === 0) return null;
  return (
    <Row flexWrap="wrap" alignItems="stretch" gap={12}>
      {guide.hasMaps && (
        <Tile
          icon="map"
          label={t("tiles.maps")}
          figure={guide.mapCount}
          onPress={() => navigation.navigate("GameMaps", { id })}
        />
      )}
      {guide.hasDatabase && (
        <Tile
          icon="inventory-2"
          label={t("tiles.database")}
          figure={databaseSize(guide)}
          onPress={() => navigation.navigate("Database", { id })}
        />
      )}
      {guide.achievementCount > 0 && (
        <Tile
          icon="emoji-events"
          label={t("tiles.achievements")}
          figure={guide.achievementCount}
          onPress={() => navigation.navigate("GameAchievements", { id })}
        />
      )}
      {guide.checklistCount > 0 && <ChecklistTile guide={guide} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 4,
    paddingVertical: GUTTER,
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
  figure: { flexShrink: 1, lineHeight: 32 },
});

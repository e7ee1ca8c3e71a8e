import { guideAddress } from "@ggr/domain/site/addresses";
import type { Guide } from "@ggr/domain/content/guide";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useChecklistProgress, useChecklists } from "../../data/checklists/checklists";
import { GUTTER, RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Icon, type IconName } from "../shared/Icon";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { databaseSize } from "./guideWords";

interface TileProps {
  icon: IconName;
  /** What it opens. */
  subject: "maps" | "database" | "achievements" | "checklists";
  count: number;
  detail?: string;
  href: string;
  onPress: () => void;
}

const LEAST_TILE_WIDTH = 136;

function Tile({ icon, subject, count, detail, href, onPress }: TileProps): ReactElement {
  const { t } = useTranslation("guides");
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const figure = t("number", { value: count });
  return (
    <Touch
      aria-label={[t(`tiles.${subject}`), figure, detail].filter(Boolean).join(", ")}
      href={href}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: LEAST_TILE_WIDTH * fontScale, backgroundColor: palette.tile },
      ]}
    >
      <View style={styles.top}>
        <Text type={figure.length > 6 ? "title" : "display"} style={styles.figure}>
          {figure}
        </Text>
        <Icon name={icon} color="cyanText" />
      </View>
      <Text type="eyebrow" color="muted">
        {t(`tileCounts.${subject}`, { count })}
      </Text>
      {!!detail && <Text type="caption">{detail}</Text>}
    </Touch>
  );
}

function ChecklistTile({ guide: { id, checklistCount } }: { guide: Guide }): ReactElement {
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const checklists = useChecklists(id).data?.items;
  const tally = useChecklistProgress(checklists ?? []);
  return (
    <Tile
      icon="checklist"
      subject="checklists"
      count={checklistCount}
      detail={checklists && t("foundOf", tally)}
      href={`${guideAddress(id)}/checklists`}
      onPress={() => navigation.navigate("Checklists", { id })}
    />
  );
}

/** A way into each thing that the guide holds, with how much of it there is. */
export function OverviewTiles({ guide }: { guide: Guide }): ReactElement | null {
  const navigation = useNavigation();
  const { id } = guide;
  const { hasMaps, hasDatabase, achievementCount, checklistCount } = guide;
  if (!hasMaps && !hasDatabase && achievementCount + checklistCount === 0) return null;
  return (
    <View style={styles.tiles}>
      {hasMaps && (
        <Tile
          icon="map"
          subject="maps"
          count={guide.mapCount}
          href={`${guideAddress(id)}/maps`}
          onPress={() => navigation.navigate("GameMaps", { id })}
        />
      )}
      {hasDatabase && (
        <Tile
          icon="inventory-2"
          subject="database"
          count={databaseSize(guide)}
          href={`/games/${id}/database`}
          onPress={() => navigation.navigate("Database", { id })}
        />
      )}
      {achievementCount > 0 && (
        <Tile
          icon="emoji-events"
          subject="achievements"
          count={achievementCount}
          href={`/games/${id}/achievements`}
          onPress={() => navigation.navigate("GameAchievements", { id })}
        />
      )}
      {checklistCount > 0 && <ChecklistTile guide={guide} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 4 },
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

import type { ChecklistLocation } from "@ggr/domain/api/checklists";
import type { ScreenshotGroup } from "@ggr/domain/checklists/screenshotGroups";
import { gameOf, ownerOf } from "@ggr/domain/ids";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { setFound, useFound, useFoundCount } from "../../data/progress/ticks";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Button } from "../shared/Button";
import { Card } from "../shared/Card";
import { Icon } from "../shared/Icon";
import { Text } from "../shared/Text";
import { Tick } from "../shared/Tick";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";
import { Screenshot } from "./Screenshot";

interface RowProps {
  /** The location that the player came for. */
  currentId: string | undefined;
  currentRef: Ref<View>;
  hideFound: boolean;
  openMap: (mapId: string, markerId: string) => void;
}

interface Props extends RowProps {
  group: ScreenshotGroup<ChecklistLocation>;
  stripe: number;
}

/** One screenshot and every location in it, each with its own tick. */
export const LocationCard = memo(function LocationCard({
  group,
  stripe,
  ...row
}: Props): ReactElement {
  const { start } = group;
  const titles = useVeiledTitles(gameOf(group.locations[0]?.id ?? ""));
  // A tick lifts the veil.
  useFoundCount(group.locations.map(({ id }) => id));
  const ahead = group.locations.map(({ markerId }) => !!markerId && titles.hidesMarker(markerId));
  const locations = group.locations.map((location, offset) =>
    ahead[offset] ? { ...location, title: titles.standIn, text: "" } : location,
  );
  const screenshotUrl = ahead.every(Boolean) ? null : group.screenshotUrl;
  return (
    <View testID="checklist-card" style={styles.spaced}>
      <Card stripe={stripe} style={styles.card}>
        {screenshotUrl && <Screenshot url={screenshotUrl} title={locations[0]?.title ?? ""} />}
        {locations.map((location, offset) => (
          <LocationRow key={offset} location={location} number={start + offset + 1} {...row} />
        ))}
      </Card>
    </View>
  );
});

function LocationRow({
  location: { id, markerId, isLocked, title, text, mapName, floorName },
  number,
  currentId,
  currentRef,
  hideFound,
  openMap,
}: RowProps & { location: ChecklistLocation; number: number }): ReactElement | null {
  const { t } = useTranslation("checklists");
  const { navigate } = useNavigation();
  const found = useFound(id);
  const palette = usePalette();
  const current = id === currentId;
  if (found && hideFound) return null;

  const color = found || isLocked ? "muted" : "text";
  const heading = (
    <Text type="strong" color={color} style={styles.grow}>
      {t("numbered", { number, title })}
    </Text>
  );
  const action = isLocked
    ? {
        label: t("unlock"),
        "aria-label": t("unlockNamed", { title }),
        onPress: () => navigate("Membership", { gameId: gameOf(id), wants: "mapExtras" }),
      }
    : {
        icon: "place" as const,
        label: t("showOnMap"),
        "aria-label": t("showNamed", { title }),
        onPress: () => openMap(ownerOf(id), id),
      };
  return (
    <View
      ref={current ? currentRef : undefined}
      style={[styles.row, current && { backgroundColor: palette.selected }]}
    >
      {isLocked ? (
        <View style={styles.locked}>
          <Icon name="lock" size={24} color="muted" />
          {heading}
        </View>
      ) : (
        <Tick
          label={title}
          subject={id}
          checked={found}
          // A row that vanishes when it is ticked needs a way back.
          onChange={(ticked) => setFound(id, ticked, hideFound ? title : undefined)}
        >
          {heading}
        </Tick>
      )}
      <View style={styles.body}>
        {!!text && <Text color={color}>{text}</Text>}
        {markerId && (
          <View style={styles.foot}>
            <Text type="caption" color="muted" style={styles.place}>
              {[mapName, isLocked ? t("locked") : floorName].filter(Boolean).join(" · ")}
            </Text>
            <Button look="quiet" {...action} style={styles.show} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: 12 },
  card: { padding: 12, paddingBottom: 6, gap: 4 },
  row: { borderRadius: RADIUS.tile },
  grow: { flex: 1 },
  locked: { flexDirection: "row", alignItems: "center", gap: 12, padding: 10 },
  body: { paddingLeft: 46, paddingRight: 6 },
  foot: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  // The button drops to a line of its own before the place is squeezed to a word a line.
  place: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  show: { minHeight: 44, paddingHorizontal: 4, gap: 4 },
});

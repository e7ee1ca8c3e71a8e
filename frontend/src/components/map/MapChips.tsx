import { sumOf } from "@ggr/domain/mapView/liveCounts";
import { isCollectible } from "@ggr/domain/playthrough/collectibles";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLive } from "../../data/mapView/useLiveMarkers";
import { Picker } from "../shared/Picker";
import { ChosenChips } from "./ChosenChips";
import { joined } from "./describeMarker";
import { MapChip } from "./MapChip";
import type { MapSession } from "./session";

interface Props {
  session: MapSession;
}

/** The floor and region pickers, and the way to the filters. */
export function MapChips({
  session,
  onHeight,
}: Props & { onHeight: (height: number) => void }): ReactElement {
  const { t } = useTranslation("map");
  const { map, region, chosen, showRegion } = session;
  return (
    <View style={styles.chips} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      {chosen && <ChosenChips map={map} chosen={chosen} />}
      {map.floors.length > 1 && <FloorChip session={session} />}
      {map.categories.length > 0 && !chosen?.isOn && <FilterChip session={session} />}
      {map.regions.length > 0 && !chosen?.isOn && (
        <View style={styles.chip}>
          <Picker
            label={t("region")}
            options={[
              { value: "", label: t("wholeFloor") },
              ...map.regions.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={region?.id ?? null}
            onChange={(picked) => showRegion(map.regions.find(({ id }) => id === picked))}
          />
        </View>
      )}
    </View>
  );
}

/** Its menu says what is left on each floor, of the categories that are switched on. */
function FloorChip({ session: { map, floor, live, showFloor } }: Props): ReactElement {
  const { t } = useTranslation("map");
  const collectibles = useMemo(() => map.categories.filter(isCollectible), [map]);
  useLive(live, () => live?.revision);

  function detailOf(floorId: string): string | undefined {
    if (!live) return undefined;
    const { table, filter } = live;
    if (filter.only) {
      const indices = Array.from(filter.only, (id) => table.indexOf(id));
      const here = indices.filter((index) => index >= 0 && table.floorId(index) === floorId);
      return t("markerCount", { count: here.length });
    }
    const tallyOf = (categories: typeof collectibles): ReturnType<typeof sumOf> =>
      sumOf(
        categories
          .filter(({ id }) => !live.filter.hiddenCategories.has(id))
          .map(({ id }) => live.counts.ofCategory(id, floorId)),
      );
    const { found, total } = tallyOf(collectibles);
    if (total === 0) return t("markerCount", { count: tallyOf(map.categories).total });
    return found < total ? t("leftCount", { count: total - found }) : t("paths.done");
  }

  return (
    <View style={styles.chip}>
      <Picker
        label={t("floor")}
        options={map.floors.map(({ id, name }) => ({
          value: id,
          label: name,
          detail: detailOf(id),
        }))}
        value={floor.id}
        onChange={showFloor}
      />
    </View>
  );
}

function FilterChip({ session: { live, open } }: Props): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "filters" });
  const count = useLive(live, () => live?.shown().length);
  const veiled = useLive(live, () => live?.veiledCount() ?? 0);
  const veiledWords = useTranslation("search").t("veiledCount", { count: veiled });
  const withVeiled = (words: string): string => joined(words, veiled > 0 && veiledWords);
  const narrowed = useLive(
    live,
    () => !!live && (live.filter.hiddenCategories.size > 0 || live.filter.foundMode === "hide"),
  );
  return (
    <MapChip
      icon="filter-list"
      words={count === undefined ? t("title") : withVeiled(t("shown", { count }))}
      aria-label={count === undefined ? t("title") : withVeiled(t("open", { count }))}
      lit={narrowed}
      onPress={() => open({ kind: "filters" })}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 8, pointerEvents: "box-none" },
  chip: { maxWidth: "100%" },
});

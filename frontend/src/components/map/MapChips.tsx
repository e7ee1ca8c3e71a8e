import { WHOLE_FLOOR } from "@ggr/domain/map/geometry";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useProgressVersion } from "../../data/progress/useProgress";
import { Icon } from "../shared/Icon";
import { Picker } from "../shared/Picker";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { Floating } from "./MapButton";
import type { MapSession } from "./session";

/** The floor and region pickers, and the way to the filters. */
export function MapChips({ session }: { session: MapSession }): ReactElement {
  const { t } = useTranslation("map");
  const { map, floor, change, canvas } = session;
  const [regionId, setRegionId] = useState<string | null>(null);

  function showRegion(id: string | null): void {
    const region = map.regions.find((candidate) => candidate.id === id);
    setRegionId(region?.id ?? null);
    if (region) change({ floorId: region.floorId });
    canvas.current?.fitBounds(region?.bounds ?? WHOLE_FLOOR);
  }

  function showFloor(floorId: string): void {
    setRegionId(null);
    change({ floorId });
  }

  const optionsOf = (named: { id: string; name: string }[]): { value: string; label: string }[] =>
    named.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <View style={styles.chips}>
      {map.floors.length > 1 && (
        <View style={styles.chip}>
          <Picker
            label={t("floor")}
            options={optionsOf(map.floors)}
            value={floor.id}
            onChange={showFloor}
          />
        </View>
      )}
      {map.categories.length > 0 && <FilterChip session={session} />}
      {map.regions.length > 0 && (
        <View style={styles.chip}>
          <Picker
            label={t("region")}
            options={[{ value: "", label: t("wholeFloor") }, ...optionsOf(map.regions)]}
            value={regionId}
            onChange={showRegion}
          />
        </View>
      )}
    </View>
  );
}

function FilterChip({ session }: { session: MapSession }): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "filters" });
  const { counts, filter, open } = session;
  useProgressVersion();
  const count = counts?.shownCount(filter);
  const narrowed = filter.hiddenCategories.size > 0 || filter.foundMode === "hide";
  return (
    <Floating>
      <Touch
        aria-label={count === undefined ? t("title") : t("open", { count })}
        onPress={() => open({ kind: "filters" })}
        style={styles.filters}
      >
        <Icon name="filter-list" size={20} color={narrowed ? "cyanText" : "text"} />
        <Text type="button" color={narrowed ? "cyanText" : "text"} maxFontSizeMultiplier={1.5}>
          {count === undefined ? t("title") : t("shown", { count })}
        </Text>
      </Touch>
    </Floating>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 8, pointerEvents: "box-none" },
  chip: { maxWidth: "100%" },
  filters: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: 14 },
});

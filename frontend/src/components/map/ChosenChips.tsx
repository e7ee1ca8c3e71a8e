import { countByMap } from "@ggr/domain/mapView/chosen";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useGameMaps } from "../../data/maps/maps";
import { MapChip } from "./MapChip";
import type { ChosenMarkers, MapSession } from "./session";

/** More chips than this would cover the map. Each map leads on to those after it. */
const MOST_OTHER_MAPS = 2;

/** The chip that lifts the choice and puts it back, and the ways to its markers on other maps. */
export function ChosenChips({
  map,
  chosen,
}: Pick<MapSession, "map"> & { chosen: ChosenMarkers }): ReactElement {
  const { t } = useTranslation("map");
  const { label, ids, isOn, setOn, openMap } = chosen;
  const maps = useGameMaps(map.gameId).data?.items ?? [];
  const counts = useMemo(() => countByMap(ids), [ids]);
  const own = maps.findIndex(({ id }) => id === map.id);
  const others = [...maps.slice(own + 1), ...maps.slice(0, Math.max(0, own))]
    .filter(({ id }) => isOn && counts.has(id))
    .slice(0, MOST_OTHER_MAPS);
  return (
    <>
      <MapChip
        icon="filter-alt"
        words={label}
        lit={isOn}
        after={isOn ? "close" : undefined}
        {...{ "aria-pressed": isOn }}
        accessibilityState={{ selected: isOn }}
        onPress={() => setOn(!isOn)}
      />
      {others.map(({ id, name }) => (
        <MapChip
          key={id}
          icon="map"
          words={t("chosen.elsewhere", { count: counts.get(id), name })}
          onPress={() => openMap(id)}
        />
      ))}
    </>
  );
}

import { markersNamed } from "@ggr/domain/gameSearch/gatherByName";
import { gameOf } from "@ggr/domain/ids";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { joined } from "../../components/map/describeMarker";
import type { ChosenMarkers } from "../../components/map/session";
import { useLocations } from "../../data/database/database";
import { useMarkerTable } from "../../data/maps/maps";
import { isFound } from "../../data/progress/ticks";
import { useVeil } from "../../data/spoilers/horizon";
import { useWork } from "../../data/useWork";
import type { MapParams } from "./routes";

/** What "Show all" asks for: the markers of one name, or those that hold an item. */
export function useSoughtMarkers(link: MapParams["Map"]): Pick<ChosenMarkers, "ids" | "label"> {
  const { t } = useTranslation("search");
  const { id, named, item } = link;
  const table = useMarkerTable(id).data;
  const veil = useVeil(gameOf(id));
  const locations = useLocations(item ?? "").data?.items;
  const namesakes = useWork(
    useCallback(
      function* () {
        return table && named !== undefined && !item ? yield* markersNamed(table, named) : [];
      },
      [table, named, item],
    ),
  );

  const { ids, veiled } = useMemo(() => {
    const held = locations?.flatMap(({ markerId, locked }) => (locked ? [] : markerId));
    const all = (veil && (held ?? namesakes)) ?? [];
    const inSight = all.filter((marker) => !veil?.hidesMarker(marker) || isFound(marker));
    // Where all of them lie ahead, the player has asked for just that.
    const shown = inSight.length > 0 ? inSight : all;
    return { ids: shown, veiled: all.length - shown.length };
  }, [locations, namesakes, veil]);
  const name = named || t("theseMarkers");
  return { ids, label: joined(name, veiled > 0 && t("veiledCount", { count: veiled })) };
}

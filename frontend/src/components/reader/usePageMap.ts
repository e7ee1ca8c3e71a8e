import { ownerOf } from "@ggr/domain/ids";
import { mapToOpen } from "@ggr/domain/mapView/chosen";
import { useNavigation } from "@react-navigation/native";
import { useEffectEvent, useLayoutEffect, useState } from "react";
import { useGameMaps } from "../../data/maps/maps";
import { useBenefit } from "../../data/membership/entitlements";
import { isFound } from "../../data/progress/ticks";
import { usePageMarkers } from "../../data/reader/pageMarkers";
import type { Reading } from "../../data/reader/useReading";
import { type Panels, usePanels } from "./usePanels";

/** A marker that the page points the map at. Each pointing is another object. */
export interface Pointing {
  id: string;
  /** Its link was tapped, or its step came up through a scroll or a tick. */
  by: "link" | "scroll" | "tick";
}

/** The map that goes with the open page. */
export interface PageMap {
  panels: Panels;
  /** Undefined in a game without maps. On a page without markers, it stays the last one. */
  mapId: string | undefined;
  markerIds: string[];
  pointing: Pointing | undefined;
  /** The map button: opens or shuts the panel, and without room for one opens the map's screen. */
  toggle(): void;
  showMap(mapId: string): void;
  /** False if no map beside the page can show that marker. */
  point(pointing: Pointing): boolean;
}

export function usePageMap({ guideId, entry, visit }: Reading): PageMap {
  const navigation = useNavigation();
  const maps = useGameMaps(guideId).data?.items;
  const hasExtras = useBenefit("mapExtras", guideId);
  const panels = usePanels(!!maps?.length);
  const markerIds = usePageMarkers(guideId, entry?.id);
  const [shownId, showMap] = useState<string>();
  const [pointed, setPointed] = useState<{ pointing: Pointing; serial: number }>();

  const best = (): string | undefined => mapToOpen(maps ?? [], markerIds, { hasExtras, isFound });
  const followPage = useEffectEvent(() => markerIds.length > 0 && showMap(best()));
  const loaded = !!maps;
  useLayoutEffect(() => void followPage(), [markerIds, loaded]);
  const mapId = maps?.find(({ id }) => id === shownId)?.id ?? best();

  return {
    panels,
    mapId,
    markerIds,
    pointing: pointed?.serial === visit.serial ? pointed.pointing : undefined,
    showMap(id) {
      setPointed(undefined);
      showMap(id);
    },
    toggle() {
      setPointed(undefined);
      if (panels.possible) return panels.pinMap(!panels.map);
      const id = markerIds.length > 0 ? best() : mapId;
      if (id) navigation.navigate("Map", { id, page: entry?.id });
    },
    point(pointing) {
      const map = maps?.find(({ id }) => id === ownerOf(pointing.id));
      if (!panels.map || !map || (map.isExtra && !hasExtras)) return false;
      setPointed({ pointing, serial: visit.serial });
      showMap(map.id);
      return true;
    },
  };
}

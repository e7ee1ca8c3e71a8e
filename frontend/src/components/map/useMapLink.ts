import { childId, ownerOf } from "@ggr/domain/ids";
import { boundsOf } from "@ggr/domain/map/geometry";
import { firstOpenStep } from "@ggr/domain/mapView/stepping";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import type { MapPath } from "../../data/mapView/usePaths";
import { isFound } from "../../data/progress/ticks";
import type { MapSession } from "./session";

interface Link {
  marker?: string;
  checklist?: string;
}

const AT_ONCE = { animate: false };

/** Shows what the address asks for, and takes it out of the address once the player moves on. */
export function useMapLink(session: MapSession, link: Link): void {
  const navigation = useNavigation();
  const { map, markers, paths, panel, view } = session;
  const markerId =
    link.marker && (ownerOf(link.marker) ? link.marker : childId(map.id, link.marker));
  const path = paths.find(({ kind, id }) => kind === "checklist" && id === link.checklist);
  // Both can turn true late, when a copy kept on the device is replaced by a newer one.
  const hasMarker = !!markerId && !!markers && markers.indexOf(markerId) >= 0;
  const hasPath = path !== undefined;
  const shownId = useRef<string>(undefined);

  const showMarker = useEffectEvent((id: string) => {
    session.open({ kind: "marker", id });
    session.flyToMarker(id, AT_ONCE);
  });
  useEffect(() => {
    if (markerId) showMarker(markerId);
  }, [link, markerId, hasMarker]);

  const drawPath = useEffectEvent(() => path && drawChecklist(session, path, markerId));
  useEffect(() => {
    if (hasPath) drawPath();
  }, [link, hasPath]);

  const sheetOpen = panel?.kind === "marker" && panel.id === markerId;
  const pathDrawn = hasPath && view.following?.id === link.checklist;
  useEffect(() => {
    if (sheetOpen) shownId.current = markerId;
    // A checklist is remembered with the map, so its address is not needed once it is drawn.
    const done = markerId ? shownId.current === markerId && !sheetOpen : pathDrawn;
    if (!done) return;
    shownId.current = undefined;
    navigation.setParams({ marker: undefined, checklist: undefined });
  }, [navigation, link, markerId, sheetOpen, pathDrawn]);
}

function drawChecklist(session: MapSession, path: MapPath, markerId: string | undefined): void {
  const { markers, canvas, change } = session;
  const { kind, id, markerIds } = path;
  const asked = markerId ? markerIds.indexOf(markerId) : -1;
  const step = asked >= 0 ? asked : firstOpenStep(markerIds, isFound);
  change({ following: { kind, id, step } });
  if (markerId || !markers) return;

  const indexes = markerIds.map((marker) => markers.indexOf(marker));
  const floorId = markers.floorId(indexes[step]!);
  const onFloor = indexes.filter((index) => markers.floorId(index) === floorId);
  session.close();
  change({ floorId });
  canvas.current?.fitBounds(boundsOf(onFloor.map((index) => markers.point(index))), AT_ONCE);
}

import { childId, ownerOf } from "@ggr/domain/ids";
import { boundsOf } from "@ggr/domain/map/geometry";
import { firstOpenStep, followingAt, type MapPath } from "@ggr/domain/mapView/paths";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { isFound } from "../../data/progress/ticks";
import type { MapSession } from "./session";

interface Link {
  marker?: string;
  checklist?: string;
  step?: string;
}

const AT_ONCE = { animate: false };

/** Shows what the address asks for, and takes it out of the address once the player moves on. */
export function useMapLink(session: MapSession, link: Link): void {
  const navigation = useNavigation();
  const { map, markers, paths, panel, followed } = session;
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

  const drawPath = useEffectEvent(() => {
    if (!path) return;
    const asked = path.steps.findIndex(({ id }) => id === (markerId ?? link.step));
    const step = asked >= 0 ? asked : firstOpenStep(path.steps, isFound);
    session.change({ following: followingAt(path, step) });
    if (markerId) return;
    session.close();
    frame(session, path, step);
  });
  useEffect(() => {
    if (hasPath) drawPath();
  }, [link, hasPath]);

  const sheetOpen = panel?.kind === "marker" && panel.id === markerId;
  const pathDrawn = hasPath && followed?.path.id === link.checklist;
  useEffect(() => {
    if (sheetOpen) shownId.current = markerId;
    // A checklist is remembered with the map, so its address is not needed once it is drawn.
    const done = markerId ? shownId.current === markerId && !sheetOpen : pathDrawn;
    if (!done) return;
    shownId.current = undefined;
    navigation.setParams({ marker: undefined, checklist: undefined, step: undefined });
  }, [navigation, link, markerId, sheetOpen, pathDrawn]);
}

/** Shows all of the path that is on the floor of this step. */
function frame({ markers, canvas, change }: MapSession, { steps }: MapPath, step: number): void {
  const current = markers?.indexOf(steps[step]!.id) ?? -1;
  if (!markers || current < 0) return;
  const floorId = markers.floorId(current);
  const points = steps
    .map(({ id }) => markers.indexOf(id))
    .filter((index) => index >= 0 && markers.floorId(index) === floorId)
    .map((index) => markers.point(index));
  change({ floorId, regionId: null });
  if (points.length === 1) canvas.current?.flyTo(points[0]!, AT_ONCE);
  else canvas.current?.fitBounds(boundsOf(points), { ...AT_ONCE, keep: markers.point(current) });
}

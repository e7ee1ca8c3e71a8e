import { childId, ownerOf } from "@ggr/domain/ids";
import { firstOpenStep, followingAt } from "@ggr/domain/mapView/paths";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { isFound } from "../../data/progress/ticks";
import { frameMarkers } from "./frameMarkers";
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
    const ids = path.steps.map(({ id }) => id);
    frameMarkers(session, ids, ids[step]!, AT_ONCE);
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

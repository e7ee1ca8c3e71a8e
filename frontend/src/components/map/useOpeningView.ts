import { mainCrowd } from "@ggr/domain/mapView/opening";
import { useEffectEvent, useLayoutEffect, useRef } from "react";
import type { MapSession } from "./session";

/** Brings a map that the player has never moved to where its markers are, once they have come. */
export function useOpeningView(session: MapSession, isLinked: boolean): void {
  const { live, floor, canvas, remembered } = session;
  const decided = useRef(isLinked);
  const aim = useEffectEvent(() => {
    if (!live || decided.current) return;
    decided.current = true;
    const crowd = remembered.view.camera ? null : mainCrowd(live.table, live.shown(), floor);
    if (crowd) canvas.current?.fitBounds(crowd, { animate: false });
  });
  useLayoutEffect(() => aim(), [live]);
}

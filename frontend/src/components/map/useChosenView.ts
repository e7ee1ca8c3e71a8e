import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { isFound } from "../../data/progress/ticks";
import { frameMarkers } from "./frameMarkers";
import type { MapSession } from "./session";

/** Brings the chosen markers into view, on the floor of the first one that is left to find. */
export function useChosenView(session: MapSession): void {
  const { chosen, markers } = session;
  const ids = chosen?.isOn ? chosen.ids : undefined;
  const hasFramed = useRef(false);
  const frame = useEffectEvent(() => {
    const held = ids?.filter((id) => markers && markers.indexOf(id) >= 0) ?? [];
    const main = held.find((id) => !isFound(id)) ?? held[0];
    if (!main) return;
    frameMarkers(session, held, main, { animate: hasFramed.current, roomy: true });
    hasFramed.current = true;
  });
  const loaded = !!markers;
  useLayoutEffect(() => frame(), [ids, loaded]);
}

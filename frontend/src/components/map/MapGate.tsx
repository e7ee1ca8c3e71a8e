import type { GameMap } from "@ggr/domain/content/map";
import { gameOf } from "@ggr/domain/ids";
import type { ReactElement } from "react";
import { isGone } from "../../data/api/client";
import { isLocked, useGameMap, useMapShapes, useMarkerTable } from "../../data/maps/maps";
import { type RememberedView, useRememberedView } from "../../data/mapView/mapView";
import { Loaded, Loading } from "../shared/States";
import { LockedExtra } from "./LockedExtra";

export interface AdmittedMap {
  map: GameMap;
  remembered: RememberedView;
}

interface Props {
  /** Give it as the `key` too. */
  mapId: string;
  children: (admitted: AdmittedMap) => ReactElement;
  /** Frames what says why there is no map: a spinner, a failure or the upgrade card. */
  meanwhile: (state: ReactElement, name: string | undefined) => ReactElement;
}

/** Starts all of the map's reads side by side, and stands in until it can be drawn. */
export function MapGate({ mapId, children, meanwhile }: Props): ReactElement {
  const query = useGameMap(mapId);
  const remembered = useRememberedView(mapId);
  const table = useMarkerTable(mapId);
  useMapShapes(mapId);
  const map = query.data;
  const locked = isLocked(table.error);
  // An extra map's tiles are refused too, so none is asked for until the server has let us in.
  const admitted = !locked && !isGone(query.error) && (!map?.isExtra || table.data !== undefined);

  if (map && remembered && admitted) return children({ map, remembered });
  return meanwhile(
    locked ? (
      <LockedExtra gameId={gameOf(mapId)} />
    ) : (
      <Loaded query={query}>{() => <Loaded query={table}>{() => <Loading />}</Loaded>}</Loaded>
    ),
    map?.name,
  );
}

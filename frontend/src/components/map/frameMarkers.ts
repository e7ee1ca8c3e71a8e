import { boundsOf } from "@ggr/domain/map/geometry";
import type { MapSession } from "./session";

/** Shows all of these markers that are on the floor of the main one, which stays in the clear. */
export function frameMarkers(
  { markers, canvas, change }: MapSession,
  ids: readonly string[],
  mainId: string,
  options: { animate: boolean },
): void {
  const main = markers?.indexOf(mainId) ?? -1;
  if (!markers || main < 0) return;
  const floorId = markers.floorId(main);
  const points = ids
    .map((id) => markers.indexOf(id))
    .filter((index) => index >= 0 && markers.floorId(index) === floorId)
    .map((index) => markers.point(index));
  change({ floorId, regionId: null });
  if (points.length === 1) canvas.current?.flyTo(points[0]!, options);
  else canvas.current?.fitBounds(boundsOf(points), { ...options, keep: markers.point(main) });
}

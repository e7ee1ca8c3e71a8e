import { type Bounds, boundsOf } from "@ggr/domain/map/geometry";
import type { MapSession } from "./session";

/** Ground around the markers: a share of their spread, and at least this much of the floor. */
const AROUND = { share: 0.2, least: 0.02 };

function withGround({ left, top, right, bottom }: Bounds): Bounds {
  const [x, y] = [right - left, bottom - top].map((spread) =>
    Math.max(AROUND.least, spread * AROUND.share),
  ) as [number, number];
  return { left: left - x, top: top - y, right: right + x, bottom: bottom + y };
}

/** Shows all of these markers that are on the floor of the main one, which stays in the clear. */
export function frameMarkers(
  { markers, canvas, change }: MapSession,
  ids: readonly string[],
  mainId: string,
  { animate, roomy }: { animate: boolean; roomy?: boolean },
): void {
  const main = markers?.indexOf(mainId) ?? -1;
  if (!markers || main < 0) return;
  const floorId = markers.floorId(main);
  const points = ids
    .map((id) => markers.indexOf(id))
    .filter((index) => index >= 0 && markers.floorId(index) === floorId)
    .map((index) => markers.point(index));
  change({ floorId, regionId: null });
  const bounds = roomy ? withGround(boundsOf(points)) : boundsOf(points);
  if (points.length === 1) canvas.current?.flyTo(points[0]!, { animate });
  else canvas.current?.fitBounds(bounds, { animate, keep: markers.point(main) });
}

import type { Point, Zone } from "../content/map";
import { matrixOf, project, type View } from "./camera";
import { PIN_SPACING } from "./clusters";
import { type Bounds, distance } from "./geometry";
import { areaOf, covers, type ShapeIndex } from "./shapes";

/** Half of a thumb's 44 points. */
const TAP_REACH = 22;
/** A finger cannot choose between pins that are nearer than this. */
const SAME_SPOT = 8;

interface Target {
  x: number;
  y: number;
}

/** The target nearest to a tap on the screen, followed by any others on the same spot. */
export function targetsAt<Kind extends Target>(
  targets: readonly Kind[],
  { camera, stage }: View,
  tap: Point,
): Kind[] {
  const matrix = matrixOf(camera, stage);
  const near = targets
    .map((target) => {
      const at = project(matrix, target.x, target.y);
      return { target, at, away: distance(at, tap) };
    })
    .filter(({ away }) => away <= TAP_REACH)
    .sort((a, b) => a.away - b.away);
  return near.filter(({ at }) => distance(at, near[0]!.at) < SAME_SPOT).map(({ target }) => target);
}

/** Whether zooming in on markers within these bounds would show them apart. */
export function partsWhenZoomed(bounds: Bounds, { camera, stage }: View): boolean {
  const width = (bounds.right - bounds.left) * stage.spanX;
  const height = (bounds.bottom - bounds.top) * stage.spanY;
  const widest = Math.max(width, height) * 2 ** stage.maxZoom;
  return widest > PIN_SPACING && camera.zoom < stage.maxZoom - 0.01;
}

/** The smallest, so that a zone inside another can be reached. */
export function zoneAt(zones: ShapeIndex<Zone>, point: Point): Zone | undefined {
  const [x, y] = point;
  return zones
    .touching({ left: x, top: y, right: x, bottom: y })
    .filter((zone) => covers(zone, point))
    .sort((a, b) => areaOf(a.polygon) - areaOf(b.polygon))[0];
}

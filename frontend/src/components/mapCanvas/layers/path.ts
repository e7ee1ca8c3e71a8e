import type { Point } from "@ggr/domain/content/map";
import { between, distance } from "@ggr/domain/map/geometry";
import { chevron, marksAlong, type Patch, toPlane } from "@ggr/domain/map/plane";
import { clipLine } from "@ggr/domain/map/shapes";
import type { SkCanvas } from "@shopify/react-native-skia";
import type { MapInk } from "../../../theme/mapInk";
import { strokeJoined } from "../brushes";
import type { DrawnPath } from "../types";

const ARROW_SPACING = 110;
const ARROW_SIZE = 10;
/** On a shorter leg, the pins at its ends would hide an arrow. */
const SHORTEST_ARROWED = 44;

function arrowsOn(leg: [Point, Point], { frame, boldness }: Patch): Point[][] {
  const size = ARROW_SIZE * boldness;
  const length = distance(...leg);
  if (length < SHORTEST_ARROWED) return [];
  const spacing = length / Math.max(1, Math.round(length / ARROW_SPACING));
  return marksAlong(leg, (spacing + size) / 2, spacing, frame).map((mark) =>
    chevron(between(...leg, mark / length), leg, size),
  );
}

/**
 * A route is drawn whole. A checklist's order is no way to walk, so only the legs to and from its
 * current step are. A stop is null when it is not drawn. The way passes over a locked step.
 */
export function drawPath(
  canvas: SkCanvas,
  stops: readonly (Point | null)[],
  { kind, current, steps }: DrawnPath,
  patch: Patch,
  ink: MapInk,
): void {
  const done: Point[][] = [];
  const ahead: Point[][] = [];
  let before = -1;
  stops.forEach((to, place) => {
    if (steps[place]!.where === "locked") return;
    const from = stops[before];
    const isNear = before <= current && current <= place;
    before = place;
    if (!from || !to || (kind === "checklist" && !isNear)) return;
    const leg: [Point, Point] = [toPlane(patch, from), toPlane(patch, to)];
    const lines = place <= current ? done : ahead;
    lines.push(...arrowsOn(leg, patch), ...clipLine(leg, patch.frame));
  });
  strokeJoined(canvas, done, {
    color: ink.pathDone,
    width: 3 * patch.boldness,
    casing: ink.casing,
  });
  strokeJoined(canvas, ahead, { color: ink.path, width: 3.5 * patch.boldness, casing: ink.casing });
}

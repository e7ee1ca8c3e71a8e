import type { Point } from "@ggr/domain/content/map";
import { cornersOf, WHOLE_FLOOR } from "@ggr/domain/map/geometry";
import { type Patch, toPlane } from "@ggr/domain/map/plane";
import { clipLine, clipPolygon } from "@ggr/domain/map/shapes";
import type { SkCanvas } from "@shopify/react-native-skia";
import type { MapInk } from "../../../theme/mapInk";
import { fillPolygons, strokeLines } from "../brushes";

/** Fine squares are from half this to this many points wide. */
const WIDEST_SQUARE = 44;
const FINE_PER_BOLD = 4;

function outlineOf(patch: Patch): Point[] {
  return cornersOf(WHOLE_FLOOR).map((corner) => toPlane(patch, corner));
}

/** A bare sheet in the floor's shape, which also stands in until a picture's first tile arrives. */
export function drawSheet(canvas: SkCanvas, patch: Patch, ink: MapInk): void {
  fillPolygons(canvas, [[clipPolygon(outlineOf(patch), patch.frame)]], ink.floor);
}

/** Squared paper, for a floor without a picture. The squares halve as the player zooms in. */
export function drawGrid(canvas: SkCanvas, patch: Patch, ink: MapInk): void {
  const { bounds, frame, scaleX, scaleY } = patch;
  const longer = Math.max(scaleX, scaleY);
  const side = longer / 2 ** Math.ceil(Math.log2(longer / WIDEST_SQUARE));
  const fine: Point[][] = [];
  const bold: Point[][] = [];
  const rule = (from: number, to: number, step: number, ends: (at: number) => Point[]): void => {
    for (let line = Math.max(1, Math.ceil(from / step)); line * step < Math.min(1, to); line++) {
      const inPlane = ends(line * step).map((end) => toPlane(patch, end));
      (line % FINE_PER_BOLD === 0 ? bold : fine).push(...clipLine(inPlane, frame));
    }
  };
  rule(bounds.left, bounds.right, side / scaleX, (x) => [
    [x, 0],
    [x, 1],
  ]);
  rule(bounds.top, bounds.bottom, side / scaleY, (y) => [
    [0, y],
    [1, y],
  ]);

  const outline = outlineOf(patch);
  drawSheet(canvas, patch, ink);
  strokeLines(canvas, fine, { color: ink.fineGrid, width: 1.2 });
  strokeLines(canvas, bold, { color: ink.boldGrid, width: 1.4 });
  const edge = clipLine([...outline, ...outline.slice(0, 2)], frame);
  strokeLines(canvas, edge, { color: ink.floorEdge, width: 2 });
}

import type { Line } from "@ggr/domain/content/map";
import { type Patch, traced } from "@ggr/domain/map/plane";
import { clipLine } from "@ggr/domain/map/shapes";
import type { SkCanvas } from "@shopify/react-native-skia";
import type { MapInk } from "../../../theme/mapInk";
import { strokeByColor } from "../brushes";

export function drawLines(
  canvas: SkCanvas,
  lines: readonly Line[],
  patch: Patch,
  ink: MapInk,
): void {
  const shapes = lines.map(({ color, points }) => ({
    color: color ?? ink.line,
    runs: clipLine(traced(patch, points), patch.frame),
  }));
  strokeByColor(canvas, shapes, { width: 1.75 });
}

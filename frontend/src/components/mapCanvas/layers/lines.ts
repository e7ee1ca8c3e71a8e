import type { Line } from "@ggr/domain/content/map";
import { type Patch, traced } from "@ggr/domain/map/plane";
import { clipLine } from "@ggr/domain/map/shapes";
import type { SkCanvas } from "@shopify/react-native-skia";
import type { MapInk } from "../../../theme/mapInk";
import { byColor, strokeLines } from "../brushes";

export function drawLines(
  canvas: SkCanvas,
  lines: readonly Line[],
  patch: Patch,
  ink: MapInk,
): void {
  for (const [color, group] of byColor(lines, (line) => line.color ?? ink.line)) {
    const runs = group.flatMap(({ points }) => clipLine(traced(patch, points), patch.frame));
    strokeLines(canvas, runs, { color, width: 1.75 });
  }
}

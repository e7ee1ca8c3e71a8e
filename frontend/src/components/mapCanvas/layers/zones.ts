import type { Zone } from "@ggr/domain/content/map";
import { hashText } from "@ggr/domain/hash";
import { type Patch, traced } from "@ggr/domain/map/plane";
import { clipLine, clipPolygon } from "@ggr/domain/map/shapes";
import type { SkCanvas } from "@shopify/react-native-skia";
import type { MapInk } from "../../../theme/mapInk";
import { fillPolygon, strokeByColor } from "../brushes";

const FILL = 0.14;
const SELECTED_FILL = 0.36;

export function drawZones(
  canvas: SkCanvas,
  zones: readonly Zone[],
  selectedId: string | null | undefined,
  patch: Patch,
  ink: MapInk,
): void {
  const outlines = zones.map((zone) => {
    const polygon = traced(patch, zone.polygon);
    const color = zone.color ?? ink.zones[hashText(zone.id) % ink.zones.length]!;
    const selected = zone.id === selectedId;
    fillPolygon(canvas, clipPolygon(polygon, patch.frame), color, selected ? SELECTED_FILL : FILL);
    // It goes one point past its start, so that the first corner is joined like the rest.
    return { color, selected, runs: clipLine([...polygon, ...polygon.slice(0, 2)], patch.frame) };
  });
  strokeByColor(canvas, outlines, { width: 1.75 * patch.boldness, casing: ink.casing });
  const selected = outlines.filter((outline) => outline.selected);
  strokeByColor(canvas, selected, { width: 4 * patch.boldness, casing: ink.casing });
}

import type { Zone } from "@ggr/domain/content/map";
import { clipRings, type Patch, traced } from "@ggr/domain/map/plane";
import { clipLine } from "@ggr/domain/map/shapes";
import type { SkCanvas } from "@shopify/react-native-skia";
import { type MapInk, zoneInk } from "../../../theme/mapInk";
import { byColor, fillPolygons, strokeLines } from "../brushes";

const PLAIN = { fill: 0.14, width: 1.75 };
const SELECTED = { fill: 0.26, width: 4 };

export function drawZones(
  canvas: SkCanvas,
  zones: readonly Zone[],
  selectedId: string | null | undefined,
  patch: Patch,
  ink: MapInk,
): void {
  const { frame, boldness } = patch;
  const colorOf = (zone: Zone): string => zoneInk(zone, ink);

  const draw = (some: readonly Zone[], { fill, width }: typeof PLAIN): void => {
    const groups = [...byColor(some, colorOf)].map(([color, group]) => ({
      color,
      polygons: group.map(({ polygon, holes = [] }) =>
        [polygon, ...holes].map((ring) => traced(patch, ring)),
      ),
    }));
    for (const { color, polygons } of groups) {
      const clipped = polygons.map((rings) => clipRings(rings, frame));
      fillPolygons(canvas, clipped, color, fill);
    }
    for (const { color, polygons } of groups) {
      // An outline goes one point past its start, so that the first corner is joined like the rest.
      const runs = polygons
        .flat()
        .flatMap((points) => clipLine([...points, ...points.slice(0, 2)], frame));
      strokeLines(canvas, runs, { color, width: width * boldness, casing: ink.casing });
    }
  };
  const selected = zones.filter(({ id }) => id === selectedId);
  draw(zones, PLAIN);
  draw(selected, SELECTED);
}

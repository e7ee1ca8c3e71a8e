import type { Floor, MapShapes, Point } from "@ggr/domain/content/map";

/** Three times the size of a row's cover. */
export const PICTURE = { width: 324, height: 454 };
export const GROUND = "#121a24";

const INK = "#8ff5ff";
const GRID_STEP = 54;
const MOST_SHAPES = 1000;
const MOST_CORNERS = 100;
/** This share of the points at each edge may fall outside, so that a stray one shrinks nothing. */
const STRAYS = 0.02;
const MARGIN = 0.9;

export interface Dot {
  at: Point;
  color: string;
}

function thinned<Value>(values: readonly Value[], most: number): Value[] {
  const step = Math.ceil(values.length / most);
  return values.filter((_, index) => index % step === 0 || index === values.length - 1);
}

/** From a floor's units to the picture's, so that the points fill it. */
function framing(floor: Floor, points: Point[]): (point: Point) => string[] {
  const reach = (axis: 0 | 1, pixels: number): { middle: number; length: number } => {
    const sorted = points.map((point) => point[axis]).sort((a, b) => a - b);
    const stray = Math.floor(sorted.length * STRAYS);
    const [least = 0, most = 1] = [sorted[stray], sorted.at(-1 - stray)];
    return { middle: (least + most) / 2, length: Math.max(most - least, 0.1) * pixels };
  };
  const [across, down] = [reach(0, floor.width), reach(1, floor.height)];
  const scale = MARGIN * Math.min(PICTURE.width / across.length, PICTURE.height / down.length);
  return ([x, y]) =>
    [
      PICTURE.width / 2 + (x - across.middle) * floor.width * scale,
      PICTURE.height / 2 + (y - down.middle) * floor.height * scale,
    ].map((pixels) => pixels.toFixed(1));
}

/** A floor's zones, lines and markers on a grid, as SVG. */
export function sketchOf(floor: Floor, shapes: MapShapes, dots: Dot[]): string {
  const outlines = [
    ...shapes.zones.map((zone) => ({ ...zone, points: zone.polygon, tag: "polygon", fill: 0.22 })),
    ...shapes.lines.map((line) => ({ ...line, tag: "polyline", fill: 0 })),
  ].filter(({ floorId }) => floorId === floor.id);
  const drawn = thinned(outlines, MOST_SHAPES).map((shape) => ({
    ...shape,
    points: thinned(shape.points, MOST_CORNERS),
  }));
  const place = framing(floor, [
    ...drawn.flatMap(({ points }) => points),
    ...dots.map(({ at }) => at),
  ]);
  const paint = (color: string | null): string => (/^#\w+$/.test(color ?? "") ? color! : INK);
  const radius = Math.min(9, Math.max(2.5, 60 / Math.sqrt(dots.length)));
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE.width}" height="${PICTURE.height}">`,
    `<pattern id="grid" width="${GRID_STEP}" height="${GRID_STEP}" patternUnits="userSpaceOnUse">`,
    `<path d="M0 ${GRID_STEP}V0H${GRID_STEP}" fill="none" stroke="${INK}" opacity=".2"/></pattern>`,
    `<rect width="100%" height="100%" fill="${GROUND}"/>`,
    `<rect width="100%" height="100%" fill="url(#grid)"/>`,
    ...drawn.map(
      ({ tag, points, color, fill }) =>
        `<${tag} points="${points.flatMap(place).join(" ")}" fill="${paint(color)}" ` +
        `fill-opacity="${fill}" stroke="${paint(color)}" stroke-width="1.5"/>`,
    ),
    ...dots.map(({ at, color }) => {
      const [x, y] = place(at);
      return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${paint(color)}"/>`;
    }),
    "</svg>",
  ].join("");
}

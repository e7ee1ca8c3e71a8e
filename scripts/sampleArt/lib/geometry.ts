export type Point = readonly [x: number, y: number];

export const distance = (a: Point, b: Point): number =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

export const mix = (a: number, b: number, share: number): number => a + (b - a) * share;

export const along = (a: Point, b: Point, share: number): Point => [
  mix(a[0], b[0], share),
  mix(a[1], b[1], share),
];

/** Eases from 0 at `from` to 1 at `to`. */
export function ramp(from: number, to: number, value: number): number {
  const share = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return share * share * (3 - 2 * share);
}

export function distanceToLine([x, y]: Point, line: readonly Point[]): number {
  let least = Infinity;
  for (let i = 1; i < line.length; i++) {
    const a = line[i - 1]!;
    const dx = line[i]![0] - a[0];
    const dy = line[i]![1] - a[1];
    const reach = ((x - a[0]) * dx + (y - a[1]) * dy) / (dx * dx + dy * dy || 1);
    const share = Math.min(1, Math.max(0, reach));
    least = Math.min(least, (x - a[0] - dx * share) ** 2 + (y - a[1] - dy * share) ** 2);
  }
  return Math.sqrt(least);
}

/** Cuts a line's corners, keeping its ends. */
export function rounded(line: readonly Point[], passes: number): readonly Point[] {
  if (passes === 0) return line;
  const cut = line.slice(1).flatMap((b, i) => [along(line[i]!, b, 0.25), along(line[i]!, b, 0.75)]);
  return rounded([line[0]!, ...cut, line.at(-1)!], passes - 1);
}

/** Reads "x,y x,y", the form of an SVG polyline. */
export const points = (text: string): Point[] =>
  text.split(" ").map((pair) => pair.split(",").map(Number) as unknown as Point);

export const nearest = <T extends { at: Point }>(things: readonly T[], to: Point): T =>
  things.reduce((best, thing) => (distance(thing.at, to) < distance(best.at, to) ? thing : best));

const COMPASS = "east south-east south south-west west north-west north north-east".split(" ");

export function bearing(from: Point, to: Point): string {
  const eighths = Math.round(Math.atan2(to[1] - from[1], to[0] - from[0]) / (Math.PI / 4));
  return COMPASS[(eighths + 8) % 8]!;
}

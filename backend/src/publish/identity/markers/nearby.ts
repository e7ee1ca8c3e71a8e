import type { Point } from "@ggr/domain/content/map";
import Flatbush from "flatbush";

/** Below this, looking at each is quicker than building an index. */
const INDEX_FROM = 12;

export interface Placed {
  /** In shares of the floor as it is now. */
  point: Point;
}

export function distance([ax, ay]: Point, [bx, by]: Point): number {
  return Math.hypot(ax - bx, ay - by);
}

/** Gives at most `count` things within `reach` of a point, nearest first. */
export type Nearby<Thing> = (to: Point, count: number, reach: number) => Thing[];

export function nearbyIn<Thing extends Placed>(things: Thing[]): Nearby<Thing> {
  if (things.length < INDEX_FROM) {
    return (to, count, reach) =>
      things
        .filter(({ point }) => distance(point, to) <= reach)
        .sort((a, b) => distance(a.point, to) - distance(b.point, to))
        .slice(0, count);
  }
  let index: Flatbush | undefined;
  return ([x, y], count, reach) =>
    (index ??= indexOf(things)).neighbors(x, y, count, reach).map((at) => things[at]!);
}

function indexOf(things: Placed[]): Flatbush {
  const index = new Flatbush(things.length);
  for (const { point } of things) index.add(...point);
  index.finish();
  return index;
}

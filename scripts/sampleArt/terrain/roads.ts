import { rounded, type Point } from "../lib/geometry";
import type { Field } from "./field";
import { SPAN, type WorldPlan } from "./plan";

const STEP = 5;
const SIDE = SPAN / STEP;
const MOVES = [-1, 0, 1].flatMap((dx) => [-1, 0, 1].map((dy) => [dx, dy] as const));

const cellOf = ([x, y]: Point): number => Math.round(y / STEP) * SIDE + Math.round(x / STEP);
const pointOf = (cell: number): Point => [(cell % SIDE) * STEP, Math.floor(cell / SIDE) * STEP];

function cheapestWay(costs: Float32Array, from: Point, to: Point): Point[] {
  const spent = new Float64Array(costs.length).fill(Infinity);
  const previous = new Int32Array(costs.length).fill(-1);
  const queue = [cellOf(to)];
  spent[cellOf(to)] = 0;
  for (const cell of queue) {
    for (const [dx, dy] of MOVES) {
      const next = cell + dy * SIDE + dx;
      const total = spent[cell]! + (costs[next] ?? Infinity) * Math.hypot(dx, dy);
      if (!(total < spent[next]! && total < spent[cellOf(from)]!)) continue;
      spent[next] = total;
      previous[next] = cell;
      queue.push(next);
    }
  }
  const way: Point[] = [];
  for (let cell = cellOf(from); cell >= 0; cell = previous[cell]!) way.push(pointOf(cell));
  return [from, ...way.filter((_, i) => i % 2 === 1 && i < way.length - 1), to];
}

/** One line for each stretch between two places, following the cheapest ground. */
export function layRoads(plan: WorldPlan, cost: Field): (readonly Point[])[] {
  const costs = Float32Array.from({ length: SIDE * SIDE }, (_, cell) => cost(...pointOf(cell)));
  return plan.roads.flatMap((road) => {
    const stops = road.split(" ").map((id) => plan.places.find((place) => place.id === id)!.at);
    return stops.slice(1).map((stop, i) => rounded(cheapestWay(costs, stops[i]!, stop), 2));
  });
}

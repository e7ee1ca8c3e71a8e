import { mix } from "../lib/geometry";
import { SPAN } from "./plan";

export type Field = (x: number, y: number) => number;

/** Samples a costly field once on a grid, and reads between the samples afterwards. */
export function sampled(cells: number, field: Field): Field {
  const side = cells + 2;
  const values = new Float32Array(side * side);
  for (let i = 0; i < values.length; i++) {
    values[i] = field(((i % side) * SPAN) / cells, (Math.floor(i / side) * SPAN) / cells);
  }
  return (x, y) => {
    const u = Math.min(cells, Math.max(0, (x * cells) / SPAN));
    const v = Math.min(cells, Math.max(0, (y * cells) / SPAN));
    const across = u - (u | 0);
    const i = (v | 0) * side + (u | 0);
    const upper = mix(values[i]!, values[i + 1]!, across);
    return mix(upper, mix(values[i + side]!, values[i + side + 1]!, across), v - (v | 0));
  };
}

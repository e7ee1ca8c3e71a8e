import { mix } from "./geometry";

export type Rgb = [number, number, number];

export const rgb = (hex: string): Rgb =>
  [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)) as Rgb;

/** Moves `color` towards `other` in place; the map painter does this for every pixel. */
export function tint(color: Rgb, other: Rgb, share: number): void {
  for (let i = 0; i < 3; i++) color[i] = mix(color[i]!, other[i]!, share);
}

export function blend(from: string, to: string, share: number): string {
  const color = rgb(from);
  tint(color, rgb(to), share);
  return `#${color.map((part) => Math.round(part).toString(16).padStart(2, "0")).join("")}`;
}

export const darker = (color: string, share = 0.25): string => blend(color, "#120c24", share);
export const lighter = (color: string, share = 0.35): string => blend(color, "#fffdf2", share);

import { rgb, tint, type Rgb } from "../lib/color";
import { ramp } from "../lib/geometry";
import { sampled } from "./field";
import { SPAN } from "./plan";
import type { World } from "./world";

export const SHALLOWS = "#57a9ad";
const [SHOAL, SEA, DEEP] = [rgb(SHALLOWS), rgb("#27708a"), rgb("#15405e")];
const [FOAM, SAND, ROCK] = [rgb("#d9f0e6"), rgb("#e3d3a1"), rgb("#8d8780")];
const [SNOW, FLOOR, INK] = [rgb("#f3f6f8"), rgb("#2f5a3c"), rgb("#2c3a3c")];
const [SUN, SHADOW, MEADOW] = [rgb("#fff3cf"), rgb("#232c4d"), rgb("#6f9d55")];

/** The sea and the shaded land, as rows of red, green and blue bytes. */
export function paintGround(world: World): Buffer {
  const { plan, inland, height, wooded, toRiver } = world;
  const channels = [0, 1, 2].map((i) => world.blended((biome) => rgb(biome.ground)[i]!));
  const dry = world.blended((biome) => Number(biome.form === "mesas"));
  const firm = world.blended((biome) => Number(biome.form !== "marsh"));
  const mottle = sampled(1000, (x, y) => world.noise(x, y, 16, 4));

  const sea = (x: number, y: number, depth: number): Rgb => {
    const color: Rgb = [...SHOAL];
    tint(color, SEA, ramp(0, 22, depth));
    tint(color, DEEP, ramp(12, 95, depth));
    for (const ring of [0, 4, 9]) {
      tint(color, FOAM, (0.45 - ring * 0.042) * ramp(0.7, 0, Math.abs(depth - ring)) * firm(x, y));
    }
    return color;
  };
  const land = (x: number, y: number, shore: number): Rgb => {
    const color = channels.map((channel) => channel(x, y)) as Rgb;
    const patch = mottle(x, y);
    const level = height(x, y);
    const east = (height(x + 0.4, y) - height(x - 0.4, y)) * 125;
    const south = (height(x, y + 0.4) - height(x, y - 0.4)) * 125;
    const steep = Math.sqrt(east * east + south * south);
    const cold = 1 - dry(x, y);
    tint(color, patch > 0 ? SAND : FLOOR, Math.abs(patch) * 0.17);
    tint(color, MEADOW, 0.6 * ramp(13, 2, toRiver(x, y) + patch * 6));
    tint(color, FLOOR, 0.5 * ramp(-0.12, 0.15, wooded(x, y)));
    tint(color, ROCK, cold * ramp(0.24, 0.5, level + steep * 0.04));
    tint(color, SNOW, cold * ramp(0.56, 0.66, level + patch * 0.1 - steep * 0.015));
    tint(color, SAND, firm(x, y) * ramp(4, 1.5, shore + patch * 3));
    const light = Math.tanh((east + south) * 0.42);
    tint(color, light > 0 ? SUN : SHADOW, Math.abs(light) * (light > 0 ? 0.36 : 0.58));
    tint(color, INK, 0.5 * ramp(0.55, 0.1, shore));
    return color;
  };

  const bytes = Buffer.alloc(plan.pixels ** 2 * 3);
  for (let i = 0; i < plan.pixels ** 2; i++) {
    const x = ((i % plan.pixels) * SPAN) / plan.pixels;
    const y = (Math.floor(i / plan.pixels) * SPAN) / plan.pixels;
    const shore = inland(x, y);
    const color = shore > 0 ? land(x, y, shore) : sea(x, y, -shore);
    for (let part = 0; part < 3; part++) bytes[i * 3 + part] = color[part]!;
  }
  return bytes;
}

import { distance, distanceToLine, mix, nearest, ramp, rounded, type Point } from "../lib/geometry";
import { fractalNoise, type Noise } from "../lib/random";
import { sampled, type Field } from "./field";
import { isTown, type Biome, type WorldPlan } from "./plan";
import { layRoads } from "./roads";

export interface World {
  plan: WorldPlan;
  noise: Noise;
  /** About the distance to the shore; negative in water. */
  inland: Field;
  /** 0 at the shore and about 1 on the highest peak. */
  height: Field;
  slope: Field;
  /** Above 0 where trees grow. */
  wooded: Field;
  toRiver: Field;
  toRoad: Field;
  /** Negative inside a town or a landmark's clearing. */
  toPlace: Field;
  rivers: { name: string; line: readonly Point[] }[];
  roads: (readonly Point[])[];
  biomeAt(at: Point): Biome;
  /** A value of the biomes, blended across their borders. */
  blended(value: (biome: Biome) => number): Field;
}

const toLines = (lines: (readonly Point[])[]): Field =>
  sampled(400, (x, y) => Math.min(...lines.map((line) => distanceToLine([x, y], line))));

export function raiseWorld(plan: WorldPlan): World {
  const noise = fractalNoise(plan.seed);
  const crags = fractalNoise(plan.seed + 1, true);
  const warp = (x: number, y: number, by: number, size: number): Point => [
    x + by * noise(x, y + 900, size, 3),
    y + by * noise(x + 900, y, size, 3),
  ];
  const blended: World["blended"] = (value) =>
    sampled(250, (x, y) => {
      const at = warp(x, y, 40, 110);
      const weights = plan.biomes.map((biome) => Math.exp(-distance(biome.at, at) / 13));
      const sum = weights.reduce((total, weight, i) => total + weight * value(plan.biomes[i]!), 0);
      return sum / weights.reduce((total, weight) => total + weight);
    });
  const marsh = blended((biome) => Number(biome.form === "marsh"));
  const mesas = blended((biome) => Number(biome.form === "mesas"));
  const woods = blended((biome) => biome.woods);

  const toPlace = sampled(400, (x, y) =>
    Math.min(...plan.places.map((place) => distance(place.at, [x, y]) - (isTown(place) ? 13 : 3))),
  );
  const outline = sampled(400, (x, y) => {
    const at = warp(x, y, 30, 120);
    const within = plan.land.map(([cx, cy, r]) => Math.exp((r - distance(at, [cx, cy])) / 12));
    const land = 12 * Math.log(within.reduce((sum, part) => sum + part));
    return Math.min(land, ...plan.water.map(([cx, cy, r]) => distance(at, [cx, cy]) - r));
  });
  const inland = sampled(plan.pixels / 2, (x, y) => {
    const coast = outline(x, y) + 13 * noise(x, y, 42, 5);
    const pools = marsh(x, y) > 0.02 ? Math.min(coast, 2.4 + 9 * noise(x, y * 1.4, 24, 3)) : coast;
    const dry = 4 - toPlace(x, y) + 3 * noise(x, y, 9, 2);
    return Math.max(mix(coast, pools, ramp(0.1, 0.7, marsh(x, y))), dry > -6 ? dry : dry * 4 + 18);
  });

  const rivers = plan.rivers.map(({ name, line }) => {
    const course = rounded(line, 5).map(([x, y]) => warp(x, y, 9, 38));
    const mouth = course.findIndex(([x, y], i) => i > course.length / 2 && outline(x, y) < -14);
    return { name, line: mouth < 0 ? course : course.slice(0, mouth) };
  });
  const toRiver = toLines(rivers.map((river) => river.line));
  const uplift = sampled(250, (x, y) =>
    Math.max(
      ...plan.ridges.map(
        ({ line, width, height }) =>
          height * Math.exp(-((distanceToLine(warp(x, y, 18, 70), line) / width) ** 2)),
      ),
    ),
  );
  const height = sampled(plan.pixels / 2, (x, y) => {
    if (inland(x, y) <= 0) return 0;
    const hills = (0.1 + 0.075 * noise(x, y, 75, 5)) * (1 - 0.85 * marsh(x, y));
    const raw = hills + uplift(x, y) * (0.25 + 0.8 * crags(x, y, 85, 6));
    const stepped = (Math.floor(raw * 13) + ramp(0.55, 0.95, (raw * 13) % 1)) / 13;
    const valley = 0.55 + 0.45 * ramp(0, 26, toRiver(x, y));
    return mix(raw, stepped, mesas(x, y)) * valley * ramp(-4, 34, inland(x, y));
  });
  const slope: Field = (x, y) =>
    Math.hypot(height(x + 1, y) - height(x - 1, y), height(x, y + 1) - height(x, y - 1)) * 50;

  const roads = layRoads(plan, (x, y) => {
    const wet = inland(x, y) < 1.5 ? 14 : toRiver(x, y) < 5 ? 6 : 0;
    return 1.6 + wet + slope(x, y) * 3 + 1.5 * noise(x, y, 30);
  });
  const toRoad = toLines(roads);
  const wooded = sampled(500, (x, y) => {
    const room = Math.min(inland(x, y) - 2, toRoad(x, y) - 3, toRiver(x, y) - 3, toPlace(x, y) - 2);
    const cover = woods(x, y) - 0.55 + 0.75 * noise(x + 300, y, 60, 4);
    return Math.min(room / 8, cover - ramp(0.3, 0.55, height(x, y)));
  });
  const biomeAt = ([x, y]: Point): Biome => nearest(plan.biomes, warp(x, y, 40, 110));
  const fields = { inland, height, slope, wooded, toRiver, toRoad, toPlace };
  return { plan, noise, ...fields, rivers, roads, biomeAt, blended };
}

import { bearing, distance, distanceToLine, nearest, type Point } from "../lib/geometry";
import { seeded } from "../lib/random";
import { SPAN } from "./plan";
import type { World } from "./world";

const HABITATS = {
  shore: (world, x, y) => world.inland(x, y) > 1.5 && world.inland(x, y) < 6,
  shallows: (world, x, y) => world.inland(x, y) < -2 && world.inland(x, y) > -10,
  river: (world, x, y) => world.inland(x, y) > 2 && world.toRiver(x, y) < 2,
  woods: (world, x, y) => world.wooded(x, y) > 0.04,
  meadow: (world, x, y) =>
    world.inland(x, y) > 4 && world.wooded(x, y) < -0.05 && world.height(x, y) < 0.3,
  cliffs: (world, x, y) => world.slope(x, y) > 1.1,
  peaks: (world, x, y) => world.height(x, y) > 0.52,
  roadside: (world, x, y) => world.inland(x, y) > 2 && world.toRoad(x, y) < 4,
} satisfies Record<string, (world: World, x: number, y: number) => boolean>;

/** Something that is found many times over, wherever the land suits it. */
export interface Find {
  name: string;
  category: string;
  item?: string;
  count: number;
  habitat: keyof typeof HABITATS;
  biomes?: string[];
  /** How to spot it; each marker takes one. */
  hints: string[];
}

function surroundings(world: World, at: Point): string {
  const river = world.rivers.find(({ line }) => distanceToLine(at, line) < 12);
  if (river) return `by the ${river.name}`;
  if (world.inland(...at) < 0) return "just off the bank";
  if (world.toRoad(...at) < 8) return "within sight of the road";
  if (world.inland(...at) < 7) return "at the water's edge";
  return `${Math.round(world.height(...at) * 120) * 10} m up in ${world.biomeAt(at).name}`;
}

/** Marker rows, each named and described from the nearest written place. */
export function scatter(world: World, finds: Find[]): object[] {
  const random = seeded(world.plan.seed + 2);
  const landmarks = world.plan.places.filter(({ category }) =>
    ["towns", "landmarks", "mills", "roosts"].includes(category),
  );
  const taken = world.plan.places.map((place) => place.at);
  const titles = new Set<string>();
  return finds.flatMap(({ name, category, item = "", count, habitat, biomes, hints }) => {
    const rows: object[] = [];
    for (let tries = 0; rows.length < count && tries < 400_000; tries++) {
      const at: Point = [random.between(0, SPAN), random.between(0, SPAN)];
      if (!HABITATS[habitat](world, ...at) || world.toPlace(...at) < 2) continue;
      if (biomes && !biomes.includes(world.biomeAt(at).name)) continue;
      const landmark = nearest(landmarks, at);
      const where = `${bearing(landmark.at, at)} of ${landmark.title.replace(/^The /, "the ")}`;
      const title = `${name} ${where}`;
      if (titles.has(title) || taken.some((other) => distance(other, at) < 8)) continue;
      titles.add(title);
      taken.push(at);
      const paces = Math.round(distance(landmark.at, at)) * 10;
      const description = `${random.pick(hints)} About ${paces.toLocaleString("en")} paces ${where}, ${surroundings(world, at)}.`;
      const id = `${name.toLowerCase().replaceAll("'", "").replaceAll(/\W+/g, "-")}-${rows.length + 1}`;
      rows.push({
        id,
        title,
        category,
        x: at[0].toFixed(1),
        y: at[1].toFixed(1),
        item,
        description,
      });
    }
    return rows;
  });
}

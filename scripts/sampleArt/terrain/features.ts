import { darker, lighter } from "../lib/color";
import { distance, type Point } from "../lib/geometry";
import { text } from "../lib/lettering";
import { seeded, type Random } from "../lib/random";
import { box, dot, fill, oval, place, stroke, times, trace } from "../lib/svg";
import { SHALLOWS } from "./ground";
import { isTown, SPAN } from "./plan";
import type { World } from "./world";

const CROPS = ["#dcc46a", "#c9b257", "#a9b85c", "#e5d48c", "#8fac56", "#b9955a"];
const ROOFS = ["#b5533c", "#c9744a", "#8f4538", "#5d6675"];
const INK = "#22292e";
const PAPER = "#fbf3dc";

const ISLAND_TOWER =
  dot(0, 0, 5.6, "#4b4f63") +
  times(4, (i) =>
    place(0, 0, dot(3.9, 3.9, 1.7, "#4b4f63") + dot(3.9, 3.9, 1.1, "#cfc3a8"), 1, i * 90),
  ) +
  dot(0, 0, 4.4, "#cfc3a8") +
  dot(0, 0, 2.8, "#5d6675") +
  dot(0, 0, 1.2, "#ffd98a");

function rivers({ rivers, inland }: World): string {
  const pass = (color: string, extra: number): string[] =>
    rivers.flatMap(({ line }) =>
      line.slice(1).map((to, i) => {
        const width = 0.6 + (3.2 * i) / line.length + extra;
        // Banks stop at the shore, and the water a little past it.
        const ashore = inland(...to) > (extra ? 1 : -2);
        return ashore ? stroke(trace([line[i]!, to]), color, width) : "";
      }),
    );
  return [...pass("#3f6a60", 0.7), ...pass(SHALLOWS, 0)].join("");
}

function farms(world: World, random: Random): string {
  return times(110 * 110, (i) => {
    const [u, v] = [(i % 110) * 12 - 200, Math.floor(i / 110) * 9.5];
    const [x, y] = [u * 0.94 + v * 0.34, v * 0.94 - u * 0.34 + 150];
    const room = Math.min(world.inland(x, y) - 8, world.toRiver(x, y), world.toRoad(x, y) + 1);
    if (room < 7 || world.toPlace(x, y) < 5 || world.wooded(x, y) > -0.12) return "";
    if (world.biomeAt([x, y]).form !== "farms" || world.height(x, y) > 0.2) return "";
    if (world.toRoad(x, y) > 26 + 45 * world.noise(x, y, 50)) return "";
    const [plot, crop] = [box(-5.7, -4.4, 11.4, 8.8), random.pick(CROPS)];
    const upright = random.next() < 0.5;
    const furrows = times(5, (n) =>
      upright ? `M${n * 2 - 4} -3.6v7.2` : `M-5 ${n * 1.6 - 3.2}h10`,
    );
    const drawn = fill(plot, crop, 0.8) + stroke(furrows, darker(crop, 0.16), 0.25);
    return place(x, y, drawn + stroke(plot, "#587a42", 0.45), 1, -20);
  });
}

function trees(world: World, random: Random): string {
  const side = 300;
  return times(side * side, (i) => {
    const x = (((i % side) + random.next()) * SPAN) / side;
    const y = ((Math.floor(i / side) + random.next()) * SPAN) / side;
    const cover = world.wooded(x, y);
    if (cover < 0 || random.next() > 0.35 + cover * 5) return "";
    const { leaves, form } = world.biomeAt([x, y]);
    const color = lighter(leaves, random.between(0, 0.1) + 0.12 * Math.abs(world.noise(x, y, 25)));
    const r = random.between(1.4, 2.2);
    if (form === "pines") {
      const half = (side: number): string =>
        trace([
          [x, y - r * 1.7],
          [x + side * r * 0.8, y + r],
          [x, y + r],
        ]);
      return fill(half(-1), lighter(color, 0.14)) + fill(half(1), darker(color));
    }
    return (
      dot(x + 0.45, y + 0.55, r, darker(leaves, 0.45)) +
      dot(x, y, r * 0.92, color) +
      dot(x - r * 0.25, y - r * 0.28, r * 0.48, lighter(color, 0.14))
    );
  });
}

function buildings(world: World, random: Random): string {
  const house = (roof: string): string =>
    fill(box(-1.2, -0.6, 3.2, 2.1), INK, 0.45) +
    fill(box(-1.6, -1, 3.2, 2), roof) +
    fill(box(-1.6, -1, 3.2, 1), lighter(roof, 0.25));
  const drawn = world.plan.places.map((site) => {
    const [x, y] = site.at;
    if (site.category === "mills" && world.inland(x + 15, y) + world.inland(x - 15, y) < 0) {
      return place(x, y, ISLAND_TOWER);
    }
    if (site.category === "mills") {
      const sails = times(4, (i) =>
        place(0, 0, fill(box(0, 1, 1.7, 6), PAPER) + stroke("M0 0V7", INK, 0.4), 1, 30 + i * 90),
      );
      return dot(x, y, 4.4, "#6d665e") + dot(x, y, 3.4, "#b9ae9a") + place(x, y, sails);
    }
    if (site.category === "landmarks") {
      return (
        dot(x, y, 3.6, "#d8c99b", 0.7) +
        times(7, (i) => place(x, y, fill(box(2, -0.6, 1, 1.2), "#5c5852"), 1, i * 51))
      );
    }
    if (!isTown(site)) return "";
    const built: Point[] = [];
    const houses = times(260, () => {
      const [angle, reach] = [random.between(0, Math.PI * 2), random.between(4, 14)];
      const at: Point = [x + Math.cos(angle) * reach, y + Math.sin(angle) * reach];
      if (Math.min(world.toRoad(...at), world.toRiver(...at) - 1.5, world.inland(...at)) < 2.2)
        return "";
      if (built.some((other) => distance(other, at) < 3.5)) return "";
      built.push(at);
      return place(
        ...at,
        house(random.pick(ROOFS)),
        random.between(0.8, 1.1),
        (angle * 180) / Math.PI + 90,
      );
    });
    return dot(x, y, 14, "#d8c99b", 0.55) + dot(x, y, 3, "#efe2bb") + houses;
  });
  return drawn.join("");
}

function names({ plan }: World): string {
  const halo = `${INK}b0`;
  const towns = plan.places
    .filter(isTown)
    .map(({ title, at }) =>
      text(title, at[0], at[1] + 22, { size: 8, color: PAPER, face: "heavy", halo }),
    );
  const areas = plan.captions.map(({ words, at, water }) =>
    water
      ? text(words, ...at, { size: 11, color: "#b5e0e2c0", face: "italic", spacing: 0.14 })
      : text(words.toUpperCase(), ...at, {
          size: 13,
          color: PAPER,
          spacing: 0.24,
          halo,
          haloWidth: 0.15,
        }),
  );
  const point = fill("M0 -36L6 -6L0 0Z", "#8fb9c2") + fill("M0 -36L-6 -6L0 0Z", PAPER);
  const rose =
    stroke(oval(0, 0, 24) + oval(0, 0, 27), "#8fb9c2", 0.5) +
    times(8, (i) => place(0, 0, point, i < 4 ? 0.6 : 1, i * 90 + (i < 4 ? 45 : 0))) +
    text("N", 0, -41, { size: 11, color: PAPER });
  return towns.join("") + areas.join("") + place(...plan.compass, rose);
}

/** Everything drawn over the ground, in the plan's units. */
export function drawFeatures(world: World): string {
  const random = seeded(world.plan.seed);
  const roads = world.roads.map(trace).join("");
  return [
    stroke(
      times(9, (i) => `M${(i + 1) * 100} 0V${SPAN}M0 ${(i + 1) * 100}H${SPAN}`),
      "#ffffff14",
      0.4,
    ),
    farms(world, random),
    rivers(world),
    stroke(roads, "#5b4630c0", 2.3) + stroke(roads, "#f0dfae", 1.4),
    trees(world, random),
    buildings(world, random),
    names(world),
  ].join("");
}

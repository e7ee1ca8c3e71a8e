import { darker, lighter } from "../lib/color";
import { savePicture } from "../lib/files";
import { along, type Point } from "../lib/geometry";
import { text } from "../lib/lettering";
import { fractalNoise, seeded } from "../lib/random";
import { box, fill, glow, oval, place, stroke, svg, times, trace } from "../lib/svg";
import { FURNISHINGS } from "./furnishings";
import { readFloorPlans, type FloorPlan, type Room } from "./plan";

const STYLES = {
  stone: {
    back: "#16304a",
    hull: "#4b4f63",
    wall: "#1b1a28",
    floor: "#cfc3a8",
    passage: 30,
    name: 17,
  },
  cave: {
    back: "#221b20",
    hull: "#3a2e30",
    wall: "#0f0b10",
    floor: "#c7a679",
    passage: 11,
    name: 12.5,
  },
  ship: {
    back: "#070c1a",
    hull: "#1d2b44",
    wall: "#5fd3e6",
    floor: "#33496b",
    passage: 24,
    name: 16,
  },
};
const noise = fractalNoise(5);

function outline({ at: [x, y], width, height, shape }: Room): string {
  if (shape === "box") return box(x - width / 2, y - height / 2, width, height);
  if (shape === "round") return oval(x, y, width / 2, height / 2);
  const edge = Array.from({ length: 60 }, (_, i): Point => {
    const [dx, dy] = [(Math.cos(i * 0.1047) * width) / 2, (Math.sin(i * 0.1047) * height) / 2];
    const swell = 1.04 + 0.24 * noise(x + dx, y + dy, 44, 3);
    return [x + dx * swell, y + dy * swell];
  });
  return `${trace(edge)}Z`;
}

function passage([from, to]: [Room, Room], winding: number): string {
  return trace(
    Array.from({ length: 31 }, (_, i): Point => {
      const [x, y] = along(from.at, to.at, i / 30);
      return [x + winding * noise(x, y, 70, 3), y + winding * noise(y, x, 70, 3)];
    }),
  );
}

function meadow(depth: number): string {
  const edge = Array.from({ length: 101 }, (_, i): Point => [
    i * 10,
    depth + 14 * noise(i * 10, 0, 120, 3),
  ]);
  const random = seeded(depth);
  const trees = times(5000, () => {
    const [x, y] = [random.between(0, 1000), random.between(0, depth - 30)];
    const crown = (by: number, color: string): string => fill(oval(x + by, y + by, 9), color);
    return noise(x, y, 170, 2) < 0
      ? ""
      : crown(2, "#1f4530") + crown(0, random.pick(["#2f6a45", "#3a7549", "#35603f"]));
  });
  return stroke(trace(edge), "#5b4630", 18) + fill(`${trace(edge)}V0H0Z`, "#4d7f4c") + trees;
}

function drawFloor(plan: FloorPlan): string {
  const style = STYLES[plan.style];
  const natural = plan.style === "cave";
  const random = seeded(plan.rooms.length);
  const rooms = plan.rooms.map(outline);
  const ways = plan.passages.map((way) => passage(way, natural ? 13 : 0)).join("");
  const swollen = (color: string, by: number): string =>
    stroke(ways, color, style.passage + by) + stroke(rooms.join(""), color, by);

  const strata = times(46, (row) =>
    stroke(
      trace(
        Array.from({ length: 101 }, (_, i): Point => [
          i * 10,
          row * 24 - 40 + 34 * noise(i * 10, row * 14, 260, 3),
        ]),
      ),
      lighter(style.back, 0.06),
      1,
    ),
  );
  const courses = times(25 * 50, (i) => {
    const row = Math.floor(i / 25);
    const block = box((i % 25) * 42 - (row % 2) * 21, row * 20, 40, 18);
    return fill(block, lighter(style.hull, random.between(0.02, 0.09)));
  });
  const surround = plan.hull
    ? stroke(plan.hull, lighter(style.back, 0.1), 36) +
      fill(plan.hull, style.hull) +
      `<clipPath id="hull"><path d="${plan.hull}"/></clipPath><g clip-path="url(#hull)">${courses}</g>` +
      stroke(plan.hull, lighter(style.hull, 0.25), 5)
    : swollen(darker(style.hull, 0.2), 54) + swollen(style.hull, 30);
  const paving = stroke(
    times(50, (i) => `M${i * 20} 0V1000M0 ${i * 20}H1000`),
    "#0000001c",
    0.8,
  );
  const floors = rooms.map(
    (room, i) =>
      `<clipPath id="room${i}"><path d="${room}"/></clipPath><g clip-path="url(#room${i})">${fill(room, style.floor)}${natural ? "" : paving}${stroke(room, "#00000022", 14)}</g>`,
  );
  const furnished = plan.rooms.map(({ at, width, height, furnishing }) =>
    furnishing
      ? place(...at, FURNISHINGS[furnishing](width / 2, height / 2, style.floor, random))
      : "",
  );
  const lettering = { color: "#fbf3dc", face: "heavy", halo: darker(style.back, 0.4) } as const;
  const names = plan.rooms.map(({ name, at, height }) =>
    text(name, at[0], at[1] + height / 2 + style.name * 1.15, { ...lettering, size: style.name }),
  );

  return [
    fill(box(0, 0, 1000, 1000), style.back),
    glow(500, 500, 640, lighter(style.back, 0.12)),
    strata,
    surround,
    plan.grassTo ? meadow(plan.grassTo) : "",
    swollen(style.wall, plan.style === "ship" ? 5 : 9),
    stroke(ways, darker(style.floor, 0.16), style.passage),
    ...floors,
    ...furnished,
    ...names,
    text(plan.title.toUpperCase(), 30, 50, {
      size: 22,
      color: lighter(style.back, 0.9),
      spacing: 0.16,
      align: "left",
    }),
  ].join("");
}

export async function drawInteriors(): Promise<void> {
  for (const plan of ["stillhouse", "coldBerth", "colossalCave"].flatMap(readFloorPlans)) {
    const floor = drawFloor(plan);
    await savePicture(plan.file, svg(1000, 1000, floor, 2.048), 72);
    if (plan.figure) await savePicture(plan.figure, svg(1000, 1000, floor, 0.8), 72);
  }
}

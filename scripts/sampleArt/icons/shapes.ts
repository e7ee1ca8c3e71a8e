import { darker, lighter } from "../lib/color";
import { dot, fill, mirrored, oval, place, stroke, times } from "../lib/svg";

export const INK = "#1c1830";
const [WOOD, GOLD, LEAF, CREAM] = ["#96623b", "#e9b949", "#5a9e55", "#f7eed8"];

export const solid = (d: string, color: string): string =>
  `<path d="${d}" fill="${color}" stroke="${INK}" stroke-width="2.4"/>`;
const rod = (d: string, color: string, width = 4): string =>
  stroke(d, INK, width + 4.4) + stroke(d, color, width);
const shine = (d: string): string => stroke(d, "#ffffffa0", 2.6);
const aslant = (body: string): string => place(0, 0, body, 1.08, 40);

/** Each is drawn around the origin, within 42 of it. */
export const SHAPES = {
  blade: (c) =>
    aslant(
      rod("M0 20V36", WOOD) +
        solid("M0 -44L8 -32L6 18H-6L-8 -32Z", c) +
        shine("M0 -32V12") +
        rod("M-13 20H13", GOLD),
    ),
  hook: (c) =>
    aslant(
      rod("M-6 40V-8", WOOD) +
        solid("M-10 -4Q-24 -34 4 -40Q26 -40 28 -18Q16 -34 2 -29Q-8 -22 -2 -4Z", c),
    ),
  staff: (c) =>
    aslant(rod("M0 42V-28", WOOD, 5) + solid(oval(0, -32, 9), c) + rod("M-4 4H4M-4 12H4", c, 2)),
  trident: (c) =>
    aslant(rod("M0 42V-12", WOOD) + rod("M-13 -38V-22Q0 -4 13 -22V-38M0 -12V-43", c, 3.5)),
  hammer: (c) =>
    aslant(rod("M0 40V-20", WOOD, 5) + solid("M-22 -36H22V-12H-22Z", c) + shine("M-16 -30H8")),
  sail: (c) =>
    stroke("M0 20Q14 30 2 36T14 42", CREAM, 2) +
    solid("M0 -34L40 14Q16 6 0 22Q-16 6 -40 14Z", c) +
    solid("M0 -34L15 11L0 22L-15 11Z", lighter(c, 0.6)),
  charm: (c) =>
    stroke("M0 0Q-34 -38 0 -38T0 0", CREAM, 2.4) +
    solid(oval(0, 14, 22), GOLD) +
    solid(oval(0, 14, 14), c) +
    shine("M-7 12Q-6 6 0 6"),
  flower: (c) =>
    rod("M0 38V-8M0 30L16 16M0 24L-14 14", LEAF, 3) +
    times(6, (i) => place(0, -14, solid(oval(0, -14, 7.5, 11), c), 1, i * 60)) +
    solid(oval(0, -14, 7), GOLD),
  sprig: (c) =>
    rod("M0 40V-20", WOOD, 2) +
    times(3, (i) =>
      mirrored(solid(`M0 ${26 - i * 20}q4 -22 ${28 - i * 4} -20q-2 20 ${i * 4 - 28} 20Z`, c)),
    ) +
    solid(oval(0, -30, 6, 11), c),
  mushroom: (c) =>
    solid("M-8 0L-11 34H11L8 0Z", CREAM) +
    solid("M-34 4Q-30 -34 0 -34T34 4Z", c) +
    dot(-14, -10, 5, CREAM) +
    dot(6, -20, 4, CREAM) +
    dot(18, -6, 4, CREAM),
  ore: (c) =>
    solid("M-34 14L-22 -18L6 -30L30 -10L34 20L4 30Z", c) +
    fill("M-20 -16L6 -27L12 -4L-10 4Z", lighter(c)) +
    fill("M12 -4L29 -9L32 19L5 28Z", darker(c)),
  gem: (c) =>
    solid("M-20 -26H20L36 -6L0 34L-36 -6Z", c) +
    fill("M-19 -24H19L13 -6H-13Z", lighter(c, 0.5)) +
    fill("M13 -6H33L0 31Z", darker(c)) +
    shine("M-30 -6H30"),
  fish: (c) =>
    solid("M18 0L40 -16L35 0L40 16Z", darker(c)) +
    solid("M-40 0Q-10 -32 24 0Q-10 28 -40 0Z", c) +
    dot(-26, -3, 2.6, INK) +
    shine("M-12 -7Q0 -8 8 -3"),
  egg: (c) =>
    solid("M0 -34Q24 -30 27 8Q26 34 0 34T-27 8Q-24 -30 0 -34Z", c) +
    dot(10, 10, 4, darker(c)) +
    dot(-8, 18, 3, darker(c)) +
    shine("M-17 -2Q-15 -18 -6 -23"),
  flask: (c) =>
    solid("M-6 -38H6V-26H-6Z", WOOD) +
    solid("M-8 -28H8V-14A26 26 0 1 1 -8 -14Z", "#cfe6ea") +
    fill("M-22 4H22A23 23 0 1 1 -22 4Z", c) +
    shine("M-15 12Q-13 22 -6 25"),
  bowl: (c) =>
    stroke("M-10 -16q-7 -7 0 -13t0 -10M8 -16q-7 -7 0 -13t0 -10", CREAM, 2.4) +
    solid("M-36 0Q-32 34 0 34T36 0Z", CREAM) +
    solid(oval(0, 0, 36, 9), c),
  cup: (c) =>
    stroke("M-8 -24q-6 -5 0 -9t0 -8M6 -24q-6 -5 0 -9t0 -8", CREAM, 2.4) +
    solid(oval(0, 28, 36, 6), CREAM) +
    rod("M22 -4Q42 -4 34 10Q30 16 18 16", CREAM, 3) +
    solid("M-26 -12Q-26 28 0 28T26 -12Z", CREAM) +
    solid(oval(0, -12, 26, 7), c),
  cake: (c) =>
    solid("M-34 -4H34V28H-34Z", "#e8c58b") +
    rod("M-30 12H30", c, 3) +
    solid("M-34 -4L16 -26Q32 -20 34 -4Z", c) +
    solid(oval(10, -20, 7), "#d8384a"),
  coins: (c) =>
    times(4, (i) => solid(oval(-12, 22 - i * 10, 22, 9), c)) +
    solid(oval(18, 14, 19), lighter(c, 0.2)) +
    stroke(oval(18, 14, 11), darker(c), 2.4),
  bars: (c) =>
    [
      [-19, 22],
      [19, 22],
      [0, 0],
    ]
      .map(([x, y]) => place(x!, y!, solid("M-19 0L-13 -22H13L19 0Z", c) + shine("M-9 -16H6")))
      .join(""),
  cloth: (c) =>
    solid("M-32 -26H32V26H-32Z", c) +
    stroke("M-25 -19H25V19H-25ZM0 -12L16 0L0 12L-16 0Z", lighter(c, 0.55), 2.4) +
    mirrored(
      stroke(
        times(7, (i) => `M34 ${i * 8 - 24}h5`),
        CREAM,
        2,
      ),
    ),
  spool: (c) =>
    solid("M-18 -26H18V26H-18Z", c) +
    stroke(
      times(6, (i) => `M-17 ${i * 8 - 18}l34 -4`),
      darker(c),
      1.6,
    ) +
    rod("M-24 -28H24M-24 28H24", WOOD, 5),
  key: (c) => aslant(rod(`${oval(0, -24, 12)}M0 -12V38M0 36H13M0 24H10`, c, 5)),
  chest: (c) =>
    solid("M-34 -2H34V28H-34Z", c) +
    solid("M-34 -2Q-34 -28 -14 -28H14Q34 -28 34 -2Z", lighter(c, 0.15)) +
    stroke("M-20 -26V27M20 -26V27", GOLD, 4) +
    solid("M-6 -7H6V9H-6Z", GOLD),
  vase: (c) =>
    solid("M-14 -36H14Q4 -22 18 -12Q36 8 14 36H-14Q-36 8 -18 -12Q-4 -22 -14 -36Z", CREAM) +
    stroke("M-21 -3H21M-21 8q5 -8 10 0t11 0t11 0t10 0M-18 22H18", c, 3.4),
  chain: (c) => aslant(times(4, (i) => rod(oval(0, i * 19 - 28, i % 2 ? 3 : 9, 12), c, 3.4))),
  lamp: (c) =>
    rod("M-14 -20Q0 -54 14 -20", c, 2) +
    solid("M-15 -16H15L19 24H-19Z", "#fff0b0") +
    fill("M0 -6Q14 14 0 18Q-14 14 0 -6Z", "#ff8a30") +
    rod("M-16 -18H16M-22 28H22", c, 7),
  pyramid: (c) => solid("M0 -34L38 18L8 32L-36 20Z", c) + fill("M1 -30L35 17L9 29Z", darker(c)),
  pearl: (c) =>
    solid("M-38 4Q-30 34 0 34T38 4Z", "#8d7fa8") +
    solid(oval(0, -2, 22), c) +
    shine("M-13 -5Q-11 -14 -3 -16"),
  cage: (c) =>
    rod(
      `M-26 30V-6Q-26 -32 0 -32T26 -6V30M-10 30V-8Q-10 -26 0 -32Q10 -26 10 -8V30M-28 30H28M-26 -2H26${oval(0, -37, 4)}`,
      c,
      2.2,
    ),
  chip: (c) =>
    rod(
      times(4, (i) => `M${i * 12 - 18} -34V34M-34 ${i * 12 - 18}H34`),
      GOLD,
      2,
    ) +
    solid("M-26 -26H26V26H-26Z", "#39445a") +
    solid("M-13 -13H13V13H-13Z", c),
} satisfies Record<string, (color: string) => string>;

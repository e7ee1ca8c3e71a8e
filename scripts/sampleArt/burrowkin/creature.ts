import { darker, lighter } from "../lib/color";
import { dot, fill, mirrored, oval, place, stroke, times } from "../lib/svg";
import { INK, solid } from "../icons/shapes";

export const TYPE_COLORS = {
  Moss: "#7cc464",
  Ember: "#f58a4b",
  Brook: "#5fb8e8",
  Stone: "#b5a48f",
  Spark: "#f7d34f",
  Dusk: "#a488de",
};
export type Type = keyof typeof TYPE_COLORS;

const CRESTS: Record<Type, string> = {
  Moss: mirrored(solid("M0 2Q0 -16 15 -15Q15 0 0 2Z", "#3f9a4e")),
  Ember: solid("M0 3Q-13 -3 -6 -13Q-4 -8 -2 -9Q-2 -17 4 -21Q3 -13 8 -9Q11 0 0 3Z", "#ffd24d"),
  Brook: solid("M0 -19Q14 2 0 3Q-14 2 0 -19Z", "#d3f1ff"),
  Stone: solid("M-10 3L-8 -9L-3 -5L1 -18L6 -6L10 -9L10 3Z", "#8fe0d8"),
  Spark: solid("M-3 3L0 -6H-7L4 -21L2 -11H9Z", "#fff6c2"),
  Dusk: solid("M3 -19A10.5 10.5 0 1 0 11 -4A9 9 0 0 1 3 -19Z", "#fff0b8"),
};

/** What sticks out from behind the body, and what is on the face. */
const KINDS = {
  hare: (c) => [
    mirrored(
      place(15, -26, solid(oval(0, -10, 7, 19), c) + fill(oval(0, -10, 3, 12), "#ffc9c9"), 1, 16),
    ),
    stroke("M-4 6q2 3 4 0q2 3 4 0", INK, 1.6),
  ],
  fox: (c) => [
    solid("M18 26Q52 26 44 -10Q30 0 20 10Z", lighter(c)) +
      mirrored(solid("M8 -20L27 -38L27 -6Z", darker(c, 0.15))),
    dot(0, 4, 2.4, INK) + stroke("M-4 8q4 3 8 0", INK, 1.6),
  ],
  newt: () => [
    mirrored(times(3, (i) => place(24, -4, solid(oval(9, 0, 10, 3.6), "#ffb3c7"), 1, i * 32 - 44))),
    stroke("M-9 6q9 7 18 0", INK, 1.8),
  ],
  mole: (c) => [
    mirrored(
      times(3, (i) => place(27, 14, solid("M0 -4L15 0L0 4Z", lighter(c, 0.8)), 1, i * 26 - 20)),
    ),
    solid(oval(0, 6, 6, 4.4), "#ff9fb0"),
  ],
  owl: (c) => [
    mirrored(
      solid("M22 -6Q46 4 38 28Q24 26 18 14Z", darker(c)) +
        solid("M12 -20L26 -30L24 -10Z", darker(c)),
    ),
    solid("M-4 3H4L0 11Z", "#ffb43c"),
  ],
  moth: (c) => [
    mirrored(
      solid(oval(30, 18, 12), lighter(c)) +
        solid(oval(30, -10, 16, 19), lighter(c, 0.5)) +
        dot(36, -13, 5, darker(c)),
    ),
    stroke("M-3 7q3 3 6 0", INK, 1.6),
  ],
  snail: (c) => [
    solid(oval(17, -4, 28), darker(c, 0.2)) +
      stroke("M38 4Q42 -24 16 -25M31 2Q32 -14 18 -16", lighter(c), 2.4),
    fill(oval(0, 8, 2.6, 3), INK),
  ],
  hedgehog: (c) => [
    times(11, (i) => place(0, 4, solid("M-9 -20L0 -42L9 -20Z", darker(c, 0.3)), 1, i * 23 - 115)),
    dot(0, 5, 3, INK),
  ],
} satisfies Record<string, (color: string) => [behind: string, face: string]>;
export type Kind = keyof typeof KINDS;

/** A creature around the origin. Later stages are taller, sterner and more crested. */
export function creature(kind: Kind, [first, second]: Type[], stage: number): string {
  const color = TYPE_COLORS[first!];
  const [behind, face] = KINDS[kind](color);
  const foot = 27 + stage * 3;
  const body = `M0 -24C22 -24 28 -8 ${27 + stage} 10C30 ${foot} 14 ${foot} 0 ${foot}S-30 ${foot} ${-27 - stage} 10C-28 -8 -22 -24 0 -24Z`;
  const eye =
    fill(oval(11, -3, 4, 5.6 - stage * 0.5), INK) +
    fill(oval(19, 6, 4, 2.6), "#ff7d8f", 0.6) +
    (stage > 1 ? stroke(`M6 -10L16 ${-9 - stage * 1.5}`, INK, 1.8) : "");
  const crest = CRESTS[second ?? first!];
  return [
    fill(oval(0, foot + 4, 30, 4), INK, 0.2),
    behind,
    stage > 2 ? mirrored(place(13, -20, crest, 0.75, 32)) : "",
    place(0, -23, crest, 0.6 + stage * 0.17),
    solid(body, color),
    fill(oval(0, foot - 10, 16, 6 + stage), second ? TYPE_COLORS[second] : lighter(color, 0.65)),
    stroke("M-19 -11Q-15 -19 -7 -20", lighter(color, 0.6), 2.4),
    mirrored(solid(oval(14, foot, 8, 4.4), darker(color, 0.15)) + eye),
    dot(-12, -5, 1.5, "#ffffff"),
    dot(10, -5, 1.5, "#ffffff"),
    face,
  ].join("");
}

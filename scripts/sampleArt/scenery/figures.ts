import { darker, lighter } from "../lib/color";
import { box, dot, fill, glow, mirrored, oval, place, stroke, times } from "../lib/svg";

const LAMP = "#ffd98a";

/** Drawn standing on the origin, about 100 tall, in the colour of the ground beneath it. */
export type Figure = (color: string) => string;

const window = (x: number, y: number): string =>
  fill(`M${x - 2.5} ${y}v-6a2.5 2.5 0 0 1 5 0v6Z`, LAMP);

const house: Figure = (color) =>
  fill("M-15 30V-20L-18 -20L0 -38L8 -30V-40H13V-25L18 -20H15V30Z", color) +
  window(-6, -6) +
  window(6, -6);

const pine: Figure = (color) =>
  mirrored(fill("M-.3 -100L12 -68H6L19 -40H10L25 -12H3V14H-.3Z", color));

const tree: Figure = (color) =>
  fill("M-5 14L-3 -50H3L5 14Z", color) +
  [oval(0, -68, 24), oval(-22, -50, 19), oval(22, -52, 20), oval(0, -45, 18)]
    .map((d) => fill(d, color))
    .join("");

export const FIGURES = {
  pine,
  tree,
  reed: (color) =>
    stroke("M0 20Q0 -30 8 -62M-6 20Q-8 -20 -22 -44M5 20Q10 -14 26 -34", color, 2.4) +
    stroke("M7 -58L12 -76", color, 7),
  barley: (color) =>
    stroke("M0 20Q0 -20 6 -44", color, 1.6) +
    times(5, (i) => stroke(`M${i * 1.5} ${-46 - i * 6}l5 6l7 -4`, color, 3)),
  mill: (color) =>
    fill("M-22 30L-11 -66Q0 -84 11 -66L22 30Z", color) +
    stroke("M-25 -18H25M-25 -24H25M-24 -24v6M24 -24v6", color, 1.6) +
    times(4, (i) =>
      place(
        0,
        -66,
        fill(box(1, 14, 13, 46), lighter(color, 0.55), 0.75) +
          stroke(`M0 0V62M14 14V60${times(7, (n) => `M0 ${14 + n * 7.6}h14`)}`, color, 1.7),
        1,
        38 + i * 90,
      ),
    ) +
    dot(0, -66, 4, color) +
    window(0, -34) +
    window(-6, -2),
  lighthouse: (color) =>
    fill("M0 -88L-420 -150V-40Z", LAMP, 0.22) +
    glow(0, -88, 46, LAMP) +
    fill("M-15 30L-8 -76H-13V-81H13V-76H8L15 30ZM-10 -96L0 -107L10 -96Z", color) +
    fill(box(-7, -96, 14, 15), LAMP) +
    fill("M-10 -50L9 -58L10 -46L-11 -38ZM-12 -20L11 -29L12 -17L-13 -8Z", lighter(color, 0.5)),
  town: (color) =>
    [-95, -62, -30, 34, 66, 98]
      .map((x, i) => place(x, (i * 7) % 11, house(color), 0.8 + ((i * 3) % 4) * 0.12))
      .join("") +
    fill("M-10 30V-58L2 -98L14 -58V30Z", color) +
    window(2, -42),
  stilts: (color) =>
    [-80, -28, 30, 84]
      .map((x, i) =>
        place(
          x,
          -42 - (i % 2) * 14,
          house(color) + stroke("M-12 0V90M12 0V90M-12 34L12 56M-30 12H30", color, 2.5),
          0.9,
        ),
      )
      .join(""),
  stones: (color) =>
    times(8, (i) =>
      place(
        i * 26 - 91 + (i > 4 ? 18 : 0),
        0,
        fill("M-8 24L-9 -30L-3 -42L7 -36L9 24Z", color),
        0.8 + ((i * 5) % 4) * 0.14,
        ((i * 7) % 9) - 4,
      ),
    ),
  arch: (color) =>
    mirrored(
      fill(
        "M-.3 -70H26V-92H33V-85H40V-92H47V-85H54V-92H61V-22H130V30H22V-28Q22 -54 -.3 -54Z",
        color,
      ) + window(43, -56),
    ) + stroke("M-14 -50V-26M0 -54V-26M14 -50V-26M-22 -36H22", color, 2),
  chapel: (color) =>
    place(
      0,
      0,
      fill("M-18 40V-62L0 -108L18 -62V-16L70 -10L90 40Z", color) +
        glow(0, -48, 26, LAMP, 0.5) +
        place(0, -36, window(0, 0), 2.2),
      1,
      -7,
    ),
  kilns: (color) =>
    [-52, 0, 56]
      .map((x, i) =>
        place(
          x,
          0,
          times(5, (n) =>
            dot(n * n * 1.6, -84 - n * 15, 6 + n * 4, lighter(color, 0.6), 0.3 - n * 0.045),
          ) +
            mirrored(fill("M-.3 -76H7Q7 -50 20 -34Q30 -16 26 30H-.3Z", color)) +
            glow(0, -8, 22, "#ff9a3c") +
            place(0, 0, window(0, 0), 2),
          i === 1 ? 1.15 : 0.85,
        ),
      )
      .join(""),
  barge: (color) =>
    place(
      0,
      0,
      fill("M-70 -34L-48 -22H44L52 -38H72Q66 20 30 24H-36Q-60 10 -70 -34Z", color) +
        stroke("M-14 -20V-108M26 -20V-84M-40 -92H12M8 -72H46M-70 -34L-14 -104L70 -38", color, 1.8) +
        fill("M-38 -91H10L6 -56L-4 -66L-12 -48L-22 -64L-34 -52Z", lighter(color, 0.5)),
      1,
      -11,
    ),
  tower: (color) =>
    mirrored(
      fill(
        "M-.3 -170L3 -132L14 -112H9V-84H20V-76H16V-36H26V-56L32 -72L38 -56V-12H52L70 30H-.3Z",
        color,
      ) +
        window(32, -40) +
        window(8, -50),
    ) +
    glow(0, -98, 30, LAMP) +
    window(0, -94) +
    stroke(oval(0, -122, 34, 6) + oval(0, -122, 52, 10), lighter(color, 0.6), 0.8),
  glider: (color) =>
    fill("M-62 6Q-30 -30 8 -34Q44 -26 66 -4Q34 -10 6 2Q-28 -6 -62 6Z", "#e2452f") +
    fill("M8 -34Q-14 -18 -26 -2Q-8 -2 6 2Q20 -4 34 -7Q26 -22 8 -34Z", "#fff3d6") +
    fill("M8 -34L6 2Q34 -10 66 -4Q44 -26 8 -34Z", color, 0.16) +
    stroke("M-26 -2L4 24L34 -7", darker(color), 1) +
    dot(8, 19, 4.6, darker(color)) +
    stroke("M5 26L-6 38L-20 42M-6 38L-14 52", darker(color), 5.5) +
    stroke("M4 24Q-14 18 -24 26T-50 26", "#ffd166", 2.6),
} satisfies Record<string, Figure>;

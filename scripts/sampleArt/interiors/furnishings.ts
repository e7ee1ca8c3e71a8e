import { darker, lighter } from "../lib/color";
import type { Random } from "../lib/random";
import { box, dot, fill, glow, oval, place, stroke, times } from "../lib/svg";

/** Drawn around the room's centre, given half its width and height and its floor's colour. */
type Furnishing = (w: number, h: number, floor: string, random: Random) => string;

const block = (d: string, color: string): string =>
  place(1.5, 2, fill(d, "#000000", 0.3)) + fill(d, color);
const ring = (
  count: number,
  w: number,
  h: number,
  draw: (x: number, y: number) => string,
): string =>
  times(count, (i) =>
    draw(w * Math.cos((i / count) * Math.PI * 2), h * Math.sin((i / count) * Math.PI * 2)),
  );

export const FURNISHINGS = {
  water: (w, h) =>
    fill(oval(0, 0, w * 0.76, h * 0.72), "#1f5a72") +
    fill(oval(0, 2, w * 0.72, h * 0.67), "#3f93ad") +
    stroke(
      times(3, (i) => oval(0, 0, w * 0.18 * (i + 1), h * 0.17 * (i + 1))),
      "#ffffff30",
      1.5,
    ),
  stairs: (w, _h, floor) =>
    times(16, (i) =>
      place(
        0,
        0,
        fill(`M0 0L${w * 0.85} 0L${w * 0.785} ${w * 0.325}Z`, darker(floor, i * 0.04)),
        1,
        i * 22.5,
      ),
    ) + dot(0, 0, w * 0.16, darker(floor, 0.7)),
  pillars: (w, h, floor) =>
    glow(0, 0, w * 0.8, "#ffe6a0", 0.7) +
    stroke(oval(0, 0, w * 0.5, h * 0.5) + oval(0, 0, w * 0.56, h * 0.56), darker(floor), 2) +
    ring(12, w * 0.8, h * 0.8, (x, y) => block(oval(x, y, w * 0.045), darker(floor, 0.55))),
  jars: (w, h, _floor, random) =>
    [0.38, 0.6, 0.82]
      .map(
        (r) =>
          stroke(
            oval(0, 0, w * r, h * r),
            "#6b4a32",
            15,
            `stroke-dasharray="${w * r * 1.2} ${w * r * 0.37}" stroke-linecap="butt"`,
          ) +
          ring(Math.round(r * 64), w * r, h * r, (x, y) =>
            block(oval(x, y, 4.5), random.pick(["#9fd8e6", "#e3b56b", "#c9e8d0"])),
          ),
      )
      .join(""),
  crates: (w, h, _floor, random) =>
    times(8, (i) =>
      place(
        (i % 4) * w * 0.46 - w * 0.7,
        (i < 4 ? -1 : 1) * h * 0.66,
        block(box(-9, -9, 18, 18), "#a9784a") + stroke("M-7 -7L7 7M7 -7L-7 7", "#6b4a32", 1.5),
        random.between(0.7, 1.2),
        random.between(-14, 14),
      ),
    ),
  table: (w, h) =>
    fill(box(-w * 0.7, -h * 0.6, w * 1.4, h * 1.2), "#8f3f45", 0.75) +
    block(box(-w * 0.45, -h * 0.22, w * 0.9, h * 0.44), "#8a5d3b") +
    times(6, (i) => block(oval(((i % 3) - 1) * w * 0.3, (i < 3 ? -1 : 1) * h * 0.4, 5), "#6b4a32")),
  beds: (w, h) =>
    times(4, (i) =>
      place(
        (i - 1.5) * w * 0.46,
        -h * 0.8,
        block(box(-11, 0, 22, 40), "#5f7fa8") + fill(box(-9, 2, 18, 9), "#f2eee2"),
      ),
    ),
  machines: (w, h, floor) =>
    stroke(`M${-w * 0.85} ${-h * 0.5}H${w * 0.85}`, "#b9803f", 6) +
    times(3, (i) =>
      place(
        (i - 1) * w * 0.55,
        -h * 0.5,
        stroke(
          oval(0, 0, 16),
          darker(floor, 0.6),
          7,
          'stroke-dasharray="5 5" stroke-linecap="butt"',
        ) +
          block(oval(0, 0, 14), "#d0a04f") +
          dot(0, 0, 5, darker(floor, 0.6)),
      ),
    ),
  plants: (w, h, _floor, random) =>
    times(27, (i) =>
      block(
        oval(((i % 9) - 4) * w * 0.19, (Math.floor(i / 9) - 1) * h * 0.55, random.between(5, 9)),
        random.pick(["#58b368", "#3d8f5a", "#8fce6b"]),
      ),
    ),
  rubble: (w, h, floor, random) =>
    times(Math.round((w * h) / 110), () =>
      place(
        random.between(-0.72, 0.72) * w,
        random.between(-0.62, 0.62) * h,
        block("M-4 -1L-1 -4L4 -2L3 3L-2 4Z", lighter(floor, 0.2)),
        random.between(0.4, 1.2),
        random.between(0, 360),
      ),
    ),
  pit: (w, h, floor) =>
    times(5, (i) =>
      fill(oval(0, i, w * (0.6 - i * 0.1), h * (0.56 - i * 0.1)), darker(floor, 0.3 + i * 0.17)),
    ),
  lava: (w, h) =>
    glow(0, 0, w * 1.2, "#ff6a2a") +
    fill(oval(0, 0, w * 0.55, h * 0.4), "#e2452f") +
    fill(oval(0, 0, w * 0.34, h * 0.22), "#ffc04d"),
  trees: (w, h, _floor, random) =>
    fill(oval(0, 0, w * 0.95, h * 0.95), "#7fa85c", 0.8) +
    ring(Math.round(w / 3), w * 0.86, h * 0.86, (x, y) =>
      block(
        oval(x + random.between(-5, 5), y + random.between(-5, 5), random.between(7, 12)),
        random.pick(["#3f7d4a", "#56934f", "#2f6a45"]),
      ),
    ),
} satisfies Record<string, Furnishing>;

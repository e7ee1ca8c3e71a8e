import { text } from "../lib/lettering";
import { box, dot, fill, mirrored, oval, place, stroke, times } from "../lib/svg";

const [PAPER, INK, BRASS, RED] = ["#efe4cc", "#1d1a1c", "#c2953f", "#a8232b"];

export function clockmakersWidow(): string {
  const dial =
    stroke(oval(0, 0, 206), BRASS, 26, 'stroke-dasharray="18 14.36" stroke-linecap="butt"') +
    dot(0, 0, 198, BRASS) +
    dot(0, 0, 182, RED) +
    times(60, (i) =>
      place(0, 0, stroke(`M0 -172v${i % 5 ? 8 : 28}`, PAPER, i % 5 ? 2 : 7), 1, i * 6),
    );
  const widow =
    mirrored(
      fill(
        "M-.5 -118Q26 -118 30 -96L74 -86Q50 -74 28 -74Q32 -40 14 -28Q52 -18 54 20L32 78Q96 130 120 240H-.5Z",
        INK,
      ),
    ) +
    dot(0, 44, 11, BRASS) +
    fill("M-5 48L-10 84H10L5 48Z", BRASS);
  return [
    fill(box(0, 0, 600, 800), PAPER),
    stroke(box(18, 18, 564, 764), INK, 3),
    place(300, 505, dial + widow),
    fill(box(0, 722, 600, 78), INK),
    text("THE", 300, 78, { size: 38, color: INK, spacing: 0.4 }),
    text("CLOCKMAKER’S", 300, 148, { size: 70, color: INK }),
    text("WIDOW", 300, 268, { size: 140, color: RED }),
  ].join("");
}

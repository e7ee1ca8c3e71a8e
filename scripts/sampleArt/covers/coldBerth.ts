import { text } from "../lib/lettering";
import { seeded } from "../lib/random";
import { box, dot, fade, fill, glow, oval, place, stroke, times } from "../lib/svg";

export function coldBerth(): string {
  const random = seeded(4);
  const stars = times(170, () =>
    dot(
      random.between(0, 600),
      random.between(0, 800),
      random.between(0.5, 1.7),
      "#ffffff",
      random.next(),
    ),
  );
  const ship =
    fill("M-230 0L-190 -20H-120V-8H120V-26H210L224 -14V14L210 26H120V8H-120V20H-190Z", "#04070f") +
    times(5, (i) => fill(box(i * 44 - 106, -34, 34, 68), "#04070f")) +
    stroke(oval(-140, 0, 16, 88) + "M-140 -88V88", "#04070f", 11) +
    glow(-1, -16, 42, "#ff5a3c") +
    fill(box(-8, -21, 14, 9), "#ffd9a0");
  const title = { size: 138, color: "#eaf9ff", spacing: 0.07 };
  return [
    fill(box(0, 0, 600, 800), "#04070f"),
    stars,
    glow(300, 660, 440, "#2aa8e0"),
    fade(oval(300, 700, 350), ["#e6fbff", "#3fa6d6", "#06101f", "#04070f", "#04070f"]),
    place(300, 470, ship, 1.12, -17),
    text("COLD", 300, 165, title),
    text("BERTH", 300, 295, title),
  ].join("");
}

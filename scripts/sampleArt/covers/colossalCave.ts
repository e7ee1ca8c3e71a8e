import { SHAPES } from "../icons/shapes";
import { blend } from "../lib/color";
import type { Point } from "../lib/geometry";
import { text } from "../lib/lettering";
import { fractalNoise } from "../lib/random";
import { box, fill, glow, place, times, trace } from "../lib/svg";

export function colossalCave(): string {
  const noise = fractalNoise(8);
  const walls = times(8, (ring) => {
    const edge = Array.from({ length: 72 }, (_, i): Point => {
      const [dx, dy] = [Math.cos(i * 0.0873), Math.sin(i * 0.0873)];
      const stalactite = dy < -0.4 && (i + ring) % 4 === 0 ? 0.8 : 1;
      const reach = (400 - ring * 42) * (1 + 0.16 * noise(dx + ring * 3, dy, 0.7, 3)) * stalactite;
      return [300 + dx * reach, 530 + dy * reach * (dy > 0 ? 0.55 : 0.85)];
    });
    return fill(
      trace(edge),
      ring < 5
        ? blend("#1c1216", "#d9702a", ring / 5)
        : blend("#d9702a", "#fff0b0", (ring - 5) / 2),
    );
  });
  const title = { color: "#7dffa0", spacing: 0.02 };
  return (
    fill(box(0, 0, 600, 800), "#0c090d") +
    walls +
    glow(300, 520, 200, "#ffe08a", 0.6) +
    place(300, 520, SHAPES.lamp("#a8701f"), 3.1) +
    text("COLOSSAL", 300, 135, { ...title, size: 108 }) +
    text(">CAVE_", 300, 268, { ...title, size: 144 })
  );
}

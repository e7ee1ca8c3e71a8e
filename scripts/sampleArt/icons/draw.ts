import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "yaml";
import { blend } from "../lib/color";
import { save } from "../lib/files";
import { box, fill, glow, place, svg } from "../lib/svg";
import { SHAPES } from "./shapes";

type Icons = Record<string, Record<string, [shape: keyof typeof SHAPES, color: string]>>;

export function drawIcons(): void {
  const games: Icons = parse(readFileSync(join(import.meta.dirname, "icons.yaml"), "utf8"));
  for (const [game, icons] of Object.entries(games)) {
    for (const [item, [shape, color]] of Object.entries(icons)) {
      const backdrop =
        fill(box(0, 0, 112, 112), blend("#252a44", color, 0.16)) + glow(56, 56, 58, color, 0.5);
      save(
        `${game}/art/${item}.svg`,
        svg(112, 112, backdrop + place(56, 56, SHAPES[shape](color)), 3),
      );
    }
  }
}

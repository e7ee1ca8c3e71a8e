import { blend, lighter } from "../lib/color";
import { mix, ramp, type Point } from "../lib/geometry";
import { fractalNoise, seeded } from "../lib/random";
import { box, dot, fade, fill, glow, oval, place, stroke, times, trace } from "../lib/svg";
import { FIGURES } from "./figures";

type FigureName = keyof typeof FIGURES;

/** Positions are shares of the picture's width and height. */
export interface Scene {
  seed: number;
  sky: string[];
  sun: Point;
  night?: boolean;
  /** The nearest ground; farther layers fade from it into the sky. */
  ground: string;
  /** From far to near. */
  layers: ("peaks" | "mesas" | "hills" | "flats" | "water")[];
  horizon?: number;
  growth?: FigureName;
  figures: { name: FigureName; layer: number; x: number; scale: number }[];
  glider?: [x: number, y: number, scale: number];
}

function sky(scene: Scene, width: number, height: number, horizon: number): string {
  const random = seeded(scene.seed);
  const [x, y] = [scene.sun[0] * width, scene.sun[1] * height];
  const stars = times(scene.night ? 110 : 0, () =>
    dot(
      random.between(0, width),
      random.between(0, horizon),
      random.between(0.5, 1.5),
      "#ffffff",
      random.next(),
    ),
  );
  const clouds = times(scene.night ? 0 : 6, () => {
    const puffs = times(
      5,
      (i) =>
        `a${[16, 26, 34, 22, 14][i]} ${[12, 24, 32, 20, 10][i]} 0 0 1 ${[26, 40, 58, 36, 26][i]} ${[-10, -14, 2, 13, 9][i]}`,
    );
    const cloud = fill(
      `M-120 0h30${puffs}h40v3H-120Z`,
      lighter(scene.sky.at(-1)!, 0.6),
      random.between(0.2, 0.5),
    );
    return place(
      random.between(0, width),
      random.between(0.25, 0.9) * horizon,
      cloud,
      random.between(0.5, 1.2),
    );
  });
  const disc =
    glow(x, y, 230, "#fff2c8", scene.night ? 0.22 : 0.65) +
    dot(x, y, scene.night ? 26 : 40, "#fff8e2");
  return (
    fade(box(0, 0, width, horizon + height * 0.3), [...scene.sky, scene.sky.at(-1)!]) +
    stars +
    disc +
    clouds
  );
}

export function landscape(scene: Scene, width: number, height: number): string {
  const random = seeded(scene.seed + 1);
  const [soft, sharp] = [fractalNoise(scene.seed), fractalNoise(scene.seed, true)];
  const horizon = (scene.horizon ?? 0.56) * height;
  const haze = scene.sky.at(-1)!;

  const layers = scene.layers.map((form, layer) => {
    const nearness = layer / (scene.layers.length - 1);
    const base = mix(horizon, height * 0.93, nearness ** 1.25);
    const color = blend(blend(haze, scene.sky[1]!, 0.5), scene.ground, 0.22 + 0.78 * nearness);
    const figures = scene.figures.filter((figure) => figure.layer === layer);
    const rise = (x: number): number => {
      const swell = soft(x, layer * 400, 520, 2);
      if (form === "peaks") return 170 * sharp(x, layer * 400, 380, 5) - 50;
      if (form === "mesas")
        return (
          46 * (ramp(-0.1, -0.04, swell) + ramp(0.16, 0.2, swell)) + 9 * soft(x, layer, 50, 3) - 16
        );
      return form === "water" ? 0 : swell * (form === "hills" ? 52 : 9);
    };
    const top = (x: number): number => base - rise(x);
    const skyline = Array.from({ length: width / 3 + 1 }, (_, i): Point => [i * 3, top(i * 3)]);
    const shape = `${trace(skyline)}V${height}H0Z`;
    const standing = figures
      .map(({ name, x, scale }) => place(x * width, top(x * width), FIGURES[name](color), scale))
      .join("");
    if (form === "water") {
      const glints = times(90, (i) => {
        const depth = random.next() * (height - base);
        const x =
          i % 2
            ? random.between(0, width)
            : scene.sun[0] * width + random.between(-1, 1) * (20 + depth * 0.5);
        return fill(
          oval(x, base + depth + 3, random.between(6, 30), 1),
          "#fff6dc",
          i % 2 ? 0.2 : 0.6,
        );
      });
      return (
        standing +
        fade(shape, [blend(haze, scene.sky[1]!, 0.45), blend(scene.sky[0]!, scene.ground, 0.3)]) +
        glints
      );
    }
    const low = scene.growth === "reed" || scene.growth === "barley";
    const grows = scene.growth && form !== "peaks" && nearness > (low ? 0.9 : 0.2);
    const growth = times(grows ? (low ? 130 : 70 - nearness * 52) : 0, () => {
      const x = random.between(0, width);
      const clear =
        !low &&
        scene.figures.some(
          (figure) => figure.layer <= layer && Math.abs(figure.x * width - x) < 75 * figure.scale,
        );
      return clear
        ? ""
        : place(
            x,
            top(x) + 4,
            FIGURES[scene.growth!](color),
            (low ? 0.8 : 0.16 + nearness ** 2 * 0.95) * random.between(0.6, 1.2),
          );
    });
    return standing + growth + fade(shape, [color, blend(color, haze, 0.5 * (1 - nearness))]);
  });

  const [x, y, scale] = scene.glider ?? [0, 0, 0];
  const wake = stroke(
    "M-74 14Q-130 40 -190 22T-330 44M-60 44Q-110 70 -170 56T-260 66",
    "#ffffff70",
    1.2,
  );
  const flier = scale
    ? place(x * width, y * height, wake + FIGURES.glider(scene.ground), scale, -8)
    : "";
  return sky(scene, width, height, horizon) + layers.join("") + flier;
}

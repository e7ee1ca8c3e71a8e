import { text } from "../lib/lettering";
import { stroke } from "../lib/svg";
import { landscape } from "../scenery/landscape";

export function galewright(): string {
  const view = landscape(
    {
      seed: 21,
      sky: ["#123a6b", "#2b95b3", "#ffe2a6"],
      sun: [0.26, 0.66],
      ground: "#0d2b3a",
      horizon: 0.74,
      layers: ["peaks", "hills", "hills", "hills"],
      growth: "pine",
      figures: [
        { name: "mill", layer: 2, x: 0.76, scale: 1.45 },
        { name: "mill", layer: 1, x: 0.14, scale: 0.45 },
      ],
      glider: [0.47, 0.51, 2.5],
    },
    600,
    800,
  );
  const title = { color: "#fff6dd", face: "heavy" } as const;
  const gusts =
    "M20 92H92Q120 92 120 72T92 62M44 120H108M492 128H560Q586 128 584 106T556 98M500 152H548";
  return (
    view +
    stroke(gusts, "#ffd166", 6) +
    text("GALE", 304, 158, { ...title, size: 138 }) +
    text("WRIGHT", 300, 276, { ...title, size: 132 })
  );
}

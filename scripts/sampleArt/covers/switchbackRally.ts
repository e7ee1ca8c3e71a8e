import { darker } from "../lib/color";
import { text } from "../lib/lettering";
import { box, dot, fill, place, stroke, times } from "../lib/svg";

const INK = "#16161d";

/** The series keeps one layout and changes its colours with each number. */
export function switchbackRally(
  number: string,
  ground: string,
  paint: string,
  letters: string,
): string {
  const road = "M660 300H400Q330 320 400 350L520 390Q590 430 480 450L60 480Q-60 540 80 600L700 690";
  const wheel = (x: number): string =>
    dot(x, 30, 33, INK) + dot(x, 30, 18, "#f4f1e8") + dot(x, 30, 6, INK);
  const car =
    times(9, (i) =>
      dot(-150 - i * 22, 40 - ((i * 29) % 50), 22 + i * 3, "#fff4dc", 0.85 - i * 0.07),
    ) +
    fill("M-140 28V-26L-112 -70H20L66 -28L136 -14L146 28Z", paint) +
    fill("M-158 -84H-104V-70H-146Z", INK) +
    fill("M-100 -60H-52V-30H-118ZM-42 -60H16L48 -30H-42Z", INK) +
    fill("M-140 -12H136L139 0H-140Z", "#ffffff") +
    dot(-6, 2, 22, "#ffffff") +
    text(number, -6, 12, { size: 28, color: INK }) +
    wheel(-84) +
    wheel(88);
  const title = { color: letters, face: "italic" } as const;
  return [
    fill(box(0, 0, 600, 800), ground),
    fill("M0 420L130 300L200 360L400 230L600 310V800H0Z", darker(ground, 0.18)),
    stroke(road, "#ffffff", 52),
    stroke(road, "#34343f", 42),
    stroke(road, "#ffffff", 3, 'stroke-dasharray="16 18"'),
    place(330, 560, car, 1.5, -9),
    fill(box(0, 722, 600, 78), INK),
    place(
      300,
      130,
      text("SWITCHBACK", 0, 0, { ...title, size: 86 }) +
        text("RALLY", -105, 108, { ...title, size: 108 }) +
        text(number, 170, 160, {
          size: 190,
          color: paint,
          face: "italic",
          halo: INK,
          haloWidth: 0.09,
        }),
      1,
      -7,
    ),
  ].join("");
}

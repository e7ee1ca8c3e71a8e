import { text } from "../lib/lettering";
import { box, dot, fill, glow, oval, stroke, times } from "../lib/svg";

const [NIGHT, CREAM, RED, DARK] = ["#2a1a47", "#ffeccb", "#e0504f", "#170e2b"];

export function cafeMinuit(): string {
  const awning = times(8, (i) =>
    fill(`M${60 + i * 60} 350h60v62a30 26 0 0 1 -60 0Z`, i % 2 ? CREAM : RED),
  );
  const cat =
    fill(
      "M372 660Q360 600 392 574Q378 556 384 516L402 530H422L440 516Q446 556 432 574Q460 610 450 660Z",
      DARK,
    ) +
    stroke("M448 652Q496 650 486 600", DARK, 11) +
    dot(401, 550, 4, "#ffd166") +
    dot(423, 550, 4, "#ffd166");
  const cup =
    fill("M140 584H264Q264 650 202 650T140 584Z", DARK) +
    stroke(oval(268, 608, 18, 15) + "M128 655H276", DARK, 9) +
    stroke("M182 566q-18 -20 0 -38t0 -40M220 566q-18 -20 0 -38t0 -40", "#fff8e6", 8);
  return [
    fill(box(0, 0, 600, 800), NIGHT),
    times(26, (i) => dot((i * 233) % 600, (i * 89) % 330, 1.8, CREAM, 0.7)),
    dot(510, 88, 46, "#ffd166"),
    dot(490, 74, 42, NIGHT),
    glow(300, 560, 380, "#ff9f4a", 0.55),
    fill(box(72, 360, 456, 350), "#1f6f6b"),
    fill(box(96, 400, 408, 260), "#ffc46b"),
    glow(300, 520, 190, "#fff3c9"),
    cup,
    cat,
    stroke("M320 420V660", "#1f6f6b", 9),
    awning,
    fill(box(52, 338, 496, 18), DARK),
    fill(box(0, 708, 600, 92), DARK),
    text("Café", 250, 160, { size: 160, color: "#ff9fb0", face: "italic" }),
    text("Minuit", 300, 306, { size: 168, color: CREAM, face: "italic" }),
  ].join("");
}

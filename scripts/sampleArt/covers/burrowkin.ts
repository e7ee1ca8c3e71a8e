import { creature } from "../burrowkin/creature";
import { text } from "../lib/lettering";
import { box, dot, fill, oval, place, times } from "../lib/svg";

export function burrowkin(): string {
  const rays = times(12, (i) => place(300, 540, fill("M0 0L-90 -700H90Z", "#ffe27a"), 1, i * 30));
  const title = { face: "heavy", halo: "#3a2350", haloWidth: 0.24 } as const;
  const daisies = times(9, (i) =>
    dot(30 + i * 68, 690 + ((i * 17) % 28), 6, i % 2 ? "#ffffff" : "#ffe27a"),
  );
  return [
    fill(box(0, 0, 600, 800), "#ffc94d"),
    rays,
    fill(oval(90, 680, 300, 150), "#8fd16a"),
    fill(oval(540, 680, 280, 160), "#76c25e"),
    place(112, 520, creature("fox", ["Ember"], 1), 2.7, -10),
    place(490, 520, creature("newt", ["Brook"], 1), 2.7, 10),
    fill(oval(300, 830, 520, 220), "#3f9a4e"),
    fill(oval(300, 668, 150, 36), "#5b3a2a"),
    place(300, 548, creature("hare", ["Moss"], 1), 4),
    daisies,
    place(
      300,
      160,
      text("BURROW", 0, 0, { ...title, size: 120, color: "#ffffff" }) +
        text("KIN", 0, 138, { ...title, size: 150, color: "#ff7d9c" }),
      1,
      -4,
    ),
  ].join("");
}

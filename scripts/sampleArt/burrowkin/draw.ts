import { lighter } from "../lib/color";
import { readPlaces, readTable, save, savePicture, saveTable } from "../lib/files";
import { points } from "../lib/geometry";
import { box, dot, fill, place, svg } from "../lib/svg";
import { readFinds } from "../terrain/finds";
import { worldPicture } from "../terrain/picture";
import { scatter } from "../terrain/scatter";
import { raiseWorld } from "../terrain/world";
import { creature, TYPE_COLORS, type Kind, type Type } from "./creature";

const FOLDER = "burrowkin/maps/tussock";

export function drawCreatures(): void {
  for (const row of readTable<Record<"id" | "types" | "Family" | "Stage", string>>(
    "burrowkin/creatures.csv",
  )) {
    const [types, stage] = [row.types.split("|") as Type[], Number(row.Stage)];
    const color = TYPE_COLORS[types[0]!];
    const backdrop =
      fill(box(0, 0, 128, 128), lighter(color, 0.55)) + dot(64, 64, 56, lighter(color, 0.78));
    const figure = place(
      64,
      70,
      creature(row.Family.toLowerCase() as Kind, types, stage),
      0.8 + stage * 0.12,
    );
    save(`burrowkin/art/${row.id}.svg`, svg(128, 128, backdrop + figure, 3));
  }
}

export async function drawTussock(): Promise<void> {
  const world = raiseWorld({
    seed: 29,
    pixels: 2048,
    land: [
      [300, 650, 170],
      [280, 370, 150],
      [520, 260, 160],
      [740, 380, 140],
      [760, 620, 105],
      [560, 830, 34],
    ],
    water: [
      [540, 600, 105],
      [590, 730, 70],
    ],
    ridges: [
      { line: points("450,200 600,210"), width: 70, height: 0.95 },
      { line: points("760,330 790,420"), width: 70, height: 0.5 },
    ],
    rivers: [{ name: "Dabble", line: points("480,250 420,350 440,430 490,560") }],
    biomes: [
      {
        name: "Clover Meadows",
        at: [300, 680],
        ground: "#a8c96a",
        woods: 0.25,
        leaves: "#5aa04a",
        form: "farms",
      },
      { name: "Plum Wood", at: [260, 370], ground: "#7fa86a", woods: 0.85, leaves: "#8a5fa8" },
      {
        name: "Thunder Tor",
        at: [530, 250],
        ground: "#93b08a",
        woods: 0.55,
        leaves: "#2f6f5a",
        form: "pines",
      },
      {
        name: "the Hearth",
        at: [770, 370],
        ground: "#dc8f5c",
        woods: 0,
        leaves: "#7f8a43",
        form: "mesas",
      },
      {
        name: "Puddle Flats",
        at: [760, 640],
        ground: "#86ab72",
        woods: 0.35,
        leaves: "#5f9a55",
        form: "marsh",
      },
    ],
    places: readPlaces(`${FOLDER}/places.csv`),
    roads: ["molehill plumstead tor-foot warmstones dabbling"],
    captions: [
      { words: "Clover Meadows", at: [290, 740] },
      { words: "Plum Wood", at: [250, 320] },
      { words: "Thunder Tor", at: [525, 150] },
      { words: "The Hearth", at: [785, 330] },
      { words: "Puddle Flats", at: [765, 680] },
      { words: "Teacup Bay", at: [545, 620], water: true },
    ],
    compass: [890, 890],
  });
  saveTable(`${FOLDER}/sightings.csv`, scatter(world, readFinds("burrowkin")));
  await savePicture(`${FOLDER}/tussock.webp`, worldPicture(world), 78);
}

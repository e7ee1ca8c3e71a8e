import { readPlaces, readTable, savePicture } from "../lib/files";
import { closeUp } from "../terrain/picture";

const FOLDER = "galewright/maps/orrow";
const LONG_GLIDE =
  "shepherds-cairn charcoal-camp roost-wren roost-lark roost-gannet tern-light".split(" ");

export async function drawCloseUps(): Promise<void> {
  const places = ["places", "kites"].flatMap((table) => readPlaces(`${FOLDER}/${table}.csv`));
  const cut = async (file: string, ids: string[], firstNumber: number): Promise<void> => {
    const pins = ids.map((id) => places.find((place) => place.id === id)!);
    await savePicture(
      `galewright/${file}`,
      await closeUp(`${FOLDER}/orrow.webp`, pins, firstNumber),
      68,
    );
  };
  const kites = readTable<{ marker: string; screenshot: string }>(
    "galewright/checklists/lost-kites.csv",
  );
  for (const file of new Set(kites.map((kite) => kite.screenshot))) {
    const shown = kites.filter((kite) => kite.screenshot === file);
    await cut(
      file,
      shown.map((kite) => kite.marker),
      kites.indexOf(shown[0]!) + 1,
    );
  }
  await cut("pages/images/long-glide.webp", LONG_GLIDE, 1);
}

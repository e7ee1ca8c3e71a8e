import { existsSync, mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { basename, dirname, join, resolve } from "node:path";
import { readable } from "../publish/names";
import { OperatorError } from "../settings";

/** One of each kind of thing, linked together, for an editor to overwrite. */
export function startingFiles(title: string): Record<string, string> {
  return {
    "guide.yaml": `title: ${JSON.stringify(title)}
publisher: # The game's publisher
releaseDate: # Such as 2024-03-09
cover: # A picture in this folder
`,
    "pages/1-first-steps.md": `# First steps

Each file in \`pages\` is a page, in the order of the files' names.

- [ ] Take the [old key](marker:old-key) from the well.
- [ ] Go on to [the gate](2-the-gate.md).

> [!TIP]
> Save this file while \`preview\` runs, and the page changes in place.
`,
    "pages/2-the-gate.md": `# The gate

The [Old key](item:old-key) opens the gate. Behind it is ||a spoiler||.
`,
    "maps/world/map.yaml": `name: World
# image: world.png
# The picture's edges, in the units of the markers' x and y.
bounds: { left: 0, top: 0, right: 100, bottom: 100 }
`,
    "maps/world/markers.csv": `id,title,category,x,y,description,item
old-key,Old key,Keys,30,40,At the bottom of the well.,old-key
gate,North gate,Gates,65,20,,
`,
    "items.csv": `id,name,category,description,Weight
old-key,Old key,Keys,Opens the north gate.,1
`,
  };
}

export function newGuide(folder: string): void {
  const title = readable(basename(resolve(folder)));
  try {
    if (existsSync(folder) && readdirSync(folder).some((name) => !name.startsWith("."))) {
      throw new OperatorError(`${folder} already has files. Name a new or empty folder.`);
    }
    for (const [path, text] of Object.entries(startingFiles(title))) {
      mkdirSync(dirname(join(folder, path)), { recursive: true });
      writeFileSync(join(folder, path), text, { flag: "wx" });
    }
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Cannot write a guide in ${folder}: ${(error as Error).message}`);
  }
  console.log(`Wrote a starting guide in ${folder}. To see it as you edit:`);
  console.log(`  game-guide-reader preview ${/^[\w./-]+$/.test(folder) ? folder : `"${folder}"`}`);
}

import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import sharp from "sharp";

/** A guide folder's files by path. */
export type GuideFiles = Record<string, string | Uint8Array>;

export async function writeGuideFolder(folder: string, files: GuideFiles): Promise<void> {
  for (const [path, contents] of Object.entries(files)) {
    await mkdir(dirname(join(folder, path)), { recursive: true });
    await writeFile(join(folder, path), contents);
  }
}

/** A PNG of one colour. */
export function plainPicture(
  width: number,
  height: number,
  background = "#3366aa",
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

import type { Layer, Manifest } from "../api/downloads";
import { type Tile, tileUrl } from "../map/tiles";
import { type ListedFile, pictureFile } from "./parts";

/** The finest level of tiles that every download has: at most 21 tiles for a floor. */
const OUTLINE_LEVEL = 2;

/** The tile that stands in for this one in a download without large pictures. */
export function outlineOf({ z, x, y }: Tile): Tile {
  const up = Math.max(0, z - OUTLINE_LEVEL);
  return { z: z - up, x: x >> up, y: y >> up };
}

/** A list of files under the name of their edition. The pages' own has no tiles. */
export type Listing = Pick<Layer, "edition" | "files"> & Partial<Layer>;

export interface WantedFile extends ListedFile {
  /** Where a picture is fetched. Text has none, and comes in zips. */
  url?: string;
}

export function listingsOf({ game, extras, ...pages }: Manifest): Listing[] {
  return extras ? [pages, game, extras] : [pages, game];
}

/** Every file of these listings. One that several of them need comes once. */
export function* filesOf(
  listings: readonly Listing[],
  withoutLargePictures = false,
): Generator<WantedFile> {
  const seen = new Set<string>();
  const isNew = (name: string): boolean => !seen.has(name) && !!seen.add(name);
  for (const { files, tileSets = [] } of listings) {
    for (const file of files) {
      if (!isNew(file.name)) continue;
      yield file.name.endsWith(".webp") ? { ...file, url: `/media/${file.name}` } : file;
    }
    for (const { template, tiles } of tileSets) {
      for (const [z, x, y, bytes] of tiles) {
        if (withoutLargePictures && z > OUTLINE_LEVEL) continue;
        const url = tileUrl(template, { z, x, y });
        const name = pictureFile(url);
        if (name && isNew(name)) yield { name, bytes, url };
      }
    }
  }
}

/** The version of the manifest and of the files it lists. */
export const DOWNLOAD_FORMAT = 1;

export const MEGABYTE = 1_000_000;
/** A zip is held whole in memory at both ends, so a guide travels in parts of this size. */
export const PART_BYTES = 2 * MEGABYTE;
export const PART_FILES = 250;

/**
 * What the app asks for at once. JSZip opens a zip in one loop over its bytes, which must fit in a
 * frame on a phone, and the names must fit in an address.
 */
export const APP_PART = { files: 40, bytes: 80_000 };

export interface ListedFile {
  name: string;
  bytes: number;
}

export function bytesOf(files: readonly { bytes: number }[]): number {
  return files.reduce((sum, { bytes }) => sum + bytes, 0);
}

/** Keeps the order. A file larger than a part travels alone. */
export function splitIntoParts(
  files: readonly ListedFile[],
  most = { files: PART_FILES, bytes: PART_BYTES },
): ListedFile[][] {
  const parts: ListedFile[][] = [];
  let room = 0;
  for (const file of files) {
    const last = parts.at(-1);
    if (last && last.length < most.files && file.bytes <= room) {
      last.push(file);
      room -= file.bytes;
    } else {
      parts.push([file]);
      room = most.bytes - file.bytes;
    }
  }
  return parts;
}

const PICTURE = /^\/media\/(\w+)\.webp$|^\/api\/maps\/[^/]+\/tiles\/(\w+)\/(\d+)\/(\d+)\/(\d+)$/;

/** The file that holds a published picture or a tile. Undefined for any other address. */
export function pictureFile(url: string): string | undefined {
  const [found, hash, set, z, x, y] = PICTURE.exec(url) ?? [];
  return found && `${hash ?? `${set}-${z}-${x}-${y}`}.webp`;
}

/** The version of the manifest and of the files it lists. */
export const DOWNLOAD_FORMAT = 1;

export const MEGABYTE = 1_000_000;
/** A zip is held whole in memory at both ends, so a guide travels in parts of this size. */
export const PART_BYTES = 2 * MEGABYTE;
export const PART_FILES = 250;

export interface ListedFile {
  name: string;
  bytes: number;
}

export function bytesOf(files: readonly { bytes: number }[]): number {
  return files.reduce((sum, { bytes }) => sum + bytes, 0);
}

/** Keeps the order. A file larger than a part travels alone. */
export function splitIntoParts(files: readonly ListedFile[]): ListedFile[][] {
  const parts: ListedFile[][] = [];
  let room = 0;
  for (const file of files) {
    const last = parts.at(-1);
    if (last && last.length < PART_FILES && file.bytes <= room) {
      last.push(file);
      room -= file.bytes;
    } else {
      parts.push([file]);
      room = PART_BYTES - file.bytes;
    }
  }
  return parts;
}

/** The file that holds the picture at a page's `/media/…` address. */
export function pictureFile(url: string): string {
  return url.slice(url.lastIndexOf("/") + 1);
}

import type { ListedFile } from "@ggr/domain/downloads/parts";
import JSZip from "jszip";
import { sha256 } from "../../platform/sha256";
import { pacer } from "../inSlices";

type Bytes = Uint8Array<ArrayBuffer>;

/** A text file's name is the start of its SHA-256. */
export async function isWhole({ name, bytes }: ListedFile, contents: Bytes): Promise<boolean> {
  if (contents.length !== bytes) return false;
  const hash = await sha256(contents);
  if (!hash) return true;
  const digits = Array.from(new Uint8Array(hash, 0, 16), (byte) =>
    byte.toString(16).padStart(2, "0"),
  );
  return name.startsWith(digits.join(""));
}

/**
 * Hands over those of a part's files that arrived whole. The platform has inflated the zip and does
 * the hashing, so JSZip only cuts it up. Its own pauses do not let a phone draw, but these do.
 */
export async function unpack(
  part: Uint8Array,
  files: readonly ListedFile[],
  keep: (file: ListedFile, contents: Bytes) => Promise<void>,
): Promise<void> {
  const pace = pacer();
  const zip = await JSZip.loadAsync(part);
  for (const file of files) {
    await pace();
    const contents = (await zip.file(file.name)?.async("uint8array")) as Bytes | undefined;
    if (contents && (await isWhole(file, contents))) await keep(file, contents);
  }
}

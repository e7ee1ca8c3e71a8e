import { splitIntoParts } from "@ggr/domain/downloads/parts";
import { Zip, ZipPassThrough } from "fflate";
import type { Context } from "../context";
import { giveWay } from "../giveWay";
import { Refusal } from "../http/refusal";
import type { EditionFile } from "./editions";
import { readFiles } from "./readFiles";

/** Bytes whose checksum takes about a millisecond. */
const SUMMED_AT_ONCE = 250_000;

/**
 * Nothing in the zip is compressed. The reply is, as a whole, because a phone undoes that in
 * native code, where it would inflate a zip's entries in JavaScript. A picture that the store has
 * lost is left out, so that the rest of the part still counts.
 */
export async function zipPart(context: Context, files: EditionFile[]): Promise<Buffer> {
  if (splitIntoParts(files).length > 1) {
    throw new Refusal(413, "too_large", "Ask for fewer files at a time.");
  }
  const contents = await readFiles(context, files);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [place, file] of files.entries()) {
    const bytes = contents[place];
    if (!bytes) continue;
    const entry = new ZipPassThrough(file.name);
    zip.add(entry);
    for (let at = 0; at < bytes.length; at += SUMMED_AT_ONCE) {
      await giveWay();
      entry.push(bytes.subarray(at, at + SUMMED_AT_ONCE), at + SUMMED_AT_ONCE >= bytes.length);
    }
  }
  zip.end();
  return Buffer.concat(chunks);
}

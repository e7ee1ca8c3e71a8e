import { splitIntoParts } from "@ggr/domain/downloads/parts";
import JSZip from "jszip";
import pMap from "p-map";
import type { Context } from "../context";
import { Refusal } from "../http/refusal";
import { type Edition, pageFile } from "./editions";

const READS_AT_ONCE = 16;

function republished(): never {
  throw new Refusal(409, "edition_changed", "The guide has changed. Ask for its manifest again.");
}

/** A picture that the store has lost is left out, so that the rest of the part still counts. */
export async function zipPart(
  { db, media }: Context,
  edition: Edition,
  names: readonly string[],
): Promise<Buffer> {
  const files = [...new Set(names)].map((name) => edition.files.get(name) ?? republished());
  if (splitIntoParts(files).length > 1) {
    throw new Refusal(413, "too_large", "Ask for fewer files at a time.");
  }
  const zip = new JSZip();

  const pages = files.filter((file) => "pageId" in file);
  if (pages.length > 0) {
    const ids = pages.map(({ pageId }) => pageId);
    const rows = db.selectFrom("pages").select(["html", "imageUrls"]).where("id", "in", ids);
    for (const { name, bytes } of (await rows.execute()).map(pageFile)) {
      zip.file(name, bytes, { compression: "DEFLATE", compressionOptions: { level: 3 } });
    }
    if (pages.some(({ name }) => !zip.file(name))) republished();
  }

  await pMap(
    files.filter((file) => "mediaKey" in file),
    async ({ name, mediaKey }) => {
      const bytes = await media.get(mediaKey);
      if (bytes) zip.file(name, bytes);
    },
    { concurrency: READS_AT_ONCE },
  );
  return zip.generateAsync({ type: "nodebuffer" });
}

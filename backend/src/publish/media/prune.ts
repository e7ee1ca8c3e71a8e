import pMap from "p-map";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { type MediaStore, publicKey, type StoredFile, tileKey } from "../../media/mediaStore";
import { LISTS } from "../store/rows";
import { holdingMedia } from "./hold";

export interface Pruned {
  pictures: number;
  tiles: number;
  bytes: number;
}

export interface PruneOptions {
  /** Counts, and deletes nothing. */
  dryRun?: boolean;
  /** Looks only at these keys. */
  only?: ReadonlySet<string>;
  onWait?: () => void;
}

const PICTURE_URL = /\/media\/[0-9a-f]{32}\.webp/g;
const TILE_SET = /\/(tiles\/[0-9a-f]{32})\//g;
const ROWS_AT_ONCE = 200;
const DELETES_AT_ONCE = 16;

/** Deletes the pictures and tiles that no game names. Hidden games and players' photos keep theirs. */
export function pruneMedia(
  context: Pick<Context, "db" | "media">,
  { dryRun, only, onWait = () => {} }: PruneOptions = {},
): Promise<Pruned> {
  return holdingMedia(context, "prune", onWait, async ({ media }) => {
    const used = await usedMedia(context.db);
    const unused = async (prefix: string): Promise<StoredFile[]> => {
      const files: StoredFile[] = [];
      for await (const file of media.list(prefix)) {
        const isUsed = used.has(ownerOf(file.key)) && file.key.endsWith(".webp");
        if (!isUsed && (!only || only.has(file.key))) files.push(file);
      }
      return files;
    };
    const [pictures, tiles] = [await unused("public/"), await unused("tiles/")];
    const files = [...pictures, ...tiles];
    if (!dryRun) await deleteAll(media, files);
    const bytes = files.reduce((total, { size }) => total + size, 0);
    return { pictures: pictures.length, tiles: tiles.length, bytes };
  });
}

/** A picture's own key, or `tiles/<set>`. */
function ownerOf(key: string): string {
  return key.split("/", 2).join("/");
}

/** A set's top tile says that the set is whole, so it goes first. */
async function deleteAll(media: MediaStore, files: StoredFile[]): Promise<void> {
  const isTop = (key: string): boolean => key === tileKey(key.split("/")[1] ?? "", 0, 0, 0);
  for (const wanted of [true, false]) {
    const keys = files.map(({ key }) => key).filter((key) => isTop(key) === wanted);
    await pMap(keys, (key) => media.delete(key), { concurrency: DELETES_AT_ONCE });
  }
}

/** Searches every column, so that a picture in a field that is added later is found too. */
async function usedMedia(db: Db): Promise<Set<string>> {
  const used = new Set<string>();
  for (const table of ["games", ...LISTS] as const) {
    for (let after: string | undefined = ""; after !== undefined;) {
      const rows: { id: string }[] = await db
        .selectFrom(table)
        .selectAll()
        .where("id", ">", after)
        .orderBy("id")
        .limit(ROWS_AT_ONCE)
        .execute();
      for (const value of rows.flatMap((row) => Object.values(row))) {
        if (typeof value !== "string") continue;
        for (const [url] of value.matchAll(PICTURE_URL)) used.add(publicKey(url));
        for (const [, set = ""] of value.matchAll(TILE_SET)) used.add(set);
      }
      after = rows.at(-1)?.id;
    }
  }
  return used;
}

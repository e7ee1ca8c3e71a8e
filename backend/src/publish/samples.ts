import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { GuideFolder } from "./folder/guideFolder";
import { type SourceStamp, reportIfUnchanged } from "./sourceStamp";

/** The sample folders that need publishing, but for any unpublished or replaced from elsewhere. */
export async function staleSamples(db: Db, samplesDir: string): Promise<string[]> {
  const stale: string[] = [];
  for (const name of existsSync(samplesDir) ? readdirSync(samplesDir).sort() : []) {
    const location = join(samplesDir, name);
    if (!existsSync(join(location, "guide.yaml"))) continue;
    const game = await db
      .selectFrom("games")
      .innerJoin("publications", "publications.gameId", "games.id")
      .select(["listed", "record", "receipt"])
      .where(({ or, eb }) => or([eb("id", "=", name), eb("folderName", "=", name)]))
      .executeTakeFirst();
    const folder = new GuideFolder(location);
    if (game) {
      const isOurs =
        fromJson(game.record).isSample ||
        (fromJson(game.receipt) as SourceStamp).root === folder.root;
      if (!game.listed || !isOurs) continue;
    }
    if (!(await reportIfUnchanged(db, folder))) stale.push(location);
  }
  return stale;
}

import { existsSync } from "node:fs";
import { join } from "node:path";
import { DATABASE_FILE } from "../db/database";
import { countInWords, sizeInWords } from "../publish/limits";
import { HoldLost } from "../publish/media/hold";
import { pruneMedia } from "../publish/media/prune";
import { OperatorError, readSettings, ServerSettings } from "../settings";
import { withContext } from "./withContext";

export function prune({ dryRun }: { dryRun?: boolean }): Promise<void> {
  const { DATA_DIR, DATABASE_URL } = readSettings(ServerSettings, process.env);
  if (!DATABASE_URL && !existsSync(join(DATA_DIR, DATABASE_FILE))) {
    throw new OperatorError(`There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
  }
  return withContext(async (context) => {
    // With the wrong database, everything in the store would look unused.
    if (!(await context.db.selectFrom("games").select("id").limit(1).executeTakeFirst())) {
      throw new OperatorError("This database has no games, so nothing is deleted.");
    }
    let hasWaited = false;
    const onWait = (): void => {
      if (!hasWaited) console.error("Waiting for a publish to end…");
      hasWaited = true;
    };
    const { pictures, tiles, bytes } = await pruneMedia(context, { dryRun, onWait }).catch(
      (error) => {
        throw error instanceof HoldLost
          ? new OperatorError("A publish took over. Run prune again.")
          : error;
      },
    );
    const counts = `pictures: ${countInWords(pictures)}, tiles: ${countInWords(tiles)}`;
    console.log(
      pictures + tiles === 0
        ? "Every picture and tile is in use."
        : `${dryRun ? "Would free" : "Freed"} ${sizeInWords(bytes)} (${counts}).`,
    );
  });
}

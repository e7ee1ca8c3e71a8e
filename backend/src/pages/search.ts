import { indexPage, searchPages, type SearchResults } from "@ggr/domain/reader/guideSearch";
import { perGame } from "../cache/contentCache";
import type { Db } from "../db/database";
import { BATCH, readInTurns } from "../db/inBatches";
import { getGuide } from "../guides/service";

/** A page's text is held twice, as it reads and folded. */
const BYTES = { perCharacter: 3, perPage: 500, perStep: 300 };

/** A guide's folded text. Refuses with 404 when the game is not published. */
export const indexedPages = perGame(
  async (db, guideId) => {
    await getGuide(db, guideId);
    const pages = db
      .selectFrom("pages")
      .select(["id", "title", "html", "position"])
      .where("gameId", "=", guideId);
    return readInTurns(pages, indexPage, BATCH.pages);
  },
  (pages) =>
    pages.reduce(
      (sum, { body, steps }) =>
        sum + body.text.length * BYTES.perCharacter + steps.length * BYTES.perStep + BYTES.perPage,
      0,
    ),
);

export async function searchGuide(db: Db, guideId: string, query: string): Promise<SearchResults> {
  return searchPages(await indexedPages(db, guideId), query);
}

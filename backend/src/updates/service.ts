import type { ResponseOf } from "@ggr/domain/api/index";
import type { ArticleDetail, UpdateQuery } from "@ggr/domain/api/updates";
import { findRecord } from "../entries/records";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { pageOfStored } from "../listing/paging";
import { getGuide } from "../guides/service";
import { notFound } from "../http/refusal";

const DATE_LENGTH = "2000-01-01".length;

export async function listArticles(
  db: Db,
  { gameId, kind, ...paging }: UpdateQuery,
): Promise<ResponseOf<"GET /api/updates">> {
  let query = db
    .selectFrom("articles")
    .innerJoin("games", "games.id", "articles.gameId")
    .select(["articles.id", "date", "articles.record", "games.record as game"])
    .where("listed", "=", 1);
  if (gameId) query = query.where("gameId", "=", (await getGuide(db, gameId)).id);
  if (kind) query = query.where("kind", "=", kind);
  const { items, nextCursor } = await pageOfStored(paging, {
    order: "newest",
    rowsAfter(place, count) {
      const [date, id] = [place.slice(0, DATE_LENGTH), place.slice(DATE_LENGTH)];
      return query
        .$if(place !== "", (rest) =>
          rest.where((row) => row(row.refTuple("date", "articles.id"), "<", row.tuple(date, id))),
        )
        .orderBy("date", "desc")
        .orderBy("articles.id", "desc")
        .limit(count)
        .execute();
    },
    placeOf: ({ date, id }) => date + id,
  });
  return {
    items: items.map(({ record, game }) => ({ ...fromJson(record), game: fromJson(game) })),
    nextCursor,
  };
}

export async function getArticle(db: Db, id: string): Promise<ArticleDetail> {
  const article = await findRecord(db, "articles", id);
  if (!article) throw notFound("article");
  return { ...article, game: await getGuide(db, article.gameId) };
}

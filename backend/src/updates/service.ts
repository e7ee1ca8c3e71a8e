import type { ResponseOf } from "@ggr/domain/api/index";
import type { ArticleDetail, UpdateQuery } from "@ggr/domain/api/updates";
import { findRecord } from "../entries/records";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { readCursor, writeCursor } from "../listing/cursor";
import { getGuide } from "../guides/service";
import { notFound } from "../http/refusal";

const ORDER = "newest";
const DATE_LENGTH = "2000-01-01".length;

export async function listArticles(
  db: Db,
  { gameId, kind, cursor, limit }: UpdateQuery,
): Promise<ResponseOf<"GET /api/updates">> {
  let query = db
    .selectFrom("articles")
    .innerJoin("games", "games.id", "articles.gameId")
    .select(["articles.record", "games.record as game"])
    .where("listed", "=", 1);
  if (gameId) query = query.where("gameId", "=", (await getGuide(db, gameId)).id);
  if (kind) query = query.where("kind", "=", kind);
  const place = readCursor(ORDER, cursor);
  if (place) {
    const [date, id] = [place.slice(0, DATE_LENGTH), place.slice(DATE_LENGTH)];
    query = query.where((row) =>
      row(row.refTuple("date", "articles.id"), "<", row.tuple(date, id)),
    );
  }
  const rows = await query
    .orderBy("date", "desc")
    .orderBy("articles.id", "desc")
    .limit(limit + 1)
    .execute();

  const items = rows
    .slice(0, limit)
    .map(({ record, game }) => ({ ...fromJson(record), game: fromJson(game) }));
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last && writeCursor(ORDER, last.date + last.id) };
}

export async function getArticle(db: Db, id: string): Promise<ArticleDetail> {
  const article = await findRecord(db, "articles", id);
  if (!article) throw notFound("article");
  return { ...article, game: await getGuide(db, article.gameId) };
}

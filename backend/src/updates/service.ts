import type { ResponseOf } from "@ggr/domain/api/index";
import type { ArticleDetail, UpdateQuery } from "@ggr/domain/api/updates";
import type { Article } from "@ggr/domain/content/article";
import type { Guide } from "@ggr/domain/content/guide";
import { dayOf } from "@ggr/domain/guides/articleCounts";
import { findRecord } from "../entries/records";
import type { Context } from "../context";
import { fromJson } from "../db/json";
import { pageOfStored } from "../listing/paging";
import { getGuide } from "../guides/service";
import { notFound } from "../http/refusal";
import { leadPictureOf } from "./leadPicture";

const DATE_LENGTH = "2000-01-01".length;

function detailOf(article: Article, game: Guide): ArticleDetail {
  return { ...article, game, pictureUrl: leadPictureOf(article.html) };
}

export async function listArticles(
  { db, now }: Context,
  { gameId, kind, ...paging }: UpdateQuery,
): Promise<ResponseOf<"GET /api/updates">> {
  let query = db
    .selectFrom("articles")
    .innerJoin("games", "games.id", "articles.gameId")
    .select(["articles.id", "date", "articles.record", "games.record as game"])
    .where("listed", "=", 1)
    .where("date", "<=", dayOf(now()));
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
    items: items.map(({ record, game }) => detailOf(fromJson(record), fromJson(game))),
    nextCursor,
  };
}

export async function getArticle({ db, now }: Context, id: string): Promise<ArticleDetail> {
  const article = await findRecord(db, "articles", id);
  if (!article || article.date > dayOf(now())) throw notFound("article");
  return detailOf(article, await getGuide(db, article.gameId));
}

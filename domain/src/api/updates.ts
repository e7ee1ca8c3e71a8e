import { z } from "zod";
import { Article } from "../content/article";
import { Guide } from "../content/guide";
import { type Endpoints, listOf, PageQuery } from "./endpoint";

export const ArticleDetail = Article.extend({
  game: Guide.pick({ id: true, title: true, coverUrl: true }),
  /** Its first picture that is no spoiler. */
  pictureUrl: z.string().nullable(),
});
export type ArticleDetail = z.infer<typeof ArticleDetail>;

export const ArticleRow = ArticleDetail.omit({ html: true });
export type ArticleRow = z.infer<typeof ArticleRow>;

export const UpdateQuery = PageQuery.extend({
  gameId: z.string().max(200).optional(),
  kind: Article.shape.kind.optional(),
});
export type UpdateQuery = z.output<typeof UpdateQuery>;

export const updateEndpoints = {
  "GET /api/updates": {
    summary: "News, reviews, previews and videos, newest first; one dated in the future waits",
    access: "public",
    catalogue: true,
    query: UpdateQuery,
    response: listOf(ArticleRow),
  },
  "GET /api/updates/:id": {
    summary: "One article",
    access: "public",
    catalogue: true,
    response: ArticleDetail,
  },
} as const satisfies Endpoints;

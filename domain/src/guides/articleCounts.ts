import type { Article } from "../content/article";
import type { Guide } from "../content/guide";
import { compareKeys } from "../text/sortKey";

export interface ArticleCounts extends Pick<Guide, "videoCount" | "hasReview" | "reviewScore"> {
  /** When these must be counted again, because an update that waits for its date comes out. */
  nextUpdateOn: string | null;
}

/** An update comes out when its date begins in UTC. */
export function dayOf(time: Date): string {
  return time.toISOString().slice(0, "2000-01-01".length);
}

/** What a guide's row says of its updates on a day. */
export function articleCounts(
  articles: readonly Pick<Article, "kind" | "date" | "score">[],
  today: string,
): ArticleCounts {
  const newestFirst = [...articles].sort((a, b) => compareKeys(b.date, a.date));
  const out = newestFirst.filter(({ date }) => date <= today);
  const reviews = out.filter(({ kind }) => kind === "review");
  return {
    videoCount: out.filter(({ kind }) => kind === "video").length,
    hasReview: reviews.length > 0,
    reviewScore: reviews.find(({ score }) => score !== null)?.score ?? null,
    nextUpdateOn: newestFirst[newestFirst.length - out.length - 1]?.date ?? null,
  };
}

import type { ArticleRow } from "@ggr/domain/api/updates";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import i18next, { type TFunction } from "i18next";
import type { Fact } from "../listing/BrowseRow";
import { scoreFigure } from "../guides/guideWords";

const ICONS = {
  news: "article",
  review: "rate-review",
  preview: "visibility",
  video: "play-circle-outline",
} as const;

export function articleDate({ date }: ArticleRow): string {
  return format(parseISO(date), i18next.t("guides:dateFormat.short"));
}

/** "8.0 / 10". */
export function scoreWords(t: TFunction<"updates">, score: number): string {
  return t("score", { score: scoreFigure(score) });
}

/** Its kind, and its score where it has one. */
export function articleFacts(t: TFunction<"updates">, { kind, score }: ArticleRow): Fact[] {
  const facts: Fact[] = [{ icon: ICONS[kind], text: t(`kind.${kind}`) }];
  if (score === null) return facts;
  return [
    ...facts,
    { icon: "star", text: scoreWords(t, score), spoken: t("scoreSpoken", { score }) },
  ];
}

/** "example.com". */
export function siteOf(url: string): string {
  return /^\w+:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/.exec(url)?.[1] ?? url;
}

import type { Guide } from "@ggr/domain/content/guide";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import type { TFunction } from "i18next";
import type { Fact } from "../listing/BrowseRow";

type Translate = TFunction<"guides">;

const RELATIVE_FOR_DAYS = 30;
const MOST_SUBJECTS_NAMED = 2;

export function databaseSize(guide: Guide): number {
  return guide.itemCount + guide.creatureCount;
}

/** A whole score keeps its decimal, as in "8.0". */
export function scoreFigure(score: number): string {
  return Number.isInteger(score) ? score.toFixed(1) : String(score);
}

export function reviewFact(t: Translate, { reviewScore }: Guide): Fact {
  if (reviewScore === null) return { icon: "star", text: t("review") };
  const score = scoreFigure(reviewScore);
  return {
    icon: "star",
    text: t("reviewScore", { score }),
    spoken: t("reviewScoreSpoken", { score }),
  };
}

export function videoFact(t: Translate, guide: Guide): Fact {
  return { icon: "play-circle-outline", text: t("count.video", { count: guide.videoCount }) };
}

/** What a guide holds. What it lacks is left out. */
export function guideFacts(t: Translate, guide: Guide): Fact[] {
  const { pageCount, mapCount, achievementCount } = guide;
  const entries = databaseSize(guide);
  const facts: (Fact | false)[] = [
    pageCount > 0 && { icon: "menu-book", text: t("count.page", { count: pageCount }) },
    mapCount > 0 && { icon: "map", text: t("count.map", { count: mapCount }) },
    entries > 0 && {
      icon: "inventory-2",
      text: t("count.entry", { count: entries }),
      spoken: t("count.databaseEntry", { count: entries }),
    },
    achievementCount > 0 && {
      icon: "emoji-events",
      text: t("count.achievement", { count: achievementCount }),
    },
    guide.hasAchievementGuide && { icon: "military-tech", text: t("achievementGuide") },
    guide.videoCount > 0 && videoFact(t, guide),
    guide.hasReview && reviewFact(t, guide),
  ];
  return facts.filter((fact) => fact !== false);
}

/** "2 days ago" for the last month, and then the date. */
export function whenWords(t: Translate, isoTime: string, now = new Date()): string {
  const days = differenceInCalendarDays(now, isoTime);
  if (days < 0 || days > RELATIVE_FOR_DAYS) return format(isoTime, t("dateFormat.short"));
  return days === 0 ? t("today") : days === 1 ? t("yesterday") : t("daysAgo", { count: days });
}

/** "Updated 2 days ago · 3 pages changed". */
export function updatedWords(t: Translate, guide: Guide): string {
  const updated = t("updated", { when: whenWords(t, guide.contentUpdatedAt) });
  const things = guide.lastChange.map(({ subject, count }) => t(`count.${subject}`, { count }));
  if (things.length === 0) return updated;
  const named = things.slice(0, MOST_SUBJECTS_NAMED).join(", ");
  const changed = things.length > MOST_SUBJECTS_NAMED ? "changedAndMore" : "changed";
  return `${updated} · ${t(changed, { things: named })}`;
}

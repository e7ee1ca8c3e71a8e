import type { Guide } from "@ggr/domain/content/guide";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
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
  const { pageCount, stepCount = 0, mapCount, achievementCount } = guide;
  const entries = databaseSize(guide);
  const facts: (Fact | false)[] = [
    pageCount > 0 && { icon: "menu-book", text: t("count.page", { count: pageCount }) },
    stepCount > 0 && { icon: "task-alt", text: t("count.step", { count: stepCount }) },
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

/** An editor's `updated: 2025-08-04` is stored as that day's start in UTC, and is a day anywhere. */
function givenDay({ contentUpdatedAt, lastChange }: Guide): Date | undefined {
  const [day = "", time] = contentUpdatedAt.split("T");
  return lastChange.length === 0 && time === "00:00:00.000Z" ? parseISO(day) : undefined;
}

/** "2 days ago" for the last month, and then the date. */
export function whenWords(t: Translate, time: Date | string, now = new Date()): string {
  const days = differenceInCalendarDays(now, time);
  if (days < 0 || days > RELATIVE_FOR_DAYS) return format(time, t("dateFormat.short"));
  return days === 0 ? t("today") : days === 1 ? t("yesterday") : t("daysAgo", { count: days });
}

/** "Updated 2 days ago · 3 pages added, 1 map changed", or for a new guide, "Added today". */
export function updatedWords(t: Translate, guide: Guide): string {
  const day = givenDay(guide);
  const when = whenWords(t, day ?? guide.contentUpdatedAt);
  const { lastChange } = guide;
  if (lastChange.length === 0) return t(day ? "updated" : "added", { when });
  // A download made by release 0.1.0 holds a guide whose changes have no action.
  const done = lastChange.map(({ subject, count, action = "changed" }) =>
    t(`change.${action}`, { things: t(`count.${subject}`, { count }) }),
  );
  const named = done.slice(0, MOST_SUBJECTS_NAMED).join(", ");
  const changes = done.length > MOST_SUBJECTS_NAMED ? t("andMore", { changes: named }) : named;
  return `${t("updated", { when })} · ${changes}`;
}

/** In place of "What changed", for a guide that has had no content update. */
export function noChangesWords(t: Translate, guide: Guide): string {
  const day = givenDay(guide);
  const date = format(day ?? guide.contentUpdatedAt, t("dateFormat.long"));
  return t(day ? "lastUpdated" : "firstPublished", { date });
}

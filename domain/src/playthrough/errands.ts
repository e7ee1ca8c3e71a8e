import type { PageEntry } from "../content/page";
import type { Errand, Missable, Playthrough } from "../content/playthrough";
import { tickOf } from "./steps";
import { isOn, type OffTags } from "./tags";
import type { IsTicked } from "./tally";

/** A guide as one player has it. */
export interface Standing {
  playthrough: Playthrough;
  /** The contents, by page id. */
  pages: ReadonlyMap<string, PageEntry>;
  off: OffTags;
  hasExtras: boolean;
  isTicked: IsTicked;
}

/** Missables with one last chance: the page that loses them or, when none is named, their own. */
export interface Deadline {
  page: PageEntry | undefined;
  /** False when `page` is only where they are. */
  isLostThere: boolean;
  missables: Missable[];
}

function isOpen(
  { tickId, tags, isExtra }: Errand,
  { off, hasExtras, isTicked }: Standing,
): boolean {
  return (hasExtras || !isExtra) && isOn(tags, off) && !isTicked(tickId);
}

/** What has no page comes after every page. */
function orderOf(pageId: string | null, { pages }: Standing): number {
  return pages.get(pageId ?? "")?.order ?? Number.MAX_SAFE_INTEGER;
}

/** What a point of no return opens with, soonest lost first. Undefined for any other page. */
export function openBefore(pageId: string, standing: Standing): Missable[] | undefined {
  const { pages, missables } = standing.playthrough;
  if (!pages.some((page) => page.id === pageId && page.isPointOfNoReturn)) return undefined;
  const here = orderOf(pageId, standing);
  const lostBy = ({ lostByPageId }: Missable): number => orderOf(lostByPageId, standing);
  return missables
    .filter((missable) => {
      const isBefore = orderOf(missable.pageId, standing) < here;
      // A marker that no earlier page names has no other warning.
      const isDue = missable.stepId === null && missable.lostByPageId === pageId;
      return (isBefore || isDue) && lostBy(missable) >= here && isOpen(missable, standing);
    })
    .sort((a, b) => lostBy(a) - lostBy(b));
}

/** The open missables that a player on page number `order` can still do, soonest lost first. */
export function missablesAhead(order: number, standing: Standing): Deadline[] {
  const deadlines = new Map<number, Deadline>();
  for (const missable of standing.playthrough.missables) {
    const pageId = missable.lostByPageId ?? missable.pageId;
    const lastChance = orderOf(pageId, standing);
    if (lastChance < order || !isOpen(missable, standing)) continue;
    const page = standing.pages.get(pageId ?? "");
    const deadline = deadlines.get(lastChance) ?? { page, isLostThere: false, missables: [] };
    deadline.isLostThere ||= missable.lostByPageId !== null;
    deadline.missables.push(missable);
    deadlines.set(lastChance, deadline);
  }
  return [...deadlines].sort(([a], [b]) => a - b).map(([, deadline]) => deadline);
}

/** Every open step and find in reading order. One that several pages ask for stands at the first. */
export function openErrands(standing: Standing): Errand[] {
  const { pages, finds } = standing.playthrough;
  const steps = pages.flatMap(({ id: pageId, steps }) =>
    steps.map((step): Errand => {
      const { id: stepId, text, tags } = step;
      return { tickId: tickOf(step), stepId, text, tags, pageId, isExtra: false };
    }),
  );
  const seen = new Set<string>();
  return [...steps, ...finds]
    .filter((errand) => isOpen(errand, standing) && seen.size < seen.add(errand.tickId).size)
    .sort((a, b) => orderOf(a.pageId, standing) - orderOf(b.pageId, standing));
}

/** Those of `errands` on pages that were read, other than the one being read. */
export function leftBehind(
  errands: readonly Errand[],
  wasRead: (pageId: string) => boolean,
  currentPageId: string | undefined,
): Errand[] {
  return errands.filter(({ pageId }) => pageId && pageId !== currentPageId && wasRead(pageId));
}

/** The same errands from page number `order` on, followed by those before it. */
export function fromPage(order: number, errands: readonly Errand[], standing: Standing): Errand[] {
  const start = errands.findIndex(({ pageId }) => orderOf(pageId, standing) >= order);
  return [...errands.slice(Math.max(0, start)), ...errands.slice(0, Math.max(0, start))];
}

import type { PageEntry } from "../content/page";
import type { Playthrough, Step } from "../content/playthrough";
import { isOn, type OffTags } from "./tags";
import { addTo, type IsTicked, type Tally, tallyOf } from "./tally";

/** Of a guide that has nothing to tick, and of a download made before there were steps. */
export const NO_PLAYTHROUGH: Playthrough = { tags: [], pages: [], missables: [], finds: [] };

export function tickOf(step: Pick<Step, "id" | "markerId">): string {
  return step.markerId ?? step.id;
}

export interface PageTallies {
  page: Tally;
  /** The page together with those nested under it. */
  section: Tally;
}

/** By page id. A page is left out when neither it nor any under it has a step that is on. */
export function stepTallies(
  { pages }: Pick<Playthrough, "pages">,
  contents: readonly Pick<PageEntry, "id" | "depth">[],
  off: OffTags,
  isTicked: IsTicked,
): Map<string, PageTallies> {
  const stepsByPage = new Map(pages.map(({ id, steps }) => [id, steps]));
  const tallies = new Map<string, PageTallies>();
  let open: { id: string; depth: number; own: PageTallies }[] = [];
  for (const { id, depth } of contents) {
    const steps = (stepsByPage.get(id) ?? []).filter(({ tags }) => isOn(tags, off));
    const page = tallyOf(steps.map(tickOf), isTicked);
    open = open.filter((section) => section.depth < depth);
    open.push({ id, depth, own: { page, section: { done: 0, total: 0 } } });
    if (page.total === 0) continue;
    for (const section of open) {
      addTo(section.own.section, page);
      tallies.set(section.id, section.own);
    }
  }
  return tallies;
}

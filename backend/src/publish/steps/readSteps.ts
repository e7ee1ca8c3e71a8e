import type { Missable, Step } from "@ggr/domain/content/playthrough";
import { markerErrand } from "@ggr/domain/playthrough/markerErrand";
import { tickOf } from "@ggr/domain/playthrough/steps";
import { MISSABLE } from "@ggr/domain/playthrough/tags";
import { stepsOf } from "@ggr/domain/progress/tickIds";
import type { StoredPlaythrough } from "../../db/tables/playthrough";
import type { Build } from "../build";
import type { Directory } from "../directory";
import * as field from "../folder/fields";
import type { GuideSettings } from "../guideSettings";
import { STEP_RULES, stepClaimants } from "../identity/stepRules";
import type { BuiltMarker } from "../maps/markers";
import type { BuiltMap } from "../maps/readMaps";
import type { OpenFile } from "../pages/openFile";
import type { SiteMap } from "../pages/siteMap";
import type { Element } from "../pages/tree";
import { type Place, quote } from "../problems";
import { pageAt } from "../tables/readAchievements";
import { BROKEN_LINK, IGNORED } from "../warningKinds";
import { findSteps, type FoundStep } from "./findSteps";
import { TagBook } from "./tagBook";

/** A page whose links are resolved, and which is not yet written out. */
export interface OpenPage {
  id: string;
  document: Pick<OpenFile, "file" | "locate">;
  blocks: Element[];
  mentions: string[];
  depth: number;
  isPointOfNoReturn: boolean;
  isReference: boolean;
}

export interface Surroundings {
  build: Build;
  settings: GuideSettings;
  maps: BuiltMap[];
  markers: Directory<BuiltMarker>;
  collectibleIds: ReadonlySet<string>;
}

export type Walkthrough = Pick<StoredPlaythrough, "tags" | "pages" | "missables">;

const OWN_TICK = /^(none|no|false)$/i;

/** Gives every step its id, tick and tags, writes them on its element, and gathers the missables. */
export function readSteps(around: Surroundings, pages: OpenPage[], siteMap: SiteMap): Walkthrough {
  const { build, settings } = around;
  const tagBook = new TagBook(settings.value.tags);
  const points = pointsOfNoReturn(around, pages, siteMap);
  const missables = markerMissables(around, pages, siteMap);
  const references = referencePages(around, pages, siteMap);
  const played = new Map(
    pages.map(({ id }): [string, Walkthrough["pages"][number]] => {
      const isReference = references.has(id) || undefined;
      return [id, { id, isPointOfNoReturn: points.has(id), isReference, steps: [] }];
    }),
  );

  const orders = new Map<string | null, number>(pages.map(({ id }, order) => [id, order]));

  function untilPage({ item, mark: { until }, page: { id, document } }: Written): string | null {
    const place = (): Place => document.locate(item);
    const pageId = pageAt(build, siteMap, until, place, document.file);
    if (!pageId || (orders.get(pageId) ?? 0) >= (orders.get(id) ?? 0)) return pageId;
    build.problems.warn(
      place,
      `A step cannot be lost by ${quote(until)}, an earlier page.`,
      IGNORED,
    );
    return null;
  }

  for (const [id, { written }] of identify(around, pages)) {
    const { page, mark, item, label: text, marker } = written;
    const { document } = page;
    const step: Step = { id, ...(marker && { markerId: marker }), text, tags: [] };
    const tickId = tickOf(step);
    const known = missables.get(tickId);
    const implied = mark.until || known ? [MISSABLE] : [];
    step.tags = tagBook.use(tagBook.of({ ...mark, tags: [...mark.tags, ...implied] }, document));
    played.get(page.id)?.steps.push(step);
    writeOn(item, step);

    if (!step.tags.includes(MISSABLE) || known?.stepId) continue;
    const lostByPageId = untilPage(written) ?? known?.lostByPageId ?? null;
    const errand = { tickId, stepId: id, text, tags: step.tags, pageId: page.id, isExtra: false };
    missables.set(tickId, { ...errand, lostByPageId });
  }
  if (missables.size > 0) tagBook.use([MISSABLE]);

  return {
    tags: tagBook.inUse(),
    pages: [...played.values()].filter(
      (page) => page.isPointOfNoReturn || page.isReference || page.steps.length > 0,
    ),
    missables: withDeadlines([...missables.values()], pages, points),
  };
}

type Written = FoundStep & { page: OpenPage; editorId: string; marker: string };

function identify(around: Surroundings, pages: OpenPage[]): [string, { written: Written }][] {
  const { ledger, gameId, problems, folder } = around.build;
  const homes = pages.map((page) => {
    const steps = findSteps(page.blocks).map((found): Written => {
      return { ...found, page, editorId: found.mark.id, marker: sharedMarker(around, found, page) };
    });
    folder.budget.spend("steps", steps.length, page.document);
    return { id: page.id, steps };
  });
  const claimants = stepClaimants(homes, ({ editorId, item, page: { document } }) => {
    const message = `Several steps have the id ${quote(editorId)}, so their words tell them apart.`;
    problems.warn(() => document.locate(item), message, IGNORED);
  });
  return ledger.assign(stepsOf(gameId), "steps", claimants, STEP_RULES);
}

/** The id of the marker whose tick a step shares, or empty. */
function sharedMarker(
  { build, markers, collectibleIds }: Surroundings,
  { mark, links, item }: FoundStep,
  { document }: OpenPage,
): string {
  if (OWN_TICK.test(mark.marker)) return "";
  if (mark.marker) {
    const found = markers.find(mark.marker);
    if (!("cause" in found)) return found.value.id;
    const message = `The step has a tick of its own. ${found.cause}`;
    build.problems.warn(() => document.locate(item), message, BROKEN_LINK);
    return "";
  }
  const [only = "", other] = links.filter((id) => collectibleIds.has(id));
  return other ? "" : only;
}

/** The form that the comment on `Page.html` gives. A box that the source ticks starts empty. */
function writeOn({ attributes }: Element, { id, markerId, tags }: Step): void {
  attributes.class = "task";
  attributes["data-step"] = id;
  if (markerId) attributes["data-tick"] = markerId;
  if (tags.length > 0) attributes["data-tags"] = tags.join(" ");
}

function pointsOfNoReturn(
  { build, settings }: Surroundings,
  pages: OpenPage[],
  siteMap: SiteMap,
): Set<string | null> {
  const listed = settings.value.pointsOfNoReturn.map((path, index) =>
    pageAt(build, siteMap, path, settings.at("pointsOfNoReturn", index)),
  );
  return new Set([
    ...listed,
    ...pages.filter((page) => page.isPointOfNoReturn).map(({ id }) => id),
  ]);
}

/** Those that are marked, and the pages nested under them. */
function referencePages(
  { build, settings }: Surroundings,
  pages: OpenPage[],
  siteMap: SiteMap,
): Set<string> {
  const listed = settings.value.referencePages.map((path, index) =>
    pageAt(build, siteMap, path, settings.at("referencePages", index)),
  );
  const references = new Set<string>();
  let under = Infinity;
  for (const { id, depth, isReference } of pages) {
    if (depth <= under) under = isReference || listed.includes(id) ? depth : Infinity;
    if (under <= depth) references.add(id);
  }
  return references;
}

/** By marker id. A marker's `missable` cell holds yes, no, or the page by which it is lost. */
function markerMissables(
  { build, maps }: Surroundings,
  pages: OpenPage[],
  siteMap: SiteMap,
): Map<string, Missable> {
  const firstPages = new Map(
    pages.flatMap(({ id, mentions }) => mentions.map((target) => [target, id] as const)).reverse(),
  );
  const missables = new Map<string, Missable>();
  for (const { map, missables: cells } of maps) {
    for (const { marker, written, place } of cells) {
      const flag = field.flag.safeParse(written).data;
      if (flag === false) continue;
      missables.set(marker.id, {
        ...markerErrand(map, marker, firstPages.get(marker.id) ?? null),
        tags: [MISSABLE],
        lostByPageId: flag ? null : pageAt(build, siteMap, written, place),
      });
    }
  }
  return missables;
}

/** In reading order. One that names no page is lost by the next point of no return after its own. */
function withDeadlines(
  missables: Missable[],
  pages: OpenPage[],
  points: ReadonlySet<string | null>,
): Missable[] {
  const places = new Map<string | null, { order: number; nextPoint: string | null }>();
  let nextPoint: string | null = null;
  for (const [order, { id }] of [...pages.entries()].reverse()) {
    places.set(id, { order, nextPoint });
    if (points.has(id)) nextPoint = id;
  }
  places.set(null, { order: pages.length, nextPoint });
  const orderOf = ({ pageId }: Missable): number => places.get(pageId)?.order ?? 0;
  return missables
    .map((missable) => ({
      ...missable,
      lostByPageId: missable.lostByPageId ?? places.get(missable.pageId)?.nextPoint ?? null,
    }))
    .sort((a, b) => orderOf(a) - orderOf(b));
}

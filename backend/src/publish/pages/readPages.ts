import type { Build } from "../build";
import type { GuideSettings } from "../guideSettings";
import { PAGE_RULES } from "../identity/pageRules";
import { slug } from "../names";
import { quote } from "../problems";
import type { OpenPage } from "../steps/readSteps";
import { type Draft, hasContent } from "./drafts";
import { type Linked, Linker, type Targets } from "./links";
import { outlinePages } from "./outlines";
import { revisionOf, safeHtml } from "./render";
import { readChapters } from "./site/contents";
import { siteOf } from "./site/site";
import { SiteMap } from "./siteMap";
import { type Element, element } from "./tree";

export interface BuiltPage extends Linked {
  id: string;
  title: string;
  depth: number;
  revision: string;
  html: string;
}

/** `readSteps` sees every page's outline once links are resolved, and may add to its elements' attributes. */
export async function readPages<Steps>(
  build: Build,
  settings: GuideSettings,
  targets: Targets,
  readSteps: (pages: OpenPage[], siteMap: SiteMap) => Steps,
): Promise<{ pages: BuiltPage[]; siteMap: SiteMap; steps: Steps }> {
  const site = siteOf(build, settings);
  const siteMap = new SiteMap(build.folder, site);
  const chapters = await readChapters(build, site, siteMap);
  if (site.namedAt && chapters.length === 0 && !build.problems.failed) {
    build.problems.error(
      site.namedAt,
      `There are no Markdown, HTML or text pages at ${quote(site.root)}.`,
    );
  }
  const files = await build.problems.each(chapters, (chapter) => {
    const drafts = outlinePages(build, site, chapter, chapters.length === 1);
    const { file = site.root } = chapter;
    build.folder.budget.spend("pages", drafts.length - Number(!!chapter.file), { file });
    return drafts;
  });
  const claimants = files.flat().map((draft) => ({
    draft,
    traits: draft.traits,
    wanted: () => slug(draft.wantedName),
  }));
  const assigned = build.ledger.assign(build.gameId, "pages", claimants, PAGE_RULES);

  for (const [id, { draft }] of assigned) {
    if (draft.document.file) siteMap.add(draft.document.file, id, draft.topAnchors, draft.blocks);
  }
  // A link gives its target an id, so all are resolved before any page is written out.
  const linker = new Linker(build, siteMap, targets);
  const linked = await build.problems.each(assigned, async ([id, { draft }]) => ({
    id,
    draft,
    links: await linker.link(draft.document, id, draft.blocks),
    revision: await build.parsed.keep(draft.keyFor("revision"), () =>
      revisionOf(draft.title, draft.whole()),
    ),
  }));
  const steps = readSteps(
    linked.map(({ id, draft, links }) => ({ id, ...draft, ...links })),
    siteMap,
  );
  const pages = linked.map(({ id, draft, links, revision }, index) => {
    const held = listOfHeld(linked, index);
    const html = build.parsed.reuse(draft.keyFor("html", held), build.publishedHtml.get(id), () => {
      const blocks = draft.whole();
      return safeHtml(hasContent(blocks) ? blocks : [...blocks, ...held]);
    });
    return { id, title: draft.title, depth: draft.depth, revision, html, ...links };
  });
  return { pages, siteMap, steps };
}

/** A page with no text of its own lists the pages that it holds. They are no part of its revision. */
function listOfHeld(pages: { id: string; draft: Draft }[], index: number): Element[] {
  const depth = (pages[index]?.draft.depth ?? 0) + 1;
  const items: Element[] = [];
  for (let at = index + 1, page; (page = pages[at]) && page.draft.depth >= depth; at++) {
    const link = element("a", [page.draft.title], { href: `page:${page.id}` });
    if (page.draft.depth === depth) items.push(element("li", [link]));
  }
  return items.length > 0 ? [element("ul", items)] : [];
}

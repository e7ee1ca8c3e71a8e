import { posix } from "node:path";
import type { Build } from "../build";
import * as field from "../folder/fields";
import { joinPath, leavesFolder } from "../folder/guideFolder";
import { readText } from "../folder/text";
import { readFrontMatter } from "../folder/yaml";
import type { GuideSettings } from "../guideSettings";
import { PAGE_RULES, pageTraits } from "../identity/pageRules";
import { LIMITS } from "../limits";
import { looseName, readable, slug, stemOf, withoutExtension } from "../names";
import { Fault, quote } from "../problems";
import type { OpenPage } from "../steps/readSteps";
import { type ContentsLine, listPageFiles } from "./contents";
import { type Document, parseDocument } from "./document";
import { type Linked, Linker, type Targets } from "./links";
import { plainText, revisionOf, safeHtml } from "./render";
import { INDEX_FILE, PAGE_FILE, SiteMap } from "./siteMap";
import {
  openingPart,
  type Part,
  splitIfLong,
  splitIntoChapters,
  titleOf,
  underTitle,
} from "./split";
import { type Element, elementsIn, headingLevel } from "./tree";

export interface BuiltPage extends Linked {
  id: string;
  title: string;
  depth: number;
  revision: string;
  html: string;
}

interface Draft {
  document: Document;
  /** From the pages folder, with the heading's anchor for a part of a file. */
  path: string;
  wantedName: string;
  title: string;
  depth: number;
  blocks: Element[];
  topAnchors: string[];
  isPointOfNoReturn: boolean;
}

const FrontMatter = field.group(
  {
    title: field.title.optional(),
    lang: field.text.optional(),
    dir: field.text.optional(),
    pointOfNoReturn: field.flag.default(false),
  },
  true,
);

/** `readSteps` sees every page once links are resolved, and may add to its elements' attributes. */
export async function readPages<Steps>(
  build: Build,
  settings: GuideSettings,
  targets: Targets,
  readSteps: (pages: OpenPage[], siteMap: SiteMap) => Steps,
): Promise<{ pages: BuiltPage[]; siteMap: SiteMap; steps: Steps }> {
  const { root, lines, isOneFile } = locatePages(build, settings);
  const { budget } = build.folder;
  budget.spend("pages", lines.length, { file: root });
  const files = await build.problems.each(lines, (line) => {
    const source = readText(build.folder, line.file, LIMITS.pageBytes);
    const drafts = draftPages(build, line, source, root, isOneFile);
    budget.spend("pages", drafts.length - 1, line);
    return drafts;
  });
  const claimants = files.flat().map((draft) => ({
    draft,
    traits: pageTraits(draft.path, draft.title, plainText(draft.blocks)),
    wanted: () => slug(draft.wantedName),
  }));
  const assigned = build.ledger.assign(build.gameId, "pages", claimants, PAGE_RULES);

  const siteMap = new SiteMap(build.folder, root);
  for (const [id, { draft }] of assigned) {
    siteMap.add(draft.document.file, id, draft.topAnchors, draft.blocks);
  }
  // A link gives its target an id, so all are resolved before any page is written out.
  const linker = new Linker(build, siteMap, targets);
  const linked = await build.problems.each(assigned, async ([id, { draft }]) => ({
    id,
    draft,
    links: await linker.link(draft.document, id, draft.blocks),
    revision: revisionOf(draft.title, draft.blocks),
  }));
  const steps = readSteps(
    linked.map(({ id, draft, links }) => ({ id, ...draft, ...links })),
    siteMap,
  );
  const pages = linked.map(({ id, draft: { title, depth, blocks }, links, revision }) => ({
    id,
    title,
    depth,
    revision,
    html: safeHtml(blocks),
    ...links,
  }));
  return { pages, siteMap, steps };
}

function locatePages(
  build: Build,
  { value, at }: GuideSettings,
): { root: string; lines: ContentsLine[]; isOneFile: boolean } {
  const path = joinPath(".", value.pages ?? "pages");
  if (leavesFolder(path)) throw new Fault(at("pages"), build.folder.whyMissing(path, ["."]));
  const file = build.folder.find(path);
  if (file && PAGE_FILE.test(file)) {
    return { root: posix.dirname(file), lines: [{ file, depth: 0 }], isOneFile: true };
  }
  const lines = listPageFiles(build, path);
  if (value.pages && lines.length === 0) {
    throw new Fault(at("pages"), `There are no Markdown or HTML pages at ${quote(path)}.`);
  }
  return { root: path, lines, isOneFile: false };
}

function draftPages(
  { problems }: Build,
  line: ContentsLine,
  source: string,
  root: string,
  isOneFile: boolean,
): Draft[] {
  const { file } = line;
  const { value: front, body } = readFrontMatter(source, file, FrontMatter, problems);
  const document = parseDocument(file, source, body, front);
  const path = root === "." ? file : file.slice(root.length + 1);
  const givenTitle = front.title || line.title;
  const parts = isOneFile
    ? splitIntoChapters(document.blocks)
    : splitIfLong(wholePage(document.blocks, givenTitle));

  const drafts: Draft[] = [];
  // What stood above a page and is not on it. Links to it lead to the page's top.
  let above: Element[][] = [];
  parts.forEach((part, index) => {
    if (part.heading) above.push([part.heading]);
    const own = titleOf(part.heading);
    // A part with nothing to read is no page, unless pages nest under it or it is a whole file.
    const next = parts[index + 1];
    const isNeeded = next ? next.depth > part.depth : drafts.length === 0;
    if (!isNeeded && !hasContent(part.blocks)) {
      above.push(part.blocks);
      if (own && index > 0)
        problems.warn({ file }, `${quote(own)} has no text, so it is left out.`);
      return;
    }
    const title = index === 0 ? givenTitle || own || fallbackTitle(document, part) : own;
    const stem = withoutExtension(path);
    drafts.push({
      document,
      path: index === 0 ? path : `${path}#${part.heading?.attributes.id}`,
      wantedName: index === 0 ? stem : isOneFile ? title : `${stem} ${title}`,
      title: (title || readable(stemOf(file))).slice(0, LIMITS.titleLength),
      depth: line.depth + part.depth,
      blocks: underTitle(part.blocks),
      topAnchors: elementsIn(above.flat()).flatMap(({ anchors }) => anchors),
      isPointOfNoReturn: !!front.pointOfNoReturn && drafts.length === 0,
    });
    above = [];
  });
  return drafts;
}

/** The opening heading gives way to the title, unless it is a section's and says something else. */
function wholePage(blocks: Element[], givenTitle: string | undefined): Part {
  const part = openingPart(blocks);
  const repeatsTitle = !givenTitle || looseName(givenTitle) === looseName(titleOf(part.heading));
  const isOnlyTop =
    headingLevel(part.heading) === 1 && !part.blocks.some((block) => headingLevel(block) === 1);
  return repeatsTitle || isOnlyTop ? part : { blocks, depth: 0 };
}

function fallbackTitle({ file, headTitle }: Document, { blocks }: Part): string {
  const folderName = INDEX_FILE.test(file) && file.split("/").length > 2 && posix.dirname(file);
  const fromName = readable(folderName ? posix.basename(folderName) : stemOf(file));
  return titleOf(blocks.find(headingLevel)) || headTitle || fromName;
}

function hasContent(blocks: Element[]): boolean {
  const prose = blocks.filter((block) => !headingLevel(block));
  return plainText(prose).trim() !== "" || elementsIn(blocks).some(({ tag }) => tag === "img");
}

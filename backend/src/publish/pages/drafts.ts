import { posix } from "node:path";
import type { Build } from "../build";
import * as field from "../folder/fields";
import { LIMITS } from "../limits";
import { looseName, readable, stemOf, withoutExtension } from "../names";
import { quote } from "../problems";
import { LOST_TEXT } from "../warningKinds";
import { type OpenFile, openFile } from "./openFile";
import type { Chapter } from "./site/contents";
import type { Site } from "./site/site";
import {
  openingPart,
  type Part,
  splitIfLong,
  splitIntoChapters,
  titleOf,
  underTitle,
  withoutTitle,
} from "./split";
import { type Element, elementsIn, headingLevel, textIn } from "./tree";
import { INDEX_FILE, TEXT_FILE } from "./vocabulary";

/** A page before it has its id and its links. */
export interface Draft {
  document: Pick<OpenFile, "file" | "locate">;
  /** From the pages folder, with the heading's anchor for a part of a file. */
  path: string;
  wantedName: string;
  title: string;
  depth: number;
  blocks: Element[];
  topAnchors: string[];
  isPointOfNoReturn: boolean;
  isReference: boolean;
}

const FrontMatter = field.group(
  {
    title: field.title.optional(),
    lang: field.text.optional(),
    dir: field.text.optional(),
    pointOfNoReturn: field.flag.default(false),
    referencePage: field.flag.default(false),
  },
  true,
);

/** The pages that one line of the contents makes. `isAlone` is true when it is the whole guide. */
export function draftPages(build: Build, site: Site, chapter: Chapter, isAlone: boolean): Draft[] {
  const { source, depth } = chapter;
  if (!source) return [draftSection(site, chapter)];
  const { front, document } = openFile(build, source, FrontMatter);
  const { file } = document;
  if (!source.text.trim())
    build.problems.warn({ file }, "It is empty, so its page is blank.", LOST_TEXT);
  const path = site.root === "." ? file : file.slice(site.root.length + 1);
  const stem = withoutExtension(path);
  const givenTitle = front.value.title?.replace(/\|\|[^|]+\|\|/g, "…") || chapter.title;
  if (front.value.title && givenTitle !== front.value.title) {
    build.problems.warn(
      front.at("title"),
      "A title is always in view, so its spoiler is left out.",
      LOST_TEXT,
    );
  }
  const isBook = !!site.file || TEXT_FILE.test(file);
  const parts = isBook
    ? splitIntoChapters(document.blocks, isAlone ? 0 : 1)
    : splitIfLong(wholePage(document.blocks, givenTitle));

  const drafts: Draft[] = [];
  // What stood above a page and is not on it. Links to it lead to the page's top.
  let above: Element[][] = [];
  parts.forEach((part, index) => {
    const own = titleOf(part.heading);
    // A part with nothing to read is no page, unless pages nest under it or it is a whole file.
    const next = parts[index + 1];
    const isNeeded = next ? next.depth > part.depth : drafts.length === 0;
    if (!isNeeded && !hasContent(part.blocks)) {
      above.push(part.heading ? [part.heading] : [], part.blocks);
      // The first is the name of the whole guide.
      for (const heading of [
        index > 0 ? (part.heading ?? []) : [],
        part.blocks.filter(headingLevel),
      ].flat()) {
        build.problems.warn(
          document.locate(heading),
          `${quote(titleOf(heading))} has no text, so it is left out.`,
          LOST_TEXT,
        );
      }
      return;
    }
    const wanted = index === 0 ? givenTitle || own || fallbackTitle(document, part) : own;
    const title = (wanted || readable(stemOf(file))).slice(0, LIMITS.titleLength);
    if (part.heading) above.push([part.heading]);
    drafts.push({
      document,
      path: index === 0 ? path : `${path}#${part.heading?.attributes.id}`,
      wantedName: index === 0 ? stem : isBook && isAlone ? wanted : `${stem} ${wanted}`,
      title,
      depth: depth + part.depth,
      blocks: withoutTitle({ ...part, blocks: underTitle(part.blocks) }, title),
      topAnchors: elementsIn(above.flat()).flatMap(({ anchors }) => anchors),
      isPointOfNoReturn: !!front.value.pointOfNoReturn && drafts.length === 0,
      isReference: !!front.value.referencePage,
    });
    above = [];
  });
  return drafts;
}

function draftSection({ root }: Site, { title = "", depth }: Chapter): Draft {
  return {
    document: { file: "", locate: () => ({ file: root }) },
    path: `${title}/`,
    wantedName: title,
    title: title.slice(0, LIMITS.titleLength),
    depth,
    blocks: [],
    topAnchors: [],
    isPointOfNoReturn: false,
    isReference: false,
  };
}

/** The opening heading may give way to the title, unless it is a section's and says something else. */
function wholePage(blocks: Element[], givenTitle: string | undefined): Part {
  const part = openingPart(blocks);
  const repeatsTitle = !givenTitle || looseName(givenTitle) === looseName(titleOf(part.heading));
  const isOnlyTop =
    headingLevel(part.heading) === 1 && !part.blocks.some((block) => headingLevel(block) === 1);
  return repeatsTitle || isOnlyTop ? part : { blocks, depth: 0 };
}

function fallbackTitle({ file, headTitle }: OpenFile, { blocks }: Part): string {
  const folderName = INDEX_FILE.test(file) && file.split("/").length > 2 && posix.dirname(file);
  const fromName = readable(folderName ? posix.basename(folderName) : stemOf(file));
  const heading = TEXT_FILE.test(file) ? undefined : blocks.find(headingLevel);
  return titleOf(heading) || headTitle || fromName;
}

export function hasContent(blocks: Element[]): boolean {
  return (
    blocks.some((block) => !headingLevel(block) && textIn([block]).trim()) ||
    elementsIn(blocks).some(({ tag }) => tag === "img")
  );
}

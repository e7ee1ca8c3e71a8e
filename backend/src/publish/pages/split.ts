import { oneLine } from "../names";
import { toHtml } from "./render";
import { type Element, elementsIn, headingLevel, textIn } from "./tree";

/** A stretch of a document that becomes one page. */
export interface Part {
  /** The heading that opens it, which is no longer among its blocks. */
  heading?: Element;
  blocks: Element[];
  /** How far it nests under the document's first part. */
  depth: number;
}

const LONGEST_PAGE = 200 * 1024;

/** Takes the heading off the start of a part, where there is one. */
export function openingPart(blocks: Element[]): Part {
  const start = blocks.findIndex((block) => textIn([block]).trim());
  if (!headingLevel(blocks[start])) return { blocks, depth: 0 };
  return { heading: blocks[start], blocks: blocks.toSpliced(start, 1), depth: 0 };
}

/** A whole guide in one file. Its chapters are the highest headings that occur twice or more. */
export function splitIntoChapters(blocks: Element[]): Part[] {
  const level = chapterLevel(blocks);
  if (!level) return splitIfLong(openingPart(blocks));
  const [before, ...chapters] = cut({ blocks, depth: 0 }, level, 0);
  return [openingPart(before?.blocks ?? []), ...chapters].flatMap(splitIfLong);
}

export function splitIfLong(part: Part): Part[] {
  if (!part.blocks.some(headingLevel) || toHtml(part.blocks).length <= LONGEST_PAGE) return [part];
  const level = part.blocks.reduce((top, block) => Math.min(top, headingLevel(block) || top), 6);
  return cut(part, level, part.depth + 1).flatMap(splitIfLong);
}

export function titleOf(heading: Element | undefined): string {
  return oneLine(textIn(heading?.children ?? []));
}

function chapterLevel(blocks: Element[]): number | undefined {
  const levels = blocks.map(headingLevel);
  return [1, 2, 3, 4, 5, 6].find((level) => levels.indexOf(level) !== levels.lastIndexOf(level));
}

/** What comes before the first heading of that level or higher, then a part for each. */
function cut(whole: Part, level: number, depth: number): Part[] {
  let current: Part = { ...whole, blocks: [] };
  const parts = [current];
  for (const block of whole.blocks) {
    const rank = headingLevel(block);
    if (rank && rank <= level) parts.push((current = { heading: block, blocks: [], depth }));
    else current.blocks.push(block);
  }
  return parts;
}

/** The body as it reads under its title: no opening rule, and headings from `h2` without gaps. */
export function underTitle(blocks: Element[]): Element[] {
  const open: number[] = [];
  for (const heading of elementsIn(blocks).filter(headingLevel)) {
    const level = headingLevel(heading);
    while ((open.at(-1) ?? 0) >= level) open.pop();
    heading.tag = `h${Math.min(6, open.push(level) + 1)}`;
  }
  return blocks[0]?.tag === "hr" && blocks[0].anchors.length === 0 ? blocks.slice(1) : blocks;
}

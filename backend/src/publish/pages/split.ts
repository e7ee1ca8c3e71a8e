import { looseName, oneLine } from "../names";
import { raw } from "./plain/typesetter";
import { toHtml } from "./render";
import {
  type Element,
  element,
  elementsIn,
  headingLevel,
  isElement,
  isTyped,
  type Node,
  textIn,
} from "./tree";

/** A stretch of a document that becomes one page. */
export interface Part {
  /** The heading that opens it, which is no longer among its blocks. */
  heading?: Element;
  blocks: Element[];
  /** How far it nests under the document's first part. */
  depth: number;
}

const LONGEST_PAGE = 200 * 1024;
/** The author of a text file had no pages to make, so its chapters are split sooner. */
const LONGEST_TYPED_PAGE = 16 * 1024;

/** Takes the heading off the start of a part, where there is one. */
export function openingPart(blocks: Element[]): Part {
  const start = blocks.findIndex((block) => textIn([block]).trim());
  if (!headingLevel(blocks[start])) return { blocks, depth: 0 };
  return { heading: blocks[start], blocks: blocks.toSpliced(start, 1), depth: 0 };
}

/** A whole guide in one file. Its chapters are the highest headings that occur twice or more. */
export function splitIntoChapters(blocks: Element[], depth: number): Part[] {
  const level = chapterLevel(blocks);
  if (!level) return splitIfLong(openingPart(blocks));
  const [before, ...chapters] = cut({ blocks, depth: 0 }, level, depth);
  return [openingPart(before?.blocks ?? []), ...chapters].flatMap(splitIfLong);
}

export function splitIfLong(part: Part): Part[] {
  const longest = isTyped(part.blocks[0]) ? LONGEST_TYPED_PAGE : LONGEST_PAGE;
  if (!part.blocks.some(headingLevel) || toHtml(part.blocks).length <= longest) return [part];
  const level = part.blocks.reduce((top, block) => Math.min(top, headingLevel(block) || top), 6);
  return cut(part, level, part.depth + 1).flatMap(splitIfLong);
}

/** A title is shown in lists, where nothing can be hidden, raised or struck out. */
export function titleOf(heading: Element | undefined): string {
  const read = (node: Node): string => {
    if (!isElement(node)) return node;
    if (node.attributes.class === "spoiler") return "…";
    if (node.tag === "del" || node.tag === "rt" || node.tag === "rp") return "";
    if (node.tag === "small" && isTyped(heading)) return "";
    const words = node.tag === "br" ? " " : node.children.map(read).join("");
    return node.tag === "sup" && /^\d+$/.test(words) ? `^${words}` : words;
  };
  return oneLine(heading?.children.map(read).join("") ?? "");
}

/** A part's blocks under its title. Its heading stays as a subtitle if it has a word that the title lacks. */
export function withoutTitle({ heading, blocks }: Part, title: string): Element[] {
  if (!heading) return blocks;
  if (isTyped(heading) && titleOf(heading) === title) {
    // The original layout still shows it.
    const rest = heading.children.map((node) => (isElement(node) ? node : raw(node)));
    return [element("p", rest, { class: "typed" }), ...blocks];
  }
  const wordsOf = (text: string): string[] => looseName(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  const said = new Set(wordsOf(title));
  const saysMore =
    wordsOf(textIn([heading])).some((word) => !said.has(word)) ||
    elementsIn([heading]).some(({ tag }) => tag === "img");
  return saysMore ? [element("p", [element("strong", heading.children)]), ...blocks] : blocks;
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

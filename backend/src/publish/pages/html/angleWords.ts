import { BLOCKS, isHtmlTag, VOID, WRAPPERS } from "../vocabulary";

/** A noncharacter. Parsers see it and so miss the syntax that it splits; players never do. */
export const INERT = "\ufdd0";

export interface Tag {
  /** In lower case. */
  name: string;
  start: number;
  end: number;
  isClosing: boolean;
  /** False for a `<` and a word that no `>` ends. */
  isWhole: boolean;
  partner?: Tag;
  /** True when a block that began before it ends before its partner. */
  isMisnested?: boolean;
}

const TAG =
  /<(\/?)([a-z][a-z\d-]*(?::[a-z]+(?=[\s>/]))?)(?![\w.+:@-])(?:="[^"<>]*<[^"<]*"|\n(?: *> )+|[^<>\n]|\n(?! *\n))*(>)?/gi;
const ADDRESS = /<(?=[\w.+-]{1,64}(?:@|:\/\/))/g;
/** HTML lets these stay open. */
const SELF_ENDING = /^(?:li|d[td]|t[rdh]|t(?:head|body|foot)|r[tp]|br|hr|wbr)$/;

/** Everything that looks like a tag, each with the one that closes or opens it. */
export function pairedTags(text: string): Tag[] {
  const tags: Tag[] = [];
  const open = new Map<string, Tag[]>();
  /** The tags since a block last opened or closed that still await their partner. */
  let inBlock: Tag[] = [];
  for (const { 0: written, 1: slash, 2: spelled = "", 3: ending, index } of text.matchAll(TAG)) {
    const name = spelled.toLowerCase();
    const tag: Tag = {
      name,
      start: index,
      end: index + written.length,
      isClosing: !!slash,
      isWhole: !!ending,
    };
    tags.push(tag);
    if (!ending) continue;
    const waiting = open.get(name) ?? [];
    open.set(name, waiting);
    if (slash) tag.partner = waiting.pop();
    else waiting.push(tag);
    if (tag.partner) tag.partner.partner = tag;
    if (name === "p" || name === "li") {
      if (slash) for (const inner of inBlock) inner.isMisnested = !inner.partner;
      inBlock = [];
    } else if (!slash) inBlock.push(tag);
  }
  return tags;
}

/**
 * Marks the `<` of words such as `<Select>` or `<map name>`, which a parser would take for tags.
 * In Markdown a tag must show that it is one, by its attributes or its closing tag. In HTML only
 * its name must be known.
 */
export function markAngleWords(source: string, language: "markdown" | "html"): string {
  const isWord = ({ name, start, end, isWhole, isClosing, partner }: Tag): boolean => {
    const written = source.slice(start, end);
    const isElement = !!partner || isClosing || /\w\s?=|\/>$/.test(written);
    if (language === "html") return !isElement && !isHtmlTag(name) && !name.includes(":");
    if (!isHtmlTag(name) || (!isWhole && !isElement)) return true;
    if (isElement || SELF_ENDING.test(name)) return false;
    const opensBlock = (BLOCKS.has(name) || WRAPPERS.has(name)) && !VOID.has(name);
    const opensLine = /(?:^|[\n>])[ \t]*$/.test(source.slice(Math.max(0, start - 40), start));
    // One that is left open still hides.
    if (name === "details" || name === "spoiler") return !opensLine;
    return !(
      opensBlock &&
      opensLine &&
      written === `<${name}>` &&
      /^(?:\n|<|\S)/.test(source.charAt(end) || "\n")
    );
  };
  const starts = pairedTags(source)
    .filter(isWord)
    .map(({ start }) => start + 1);
  const marked = [0, ...starts]
    .map((start, index) => source.slice(start, starts[index]))
    .join(INERT);
  return language === "html"
    ? marked
    : marked.replace(/<(?=\?(?!xml|php)|!(?!doctype)[a-z])/gi, `<${INERT}`);
}

/** Makes text of the marked words, and of addresses in angle brackets. */
export function escapeAngleWords(html: string): string {
  return html.replaceAll(`<${INERT}`, "&lt;").replaceAll(INERT, "").replace(ADDRESS, "&lt;");
}

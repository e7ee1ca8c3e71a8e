import { decode } from "html-entities";
import { pageText } from "./pageText";

const SPOILER_OR_HEADING = /<(\/?)details\b[^<>]*>|<h([1-6])\b([^<>]*)>(.*?)<\/h\2>/gs;

/** A heading of a page, as the contents list it. */
export interface Heading {
  /** What a link to it ends in. */
  fragment: string;
  title: string;
  /** Nesting under the page's other headings, from 0. */
  depth: number;
}

/** A heading's words, with an ellipsis for each that a spoiler hides. */
function titleOf(html: string): string {
  const { text, spoilers } = pageText(html);
  const veiled = spoilers.reduceRight(
    (words, [from, to]) => `${words.slice(0, from)}…${words.slice(to)}`,
    text,
  );
  return veiled.replaceAll("\n", " ");
}

/** A published page's headings in order, but for those inside a spoiler block. */
export function headingsOf(html: string): Heading[] {
  const headings: Heading[] = [];
  const levelsAbove: number[] = [];
  let spoilers = 0;
  for (const [, closing, level, attributes = "", inside = ""] of html.matchAll(
    SPOILER_OR_HEADING,
  )) {
    if (!level) spoilers += closing ? -1 : 1;
    const id = / id="([^"]+)"/.exec(attributes)?.[1];
    const title = id && spoilers === 0 ? titleOf(inside) : "";
    if (!title) continue;
    while ((levelsAbove.at(-1) ?? 0) >= Number(level)) levelsAbove.pop();
    headings.push({ fragment: decode(id), title, depth: levelsAbove.length });
    levelsAbove.push(Number(level));
  }
  return headings;
}

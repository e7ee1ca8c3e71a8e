import { pageMatches } from "@ggr/domain/reader/pageMatches";
import { breakAt } from "@ggr/domain/reader/textBreaks";
import type { TextRange } from "@ggr/domain/text/search";
import { make } from "./elements";

interface Piece {
  node: Text;
  /** Where the node's text starts in the page's. */
  start: number;
}

/** The page's text below its title, character for character as its nodes hold it. */
function readText(article: Element): { text: string; pieces: Piece[]; spoilers: TextRange[] } {
  const spoilers: TextRange[] = [];
  const pieces: Piece[] = [];
  let text = "";
  const read = (parent: Element, covered: boolean): void => {
    const folded = parent.matches("details:not([open])");
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      const hidden = covered || (folded && node.nodeName !== "SUMMARY");
      if (node instanceof Text) {
        pieces.push({ node, start: text.length });
        if (hidden) spoilers.push([text.length, text.length + node.length]);
        text += node.data.replace(/[^\S ]/g, " ");
      } else if (node instanceof Element && !node.matches(".title,.head")) {
        const gap = breakAt(node.localName) ?? "";
        text += gap;
        read(node, hidden || node.matches(".shut"));
        text += gap;
      }
    }
  };
  read(article, false);
  return { text, pieces, spoilers };
}

/** Marks what the query finds. A match is several marks when it runs across elements. */
export function markMatches(
  article: Element,
  query: string,
): { marks: HTMLElement[][]; best: number } {
  const { text, pieces, spoilers } = readText(article);
  const { ranges, best } = pageMatches(text, query, spoilers);
  let last = pieces.length - 1;
  // From the end, so that splitting a node leaves the offsets before it true.
  const marks = ranges.reverse().map(([from, to]) => {
    while ((pieces[last]?.start ?? -1) >= to) last--;
    const parts: HTMLElement[] = [];
    for (let at = last, piece; (piece = pieces[at]); at--) {
      const { node, start } = piece;
      if (start + node.length <= from) break;
      if (to < start + node.length) node.splitText(to - start);
      const matched = node.splitText(Math.max(0, from - start));
      const mark = make("mark", "match");
      matched.replaceWith(mark);
      mark.append(matched);
      parts.unshift(mark);
    }
    return parts;
  });
  return { marks: marks.reverse(), best };
}

export function removeMarks(article: Element, marks: HTMLElement[][]): void {
  if (marks.length === 0) return;
  for (const mark of marks.flat()) mark.replaceWith(...mark.childNodes);
  for (const cover of article.querySelectorAll(".current")) cover.classList.remove("current");
  article.normalize();
}

import { pageMatches } from "@ggr/domain/reader/pageMatches";
import { breakAt } from "@ggr/domain/reader/textBreaks";
import { make } from "./elements";

interface Piece {
  node: Text;
  /** Where the node's text starts in the page's. */
  start: number;
}

/** The page's text below its title, character for character as its nodes hold it. */
function readText(article: Element): { text: string; pieces: Piece[] } {
  const pieces: Piece[] = [];
  let text = "";
  const read = (parent: Node): void => {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (node instanceof Text) {
        pieces.push({ node, start: text.length });
        text += node.data.replace(/[^\S ]/g, " ");
      } else if (node instanceof Element && !node.matches(".title,.head")) {
        const gap = breakAt(node.localName) ?? "";
        text += gap;
        read(node);
        text += gap;
      }
    }
  };
  read(article);
  return { text, pieces };
}

/** Marks what the query finds. A match is several marks when it runs across elements. */
export function markMatches(
  article: Element,
  query: string,
): { marks: HTMLElement[][]; best: number } {
  const { text, pieces } = readText(article);
  const { ranges, best } = pageMatches(text, query);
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

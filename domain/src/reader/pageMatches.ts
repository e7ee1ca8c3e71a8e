import { fold } from "../text/fold";
import { matchRanges, searchTerms, type TextRange } from "../text/search";
import { FoldedText } from "./foldedText";

/** More marks than this would slow the page and tell the player nothing. */
const MAX_MARKS = 1000;

/** What to mark in a page's text, and which mark is the one that the search result showed. */
export function pageMatches(text: string, query: string): { ranges: TextRange[]; best: number } {
  const folded = new FoldedText(text);
  const terms = folded.phraseOr(searchTerms(query));
  const ranges: TextRange[] = [];
  for (const { 0: line, index } of text.matchAll(/[^\n]+/g)) {
    const key = fold(line);
    if (!terms.some((term) => key.includes(term))) continue;
    for (const [start, end] of matchRanges(line, terms)) ranges.push([index + start, index + end]);
  }
  const at = folded.bestMatch(terms);
  const best = Math.max(
    0,
    ranges.findIndex(([, end]) => end > at),
  );
  const first = Math.max(0, Math.min(best - MAX_MARKS / 2, ranges.length - MAX_MARKS));
  return { ranges: ranges.slice(first, first + MAX_MARKS), best: best - first };
}

import { fold } from "../text/fold";
import { Phrase } from "../text/phrase";
import { matchRanges, type TextRange } from "../text/search";
import { FoldedText } from "./foldedText";

/** More marks than this would slow the page and tell the player nothing. */
const MAX_MARKS = 1000;

/** What to mark in a page's text, and which mark is the one that the search result showed. */
export function pageMatches(
  text: string,
  query: string,
  spoilers: readonly TextRange[] = [],
): { ranges: TextRange[]; best: number } {
  const folded = new FoldedText(text, spoilers);
  const phrase = new Phrase(query);
  const sought = phrase.soughtIn(folded.key);
  const ranges: TextRange[] = [];
  for (const { 0: line, index } of text.matchAll(/[^\n]+/g)) {
    const key = fold(line);
    if (!sought.some((term) => key.includes(term))) continue;
    for (const [start, end] of matchRanges(line, sought)) ranges.push([index + start, index + end]);
  }
  const at = folded.bestMatch(phrase);
  const best = Math.max(
    0,
    ranges.findIndex(([, end]) => end > at),
  );
  const first = Math.max(0, Math.min(best - MAX_MARKS / 2, ranges.length - MAX_MARKS));
  return { ranges: ranges.slice(first, first + MAX_MARKS), best: best - first };
}

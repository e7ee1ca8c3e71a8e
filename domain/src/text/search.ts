import { fold, foldLetters } from "./fold";

/** Start and end offsets into a string, end excluded. */
export type TextRange = [start: number, end: number];

/** These do not part two words. If `%` and `_` did, "d_rk" would find "Dark" as a wildcard does. */
export const INSIDE_A_WORD = /['’‘`.%_\u00ad\u200b-\u200d]/g;
const WORDS = /[\p{L}\p{N}\p{M}]+/gu;
/** Folded together, so that half-width kana and combining marks compose as in whole text. */
const CHARACTERS = /[^][\p{M}\uff9e\uff9f\u1160-\u11ff]*/gu;

/** The stored key that `matches` looks in. Fields are kept apart so no term spans two. */
export function searchKey(...fields: string[]): string {
  return fields.map(fold).join("\n");
}

/** A query's folded words, in order. */
export function wordsOf(query: string): string[] {
  return foldLetters(query).replace(INSIDE_A_WORD, "").match(WORDS) ?? [];
}

/**
 * The words a query asks for; none for a blank query. Bare punctuation is kept as one term that
 * no key contains, so that it finds nothing instead of everything.
 */
export function searchTerms(query: string): string[] {
  const words = wordsOf(query);
  if (words.length > 0) return [...new Set(words)];
  return query.trim() ? [query.trim()] : [];
}

/** True when every term is somewhere in the key, in any order. */
export function matches(key: string, terms: readonly string[]): boolean {
  return terms.every((term) => key.includes(term));
}

/** Where the terms occur in unfolded text, in order and without overlaps. */
export function matchRanges(text: string, terms: readonly string[]): TextRange[] {
  if (terms.length === 0) return [];
  let folded = "";
  const starts: number[] = [];
  const ends: number[] = [];
  for (const character of text.matchAll(CHARACTERS)) {
    const piece = fold(character[0]);
    folded += piece;
    for (let unit = 0; unit < piece.length; unit++) {
      starts.push(character.index);
      ends.push(character.index + character[0].length);
    }
  }
  const found: TextRange[] = [];
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      found.push([starts[at] ?? 0, ends[at + term.length - 1] ?? 0]);
    }
  }
  return joinRanges(found);
}

function joinRanges(ranges: TextRange[]): TextRange[] {
  const joined: TextRange[] = [];
  for (const range of ranges.sort((a, b) => a[0] - b[0])) {
    const last = joined.at(-1);
    if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
    else joined.push(range);
  }
  return joined;
}

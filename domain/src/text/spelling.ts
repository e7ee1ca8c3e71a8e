import { distance } from "fastest-levenshtein";
import { matches } from "./search";

/** The words of some search keys. */
export interface Vocabulary {
  keys: readonly string[];
  /** For each word, the indexes of the keys that have it. */
  words: Map<string, number[]>;
}

/** More than a title and its publisher have. Past it, nothing is suggested. */
const MOST_TERMS = 10;
const MOST_MISSPELT = 3;
const CANDIDATES_PER_TERM = 5;

export function vocabularyOf(keys: readonly string[]): Vocabulary {
  const words = new Map<string, number[]>();
  keys.forEach((key, index) => {
    for (const word of key.match(/\S+/g) ?? []) {
      const holders = words.get(word);
      if (!holders) words.set(word, [index]);
      else if (holders.at(-1) !== index) holders.push(index);
    }
  });
  return { keys, words };
}

/** Levenshtein counts two swapped letters as two slips, though it is the commonest single one. */
function isSwap(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

/** What the term may have been meant as: nearest first, and then the most used. */
function corrections(term: string, words: Vocabulary["words"]): string[] {
  const allowed = term.length < 3 ? 0 : term.length < 6 ? 1 : 2;
  const near: { text: string; slips: number; uses: number }[] = [];
  for (const [word, holders] of words) {
    if (term.startsWith(word) && words.has(term.slice(word.length))) {
      near.push({ text: `${word} ${term.slice(word.length)}`, slips: 1, uses: 0 });
    }
    if (Math.abs(word.length - term.length) > allowed) continue;
    const edits = distance(term, word);
    const slips = edits === 2 && isSwap(term, word) ? 1 : edits;
    if (slips <= allowed) near.push({ text: word, slips, uses: holders.length });
  }
  return near
    .sort((a, b) => a.slips - b.slips || b.uses - a.uses)
    .slice(0, CANDIDATES_PER_TERM)
    .map(({ text }) => text);
}

/** Picks one option for each term, the earliest that leave some key matching them all. */
function firstFit(options: string[][], keys: readonly string[]): string[] | undefined {
  const [first, ...rest] = options;
  if (!first) return [];
  for (const option of first) {
    const terms = option.split(" ");
    const left = keys.filter((key) => matches(key, terms));
    const fit = left.length > 0 ? firstFit(rest, left) : undefined;
    if (fit) return [option, ...fit];
  }
  return undefined;
}

/** For terms that match no key: a query spelt nearly the same that matches at least one. */
export function nearSpelling(
  terms: readonly string[],
  { keys, words }: Vocabulary,
): string | undefined {
  if (terms.length === 0 || terms.length > MOST_TERMS) return undefined;
  const known = terms.map((term) => words.has(term) || keys.some((key) => key.includes(term)));
  const misspelt = known.filter((isKnown) => !isKnown).length;
  if (misspelt > MOST_MISSPELT || (misspelt === 0 && terms.length > MOST_MISSPELT))
    return undefined;
  // When every term is a real word, any of them may be the slip: "dark soils".
  const options = terms.map((term, index) =>
    !known[index]
      ? corrections(term, words)
      : [...new Set([term, ...(misspelt === 0 ? corrections(term, words) : [])])],
  );
  return firstFit(options, keys)?.join(" ");
}

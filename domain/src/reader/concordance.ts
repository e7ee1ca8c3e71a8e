import type { Work } from "../chunks";
import { eachMatchIn, type KeyList, listKeys } from "../text/keyList";
import { Phrase } from "../text/phrase";

/** A shorter or commoner term is met so soon on each page that reading the page is quicker. */
const SHORTEST_TERM = 3;
const MOST_PER_PAGE = 16;

/** Where every word of a guide is, so that a rare term is found without reading all of its text. */
export interface Concordance {
  words: KeyList;
  /** The same words. */
  spelled: { has(word: string): boolean };
  pageCount: number;
  /** By word: how many uses it has, and the last of them. */
  counts: number[];
  lasts: number[];
  /** By use, from 1: its page, its place in that page's key, and the word's use before it or 0. */
  pages: Uint32Array;
  places: Uint32Array;
  earlier: Uint32Array;
}

/** `keys` are the pages' folded texts. */
export function* concordanceOf(keys: readonly string[]): Work<Concordance> {
  let uses = 1;
  for (const key of keys) {
    uses += key.split(/\s/).length;
    yield;
  }
  const column = (): Uint32Array => new Uint32Array(uses);
  const [pages, places, earlier] = [column(), column(), column()];
  const numbers = new Map<string, number>();
  const [counts, lasts]: [number[], number[]] = [[], []];
  let use = 0;
  for (const [page, key] of keys.entries()) {
    let place = 0;
    for (const word of key.split(/\s/)) {
      const number = numbers.get(word) ?? numbers.size;
      if (number === numbers.size) numbers.set(word, number);
      pages[++use] = page;
      places[use] = place;
      earlier[use] = lasts[number] ?? 0;
      lasts[number] = use;
      counts[number] = (counts[number] ?? 0) + 1;
      place += word.length + 1;
    }
    yield;
  }
  const words = yield* listKeys([...numbers.keys()]);
  return { words, spelled: numbers, pageCount: keys.length, counts, lasts, pages, places, earlier };
}

/** For each page, every place of the term in its key, in order. Undefined for a common term. */
export function* placesOf(index: Concordance, term: string): Work<number[][] | undefined> {
  if (term.length < SHORTEST_TERM) return undefined;
  const { words, pageCount, counts, lasts, pages, places, earlier } = index;
  const holding: number[] = [];
  const phrase = new Phrase(term);
  let uses = 0;
  for (const block of words.blocks) {
    eachMatchIn(block, phrase, (word) => {
      holding.push(word);
      uses += counts[word]!;
    });
    if (uses > MOST_PER_PAGE * pageCount) return undefined;
    yield;
  }

  const found = Array.from({ length: pageCount }, (): number[] => []);
  for (const word of holding) {
    const key = words.keys[word]!;
    for (let at = key.indexOf(term); at >= 0; at = key.indexOf(term, at + term.length)) {
      for (let use = lasts[word]!; use > 0; use = earlier[use]!) {
        found[pages[use]!]!.push(places[use]! + at);
      }
    }
  }
  for (const onPage of found) if (onPage.length > 1) onPage.sort((a, b) => a - b);
  return found;
}

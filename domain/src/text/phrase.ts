import { fold } from "./fold";
import { matchRanges, searchTerms, type TextRange, wordsOf } from "./search";

const SPACE = /\s/;

/** How well a name answers a query that it matches. Best first. */
export const CLOSENESS = { name: 0, words: 1, beginning: 2, anywhere: 3 };

function isInWord(key: string, at: number): boolean {
  const code = key.charCodeAt(at);
  // Folding leaves only words and white space.
  return code < 128 ? code > 32 : !SPACE.test(key[at]!);
}

/** How much of a word a part of a key is: 0 inside one, 1 its start, 2 whole words. */
export function wordFit(key: string, start: number, end: number): number {
  if (start > 0 && isInWord(key, start - 1)) return 0;
  return end < key.length && isInWord(key, end) ? 1 : 2;
}

/** Of a match from `start` to `end`, in a name of this length. */
export function closenessAt(key: string, start: number, end: number, length: number): number {
  return end - start === length ? CLOSENESS.name : CLOSENESS.anywhere - wordFit(key, start, end);
}

/**
 * A query's words in their order. Folding drops the punctuation at which a query is split, so the
 * words may stand apart or touch: "ring+2" and "ring 2" both find "Ring+2" and "Ring +2".
 */
export class Phrase {
  /** Each word once, the longest first, as the likeliest to be lacking. */
  readonly terms: readonly string[];
  /** The words that a text may end the phrase with: its last word, alone or touching those before. */
  readonly endings: readonly string[];
  /** Null for fewer than two words. */
  private readonly pattern: RegExp | null;
  /** By term. Where a term is common, these find it sooner than `indexOf`. */
  private readonly termPatterns: RegExp[];
  /** How far from any of its words the phrase can reach, with room for gaps. */
  private readonly reach: number;

  constructor(query: string) {
    const words = wordsOf(query);
    this.terms = searchTerms(query).sort((a, b) => b.length - a.length);
    this.endings = words.map((_, from) => words.slice(from).join(""));
    this.termPatterns = words.length > 0 ? this.terms.map((term) => new RegExp(term, "g")) : [];
    this.reach = words.join("    ").length;
    this.pattern = words.length > 1 ? new RegExp(words.join("[^\\S\\n]*"), "g") : null;
  }

  get isOneWord(): boolean {
    return !this.pattern;
  }

  /** The best `wordFit` of the whole phrase in a key; 0 without it, and for a single word. It stops at `most`. */
  fitIn(key: string, most = 2): number {
    const { pattern } = this;
    if (!pattern) return 0;
    let best = 0;
    pattern.lastIndex = 0;
    for (let found; best < most && (found = pattern.exec(key));) {
      best = Math.max(best, wordFit(key, found.index, pattern.lastIndex));
    }
    return best;
  }

  /** `fitIn` for a long key, given every place in it of one of the words. */
  fitAround(key: string, places: readonly number[]): number {
    if (!this.pattern) return 0;
    const { reach } = this;
    return Math.max(
      0,
      ...places.map((at) => this.fitIn(key.slice(Math.max(0, at - reach), at + reach))),
    );
  }

  /** What to mark: the phrase in each way that the key spells it, or else each word on its own. */
  soughtIn(key: string): readonly string[] {
    const spellings = this.pattern && key.match(this.pattern);
    return spellings ? [...new Set(spellings)] : this.terms;
  }

  /** Where to highlight it in a short text. */
  rangesIn(text: string): TextRange[] {
    return matchRanges(text, this.soughtIn(fold(text)));
  }

  /** Where one of `terms` next starts in a key, or -1. */
  nextTerm(term: number, key: string, from: number): number {
    const pattern = this.termPatterns[term];
    if (!pattern) return -1;
    pattern.lastIndex = from;
    return pattern.test(key) ? pattern.lastIndex - this.terms[term]!.length : -1;
  }

  /** Where the whole phrase next stands in a key. */
  nextIn(key: string, from = 0): TextRange | undefined {
    const { terms, pattern } = this;
    if (!pattern) {
      const at = key.indexOf(terms[0]!, from);
      return at < 0 ? undefined : [at, at + terms[0]!.length];
    }
    pattern.lastIndex = from;
    const found = pattern.exec(key);
    return found ? [found.index, pattern.lastIndex] : undefined;
  }

  /** One of `CLOSENESS`, or -1 for a key that lacks a word. */
  closeness(key: string): number {
    const { terms } = this;
    for (let term = 0; term < terms.length; term++) if (!key.includes(terms[term]!)) return -1;
    if (terms.length === 0) return -1;
    const whole = this.nextIn(key);
    return whole ? closenessAt(key, whole[0], whole[1], key.length) : CLOSENESS.anywhere;
  }
}

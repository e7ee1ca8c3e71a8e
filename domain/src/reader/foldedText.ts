import { fold } from "../text/fold";

/** Short runs that end between whole characters, so that each folds as it would in the text. */
const RUNS = /[^]{1,200}[\p{M}\uff9e\uff9f\u1160-\u11ff]*/gu;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
/** Terms within this many characters of each other are taken to be about one thing. */
const NEAR = 80;
/** No more occurrences than this are weighed, so that a common word costs no more than a rare one. */
const CANDIDATES = 40;

/** A text in the form in which it is searched, with the way back to the original. */
export class FoldedText {
  readonly key: string;
  /** Where each run starts, in the text and in the key. */
  private readonly starts: [inText: number, inKey: number][] = [];

  constructor(readonly text: string) {
    const folded: string[] = [];
    let length = 0;
    for (const run of text.matchAll(RUNS)) {
      const piece = fold(run[0]);
      this.starts.push([run.index, length]);
      folded.push(piece);
      length += piece.length;
    }
    this.key = folded.join("");
  }

  /** Where a term starts in the key, from the top, up to `limit` times. */
  occurrences(term: string, limit = CANDIDATES): number[] {
    const found: number[] = [];
    for (let from = 0; found.length < limit;) {
      const at = this.key.indexOf(term, from);
      if (at < 0) break;
      found.push(at);
      from = at + term.length;
    }
    return found;
  }

  /** How much of a word the term is at this place: 0 inside one, 1 its start, 2 all of it. */
  wordFit(at: number, term: string): number {
    if (WORD_CHARACTER.test(this.key[at - 1] ?? "")) return 0;
    return WORD_CHARACTER.test(this.key[at + term.length] ?? "") ? 1 : 2;
  }

  /** The terms as one phrase, if the text has them so, or else each on its own. */
  phraseOr(terms: readonly string[]): readonly string[] {
    const phrase = terms.join(" ");
    return terms.length > 1 && this.key.includes(phrase) ? [phrase] : terms;
  }

  /** The offset in the text where it answers the terms best, or -1 when it has none of them. */
  bestMatch(terms: readonly string[]): number {
    const sought = this.phraseOr(terms);
    let best = { at: -1, score: -1 };
    for (const term of sought) {
      for (const at of this.occurrences(term)) {
        const around = this.key.slice(Math.max(0, at - NEAR), at + term.length + NEAR);
        const score =
          3 * sought.filter((other) => around.includes(other)).length + this.wordFit(at, term);
        if (score > best.score) best = { at, score };
      }
    }
    return best.at < 0 ? -1 : this.offsetInText(best.at);
  }

  private offsetInText(at: number): number {
    let run = this.starts.length - 1;
    while (run > 0 && (this.starts[run]?.[1] ?? 0) > at) run--;
    const [start, startInKey] = this.starts[run] ?? [0, 0];
    // The longest beginning of the run that folds to nothing past `at`.
    let [low, high] = [start, this.starts[run + 1]?.[0] ?? this.text.length];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (startInKey + fold(this.text.slice(start, middle)).length <= at) low = middle;
      else high = middle;
    }
    return low;
  }
}

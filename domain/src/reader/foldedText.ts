import { fold, joinKeys } from "../text/fold";
import { type Phrase, wordFit } from "../text/phrase";
import type { TextRange } from "../text/search";

/** Short runs that end between whole characters, so that each folds as it would in the text. */
const RUNS = /[^]{1,200}[\p{M}\uff9e\uff9f\u1160-\u11ff]*/gu;
/** Terms within this many characters of each other are taken to be about one thing. */
const NEAR = 80;
/** No more occurrences than this are weighed, so that a common word costs no more than a rare one. */
const CANDIDATES = 40;

/** A text in the form in which it is searched, with the way back to the original. */
export class FoldedText {
  readonly key: string;
  /** Where each run starts, in the text and in the key. */
  private readonly starts: [inText: number, inKey: number][] = [];
  /** The stretches of the key between spoilers. */
  private readonly inView: TextRange[] = [];

  constructor(
    readonly text: string,
    spoilers: readonly TextRange[] = [],
  ) {
    const folded: string[] = [];
    let length = 0;
    for (const run of text.matchAll(RUNS)) {
      const piece = fold(run[0]);
      this.starts.push([run.index, length]);
      folded.push(piece);
      length += piece.length;
    }
    this.key = joinKeys(folded);
    let run = 0;
    const edges = spoilers.flat().map((at) => {
      while ((this.starts[run + 1]?.[0] ?? Infinity) <= at) run++;
      const [start, startInKey] = this.starts[run] ?? [0, 0];
      return startInKey + fold(text.slice(start, at)).length;
    });
    for (let edge = 0; edge <= edges.length; edge += 2) {
      this.inView.push([edges[edge - 1] ?? 0, edges[edge] ?? length]);
    }
  }

  /** Where a term starts in the key, from the top, up to `limit` times. */
  occurrences(term: string, limit: number): number[] {
    const found: number[] = [];
    for (let from = 0; found.length < limit;) {
      const at = this.key.indexOf(term, from);
      if (at < 0) break;
      found.push(at);
      from = at + term.length;
    }
    return found;
  }

  /**
   * The offset in the text where it answers the phrase best, or -1 when it has none of its words.
   * A match in a spoiler is the best only where none is in view.
   */
  bestMatch(phrase: Phrase): number {
    const sought = phrase.soughtIn(this.key);
    const at = this.bestWithin(this.inView, sought) ?? this.bestWithin([[0, Infinity]], sought);
    return at === undefined ? -1 : this.offsetInText(at);
  }

  private bestWithin(stretches: TextRange[], sought: readonly string[]): number | undefined {
    const { key } = this;
    const perfect = 3 * sought.length + 2;
    let best: { at?: number; score: number } = { score: -1 };
    for (const term of sought) {
      let left = CANDIDATES;
      for (const [from, to] of stretches) {
        const stretch = key.slice(from, to);
        for (let at = 0; left > 0 && (at = stretch.indexOf(term, at)) >= 0; at += term.length) {
          const around = stretch.slice(Math.max(0, at - NEAR), at + term.length + NEAR);
          const score =
            3 * sought.filter((other) => around.includes(other)).length +
            wordFit(key, from + at, from + at + term.length);
          if (score === perfect) return from + at;
          if (score > best.score) best = { at: from + at, score };
          left--;
        }
      }
    }
    return best.at;
  }

  private offsetInText(at: number): number {
    let run = this.starts.length - 1;
    while (run > 0 && (this.starts[run]?.[1] ?? 0) > at) run--;
    const [start, startInKey] = this.starts[run] ?? [0, 0];
    // The longest beginning of the run that folds to nothing past `at`.
    let [low, high] = [start, this.starts[run + 1]?.[0] ?? this.text.length];
    // Most characters fold to one, so the gap that is left in the key is a close guess at the text's.
    for (let guess = start + at - startInKey; high - low > 1;) {
      const tried = Math.max(low + 1, Math.min(high - 1, guess));
      const gap = at - startInKey - fold(this.text.slice(start, tried)).length;
      if (gap >= 0) low = tried;
      else high = tried;
      guess = tried + gap;
    }
    return low;
  }
}

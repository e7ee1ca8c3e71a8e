import { nearSpelling, type Vocabulary } from "@ggr/domain/text/spelling";
import { giveWay } from "../giveWay";

/** Lists of numbers, end to end. List `n` runs from `starts[n]` to `starts[n + 1]`. */
export interface Lists {
  values: Uint32Array;
  starts: Uint32Array;
}

/** Gives each word a number, for good, so that rows which have not changed keep theirs. */
export class Dictionary {
  readonly words: string[] = [];
  private readonly vocabulary: Vocabulary = { keys: this.words, words: new Map() };

  /** For each row, its words' numbers. */
  number(rows: readonly (readonly string[])[]): Lists {
    const starts = new Uint32Array(rows.length + 1);
    const values: number[] = [];
    rows.forEach((words, row) => {
      for (const word of words) values.push(this.numberOf(word));
      starts[row + 1] = values.length;
    });
    return { values: Uint32Array.from(values), starts };
  }

  nearest(term: string): string | undefined {
    return nearSpelling([term], this.vocabulary);
  }

  private numberOf(word: string): number {
    const known = this.vocabulary.words.get(word);
    if (known) return known[0]!;
    // A copy, as a slice would keep the whole text that it came from in memory.
    const own = Buffer.from(word).toString();
    this.vocabulary.words.set(own, [this.words.length]);
    return this.words.push(own) - 1;
  }
}

/**
 * Finds the rows that hold a term. A term has no space, so it lies within a word: only the
 * dictionary is searched as text, and each word found leads straight to its rows.
 */
export class WordIndex {
  private readonly text: string;
  /** Where each word ends in `text`. */
  private readonly ends: Uint32Array;

  private constructor(
    words: readonly string[],
    private readonly rowsOfWord: Lists,
    readonly rowCount: number,
  ) {
    this.text = words.join("\n");
    let end = -1;
    this.ends = Uint32Array.from(words, ({ length }) => (end += length + 1));
  }

  /** Rows are numbered through all the groups, in their order. */
  static async of({ words }: Dictionary, groups: readonly Lists[]): Promise<WordIndex> {
    const starts = new Uint32Array(words.length + 1);
    for (const { values } of groups) {
      await giveWay();
      for (let at = 0; at < values.length; at++) starts[values[at]! + 1]!++;
    }
    for (let word = 0; word < words.length; word++) starts[word + 1]! += starts[word]!;
    const values = new Uint32Array(starts[words.length]!);
    const next = starts.slice();
    let rowCount = 0;
    for (const group of groups) {
      await giveWay();
      for (let row = 0, at = 0; row + 1 < group.starts.length; row++, rowCount++) {
        for (; at < group.starts[row + 1]!; at++) values[next[group.values[at]!]!++] = rowCount;
      }
    }
    return new WordIndex(words, { values, starts }, rowCount);
  }

  has(term: string): boolean {
    return this.text.includes(term);
  }

  /** Sets `marks` to 1 at each row that holds the term. */
  mark(term: string, marks: Uint8Array): void {
    const { text, ends } = this;
    const { values, starts } = this.rowsOfWord;
    for (let word = 0, at = text.indexOf(term); at >= 0; at = text.indexOf(term, ends[word]! + 1)) {
      while (ends[word]! < at) word++;
      for (let n = starts[word]!, end = starts[word + 1]!; n < end; n++) marks[values[n]!] = 1;
    }
  }
}

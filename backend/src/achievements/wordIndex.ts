import { nearSpelling, type Vocabulary } from "@ggr/domain/text/spelling";

/** Some rows' words, as places in a `Dictionary`. Row `n` has those from `starts[n]` on. */
export interface IndexedRows {
  words: Uint32Array;
  starts: Uint32Array;
}

/**
 * Every word of many rows, once. A search term holds no space, so it lies within a word: the
 * dictionary is searched as text, and the rows, which are far more, only as numbers.
 */
export class Dictionary {
  private readonly all: string[] = [];
  private readonly vocabulary: Vocabulary = { keys: this.all, words: new Map() };

  index(rows: readonly (readonly string[])[]): IndexedRows {
    const starts = new Uint32Array(rows.length + 1);
    const places: number[] = [];
    rows.forEach((words, row) => {
      for (const word of words) places.push(this.placeOf(word));
      starts[row + 1] = places.length;
    });
    return { words: Uint32Array.from(places), starts };
  }

  /** 1 at the place of each word that holds the term. Null when none does. */
  holders(term: string): Uint8Array | null {
    const { all } = this;
    let flags: Uint8Array | null = null;
    for (let place = 0; place < all.length; place++) {
      if (all[place]!.includes(term)) (flags ??= new Uint8Array(all.length))[place] = 1;
    }
    return flags;
  }

  nearest(term: string): string | undefined {
    return nearSpelling([term], this.vocabulary);
  }

  private placeOf(word: string): number {
    const known = this.vocabulary.words.get(word);
    if (known) return known[0]!;
    // A copy, as a slice would keep the whole text that it came from in memory.
    const own = Buffer.from(word).toString();
    this.vocabulary.words.set(own, [this.all.length]);
    return this.all.push(own) - 1;
  }
}

export function hasWord({ words, starts }: IndexedRows, row: number, flags: Uint8Array): boolean {
  for (let at = starts[row]!, end = starts[row + 1]!; at < end; at++) {
    if (flags[words[at]!] === 1) return true;
  }
  return false;
}

import { inChunks, type Work } from "../chunks";
import { joinKeys } from "./fold";
import { CLOSENESS, closenessAt, type Phrase } from "./phrase";
import type { TextRange } from "./search";

/** Some keys end to end, which is searched far faster than each on its own. */
interface Block {
  first: number;
  text: string;
  /** Where each key starts in it, and where one more would. */
  starts: Uint32Array;
}

/** Many short folded keys. */
export interface KeyList {
  keys: readonly string[];
  blocks: Block[];
}

export function* listKeys(keys: readonly string[]): Work<KeyList> {
  const blocks: Block[] = [];
  yield* inChunks(keys.length, (first, end) => {
    const own = keys.slice(first, end);
    const starts = new Uint32Array(own.length + 1);
    own.forEach((key, at) => void (starts[at + 1] = starts[at]! + key.length + 1));
    blocks.push({ first, text: joinKeys(own, "\n"), starts });
  });
  return { keys, blocks };
}

type OnMatch = (place: number, closeness: number) => void;

/** Calls `each` in order, for every key that has all the words, with its `Phrase.closeness`. */
export function* eachMatch({ blocks }: KeyList, phrase: Phrase, each: OnMatch): Work {
  for (const block of blocks) {
    eachMatchIn(block, phrase, each);
    yield;
  }
}

/** Each word, and the whole phrase, is sought from where it was last seen, so no key is read twice. */
export function eachMatchIn({ first, text, starts }: Block, phrase: Phrase, each: OnMatch): void {
  const { terms, isOneWord } = phrase;
  if (terms.length === 0) return;
  const seen = terms.map(() => -1);
  let whole: TextRange | undefined = [-1, -1];
  keys: for (let row = 0; ;) {
    const start = starts[row]!;
    for (let term = 0; term < terms.length; term++) {
      if (seen[term]! < start) seen[term] = phrase.nextTerm(term, text, start);
      const at = seen[term]!;
      if (at < 0) return;
      if (at < starts[row + 1]!) continue;
      while (starts[row + 1]! <= at) row++;
      continue keys;
    }
    const end = starts[row + 1]! - 1;
    let closeness = CLOSENESS.anywhere;
    if (isOneWord) {
      closeness = closenessAt(text, seen[0]!, seen[0]! + terms[0]!.length, end - start);
    } else {
      if (whole && whole[0] < start) whole = phrase.nextIn(text, start);
      if (whole && whole[0] < end) closeness = closenessAt(text, whole[0], whole[1], end - start);
    }
    each(first + row++, closeness);
  }
}

import { inChunks, type Work } from "../chunks";
import { closenessAt, type Phrase } from "./phrase";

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
    blocks.push({ first, text: own.join("\n"), starts });
  });
  return { keys, blocks };
}

/** Calls `each` in order, for every key that has all the words. */
export function* eachMatch(
  { blocks }: KeyList,
  phrase: Phrase,
  each: (place: number, closeness: number) => void,
): Work {
  const [longest] = phrase.terms;
  if (!longest) return;
  for (const { first, text, starts } of blocks) {
    let row = 0;
    for (let at = text.indexOf(longest); at >= 0; at = text.indexOf(longest, starts[row + 1])) {
      while (starts[row + 1]! <= at) row++;
      const start = starts[row]!;
      const end = starts[row + 1]! - 1;
      const closeness = phrase.isOneWord
        ? closenessAt(text, at, at + longest.length, end - start)
        : phrase.closeness(text.slice(start, end));
      if (closeness >= 0) each(first + row, closeness);
    }
    yield;
  }
}

import { inChunks, type Work } from "../chunks";
import type { Phrase } from "./phrase";

/** Some keys end to end, which is searched far faster than each on its own. */
interface Block {
  first: number;
  text: string;
}

/** Many short folded keys. */
export interface KeyList {
  keys: readonly string[];
  blocks: Block[];
}

export function* listKeys(keys: readonly string[]): Work<KeyList> {
  const blocks: Block[] = [];
  yield* inChunks(keys.length, (first, end) => {
    blocks.push({ first, text: keys.slice(first, end).join("\n") });
  });
  return { keys, blocks };
}

/** Calls `each` in order, for every key that has all the words. */
export function* eachMatch(
  { keys, blocks }: KeyList,
  phrase: Phrase,
  each: (place: number, closeness: number) => void,
): Work {
  const [longest] = phrase.terms;
  if (!longest) return;
  for (const { first, text } of blocks) {
    let place = first;
    let next = keys[place]!.length + 1;
    for (let at = text.indexOf(longest); at >= 0; at = text.indexOf(longest, next)) {
      while (next <= at) next += keys[++place]!.length + 1;
      const closeness = phrase.closeness(keys[place]!);
      if (closeness >= 0) each(place, closeness);
    }
    yield;
  }
}

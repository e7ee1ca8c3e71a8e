import { foldLetters } from "@ggr/domain/text/fold";
import { distance as editDistance } from "fastest-levenshtein";
import { WORD } from "./pageRules";

// How alike two short instructions are. The word lists only sharpen this for English; in any
// language, numbers, names and shared words decide.

const FILLER = new Set(
  `a an the another some this that these those it its he she him her his they them their you your
  s ll re t is are be will can to of in on at by for from with into onto up out over and or but then
  now also there here near next beside when once so as`.split(/\s+/),
);

/** Words of one line say the same, so they are read as its first. Two lines are two deeds. */
const DEEDS = [
  "get take grab pick collect loot fetch find obtain acquire retrieve gather",
  "talk speak greet ask chat meet say",
  "kill defeat beat slay fight",
  "go head travel walk run return visit",
  "buy purchase",
  "sell",
  "open unlock",
  "close shut lock",
  "pull push press activate use",
  "give hand bring deliver",
].map((line) => line.split(" "));
const DEED_OF = new Map(DEEDS.flatMap((words) => words.map((word) => [word, words[0] as string])));

/** Each of a line's words rules out the others. */
const CONTRASTS = [
  "north south east west",
  "left right middle",
  "upper lower top bottom",
  "first second third fourth fifth sixth last",
  "one two three four five six seven eight nine ten",
  "red blue green yellow black white gold silver",
  "small large",
].map((line) => line.split(" "));

export interface Wording {
  /** Stems, without filler, in order and each once. */
  words: string[];
  /** For each way in which two steps can rule each other out, what this one says. */
  marks: string[][];
}

export function wordingOf(text: string): Wording {
  const written = text.match(WORD) ?? [];
  const plain = written.map(foldLetters);
  const said = plain.filter((word) => !FILLER.has(word)).map((word) => DEED_OF.get(word) ?? word);
  const names = written.slice(1).filter((word) => /^\p{Lu}/u.test(word));
  // In a list of names, "Crest Shield" is not short for "Golden Crest Shield".
  const isName =
    names.length > 0 &&
    written.every((word, at) => /^[^\p{Ll}]/u.test(word) || FILLER.has(plain[at] ?? ""));
  return {
    words: [...new Set(said.map(stem))],
    marks: [
      text.match(/\d+/g) ?? [],
      names
        .map(foldLetters)
        .filter((name) => !FILLER.has(name))
        .map(stem),
      isName ? [`${said.length} words`] : [],
      said.slice(0, 1).filter((word) => DEED_OF.has(word)),
      ...CONTRASTS.map((line) => plain.filter((word) => line.includes(word))),
    ],
  };
}

function stem(word: string): string {
  return word.replace(/(?<=\p{L}{3})(ing|ed|es|e|s)$/u, "");
}

/** Equal, one typing slip apart, or one the end of the other, as "smith" is of "blacksmith". */
function isAlike(a: string, b: string): boolean {
  if (a === b) return true;
  if (Math.min(a.length, b.length) < 5 || /\d/.test(a + b)) return false;
  const slips = editDistance(a, b);
  const isShuffled = slips === 2 && [...a].sort().join() === [...b].sort().join();
  return slips === 1 || isShuffled || a.endsWith(b) || b.endsWith(a);
}

function lackedBy(other: string[], words: string[]): string[] {
  return words.filter((word) => !other.some((each) => isAlike(word, each)));
}

export interface Likeness {
  /** From 0 to 1. */
  share: number;
  shared: number;
  /** Each says something that the other does not. */
  swapsWords: boolean;
}

/** Undefined when they rule each other out, as "Open chest 1" and "Open chest 7" do. */
export function likenessOf(a: Wording, b: Wording): Likeness | undefined {
  const conflict = a.marks.some((marks, kind) => {
    const others = b.marks[kind] ?? [];
    return lackedBy(others, marks).length > 0 && lackedBy(marks, others).length > 0;
  });
  if (conflict) return undefined;
  const [onlyA, onlyB] = [lackedBy(b.words, a.words), lackedBy(a.words, b.words)];
  const shared = Math.min(a.words.length - onlyA.length, b.words.length - onlyB.length);
  return {
    share: (2 * shared) / Math.max(1, a.words.length + b.words.length),
    shared,
    swapsWords: onlyA.length > 0 && onlyB.length > 0,
  };
}

import { foldLetters } from "./fold";
import { INSIDE_A_WORD } from "./search";

/** Players add, drop and mix up these words of a title. */
const SMALL_WORDS = ["the", "a", "an", "and", "of", "for", "in", "on", "to"];
const ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
const NUMBER_WORDS = "zero one two three four five six seven eight nine ten".split(" ");
const HIGHEST_NUMBER = 39;
const MOST_INITIALS = 8;
const LONGEST_RUN = 60;
const SPACE = 32;

/** Each spelling of a sequel's number, and a pattern for all of that number's spellings. */
const NUMBERS = new Map(
  Array.from({ length: HIGHEST_NUMBER }, (_, index) => index + 1).flatMap((number) => {
    const roman = "x".repeat(Math.floor(number / 10)) + ROMAN_UNITS[number % 10];
    const spellings = [String(number), roman, ...NUMBER_WORDS.slice(number, number + 1)];
    return spellings.map((spelling) => [spelling, `(?:${spellings.join("|")})(?!\\S)`] as const);
  }),
);

export function isSmallWord(term: string): boolean {
  return SMALL_WORDS.includes(term);
}

export function isSequelNumber(term: string): boolean {
  return NUMBERS.has(term);
}

/**
 * For each row's names, their words, with a line for each name and subtitle.
 * All are folded as one text, which is many times faster than one by one.
 */
function wordKeys(rows: readonly (readonly string[])[]): string[] {
  const text = rows
    .map((names) => names.join("\n").replaceAll("\0", ""))
    .join("\0")
    .replace(/([a-z])(?=[A-Z])/g, "$1 ");
  return foldLetters(text)
    .replace(INSIDE_A_WORD, "")
    .replaceAll("&", " and ")
    .replace(/:| [-–—] /g, "\n")
    .replace(/[^\p{L}\p{N}\p{M}\n\0]+/gu, " ")
    .replace(/ ?\n ?/g, "\n")
    .split("\0", rows.length);
}

/** The ways to read a term as letters and numbers: "ds3" and "ffvii" each end in a number. */
function readings(term: string): string[][] {
  const pieces = (text: string): string[] => text.match(/\d+|[^]/gu) ?? [];
  const found = [pieces(term)];
  const numeral = /[ivx]{1,7}$/.exec(term)?.[0] ?? "";
  for (let length = 1; length <= numeral.length; length++) {
    const [stem, ending] = [term.slice(0, -length), term.slice(-length)];
    if (stem && NUMBERS.has(ending)) found.push([...pieces(stem), `#${ending}`]);
  }
  return found;
}

function numberIn(piece: string): string | undefined {
  return /^[#\d]/.test(piece) ? NUMBERS.get(piece.replace("#", "")) : undefined;
}

function asRunTogether(pieces: string[]): string {
  return `(?:^|\\s)${pieces.map((piece) => numberIn(piece) ?? piece).join("\\s?")}`;
}

function asInitials(pieces: string[]): string {
  const skipped = `(?:(?:${SMALL_WORDS.join("|")}) ){0,2}`;
  return `(?:^|\\n)${pieces.map((piece) => skipped + (numberIn(piece) ?? `${piece}\\S*`)).join("\\s")}`;
}

/** One of 32 bits. The letters from a to z each have their own. */
function bitAt(text: string, index: number): number {
  return 1 << (text.charCodeAt(index) & 31);
}

function lettersOf(text: string): number {
  let bits = 0;
  for (let index = 0; index < text.length; index++) bits |= bitAt(text, index);
  return bits;
}

function initialsOf(words: string): number {
  let bits = bitAt(words, 0);
  for (let index = 1; index < words.length; index++) {
    if (words.charCodeAt(index - 1) <= SPACE) bits |= bitAt(words, index);
  }
  return bits;
}

/** Rows' names, for finding a search term where it is not written as typed. */
export class TypedNames {
  private readonly words: string[];
  // Most rows lack a letter that a term needs, which is far quicker to tell than a pattern's miss.
  private readonly letters: Int32Array;
  private readonly initials: Int32Array;

  constructor(rows: readonly (readonly string[])[]) {
    this.words = wordKeys(rows);
    this.letters = new Int32Array(this.words.map(lettersOf));
    this.initials = new Int32Array(this.words.map(initialsOf));
  }

  /**
   * Tells by a row's index whether it has the term as another spelling of a number, as words run
   * together, or as the initials of a title or subtitle.
   */
  finder(term: string): (index: number) => boolean {
    const { words, letters, initials } = this;
    if (NUMBERS.has(term)) {
      const number = new RegExp(`(?:^|\\s)${NUMBERS.get(term)}`);
      return (index) => number.test(words[index]!);
    }
    if (term.length < 2 || term.length > LONGEST_RUN) return () => false;
    const bare = /^the.{4}/.test(term) ? term.slice("the".length) : term;
    const ways = [...new Set([term, bare])].flatMap(readings);
    const short = ways.filter(({ length }) => length > 1 && length <= MOST_INITIALS);
    const runTogether = new RegExp(ways.map(asRunTogether).join("|"));
    const abbreviated = short.length > 0 && new RegExp(short.map(asInitials).join("|"));
    const needed = lettersOf(bare.replace(/\d|[ivx]+$/g, ""));
    const opening = /^\d/.test(bare) ? ~0 : bitAt(term, 0) | bitAt(bare, 0);
    return (index) =>
      (initials[index]! & opening) !== 0 &&
      (letters[index]! & needed) === needed &&
      (runTogether.test(words[index]!) ||
        (abbreviated && (initials[index]! & needed) === needed && abbreviated.test(words[index]!)));
  }
}

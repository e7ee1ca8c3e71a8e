import { foldLetters } from "./fold";
import { INSIDE_A_WORD } from "./search";

/** Players add, drop and mix up these words of a title. */
const SMALL_WORDS = ["the", "a", "an", "and", "of", "for", "in", "on", "to"];
const ROMAN_UNITS = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"];
const NUMBER_WORDS = "zero one two three four five six seven eight nine ten".split(" ");
const HIGHEST_NUMBER = 39;
const MOST_INITIALS = 8;
const LONGEST_RUN = 60;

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
 * For each row's names, the words that `typedAs` looks in, with a line for each name and subtitle.
 * All are folded as one text, which is many times faster than one by one.
 */
export function wordKeys(rows: readonly (readonly string[])[]): string[] {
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

function patternsOf(pieces: string[]): string[] {
  const numberOf = (piece: string): string | undefined =>
    /^[#\d]/.test(piece) ? NUMBERS.get(piece.replace("#", "")) : undefined;
  const runTogether = `(?:^|\\s)${pieces.map((piece) => numberOf(piece) ?? piece).join("\\s?")}`;
  if (pieces.length < 2 || pieces.length > MOST_INITIALS) return [runTogether];
  const skipped = `(?:(?:${SMALL_WORDS.join("|")}) ){0,2}`;
  const initials = pieces.map((piece) => skipped + (numberOf(piece) ?? `${piece}\\S*`));
  return [runTogether, `(?:^|\\n)${initials.join("\\s")}`];
}

/**
 * Finds a search term in `wordKeys` where it is not written as typed: as another spelling of a
 * number, as words run together, or as the initials of a title or subtitle.
 */
export function typedAs(term: string): RegExp | undefined {
  const number = NUMBERS.get(term);
  if (number) return new RegExp(`(?:^|\\s)${number}`);
  if (term.length < 2 || term.length > LONGEST_RUN) return undefined;
  const forms = /^the.{4}/.test(term) ? [term, term.slice("the".length)] : [term];
  return new RegExp(forms.flatMap(readings).flatMap(patternsOf).join("|"));
}

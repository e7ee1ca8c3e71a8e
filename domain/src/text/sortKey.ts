import { fold, foldLetters } from "./fold";

/** Punctuation that parts words or numbers, as in "Half-Life" and "1.5". */
const BREAKS = /[\p{Pd}:/]|(\d)\.(?=\d)/gu;

/** A key whose plain order is the natural order of the text: "2" before "10", case ignored. */
export function sortKey(text: string): string {
  return fold(foldLetters(text).replace(BREAKS, "$1 "))
    .replace(/\s+/g, " ")
    .trim()
    .replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(3, "0") + digits);
}

/** Plain order, which unlike `localeCompare` is the same on every device and database. */
export function compareKeys(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

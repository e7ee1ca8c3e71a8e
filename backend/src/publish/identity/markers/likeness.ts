import { distance as editDistance } from "fastest-levenshtein";
import type { New, Old } from "./placing";

export const ALIKE_TITLES = 0.6;

export function key(...parts: (string | number)[]): string {
  return parts.join("\n");
}

/** Both have a description, and not the same one. */
export function contradict({ traits: was }: Old, { traits: now }: New): boolean {
  return was.note !== 0 && now.note !== 0 && was.note !== now.note;
}

/** From 0 to 1. "Chest 1" is not a misspelling of "Chest 7". */
export function titleLikeness(a: string, b: string): number {
  const [numbersOfA, numbersOfB] = [a, b].map((title) => title.match(/\d+/g)?.join());
  if (numbersOfA && numbersOfB && numbersOfA !== numbersOfB) return 0;
  const spelling = 1 - editDistance(a, b) / Math.max(a.length, b.length);
  return a.includes(b) || b.includes(a) ? ALIKE_TITLES + spelling * (1 - ALIKE_TITLES) : spelling;
}

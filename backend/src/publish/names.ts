import { posix } from "node:path";
import { foldLetters } from "@ggr/domain/text/fold";
import { contentHash } from "../media/mediaStore";
import { LIMITS } from "./limits";

const SAFE_NAME = /^[A-Za-z0-9][A-Za-z0-9_-]*$/;

/** A short, URL-safe hash: six bits to a character. */
export function shortHash(text: string, length: number): string {
  return Buffer.from(contentHash(text), "hex").toString("base64url").slice(0, length);
}

/** URL-safe words. Text with letters outside ASCII ends in a hash, so that it stays distinct. */
export function slug(text: string): string {
  const folded = foldLetters(text).replace(/['’]/g, "");
  const words = (folded.match(/[a-z0-9]+/g) ?? []).join("-");
  if (words && words.length <= LIMITS.idLength && !/(?![a-z])\p{L}/u.test(folded)) return words;
  const start = words.slice(0, LIMITS.idLength - 9).replace(/-$/, "");
  return `${start}${start && "-"}${contentHash(folded).slice(0, 8)}`;
}

/** Spreadsheets and data tools may write the id 1 as 1.0. */
export function plainId(id: string): string {
  return id.replace(/(?<=(?:^|\s)-?\d+)[.,]0+$/, "");
}

export function isSafeName(text: string): boolean {
  return text.length <= LIMITS.idLength && SAFE_NAME.test(text);
}

/** An editor's id as it is when it is URL-safe, else its slug. */
export function safeName(editorId: string): string {
  return isSafeName(editorId) ? editorId : slug(editorId);
}

/** Gives each caller a name of its own, numbering those that are taken. */
export function nameDealer(taken: Iterable<string> = []): (wanted: string) => string {
  const used = new Set(taken);
  const lastNumber = new Map<string, number>();
  return (wanted) => {
    let name = wanted;
    let number = lastNumber.get(wanted) ?? 1;
    while (used.has(name)) name = `${wanted}-${++number}`;
    if (number > 1) lastNumber.set(wanted, number);
    used.add(name);
    return name;
  };
}

export function withoutExtension(path: string): string {
  return path.slice(0, path.length - posix.extname(path).length);
}

export function stemOf(path: string): string {
  return withoutExtension(posix.basename(path));
}

/** "bell-shards" becomes "Bell shards". */
export function readable(stem: string): string {
  const words = stem.replace(/[-_\s]+/g, " ").trim() || stem;
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** A column's heading as players see it: `buy_price` is "Buy price". One with spaces stays. */
function label(heading: string): string {
  if (/\s/.test(heading)) return heading;
  if (/^[b-df-hj-np-tv-xz]{2,3}$/.test(heading)) return heading.toUpperCase();
  if (/^[A-Za-z][a-z]+([A-Z][a-z]+)+$|^[A-Z\d]+(_[A-Z\d]+)+$/.test(heading)) {
    return readable(heading.replace(/(?<=[a-z])(?=[A-Z])/g, " ").toLowerCase());
  }
  return heading.includes("_") || heading === heading.toLowerCase() ? readable(heading) : heading;
}

export function labelled<Stat extends { key: string }>(stats: Stat[]): Stat[] {
  return stats.map((stat) => ({ ...stat, key: label(stat.key) }));
}

/** The form in which two spellings of one name are equal, such as `Fire_Gem` and `fire gem`. */
export function looseName(text: string): string {
  return foldLetters(text)
    .replace(/[‘’]/g, "'")
    .replace(/[\s_]+|(?<=\S)-(?=\S)/g, " ")
    .trim()
    .replace(/(?<=\p{L})\.$/u, "");
}

/** Gives each name as it was first written, whatever its letter case later. */
export function firstSpellings(spellings = new Map<string, string>()): (name: string) => string {
  return (name) => {
    const key = looseName(name);
    if (!spellings.has(key)) spellings.set(key, name);
    return spellings.get(key) ?? name;
  };
}

/** The form in which column and setting names are compared. */
export function fieldKey(text: string): string {
  return text.toLowerCase().replace(/[\s_-]+/g, "");
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

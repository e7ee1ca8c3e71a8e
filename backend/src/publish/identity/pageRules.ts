import { posix } from "node:path";
import { hashText } from "@ggr/domain/hash";
import { append } from "../directory";
import { looseName, shortHash } from "../names";
import {
  type Holder,
  type Candidate,
  type Matching,
  type Rule,
  same,
  sameAndUnique,
} from "./matching";

export interface PageTraits {
  /** Its file, followed by its heading when it is a part of one. */
  path: string;
  title: string;
  /** A hash of its words; empty when it has none. */
  body: string;
  /** A sample of its phrases' hashes. Pages that share text share about as much of this. */
  sketch: number[];
}

const SKETCH_SIZE = 48;
/** A letter is a word in scripts that are written without spaces. */
export const WORD = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|[\p{L}\p{N}]+/gu;
/** A phrase on more pages than this is boilerplate, and says nothing about which page it is. */
const MOST_SHARERS = 2;
/** Reached by that share of the text alone, or by an unchanged path. */
const ENOUGH = 0.4;
/** This share of a page's text shows where it went, when no other page has half as much. */
const TRACE = 0.2;

/** In scripts that leave no space between words, each letter counts as one. */
export function wordsIn(text: string): string[] {
  return text.match(WORD) ?? [];
}

export function pageTraits(path: string, title: string, text: string): PageTraits {
  const words = wordsIn(text.toLowerCase());
  const phrases = new Uint32Array(words.length);
  let before = 0;
  words.forEach((word, index) => {
    const hash = hashText(word);
    phrases[index] = Math.imul(hash ^ Math.imul(before, 31), 0x9e3779b1);
    before = hash;
  });
  const sketch = new Set<number>();
  for (const phrase of phrases.sort()) if (sketch.add(phrase).size === SKETCH_SIZE) break;
  return {
    path,
    title: looseName(title),
    body: words.length > 0 ? shortHash(words.join(" "), 12) : "",
    sketch: [...sketch],
  };
}

/** Text counts for more than path, so that renumbered files take their ids with them. */
export const PAGE_RULES: Rule<PageTraits>[] = [
  same(({ path, title, body }) => [path, title, body].join("\n")),
  sameAndUnique(({ body }) => body),
  same(({ title, body }) => `${title}\n${body}`),
  mostAlike,
  sameAndUnique(({ title }) => title, false),
];

function mostAlike(matching: Matching<PageTraits>): void {
  const byPhrase = new Map<number, Holder<PageTraits>[]>();
  for (const holder of matching.holders) {
    for (const phrase of holder.traits.sketch) append(byPhrase, phrase, holder);
  }
  const telling = ({ sketch }: PageTraits): number[] =>
    sketch.filter((phrase) => (byPhrase.get(phrase)?.length ?? 0) <= MOST_SHARERS);
  const byPath = new Map<string, Holder<PageTraits>[]>();
  const byTitle = new Map<string, Holder<PageTraits>>();
  for (const holder of matching.freeHolders().reverse()) {
    append(byPath, holder.traits.path, holder);
    byTitle.set(holder.traits.title, holder);
  }

  const overlaps: Candidate<PageTraits>[] = [];
  for (const claimant of matching.freeClaimants()) {
    const { traits } = claimant;
    const phrases = telling(traits);
    const shared = new Map(byPath.get(traits.path)?.map((holder) => [holder, 0]));
    const namesake = byTitle.get(traits.title);
    if (namesake) shared.set(namesake, 0);
    for (const holder of phrases.flatMap((phrase) => byPhrase.get(phrase) ?? [])) {
      shared.set(holder, (shared.get(holder) ?? 0) + 1);
    }
    for (const [holder, count] of shared) {
      const text = count / Math.max(phrases.length, telling(holder.traits).length, 4);
      if (!matching.isTaken(holder)) overlaps.push({ holder, claimant, score: text });
    }
  }
  matching.pairBest(followingText(overlaps));
}

/**
 * From the shares of text that pages have in common, to candidates. A page does not inherit a path
 * or title whose text went elsewhere, as when a chapter is put in and the later ones renumbered.
 */
function followingText(overlaps: Candidate<PageTraits>[]): Candidate<PageTraits>[] {
  const sharesOf = new Map<object, number[]>();
  for (const { holder, claimant, score } of overlaps.toSorted((a, b) => b.score - a.score)) {
    for (const page of [holder, claimant]) append(sharesOf, page, score);
  }
  return overlaps.flatMap(({ holder, claimant, score: text }) => {
    const ends = [holder, claimant].map((page) => sharesOf.get(page)!);
    const wentElsewhere =
      text < TRACE && ends.some(([most = 0]) => most >= Math.max(TRACE, 2 * text));
    const isTraced =
      text >= TRACE && !holder.gone && ends.every(([, next = 0]) => 2 * next <= text);
    const score = text + likeness(holder, claimant.traits);
    return !wentElsewhere && (isTraced || score >= ENOUGH) ? [{ holder, claimant, score }] : [];
  });
}

/** A page that was removed must show more than its old path to have its id back. */
function likeness({ traits, gone }: Holder<PageTraits>, other: PageTraits): number {
  const title = traits.title === other.title ? 0.3 : 0;
  if (traits.path === other.path) return title + (gone ? 0.15 : ENOUGH);
  return title + (!gone && posix.basename(traits.path) === posix.basename(other.path) ? 0.1 : 0);
}

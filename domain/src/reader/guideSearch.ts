import { finish, type Work } from "../chunks";
import type { Page } from "../content/page";
import { fold } from "../text/fold";
import { type KeyList, listKeys } from "../text/keyList";
import { CLOSENESS, Phrase, wordFit } from "../text/phrase";
import type { TextRange } from "../text/search";
import { type Concordance, placesOf } from "./concordance";
import { FoldedText } from "./foldedText";
import { type PageText, pageText } from "./pageText";

export interface SearchHit {
  pageId: string;
  title: string;
  /** Plain text around the best match. Spoilers are left out of it. */
  snippet: string;
  /** The best match is inside a spoiler. */
  inSpoiler: boolean;
}

export interface SearchResults {
  items: SearchHit[];
  /** How many pages match, of which `items` are the best. */
  total: number;
}

export type IndexedStep = PageText["steps"][number];

export interface IndexedPage {
  id: string;
  title: FoldedText;
  body: FoldedText;
  spoilers: TextRange[];
  steps: IndexedStep[];
  /** Without their spoilers. */
  stepKeys: KeyList;
}

const MAX_HITS = 50;
const PAGES_AT_ONCE = 8;
const SNIPPET = { before: 40, after: 110 };
/** Repeats past this many add next to nothing to a page's score. */
const COUNTED = 8;
/** A page of this many characters is neither favoured nor held back for its length. */
const USUAL_LENGTH = 4000;
const WEIGHT = { title: 4, wholeTitle: 8, word: 1.5, repeats: 2 };

export function indexPage({ id, title, html }: Pick<Page, "id" | "title" | "html">): IndexedPage {
  const { text, spoilers, steps } = pageText(html);
  return {
    id,
    title: new FoldedText(title),
    body: new FoldedText(text, spoilers),
    spoilers,
    steps,
    stepKeys: finish(listKeys(steps.map(({ range }) => fold(wordsInView(text, spoilers, range))))),
  };
}

/** A part of a page's text on one line, with an ellipsis for each spoiler. */
function wordsInView(text: string, spoilers: TextRange[], [from, to]: TextRange): string {
  let words = "";
  let at = from;
  for (const [start, end] of spoilers) {
    if (start >= to) break;
    if (end <= from) continue;
    words += `${text.slice(at, Math.max(at, start))} … `;
    at = end;
  }
  return (words + text.slice(at, to)).replace(/\s+/g, " ").trim();
}

export function searchPages(pages: readonly IndexedPage[], query: string): SearchResults {
  const phrase = new Phrase(query);
  const ranked = finish(rankPages(pages, phrase));
  const items = ranked.slice(0, MAX_HITS).map((page) => pageHit(page, phrase));
  return { items, total: ranked.length };
}

/**
 * The pages that hold every word, best first; equals stay in reading order. Those with the exact
 * phrase come before all others. Only the best `MAX_HITS` to each side of `isApart` are sure to be
 * in order. A concordance of the same pages only makes it faster.
 */
export function* rankPages(
  pages: readonly IndexedPage[],
  phrase: Phrase,
  concordance?: Concordance,
  isApart: (page: IndexedPage) => boolean = () => false,
): Work<IndexedPage[]> {
  const known: (number[][] | undefined)[] = [];
  for (const term of phrase.terms) known.push(concordance && (yield* placesOf(concordance, term)));
  const found: Scored[] = [];
  for (let index = 0; index < pages.length; index++) {
    const scored = scoreOf(pages[index]!, phrase, (term) => known[term]?.[index]);
    if (scored) found.push(scored);
    if (index % PAGES_AT_ONCE === 0) yield;
  }
  found.sort((a, b) => b.score - a.score);
  if (phrase.isOneWord) return found.map(({ page }) => page);

  // While its last word is half typed, no page need be read to the end for the whole phrase.
  const mostFit = phrase.endings.some((word) => concordance?.spelled.has(word) ?? true) ? 2 : 1;
  const byFit: IndexedPage[][] = [[], [], []];
  const unbeaten = [0, 0];
  for (const [index, scored] of found.entries()) {
    const side = Number(isApart(scored.page));
    const inBody = unbeaten[side]! < MAX_HITS ? fitInBody(scored, phrase, mostFit) : 0;
    const fit = Math.max(inBody, phrase.fitIn(scored.page.title.key));
    if (fit >= mostFit) unbeaten[side]!++;
    byFit[fit]!.push(scored.page);
    if (index % PAGES_AT_ONCE === 0) yield;
  }
  return byFit.reverse().flat();
}

interface Scored {
  page: IndexedPage;
  score: number;
  /** Every place of one of the terms, where they are few or at hand. */
  rare: number[] | undefined;
}

/** The phrase can only be where each term is, so a rare term saves reading the page again. */
function fitInBody({ page: { body }, rare }: Scored, phrase: Phrase, mostFit: number): number {
  return rare ? phrase.fitAround(body.key, rare) : phrase.fitIn(body.key, mostFit);
}

function bestFit({ key }: FoldedText, places: number[], term: string): number {
  let best = 0;
  for (const at of places) best = Math.max(best, wordFit(key, at, at + term.length));
  return best;
}

/** Undefined for a page that lacks a term. `knownPlaces` has all of a term's places, where they are at hand. */
function scoreOf(
  page: IndexedPage,
  phrase: Phrase,
  knownPlaces: (term: number) => number[] | undefined,
): Scored | undefined {
  const { title, body } = page;
  const { terms } = phrase;
  if (terms.length === 0) return undefined;
  let score = 0;
  let rare: number[] | undefined;
  for (let index = 0; index < terms.length; index++) {
    const term = terms[index]!;
    const known = knownPlaces(index);
    const inTitle = title.occurrences(term, COUNTED);
    const inBody = known?.slice(0, COUNTED) ?? body.occurrences(term, COUNTED);
    if (inTitle.length + inBody.length === 0) return undefined;
    if (inTitle.length > 0) score += 1 + WEIGHT.title * bestFit(title, inTitle, term);
    score += WEIGHT.word * bestFit(body, inBody, term);
    const damping = 0.5 + body.key.length / USUAL_LENGTH;
    score += (WEIGHT.repeats * inBody.length) / (inBody.length + damping);
    rare ??= inBody.length < COUNTED ? inBody : known;
  }
  const isTitle = phrase.closeness(title.key.trim()) === CLOSENESS.name;
  return { page, rare, score: isTitle ? score + WEIGHT.wholeTitle : score };
}

/** A short step whole, and of a long one the words around the match. */
export function stepSnippet(page: IndexedPage, { range }: IndexedStep, phrase: Phrase): string {
  const words = wordsInView(page.body.text, page.spoilers, range);
  if (words.length <= SNIPPET.before + SNIPPET.after) return words;
  return excerpt(words, Math.max(0, new FoldedText(words).bestMatch(phrase)), [0, words.length]);
}

export function pageHit({ id, title, body, spoilers }: IndexedPage, phrase: Phrase): SearchHit {
  const best = body.bestMatch(phrase);
  const at = Math.max(0, best);
  const hidden = spoilers.some(([start, end]) => start <= at && at < end);
  // The longest stretch around the match that gives nothing away.
  const from = spoilers.reduce((last, [, end]) => (end <= at ? end : last), 0);
  const to = spoilers.find(([start]) => start > at)?.[0] ?? body.text.length;
  return {
    pageId: id,
    title: title.text,
    snippet: hidden ? "" : excerpt(body.text, at, [from, to]),
    inSpoiler: hidden && best >= 0,
  };
}

function excerpt(text: string, at: number, [from, to]: TextRange): string {
  const lineStart = at > 0 ? text.lastIndexOf("\n", at - 1) + 1 : 0;
  const start = Math.max(from, lineStart, at - SNIPPET.before);
  const end = Math.min(to, at + SNIPPET.after);
  let before = text.slice(start, at);
  let after = text.slice(at, end);
  // Ends are cut at a space where the script has them, and never inside a character.
  if (start > lineStart) before = `…${before.replace(/^\S{0,20}\s+|^[\udc00-\udfff]/, "")}`;
  if (end < text.length) {
    after = `${after.replace(end < to ? /\s+\S{0,20}$|[\ud800-\udbff]$/ : /\s+$/, "")}…`;
  }
  return (before + after).replace(/\n/g, " ");
}

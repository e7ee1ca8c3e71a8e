import type { Page } from "../content/page";
import { searchTerms, type TextRange } from "../text/search";
import { FoldedText } from "./foldedText";
import { pageText } from "./pageText";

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

export interface IndexedPage {
  id: string;
  title: FoldedText;
  body: FoldedText;
  spoilers: TextRange[];
}

const MAX_HITS = 50;
const SNIPPET = { before: 40, after: 110 };
/** Repeats past this many add next to nothing to a page's score. */
const COUNTED = 8;
/** A page of this many characters is neither favoured nor held back for its length. */
const USUAL_LENGTH = 4000;
const WEIGHT = { title: 4, wholeTitle: 8, phrase: 3, word: 1.5, repeats: 2 };

export function indexPage({ id, title, html }: Pick<Page, "id" | "title" | "html">): IndexedPage {
  const { text, spoilers } = pageText(html);
  return { id, title: new FoldedText(title), body: new FoldedText(text), spoilers };
}

/** The pages that hold every word of the query, best first; equals stay in reading order. */
export function searchPages(pages: readonly IndexedPage[], query: string): SearchResults {
  const terms = searchTerms(query);
  if (terms.length === 0) return { items: [], total: 0 };
  const longestFirst = [...terms].sort((a, b) => b.length - a.length);
  const phrase = terms.join(" ");
  const scored = pages
    .map((page) => ({ page, score: scoreOf(page, longestFirst, phrase) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  return {
    items: scored.slice(0, MAX_HITS).map(({ page }) => hitOf(page, terms)),
    total: scored.length,
  };
}

/** 0 for a page that lacks a term. The longest come first, as the likeliest to be lacking. */
function scoreOf({ title, body }: IndexedPage, longestFirst: string[], phrase: string): number {
  const bestFit = (text: FoldedText, places: number[], term: string): number =>
    Math.max(0, ...places.map((at) => text.wordFit(at, term)));
  let score = 0;
  let hasPhrase = longestFirst.length > 1 ? undefined : false;
  for (const term of longestFirst) {
    const inTitle = title.occurrences(term);
    const inBody = body.occurrences(term, COUNTED);
    if (inTitle.length + inBody.length === 0) return 0;
    if (inTitle.length > 0) score += 1 + WEIGHT.title * bestFit(title, inTitle, term);
    score += WEIGHT.word * bestFit(body, inBody, term);
    const damping = 0.5 + body.key.length / USUAL_LENGTH;
    score += (WEIGHT.repeats * inBody.length) / (inBody.length + damping);
    // The phrase can only be where a term is, so a rare term saves reading the page again.
    if (inBody.length < COUNTED) {
      hasPhrase ??= inBody.some((at) => body.key.startsWith(phrase, at - phrase.indexOf(term)));
    }
  }
  if (title.key.trim() === phrase) score += WEIGHT.wholeTitle;
  if (hasPhrase ?? body.key.includes(phrase)) score += WEIGHT.phrase * longestFirst.length;
  return score;
}

function hitOf({ id, title, body, spoilers }: IndexedPage, terms: readonly string[]): SearchHit {
  const best = body.bestMatch(terms);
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

import { fingerprint } from "./paragraphs";

/** A point in a page: a paragraph, and how far down it. */
export interface Spot {
  index: number;
  /** From 0 at the paragraph's top to 1 at its bottom; negative in the gap above it. */
  share: number;
}

/** What else was true of the window. */
export interface Scene {
  /** Fingerprints of the spoiler blocks that were open in it. */
  opened: string[];
  /** It showed the end of the page. */
  atEnd: boolean;
}

/** The paragraph that fits an anchor best. */
export interface Fit {
  spot: Spot;
  score: number;
  /** Its words are unchanged. */
  exact: boolean;
  /** Enough of it, or of what stood around it, is the same for this not to be chance. */
  likely: boolean;
}

/** The first field of every anchor. One in another notation leads to the top of the page. */
const NOTATION = "1";
/** How many paragraphs on each side are remembered, to find one that was rewritten. */
const CONTEXT = [-1, 1, -2, 2, -3, 3];
const END_LENGTH = 24;
/** The paragraph itself outweighs all else; then its neighbours, and its first and last words. */
const WEIGHT = { whole: 100, end: 7, neighbour: (distance: number) => 4 - Math.abs(distance) };
/** More than one shared end, or the neighbours on one side, would give by chance. */
const LIKELY_FROM = 8;
/** A paragraph shorter than this, such as "Save.", may stand on any page. */
const TELLING_LENGTH = 40;
/** The scene follows the spot's fields, where a release that does not know it ignores it. */
const OPENED = "+open:";
const AT_END = "+end";

/** Fingerprints of a paragraph's whole text, its first words and its last. */
function printsOf(text: string | undefined): string[] {
  if (text === undefined) return ["", "", ""];
  return [text, text.slice(0, END_LENGTH), text.slice(-END_LENGTH)].map(fingerprint);
}

/** Names a spot by the text at and around it, so that it outlives new layouts and edits. */
export function anchorOf(texts: readonly string[], spot: Spot | null, scene?: Scene): string {
  const fields = spot && [
    NOTATION,
    spot.index,
    spot.share.toFixed(4),
    ...printsOf(texts[spot.index]),
    ...CONTEXT.map((distance) => printsOf(texts[spot.index + distance])[0]),
  ];
  const opened = scene?.opened.map((print) => OPENED + print) ?? [];
  return [...(fields ?? []), ...opened, ...(scene?.atEnd ? [AT_END] : [])].join(" ");
}

export function sceneOf(anchor: string): Scene {
  const fields = anchor.split(" ");
  return {
    opened: fields.flatMap((field) => (field.startsWith(OPENED) ? field.slice(OPENED.length) : [])),
    atEnd: fields.includes(AT_END),
  };
}

/** False for an anchor that leads to the top of its page. */
export function namesParagraph(anchor: string): boolean {
  const [notation, index, share] = anchor.split(" ");
  return notation === NOTATION && Number.isInteger(Number(index)) && Number.isFinite(Number(share));
}

/** Where the anchor leads in a page as it is now. Null stands for the top. */
export function fitOf(texts: readonly string[], anchor: string): Fit | null {
  if (!namesParagraph(anchor) || texts.length === 0) return null;
  const [, indexText, shareText, whole, start, end, ...around] = anchor.split(" ");
  const was = Number(indexText);

  const prints = texts.map(printsOf);
  let best = { index: 0, score: -1 };
  prints.forEach((own, index) => {
    let score = 0;
    if (own[0] === whole) score += WEIGHT.whole;
    if (own[1] === start) score += WEIGHT.end;
    if (own[2] === end) score += WEIGHT.end;
    CONTEXT.forEach((distance, at) => {
      if (prints[index + distance]?.[0] === around[at]) score += WEIGHT.neighbour(distance);
    });
    // Among equals, and when nothing is left to go by, the nearest to where it was.
    const nearer = Math.abs(index - was) < Math.abs(best.index - was);
    if (score > best.score || (score === best.score && nearer)) best = { index, score };
  });
  const { index, score } = best;
  const exact = prints[index]?.[0] === whole;
  const spot = { index, share: exact ? Number(shareText) : 0 };
  const alone = score === WEIGHT.whole + 2 * WEIGHT.end;
  const common = exact && alone && (texts[index]?.length ?? 0) < TELLING_LENGTH;
  return { spot, score, exact, likely: score >= LIKELY_FROM && !common };
}

/** Whether the paragraph and those next to it are all as they were, so that no other fits better. */
export function isUndisturbed(texts: readonly string[], anchor: string, { spot }: Fit): boolean {
  const words = (of: string): string => of.split(" ").slice(3, 8).join(" ");
  return words(anchorOf(texts, spot)) === words(anchor);
}

/** An anchor's fields, without those of its scene. */
export function spotFields(anchor: string): string[] {
  return anchor.split(" ").filter((field) => field !== AT_END && !field.startsWith(OPENED));
}

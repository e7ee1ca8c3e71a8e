import { hashText } from "../hash";

/** A point in a page: a block, such as a paragraph or a table row, and how far down it. */
export interface Spot {
  index: number;
  /** From 0 at the block's top to 1 at its bottom; negative in the gap above it. */
  share: number;
}

/** The texts of a page's blocks, read on demand because a long page has thousands. */
export interface Blocks {
  count: number;
  textAt(index: number): string;
}

/** The first field of every anchor. One in another notation leads to the top of the page. */
const NOTATION = "1";
/** How many blocks on each side are remembered, to find a block that was rewritten. */
const CONTEXT = [-1, 1, -2, 2, -3, 3];
const END_LENGTH = 24;
/** The block itself outweighs all else; then its neighbours, and its first and last words. */
const WEIGHT = { whole: 100, end: 7, neighbour: (distance: number) => 4 - Math.abs(distance) };

function print(text: string): string {
  return hashText(text).toString(36);
}

/** Fingerprints of a block's whole text, its first words and its last. */
function printsOf(blocks: Blocks, index: number): string[] {
  if (index < 0 || index >= blocks.count) return ["", "", ""];
  const text = blocks.textAt(index).replace(/\s+/g, " ").trim();
  return [text, text.slice(0, END_LENGTH), text.slice(-END_LENGTH)].map(print);
}

/** Names a spot by the text at and around it, so that it outlives new layouts and edits. */
export function anchorOf(blocks: Blocks, { index, share }: Spot): string {
  const around = CONTEXT.map((distance) => printsOf(blocks, index + distance)[0]);
  return [NOTATION, index, share.toFixed(4), ...printsOf(blocks, index), ...around].join(" ");
}

/** The spot that best fits the anchor in the page as it is now. Null stands for the top. */
export function spotOf(blocks: Blocks, anchor: string): Spot | null {
  const [notation, indexText, shareText, whole, start, end, ...around] = anchor.split(" ");
  const [was, share] = [Number(indexText), Number(shareText)];
  if (notation !== NOTATION || !Number.isInteger(was) || !Number.isFinite(share)) return null;
  if (blocks.count === 0) return null;

  const prints = Array.from({ length: blocks.count }, (_, index) => printsOf(blocks, index));
  let best = { index: 0, score: -Infinity };
  prints.forEach((own, index) => {
    // Among equals, and when nothing is left to go by, the nearest to where it was.
    let score = -Math.abs(index - was) / (blocks.count + Math.abs(was));
    if (own[0] === whole) score += WEIGHT.whole;
    if (own[1] === start) score += WEIGHT.end;
    if (own[2] === end) score += WEIGHT.end;
    CONTEXT.forEach((distance, at) => {
      if (prints[index + distance]?.[0] === around[at]) score += WEIGHT.neighbour(distance);
    });
    if (score > best.score) best = { index, score };
  });
  return { index: best.index, share: prints[best.index]?.[0] === whole ? share : 0 };
}

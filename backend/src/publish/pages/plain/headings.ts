import type { Label } from "./labels";
import { indentOf, isProse, isRule, isWordless, ITEM_MARK } from "./lines";

/**
 * A `sure` heading is drawn as one, a `likely` one is numbered or has a code, and a `possible`
 * one only stands alone. A `listed` one is a heading only if the table of contents names it.
 */
export type Evidence = "sure" | "likely" | "possible" | "listed";

export interface Heading extends Label {
  line: number;
  /** The lines that it takes, with its rules or its box; `to` is past the last. */
  from: number;
  to: number;
  /** Equal for headings that are drawn alike. */
  look: string;
  evidence: Evidence;
}

type Form = Pick<Heading, "from" | "to" | "look" | "evidence">;

const LONGEST_TITLE = 76;
const TALLEST_FRAME = 4;
const ENDS_SENTENCE = /(?:[^.]\.|[,;])$/;
const SIDES = /^\s*([|*#:!\u2502\u2551]).*\1$/;

/** Every line that may be a heading, in order. */
export function findHeadings(lines: string[], labels: (Label | undefined)[]): Heading[] {
  const headings: Heading[] = [];
  let free = 0;
  labels.forEach((label, line) => {
    if (!label || line < free || label.title.length > LONGEST_TITLE) return;
    // Lines that an earlier heading took are as good as the top of the file.
    const at = (offset: number): string =>
      line + offset < free ? "" : (lines[line + offset] ?? "");
    const form =
      label.columnsEnd > label.end
        ? withColumns(label, at)
        : (ruled(label, at) ?? flanked(label, at) ?? unadorned(label, at));
    if (!form) return;
    headings.push({ ...label, ...form, line, from: line + form.from, to: line + form.to });
    if (form.evidence === "sure") free = line + form.to;
  });
  return headings;
}

/** Reads the line that far from the title's. */
type Near = (offset: number) => string;

/** Underlined, between two rules, or in a box. */
function ruled({ title, start, end }: Label, at: Near): Form | undefined {
  const below = ruleFrom(at, 1);
  if (!below || /^[\p{Ll}\d\s,]+\.$/u.test(title)) return undefined;
  const above = ruleFrom(at, -1);
  const rule = at(below).trim();
  const fits = Math.abs(rule.length - (end - start)) <= 4;
  const hasSides = SIDES.test(at(0));
  if (ENDS_SENTENCE.test(title) && !fits) return undefined;
  // A table's or a map's box goes on.
  if ([above - 1, below + 1].some((offset) => /^\s*[|\u2502\u2551]/.test(at(offset)))) return;

  if (!above) {
    const opensNext = at(below + 1) && at(below + 2) === at(below) && !fits;
    if (hasSides || opensNext || (at(-1) && !fits)) return undefined;
  }
  const stroke = rule.charAt(rule.length >> 1);
  const look = `${hasSides ? "box" : above ? "band" : "line"} ${stroke} ${!fits && rule.length > 60}`;
  return { from: above, to: below + 1, look, evidence: "sure" };
}

/** A table's header has its rows straight under it; a heading stands free. */
function withColumns(label: Label, at: Near): Form | undefined {
  const isFree = at(-1) === at(1) && !at(-2) && !at(2);
  return isFree && /[\d:]/.test(at(0)) ? ruled(label, at) : undefined;
}

/** The offset of the outermost rule on one side, past a box's empty rows, or 0. */
function ruleFrom(at: Near, step: 1 | -1): number {
  let offset = step;
  if (/^\s*([|*#:\u2502\u2551]{1,2}) +\1$/.test(at(offset))) offset += step;
  if (!isRule(at(offset))) return 0;
  return at(offset + step) === at(offset) && !at(offset + 2 * step) ? offset + step : offset;
}

/** `=== The Mill ===`, or `## The Mill` */
function flanked({ title, start, end, code }: Label, at: Near): Form | undefined {
  const strokes = (text: string): string => text.replace(code, "").replace(/[\s.]/g, "");
  const before = strokes(at(0).slice(0, start));
  const after = strokes(at(0).slice(end));
  const isHashed = /^#{1,4}$/.test(before) && at(0).charAt(start - 1) === " " && !at(1);
  const isFlanked = before.length >= 2 && after.length >= 2 && !/[|\d]/.test(before + after);
  if (!(isFlanked || isHashed) || at(-1) || isWordless(at(1)) || ENDS_SENTENCE.test(title)) return;
  const look = `flanked ${before.length > 5 ? before.charAt(2) : before}`;
  // Stars and arrows more often shout than divide.
  const shouts = /^[*<>]{1,5}$/.test(before) || title.endsWith("!");
  return { from: 0, to: 1, look, evidence: shouts ? "possible" : "sure" };
}

function unadorned(label: Label, at: Near): Form | undefined {
  const { title, number, code, start } = label;
  const isMarked = !!(code || number);
  const isCapitals = title === title.toUpperCase() && title !== title.toLowerCase();
  const alone = (look: string, evidence: Evidence): Form => ({ from: 0, to: 1, look, evidence });
  const isUnderRule = isRule(at(-1)) && (/^[a-z]{3}/.test(number) || !!code);
  if (isUnderRule) return { from: -1, to: 1, look: "marked", evidence: "likely" };
  if (at(-1)) {
    if (!isWordless(at(-1))) return code && !isProse(at(0)) ? alone("marked", "listed") : undefined;
    return { from: frameFrom(at, -1), to: frameFrom(at, 1) + 1, look: "art", evidence: "listed" };
  }
  if (ENDS_SENTENCE.test(title) || /^\p{Ll}/u.test(title.replace(ITEM_MARK, ""))) {
    return isMarked ? alone("marked", "listed") : undefined;
  }

  const next = at(1);
  const opensProse = isProse(next) && /^\s*\P{Ll}/u.test(next.trim()) && !ITEM_MARK.test(next);
  const isShort = title.length <= 60 && !title.endsWith(":");
  if (isMarked) {
    const isLikely =
      !next || (opensProse && isShort && !isProse(at(0))) || (opensProse && /\.\d/.test(number));
    return alone("marked", isLikely || code ? "likely" : "listed");
  }
  const following = next || at(2) || at(3);
  const isTitleCase =
    !/(?:^| )\p{Ll}\p{L}{3}/u.test(title) && isProse(following) && title.length <= 40;
  const isSetOff = isCapitals || isTitleCase || !at(-2) || indentOf(following) > start;
  const isPlain =
    start === indentOf(at(0)) &&
    !/[@=]|\.\.|[!"]$|^["(]/.test(title) &&
    !(isCapitals ? /: \d/ : /:/).test(title);
  const isPossible = isShort && isPlain && isSetOff && (!next || (isCapitals && opensProse));
  return alone(isCapitals ? "capitals" : "bare", isPossible ? "possible" : "listed");
}

/** How far a drawing around the title reaches on one side. */
function frameFrom(at: Near, step: 1 | -1): number {
  let offset = 0;
  while (Math.abs(offset) < TALLEST_FRAME && isWordless(at(offset + step))) offset += step;
  return offset;
}

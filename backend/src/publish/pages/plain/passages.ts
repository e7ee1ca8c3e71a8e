import { indentOf, isDrawn, isProse, isRule, ITEM_MARK, widthOf } from "./lines";

/** Lines that are shown as one thing; `to` is past the last. */
export interface Passage {
  /** An `item` is a line of a list, or any other whose ending the author chose. */
  kind: "prose" | "item" | "drawing" | "rule";
  from: number;
  to: number;
}

/** No one wraps text wider than this, so a longer line is a whole paragraph. */
const WIDEST_WRAP = 132;
const ENDS_SENTENCE = /(?:[.!?:。！？]["'”」]?|\))$/;
const STARTS_LOWER = /^ *\p{Ll}/u;
const CAPTION = /^ *[\p{Lu}\d][\p{L}\d .'’/#-]{0,24}?(?: ?:| -|\)) +\S/u;

/** What the lines between two blank ones have in common. */
interface Setting {
  /** The column at which the file's prose wraps. */
  width: number;
  /** The same for these lines, which may be indented or quoted and so wrap sooner. */
  margin: number;
  /** They stand at several indents, or hardly one starts in the middle of a sentence. */
  isList: boolean;
}

/** Sorts the lines between two blank ones. `width` is where the file's prose wraps. */
export function passagesIn(lines: string[], from: number, to: number, width: number): Passage[] {
  const chunk = lines.slice(from, to);
  const drawn = drawnLines(chunk);
  const setting = settingOf(
    chunk.filter((_, at) => !drawn[at]),
    width,
  );
  const passages: Passage[] = [];
  chunk.forEach((line, index) => {
    const last = passages.at(-1);
    const kind = drawn[index] ? "drawing" : "item";
    const first = lines[last?.from ?? 0] ?? "";
    const goesOn =
      last?.kind === kind && (drawn[index] || wraps(first, chunk[index - 1] ?? "", line, setting));
    if (goesOn) last.to++;
    else passages.push({ kind, from: from + index, to: from + index + 1 });
  });

  let isAmongItems = passages.length > 1 && setting.isList;
  return passages.map((passage): Passage => {
    const [first = "", second] = lines.slice(passage.from, Math.min(passage.to, passage.from + 2));
    if (passage.kind === "drawing")
      return !second && isRule(first) ? { ...passage, kind: "rule" } : passage;
    const isUnderTerm =
      passage.from === from + 1 && !drawn[0] && indentOf(first) > indentOf(chunk[0] ?? "");
    isAmongItems ||= isUnderTerm || ITEM_MARK.test(first);
    const isAlone = passages.length === 1;
    const isParagraph = second
      ? indentOf(second) <= indentOf(first) && (isAlone || !CAPTION.test(first))
      : isAlone;
    const isProse =
      (isParagraph && !isAmongItems) || (first.length > WIDEST_WRAP && !ITEM_MARK.test(first));
    return isProse ? { ...passage, kind: "prose" } : passage;
  });
}

function settingOf(text: string[], width: number): Setting {
  const widest = text.reduce((most, line) => Math.max(most, widthOf(line)), 0);
  const margin = text.length > 2 && widest > width * 0.75 ? Math.min(widest, width) : width;
  const cased = text.filter((line) => /\p{Ll}{2}/u.test(line));
  const goingOn = cased.filter((line) => STARTS_LOWER.test(line));
  const isList =
    new Set(text.map(indentOf)).size > 2 || (cased.length > 3 && goingOn.length < cased.length / 5);
  return { width, margin, isList };
}

/** A drawing takes in the labels around it and the rows inside it, but not a paragraph. */
function drawnLines(chunk: string[]): boolean[] {
  const drawn = chunk.map((line, at) => isDrawn(line, chunk[at - 1], chunk[at + 1]));
  const holds = (at: number): boolean =>
    !!drawn[at] && !(isRule(chunk[at]) && !drawn[at - 1] && !drawn[at + 1]);
  const result = [...drawn];
  for (let from = 0; from < chunk.length; from++) {
    if (drawn[from]) continue;
    let to = from;
    while (to < chunk.length && !drawn[to]) to++;
    const text = chunk.slice(from, to);
    const isInside = holds(from - 1) && holds(to);
    const isWords = text.some(
      (line) => isProse(line) || ITEM_MARK.test(line) || ENDS_SENTENCE.test(line),
    );
    const isLabel = (holds(from - 1) || holds(to)) && !isWords;
    if (isLabel || (isInside && text.length === 1)) result.fill(true, from, to);
    from = to;
  }
  // One odd line in the middle of a sentence is part of it.
  return result.map((isKept, at) => {
    const [above = "", line = ""] = [chunk[at - 1], chunk[at]];
    const isAlone = isKept && !result[at - 1] && !result[at + 1] && !isRule(line);
    const isMidSentence =
      isProse(above) && !ENDS_SENTENCE.test(above) && indentOf(above) === indentOf(line);
    return isKept && !(isAlone && isMidSentence && !/ {4}/.test(line.trim()));
  });
}

/** True when `line` ended only because the next word did not fit. `first` opens its paragraph. */
function wraps(
  first: string,
  line: string,
  next: string,
  { width, margin, isList }: Setting,
): boolean {
  const used = widthOf(line);
  const shift = indentOf(next) - indentOf(line);
  // Only a paragraph's first line is indented otherwise than the rest.
  if (used > WIDEST_WRAP || (shift !== 0 && line !== first)) return false;
  const isEnded = ENDS_SENTENCE.test(line);
  const isItem = ITEM_MARK.test(first);
  const [word = ""] = /[!-~\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]+|\S/u.exec(next) ?? [];
  const needed = used + 1 + widthOf(word);
  const isFull = needed > margin * 0.88 && used > margin / 2;

  // A number may fall at the start of a line of prose.
  if (ITEM_MARK.test(next))
    return !isItem && needed > margin && /\p{Ll},?$/u.test(line) && /^ *\d\d/.test(next);
  if (CAPTION.test(next) && shift <= 0 && (isEnded || CAPTION.test(first))) return false;
  if (STARTS_LOWER.test(next) && !isEnded) return isFull || (isProse(line) && used > margin * 0.6);
  if (indentOf(next) > indentOf(first))
    return isFull && (!isEnded || isItem || line !== first || CAPTION.test(first));
  if (isItem && (line === first || isEnded))
    return !isEnded && needed > width && /\p{Ll}{2},?$/u.test(line);
  if (isList)
    return (
      !isEnded &&
      needed > margin &&
      /(?:,| \p{Ll}{1,4})$/u.test(line) &&
      !first.trim().startsWith(word)
    );
  if (!isEnded) return isFull;
  // A sentence that ends at the margin may end an entry too, and entries often start alike.
  return needed > (line === first ? width : margin - 3) && !line.trim().startsWith(`${word} `);
}

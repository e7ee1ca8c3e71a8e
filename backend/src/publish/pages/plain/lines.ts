import { UNSPACED } from "../vocabulary";

const TAB_STOP = 8;
/** Terminal colours, form feeds and the end-of-file mark of DOS. */
const CONTROLS = /\x1b\[[\d;]{0,20}[a-z]|[\x00-\x08\x0b-\x1f\x7f]/gi;
const WIDE = new RegExp(`${UNSPACED}|[\uac00-\ud7af]`, "g");
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/gu;
/** What punctuation does not explain: the strokes of a drawing, or a row of dots. */
const STROKES = /[|_=~^*#+\\/<>\u2500-\u259f-]{4}|\.{5}|(?:\. ){4}|[\u2500-\u259f]/;
const WORD = /^[("'“]?\p{L}[\p{L}\p{M}'’-]*[)"'”.,;:!?]*$/u;

/** A bullet or a number that opens a list item, with the space after it. */
export const ITEM_MARK =
  /^ *(?:[-*+•·>o]|[-=]>|\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{2,4})[.)]|\[[ xX]\]) +/;

/** The lines as a terminal shows them. Text copied from a web page has no-break spaces. */
export function linesOf(source: string): string[] {
  return source
    .replace(CONTROLS, "")
    .replaceAll("\u00a0", " ")
    .split("\n")
    .map((line) => withoutTabs(line).trimEnd());
}

function withoutTabs(line: string): string {
  const [first = "", ...rest] = line.split("\t");
  return rest.reduce(
    (text, part) => text + " ".repeat(TAB_STOP - (text.length % TAB_STOP)) + part,
    first,
  );
}

export function indentOf(line: string): number {
  return line.length - line.trimStart().length;
}

/** In a terminal's columns. */
export function widthOf(text: string): number {
  return text.length + countIn(text, WIDE);
}

function countIn(text: string, pattern: RegExp): number {
  return text.length - text.replace(pattern, "").length;
}

/** A stroke across the page, such as `=====`, `-=-=-=-`, `+-----+` or `XXXXX`. */
export function isRule(line = ""): boolean {
  const stroke = line.trim();
  if (stroke.length < 3 || stroke.length > 200) return false;
  if (/^(?:X{6,}|x{6,}|(?:[-=*~] ){4,}[-=*~])$/.test(stroke)) return true;
  const inner = stroke.replace(/^[oO0](.{5,})[oO0]$/, "$1");
  return !/[\p{L}\p{N}\s]/u.test(inner) && /(..?)\1\1/.test(inner) && !/^[.!?]{3,4}$/.test(inner);
}

/** Part of a drawing, with nothing to read. */
export function isWordless(line = ""): boolean {
  return line !== "" && (isRule(line) || countIn(line, LETTER_OR_DIGIT) === 0);
}

/** Running text, also where it is justified with extra spaces. */
export function isProse(line: string): boolean {
  const text = line.replace(ITEM_MARK, "").trim();
  if (STROKES.test(text) || /(?<![ .!?]) {4}| {6}| \| |^\|/.test(text)) return false;
  if (countIn(text, WIDE) > 12) return !/ {2}|\u3000{2}/.test(text);
  const parts = text.split(/ +/, 40);
  const words = parts.filter((part) => part.length > 1 && WORD.test(part));
  const isCells = / {3}/.test(text) && words.filter((word) => /^\p{Ll}/u.test(word)).length < 5;
  return words.length >= 5 && words.length > parts.length * 0.55 && !isCells;
}

/** True where the meaning hangs on which column a character is in. */
export function isDrawn(line: string, above = "", below = ""): boolean {
  if (line.length > 200 || isProse(line)) return false;
  const text = line
    .replace(ITEM_MARK, "")
    .replace(/\b(?:https?:\/\/|www\.)\S+/g, "link")
    .trim();
  if (STROKES.test(text) || /^\||\|$| \| | {3}/.test(text)) return true;
  const parts = text.split(/ +/);
  if (parts.length >= 3 && parts.every((part) => part.length === 1)) return true;
  if (countIn(text, LETTER_OR_DIGIT) * 2 < parts.join("").length) return true;
  const neighbours = [...columnsOf(above), ...columnsOf(below)];
  return columnsOf(line).some((column) => neighbours.includes(column));
}

/** Where text starts again after two spaces that neither end a sentence nor follow a bullet. */
function columnsOf(line: string): number[] {
  const from = ITEM_MARK.exec(line)?.[0].length ?? 0;
  return [...line.slice(0, 200).matchAll(/(?<=[^ .!?]) {2,}/g)]
    .map((gap) => gap.index + gap[0].length)
    .filter((column) => column > from);
}

/** The column at which the author's prose wraps. */
export function wrapWidth(lines: string[]): number {
  const widths = lines
    .filter((line, index) => lines[index + 1] && isProse(line))
    .map(widthOf)
    .sort((a, b) => a - b);
  const usual = widths[Math.floor(widths.length * 0.85)] ?? 0;
  // A few lines say little: they may all be short because they are a list.
  return widths.length < 10 ? Math.max(usual, 72) : usual;
}

import { append } from "../../directory";
import { oneLine } from "../../names";

/** A short line read as a title, as it may stand in a heading or in the table of contents. */
export interface Label {
  /** Where the title is in the line. Around it are frames, dots and the code. */
  start: number;
  end: number;
  title: string;
  /** Where the columns after the title end, as in `The Mill    Chests: 3`; else as `end`. */
  columnsEnd: number;
  /** Such as `2.1`, `IV` or `part 3`. */
  number: string;
  /** What readers are told to search for, such as `[WLK01]`. */
  code: string;
  /** The title's letters and digits, without its number. */
  key: string;
}

const LONGEST_LINE = 140;
const FRAME = String.raw`[\s=*~#|_<>/\\:^+.·•«»¤\u2500-\u25ff-]`;
const OPENING = new RegExp(`^${FRAME}*`);
const CLOSING = new RegExp(`(?<!${FRAME})${FRAME}*$`);
const PAGE_NUMBER = /(?:\.{3}|\. \. )[ .]*\d+$/;
const CODE = String.raw`[[{][#A-Z\d][\w#.:-]{1,11}[\]}]|[(<][A-Z]{1,6}[.-]?\d[\d.]{0,5}[)>]`;
const FIRST_CODE = new RegExp(`^${FRAME}*?(${CODE})`);
const LAST_CODE = new RegExp(`(${CODE})${FRAME}*$`);
const NUMBER =
  /^(?:[[(]?(\d{1,3}(?:\.\d{1,3})*[a-z]?|[IVX]{1,6}(?=[.):\]])|[A-Za-z](?=[.)\]]))[.):\]]{0,2}|((?:chapter|part|section|act|appendix) (?:\d+|[IVX]+|[A-Z]))[.:]?)(?: +[-:] +| +|(?<=\)))(?=\S)/i;

export const ANY_CODE = new RegExp(CODE, "g");
/** `T H E   M I L L` */
export const SPACED_OUT = /^(?:\S{1,4} +)?(?:\S {1,4}){3,}\S$/;

export function labelsOf(lines: string[]): (Label | undefined)[] {
  const labels = lines.map((line) => labelOf(line, true));
  const byCode = new Map<string, Label[]>();
  for (const label of labels) if (label?.code) append(byCode, label.code, label);
  return labels.map((label, index) => {
    const line = lines[index] ?? "";
    if (!label?.code || isSearchCode(line, label, byCode.get(label.code) ?? [])) return label;
    return labelOf(line, false);
  });
}

/** `[BOSS]` and `[LV12]` are words of a title. A code names one thing, or stands well apart. */
function isSearchCode(line: string, label: Label, uses: Label[]): boolean {
  const { code, key } = label;
  const isEchoed = uses
    .slice(0, 20)
    .some((use) => use !== label && (use.key.includes(key) || key.includes(use.key)));
  if (isEchoed) return uses.length === 2 || /\d/.test(code);
  const standsApart = ["  ", "..", ".. "].some((gap) => line.includes(gap + code));
  if (!/\d/.test(code)) return standsApart && uses.length <= 2;
  return standsApart || uses.length === 2 || line.trimStart().startsWith(code);
}

function labelOf(line: string, mayHaveCode: boolean): Label | undefined {
  if (!line || line.length > LONGEST_LINE) return undefined;
  const code = mayHaveCode ? codeIn(line) : "";
  const bare = (code ? line.replace(code, " ".repeat(code.length)) : line).replace(PAGE_NUMBER, "");
  const [start, columnsEnd] = insideFrame(bare);
  const inside = line.slice(start, columnsEnd);
  if (/\||[_=~\\-]{4}/.test(inside)) return undefined;
  const gap = SPACED_OUT.test(inside)
    ? -1
    : inside.search(/(?<=[^ ])(?<!^[\w.]{0,8}[\d.):])(?<!^\[[\d.]+\]) {3}/);
  const end = gap < 0 ? columnsEnd : start + gap;
  const written = line.slice(start, end);
  if (!/\p{L}.*\p{L}/u.test(written)) return undefined;

  const title = oneLine(
    SPACED_OUT.test(written) ? written.replace(/(?<=\b\w) (?=\w\b)/g, "") : written,
  );
  const [prefix = "", plain, named] = NUMBER.exec(title) ?? [];
  const name = title.slice(prefix.length);
  const key = name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
  return { start, end, columnsEnd, title, number: plain ?? named?.toLowerCase() ?? "", code, key };
}

/** A number in brackets that opens the line is the title's number. */
function codeIn(line: string): string {
  const last = LAST_CODE.exec(line)?.[1];
  const first = FIRST_CODE.exec(line)?.[1];
  const code = last ?? (first && !/^.[\d.]+.$/.test(first) ? first : "");
  return /^.\p{Lu}\p{Ll}+.$/u.test(code) ? "" : code;
}

function insideFrame(line: string): [start: number, end: number] {
  const [opened = ""] = OPENING.exec(line) ?? [];
  // The sign of `-2 sword` or `#quit` is no frame, and nor is a sentence's own ending.
  const start =
    opened.length -
    Number(
      /(?:^| )[+#]$/.test(opened) ||
        (/(?:^| )-$/.test(opened) && /\d/.test(line.charAt(opened.length))),
    );
  let end = Math.max(start, CLOSING.exec(line)?.index ?? line.length);
  end += /^(?:\.{1,3}|[:+])(?= |$)/.exec(line.slice(end))?.[0].length ?? 0;
  const [, opening, inner] = /^([[{] *)([^[\]{}]+?) *[\]}]$/.exec(line.slice(start, end)) ?? [];
  if (!opening || !inner) return [start, end];
  return [start + opening.length, start + opening.length + inner.length];
}

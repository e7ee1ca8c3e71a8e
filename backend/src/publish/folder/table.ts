import { distance } from "fastest-levenshtein";
import Papa from "papaparse";
import type { Build } from "../build";
import { countInWords, LIMITS, sizeInWords } from "../limits";
import { fieldKey, oneLine } from "../names";
import { Fault, type Place, quote } from "../problems";
import { IGNORED, LOST_DATA } from "../warningKinds";
import { type DecimalMark, provenMark } from "./numbers";
import { type Layout, Row } from "./row";
import { readText } from "./text";

export interface Columns<Name extends string> {
  required: readonly Name[];
  optional: readonly Name[];
  /** Those that hold numbers, which together show the file's decimal mark. */
  numeric?: readonly NoInfer<Name>[];
  /** True when the other columns are read too; otherwise each is a warning. */
  othersAllowed?: boolean;
  /** Other headings for a column, used when its own is absent. */
  aliases?: Record<string, NoInfer<Name>>;
}

export const TABLE_FILE = /\.[ct]sv$/i;

const DELIMITERS = [",", ";", "\t", "|"];
const ROWS_ABOVE_HEADER = 20;
const HEADER_SEARCH_LENGTH = 64 * 1024;

/** The rows under the header, as any spreadsheet saves them. */
export function readTable<Name extends string>(
  { folder, problems }: Build,
  file: string,
  columns: Columns<Name>,
): Row<Name>[] {
  const text = readText(folder, file, LIMITS.tableBytes);
  if (!text.trim()) return [];
  checkLines(text, file);
  const { delimiter, rowsAbove, headings } = findHeader(text, file, columns);
  const indexes = columnIndexes(headings, columns);
  const known = new Set(indexes.values());
  const rows: Row<Name>[] = [];
  let mark: { proven: DecimalMark | undefined } | undefined;
  const layout: Layout<Name> = {
    file,
    headings,
    indexes,
    others: [...headings.keys()].filter((index) => headings[index] && !known.has(index)),
    decimalMark(cell) {
      const numbers = columns.numeric ?? [];
      mark ??= { proven: provenMark(rows.flatMap((row) => numbers.map((name) => row.text(name)))) };
      // Only spreadsheets that write decimal commas separate cells with semicolons.
      return mark.proven ?? (delimiter !== ";" && !cell.includes(",") ? "." : undefined);
    },
  };

  const header = { file, line: rowsAbove + 1 };
  checkHeadings(headings, header);
  const absent = columns.optional.filter((name) => !indexes.has(name));
  for (const heading of layout.others.map((index) => headings[index] ?? "")) {
    const meant = absent.find((name) => isMisspelling(heading, name));
    if (meant)
      problems.warn(
        header,
        `Is the column ${quote(heading)} meant to be ${quote(meant)}?`,
        IGNORED,
      );
    else if (!columns.othersAllowed)
      problems.warn(header, `The column ${quote(heading)} is not used.`, IGNORED);
  }
  eachRow(text, file, delimiter, (cells, line, index) => {
    if (index <= rowsAbove || cells.every((cell) => !cell)) return;
    // Tables that were pasted together repeat their header.
    if (headings.length > 1 && headings.every((heading, at) => heading === cells[at])) return;
    if (cells.some((cell, at) => cell && at >= headings.length)) {
      throw new Fault(
        { file, line },
        `This row has more cells than the header. Put text that holds ${quote(delimiter)} in quotes.`,
      );
    }
    const row = new Row(layout, cells, line);
    folder.budget.spend("rows", 1, row);
    rows.push(row);
  });
  const last = rows.at(-1);
  if (last?.isFooter()) {
    problems.warn(last, "This row looks like a total or a footer, so it is left out.", LOST_DATA);
    rows.pop();
  }
  return rows;
}

function isMisspelling(heading: string, name: string): boolean {
  return distance(fieldKey(heading), fieldKey(name)) <= Math.floor((name.length - 1) / 4);
}

function checkLines(text: string, file: string): void {
  for (let start = 0, line = 1; start < text.length; line++) {
    const end = text.indexOf("\n", start) + 1 || text.length;
    if (end - start > LIMITS.tableLineBytes) {
      throw new Fault({ file, line }, `A line may take ${sizeInWords(LIMITS.tableLineBytes)}.`);
    }
    if (line > LIMITS.tableLines) {
      throw new Fault({ file }, `A table may have ${countInWords(LIMITS.tableLines)} lines.`);
    }
    start = end;
  }
}

function eachRow(
  text: string,
  file: string,
  delimiter: string,
  visit: (cells: string[], line: number, index: number) => void,
): void {
  let line = 1;
  let index = 0;
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    fastMode: false,
    step({ data, errors, meta }) {
      if (errors.length > 0) {
        throw new Fault(
          { file, line },
          'A quote is not closed. Inside quoted text, write each " twice.',
        );
      }
      visit(
        data.map((cell) => cell.trim()),
        line,
        index++,
      );
      for (; start < meta.cursor; start++) if (text.charCodeAt(start) === 10) line++;
    },
  });
}

/** The header is the early row that names the most columns, whichever delimiter shows it. */
function findHeader<Name extends string>(
  text: string,
  file: string,
  columns: Columns<Name>,
): { delimiter: string; rowsAbove: number; headings: string[] } {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(start, { delimiter, newline: "\n", preview: ROWS_ABOVE_HEADER }).data.map(
      (cells, rowsAbove) => {
        const headings = cells.map(oneLine);
        const indexes = columnIndexes(headings, columns);
        const missing = columns.required.filter((name) => !indexes.has(name));
        return { delimiter, rowsAbove, headings, missing, known: indexes.size };
      },
    ),
  ).sort(
    (a, b) => a.missing.length - b.missing.length || b.known - a.known || a.rowsAbove - b.rowsAbove,
  );
  const [best] = candidates;
  if (best?.missing.length === 0) return best;
  const missing = (best?.missing ?? columns.required).map(quote).join(" and ");
  throw new Fault(
    { file, line: (best?.rowsAbove ?? 0) + 1 },
    `The header has no ${missing} column.`,
  );
}

function columnIndexes<Name extends string>(
  headings: string[],
  { required, optional, aliases = {} }: Columns<Name>,
): Map<Name, number> {
  const keys = headings.map(fieldKey);
  const own = [...required, ...optional].map((name): [string, Name] => [name, name]);
  const indexes = new Map<Name, number>();
  for (const [heading, name] of [...own, ...Object.entries(aliases)]) {
    const index = keys.indexOf(fieldKey(heading));
    if (index >= 0 && !indexes.has(name)) indexes.set(name, index);
  }
  return indexes;
}

function checkHeadings(headings: string[], place: Place): void {
  const named = headings.filter(Boolean);
  if (named.length > LIMITS.columns) {
    throw new Fault(place, `A table may have ${LIMITS.columns} columns.`);
  }
  const keys = named.map(fieldKey);
  const repeated = named.find((heading, index) => keys.indexOf(fieldKey(heading)) < index);
  if (repeated) throw new Fault(place, `Two columns are named ${quote(repeated)}.`);
}

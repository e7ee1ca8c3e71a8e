import Papa from "papaparse";
import { countInWords, LIMITS } from "../limits";
import { fieldKey, oneLine } from "../names";
import { Fault, type Place, quote } from "../problems";
import type { GuideFolder } from "./guideFolder";
import { type DecimalMark, parseNumber, provenMark } from "./numbers";
import { readText } from "./text";

export interface Columns<Name extends string> {
  required: readonly Name[];
  optional: readonly Name[];
  /** Those that hold numbers, which together show the file's decimal mark. */
  numeric?: readonly NoInfer<Name>[];
  /** Other headings for a column, used when its own is absent. */
  aliases?: Record<string, NoInfer<Name>>;
}

/** What a marker or an entry is read from: a table's row or a GeoJSON feature. */
export interface Cells<Name extends string> extends Place {
  /** Trimmed, and empty when absent. */
  text(column: Name): string;
}

export const TABLE_FILE = /\.[ct]sv$/i;

const DELIMITERS = [",", ";", "\t", "|"];
const ROWS_ABOVE_HEADER = 20;
const HEADER_SEARCH_LENGTH = 64 * 1024;
/** How spreadsheets and exports spell an empty number. */
const NO_NUMBER = /^(|-|–|—|n\/?a|#n\/a|null|none|nan|\?)$/i;

interface Layout<Name extends string> {
  file: string;
  headings: string[];
  indexes: Map<Name, number>;
  /** The indexes of the columns that have a heading and no set meaning. */
  others: number[];
  /** The mark to read a cell with, when it is a number with either. */
  decimalMark(cell: string): DecimalMark | undefined;
}

export class Row<Name extends string> implements Cells<Name> {
  readonly file: string;

  constructor(
    private readonly layout: Layout<Name>,
    private readonly cells: string[],
    readonly line: number,
  ) {
    this.file = layout.file;
  }

  text(column: Name): string {
    return this.cells[this.layout.indexes.get(column) ?? -1] ?? "";
  }

  required(column: Name): string {
    const text = titleIn(this, column);
    if (!text) throw new Fault(this, `The ${quote(column)} cell is empty.`);
    return text;
  }

  list(column: Name): string[] {
    return [...new Set(this.text(column).split("|").map(oneLine))].filter(Boolean);
  }

  number(column: Name): number | null {
    const cell = this.text(column);
    if (/^-?\d{1,15}(\.(\d{1,2}|\d{4,}))?$/.test(cell)) return Number(cell);
    if (NO_NUMBER.test(cell)) return null;
    const [withPoint, withComma] = [parseNumber(cell, "."), parseNumber(cell, ",")];
    const value = withPoint ?? withComma;
    if (value === undefined) {
      throw new Fault(this, `${quote(column)} must be a number, not ${quote(cell)}.`);
    }
    if (withComma === undefined || withComma === value) return value;
    const mark = this.layout.decimalMark(cell);
    if (mark) return mark === "." ? value : withComma;
    throw new Fault(
      this,
      `${quote(cell)} in ${quote(column)} could be ${value} or ${withComma}. ` +
        "Write it without a thousands separator, or with another 0 after the decimals.",
    );
  }

  requiredNumber(column: Name): number {
    const value = this.number(column);
    if (value === null) throw new Fault(this, `The ${quote(column)} cell has no number.`);
    return value;
  }

  /** The filled cells of the columns that have no set meaning. */
  others(): { key: string; value: string }[] {
    return this.layout.others
      .map((index) => ({ key: this.layout.headings[index] ?? "", value: this.cells[index] ?? "" }))
      .filter(({ value }) => value);
  }
}

/** A cell that is shown as a name: on one line, and of bounded length. */
export function titleIn<Name extends string>(cells: Cells<Name>, column: Name): string {
  const text = oneLine(cells.text(column));
  if (text.length <= LIMITS.titleLength) return text;
  throw new Fault(cells, `${quote(column)} may have ${LIMITS.titleLength} characters.`);
}

/** The rows under the header, as any spreadsheet saves them. */
export function readTable<Name extends string>(
  folder: GuideFolder,
  file: string,
  columns: Columns<Name>,
): Row<Name>[] {
  const text = readText(folder, file, LIMITS.tableBytes);
  if (!text.trim()) return [];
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

  eachRow(text, file, delimiter, (cells, line, index) => {
    if (index === rowsAbove) checkHeadings(headings, { file, line });
    if (index <= rowsAbove || cells.every((cell) => !cell)) return;
    // Tables that were pasted together repeat their header.
    if (headings.length > 1 && headings.every((heading, at) => heading === cells[at])) return;
    if (cells.some((cell, at) => cell && at >= headings.length)) {
      throw new Fault(
        { file, line },
        `This row has more cells than the header. Put text that holds ${quote(delimiter)} in quotes.`,
      );
    }
    if (rows.push(new Row(layout, cells, line)) > LIMITS.rows) {
      throw new Fault({ file, line }, `A table may have ${countInWords(LIMITS.rows)} rows.`);
    }
  });
  return rows;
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

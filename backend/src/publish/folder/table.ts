import Papa from "papaparse";
import type { Build } from "../build";
import { countInWords, LIMITS, sizeInWords } from "../limits";
import { Fault, quote } from "../problems";
import { LOST_DATA } from "../warningKinds";
import { type Columns, readHeader } from "./header";
import { type DecimalMark, provenMark } from "./numbers";
import { type Layout, Row } from "./row";
import { readText } from "./text";

export const TABLE_FILE = /\.[ct]sv$/i;

/** The rows under the header, as any spreadsheet saves them. */
export function readTable<Name extends string>(
  build: Build,
  file: string,
  columns: Columns<Name>,
): Row<Name>[] {
  const { folder, problems } = build;
  const text = readText(folder, file, LIMITS.tableBytes);
  if (!text.trim()) return [];
  checkLines(text, file);
  const { delimiter, rowsAbove, headings, indexes, others } = readHeader(
    build,
    text,
    file,
    columns,
  );
  const rows: Row<Name>[] = [];
  let mark: { proven: DecimalMark | undefined } | undefined;
  const layout: Layout<Name> = {
    file,
    headings,
    indexes,
    others,
    decimalMark(cell) {
      const numbers = columns.numeric ?? [];
      mark ??= { proven: provenMark(rows.flatMap((row) => numbers.map((name) => row.text(name)))) };
      // Only spreadsheets that write decimal commas separate cells with semicolons.
      return mark.proven ?? (delimiter !== ";" && !cell.includes(",") ? "." : undefined);
    },
  };

  eachRow(text, file, delimiter, (cells, line, index) => {
    if (index <= rowsAbove || cells.every((cell) => !cell)) return;
    // Tables that were pasted together repeat their header.
    if (headings.length > 1 && headings.every((heading, at) => heading === cells[at])) return;
    if (cells.some((cell, at) => cell && at >= headings.length)) {
      return problems.error(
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

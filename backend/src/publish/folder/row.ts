import { LIMITS } from "../limits";
import { fieldKey, oneLine } from "../names";
import { Fault, type Place, quote } from "../problems";
import { type DecimalMark, parseNumber } from "./numbers";

/** What a marker or an entry is read from: a table's row or a GeoJSON feature. */
export interface Cells<Name extends string> extends Place {
  /** Trimmed, and empty when absent. */
  text(column: Name): string;
}

const FOOTER = /^((grand )?totals?:?|```)$/i;
/** How spreadsheets and exports spell an empty number. */
const NO_NUMBER = /^(|-|–|—|n\/?a|#n\/a|null|none|nan|\?)$/i;

/** What the rows of one table share. */
export interface Layout<Name extends string> {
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

  has(column: Name): boolean {
    return this.layout.indexes.has(column);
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

  isFooter(): boolean {
    return FOOTER.test(this.cells.find(Boolean) ?? "");
  }

  /** True when this row's table has a column that the other's lacks. */
  addsTo(other: Row<Name>): boolean {
    const known = columnsOf(other.layout);
    return [...columnsOf(this.layout).keys()].some((column) => !known.has(column));
  }

  /** The headings of the columns that both rows fill, and differently. */
  disagreementsWith(other: Row<Name>, except: Name[]): string[] {
    const theirs = columnsOf(other.layout);
    return [...columnsOf(this.layout)].flatMap(([column, index]) => {
      const [own, rival] = [this.cells[index], other.cells[theirs.get(column) ?? -1]];
      const differs = own && rival && own !== rival && !except.includes(column as Name);
      return differs ? (this.layout.headings[index] ?? column) : [];
    });
  }

  /** The filled cells of the columns that have no set meaning. */
  others(): { key: string; value: string }[] {
    return this.layout.others
      .map((index) => ({ key: this.layout.headings[index] ?? "", value: this.cells[index] ?? "" }))
      .filter(({ value }) => value);
  }
}

const COLUMNS = new WeakMap<Layout<string>, Map<string, number>>();

/** The index of each column, by its set meaning or else its heading. */
function columnsOf(layout: Layout<string>): Map<string, number> {
  const { indexes, others, headings } = layout;
  const columns =
    COLUMNS.get(layout) ??
    new Map([...indexes, ...others.map((at) => [fieldKey(headings[at] ?? ""), at] as const)]);
  COLUMNS.set(layout, columns);
  return columns;
}

/** A cell that is shown as a name: on one line, and of bounded length. */
export function titleIn<Name extends string>(cells: Cells<Name>, column: Name): string {
  const text = oneLine(cells.text(column));
  if (text.length <= LIMITS.titleLength) return text;
  throw new Fault(cells, `${quote(column)} may have ${LIMITS.titleLength} characters.`);
}

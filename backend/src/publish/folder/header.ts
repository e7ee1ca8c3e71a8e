import Papa from "papaparse";
import type { Build } from "../build";
import { LIMITS } from "../limits";
import { fieldKey, oneLine } from "../names";
import { Fault, type Place, quote } from "../problems";
import { IGNORED } from "../warningKinds";
import { isMisspelling, likelyHeading, namingInWords } from "./columnNames";

export interface Columns<Name extends string> {
  required: readonly Name[];
  optional: readonly Name[];
  /** Those that hold numbers, which together show the file's decimal mark. */
  numeric?: readonly NoInfer<Name>[];
  /** True when the other columns are read too; otherwise each is a warning. */
  othersAllowed?: boolean;
  /** Other headings for a column, used when its own is absent. */
  aliases?: Record<string, NoInfer<Name>>;
  /** A column that will do for the required ones, when nothing suggests that they are misnamed. */
  standIn?: NoInfer<Name>;
}

export interface Header<Name extends string> extends Place {
  delimiter: string;
  rowsAbove: number;
  headings: string[];
  indexes: Map<Name, number>;
  /** The indexes of the columns that have a heading and no set meaning. */
  others: number[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const ROWS_ABOVE_HEADER = 20;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const HEADINGS_LISTED = 8;
/** Optional columns whose absence players would notice at once. */
const PROMINENT = ["title", "description"];

/** The header is the early row that names the most columns, whichever delimiter shows it. */
export function readHeader<Name extends string>(
  { columnNames, problems }: Build,
  text: string,
  file: string,
  columns: Columns<Name>,
): Header<Name> {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const find = columnNames.finderFor(file);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(start, { delimiter, newline: "\n", preview: ROWS_ABOVE_HEADER }).data.map(
      (cells, rowsAbove) => {
        const headings = cells.map(oneLine);
        const indexes = columnIndexes(headings, columns, find);
        const known = new Set(indexes.values());
        const others = [...headings.keys()].filter((at) => headings[at] && !known.has(at));
        const spare = others.slice(0, LIMITS.columns).map((at) => headings[at] ?? "");
        const missing = columns.required.filter((name) => !indexes.has(name));
        const guesses = missing.flatMap((name): [string, string][] => {
          const guess = likelyHeading(name, spare);
          return guess && !DELIMITERS.some((each) => guess.includes(each)) ? [[name, guess]] : [];
        });
        const header = {
          file,
          line: rowsAbove + 1,
          delimiter,
          rowsAbove,
          headings,
          indexes,
          others,
        };
        return { header, spare, missing, guesses };
      },
    ),
  ).sort(
    (a, b) =>
      a.missing.length - b.missing.length ||
      b.header.indexes.size - a.header.indexes.size ||
      b.guesses.length - a.guesses.length ||
      a.header.rowsAbove - b.header.rowsAbove ||
      (a.missing.length && b.spare.length - a.spare.length),
  );
  const { header, spare, missing, guesses } = candidates[0] as (typeof candidates)[number];
  const hasStandIn = columns.standIn && header.indexes.has(columns.standIn);
  if (missing.length > 0 && (guesses.length > 0 || !hasStandIn)) {
    throw new Fault(header, missingInWords(missing, guesses, spare));
  }
  checkHeadings(header);

  const absent = columns.optional.filter((name) => !header.indexes.has(name));
  for (const heading of spare) {
    const meant = absent.find((name) =>
      PROMINENT.includes(name)
        ? likelyHeading(name, spare) === heading
        : isMisspelling(heading, name),
    );
    if (meant) {
      const question = `Is the column ${quote(heading)} meant to be ${quote(meant)}?`;
      const remedy = isMisspelling(heading, meant)
        ? ""
        : ` If so, ${namingInWords([[meant, heading]])}`;
      problems.warn(header, question + remedy, IGNORED);
    } else if (!columns.othersAllowed) {
      problems.warn(header, `The column ${quote(heading)} is not used.`, IGNORED);
    }
  }
  return header;
}

/** The refusal of a table without the columns that it needs, with the way to name them. */
export function missingInWords(
  missing: readonly string[],
  guesses: [column: string, heading: string][],
  spare: string[],
): string {
  const lack = `The header has no ${missing.map(quote).join(" and ")} column.`;
  if (guesses.length === missing.length) {
    const guessed = guesses.map(([, heading]) => quote(heading)).join(" and ");
    return `${lack} To use ${guessed}, ${namingInWords(guesses)}`;
  }
  if (spare.length === 0) return lack;
  const listed = spare.slice(0, HEADINGS_LISTED).map(quote).join(", ");
  const example = namingInWords(missing.map((name) => [name, "its_heading"]));
  return `${lack} It has ${listed}${spare.length > HEADINGS_LISTED ? "…" : ""}. To use one, ${example}`;
}

function columnIndexes<Name extends string>(
  headings: string[],
  { required, optional, aliases = {} }: Columns<Name>,
  find: ReturnType<Build["columnNames"]["finderFor"]>,
): Map<Name, number> {
  const keys = headings.map(fieldKey);
  const indexes = new Map<Name, number>();
  for (const name of [...required, ...optional]) {
    const others = Object.keys(aliases).filter((alias) => aliases[alias] === name);
    const key = find([name, ...others], (each) => keys.includes(each));
    if (key !== undefined) indexes.set(name, keys.indexOf(key));
  }
  return indexes;
}

function checkHeadings(header: Place & { headings: string[] }): void {
  const named = header.headings.filter(Boolean);
  if (named.length > LIMITS.columns) {
    throw new Fault(header, `A table may have ${LIMITS.columns} columns.`);
  }
  const keys = named.map(fieldKey);
  const repeated = named.find((heading, index) => keys.indexOf(fieldKey(heading)) < index);
  if (repeated) throw new Fault(header, `Two columns are named ${quote(repeated)}.`);
}

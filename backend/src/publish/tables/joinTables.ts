import type { Stat } from "@ggr/domain/content/database";
import { append } from "../directory";
import { missingInWords } from "../folder/header";
import type { Row } from "../folder/row";
import { fieldKey, looseName, plainId } from "../names";
import { placeInWords, type Problems, quote } from "../problems";
import { changed, LOST_DATA } from "../warningKinds";

type Key = "id" | "name" | "category";

const UNJOINED = changed("Rows that were not joined");

/** The rows of several tables that describe one item or creature. */
export class JoinedRow<Name extends string> {
  readonly rows: Row<Name | Key>[];

  constructor(readonly main: Row<Name | Key>) {
    this.rows = [main];
  }

  /** The first row that fills a column. */
  at(column: Name | Key): Row<Name | Key> {
    return this.rows.find((row) => row.text(column)) ?? this.main;
  }

  text(column: Name | Key): string {
    return this.at(column).text(column);
  }

  others(): Stat[] {
    if (this.rows.length === 1) return this.main.others();
    const seen = new Set<string>();
    return this.rows
      .flatMap((row) => row.others())
      .filter(({ key }) => seen.size < seen.add(fieldKey(key)).size);
  }
}

/**
 * A table is joined to the others when it adds a column to them and most of its rows are things
 * that they have. Tables with the same columns are lists of different things, whatever their names.
 */
export function joinTables<Name extends string>(
  rows: Row<Name | Key>[],
  problems: Problems,
): JoinedRow<Name>[] {
  const tables = new Map<string, Row<Name | Key>[]>();
  for (const row of rows) append(tables, row.file, row);
  const things = new Map<Row<Name | Key>, JoinedRow<Name>>();
  const index = new Map<string, JoinedRow<Name>[]>();
  const keysOf = (row: Row<Name | Key>): string[] =>
    (["id", "name"] as const).flatMap((key) => (row.text(key) ? keyOf(row, key) : []));
  const partnerOf = (row: Row<Name | Key>): JoinedRow<Name> | undefined => {
    const found = keysOf(row)
      .map((key) =>
        (index.get(key) ?? []).slice(0, MOST_NAMESAKES).filter((thing) => fits(thing, row)),
      )
      .find((candidates) => candidates.length > 0);
    return found?.length === 1 ? found[0] : undefined;
  };

  for (const table of [...tables.values()].sort((a, b) => weightOf(b) - weightOf(a))) {
    const partners = index.size > 0 ? table.map(partnerOf) : [];
    const isJoined = partners.filter(Boolean).length > table.length / 2;
    const [first] = table;
    if (first && !first.has("name") && !isJoined) {
      const spare = first.others().map(({ key }) => key);
      problems.error({ file: first.file }, missingInWords(["name"], [], spare));
      continue;
    }
    table.forEach((row, at) => {
      const partner = isJoined ? partners[at] : undefined;
      if (partner) return join(partner, row, problems);
      if (isJoined) {
        const name = row.text("name");
        const cause = `No other table has just one ${quote(name || row.text("id"))}, so this row`;
        if (!name) return problems.warn(row, `${cause} is left out.`, LOST_DATA);
        problems.warn(row, `${cause} stands alone.`, UNJOINED);
      }
      const thing = new JoinedRow<Name>(row);
      things.set(row, thing);
      if (tables.size > 1) for (const key of keysOf(row)) append(index, key, thing);
    });
  }
  return rows.flatMap((row) => things.get(row) ?? []);
}

/** Bounds the work for a name that thousands of rows have. */
const MOST_NAMESAKES = 50;

function keyOf<Name extends string>(row: { text(column: Name | Key): string }, key: Key): string {
  return `${key} ${key === "id" ? plainId(row.text(key)) : looseName(row.text(key))}`;
}

/** The table that says most about what its things are leads; then the longest. */
function weightOf<Name extends string>(table: Row<Name | Key>[]): number {
  const has = (column: Key): number => Number(table[0]?.has(column));
  return has("name") * 4 + has("category") * 2 + has("id") + 1 - 1 / (table.length + 1);
}

function fits<Name extends string>(thing: JoinedRow<Name>, row: Row<Name | Key>): boolean {
  const agrees = (key: Key): boolean =>
    !thing.text(key) || !row.text(key) || keyOf(thing, key) === keyOf(row, key);
  return row.addsTo(thing.main) && agrees("id") && agrees("name") && agrees("category");
}

function join<Name extends string>(
  thing: JoinedRow<Name>,
  row: Row<Name | Key>,
  problems: Problems,
): void {
  for (const earlier of thing.rows) {
    for (const heading of row.disagreementsWith(earlier, ["id", "name", "category"])) {
      const message = `${quote(heading)} differs from ${placeInWords(earlier)}, which is used.`;
      problems.warn(row, message, LOST_DATA);
    }
  }
  thing.rows.push(row);
}

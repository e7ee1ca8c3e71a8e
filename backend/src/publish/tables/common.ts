import { posix } from "node:path";
import type { Build } from "../build";
import type { Columns } from "../folder/header";
import type { Cells, Row } from "../folder/row";
import { readTable, TABLE_FILE } from "../folder/table";

/** `<name>.csv` and the tables in a folder of that name. */
export function tableFiles({ folder }: Build, name: string): string[] {
  const single = [".csv", ".tsv"].flatMap((extension) => folder.find(name + extension) ?? []);
  return [...single, ...folder.under(name, TABLE_FILE)];
}

export async function readRows<Name extends string>(
  build: Build,
  files: string[],
  columns: Columns<Name>,
): Promise<Row<Name>[]> {
  const tables = await build.problems.each(files, (file) => {
    const rows = readTable(build, file, columns);
    if (rows.length === 0) build.problems.warn({ file }, "The table has no rows.");
    return rows;
  });
  return tables.flat();
}

/** The address of the picture that a cell names, from its table's folder or the guide's. */
export async function pictureIn<Name extends string>(
  { pictures }: Build,
  cells: Cells<Name>,
  column: Name,
): Promise<string | null> {
  const reference = cells.text(column);
  if (!reference) return null;
  return (await pictures.find(reference, [posix.dirname(cells.file), "."], cells))?.url ?? null;
}

/** A cell of prose. Exports often spell a line break as `\n`. */
export function proseIn<Name extends string>(cells: Cells<Name>, column: Name): string {
  return cells.text(column).replaceAll("\\n", "\n").trim();
}

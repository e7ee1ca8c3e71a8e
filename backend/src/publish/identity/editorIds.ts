import { append } from "../directory";
import { plainId, safeName, stemOf } from "../names";
import { Fault, type Place, placeInWords, quote } from "../problems";

/** An editor's id, and the file that it is in, as each file may number its rows from 1. */
export interface EditorId {
  editorId?: string;
  idFile?: string;
}

interface Identified extends Place {
  text(column: "id"): string;
}

/** A row's id in its file. */
export interface RowId {
  idFile: string | undefined;
  /** `file/id`, by which a link can name it. */
  qualified: string;
  /** The name to give it if it is new. */
  wanted(): string;
}

/**
 * Reads the ids of rows from several files, and throws when a file has one twice. `groupOf` keeps
 * apart sets of rows that may share ids within a file.
 */
export function rowIds<Row extends Identified>(
  rows: Row[],
  groupOf: (row: Row) => string = () => "",
): (row: Row) => RowId | undefined {
  const keyOf = (row: Row): string => `${groupOf(row)}\n${plainId(row.text("id"))}`;
  const identified = rows.filter((row) => row.text("id"));
  const numbered = filesThatShareIds(
    identified.map((row) => ({ editorId: keyOf(row), idFile: row.file })),
  );
  const firsts = new Map(identified.toReversed().map((row) => [row.file + keyOf(row), row]));
  return (row) => {
    const id = plainId(row.text("id"));
    if (!id) return undefined;
    const first = firsts.get(row.file + keyOf(row)) ?? row;
    if (first !== row) {
      throw new Fault(row, `The id ${quote(id)} is already used at ${placeInWords(first)}.`);
    }
    const stem = stemOf(row.file);
    return {
      // Without the game's or the map's folder, which may be renamed.
      idFile: row.file.replace(/^maps\/[^/]+\//i, ""),
      qualified: `${stem}/${id}`,
      wanted: () => safeName(numbered.has(row.file) ? `${stem}-${id}` : id),
    };
  };
}

/**
 * Pairs equal ids. An id may move to another file, unless files number their own rows: then the
 * same number in another file is another thing.
 */
export function withEqualIds<Holder extends EditorId, Claimant extends EditorId>(
  holders: Holder[],
  claimants: Claimant[],
): [Holder, Claimant][] {
  const byId = new Map<string, Holder[]>();
  for (const holder of holders) if (holder.editorId) append(byId, plainId(holder.editorId), holder);
  const numbered = new Set([...filesThatShareIds(holders), ...filesThatShareIds(claimants)]);
  return claimants.flatMap((claimant): [Holder, Claimant][] => {
    const equals = byId.get(plainId(claimant.editorId ?? "")) ?? [];
    const mayMove = ({ idFile }: Holder): boolean =>
      !numbered.has(idFile) && !numbered.has(claimant.idFile);
    const holder = equals.find(({ idFile }) => idFile === claimant.idFile) ?? equals.find(mayMove);
    return holder ? [[holder, claimant]] : [];
  });
}

/** True when the editor's ids say that these are two things. */
export function haveOtherIds({ editorId: a }: EditorId, { editorId: b }: EditorId): boolean {
  return !!a && !!b && a !== b && plainId(a) !== plainId(b);
}

function filesThatShareIds(things: EditorId[]): Set<string | undefined> {
  const firstFiles = new Map<string, string>();
  const files = new Set<string | undefined>();
  for (const { editorId, idFile } of things) {
    if (!editorId || !idFile) continue;
    const first = firstFiles.get(plainId(editorId)) ?? idFile;
    firstFiles.set(plainId(editorId), first);
    if (first !== idFile) files.add(first).add(idFile);
  }
  return files;
}

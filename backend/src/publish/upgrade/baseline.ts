import { childId } from "@ggr/domain/ids";
import type { Tables } from "../../db/tables";
import { GuideFolder } from "../folder/guideFolder";
import { readText } from "../folder/text";
import type { StoredLedger } from "../identity/ledger";
import type { PageTraits } from "../identity/pageRules";
import { LIMITS } from "../limits";
import { editedFiles, isThisRecipe, type SourceStamp } from "../sourceStamp";
import type { Previous } from "../store/load";
import { LISTS } from "../store/rows";
import { PageSource, wasEdited } from "./pageEdits";
import { redrawnRow } from "./recordEdits";

type Rows = Previous["rows"];
type Page = Tables["pages"];

/** What a publish has read and drawn. */
export interface Drawn {
  gameId: string;
  folder: GuideFolder;
  ledger: StoredLedger;
  rows: Rows;
}

function byId<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * The last edition as this release would have drawn it, which is what a publish is compared with.
 * So a release that draws the same source differently makes no content update.
 */
export function baselineOf(previous: Previous, drawn: Drawn): Rows {
  const { stamp, rows } = previous;
  if (isThisRecipe(stamp)) {
    const asDrawn = (page: Page): Page => ({
      ...page,
      revision: stamp.redrawn?.[page.id] ?? page.revision,
    });
    return { ...rows, pages: rows.pages.map(asDrawn) };
  }
  // A folder of its own, as what is read here is no part of the new edition.
  const folder = new GuideFolder(drawn.folder.root);
  if (folder.fingerprint(stamp.sources) === stamp.fingerprint) return drawn.rows;

  const files = new Map([
    ...pageFiles(drawn.gameId, previous.ledger, stamp.sources),
    ...pageFiles(drawn.gameId, drawn.ledger, drawn.folder.filesRead()),
  ]);
  const edited = editedFiles(stamp, drawn.folder, folder);
  const ofPages = new Set(files.values());
  // Any other file, such as a picture, a table or the settings, may show anywhere.
  const only = edited?.every((file) => ofPages.has(file)) ? new Set(edited) : undefined;
  return {
    ...(only ? drawn.rows : redrawnRecords(rows, drawn.rows)),
    pages: redrawnPages(rows.pages, drawn.rows.pages, { folder, files, stamp, only }),
  };
}

/**
 * Gives each page that is as in the baseline the revision that players' read marks hold. Returns
 * what those pages were drawn as, where that differs, for the next publish to compare with.
 */
export function keepRevisions(
  pages: Page[],
  baseline: Page[],
  stored: Page[],
): Record<string, string> {
  const [unedited, published] = [byId(baseline), byId(stored)];
  const redrawn: Record<string, string> = {};
  for (const page of pages) {
    const held = published.get(page.id)?.revision ?? page.revision;
    if (held === page.revision || unedited.get(page.id)?.revision !== page.revision) continue;
    redrawn[page.id] = page.revision;
    page.revision = held;
  }
  return redrawn;
}

function redrawnRecords(before: Rows, after: Rows): Rows {
  const lists = LISTS.filter((table) => table !== "pages").map((table) => {
    const now = byId<{ id: string }>(after[table]);
    return [table, before[table].map((row) => redrawnRow(row, now.get(row.id) ?? row))];
  });
  return Object.fromEntries(lists) as Rows;
}

/** Each page's file, by its id. The ledger has its path from the pages folder. */
function pageFiles(gameId: string, ledger: StoredLedger, read: string[]): [string, string][] {
  const byEnding = new Map<string, string>();
  // The last to be set is the nearest to the top.
  for (const file of [...read].sort((a, b) => b.length - a.length)) {
    const parts = file.split("/");
    parts.forEach((_, index) => byEnding.set(parts.slice(index).join("/"), file));
  }
  return (ledger.scopes[`${gameId} pages`] ?? []).flatMap(({ name, traits, gone }) => {
    const { path } = traits as PageTraits;
    const file = byEnding.get(path) ?? byEnding.get(path.replace(/#[^#]*$/, ""));
    return file && !gone ? [[childId(gameId, name), file]] : [];
  });
}

interface Evidence {
  folder: GuideFolder;
  files: Map<string, string>;
  stamp: SourceStamp;
  /** When it is known that no other file was edited. */
  only: Set<string> | undefined;
}

/** Order and nesting are taken from the new pages, as no source says what they used to be. */
function redrawnPages(before: Page[], after: Page[], evidence: Evidence): Page[] {
  const { folder, files, stamp, only } = evidence;
  const warnedOf = new Set(stamp.warnings.map(({ file }) => file));
  const sources = new Map<string, PageSource>();
  const sourceOf = (file: string): PageSource => {
    const read = (): string => (folder.find(file) ? readText(folder, file, LIMITS.pageBytes) : "");
    if (!sources.has(file)) sources.set(file, new PageSource(file, read()));
    return sources.get(file)!;
  };
  /** Undefined for a page that no editor can have touched: a made-up one has no file. */
  const touchedFile = ({ id }: Page): string | undefined => {
    const file = files.get(id);
    return file !== undefined && (only?.has(file) ?? true) ? file : undefined;
  };

  const [old, present] = [byId(before), byId(after)];
  const kept = after.flatMap((page): Page[] => {
    const [was, file] = [old.get(page.id), touchedFile(page)];
    if (file === undefined || (was?.html === page.html && was.title === page.title)) return [page];
    if (!was) return [];
    const edited = wasEdited(was, page, sourceOf(file), warnedOf.has(file));
    return [edited ? { ...page, revision: stamp.redrawn?.[was.id] ?? was.revision } : page];
  });
  // One whose words are still in the folder is no page to this release, as a wiki's sidebar is not.
  const removed = before.filter((page) => {
    const file = present.has(page.id) ? undefined : touchedFile(page);
    return file !== undefined && !sourceOf(file).opens(page);
  });
  return [...kept, ...removed];
}

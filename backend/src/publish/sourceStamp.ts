import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { VERSION } from "../packageFiles";
import type { GuideFolder } from "./folder/guideFolder";
import type { Problem } from "./problems";
import type { PublishReport, Totals } from "./report";

/**
 * Raise it when the same folder would now publish differently. Every folder is then drawn again,
 * and upgrade/ tells that from an edit.
 */
export const RECIPE = `${VERSION}/5`;

const HASH_LENGTH = 10;

/** What a publish read, so that the next can tell without parsing anything that it has no work. */
export interface SourceStamp {
  recipe: string;
  /** Where the folder was on disk. */
  root: string;
  sources: string[];
  fingerprint: string;
  /** The start of each source's hash. Release 0.1.0 stored none. */
  hashes?: string[];
  /** By page: the revision that it was drawn with, where it keeps an earlier release's. */
  redrawn?: Record<string, string>;
  totals: Totals;
  warnings: Problem[];
}

export function stampOf(folder: GuideFolder, totals: Totals, warnings: Problem[]): SourceStamp {
  const sources = folder.filesRead();
  return {
    recipe: RECIPE,
    root: folder.root,
    sources,
    fingerprint: folder.fingerprint(sources),
    hashes: sources.map((file) => folder.hashOf(file).slice(0, HASH_LENGTH)),
    totals,
    warnings,
  };
}

export function isThisRecipe({ recipe }: SourceStamp): boolean {
  return recipe === RECIPE;
}

/** The files that differ from the stamp's, or that only `read` has. Undefined if it cannot say. */
export function editedFiles(
  { sources, hashes }: SourceStamp,
  read: GuideFolder,
  folder: GuideFolder,
): string[] | undefined {
  if (!hashes) return undefined;
  const stamped = new Map(sources.map((file, index) => [file, hashes[index]]));
  return [...new Set([...sources, ...read.filesRead()])].filter(
    (file) =>
      folder.find(file) !== file || folder.hashOf(file).slice(0, HASH_LENGTH) !== stamped.get(file),
  );
}

/** The report for a folder that is published exactly as it is now. */
export async function reportIfUnchanged(
  db: Db,
  folder: GuideFolder,
): Promise<PublishReport | undefined> {
  const games = await db
    .selectFrom("publications")
    .innerJoin("games", "games.id", "publications.gameId")
    .select(["receipt", "record"])
    .where("folderName", "=", folder.name)
    .where("listed", "=", 1)
    .execute();
  for (const game of games) {
    const { recipe, sources, fingerprint, totals, warnings } = fromJson(
      game.receipt,
    ) as SourceStamp;
    if (recipe !== RECIPE || fingerprint !== folder.fingerprint(sources)) continue;
    const guide = fromJson(game.record);
    return { outcome: "unchanged", guide, totals, changes: [], problems: warnings };
  }
  return undefined;
}

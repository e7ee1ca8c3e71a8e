import type { Change, Guide } from "@ggr/domain/content/guide";
import { dayOf } from "@ggr/domain/guides/articleCounts";
import type { Context } from "../context";
import { toJson } from "../db/json";
import { changesBetween, countBySubject } from "./changes";
import { ColumnNames } from "./folder/columnNames";
import type { GuideFolder } from "./folder/guideFolder";
import { readGuideSettings } from "./guideSettings";
import { Ledger } from "./identity/ledger";
import type { BuiltMap } from "./maps/readMaps";
import type { Hold } from "./media/hold";
import { Pictures } from "./media/pictures";
import { loadParsedFiles } from "./parsedFiles";
import { Abandoned, Fault, type Problems } from "./problems";
import { type Content, readContent } from "./readContent";
import { stampOf } from "./sourceStamp";
import type { PublishOptions, PublishReport, Totals } from "./report";
import { formerTicksAfter } from "./steps/sharedTicks";
import { floorMoves } from "./store/floorMoves";
import { loadPrevious, type Previous } from "./store/load";
import { gameRowOf, guideOf, rowsOf } from "./store/rows";
import { saveEdition } from "./store/save";
import { baselineOf, type Drawn, keepRevisions } from "./upgrade/baseline";

/**
 * Folder, then checked content with its ids, then changes, then media, then one transaction.
 * Media goes first because nothing points at it until the transaction commits. Returns undefined
 * when another publish of the same game got there first.
 */
export async function publishEdition(
  { db, media, now }: Context,
  folder: GuideFolder,
  problems: Problems,
  { dryRun, force, isPreview, takenIds, onProgress = () => {} }: PublishOptions,
  confirmMedia?: Hold["confirm"],
): Promise<PublishReport | undefined> {
  onProgress("reading");
  const settings = await readGuideSettings({ folder, problems });
  const { gameId } = settings;
  const rival = takenIds?.get(gameId);
  if (rival) {
    throw new Fault(
      settings.at("id"),
      `${rival} has the id "${gameId}" too. Give each its own "id".`,
    );
  }
  const previous = await loadPrevious(db, gameId);
  const ledger = new Ledger(previous?.ledger);
  const parsed = await loadParsedFiles(db, gameId, !force);
  const publishedHtml = new Map(previous?.rows.pages.map(({ id, html }) => [id, html]));
  const pictures = new Pictures({ folder, parsed }, problems);
  const columnNames = new ColumnNames(settings.value.columns);
  const build = { gameId, folder, problems, columnNames, ledger, pictures, parsed, publishedHtml };
  const content = await problems.attempt(() => readContent(build, settings));
  columnNames.warnOfUnused(problems, settings.at);
  if (dryRun || problems.failed) await pictures.verify(media);
  else await pictures.store(media, (done, total) => onProgress(`pictures ${done} of ${total}`));
  if (!content || problems.failed) throw new Abandoned();

  if (isPreview) content.maps.forEach(unlock);
  const { playthrough } = content;
  playthrough.formerTicks = formerTicksAfter(
    previous?.rows.playthroughs[0]?.record,
    playthrough,
    now(),
  );
  const rows = rowsOf(content);
  const storedLedger = ledger.toStored();
  const { changes, redrawn } = previous
    ? compareWith(previous, { gameId, folder, ledger: storedLedger, rows })
    : { changes: [], redrawn: {} };
  const today = dayOf(now());

  const guide = guideOf(
    content,
    freshness(previous?.guide, changes, settings.value.updated, now()),
    today,
  );
  const totals = totalsOf(content);
  if (!dryRun) {
    onProgress("saving");
    const publication = {
      gameId,
      folderName: folder.name,
      receipt: toJson({ ...stampOf(folder, totals, problems.list), redrawn }),
      ledger: toJson(storedLedger),
    };
    const moves = floorMoves(previous?.rows.maps ?? [], content.maps);
    const edition = { game: gameRowOf(content, guide, today), publication, rows, changes, moves };
    const isSaved = await saveEdition(db, edition, previous, async (transaction) => {
      await confirmMedia?.(transaction);
      await parsed.save(transaction, gameId);
    });
    if (!isSaved) return undefined;
  }
  const outcome = !previous ? "new" : changes.length > 0 ? "updated" : "refreshed";
  return { outcome, guide, totals, changes, problems: problems.list };
}

function unlock({ map }: BuiltMap): void {
  for (const part of [map, ...map.categories]) part.isExtra = false;
}

/** Pages that no editor has changed get back the revisions that they were published with. */
function compareWith(
  previous: Previous,
  drawn: Drawn,
): { changes: Change[]; redrawn: Record<string, string> } {
  const baseline = baselineOf(previous, drawn);
  const changes = changesBetween(baseline, drawn.rows);
  return { changes, redrawn: keepRevisions(drawn.rows.pages, baseline.pages, previous.rows.pages) };
}

function freshness(
  previous: Guide | undefined,
  changes: Change[],
  backdated: string | undefined,
  now: Date,
): Pick<Guide, "contentUpdatedAt" | "lastChange"> {
  if (!previous) {
    const at = Math.min(now.getTime(), backdated ? Date.parse(backdated) : Infinity);
    return { contentUpdatedAt: new Date(at).toISOString(), lastChange: [] };
  }
  const { contentUpdatedAt, lastChange } = previous;
  if (changes.length === 0) return { contentUpdatedAt, lastChange };
  // It moves forward even when the clock did not.
  const at = Math.max(now.getTime(), Date.parse(contentUpdatedAt) + 1);
  return { contentUpdatedAt: new Date(at).toISOString(), lastChange: countBySubject(changes) };
}

function totalsOf({ maps, articles }: Content): Totals {
  const count = (listOf: (map: BuiltMap) => unknown[]): number =>
    maps.reduce((total, map) => total + listOf(map).length, 0);
  return {
    markers: count(({ markers }) => markers),
    categories: count(({ map }) => map.categories),
    zones: count(({ shapes }) => shapes.zones),
    lines: count(({ shapes }) => shapes.lines),
    routes: count(({ shapes }) => shapes.routes),
    updates: articles.length,
  };
}

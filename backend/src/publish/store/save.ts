import type { Change } from "@ggr/domain/content/guide";
import type { CompiledQuery, Kysely } from "kysely";
import { raiseCatalogueRevision } from "../../db/catalogueRevision";
import type { Db } from "../../db/database";
import { toJson } from "../../db/json";
import type { Tables } from "../../db/tables";
import { batches } from "./batches";
import { type FloorMove, followingStatements } from "./floorMoves";
import type { Previous } from "./load";
import { endedRevisions } from "./pageHistory";
import { LISTS, type Rows } from "./rows";

export interface Edition {
  game: Tables["games"];
  publication: Omit<Tables["publications"], "serial">;
  rows: Rows;
  changes: Change[];
  moves: FloorMove[];
}

type AnyRow = Record<string, unknown>;
/** The statements below are the same for every table. */
type AnyDb = Kysely<Record<string, AnyRow>>;

/**
 * Replaces a game's content in one transaction, writing only the rows that differ. Returns false,
 * having written nothing, when another publish of the game came after `previous`.
 */
export async function saveEdition(
  db: Db,
  edition: Edition,
  previous: Previous | undefined,
  beforeWriting?: (transaction: Db) => Promise<void>,
): Promise<boolean> {
  // Compiled beforehand, as every other writer waits for as long as the transaction lasts.
  const statements = [...statementsFor(db, edition, previous)];
  return db.transaction().execute(async (transaction) => {
    // This comes first because its row lock makes publishes take turns on PostgreSQL.
    await raiseCatalogueRevision(transaction, [edition.game.id]);
    const current = await transaction
      .selectFrom("publications")
      .select("serial")
      .where("gameId", "=", edition.game.id)
      .executeTakeFirst();
    if (current?.serial !== previous?.serial) return false;
    await beforeWriting?.(transaction);
    for (const statement of statements) await transaction.executeQuery(statement);
    return true;
  });
}

function* statementsFor(
  db: Db,
  { game, publication, rows, changes, moves }: Edition,
  previous: Previous | undefined,
): Generator<CompiledQuery> {
  const tables = db as unknown as AnyDb;
  const gameId = game.id;
  const serial = (previous?.serial ?? 0) + 1;
  yield* upserts(tables, "games", "id", [game]);
  yield* upserts(tables, "publications", "gameId", [{ ...publication, serial }]);
  for (const table of LISTS) {
    const { goneIds, fresh } = differences(previous?.rows[table] ?? [], rows[table]);
    for (const ids of batches(goneIds))
      yield tables.deleteFrom(table).where("id", "in", ids).compile();
    yield* upserts(tables, table, "id", fresh);
  }
  for (const ended of batches(endedRevisions(previous?.rows.pages ?? [], rows.pages, serial))) {
    yield db
      .insertInto("pageHistory")
      .values(ended)
      .onConflict((conflict) =>
        conflict.columns(["pageId", "revision"]).doUpdateSet({ endedIn: serial }),
      )
      .compile();
  }
  yield db.deleteFrom("pageMentions").where("gameId", "=", gameId).compile();
  for (const mentions of batches(rows.pageMentions)) {
    yield db.insertInto("pageMentions").values(mentions).compile();
  }
  for (const move of moves) yield* followingStatements(db, move);
  if (changes.length > 0) {
    const update = { gameId, at: game.contentUpdatedAt, changes: toJson(changes) };
    yield db.insertInto("contentUpdates").values(update).compile();
  }
}

function differences(
  before: { id: string }[],
  after: { id: string }[],
): { goneIds: string[]; fresh: AnyRow[] } {
  const old = new Map<string, AnyRow>(before.map((row) => [row.id, row]));
  const fresh = after.filter((row: AnyRow & { id: string }) => {
    const was = old.get(row.id);
    old.delete(row.id);
    return !was || Object.keys(row).some((column) => row[column] !== was[column]);
  });
  return { goneIds: [...old.keys()], fresh };
}

function* upserts(db: AnyDb, table: string, key: string, rows: AnyRow[]): Generator<CompiledQuery> {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== key);
  for (const batch of batches(rows)) {
    yield db
      .insertInto(table)
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .column(key)
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(columns.map((column) => [column, ref(`excluded.${column}`)])),
          ),
      )
      .compile();
  }
}

import type { Guide } from "@ggr/domain/content/guide";
import type { Db } from "../../db/database";
import { fromJson } from "../../db/json";
import { OperatorError } from "../../settings";
import { LEDGER_VERSION, type StoredLedger } from "../identity/ledger";
import type { SourceStamp } from "../sourceStamp";
import { LISTS, type Rows } from "./rows";

/** What the last publish of a game left. */
export interface Previous {
  guide: Guide;
  serial: number;
  ledger: StoredLedger;
  stamp: SourceStamp;
  rows: Omit<Rows, "pageMentions">;
}

/** The serial is read first, so a publish that lands during the other reads is noticed later. */
export async function loadPrevious(db: Db, gameId: string): Promise<Previous | undefined> {
  const game = await db
    .selectFrom("publications")
    .innerJoin("games", "games.id", "publications.gameId")
    .select(["record", "serial", "ledger", "receipt"])
    .where("gameId", "=", gameId)
    .executeTakeFirst();
  if (!game) return undefined;
  const ledger = fromJson(game.ledger) as StoredLedger;
  if (ledger.version !== LEDGER_VERSION) {
    throw new OperatorError(`${gameId} was published by a newer release. Upgrade to publish it.`);
  }

  const rows: Record<string, unknown[]> = {};
  for (const table of LISTS) {
    const query =
      table === "markers"
        ? db
            .selectFrom("markers")
            .selectAll()
            .where("mapId", "in", db.selectFrom("maps").select("id").where("gameId", "=", gameId))
        : db.selectFrom(table).selectAll().where("gameId", "=", gameId).orderBy("position");
    rows[table] = await query.execute();
  }
  const stamp = fromJson(game.receipt) as SourceStamp;
  return { guide: fromJson(game.record), serial: game.serial, ledger, stamp, rows: rows as Rows };
}

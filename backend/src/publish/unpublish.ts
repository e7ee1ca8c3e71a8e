import { raiseCatalogueRevision } from "../db/catalogueRevision";
import type { Db } from "../db/database";

/** Hides a game and keeps its rows and ids. False when no game has that id. */
export function unpublishGame(db: Db, id: string): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    await raiseCatalogueRevision(transaction, [id]);
    const { numUpdatedRows } = await transaction
      .updateTable("games")
      .set({ listed: 0 })
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  });
}

import type { Guide } from "@ggr/domain/content/guide";
import type { Db } from "../db/database";
import { fromJson } from "../db/json";
import { notFound } from "../http/refusal";

/** Refuses with 404 when the game is unknown or unpublished. */
export async function getGuide(db: Db, id: string): Promise<Guide> {
  const row = await db
    .selectFrom("games")
    .select("record")
    .where("id", "=", id)
    .where("listed", "=", 1)
    .executeTakeFirst();
  if (!row) throw notFound("guide");
  return fromJson(row.record);
}

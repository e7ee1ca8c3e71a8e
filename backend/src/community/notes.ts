import type { Note } from "@ggr/domain/api/community";
import { asMember } from "../accounts/users";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { notFound, Refusal } from "../http/refusal";
import { getMap } from "../maps/service";
import { refusePast } from "./quota";

const MOST_ON_A_MAP = 2000;
const NOTE_ID = /^[\w-]{1,64}$/;

export async function listNotes(db: Db, userId: string, mapId: string): Promise<Note[]> {
  await getMap(db, mapId);
  return db
    .selectFrom("notes")
    .selectAll()
    .where((row) => row.and({ userId, mapId }))
    .orderBy("id")
    .execute();
}

/** A note's key includes its author, so no id can reach another member's note. */
export async function saveNote(
  { db, now }: Context,
  userId: string,
  note: Omit<Note, "updatedAt">,
): Promise<void> {
  const { id, mapId, floorId } = note;
  if (!NOTE_ID.test(id)) {
    throw new Refusal(400, "invalid", "A note's id is up to 64 letters, digits and dashes.");
  }
  if (!(await getMap(db, mapId)).floors.some((floor) => floor.id === floorId))
    throw notFound("floor");
  const row = { ...note, userId, updatedAt: now().toISOString() };
  await asMember(db, userId, async (db) => {
    await db
      .insertInto("notes")
      .values(row)
      .onConflict((conflict) => conflict.columns(["userId", "mapId", "id"]).doUpdateSet(row))
      .execute();
    await refusePast(
      MOST_ON_A_MAP,
      db.selectFrom("notes").where((row) => row.and({ userId, mapId })),
      `A map holds ${MOST_ON_A_MAP} of your notes. Delete one first.`,
    );
  });
}

export async function deleteNote(db: Db, userId: string, mapId: string, id: string): Promise<void> {
  await db
    .deleteFrom("notes")
    .where((row) => row.and({ userId, mapId, id }))
    .execute();
}

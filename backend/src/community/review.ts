import type { Verdicts } from "@ggr/domain/api/community";
import { gameOf, nameOf } from "@ggr/domain/ids";
import type { Mailer } from "../accounts/mailer";
import { raiseCatalogueRevision } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import type { Tables } from "../db/tables";
import { toMarker } from "../maps/submittedMarkers";
import { discardUpload, showToEveryone } from "../uploads/service";
import { keyOf, whyUnchanged } from "./submissions";

type Row = Tables["submissions"];

/** What the author is told of a marker that is turned down, by the state that it was in. */
const TURNED_DOWN = { pending: "was not added to", approved: "was taken off" };
const VERDICTS_AT_ONCE = 200;

/** Of two reviewers with the same marker open, only the first decides. */
async function decide(
  db: Db,
  markerId: string,
  from: Row["status"],
  verdict: Pick<Row, "status" | "rejectReason">,
): Promise<Row> {
  const decided = await db
    .updateTable("submissions")
    .set({ ...verdict, isNews: 1 })
    .where((row) => row.and({ ...keyOf(markerId), status: from }))
    .returningAll()
    .executeTakeFirst();
  if (!decided) throw await whyUnchanged(db, markerId);
  if ([from, verdict.status].includes("approved"))
    await raiseCatalogueRevision(db, [gameOf(markerId)]);
  return decided;
}

export function approveMarker(db: Db, markerId: string): Promise<void> {
  return db.transaction().execute(async (db) => {
    const row = await decide(db, markerId, "pending", { status: "approved", rejectReason: null });
    if (row.imageUrl) await showToEveryone(db, row.imageUrl);
  });
}

/** Rejects a pending marker, or takes an approved one off its map. */
export async function rejectMarker(
  db: Db,
  mail: Mailer | null,
  markerId: string,
  from: keyof typeof TURNED_DOWN,
  reason: string,
): Promise<void> {
  const { authorId, title } = await db.transaction().execute(async (db) => {
    const row = await decide(db, markerId, from, { status: "rejected", rejectReason: reason });
    if (row.imageUrl) await discardUpload(db, row.imageUrl);
    await db.updateTable("submissions").set({ imageUrl: null }).where("id", "=", row.id).execute();
    return row;
  });
  const author = await db
    .selectFrom("users")
    .select("email")
    .where("id", "=", authorId)
    .executeTakeFirst();
  if (!mail || !author?.email) return;
  // The reason is in the author's list whatever becomes of the e-mail, so nobody waits for it.
  const text = `Your marker "${title}" ${TURNED_DOWN[from]} the map.\n\nReason: ${reason}\n`;
  mail(author.email, `Your marker ${TURNED_DOWN[from]} the map`, text).catch(() => {});
}

export async function unseenVerdicts(db: Db, authorId: string): Promise<Verdicts> {
  const own = db.selectFrom("submissions").selectAll().where("authorId", "=", authorId);
  const waiting = await own.where("status", "=", "pending").limit(1).executeTakeFirst();
  const decided = await own.where("isNews", "=", 1).orderBy("id").limit(VERDICTS_AT_ONCE).execute();
  return { items: decided.map(toMarker), moreToCome: !!waiting };
}

export async function markVerdictsSeen(
  db: Db,
  authorId: string,
  markerIds: string[],
): Promise<void> {
  await db
    .updateTable("submissions")
    .set({ isNews: 0 })
    .where("authorId", "=", authorId)
    .where("id", "in", markerIds.map(nameOf))
    .execute();
}

import { gameOf, nameOf, ownerOf } from "@ggr/domain/ids";
import type { Mailer } from "../accounts/mailer";
import { raiseCatalogueRevision } from "../db/catalogueRevision";
import type { Db } from "../db/database";
import type { Tables } from "../db/tables";
import { notFound, Refusal } from "../http/refusal";
import { discardUpload, showToEveryone } from "../uploads/service";

type Row = Tables["submissions"];

/** Of two reviewers with the same marker open, only the first decides. */
async function decide(
  db: Db,
  markerId: string,
  verdict: Pick<Row, "status" | "rejectReason">,
): Promise<Row> {
  const key = { id: nameOf(markerId), mapId: ownerOf(markerId) };
  const decided = await db
    .updateTable("submissions")
    .set(verdict)
    .where((row) => row.and({ ...key, status: "pending" }))
    .returningAll()
    .executeTakeFirst();
  if (decided) return decided;
  const known = await db
    .selectFrom("submissions")
    .select("status")
    .where((row) => row.and(key))
    .executeTakeFirst();
  if (!known) throw notFound("marker");
  throw new Refusal(409, "already_reviewed", `This marker is already ${known.status}.`);
}

export function approveMarker(db: Db, markerId: string): Promise<void> {
  return db.transaction().execute(async (db) => {
    const { imageUrl } = await decide(db, markerId, { status: "approved", rejectReason: null });
    if (imageUrl) await showToEveryone(db, imageUrl);
    await raiseCatalogueRevision(db, [gameOf(markerId)]);
  });
}

export async function rejectMarker(
  db: Db,
  mail: Mailer | null,
  markerId: string,
  reason: string,
): Promise<void> {
  const { authorId, title } = await db.transaction().execute(async (db) => {
    const row = await decide(db, markerId, { status: "rejected", rejectReason: reason });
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
  const text = `Your marker "${title}" was not added to the map.\n\nReason: ${reason}\n`;
  mail(author.email, "Your marker was not added", text).catch(() => {});
}

import { randomUUID } from "node:crypto";
import { UPLOAD_PATH } from "@ggr/domain/accounts/photos";
import type { Viewer } from "../http/viewer";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { notFound, Refusal } from "../http/refusal";

const DRAFT_LIFE_MS = 86_400_000;

function idOf(url: string): string {
  return url.startsWith(UPLOAD_PATH) ? url.slice(UPLOAD_PATH.length) : "";
}

function keyOf(id: string): string {
  return `uploads/${id}.webp`;
}

/** Gives the picture's address. It is deleted after a day unless `attachUpload` is called. */
export async function storeUpload(context: Context, userId: string, webp: Buffer): Promise<string> {
  const id = randomUUID();
  // The row goes first, so that no file is ever left without one to sweep it by.
  await context.db
    .insertInto("uploads")
    .values({ id, userId, audience: "draft", createdAt: context.now().toISOString() })
    .execute();
  await context.media.put(keyOf(id), webp);
  return UPLOAD_PATH + id;
}

/** Keeps a member's fresh upload for one record. Refuses any other address. */
export async function attachUpload(
  db: Db,
  userId: string,
  url: string,
  audience: "owner" | "staff",
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable("uploads")
    .set({ audience })
    .where((row) => row.and({ id: idOf(url), userId, audience: "draft" }))
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw new Refusal(400, "no_upload", "Choose the picture again.");
}

export async function showToEveryone(db: Db, url: string): Promise<void> {
  await db
    .updateTable("uploads")
    .set({ audience: "everyone" })
    .where("id", "=", idOf(url))
    .execute();
}

/** Hides it at once; the next sweep deletes its file. Safe inside a transaction. */
export async function discardUpload(db: Db, url: string): Promise<void> {
  await db.updateTable("uploads").set({ userId: null }).where("id", "=", idOf(url)).execute();
}

/** The media key of an upload that this viewer may see. */
export async function findUpload(db: Db, viewer: Viewer | null, id: string): Promise<string> {
  const row = await db
    .selectFrom("uploads")
    .select(["userId", "audience"])
    .where("id", "=", id)
    .where("userId", "is not", null)
    .executeTakeFirst();
  const allowed =
    row &&
    (row.audience === "everyone" ||
      row.userId === viewer?.id ||
      (row.audience === "staff" && viewer?.role === "staff"));
  if (!allowed) throw notFound("picture");
  return keyOf(id);
}

/** Deletes the files of discarded uploads, abandoned drafts and deleted accounts. */
export async function sweepUploads({ db, media, now }: Context): Promise<void> {
  await db
    .updateTable("uploads")
    .set({ userId: null })
    .where("audience", "=", "draft")
    .where("createdAt", "<", new Date(now().getTime() - DRAFT_LIFE_MS).toISOString())
    .execute();
  const unowned = await db.selectFrom("uploads").select("id").where("userId", "is", null).execute();
  for (const { id } of unowned) {
    await media.delete(keyOf(id));
    await db.deleteFrom("uploads").where("id", "=", id).execute();
  }
}

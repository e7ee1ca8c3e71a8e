import type { Comment, ReportedComment } from "@ggr/domain/api/community";
import { asMember } from "../accounts/users";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { timedId } from "../db/timedId";
import { notFound, Refusal } from "../http/refusal";
import { type Listed, pageOfStored, type Paging } from "../listing/paging";

/** A player whose call timed out sends the same text again. */
const RESEND_WINDOW_MS = 120_000;

/** Comments that are not hidden, on pages that are published. */
function shown(db: Db) {
  return db
    .selectFrom("comments")
    .innerJoin("pages", "pages.id", "comments.pageId")
    .innerJoin("games", "games.id", "pages.gameId")
    .leftJoin("users", "users.id", "comments.userId")
    .select([
      "comments.id",
      "pageId",
      "userId",
      "displayName",
      "comments.text",
      "comments.createdAt",
    ])
    .where("listed", "=", 1)
    .where("hidden", "=", 0);
}

async function findComment(db: Db, id: string): Promise<Comment> {
  const comment = await shown(db).where("comments.id", "=", id).executeTakeFirst();
  if (!comment) throw notFound("comment");
  return comment;
}

/** Refuses with 404 when the page is not published. */
async function titleOfPage(db: Db, pageId: string): Promise<string> {
  const page = await db
    .selectFrom("pages")
    .innerJoin("games", "games.id", "pages.gameId")
    .select("pages.title")
    .where("pages.id", "=", pageId)
    .where("listed", "=", 1)
    .executeTakeFirst();
  if (!page) throw notFound("page");
  return page.title;
}

export async function listComments(
  db: Db,
  pageId: string,
  paging: Paging,
): Promise<Listed<Comment> & { pageTitle: string }> {
  const pageTitle = await titleOfPage(db, pageId);
  const thread = await pageOfStored(paging, {
    order: "comments",
    rowsAfter: (id, count) =>
      shown(db)
        .where("pageId", "=", pageId)
        .$if(id !== "", (query) => query.where("comments.id", "<", id))
        .orderBy("comments.id", "desc")
        .limit(count)
        .execute(),
    placeOf: ({ id }) => id,
  });
  return { ...thread, pageTitle };
}

export function addComment(
  { db, now }: Context,
  userId: string,
  pageId: string,
  text: string,
): Promise<Comment> {
  return asMember(db, userId, async (db) => {
    await titleOfPage(db, pageId);
    const time = now();
    const sentBefore = await shown(db)
      .where((row) => row.and({ userId, pageId, "comments.text": text }))
      .where("comments.createdAt", ">", new Date(time.getTime() - RESEND_WINDOW_MS).toISOString())
      .executeTakeFirst();
    if (sentBefore) return sentBefore;
    const id = timedId(time);
    await db
      .insertInto("comments")
      .values({ id, pageId, userId, text, hidden: 0, createdAt: time.toISOString() })
      .execute();
    return findComment(db, id);
  });
}

export async function deleteComment(db: Db, userId: string, id: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom("comments")
    .where((row) => row.and({ id, userId }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows) return;
  await findComment(db, id);
  throw new Refusal(403, "not_yours", "You can delete only your own comments.");
}

export async function reportComment(db: Db, userId: string, commentId: string): Promise<void> {
  await findComment(db, commentId);
  await db
    .insertInto("commentReports")
    .values({ commentId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listReported(db: Db, paging: Paging): Promise<Listed<ReportedComment>> {
  return pageOfStored(paging, {
    order: "reported",
    rowsAfter(id, count) {
      const reports = db
        .selectFrom("commentReports")
        .select(({ fn }) => ["commentId", fn.countAll<number>().as("reportCount")])
        .where("commentId", ">", id)
        .groupBy("commentId");
      return shown(db)
        .innerJoin(reports.as("reports"), "reports.commentId", "comments.id")
        .select(["pages.title as pageTitle", "reportCount"])
        .orderBy("commentId")
        .limit(count)
        .execute();
    },
    placeOf: ({ id }) => id,
  });
}

/** A hidden comment keeps its reports, so that showing it again puts it back in the queue. */
export function judgeComment(db: Db, id: string, hidden: boolean): Promise<void> {
  return db.transaction().execute(async (db) => {
    const before = await db
      .selectFrom("comments")
      .select("hidden")
      .where("id", "=", id)
      .executeTakeFirst();
    if (!before) throw notFound("comment");
    await db
      .updateTable("comments")
      .set({ hidden: Number(hidden) })
      .where("id", "=", id)
      .execute();
    if (hidden || before.hidden) return;
    await db.deleteFrom("commentReports").where("commentId", "=", id).execute();
  });
}

import { createHash, randomBytes } from "node:crypto";
import type { Context } from "../context";
import type { Db } from "../db/database";
import type { Viewer } from "../http/viewer";

const DAY_MS = 86_400_000;
/** A session that is not used for this long ends. */
const IDLE_MS = 90 * DAY_MS;

export function sha256(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}

/** Returns the token; only its hash is stored. */
export async function startSession({ db, now }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({
      tokenHash: sha256(token),
      userId,
      createdAt: now().toISOString(),
      usedAt: now().getTime(),
    })
    .execute();
  return token;
}

export async function findViewer({ db, now }: Context, token: string): Promise<Viewer | null> {
  const [tokenHash, time] = [sha256(token), now().getTime()];
  const found = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "users.role", "usedAt"])
    .where("tokenHash", "=", tokenHash)
    .where("usedAt", ">", time - IDLE_MS)
    .executeTakeFirst();
  if (!found) return null;
  if (found.usedAt < time - DAY_MS) {
    // Not awaited, so that a read never waits for a publish to free the database.
    const use = db.updateTable("sessions").set({ usedAt: time }).where("tokenHash", "=", tokenHash);
    use.execute().catch(console.error);
  }
  return { id: found.id, role: found.role };
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", sha256(token)).execute();
}

/** Ends a member's sessions on every device, but for the one with the `kept` token. */
export async function endSessionsOf(db: Db, userId: string, kept = ""): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("tokenHash", "!=", sha256(kept))
    .execute();
}

export async function forgetIdleSessions({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("usedAt", "<=", now().getTime() - IDLE_MS)
    .execute();
}

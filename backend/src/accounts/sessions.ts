import { createHash, randomBytes } from "node:crypto";
import type { Context } from "../context";
import type { Viewer } from "../http/viewer";

export function sha256(text: string): string {
  return createHash("sha256").update(text).digest("hex");
}

/** Returns the token; only its hash is stored. */
export async function startSession({ db, now }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ tokenHash: sha256(token), userId, createdAt: now().toISOString() })
    .execute();
  return token;
}

export async function findViewer({ db }: Context, token: string): Promise<Viewer | null> {
  const viewer = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "users.role"])
    .where("tokenHash", "=", sha256(token))
    .executeTakeFirst();
  return viewer ?? null;
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", sha256(token)).execute();
}

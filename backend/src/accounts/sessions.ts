import { createHash, randomBytes } from "node:crypto";
import type { Context } from "../context";

/** The signed-in member behind a request. */
export interface Viewer {
  id: string;
  role: "user" | "staff";
}

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

/** Returns the token; only its hash is stored. */
export async function startSession({ db, now }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashToken(token), userId, createdAt: now().toISOString() })
    .execute();
  return token;
}

export async function findViewer({ db }: Context, token: string): Promise<Viewer | null> {
  const viewer = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "users.role"])
    .where("tokenHash", "=", hashToken(token))
    .executeTakeFirst();
  return viewer ?? null;
}

import { randomInt, randomUUID } from "node:crypto";
import type { NewSession } from "@ggr/domain/api/accounts";
import type { Insertable } from "kysely";
import type { Context } from "../context";
import type { Db } from "../db/database";
import type { Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { startSession } from "./sessions";

/** The default name says nothing of the address, because other players see it. */
export function newUser(
  now: Date,
  email: string | null,
  displayName = `Player ${randomInt(1000, 10_000)}`,
): Insertable<Tables["users"]> {
  return { id: randomUUID(), email, displayName, role: "user", createdAt: now.toISOString() };
}

export async function signIn(context: Context, userId: string): Promise<NewSession> {
  const { role } = await context.db
    .selectFrom("users")
    .select("role")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return { token: await startSession(context, userId), userId, role };
}

/** Runs a job in a transaction that takes turns with the member's other ones. */
export function asMember<Result>(
  db: Db,
  userId: string,
  job: (db: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    // An update that changes nothing is the row lock that both databases have.
    const { numUpdatedRows } = await transaction
      .updateTable("users")
      .set((row) => ({ createdAt: row.ref("createdAt") }))
      .where("id", "=", userId)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw new Refusal(401, "sign_in_required", "Sign in to do this.");
    return job(transaction);
  });
}

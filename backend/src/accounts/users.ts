import { randomInt, randomUUID } from "node:crypto";
import type { NewSession } from "@ggr/domain/api/accounts";
import type { Insertable } from "kysely";
import type { Context } from "../context";
import type { Tables } from "../db/tables";
import { startSession } from "./sessions";

/** The default name says nothing of the address, because other players see it. */
export function newUser(
  now: Date,
  email: string | null,
  displayName = `Player ${randomInt(1000, 10_000)}`,
): Insertable<Tables["users"]> {
  return { id: randomUUID(), email, displayName, role: "user", createdAt: now.toISOString() };
}

/** The id of the account with this proved address, made if there is none. */
export async function userWithEmail({ db, now }: Context, email: string): Promise<string> {
  const { id } = await db
    .insertInto("users")
    .values(newUser(now(), email))
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function signIn(context: Context, userId: string): Promise<NewSession> {
  const { role } = await context.db
    .selectFrom("users")
    .select("role")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return { token: await startSession(context, userId), userId, role };
}

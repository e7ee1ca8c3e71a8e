import type { NamedProfileInput } from "@ggr/domain/accounts/inputs";
import type { Account } from "@ggr/domain/api/accounts";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { toJson } from "../db/json";
import { disownSubmissions } from "../maps/submittedMarkers";
import { sweepUploads } from "../uploads/service";
import { revokeTokens } from "./appleTokens";
import { identitiesOf } from "./methods";
import type { Providers } from "./providers";
import { asMember } from "./users";

export async function getAccount(db: Db, userId: string): Promise<Account> {
  const user = await db
    .selectFrom("users")
    .select(["id", "displayName", "role", "email"])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  const identities = await identitiesOf(db, userId);
  return {
    ...user,
    providers: identities.map(({ provider, email }) => ({ name: provider, email })),
  };
}

export async function changeAccount(
  db: Db,
  userId: string,
  changes: Partial<NamedProfileInput>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const platforms = changes.platforms && toJson([...new Set(changes.platforms)]);
  await db
    .updateTable("users")
    .set({ ...changes, platforms })
    .where("id", "=", userId)
    .execute();
}

/** Every row that the member owns goes with their own, by the tables' foreign keys. */
export async function deleteAccount(
  context: Context,
  providers: Providers,
  userId: string,
): Promise<void> {
  const identities = await asMember(context.db, userId, async (db) => {
    const linked = await identitiesOf(db, userId);
    await disownSubmissions(db, userId);
    await db.deleteFrom("users").where("id", "=", userId).execute();
    return linked;
  });
  await revokeTokens(providers.apple, identities);
  // The account is gone either way, and the hourly sweep tries again.
  await sweepUploads(context).catch(console.error);
}

import { NameInput } from "@ggr/domain/accounts/inputs";
import type { Context } from "../context";
import type { Db } from "../db/database";
import type { Tables } from "../db/tables";
import { notFound, Refusal } from "../http/refusal";
import type { Verified } from "./idTokens";
import { endSessionsOf } from "./sessions";
import { asMember, newUser } from "./users";

type Identity = Verified["identity"];

const PROVIDER_NAMES = { apple: "Apple", google: "Google" };

async function holderOfEmail(db: Db, email: string): Promise<string | undefined> {
  const user = await db
    .selectFrom("users")
    .select("id")
    .where("email", "=", email)
    .executeTakeFirst();
  return user?.id;
}

/** Notes what a returning identity brought, and gives its account's id. */
async function holderOfIdentity(db: Db, identity: Identity): Promise<string | undefined> {
  const { provider, subject, email, clientId, refreshToken } = identity;
  const known = await db
    .updateTable("identities")
    .set({ subject, ...(email && { email }), ...(refreshToken && { clientId, refreshToken }) })
    .where((row) => row.and({ provider, subject }))
    .returning("userId")
    .executeTakeFirst();
  return known?.userId;
}

export async function linkIdentity(db: Db, userId: string, identity: Identity): Promise<void> {
  await db
    .insertInto("identities")
    .values({ ...identity, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const holder = await holderOfIdentity(db, identity);
  if (holder === userId) return;
  const message = holder
    ? "That sign-in already opens another account."
    : "Your account is linked to a different one from this provider. Remove that one first.";
  throw new Refusal(409, "already_linked", message);
}

/**
 * Refuses a second account for an address that a provider's identity already has, as two could
 * never be joined. Only those who have just proved the address learn of it.
 */
async function pointToExisting(db: Db, email: string, usable: string[]): Promise<void> {
  const identities = await db
    .selectFrom("identities")
    .select("provider")
    .where("email", "=", email)
    .execute();
  const known = identities.find(({ provider }) => usable.includes(provider));
  if (!known) return;
  throw new Refusal(
    409,
    "other_method",
    `This address already has an account. Sign in with ${PROVIDER_NAMES[known.provider]}, ` +
      "and then add this way to sign in under Account & Security.",
  );
}

/** The id of the account with this proved address, made if there is none. */
export async function userWithEmail(
  { db, now }: Context,
  email: string,
  offered: string[],
): Promise<string> {
  if (!(await holderOfEmail(db, email))) await pointToExisting(db, email, offered);
  const { id } = await db
    .insertInto("users")
    .values(newUser(now(), email))
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

/** The id of the account that a provider's identity opens, made if there is none. */
export function userWithIdentity(
  { db, now }: Context,
  { identity, vouched, name }: Verified,
  offered: string[],
): Promise<string> {
  return db.transaction().execute(async (db) => {
    const returning = await holderOfIdentity(db, identity);
    if (returning) return returning;
    let userId = identity.email ? await holderOfEmail(db, identity.email) : undefined;
    if (userId && !vouched) {
      throw new Refusal(
        409,
        "code_needed",
        "Sign in with an e-mail code first. You can then link this in Account & Security.",
      );
    }
    if (!userId) {
      const others = offered.filter((method) => method !== identity.provider);
      if (identity.email) await pointToExisting(db, identity.email, others);
      const { displayName } = NameInput.safeParse({ displayName: name }).data ?? {};
      const user = newUser(now(), vouched ? identity.email : null, displayName);
      await db.insertInto("users").values(user).execute();
      userId = user.id;
    }
    await linkIdentity(db, userId, identity);
    return userId;
  });
}

async function emailOf(db: Db, userId: string): Promise<string | null> {
  const user = db.selectFrom("users").select("email").where("id", "=", userId);
  return (await user.executeTakeFirstOrThrow()).email;
}

/**
 * Call it once a code has proved the address, so that the refusal tells only its owner. Whoever
 * signed in through the old address is signed out: only the caller's `token` is kept.
 */
export function setEmail(db: Db, userId: string, email: string, token: string): Promise<void> {
  return asMember(db, userId, async (db) => {
    if (((await holderOfEmail(db, email)) ?? userId) !== userId) {
      throw new Refusal(409, "already_linked", "That address already opens another account.");
    }
    if (((await emailOf(db, userId)) ?? email) !== email) await endSessionsOf(db, userId, token);
    await db.updateTable("users").set({ email }).where("id", "=", userId).execute();
  });
}

export function identitiesOf(db: Db, userId: string): Promise<Tables["identities"][]> {
  return db
    .selectFrom("identities")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("provider")
    .execute();
}

/**
 * A method that the server no longer offers is no way back in. Ends every session but the caller's
 * `token`, and gives the identities removed.
 */
export function removeMethod(
  db: Db,
  userId: string,
  name: string,
  offered: string[],
  token: string,
): Promise<Identity[]> {
  return asMember(db, userId, async (db) => {
    const linked: string[] = (await identitiesOf(db, userId)).map(({ provider }) => provider);
    if (await emailOf(db, userId)) linked.push("email");
    if (!linked.includes(name)) throw notFound("sign-in method");
    if (!linked.some((other) => other !== name && offered.includes(other))) {
      throw new Refusal(409, "last_method", "This is your only way to sign in. Add another first.");
    }
    await endSessionsOf(db, userId, token);
    if (name === "email") {
      await db.updateTable("users").set({ email: null }).where("id", "=", userId).execute();
      return [];
    }
    return db
      .deleteFrom("identities")
      .where((row) => row.and({ userId, provider: name as Identity["provider"] }))
      .returningAll()
      .execute();
  });
}

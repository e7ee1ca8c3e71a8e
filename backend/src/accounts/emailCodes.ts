import { randomInt, randomUUID, scrypt } from "node:crypto";
import { CODE_LENGTH, type CodeInput } from "@ggr/domain/accounts/inputs";
import type { Context } from "../context";
import { spend } from "../http/rateLimit";
import { Refusal } from "../http/refusal";
import type { Mailer } from "./mailer";
import { sha256 } from "./sessions";

const LIFE_MINUTES = 10;
const MOST_TRIES = 5;

/** A slow hash, because there are only a million codes to try against a copy of the table. */
function hashCode(code: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) =>
    scrypt(code, salt, 32, (error, key) => (error ? reject(error) : resolve(key.toString("hex")))),
  );
}

/** Never looks at accounts, so neither its answer nor its timing says who has one. */
export async function issueCode(
  context: Context,
  mail: Mailer | null,
  email: string,
): Promise<void> {
  await spend(context, `codes an hour ${email}`, { max: 10, perSeconds: 3600 });
  await spend(context, `codes a day ${email}`, { max: 30, perSeconds: 86_400 });
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const salt = randomUUID();
  const fresh = {
    salt,
    codeHash: await hashCode(code, salt),
    tries: 0,
    endsAt: context.now().getTime() + LIFE_MINUTES * 60_000,
  };
  // Sent before it is stored, so that a failure leaves the code that was delivered earlier working.
  await mail?.(
    email,
    "Your Game Guide Reader code",
    `Your code is ${code}\n\nIt works once, for ${LIFE_MINUTES} minutes. ` +
      "If you did not ask for it, you can ignore this message.\n",
  );
  await context.db
    .insertInto("emailCodes")
    .values({ emailHash: sha256(email), ...fresh })
    .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(fresh))
    .execute();
  if (context.demo) console.log(`Sign-in code for ${email}: ${code}`);
}

/** Resolves only for the newest code sent to that address, and only once. */
export async function redeemCode({ db, now }: Context, { email, code }: CodeInput): Promise<void> {
  // The try is counted before the code is compared, so that parallel guesses gain nothing.
  const live = await db
    .updateTable("emailCodes")
    .set((column) => ({ tries: column("tries", "+", 1) }))
    .where("emailHash", "=", sha256(email))
    .where("tries", "<", MOST_TRIES)
    .where("endsAt", ">", now().getTime())
    .returning(["emailHash", "salt"])
    .executeTakeFirst();
  if (!live) throw new Refusal(400, "code_ended", "That code no longer works. Ask for a new one.");
  const { numDeletedRows } = await db
    .deleteFrom("emailCodes")
    .where("emailHash", "=", live.emailHash)
    .where("codeHash", "=", await hashCode(code, live.salt))
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) {
    throw new Refusal(400, "code_wrong", "That code is not right. Use the newest one we sent.");
  }
}

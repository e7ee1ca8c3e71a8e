import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { Context } from "../../context";
import { checkpoint } from "../../db/checkpoint";
import type { Db } from "../../db/database";
import type { Tables } from "../../db/tables";
import type { MediaStore } from "../../media/mediaStore";

type Purpose = Tables["mediaHolds"]["purpose"];

/** A killed command's hold ends by itself after this long. */
const LASTS_MS = 30_000;
const RENEW_MS = 5000;
const RETRY_MS = 200;

/** The process stood still for so long that the other kind of command went ahead. */
export class HoldLost extends Error {}

export interface Hold {
  /** Refuses to write or delete once the hold is lost. */
  media: MediaStore;
  /** Throws `HoldLost`. In a transaction, it keeps the hold until that ends. */
  confirm(db: Db): Promise<void>;
}

/**
 * Keeps publishing and pruning apart, across processes and machines: a publish relies on media that
 * nothing names until it commits. Publishes share the store with each other.
 */
export async function holdingMedia<Result>(
  { db, media }: Pick<Context, "db" | "media">,
  purpose: Purpose,
  onWait: () => void,
  work: (hold: Hold) => Promise<Result>,
): Promise<Result> {
  const id = randomUUID();
  const release = (): Promise<unknown> =>
    db.deleteFrom("mediaHolds").where("id", "=", id).execute();
  // Each says that it is here before it looks for the other, so both cannot go ahead.
  for (;;) {
    await db
      .insertInto("mediaHolds")
      .values({ id, purpose, endsAt: Date.now() + LASTS_MS })
      .execute();
    if (!(await hasRival(db, purpose))) break;
    await release();
    onWait();
    await sleep(RETRY_MS * (1 + Math.random()));
  }

  let renewedAt = Date.now();
  const confirm = async (through: Db): Promise<void> => {
    const at = Date.now();
    const { numUpdatedRows } = await through
      .updateTable("mediaHolds")
      .set({ endsAt: at + LASTS_MS })
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw new HoldLost();
    renewedAt = at;
  };
  const whileHeld = async (change: () => Promise<void>): Promise<void> => {
    if (Date.now() - renewedAt > 2 * RENEW_MS) await confirm(db);
    await change();
  };
  // A renewal that fails shows at the next change.
  const timer = setInterval(() => void confirm(db).catch(() => {}), RENEW_MS);
  try {
    return await work({
      confirm,
      media: {
        ...media,
        put: (key, bytes) => whileHeld(() => media.put(key, bytes)),
        delete: (key) => whileHeld(() => media.delete(key)),
      },
    });
  } finally {
    clearInterval(timer);
    // On a full disk it takes a second try. It ends by itself too, so a failure is let pass.
    await release()
      .catch(() => checkpoint(db, "restart").then(release))
      .catch(() => {});
  }
}

async function hasRival(db: Db, purpose: Purpose): Promise<boolean> {
  const rivals = db.selectFrom("mediaHolds").select("id").where("purpose", "!=", purpose);
  if (!(await rivals.executeTakeFirst())) return false;
  await db.deleteFrom("mediaHolds").where("endsAt", "<", Date.now()).execute();
  return !!(await rivals.executeTakeFirst());
}

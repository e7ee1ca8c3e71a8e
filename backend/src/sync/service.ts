import type { SyncReply, SyncRequest } from "@ggr/domain/api/sync";
import type { StoredRecord } from "@ggr/domain/progress/record";
import { settle } from "@ggr/domain/progress/sync";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { fromJson, toJson } from "../db/json";
import type { Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { knownPlace, tellDevice, writePlace } from "./devices";

const RECORDS_PER_REPLY = 2500;
/** Ten times what a device is built to hold. */
const RECORDS_PER_MEMBER = 2_000_000;

/** Takes a device's changes and gives what it has not seen. Sending a request twice is harmless. */
export async function exchange(
  context: Context,
  { userId, cursor, changes }: SyncRequest,
): Promise<SyncReply> {
  // That release would drop runs and bookmarks' paragraphs. What it has not sent waits on it.
  if (typeof cursor === "number") {
    throw new Refusal(
      426,
      "update_required",
      "Update the app to sync. Your progress is safe on this device.",
    );
  }
  const { db, now } = context;
  const known = await knownPlace(db, userId, cursor);
  const winners =
    changes.length === 0
      ? []
      : await db.transaction().execute((trx) => store(trx, userId, changes, now().getTime()));

  const from = known?.read ?? 0;
  const unseen = await db
    .selectFrom("progress")
    .selectAll()
    .where("userId", "=", userId)
    .where("sequence", ">", from)
    .orderBy("sequence")
    .limit(RECORDS_PER_REPLY)
    .execute();

  const { sequence: head = 0 } =
    (await db
      .selectFrom("progressHeads")
      .select("sequence")
      .where("userId", "=", userId)
      .executeTakeFirst()) ?? {};
  const deviceId = await tellDevice(context, userId, known, head);

  return {
    records: [...byKey([...winners, ...unseen.map(toRecord)]).values()],
    cursor: writePlace({ deviceId, read: unseen.at(-1)?.sequence ?? from, head }),
    startedOver: !known,
    more: unseen.length === RECORDS_PER_REPLY,
  };
}

async function store(
  db: Db,
  userId: string,
  changes: StoredRecord[],
  now: number,
): Promise<StoredRecord[]> {
  // Writing the head first makes one member's requests take turns, across processes too.
  const head = await db
    .insertInto("progressHeads")
    .values({ userId, sequence: 0, size: 0 })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet({ userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const ids = changes.map(({ id }) => id);
  const rows = await db
    .selectFrom("progress")
    .selectAll()
    .where("userId", "=", userId)
    .where("id", "in", ids)
    .execute();

  const held = byKey(rows.map(toRecord));
  const winners = new Map<string, StoredRecord>();
  for (const change of changes) {
    const key = keyOf(change);
    winners.set(key, settle(change, winners.get(key) ?? held.get(key), now));
  }
  const changed = [...winners].filter(([key, winner]) => winner !== held.get(key));
  const size = head.size + changed.filter(([key]) => !held.has(key)).length;
  if (size > RECORDS_PER_MEMBER) {
    throw new Refusal(413, "too_large", `An account syncs at most ${RECORDS_PER_MEMBER} records.`);
  }

  if (changed.length > 0) {
    await db
      .insertInto("progress")
      .values(
        changed.map(([, record], index) => ({
          ...record,
          userId,
          value: toJson(record.value),
          sequence: head.sequence + index + 1,
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(["userId", "id", "kind"]).doUpdateSet(({ ref }) => ({
          updatedAt: ref("excluded.updatedAt"),
          value: ref("excluded.value"),
          sequence: ref("excluded.sequence"),
        })),
      )
      .execute();
    await db
      .updateTable("progressHeads")
      .set({ sequence: head.sequence + changed.length, size })
      .where("userId", "=", userId)
      .execute();
  }
  return [...winners.values()];
}

function toRecord({ kind, id, updatedAt, value }: Tables["progress"]): StoredRecord {
  return { kind, id, updatedAt, value: fromJson(value) };
}

function keyOf({ kind, id }: StoredRecord): string {
  return `${kind} ${id}`;
}

/** Of two records with one key, the later in the list stays. */
function byKey(records: StoredRecord[]): Map<string, StoredRecord> {
  return new Map(records.map((record) => [keyOf(record), record]));
}

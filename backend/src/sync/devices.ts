import { randomUUID } from "node:crypto";
import type { Context } from "../context";
import type { Db } from "../db/database";

/** One that was forgotten only has to send its records again. */
const DEVICES_PER_MEMBER = 50;

/** What a cursor holds. */
export interface DevicePlace {
  deviceId: string;
  /** The last sequence that the device has read. */
  read: number;
  /** The member's last sequence at that time, which covers every change acknowledged to it. */
  head: number;
}

export function writePlace({ deviceId, read, head }: DevicePlace): string {
  return [deviceId, read, head].join(" ");
}

/** Null for no cursor, and for one that this database never gave out, as after a restore. */
export async function knownPlace(
  db: Db,
  userId: string,
  cursor: string,
): Promise<DevicePlace | null> {
  const [, deviceId, read, head] = /^([\w-]+) (\d{1,15}) (\d{1,15})$/.exec(cursor) ?? [];
  if (!deviceId) return null;
  const device = await db
    .selectFrom("progressDevices")
    .select("sequence")
    .where((row) => row.and({ userId, id: deviceId }))
    .where("sequence", ">=", Number(head))
    .executeTakeFirst();
  return device ? { deviceId, read: Number(read), head: Number(head) } : null;
}

/** Records the head that a device is about to be told of, and gives that device's id. */
export async function tellDevice(
  { db, now }: Context,
  userId: string,
  known: DevicePlace | null,
  sequence: number,
): Promise<string> {
  const syncedAt = now().getTime();
  if (known) {
    if (sequence > known.head) {
      await db
        .updateTable("progressDevices")
        .set({ sequence, syncedAt })
        .where((row) => row.and({ userId, id: known.deviceId }))
        .where("sequence", "<", sequence)
        .execute();
    }
    return known.deviceId;
  }
  const latest = db
    .selectFrom("progressDevices")
    .select("id")
    .where("userId", "=", userId)
    .orderBy("syncedAt", "desc")
    .limit(DEVICES_PER_MEMBER - 1);
  await db
    .deleteFrom("progressDevices")
    .where("userId", "=", userId)
    .where("id", "not in", latest)
    .execute();
  const id = randomUUID();
  await db.insertInto("progressDevices").values({ userId, id, sequence, syncedAt }).execute();
  return id;
}

import { type SelectQueryBuilder, sql } from "kysely";
import type { Tables } from "../db/tables";
import { Refusal } from "../http/refusal";

/** Call it after the write, in its transaction, which the refusal then undoes. */
export async function refusePast<Table extends keyof Tables>(
  most: number,
  rows: SelectQueryBuilder<Tables, Table, object>,
  message: string,
): Promise<void> {
  const counted = await rows
    .select(sql<number>`count(*)`.as("count"))
    .$castTo<{ count: number }>()
    .execute();
  if (counted[0]!.count > most) throw new Refusal(409, "too_many", message);
}

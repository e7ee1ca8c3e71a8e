import { type SelectQueryBuilder, sql } from "kysely";
import { giveWay, mapInTurns } from "../giveWay";

/** Batch sizes that take a few milliseconds each. */
export const BATCH = { rows: 500, pages: 25 };

/**
 * Reads one game's or one map's rows in the editor's order, giving way between batches. A publish
 * can land between two of them; inside `cached`, the work is then done again.
 */
export async function* inBatches<
  Tables,
  From extends keyof Tables,
  Row extends { position: number },
>(query: SelectQueryBuilder<Tables, From, Row>, size = BATCH.rows): AsyncGenerator<Row[]> {
  const position = sql.ref("position");
  for (let after: number | undefined = -1; after !== undefined;) {
    await giveWay();
    const next: typeof query = query.where(position, ">", after).orderBy(position).limit(size);
    const rows = (await next.execute()) as Row[];
    after = rows[size - 1]?.position;
    if (rows.length > 0) yield rows;
  }
}

/** Every row of `inBatches`, converted. */
export async function readInTurns<
  Tables,
  From extends keyof Tables,
  Row extends { position: number },
  Result,
>(
  query: SelectQueryBuilder<Tables, From, Row>,
  convert: (row: Row) => Result,
  size = BATCH.rows,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const rows of inBatches(query, size))
    results.push(...(await mapInTurns(rows, convert)));
  return results;
}

import type { Db } from "../db/database";
import { contentHash } from "../media/mediaStore";
import { RECIPE } from "./sourceStamp";
import { batches } from "./store/batches";

/**
 * What a game's last publish worked out from its files, under the hash of all that it was worked
 * out from. Values are plain JSON. Each publish stores what it used and drops the rest.
 */
export class ParsedFiles {
  private readonly used = new Map<string, string>();

  /** `isTrusted` is false when everything must be worked out again. */
  constructor(
    private readonly stored: ReadonlyMap<string, string>,
    private readonly isTrusted: boolean,
  ) {}

  /** A copy of its own for each caller. */
  get<Value>(key: string): Value | undefined {
    const value = this.used.get(key) ?? (this.isTrusted ? this.stored.get(key) : undefined);
    if (value === undefined) return undefined;
    this.used.set(key, value);
    return JSON.parse(value) as Value;
  }

  set<Value>(key: string, value: Value): Value {
    this.used.set(key, JSON.stringify(value));
    return value;
  }

  async keep<Value>(key: string, workOut: () => Value | Promise<Value>): Promise<Value> {
    return this.get<Value>(key) ?? this.set(key, await workOut());
  }

  /** Like `keep`, for a long text that is stored elsewhere: only its hash is kept here. */
  reuse(key: string, stored: string | undefined, workOut: () => string): string {
    const hash = this.get<string>(key);
    if (hash && stored !== undefined && contentHash(stored) === hash) return stored;
    const text = workOut();
    this.set(key, contentHash(text));
    return text;
  }

  async save(db: Db, gameId: string): Promise<void> {
    const stale = [...this.stored].filter(([key, value]) => this.used.get(key) !== value);
    for (const batch of batches(stale)) {
      const keys = batch.map(([key]) => key);
      await db
        .deleteFrom("parsedFiles")
        .where("gameId", "=", gameId)
        .where("key", "in", keys)
        .execute();
    }
    const fresh = [...this.used].filter(([key, value]) => this.stored.get(key) !== value);
    for (const batch of batches(fresh)) {
      await db
        .insertInto("parsedFiles")
        .values(batch.map(([key, value]) => ({ gameId, key, value })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
}

/** `inputs` must be everything that the value depends on, but for the release. */
export function keyOf(kind: string, ...inputs: unknown[]): string {
  return contentHash(JSON.stringify([RECIPE, kind, inputs]));
}

export async function loadParsedFiles(
  db: Db,
  gameId: string,
  isTrusted: boolean,
): Promise<ParsedFiles> {
  const rows = await db
    .selectFrom("parsedFiles")
    .select(["key", "value"])
    .where("gameId", "=", gameId)
    .execute();
  return new ParsedFiles(new Map(rows.map(({ key, value }) => [key, value])), isTrusted);
}

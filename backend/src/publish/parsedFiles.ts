import type { Db } from "../db/database";
import { contentHash } from "../media/mediaStore";
import { RECIPE } from "./sourceStamp";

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

  changes(): { goneKeys: string[]; fresh: { key: string; value: string }[] } {
    return {
      goneKeys: [...this.stored.keys()].filter((key) => !this.used.has(key)),
      fresh: [...this.used]
        .filter(([key, value]) => this.stored.get(key) !== value)
        .map(([key, value]) => ({ key, value })),
    };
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

import BUILD from "../../../generated/this.build.json";
import { session$ } from "../session/session";
import { CACHE_PREFIX, deviceStorage, parseStored } from "../storage/deviceStorage";
import { belongsToAnother, ownerOf, type QueryKey } from "./queryKey";

/** In characters. It leaves three quarters of the smallest platform's storage to progress. */
const BUDGET = 1_200_000;
const LARGEST_ENTRY = 600_000;
/**
 * An entry is this line and then the answer's JSON, so that it can be judged without parsing it.
 * Another build's answers may have another shape. The length tells a damaged one.
 */
const HEADING = new RegExp(`^${BUILD.id} (\\d+) (\\d+)\n`);

export interface StoredAnswer {
  queryKey: QueryKey;
  at: number;
  json: string;
}

/** What is stored, oldest first. */
type Inventory = Map<string, { size: number; owner: string | null }>;

let inventory: Promise<Inventory> | undefined;

function entryOf(key: string, text: string | null): StoredAnswer | undefined {
  const [heading, at, length] = HEADING.exec(text ?? "") ?? [];
  if (!heading || text?.length !== heading.length + Number(length)) return undefined;
  const queryKey = parseStored(key.slice(CACHE_PREFIX.length)) as QueryKey | undefined;
  return queryKey && { queryKey, at: Number(at), json: text.slice(heading.length) };
}

/** Taken when the first answer is stored, which is after the first screen has been drawn. */
async function takeInventory(): Promise<Inventory> {
  const rows = await deviceStorage.readAll(CACHE_PREFIX);
  const usable = rows.flatMap(([key, text]) => {
    const entry = entryOf(key, text);
    return entry
      ? [{ key, size: key.length + text.length, at: entry.at, owner: ownerOf(entry) }]
      : [];
  });
  const stored: Inventory = new Map(
    usable.sort((a, b) => a.at - b.at).map((row) => [row.key, row]),
  );
  await deviceStorage.remove(rows.map(([key]) => key).filter((key) => !stored.has(key)));
  return stored;
}

function currentInventory(): Promise<Inventory> {
  return (inventory ??= takeInventory().catch((error: unknown) => {
    inventory = undefined;
    throw error;
  }));
}

/** Deletes other accounts' answers, and then the oldest until the rest fit. */
function trim(stored: Inventory): Promise<void> {
  const userId = session$.peek()?.userId;
  const dropped: string[] = [];
  let used = 0;
  for (const [key, { size, owner }] of [...stored].reverse()) {
    if (belongsToAnother(owner, userId) || (used += size) > BUDGET) dropped.push(key);
  }
  for (const key of dropped) stored.delete(key);
  return deviceStorage.remove(dropped);
}

export async function readAnswer(queryHash: string): Promise<StoredAnswer | undefined> {
  const key = CACHE_PREFIX + queryHash;
  return entryOf(key, await deviceStorage.read(key));
}

/** Every stored answer whose key has this name. */
export async function readAnswers(name: string): Promise<StoredAnswer[]> {
  const rows = await deviceStorage.readAll(`${CACHE_PREFIX}[${JSON.stringify(name)},`);
  return rows.flatMap(([key, text]) => entryOf(key, text) ?? []);
}

export async function storeAnswer(queryHash: string, answer: StoredAnswer): Promise<void> {
  const { at, json } = answer;
  if (json.length > LARGEST_ENTRY) return deleteAnswer(queryHash);
  const key = CACHE_PREFIX + queryHash;
  const text = `${BUILD.id} ${at} ${json.length}\n${json}`;
  const stored = await currentInventory();
  stored.delete(key);
  stored.set(key, { size: key.length + text.length, owner: ownerOf(answer) });
  await trim(stored);
  if (stored.has(key)) await deviceStorage.write(key, text);
}

export async function deleteAnswer(queryHash: string): Promise<void> {
  (await currentInventory()).delete(CACHE_PREFIX + queryHash);
  await deviceStorage.remove([CACHE_PREFIX + queryHash]);
}

export async function deleteOthersAnswers(): Promise<void> {
  // Taken afresh, as another window may have stored some.
  inventory = undefined;
  await trim(await currentInventory());
}

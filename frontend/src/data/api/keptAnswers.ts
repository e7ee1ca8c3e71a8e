import { hashText } from "@ggr/domain/hash";
import type { InfiniteData, Query, QueryKey } from "@tanstack/react-query";
import Constants from "expo-constants";
import { session$ } from "../session/session";
import { CACHE_PREFIX, deviceStorage, parseStored } from "../storage/deviceStorage";
import { queryClient } from "./queryClient";

/** In characters. It leaves three quarters of the smallest platform's storage to progress. */
const BUDGET = 1_200_000;
const LARGEST_ENTRY = 600_000;
/** Of a paged list, only the first pages are kept. */
export const KEPT_PAGES = 4;
/** Answers kept by another release may have another shape. */
const RELEASE = Constants.expoConfig?.version;

interface Entry {
  release: string | undefined;
  queryKey: QueryKey;
  at: number;
  data: unknown;
  /** A hash of `data`, so that a damaged entry is dropped instead of being drawn. */
  check: number;
}

/** What is stored, oldest first. */
const stored = new Map<string, { size: number; userId: unknown }>();

function forget(keys: string[]): Promise<void> {
  for (const key of keys) stored.delete(key);
  return deviceStorage.remove(keys);
}

function keysOfOthers(): string[] {
  const userId = session$.peek()?.userId;
  return [...stored].flatMap(([key, entry]) =>
    entry.userId && entry.userId !== userId ? [key] : [],
  );
}

function keptPart(data: unknown): unknown {
  const { pages, pageParams } = Object(data) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
}

async function keep({ queryKey, queryHash, state }: Query): Promise<void> {
  const key = CACHE_PREFIX + queryHash;
  const data = keptPart(state.data);
  const json = JSON.stringify(data);
  if (json.length > LARGEST_ENTRY) return;
  const check = hashText(json);
  const entry: Entry = {
    release: RELEASE,
    queryKey,
    at: state.dataUpdatedAt,
    data,
    check,
  };
  const text = JSON.stringify(entry);
  stored.delete(key);
  stored.set(key, { size: key.length + text.length, userId: queryKey[2] });

  let excess = [...stored.values()].reduce((sum, { size }) => sum + size, -BUDGET);
  const evicted: string[] = [];
  for (const [oldKey, { size }] of stored) {
    if (excess <= 0) break;
    evicted.push(oldKey);
    excess -= size;
  }
  await forget(evicted);
  await deviceStorage.write(key, text);
}

function isWhole(value: unknown): value is Entry {
  const entry = Object(value) as Entry;
  return (
    entry.release === RELEASE &&
    Array.isArray(entry.queryKey) &&
    entry.check === hashText(JSON.stringify(entry.data) ?? "")
  );
}

/** Fills the query cache from the device. Call it after the session has loaded. */
export async function restoreAnswers(): Promise<void> {
  const rows = await deviceStorage.readAll(CACHE_PREFIX);
  const entries = rows.map(([key, text]) => ({
    key,
    size: key.length + text.length,
    entry: parseStored(text),
  }));
  const whole = entries.flatMap(({ entry, ...row }) => (isWhole(entry) ? [{ ...row, entry }] : []));
  stored.clear();
  for (const { key, size, entry } of whole.sort((a, b) => a.entry.at - b.entry.at)) {
    const userId = entry.queryKey[2];
    if (userId && userId !== session$.peek()?.userId) continue;
    stored.set(key, { size, userId });
    // Never collected, or it would be gone from memory by the time the player is offline.
    const query = queryClient
      .getQueryCache()
      .build(queryClient, { queryKey: entry.queryKey, gcTime: Infinity });
    if (query.state.data === undefined)
      query.setState({
        data: entry.data,
        dataUpdatedAt: entry.at,
        status: "success",
        isInvalidated: true,
      });
  }
  await forget(rows.map(([key]) => key).filter((key) => !stored.has(key)));
}

// A cache that cannot be written costs only speed, so its failures are not shown.
const ignore = (): void => {};

queryClient.getQueryCache().subscribe((change) => {
  if (change.type !== "updated" || change.action.type !== "success") return;
  const query = change.query as Query;
  // After the frame that shows the answer.
  if (query.meta?.keep) setTimeout(() => keep(query).catch(ignore));
});

session$.onChange(() => void forget(keysOfOthers()).catch(ignore));

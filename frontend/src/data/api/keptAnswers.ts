import { hashKey, type InfiniteData, type Query } from "@tanstack/react-query";
import { isInCopy } from "../downloads/source";
import { session$ } from "../session/session";
import { parseStored } from "../storage/deviceStorage";
import {
  deleteAnswer,
  deleteOthersAnswers,
  readAnswer,
  readAnswers,
  storeAnswer,
  type StoredAnswer,
} from "./answerStore";
import { isGone } from "./client";
import { queryClient } from "./queryClient";
import { belongsToAnother, ownerOf, type QueryKey } from "./queryKey";

/** Of a paged list, only the first pages are kept. */
const KEPT_PAGES = 4;
/** Characters parsed between two chances for the screen to draw. */
const SLICE = 100_000;

// A cache that cannot be read or written costs only speed, so its failures are not shown.
const ignore = (): undefined => undefined;

function queryAt(queryKey: QueryKey): Query {
  return queryClient.getQueryCache().build(queryClient, { queryKey });
}

function fill(query: Query, stored: StoredAnswer | undefined): void {
  const { dataUpdatedAt, error } = query.state;
  if (!stored || stored.at <= dataUpdatedAt) return;
  const data = parseStored(stored.json);
  if (data === undefined) return;
  const status = error ? "error" : "success";
  query.setState({ data, status, dataUpdatedAt: stored.at, isInvalidated: true });
}

async function restore(query: Query): Promise<void> {
  if (query.state.dataUpdatedAt === 0) fill(query, await readAnswer(query.queryHash).catch(ignore));
}

/**
 * Query options that keep an answer on the device. It is read back when it is first asked for,
 * while the server is asked too, so a launch reads only what its first screen shows.
 */
export const KEPT_ON_DEVICE = {
  meta: { keep: true },
  async persister<Value>(
    ask: (context: never) => Value | Promise<Value>,
    context: unknown,
    query: Query,
  ): Promise<Value> {
    const restored = restore(query);
    try {
      return await ask(context as never);
    } catch (error) {
      await restored;
      throw error;
    }
  },
};

/** For an answer that must be there when its screen is first drawn. */
export function restoreAnswer(queryKey: QueryKey): Promise<void> {
  return restore(queryAt(queryKey));
}

/** Brings all that is kept of these routes into the query cache, a slice at a time. */
export async function restoreRoutes(routes: readonly string[]): Promise<void> {
  let parsed = 0;
  for (const route of routes) {
    for (const stored of (await readAnswers(route).catch(ignore)) ?? []) {
      if ((parsed += stored.json.length) > SLICE) {
        parsed = stored.json.length;
        await new Promise((resolve) => setTimeout(resolve));
      }
      if (belongsToAnother(ownerOf(stored), session$.peek()?.userId)) continue;
      fill(queryAt(stored.queryKey), stored);
    }
  }
}

/** Forgets what these routes have said, on the device and in memory, and asks again where shown. */
export async function forgetRoutes(routes: readonly string[]): Promise<void> {
  for (const route of routes) {
    for (const { queryKey } of await readAnswers(route)) await deleteAnswer(hashKey(queryKey));
  }
  void queryClient.resetQueries({ predicate: ({ queryKey }) => routes.includes(queryKey[0]) });
}

function keptPart(data: unknown): unknown {
  const { pages, pageParams } = Object(data) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
}

function keep({ queryKey, queryHash, state }: Query): Promise<void> {
  if (isGone(state.error) || isInCopy(queryKey)) return deleteAnswer(queryHash);
  const json = JSON.stringify(keptPart(state.data));
  return storeAnswer(queryHash, { queryKey, at: state.dataUpdatedAt, json });
}

queryClient.getQueryCache().subscribe((change) => {
  if (change.type !== "updated" || !change.query.meta?.keep) return;
  const { action, query } = change;
  if (action.type !== "success" && !(action.type === "error" && isGone(action.error))) return;
  // After the frame that shows the answer.
  requestAnimationFrame(() => setTimeout(() => keep(query as Query).catch(ignore)));
});

session$.onChange(({ getPrevious }) => {
  if (getPrevious()) void deleteOthersAnswers().catch(ignore);
});

import type { Api, InputOf, ResponseOf, RouteKey } from "@ggr/domain/api/index";
import {
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { readRoute } from "../downloads/source";
import { useUserId } from "../session/session";
import type { InputArgument } from "./client";
import { KEPT_ON_DEVICE } from "./keptAnswers";
import { queryClient } from "./queryClient";
import { queryKeyOf } from "./queryKey";

export type ReadKey = Extract<RouteKey, `GET ${string}`>;
export type PublicKey = {
  [Key in ReadKey]: Api[Key]["access"] extends "public" ? Key : never;
}[ReadKey];

export interface ReadOptions {
  /** Keeps the answer on the device, to show at once on relaunch and offline. */
  keep?: boolean;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
}

function readQuery<Key extends ReadKey>(
  key: Key,
  input: InputOf<Key> | undefined,
  { keep, ...options }: ReadOptions = {},
  userId: string | null = null,
): UseQueryOptions<ResponseOf<Key>> {
  return queryOptions<ResponseOf<Key>>({
    queryKey: queryKeyOf(key, input, userId),
    queryFn: ({ signal }) => readRoute(key, input as InputOf<Key>, { signal, asUser: userId }),
    ...(keep && KEPT_ON_DEVICE),
    ...options,
  });
}

/** Options for `useQuery` or `prefetchQuery`, for a route that answers everyone alike. */
export function publicQuery<Key extends PublicKey>(
  key: Key,
  ...[input, options]: InputArgument<Key, [options?: ReadOptions]>
): UseQueryOptions<ResponseOf<Key>> {
  return readQuery(key, input, options);
}

/** The same for a route whose answer depends on who asks. */
export function personalQuery<Key extends Exclude<ReadKey, PublicKey>>(
  userId: string | null,
  key: Key,
  ...[input, options]: InputArgument<Key, [options?: ReadOptions]>
): UseQueryOptions<ResponseOf<Key>> {
  return readQuery(key, input, options, userId);
}

/** Reads as whoever is signed in. For a members' route, disable it for guests. */
export function usePersonalQuery<Key extends Exclude<ReadKey, PublicKey>>(
  key: Key,
  ...[input, options]: InputArgument<Key, [options?: ReadOptions]>
): UseQueryResult<ResponseOf<Key>> {
  return useQuery(readQuery(key, input, options, useUserId()));
}

/** Reads these routes again, as after a write that changed their answers. */
export async function refresh(...keys: ReadKey[]): Promise<void> {
  await Promise.all(keys.map((key) => queryClient.invalidateQueries({ queryKey: [key] })));
}

import type { Query } from "@tanstack/react-query";

/**
 * The key of everything in the query cache. `userId` is whose answer it is, and null for a guest's
 * or everyone's. It decides which token the request carries and when the answer is forgotten.
 */
export type QueryKey = readonly [name: string, asked: { input: unknown; userId: string | null }];

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: QueryKey;
    queryMeta: { keep?: boolean };
  }
}

export function queryKeyOf(name: string, input: unknown, userId: string | null): QueryKey {
  return [name, { input: input ?? {}, userId }];
}

export function ownerOf({ queryKey }: Pick<Query, "queryKey">): string | null {
  return queryKey[1].userId;
}

export function belongsToAnother(owner: string | null, userId: string | undefined): boolean {
  return owner !== null && owner !== userId;
}

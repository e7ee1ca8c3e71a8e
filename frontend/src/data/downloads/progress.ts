import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";

export interface Fetched {
  id: string;
  /** Of the manifest's `total`, with what an earlier attempt or edition left. */
  bytes: number;
  total: number;
}

/** The download under way in this window. */
export const fetched$ = observable<Fetched | null>(null);

export function useFetched(id: string): Fetched | null {
  return useSelector(() => (fetched$.get()?.id === id ? fetched$.get() : null));
}

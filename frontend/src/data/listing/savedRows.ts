import type { InfiniteData } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { restoreRoutes } from "../api/keptAnswers";
import { type Page, rowsOf } from "../api/pagedQuery";
import { queryClient } from "../api/queryClient";

/** Rows as they were at some time. */
export interface SavedRows<Row> {
  at: number;
  rows: Row[];
  /** True when they were the entire list. */
  whole?: boolean;
}

/** What the cache holds of a paged route. `isUnfiltered` tells from the query asked. */
export function savedPages<Row>(
  route: string,
  isUnfiltered: (query: Record<string, unknown>) => boolean,
): SavedRows<Row>[] {
  const queries = queryClient.getQueryCache().findAll({ queryKey: [route] });
  return queries.flatMap(({ queryKey: [, { input }], state }) => {
    const { pages } = Object(state.data) as Partial<InfiniteData<Page<Row>>>;
    if (!pages) return [];
    const { query } = input as { query: Record<string, unknown> };
    const whole = isUnfiltered(query) && !pages.at(-1)?.nextCursor;
    return [{ at: state.dataUpdatedAt, rows: rowsOf(pages), whole }];
  });
}

/** The latest copy of each row. A row that a later, whole list lacks has been unpublished. */
export function latestRows<Row extends { id: string }>(saved: SavedRows<Row>[]): Row[] {
  const latest = new Map<string, Row>();
  for (const { rows, whole } of [...saved].sort((a, b) => a.at - b.at)) {
    if (whole) latest.clear();
    for (const row of rows) latest.set(row.id, row);
  }
  return [...latest.values()];
}

/** True once all that the device keeps of these routes is in the cache. It reads only if wanted. */
export function useRestored(wanted: boolean, route: string, another?: string): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    if (!wanted) return;
    let current = true;
    void restoreRoutes(another ? [route, another] : [route]).then(
      () => current && setRestored(true),
    );
    return () => {
      current = false;
      setRestored(false);
    };
  }, [wanted, route, another]);
  return restored;
}

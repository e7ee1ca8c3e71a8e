import type { ArticleDetail, ArticleRow, UpdateQuery } from "@ggr/domain/api/updates";
import { compareKeys } from "@ggr/domain/text/sortKey";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useOnline } from "../api/connection";
import { type Page, type Pages, pagedQuery, readAgain, usePages } from "../api/pagedQuery";
import { publicQuery } from "../api/queries";
import { latestRows, savedPages, useRestored } from "../listing/savedRows";

export type UpdateFilter = Pick<UpdateQuery, "gameId" | "kind">;

const ROUTE = "GET /api/updates";

/** Whether a list under the `wider` filter holds all that one under `filter` does. */
function covers(wider: UpdateFilter, filter: UpdateFilter): boolean {
  return (["gameId", "kind"] as const).every(
    (name) => !wider[name] || wider[name] === filter[name],
  );
}

/** Undefined when nothing that is kept says what passes the filter. */
function savedUpdates(filter: UpdateFilter): ArticleRow[] | undefined {
  const saved = savedPages<ArticleRow>(ROUTE, (asked) => covers(asked, filter));
  const rows = latestRows(saved).filter((row) => covers(filter, row));
  if (rows.length === 0 && !saved.some(({ whole }) => whole)) return undefined;
  return rows.sort((a, b) => compareKeys(b.date + b.id, a.date + a.id));
}

/** Offline, any filter is answered from every list of updates that the device has kept. */
export function useUpdates({
  gameId,
  kind,
}: UpdateFilter): Pages<Page<ArticleRow>> & { freshen(): void } {
  const query = pagedQuery(null, ROUTE, { query: { gameId, kind } }, { keep: true });
  const live = usePages(query);
  const fromSaved = useRestored(!useOnline(), ROUTE);
  const saved = useMemo(
    () => (fromSaved ? savedUpdates({ gameId, kind }) : undefined),
    [fromSaved, gameId, kind],
  );
  return {
    ...live,
    ...(saved && { data: saved, loadMore: null }),
    freshen: () => readAgain(query),
  };
}

export function useArticle(id: string): UseQueryResult<ArticleDetail> {
  return useQuery(publicQuery("GET /api/updates/:id", { params: { id } }, { keep: true }));
}

import type { ChecklistDetail, ChecklistSummary } from "@ggr/domain/api/checklists";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { publicQuery } from "../api/queries";
import { useFoundCount } from "../progress/ticks";

export function useChecklists(
  gameId: string,
  enabled = true,
): UseQueryResult<{ items: ChecklistSummary[] }> {
  const input = { params: { id: gameId } };
  return useQuery(publicQuery("GET /api/games/:id/checklists", input, { keep: true, enabled }));
}

export function useChecklist(id: string): UseQueryResult<ChecklistDetail> {
  return useQuery(publicQuery("GET /api/checklists/:id", { params: { id } }, { keep: true }));
}

/** How many of these checklists' locations are ticked, and how many there are. */
export function useChecklistProgress(checklists: readonly ChecklistSummary[]): {
  found: number;
  total: number;
} {
  const ids = useMemo(() => checklists.flatMap(({ locationIds }) => locationIds), [checklists]);
  return { found: useFoundCount(ids), total: ids.length };
}

import type { ChecklistDetail, ChecklistSummary } from "@ggr/domain/api/checklists";
import { reachableIds } from "@ggr/domain/checklists/reachable";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { usePersonalQuery } from "../api/queries";
import { useFoundCount } from "../progress/ticks";

export function useChecklists(
  gameId: string,
  enabled = true,
): UseQueryResult<{ items: ChecklistSummary[] }> {
  const input = { params: { id: gameId } };
  return usePersonalQuery("GET /api/games/:id/checklists", input, { keep: true, enabled });
}

export function useChecklist(id: string, enabled = true): UseQueryResult<ChecklistDetail> {
  return usePersonalQuery("GET /api/checklists/:id", { params: { id } }, { keep: true, enabled });
}

/** How many of these checklists' locations are ticked, and how many there are. */
export function useChecklistProgress(checklists: readonly ChecklistSummary[]): {
  found: number;
  total: number;
} {
  const ids = useMemo(() => checklists.flatMap(reachableIds), [checklists]);
  return { found: useFoundCount(ids), total: ids.length };
}

import type { ChecklistDetail, ChecklistSummary } from "@ggr/domain/api/checklists";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { publicQuery } from "../api/queries";
import { useProgress } from "../progress/useProgress";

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
  const found = useProgress((book) => {
    let count = 0;
    for (const { locationIds } of checklists) {
      for (const id of locationIds) if (book.get("found", id)) count++;
    }
    return count;
  });
  return { found, total: checklists.reduce((sum, list) => sum + list.locationIds.length, 0) };
}

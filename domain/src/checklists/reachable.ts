import type { ChecklistSummary } from "../api/checklists";

/** The tick ids that count towards a checklist. Locked extras do not, so anyone can finish it. */
export function reachableIds({ locationIds, lockedIds }: ChecklistSummary): string[] {
  const locked = new Set(lockedIds);
  return locationIds.filter((id) => !locked.has(id));
}

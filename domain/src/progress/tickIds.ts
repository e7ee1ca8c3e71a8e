import { childId } from "../ids";

// Every tick is one `found` record under the id of what was ticked. Markers are owned by their map,
// and items and creatures by their game. No map's name starts with "_", so these two are free.

/** The owner of a game's step ids. A step keeps its id on whichever page it stands. */
export function stepsOf(gameId: string): string {
  return childId(gameId, "_steps");
}

/** The owner of the ids of a game's checklist rows that have no marker. */
export function checklistRowsOf(gameId: string): string {
  return childId(gameId, "_rows");
}

import { FIRST_RUN } from "./kinds";
import type { Run } from "./record";

export const RUN_LIMITS = { name: 40, note: 200, runs: 50 };
export const UNNAMED_FIRST_RUN: Run = { name: "", startedAt: 0 };

export interface ListedRun extends Run {
  id: string;
}

/** The id of a run's own record. */
export function runKey(gameId: string, runId: string): string {
  return `${gameId}@${runId}`;
}

export function parseRunKey(key: string): { gameId: string; runId: string } {
  const [gameId = "", runId = FIRST_RUN] = key.split("@");
  return { gameId, runId };
}

/**
 * A game's runs, oldest first, from the `run` records of every game. There is always one: the first
 * run is back when two devices have deleted all of them between them.
 */
export function listRuns(
  gameId: string,
  records: ReadonlyMap<string, Run>,
  firstWasDeleted: boolean,
): ListedRun[] {
  const runs = [...records].flatMap(([key, run]) => {
    const parsed = parseRunKey(key);
    return parsed.gameId === gameId ? [{ ...run, id: parsed.runId }] : [];
  });
  const implied = !firstWasDeleted && !records.has(runKey(gameId, FIRST_RUN));
  if (implied || runs.length === 0) runs.push({ ...UNNAMED_FIRST_RUN, id: FIRST_RUN });
  return runs.sort((a, b) => a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1));
}

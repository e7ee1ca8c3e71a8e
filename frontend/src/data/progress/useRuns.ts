import type { ListedRun } from "@ggr/domain/progress/runs";
import i18next from "i18next";
import { progress } from "./progress";
import { useProgress } from "./useProgress";

export function runName({ name }: ListedRun): string {
  return name || i18next.t("runs:first");
}

/** A game's runs, oldest first, and the one that is being played. */
export function useRuns(gameId: string): { runs: ListedRun[]; current: ListedRun } {
  useProgress((book) => JSON.stringify(book.runs(gameId)));
  const currentId = useProgress((book) => book.currentRun(gameId));
  const runs = progress().runs(gameId);
  return { runs, current: runs.find(({ id }) => id === currentId) ?? runs[0]! };
}

/** The current run's line about where the player stopped; empty when there is none. */
export function useRunNote(gameId: string): string {
  return useProgress((book) => book.get("note", gameId) ?? "");
}

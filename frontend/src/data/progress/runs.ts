import { gameOf } from "@ggr/domain/ids";
import { parseKind, scopeOf, storedKind } from "@ggr/domain/progress/kinds";
import { type ListedRun, runKey } from "@ggr/domain/progress/runs";
import { randomId } from "../randomId";
import { progress } from "./progress";
import type { Change } from "./recordStore";

function choosing(gameId: string, runId: string): Change[] {
  return ["playing", "playingHere"].map((kind) => ({ kind, id: gameId, value: runId }));
}

function runChange(gameId: string, { id, name, startedAt }: ListedRun): Change {
  return { kind: "run", id: runKey(gameId, id), value: { name, startedAt } };
}

export function switchRun(gameId: string, runId: string): void {
  void progress().store.set(choosing(gameId, runId));
}

/** Starts a run and switches to it. Its id is random, so two devices never start the same one. */
export async function startRun(gameId: string, name: string, copyOf?: string): Promise<void> {
  const { store } = progress();
  const id = randomId().slice(0, 13);
  if (copyOf) {
    const records = await store.records("set", ({ kind, ownerId }) => {
      const inRun = scopeOf(kind) === "run" && parseKind(kind).runId === copyOf;
      return inRun && (!ownerId || gameOf(ownerId) === gameId);
    });
    await store.merge(
      records
        .filter((record) => gameOf(record.id) === gameId)
        .map((record) => ({ ...record, kind: storedKind(parseKind(record.kind).kind, id) })),
    );
  }
  await store.set([
    runChange(gameId, { id, name, startedAt: Date.now() }),
    ...choosing(gameId, id),
  ]);
}

export function renameRun(gameId: string, run: ListedRun, name: string): void {
  void progress().store.set([runChange(gameId, { ...run, name })]);
}

/** Gives its Undo. The run's ticks stay stored, so another device that still plays it loses none. */
export function deleteRun(gameId: string, run: ListedRun): () => void {
  const book = progress();
  const back = [runChange(gameId, run), ...choosing(gameId, book.currentRun(gameId))];
  void book.store.set([{ ...runChange(gameId, run), value: null }]);
  return () => void book.store.set(back);
}

export function setRunNote(gameId: string, note: string): void {
  void progress().set("note", gameId, note || null);
}

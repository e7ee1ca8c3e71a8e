import type { TickMove } from "@ggr/domain/playthrough/goals";
import i18next from "i18next";
import { durableStore } from "../../platform/durableStore";
import { feelTick } from "../../platform/haptics";
import { currentNotice, type Notice, showNotice } from "../notices";
import { onProgress, progress } from "./progress";
import { useProgress } from "./useProgress";

type Undo = () => void;

let tickNotice: Notice | null = null;

export function isFound(markerId: string): boolean {
  return progress().get("found", markerId) === true;
}

export function useFound(markerId: string): boolean {
  return useProgress(() => isFound(markerId));
}

export function useFoundCount(markerIds: readonly string[]): number {
  return useProgress(() => markerIds.reduce((count, id) => count + Number(isFound(id)), 0));
}

/** What is ticked of a map's markers, or of any other owner's ids. Do not hold on to it. */
export function foundWithin(ownerId: string): ReadonlyMap<string, true> {
  return progress().within("found", ownerId);
}

/** Renders again when a figure worked out from the ticks changes. */
export function useTicks<Value>(select: () => Value): Value {
  return useProgress(select);
}

/** Whether anything at all is ticked in a game. */
export function useHasTicks(gameId: string): boolean {
  return useProgress((book) => book.store.countInGame(book.kindFor("found", gameId), gameId) > 0);
}

/** Copies ticks to other ids with their own times, so that whatever the player did later stands. */
export async function carryTicks(moves: readonly TickMove[]): Promise<void> {
  const book = progress();
  await book.store.loaded;
  const carried = moves.flatMap(({ from, to, until }) => {
    const tick = book.store.record(book.kindFor("found", from), from);
    const carries = tick && (until === undefined ? tick.value !== null : tick.updatedAt <= until);
    return carries ? [{ ...tick, id: to }] : [];
  });
  await book.store.merge(carried);
}

/** Stores ticks and unticks that were made before the app started. */
export async function saveTicks(ticks: Record<string, boolean>): Promise<void> {
  const book = progress();
  await book.store.loaded;
  for (const [id, found] of Object.entries(ticks)) await book.set("found", id, found || null);
}

export interface TickChange {
  id: string;
  found: boolean;
}

/** Hears each change of ticks. `"all"` means that any may differ, as in another run or account. */
export function onTicks(listener: (changes: TickChange[] | "all") => void): () => void {
  return onProgress((changed) => {
    if (changed.length === 0) return listener("all");
    const ticks = changed.filter(({ kind }) => kind === "found");
    if (ticks.length > 0) listener(ticks.map(({ id, value }) => ({ id, found: value !== null })));
  });
}

/**
 * Ticks or unticks one thing, or one that has several ids. With its title, a notice names it and
 * offers Undo, which also calls `onUndo`. What is not "found" gives the notice's whole message.
 */
export function setFound(
  ids: string | readonly string[],
  found: boolean,
  title?: string | { message: string },
  onUndo?: () => void,
): void {
  const undo = change(typeof ids === "string" ? [ids] : ids, found);
  feelTick(found);
  if (title === undefined) return;
  const message =
    typeof title === "string"
      ? i18next.t(found ? "map:ticked" : "map:unticked", { title })
      : title.message;
  offerUndo(message, () => {
    undo();
    onUndo?.();
  });
  tickNotice = currentNotice();
}

/** For when the player has moved on. The notice of a reset stays, as that is not as easily redone. */
export function dismissTickNotice(): void {
  if (tickNotice && currentNotice() === tickNotice) showNotice(null);
}

/** Unticks whichever of these markers are ticked, and offers to undo that. */
export function resetFound(markerIds: readonly string[]): Undo {
  const ticked = [...new Set(markerIds)].filter(isFound);
  const undo = change(ticked, false);
  offerUndo(i18next.t("map:resetDone", { count: ticked.length }), undo);
  return undo;
}

function change(ids: readonly string[], found: boolean): Undo {
  // Worked out now, so that Undo reaches this run and account even if another shows by then.
  const book = progress();
  const undone = book.changes(
    "found",
    ids.filter((id) => isFound(id) !== found),
    !found || null,
  );
  void book.set("found", ids, found || null);
  durableStore.askToKeep();
  return () => void book.store.set(undone);
}

function offerUndo(message: string, run: Undo): void {
  showNotice({ message, action: { label: i18next.t("undo"), run } });
}

import i18next from "i18next";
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
 * offers Undo, which also calls `onUndo`.
 */
export function setFound(
  ids: string | readonly string[],
  found: boolean,
  title?: string,
  onUndo?: () => void,
): void {
  const undo = change(typeof ids === "string" ? [ids] : ids, found);
  feelTick(found);
  if (title === undefined) return;
  offerUndo(i18next.t(found ? "map:ticked" : "map:unticked", { title }), () => {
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

function change(markerIds: readonly string[], found: boolean): Undo {
  // Held, so that Undo reaches this book even if another account has signed in by then.
  const book = progress();
  const write = (value: boolean): void => void book.set("found", markerIds, value || null);
  write(found);
  return () => write(!found);
}

function offerUndo(message: string, run: Undo): void {
  showNotice({ message, action: { label: i18next.t("undo"), run } });
}

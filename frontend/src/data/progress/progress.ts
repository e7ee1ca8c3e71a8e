import { durableStore } from "../../platform/durableStore";
import { shownAccount$ } from "../session/session";
import { FORMAT } from "../storage/deviceStorage";
import { ProgressBook, type ProgressListener } from "./progressBook";
import { RecordStore } from "./recordStore";

const books = new Map<string, ProgressBook>();
const listeners = new Set<ProgressListener>();

function announce(changed: Parameters<ProgressListener>[0]): void {
  for (const listener of listeners) listener(changed);
}

/** An account's own book on this device or, for null, the guest's. It loads when first asked for. */
export function bookOf(userId: string | null): ProgressBook {
  const owner = userId ?? "guest";
  let book = books.get(owner);
  if (!book) {
    const store = new RecordStore(durableStore, `${FORMAT}progress/${owner}/`);
    book = new ProgressBook(store, (changed) => {
      if (userId === shownAccount$.peek()) announce(changed);
    });
    books.set(owner, book);
  }
  return book;
}

/** The book of whoever holds the device now. */
export function progress(): ProgressBook {
  return bookOf(shownAccount$.peek());
}

/** Hears changes to the current book. An empty list means that anything may differ. */
export function onProgress(listener: ProgressListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Removes a deleted account's book from the device. */
export function dropBook(userId: string): Promise<void> {
  return bookOf(userId).store.erase();
}

shownAccount$.onChange(() => announce([]));

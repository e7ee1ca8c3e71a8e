import { reportFault } from "../../platform/crashReports";
import { session$ } from "../session/session";
import { deviceStorage, hasUnsaved$, onStoredElsewhere } from "../storage/deviceStorage";
import { storedValue } from "../storage/storedValue";
import { ProgressBook, type ProgressListener } from "./progressBook";

const GUEST = "guest";

/**
 * The first account that synced on this device. Until there is one, progress belongs to the device,
 * and everyone writes in the guest's book. From then on each account has a book of its own.
 */
const firstSynced = storedValue("firstSyncedAccount", (stored) =>
  typeof stored === "string" ? stored : null,
);

const books = new Map<string, { book: ProgressBook; loaded: Promise<void> }>();
const listeners = new Set<ProgressListener>();

function open(owner: string): { book: ProgressBook; loaded: Promise<void> } {
  let opened = books.get(owner);
  if (!opened) {
    const book = new ProgressBook(deviceStorage, `progress/${owner}/`);
    book.onChange((changed) => book === progress() && announce(changed));
    books.set(owner, (opened = { book, loaded: book.load().catch(reportFault) }));
  }
  return opened;
}

function currentOwner(): string {
  const userId = session$.peek()?.userId;
  return userId && firstSynced.get() ? userId : GUEST;
}

function announce(changed: Parameters<ProgressListener>[0]): void {
  for (const listener of listeners) listener(changed);
}

/** The book of whoever holds the device now. */
export function progress(): ProgressBook {
  return open(currentOwner()).book;
}

export async function loadProgress(): Promise<void> {
  await firstSynced.loaded;
  await open(currentOwner()).loaded;
}

/** Hears changes to the current book. An empty list means that the book itself was swapped. */
export function onProgress(listener: ProgressListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * The book to sync for an account. The guest's progress is copied into the first account that
 * asks, and into no other; the guest keeps it too.
 */
export async function bookForSync(userId: string): Promise<ProgressBook> {
  const [own, guest] = [open(userId), open(GUEST)];
  await Promise.all([firstSynced.loaded, own.loaded, guest.loaded]);
  if ((firstSynced.get() ?? userId) === userId) {
    const fresh = guest.book.records("pending");
    // Together, so that no tick falls between the copy and the change of book.
    await Promise.all([own.book.merge(fresh), firstSynced.get() ?? firstSynced.set(userId)]);
    // Handed over once: a record stamped by a wrong clock would otherwise win at every sync.
    if (!hasUnsaved$.peek()) await guest.book.acceptFromServer(fresh, fresh);
  }
  return own.book;
}

/** Removes a deleted account's book from the device. */
export async function dropBook(userId: string): Promise<void> {
  const { book, loaded } = open(userId);
  await loaded;
  await book.erase();
  announce([]);
}

session$.onChange(() => announce([]));
firstSynced.onChange(() => announce([]));

onStoredElsewhere((key, text) => {
  for (const { book } of books.values()) {
    if (text !== null && key.startsWith(book.prefix)) book.absorb(key, text);
  }
});

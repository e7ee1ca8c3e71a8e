import { reportFault } from "../../platform/crashReports";
import { session$ } from "../session/session";
import { deviceStorage, onStoredElsewhere } from "../storage/deviceStorage";
import { storedValue } from "../storage/storedValue";
import { ProgressBook, type ProgressListener } from "./progressBook";

const GUEST = "guest";

/**
 * Accounts that have synced on this device, first one first. Each has a book of its own; everyone
 * else, signed in or not, writes in the guest's book.
 */
const syncedAccounts = storedValue<string[]>("syncedAccounts", (stored) =>
  Array.isArray(stored) ? stored.filter((id) => typeof id === "string") : [],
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
  return userId && syncedAccounts.get().includes(userId) ? userId : GUEST;
}

function announce(changed: Parameters<ProgressListener>[0]): void {
  for (const listener of listeners) listener(changed);
}

/** The book of whoever holds the device now. */
export function progress(): ProgressBook {
  return open(currentOwner()).book;
}

export async function loadProgress(): Promise<void> {
  await syncedAccounts.loaded;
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
  await Promise.all([syncedAccounts.loaded, own.loaded, guest.loaded]);
  const accounts = syncedAccounts.get();
  if ((accounts[0] ?? userId) === userId) await own.book.merge(guest.book.records());
  if (!accounts.includes(userId)) await syncedAccounts.set([...accounts, userId]);
  return own.book;
}

/** Removes a deleted account's book from the device. */
export async function dropBook(userId: string): Promise<void> {
  const rows = await deviceStorage.readAll(open(userId).book.prefix);
  await syncedAccounts.set(syncedAccounts.get().filter((id) => id !== userId));
  await deviceStorage.remove(rows.map(([key]) => key));
  books.delete(userId);
}

session$.onChange(() => announce([]));
syncedAccounts.onChange(() => announce([]));

onStoredElsewhere((key, text) => {
  for (const { book } of books.values()) {
    if (text !== null && key.startsWith(book.prefix)) book.absorb(key, text);
  }
});

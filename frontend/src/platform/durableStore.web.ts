import { promisifyRequest } from "idb-keyval";
import type { DurableStore, StoredText } from "./durableStoreApi";

// Browsers write localStorage to disk many seconds late, and hold only 5 MB of it.
const DATABASE = "progress-v1";
const TEXTS = "texts";

const otherTabs = new BroadcastChannel(DATABASE);
let opened: Promise<IDBDatabase> | undefined;
let askedToKeep = false;

function open(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE);
  request.onupgradeneeded = () => request.result.createObjectStore(TEXTS);
  return promisifyRequest(request);
}

async function transact<Result>(
  mode: IDBTransactionMode,
  ask: (texts: IDBObjectStore) => IDBRequest<Result>[],
): Promise<Result[]> {
  try {
    const database = await (opened ??= open());
    const transaction = database.transaction(TEXTS, mode, { durability: "strict" });
    const requests = ask(transaction.objectStore(TEXTS));
    // Without this the commit waits for the page to hear each answer, which a closing tab cannot.
    transaction.commit();
    await promisifyRequest(transaction);
    return requests.map(({ result }) => result);
  } catch (error) {
    // Safari drops the connection of a tab that has been in the background.
    opened = undefined;
    throw error;
  }
}

export const durableStore: DurableStore = {
  async keys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    return (await transact("readonly", (texts) => [texts.getAllKeys(range)])).flat() as string[];
  },
  async read(keys) {
    const found = await transact("readonly", (texts) => keys.map((key) => texts.get(key)));
    return keys.flatMap((key, at): StoredText[] =>
      found[at] === undefined ? [] : [[key, found[at]]],
    );
  },
  async swap(rows) {
    const replaced = await transact<string | undefined>("readwrite", (texts) =>
      rows.map(([key, text]) => {
        const before = texts.get(key);
        texts.put(text, key);
        return before;
      }),
    );
    otherTabs.postMessage(rows);
    return replaced.map((text) => text ?? null);
  },
  async remove(keys) {
    await transact("readwrite", (texts) => keys.map((key) => texts.delete(key)));
    otherTabs.postMessage(keys.map((key) => [key, null]));
  },
  leftBehind(prefix) {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(prefix));
    const rows = keys.map((key): StoredText => [key, localStorage.getItem(key) ?? ""]);
    return {
      rows,
      forget() {
        // A tab of that release may still be open, and have written since.
        for (const [key, text] of rows) {
          if (localStorage.getItem(key) === text) localStorage.removeItem(key);
        }
      },
    };
  },
  onWriteElsewhere(listener) {
    otherTabs.addEventListener("message", ({ data }: MessageEvent<[string, string | null][]>) => {
      for (const [key, text] of data) listener(key, text);
    });
  },
  askToKeep() {
    if (!askedToKeep) navigator.storage?.persist().catch(() => {});
    askedToKeep = true;
  },
};

import { ProgressBook } from "../data/progress/progressBook";
import { RecordStore } from "../data/progress/recordStore";
import type { DurableStore, StoredText } from "../platform/durableStoreApi";

/** A browser's storage, with as many tabs as are opened on it. They hear each other on `deliver`. */
export function memoryDevice(now?: () => number, leftBehind: StoredText[] = []) {
  const stored = new Map<string, string>();
  const tabs = new Map<DurableStore, (key: string, text: string) => void>();
  const messages: (() => void)[] = [];
  return {
    stored,
    leftBehind,
    async open(): Promise<ProgressBook> {
      const tab: DurableStore = {
        keys: async () => [...stored.keys()],
        read: async (keys) => keys.map((key) => [key, stored.get(key)!]),
        swap: async (rows) =>
          rows.map(([key, text]) => {
            const replaced = stored.get(key) ?? null;
            stored.set(key, text);
            for (const [other, hear] of tabs)
              if (other !== tab) messages.push(() => hear(key, text));
            return replaced;
          }),
        remove: async (keys) => keys.forEach((key) => stored.delete(key)),
        leftBehind: () => ({ rows: [...leftBehind], forget: () => void leftBehind.splice(0) }),
        onWriteElsewhere: (listener) => void tabs.set(tab, listener),
        askToKeep() {},
      };
      const book = new ProgressBook(new RecordStore(tab, "", now), () => {});
      await book.store.loaded;
      return book;
    },
    async deliver(): Promise<void> {
      do {
        for (const message of messages.splice(0)) message();
        await new Promise(setImmediate);
      } while (messages.length > 0);
    },
  };
}

// What the web's platform files would ask of a browser, answered as for a new guest.
import type { DurableStore } from "../../platform/durableStoreApi";

/** Addresses stay relative, so one drawing serves whatever name the website is reached by. */
export const SERVER_ADDRESS = "";

export function onWriteElsewhere(): void {}

export const durableStore: DurableStore = {
  keys: async () => [],
  read: async () => [],
  swap: async (rows) => rows.map(() => null),
  remove: async () => {},
  leftBehind: () => ({ rows: [], forget() {} }),
  onWriteElsewhere,
  askToKeep() {},
};

import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DurableStore } from "./durableStoreApi";
import { readStored, storedKeys } from "./readStored";

let lastWrite: Promise<unknown> = Promise.resolve();

function inTurn<Result>(write: () => Promise<Result>): Promise<Result> {
  const written = lastWrite.then(write);
  lastWrite = written.catch(() => {});
  return written;
}

export const durableStore: DurableStore = {
  keys: storedKeys,
  read: readStored,
  swap: (rows) =>
    inTurn(async () => {
      const replaced = new Map(await AsyncStorage.multiGet(rows.map(([key]) => key)));
      await AsyncStorage.multiSet(rows);
      return rows.map(([key]) => replaced.get(key) ?? null);
    }),
  remove: (keys) =>
    inTurn(async () => {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    }),
  leftBehind: () => ({ rows: [], forget() {} }),
  onWriteElsewhere() {},
  askToKeep() {},
};

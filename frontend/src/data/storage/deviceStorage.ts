import AsyncStorage from "@react-native-async-storage/async-storage";
import { observable } from "@legendapp/state";
import { reportFault } from "../../platform/crashReports";
import { onWriteElsewhere } from "../../platform/otherWindows";
import { readStored, storedKeys } from "../../platform/readStored";

/** The version of everything stored on the device. A new one needs a migration from the last. */
export const FORMAT = "v1/";
/** Keys under this are disposable, and go first when space runs out. */
export const CACHE_PREFIX = "cache/";

/** Settings, drafts and the cache. Progress has a store of its own, in `progress/`. */
export interface DeviceStorage {
  read(key: string): Promise<string | null>;
  readAll(prefix: string): Promise<[key: string, value: string][]>;
  /** For what the player cannot get back. It clears the cache to make room before it gives up. */
  write(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** Runs a write. If it fails, clears the cache to make room and runs it once more. */
export async function makingRoom<Result>(write: () => Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch {
    const cached = await storedKeys(FORMAT + CACHE_PREFIX);
    if (cached.length > 0) await AsyncStorage.multiRemove(cached);
    return write();
  }
}

export const deviceStorage: DeviceStorage = {
  read: (key) => AsyncStorage.getItem(FORMAT + key),
  async readAll(prefix) {
    const rows = await readStored(await storedKeys(FORMAT + prefix));
    return rows.map(([key, text]) => [key.slice(FORMAT.length), text]);
  },
  write(key, value) {
    const write = (): Promise<void> => AsyncStorage.setItem(FORMAT + key, value);
    return key.startsWith(CACHE_PREFIX) ? write() : makingRoom(write);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => FORMAT + key));
  },
};

export function onStoredElsewhere(listener: (key: string, value: string | null) => void): void {
  onWriteElsewhere((key, value) => {
    if (key.startsWith(FORMAT)) listener(key.slice(FORMAT.length), value);
  });
}

/** Undefined for what is absent or is not JSON. */
export function parseStored(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

const failedSaves = new Map<string, () => Promise<void>>();
/** True while something that the player did is held only in memory. */
export const hasUnsaved$ = observable(false);

async function attempt(name: string, save: () => Promise<void>): Promise<boolean> {
  try {
    await save();
    failedSaves.delete(name);
  } catch (error) {
    if (failedSaves.size === 0) reportFault(error);
    failedSaves.set(name, save);
  }
  hasUnsaved$.set(failedSaves.size > 0);
  return !failedSaves.has(name);
}

/**
 * Runs a save, and says whether it worked. One that fails is shown to the player, and tried again
 * when another succeeds.
 */
export async function trySave(name: string, save: () => Promise<void>): Promise<boolean> {
  const saved = await attempt(name, save);
  if (saved && failedSaves.size > 0) await retrySaves();
  return saved;
}

let retrying: Promise<unknown> | null = null;

export async function retrySaves(): Promise<void> {
  retrying ??= Promise.all([...failedSaves].map(([name, save]) => attempt(name, save)));
  await retrying;
  retrying = null;
}

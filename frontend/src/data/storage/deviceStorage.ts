import AsyncStorage from "@react-native-async-storage/async-storage";
import { observable } from "@legendapp/state";
import { reportFault } from "../../platform/crashReports";
import { onWriteElsewhere } from "../../platform/otherWindows";

/** The version of everything stored on the device. A new one needs a migration from the last. */
const FORMAT = "v1/";
/** Keys under this are disposable, and go first when space runs out. */
export const CACHE_PREFIX = "cache/";

/** The one door to the device's storage. */
export interface DeviceStorage {
  read(key: string): Promise<string | null>;
  readAll(prefix: string): Promise<[key: string, value: string][]>;
  /** For what the player cannot get back. It clears the cache to make room before it gives up. */
  write(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

async function keysUnder(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(FORMAT + prefix))
    .map((key) => key.slice(FORMAT.length));
}

/** One value that cannot be read fails its whole batch, and must not hide the others. */
async function readMany(keys: string[]): Promise<readonly (readonly [string, string | null])[]> {
  try {
    return await AsyncStorage.multiGet(keys);
  } catch (error) {
    reportFault(error);
    return Promise.all(
      keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)] as const),
    );
  }
}

export const deviceStorage: DeviceStorage = {
  read: (key) => AsyncStorage.getItem(FORMAT + key),
  async readAll(prefix) {
    const keys = await keysUnder(prefix);
    const rows = await readMany(keys.map((key) => FORMAT + key));
    return rows.flatMap(([key, value]) =>
      value === null ? [] : [[key.slice(FORMAT.length), value]],
    );
  },
  async write(key, value) {
    try {
      await AsyncStorage.setItem(FORMAT + key, value);
    } catch (error) {
      if (key.startsWith(CACHE_PREFIX)) throw error;
      await deviceStorage.remove(await keysUnder(CACHE_PREFIX));
      await AsyncStorage.setItem(FORMAT + key, value);
    }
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

/** Runs a save. One that fails is shown to the player, and tried again when another succeeds. */
export async function trySave(name: string, save: () => Promise<void>): Promise<void> {
  if ((await attempt(name, save)) && failedSaves.size > 0) await retrySaves();
}

let retrying: Promise<unknown> | null = null;

export async function retrySaves(): Promise<void> {
  retrying ??= Promise.all([...failedSaves].map(([name, save]) => attempt(name, save)));
  await retrying;
  retrying = null;
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { reportFault } from "./crashReports";
import type { StoredText } from "./durableStoreApi";

export async function storedKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** One value that cannot be read fails its whole batch, and must not hide the others. */
export async function readStored(keys: string[]): Promise<StoredText[]> {
  const rows = await AsyncStorage.multiGet(keys).catch((error: unknown) => {
    reportFault(error);
    return Promise.all(
      keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)] as const),
    );
  });
  return rows.flatMap(([key, text]) => (text === null ? [] : [[key, text]]));
}

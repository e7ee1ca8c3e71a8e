import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

/** Otherwise an iPhone's backup would carry the sign-in to another device. */
const THIS_DEVICE = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readSecret(name: string): Promise<string | null> {
  return getItemAsync(name);
}

export function writeSecret(name: string, value: string | null): Promise<void> {
  return value === null ? deleteItemAsync(name) : setItemAsync(name, value, THIS_DEVICE);
}

import { Linking } from "react-native";

/** In a new tab, where expo-linking would leave the website. */
export function openAddress(url: string): Promise<unknown> {
  return Linking.openURL(url);
}

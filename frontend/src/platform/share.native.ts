import { Platform, Share } from "react-native";

/** Opens the system's sheet. Android takes only a message, and iOS previews only a `url`. */
export async function shareLink(title: string, url: string): Promise<"offered" | "copied"> {
  await Share.share(Platform.OS === "ios" ? { title, url } : { title, message: url });
  return "offered";
}

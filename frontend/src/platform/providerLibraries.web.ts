import { maybeCompleteAuthSession } from "expo-web-browser";

export const CLIENT_KIND = "web";

/** A browser has no provider's library, and always goes through the provider's page. */
export function canUse(): boolean {
  return false;
}

export async function askLibrary(): Promise<null> {
  return null;
}

/** In the pop-up that a provider's page sent back: passes its answer to the window that waits. */
export function handBackAnswer(): boolean {
  return maybeCompleteAuthSession().type === "success";
}

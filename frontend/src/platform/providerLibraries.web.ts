import type { OfferedProvider } from "@ggr/domain/api/accounts";
import { maybeCompleteAuthSession } from "expo-web-browser";

export type { ProviderAnswer } from "./providerLibraries.native";

export const CLIENT_KIND: "phone" | "web" = "web";

/** A browser has no provider's library, and always goes through the provider's page. */
export function canUse(_offer: OfferedProvider): boolean {
  return false;
}

export async function askLibrary(_offer: OfferedProvider, _nonce: string): Promise<null> {
  return null;
}

/** In the pop-up that a provider's page sent back: passes its answer to the window that waits. */
export function handBackAnswer(): boolean {
  return maybeCompleteAuthSession().type === "success";
}

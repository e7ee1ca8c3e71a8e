import type { OfferedProvider, ProviderProof } from "@ggr/domain/api/accounts";
import { Platform } from "react-native";

export type ProviderAnswer = Omit<ProviderProof, "provider" | "secret">;

export const CLIENT_KIND: "phone" | "web" = "phone";

/** Set when the app is built, since Google's iOS library needs its URL scheme in the app. */
const GOOGLE_IOS_ID = process.env.EXPO_PUBLIC_GOOGLE_IOS_ID;

export function canUse({ name, iosLibrary }: OfferedProvider): boolean {
  if (Platform.OS === "android") return name === "google";
  return iosLibrary && (name === "apple" || !!GOOGLE_IOS_ID);
}

async function askApple(nonce: string): Promise<ProviderAnswer | null> {
  const { signInAsync, AppleAuthenticationScope: Scope } =
    await import("expo-apple-authentication");
  try {
    const answer = await signInAsync({ nonce, requestedScopes: [Scope.FULL_NAME, Scope.EMAIL] });
    return {
      idToken: answer.identityToken ?? "",
      authorizationCode: answer.authorizationCode ?? undefined,
      name: answer.fullName?.givenName ?? undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

async function askGoogle(webClientId: string, nonce: string): Promise<ProviderAnswer | null> {
  // It throws on import where it is not linked.
  const { GoogleOneTapSignIn: google } = await import("react-native-nitro-google-signin");
  google.configure({ webClientId, iosClientId: GOOGLE_IOS_ID, nonce });
  await google.checkPlayServices();
  const { data } = await google.presentExplicitSignIn();
  return data ? { idToken: data.idToken } : null;
}

/** Null when the player cancels. */
export function askLibrary(offer: OfferedProvider, nonce: string): Promise<ProviderAnswer | null> {
  return offer.name === "apple" ? askApple(nonce) : askGoogle(offer.web?.clientId ?? "", nonce);
}

/** On a phone the browser session itself receives the answer. */
export function handBackAnswer(): boolean {
  return false;
}

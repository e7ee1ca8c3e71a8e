import { createPrivateKey, type KeyObject } from "node:crypto";
import type { OfferedProvider, ProviderName } from "@ggr/domain/api/accounts";
import { createRemoteJWKSet, type JWTVerifyGetKey } from "jose";
import { z } from "zod";
import { type Environment, OperatorError, readSettings } from "../settings";

export interface Provider {
  offer: OfferedProvider;
  issuers: string[];
  audiences: string[];
  keys: JWTVerifyGetKey;
  /** Apple's: what signs our calls to its token and revocation addresses. */
  signer?: { address: string; teamId: string; keyId: string; key: KeyObject };
}

/** Only those that are set up. */
export type Providers = Partial<Record<ProviderName, Provider>>;

const Optional = z.string().optional();

const ProviderSettings = z.object({
  APPLE_SIGN_IN_APP_ID: Optional,
  APPLE_SIGN_IN_WEB_ID: Optional,
  APPLE_SIGN_IN_TEAM_ID: Optional,
  APPLE_SIGN_IN_KEY_ID: Optional,
  APPLE_SIGN_IN_KEY: Optional,
  APPLE_SIGN_IN_ISSUER: z.url().default("https://appleid.apple.com"),
  GOOGLE_SIGN_IN_WEB_ID: Optional,
  GOOGLE_SIGN_IN_IOS_ID: Optional,
  GOOGLE_SIGN_IN_ISSUER: z.url().default("https://accounts.google.com"),
  GOOGLE_SIGN_IN_KEYS_URL: z.url().default("https://www.googleapis.com/oauth2/v3/certs"),
});
type ProviderSettings = z.output<typeof ProviderSettings>;

function appleSigner(settings: ProviderSettings): Provider["signer"] {
  const { APPLE_SIGN_IN_TEAM_ID: teamId, APPLE_SIGN_IN_KEY_ID: keyId } = settings;
  const { APPLE_SIGN_IN_KEY: pem, APPLE_SIGN_IN_ISSUER: address } = settings;
  if (!teamId && !keyId && !pem) return undefined;
  if (!teamId || !keyId || !pem) {
    throw new OperatorError(
      "Set APPLE_SIGN_IN_TEAM_ID, APPLE_SIGN_IN_KEY_ID and APPLE_SIGN_IN_KEY together.",
    );
  }
  try {
    return { address, teamId, keyId, key: createPrivateKey(pem) };
  } catch {
    throw new OperatorError("APPLE_SIGN_IN_KEY must hold the text of the .p8 key file.");
  }
}

function apple(settings: ProviderSettings): Provider | undefined {
  const { APPLE_SIGN_IN_APP_ID: appId, APPLE_SIGN_IN_WEB_ID: webId } = settings;
  const issuer = settings.APPLE_SIGN_IN_ISSUER;
  if (!appId && !webId) return undefined;
  const web = webId ? { clientId: webId, authorizeUrl: `${issuer}/auth/authorize` } : null;
  return {
    offer: { name: "apple", iosLibrary: !!appId, web },
    issuers: [issuer],
    audiences: [appId, webId].filter((id) => id !== undefined),
    keys: createRemoteJWKSet(new URL(`${issuer}/auth/keys`)),
    signer: appleSigner(settings),
  };
}

function google(settings: ProviderSettings): Provider | undefined {
  const { GOOGLE_SIGN_IN_WEB_ID: webId, GOOGLE_SIGN_IN_IOS_ID: iosId } = settings;
  const issuer = settings.GOOGLE_SIGN_IN_ISSUER;
  if (!webId) return undefined;
  const web = { clientId: webId, authorizeUrl: `${issuer}/o/oauth2/v2/auth` };
  return {
    offer: { name: "google", iosLibrary: !!iosId, web },
    // Google names itself both with and without the scheme.
    issuers: [issuer, new URL(issuer).host],
    audiences: [webId, iosId].filter((id) => id !== undefined),
    keys: createRemoteJWKSet(new URL(settings.GOOGLE_SIGN_IN_KEYS_URL)),
  };
}

export function openProviders(env: Environment): Providers {
  const settings = readSettings(ProviderSettings, env);
  return { apple: apple(settings), google: google(settings) };
}

import { createPrivateKey } from "node:crypto";
import { readFileSync } from "node:fs";
import { SignJWT } from "jose";
import { z } from "zod";
import { Refusal } from "../http/refusal";
import { type Environment, readSettings } from "../settings";

const Settings = z.object({
  GOOGLE_PLAY_PACKAGE: z.string(),
  /** The service account's JSON key. */
  GOOGLE_PLAY_KEY_FILE: z.string(),
  GOOGLE_PLAY_API_URL: z.url().default("https://androidpublisher.googleapis.com"),
});
const KeyFile = z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() });
const Grant = z.object({ access_token: z.string(), expires_in: z.number() });

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const TIMEOUT_MS = 4000;
/** Google's answers for a token that it does not know, or no longer knows. */
const UNKNOWN_TOKEN = [400, 404, 410];

/** Calls a path under the app's `purchases`. Null when Google knows no such purchase. */
export type PlayApi = <Reply>(
  method: "GET" | "POST",
  path: string,
  shape: z.ZodType<Reply>,
) => Promise<Reply | null>;

/** Null when it is not set up. */
export function openPlayApi(env: Environment): PlayApi | null {
  if (!env.GOOGLE_PLAY_PACKAGE) return null;
  const settings = readSettings(Settings, env);
  const account = KeyFile.parse(JSON.parse(readFileSync(settings.GOOGLE_PLAY_KEY_FILE, "utf8")));
  const key = createPrivateKey(account.private_key);
  const base = `${settings.GOOGLE_PLAY_API_URL}/androidpublisher/v3/applications/${settings.GOOGLE_PLAY_PACKAGE}/purchases`;
  let access = { token: "", until: 0 };

  async function accessToken(): Promise<string> {
    if (Date.now() < access.until) return access.token;
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime("1h")
      .sign(key);
    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    });
    const response = await fetch(account.token_uri, {
      method: "POST",
      body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`signing in gave ${response.status}`);
    const grant = Grant.parse(await response.json());
    access = { token: grant.access_token, until: Date.now() + (grant.expires_in - 60) * 1000 };
    return access.token;
  }

  return async (method, path, shape) => {
    try {
      const headers = { authorization: `Bearer ${await accessToken()}` };
      const response = await fetch(base + path, {
        method,
        headers,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const text = await response.text();
      if (UNKNOWN_TOKEN.includes(response.status)) return null;
      if (!response.ok) throw new Error(`it answered ${response.status}`);
      return shape.parse(JSON.parse(text || "{}"));
    } catch (error) {
      console.error(`A call to Google Play failed: ${(error as Error).message}`);
      throw new Refusal(
        502,
        "store_unavailable",
        "Google Play isn't answering. Use Restore purchases in a moment.",
      );
    }
  };
}

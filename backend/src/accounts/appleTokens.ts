import type { ProviderProof } from "@ggr/domain/api/accounts";
import { SignJWT } from "jose";
import type { Provider } from "./providers";

const TIMEOUT_MS = 4000;

/** Null when it fails: neither sign-in nor deletion may hang on these calls. */
async function callApple(
  { signer }: Provider,
  path: string,
  clientId: string,
  fields: Record<string, string>,
): Promise<{ refresh_token?: string } | null> {
  if (!signer) return null;
  try {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: signer.keyId })
      .setIssuer(signer.teamId)
      .setSubject(clientId)
      .setAudience(signer.address)
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(signer.key);
    const response = await fetch(signer.address + path, {
      method: "POST",
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return JSON.parse((await response.text()) || "{}") as object;
    console.error(`Apple answered ${response.status} at ${path}`);
  } catch (error) {
    console.error(`The call to Apple's ${path} failed: ${(error as Error).name}`);
  }
  return null;
}

export async function fetchRefreshToken(
  provider: Provider,
  clientId: string,
  { authorizationCode: code, redirectUri }: ProviderProof,
): Promise<string | null> {
  if (!code) return null;
  const answer = await callApple(provider, "/auth/token", clientId, {
    grant_type: "authorization_code",
    code,
    ...(redirectUri && { redirect_uri: redirectUri }),
  });
  return answer?.refresh_token ?? null;
}

/** Apple asks for this when an account goes, and only then gives the player's name again. */
export async function revokeTokens(
  apple: Provider | undefined,
  identities: { clientId: string; refreshToken: string | null }[],
): Promise<void> {
  for (const { clientId, refreshToken: token } of identities) {
    if (!apple || !token) continue;
    await callApple(apple, "/auth/revoke", clientId, { token, token_type_hint: "refresh_token" });
  }
}

import type { ProviderProof } from "@ggr/domain/api/accounts";
import { errors, type JWTPayload, jwtVerify } from "jose";
import type { Context } from "../context";
import type { Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { fetchRefreshToken } from "./appleTokens";
import type { Provider, Providers } from "./providers";
import { sha256 } from "./sessions";

export interface Verified {
  identity: Omit<Tables["identities"], "userId">;
  /** Whether the provider answers for who holds `identity.email` today. */
  vouched: boolean;
  name: unknown;
}

const CLOCK_SLACK_SECONDS = 60;
/** What jose throws when the fault is in fetching the keys, not in the token. */
const KEY_FAULTS = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

function refused(): Refusal {
  return new Refusal(400, "bad_token", "That sign-in was not accepted. Try again.");
}

async function readClaims(provider: Provider, idToken: string, now: Date): Promise<JWTPayload> {
  try {
    const { payload } = await jwtVerify(idToken, provider.keys, {
      algorithms: ["RS256"],
      issuer: provider.issuers,
      audience: provider.audiences,
      requiredClaims: ["exp", "sub", "nonce"],
      clockTolerance: CLOCK_SLACK_SECONDS,
      currentDate: now,
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError && !KEY_FAULTS.includes(error.code)) throw refused();
    throw new Refusal(502, "provider_away", "The sign-in service is not answering. Try again.");
  }
}

/** Checks the signature, issuer, audience and expiry, and that the token is new and the caller's. */
export async function verifyProof(
  { db, now }: Context,
  providers: Providers,
  proof: ProviderProof,
): Promise<Verified> {
  const provider = providers[proof.provider];
  if (!provider) throw new Refusal(404, "not_offered", "This server does not offer that sign-in.");
  const claims = await readClaims(provider, proof.idToken, now());
  const nonce = sha256(proof.secret);
  if (claims.nonce !== nonce) throw refused();
  const isNew = await db
    .insertInto("usedNonces")
    .values({ nonce, endsAt: Math.ceil(claims.exp! + CLOCK_SLACK_SECONDS) * 1000 })
    .onConflict((conflict) => conflict.doNothing())
    .returning("nonce")
    .executeTakeFirst();
  if (!isNew) throw refused();

  // The flag comes as a boolean or as a string.
  const verified = String(claims.email_verified) === "true" && typeof claims.email === "string";
  const email = verified ? String(claims.email).toLowerCase() : null;
  const clientId = provider.audiences.find((id) => [claims.aud].flat().includes(id))!;
  return {
    identity: {
      provider: proof.provider,
      subject: claims.sub!,
      email,
      clientId,
      refreshToken: await fetchRefreshToken(provider, clientId, proof),
    },
    vouched:
      proof.provider === "google" && !!email && (email.endsWith("@gmail.com") || !!claims.hd),
    name: proof.name ?? claims.given_name,
  };
}

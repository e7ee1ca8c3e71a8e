import { RETURN_ADDRESS, RETURN_ROUTE } from "@ggr/domain/accounts/browserReturn";
import type { OfferedProvider, ProviderProof } from "@ggr/domain/api/accounts";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import i18next from "i18next";
import {
  askLibrary,
  canUse,
  CLIENT_KIND,
  type ProviderAnswer,
} from "../../platform/providerLibraries";
import { absoluteUrl } from "../api/client";
import { parseStored } from "../storage/deviceStorage";
import { randomId } from "../randomId";

const ASKS = {
  apple: { response_type: "code id_token", scope: "name email" },
  google: { response_type: "id_token", scope: "openid email profile", prompt: "select_account" },
};
const CANCELLED = ["access_denied", "user_cancelled_authorize"];

/** The provider's page posts its answer to our server, which sends the browser back here. */
async function askInBrowser(
  { name, web }: OfferedProvider,
  nonce: string,
): Promise<ProviderAnswer | null> {
  const state = `${CLIENT_KIND}.${randomId()}`;
  const redirectUri = absoluteUrl(RETURN_ROUTE);
  const query = new URLSearchParams({
    ...ASKS[name],
    client_id: web!.clientId,
    redirect_uri: redirectUri,
    response_mode: "form_post",
    state,
    nonce,
  });
  const result = await openAuthSessionAsync(
    // Apple does not read a plus sign as a space.
    `${web!.authorizeUrl}?${query.toString().replaceAll("+", "%20")}`,
    absoluteUrl(RETURN_ADDRESS[CLIENT_KIND]),
  );
  if (result.type !== "success") return null;
  const answer = new URLSearchParams(result.url.split("#")[1]);
  if (CANCELLED.includes(answer.get("error") ?? "")) return null;
  const idToken = answer.get("id_token");
  if (!idToken || answer.get("state") !== state)
    throw new Error("The answer is not for this request.");
  const user = Object(parseStored(answer.get("user"))) as { name?: { firstName?: string } };
  return {
    idToken,
    redirectUri,
    authorizationCode: answer.get("code") ?? undefined,
    name: user.name?.firstName,
  };
}

interface Challenge {
  secret: string;
  nonce: string;
}

let prepared: Challenge | undefined;

async function newChallenge(): Promise<Challenge> {
  const secret = randomId();
  return { secret, nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret) };
}

/** Does the hashing ahead of the tap. Safari blocks a window that opens after any wait. */
export function prepareToAsk(): void {
  prepared = undefined;
  newChallenge().then(
    (challenge) => (prepared = challenge),
    () => {},
  );
}

/** Has the player sign in with Apple or Google. Null when they cancel. */
export async function askProvider(offer: OfferedProvider): Promise<ProviderProof | null> {
  try {
    const { secret, nonce } = prepared ?? (await newChallenge());
    prepareToAsk();
    const answer = await (canUse(offer) ? askLibrary : askInBrowser)(offer, nonce);
    return answer && { ...answer, provider: offer.name, secret };
  } catch (cause) {
    const blocked = (cause as { code?: string }).code === "ERR_WEB_BROWSER_BLOCKED";
    throw new Error(i18next.t(blocked ? "account:signIn.blocked" : "account:signIn.failed"), {
      cause,
    });
  }
}

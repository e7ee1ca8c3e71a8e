import type { CodeInput, EmailInput } from "@ggr/domain/accounts/inputs";
import type { ProviderProof, SignInMethods } from "@ggr/domain/api/accounts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { canUse } from "../../platform/providerLibraries";
import { api } from "../api/client";
import { publicQuery } from "../api/queries";
import { dropDrafts } from "../forms/drafts";
import { session$, setSession } from "../session/session";
import { revokeSoon } from "./revocations";

function usableHere(methods: SignInMethods): SignInMethods {
  return { ...methods, providers: methods.providers.filter((offer) => offer.web || canUse(offer)) };
}

export function useSignInMethods(): UseQueryResult<SignInMethods> {
  return useQuery({ ...publicQuery("GET /api/auth/methods"), select: usableHere });
}

export function requestCode(body: EmailInput): Promise<void> {
  return api("POST /api/auth/email/code", { body });
}

export async function signInWithCode(body: CodeInput): Promise<void> {
  await setSession(await api("POST /api/auth/email/verify", { body }));
}

export async function signInWithProof(body: ProviderProof): Promise<void> {
  await setSession(await api("POST /api/auth/provider", { body }));
}

/** Works offline too: the device forgets the session now, and the server once it can be told. */
export async function signOut(): Promise<void> {
  const session = session$.peek();
  const left = setSession(null);
  if (session) await Promise.all([left, dropDrafts(session.userId), revokeSoon(session.token)]);
}

export async function signOutEverywhere(): Promise<void> {
  await api("DELETE /api/auth/sessions");
  await signOut();
}

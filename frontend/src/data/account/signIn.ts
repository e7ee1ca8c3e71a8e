import type { CodeInput, EmailInput } from "@ggr/domain/accounts/inputs";
import type { SignInMethods } from "@ggr/domain/api/accounts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "../api/client";
import { publicQuery } from "../api/queries";
import { setSession } from "../session/session";

export function useSignInMethods(): UseQueryResult<SignInMethods> {
  return useQuery(publicQuery("GET /api/auth/methods"));
}

export function requestCode(body: EmailInput): Promise<void> {
  return api("POST /api/auth/email/code", { body });
}

export async function signInWithCode(body: CodeInput): Promise<void> {
  await setSession(await api("POST /api/auth/email/verify", { body }));
}

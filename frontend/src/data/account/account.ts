import type { CodeInput, DeletionInput, NamedProfileInput } from "@ggr/domain/accounts/inputs";
import type { Account, ProviderProof } from "@ggr/domain/api/accounts";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { dropWaitingTicks } from "../achievements/waitingTicks";
import { api } from "../api/client";
import { refresh, usePersonalQuery } from "../api/queries";
import { dropDownloads } from "../downloads/folders";
import { dropBook } from "../progress/progress";
import { session$, setSession, useUserId } from "../session/session";
import { dropDrafts } from "../forms/drafts";

/** Also brings the session's role up to date, since the operator can change it at any time. */
export function useAccount(): UseQueryResult<Account> {
  const enabled = useUserId() !== null;
  const account = usePersonalQuery("GET /api/me", {}, { enabled, keep: true, staleTime: 0 });
  const { id, role } = account.data ?? {};
  useEffect(() => {
    const session = session$.peek();
    if (session && role && session.userId === id && session.role !== role)
      void setSession({ ...session, role });
  }, [id, role]);
  return account;
}

export async function changeAccount(body: Partial<NamedProfileInput>): Promise<void> {
  await api("PATCH /api/me", { body });
  await refresh("GET /api/me", "GET /api/profiles/:id", "GET /api/pages/:id/comments");
}

export async function setEmail(body: CodeInput): Promise<void> {
  await api("PUT /api/me/email", { body });
  await refresh("GET /api/me");
}

export async function linkProvider(body: ProviderProof): Promise<void> {
  await api("POST /api/me/methods", { body });
  await refresh("GET /api/me");
}

export async function removeMethod(name: string): Promise<void> {
  await api("DELETE /api/me/methods/:name", { params: { name } });
  await refresh("GET /api/me");
}

export async function deleteAccount(userId: string, body: DeletionInput): Promise<void> {
  await api("DELETE /api/me", { body });
  await setSession(null);
  // First, because deleting a download writes to the book.
  await dropDownloads((download) => download.userId === userId);
  await Promise.all([dropBook(userId), dropDrafts(userId), dropWaitingTicks(userId)]);
  void refresh("GET /api/pages/:id/comments");
}

import { useEffect } from "react";
import { readSecret, writeSecret } from "../../platform/secrets";
import { api, ApiError } from "../api/client";
import { useOnline } from "../api/connection";

/** The tokens of sessions that were signed out of, until the server has heard. */
const SECRET_NAME = "signedOut.v1";
/** Well within the size that every keychain takes. */
const MOST_TOKENS = 20;

let lastChange: Promise<unknown> = Promise.resolve();

async function readTokens(): Promise<string[]> {
  return (await readSecret(SECRET_NAME))?.split(" ") ?? [];
}

/** One at a time, so that none is lost between another's read and write. */
function changeTokens(change: (tokens: string[]) => string[]): Promise<unknown> {
  const write = async (): Promise<void> =>
    writeSecret(
      SECRET_NAME,
      change(await readTokens())
        .slice(-MOST_TOKENS)
        .join(" ") || null,
    );
  return (lastChange = lastChange.then(write).catch(() => {}));
}

async function revoke(token: string): Promise<void> {
  const config = { headers: { Authorization: `Bearer ${token}` }, asUser: null };
  const hasEnded = await api("DELETE /api/auth/session", {}, config).then(
    () => true,
    (error: unknown) => error instanceof ApiError && error.status === 401,
  );
  if (hasEnded) await changeTokens((tokens) => tokens.filter((other) => other !== token));
}

export async function revokeSoon(token: string): Promise<void> {
  await changeTokens((tokens) => [...tokens, token]);
  void revoke(token);
}

/** Ends the sessions that were signed out of offline, at launch and on coming back online. */
export function useRevocations(): void {
  const online = useOnline();
  useEffect(() => {
    if (online)
      readTokens().then(
        (tokens) => tokens.forEach((token) => void revoke(token)),
        () => {},
      );
  }, [online]);
}

import { batch, event, observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import { onWriteElsewhere } from "../../platform/otherWindows";
import { readSecret, writeSecret } from "../../platform/secrets";
import { parseStored, trySave } from "../storage/deviceStorage";

export interface Session {
  token: string;
  userId: string;
  role: "user" | "staff";
}

const SECRET_NAME = "session.v1";

/** Null for a guest. */
export const session$ = observable<Session | null>(null);
/** Whose progress shows: the member's, also once their sign-in has expired. Null for the guest. */
export const shownAccount$ = observable<string | null>(null);
/** Fires when the server wants a sign-in; the navigator then shows that screen. */
export const signInWanted = event();

/** A sign-in that has expired is stored without its token. */
function adopt(stored: unknown): void {
  const { token, userId, role } = Object(stored) as Partial<Session>;
  const account = typeof userId === "string" ? userId : null;
  const signedIn = account !== null && typeof token === "string";
  batch(() => {
    shownAccount$.set(account);
    session$.set(
      signedIn ? { token, userId: account, role: role === "staff" ? "staff" : "user" } : null,
    );
  });
}

async function store(session: Partial<Session> | null): Promise<void> {
  adopt(session);
  await trySave(SECRET_NAME, () => writeSecret(SECRET_NAME, session && JSON.stringify(session)));
}

export async function loadSession(): Promise<void> {
  adopt(parseStored(await readSecret(SECRET_NAME).catch(() => null)));
}

onWriteElsewhere((key, text) => {
  if (key === SECRET_NAME) adopt(parseStored(text));
});

/** Null signs out, and the guest's progress shows again. */
export function setSession(session: Session | null): Promise<void> {
  return store(session);
}

/** The server no longer takes the token. The player did not leave, so their progress stays. */
export function expireSession(): Promise<void> {
  const userId = shownAccount$.peek();
  return store(userId === null ? null : { userId });
}

/** Null for a guest. */
export function useUserId(): string | null {
  return useSelector(() => session$.get()?.userId ?? null);
}

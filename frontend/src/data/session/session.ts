import { event, observable } from "@legendapp/state";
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
/** Fires when the server wants a sign-in; the navigator then shows that screen. */
export const signInWanted = event();

function restore(text: string | null): Session | null {
  const { token, userId, role } = Object(parseStored(text)) as Partial<Session>;
  if (typeof token !== "string" || typeof userId !== "string") return null;
  return { token, userId, role: role === "staff" ? "staff" : "user" };
}

export async function loadSession(): Promise<void> {
  session$.set(restore(await readSecret(SECRET_NAME).catch(() => null)));
}

onWriteElsewhere((key, text) => {
  if (key === SECRET_NAME) session$.set(restore(text));
});

export function setSession(session: Session | null): Promise<void> {
  session$.set(session);
  return trySave(SECRET_NAME, () => writeSecret(SECRET_NAME, session && JSON.stringify(session)));
}

/** Null for a guest. */
export function useUserId(): string | null {
  return useSelector(() => session$.get()?.userId ?? null);
}

import i18next from "i18next";
import { useEffect, useReducer } from "react";
import { ApiError } from "../api/client";
import { useOnline } from "../api/connection";
import { showNotice } from "../notices";
import { useUserId } from "../session/session";
import { storedValue } from "../storage/storedValue";

/** The server has heard the tick and will never take it. After any other failure it waits. */
const REFUSALS = [400, 403, 404];
const RETRY_MS = 30_000;

interface WaitingTick {
  userId: string;
  achievementId: string;
  earned: boolean;
  /** Milliseconds since 1970. */
  at: number;
}

function isTick(value: unknown): value is WaitingTick {
  const { userId, achievementId, earned, at } = Object(value) as WaitingTick;
  return (
    [userId, achievementId, earned, at].map((field) => typeof field).join() ===
    "string,string,boolean,number"
  );
}

/** Every tick and untick is stored here first, and leaves once the server has it. */
export const waitingTicks = storedValue("earnedWaiting", (stored) =>
  Array.isArray(stored) ? stored.filter(isTick) : [],
);

async function dropTicks(
  doomed: (tick: WaitingTick) => boolean,
  ...added: WaitingTick[]
): Promise<void> {
  await waitingTicks.loaded;
  await waitingTicks.set([...waitingTicks.get().filter((tick) => !doomed(tick)), ...added]);
}

export function setEarned(userId: string, achievementId: string, earned: boolean): void {
  const tick = { userId, achievementId, earned, at: Date.now() };
  void dropTicks((other) => other.userId === userId && other.achievementId === achievementId, tick);
}

export function dropWaitingTicks(userId: string): Promise<void> {
  return dropTicks((tick) => tick.userId === userId);
}

async function send(tick: WaitingTick): Promise<void> {
  const { userId, achievementId, earned, at } = tick;
  const { saveProgress } = await import("./savedProgress");
  try {
    await saveProgress(userId, achievementId, { earned, waitedMs: Math.max(0, Date.now() - at) });
  } catch (error) {
    if (!(error instanceof ApiError && REFUSALS.includes(error.status ?? 0))) throw error;
    showNotice({ message: i18next.t("achievements:notSaved", { reason: error.message }) });
  }
  await dropTicks((other) => other.achievementId === achievementId && other.at === at);
}

/** One at a time, so that a tick and an untick arrive in the order they were made. */
let turn: Promise<unknown> = Promise.resolve();

/** Sends the signed-in member's ticks whenever the server can be reached. */
export function useWaitingTicks(): void {
  const userId = useUserId();
  const online = useOnline();
  const next = waitingTicks.useValue().find((tick) => tick.userId === userId);
  const [tries, tryAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!next || !online) return;
    let wanted = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    turn = turn
      .then(() => (wanted ? send(next) : undefined))
      .catch(() => {
        if (wanted) timer = setTimeout(tryAgain, RETRY_MS);
      });
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [next, online, tries]);
}

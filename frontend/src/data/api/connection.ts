import { computed, observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";

const PROBE_EVERY_MS = 2000;

const hasNetwork$ = observable(true);
/** Set by every request: false when the server was slow, broken or unreachable. */
export const serverAnswers$ = observable(true);
export const online$ = computed(() => hasNetwork$.get() && serverAnswers$.get());

export function useOnline(): boolean {
  return useSelector(online$);
}

/** Follows the network, and while the server is away calls `probe` until it is back. */
export function watchConnection(probe: () => Promise<unknown>): () => void {
  // Our own requests say whether the server is there, so NetInfo need not call anyone.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let probing = false;
  const check = (): void => {
    if (probing || serverAnswers$.peek()) return;
    probing = true;
    const done = (): void => void (probing = false);
    probe().then(done, done);
  };
  const timer = setInterval(check, PROBE_EVERY_MS);
  const follow = (connected: boolean): void => {
    hasNetwork$.set(connected);
    check();
  };
  const stops = [
    NetInfo.addEventListener(({ isConnected }) => follow(isConnected !== false)),
    // In Chromium, NetInfo does not hear the browser go offline and online. This does.
    onlineManager.subscribe(follow),
  ];
  return () => {
    clearInterval(timer);
    for (const stop of stops) stop();
  };
}

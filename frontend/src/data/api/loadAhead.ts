import { queryClient } from "./queryClient";

/** Long enough for a screen whose code has just arrived to ask for its answers. */
const PAUSE_MS = 100;

let queue: Promise<unknown> = Promise.resolve();

async function untilQuiet(): Promise<void> {
  do await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
  while (queryClient.isFetching({ predicate: ({ state }) => state.data === undefined }) > 0);
}

/**
 * Fetches code that nobody has asked for yet: one thing at a time, and while no screen is waiting
 * for an answer. Offline this fails, and whoever needs the code tries again.
 */
export function loadAhead(load: () => Promise<unknown>): void {
  queue = queue
    .then(untilQuiet)
    .then(load)
    .catch(() => {});
}

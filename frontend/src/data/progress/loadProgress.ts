import { reportFault } from "../../platform/crashReports";
import { shownAccount$ } from "../session/session";
import { noteSignIn, separateAccounts } from "./guestProgress";
import { progress } from "./progress";

let stopWatching: (() => void) | undefined;

/** Loads what the first screen shows. Ticks follow behind it, however many there are. */
export async function loadProgress(): Promise<void> {
  const userId = shownAccount$.peek();
  const { guidesLoaded } = progress().store;
  await separateAccounts(userId).catch(reportFault);
  stopWatching?.();
  stopWatching = shownAccount$.onChange(
    ({ value }) => {
      if (value) void noteSignIn(value);
    },
    { initial: true },
  );
  await guidesLoaded;
}

/** Every screen that can change progress waits for this. */
export async function allProgressLoaded(): Promise<void> {
  await progress().store.loaded;
}

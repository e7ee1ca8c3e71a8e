import { joinedRecord } from "@ggr/domain/progress/join";
import { FIRST_RUN } from "@ggr/domain/progress/kinds";
import { parseRunKey, UNNAMED_FIRST_RUN } from "@ggr/domain/progress/runs";
import { durableStore } from "../../platform/durableStore";
import { deviceStorage, FORMAT, trySave } from "../storage/deviceStorage";
import { bookOf } from "./progress";
import { useProgress } from "./useProgress";

const OFFER = "guest";
/** Stored once this device has given each account its own progress. */
const SEPARATED = `${FORMAT}accountsSeparated`;

/** Copies the guest's progress into an account's, and says whether it was saved. */
export async function addGuestProgress(userId: string): Promise<boolean> {
  const [{ store }, guest] = [bookOf(userId), bookOf(null)];
  const runs = await store.records("all", ({ kind }) => kind === "run");
  const records = await guest.belongings();
  // The guest's first run is added to the account's, which returns if it was deleted.
  const deletedRuns = runs
    .filter(({ id, value }) => {
      const { gameId, runId } = parseRunKey(id);
      const played =
        guest.store.countInGame("found", gameId) > 0 || guest.store.record("position", gameId);
      return value === null && runId === FIRST_RUN && played;
    })
    .map((run) => ({ ...run, value: UNNAMED_FIRST_RUN }));
  const now = Date.now();
  return store.merge(records.concat(deletedRuns), (guests, own) => joinedRecord(guests, own, now));
}

/** At an account's first sign-in on this device, raises the question if the guest has anything. */
export async function noteSignIn(userId: string): Promise<void> {
  const book = bookOf(userId);
  const wasHere = await book.store.loaded;
  if (wasHere || book.get("offerGuest", OFFER) !== undefined) return;
  await book.set("offerGuest", OFFER, (await bookOf(null).belongings()).length > 0);
}

export function useGuestOffer(): boolean {
  return useProgress((book) => book.get("offerGuest", OFFER) === true);
}

export async function answerGuestOffer(userId: string, add: boolean): Promise<void> {
  if (add) await addGuestProgress(userId);
  await bookOf(userId).set("offerGuest", OFFER, false);
}

/**
 * Release 0.1.0 showed the guest's progress to every account until one had synced. Whoever is
 * signed in at the upgrade keeps what they saw; any other is asked at their next sign-in.
 */
export async function separateAccounts(userId: string | null): Promise<void> {
  if ((await durableStore.read([SEPARATED])).length > 0) return;
  if (userId && (await deviceStorage.read("firstSyncedAccount")) === null) {
    await bookOf(userId).set("offerGuest", OFFER, false);
    if (!(await addGuestProgress(userId))) return;
  }
  await trySave(SEPARATED, async () => void (await durableStore.swap([[SEPARATED, "true"]])));
}

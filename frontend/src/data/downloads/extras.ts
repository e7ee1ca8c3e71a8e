import { hasBenefit } from "@ggr/domain/billing/benefits";
import { forgetRoutes } from "../api/keptAnswers";
import { type ReadKey, refresh } from "../api/queries";
import { storedValue } from "../storage/storedValue";
import type { Heard } from "./lapse";
import { changeCopy, downloads, isReadable } from "./records";

/** The routes that tell a member with extras more than others. */
const TELLING: ReadKey[] = [
  "GET /api/maps/:id/marker-table",
  "GET /api/maps/:id/shapes",
  "GET /api/markers/:id",
  "GET /api/games/:id/checklists",
  "GET /api/checklists/:id",
  "GET /api/entries/:id/locations",
  "GET /api/games/:id/goals",
  "GET /api/games/:id/search",
];

/** The games whose extras were last heard to be held. An empty id is every game. */
const lastHeld = storedValue("extrasHeld", (stored) =>
  Array.isArray(stored) ? stored.map(String) : [],
);

/**
 * Takes away the extras that the server says the member no longer has: from downloads at once,
 * with no days of grace, and from the cache.
 */
export async function reviewExtras({ userId, held, at }: Heard): Promise<void> {
  await lastHeld.loaded;
  const has = (gameId: string): boolean => hasBenefit(held, "mapExtras", gameId);
  const before = lastHeld.get();
  const now = [...new Set(held.map(({ gameId }) => gameId ?? ""))].filter(has);
  const changed = now.join() !== before.join();
  const own = downloads.get().filter((download) => download.userId === userId);
  // An answer from before the download says nothing about what the server granted for it.
  const lapsed = own
    .filter(isReadable)
    .filter(({ guide, copy }) => copy.extras && at >= copy.extras.at && !has(guide.id));
  if (!changed && lapsed.length === 0) return;

  await Promise.all(
    lapsed.map((download) => {
      const { bytes, extras } = download.copy;
      return changeCopy(download, { extras: undefined, bytes: bytes - (extras?.bytes ?? 0) });
    }),
  );
  if (lapsed.length > 0 || !before.every(has)) {
    await forgetRoutes(TELLING);
    for (const { id } of own) await (await import("./folders")).pruneIdle(id);
  }
  await lastHeld.set(now);
  await refresh("GET /api/guides/:id/download/edition");
}

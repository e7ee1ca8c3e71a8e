import type { ImportResult, ShelfStatus } from "../api/shelf";
import { type CatalogueGame, type ShelfRecord, steamKey } from "./arrange";

export interface StoreGame {
  appId: number;
  name: string;
  minutes: number;
  /** Played in the last two weeks. */
  recent: boolean;
}

export interface ImportPlan extends Pick<ImportResult, "unstarted" | "playingAre"> {
  games: (StoreGame & { status: ShelfStatus })[];
}

/** How many games stand in for the current ones of a player who has been away. */
const MOST_PLAYED = 5;

/**
 * Sorts a store library onto the shelves. Recent games are being played, the others that were
 * started have been, and the rest are left out. A library without any playtime, as when its owner
 * hides that, tells nothing apart: all of it is taken as being played.
 */
export function planImport(library: readonly StoreGame[]): ImportPlan {
  const started = library.filter(({ minutes, recent }) => recent || minutes > 0);
  if (started.length === 0) {
    const games = library.map((game) => ({ ...game, status: "playing" as const }));
    return { games, unstarted: 0, playingAre: "all" };
  }
  const recent = started.filter((game) => game.recent);
  const byPlaytime = (a: StoreGame, b: StoreGame): number =>
    b.minutes - a.minutes || a.appId - b.appId;
  const playing = new Set(
    recent.length > 0 ? recent : started.sort(byPlaytime).slice(0, MOST_PLAYED),
  );
  return {
    games: started.map((game) => ({ ...game, status: playing.has(game) ? "playing" : "played" })),
    unstarted: library.length - started.length,
    playingAre: recent.length > 0 ? "recent" : "mostPlayed",
  };
}

export interface ImportChanges extends Pick<ImportResult, "added" | "moved"> {
  /** To store. None replaces a choice of the member's. */
  records: ShelfRecord[];
  /** The keys of those that are new, and of those that leave each shelf. */
  before: Record<"absent" | ShelfStatus, string[]>;
}

/** What a plan would change. `added` and `moved` hold only what the member would see change. */
export function compareImport(
  games: ImportPlan["games"],
  held: readonly ShelfRecord[],
  gameOfKey: ReadonlyMap<string, CatalogueGame>,
): ImportChanges {
  const idOf = ({ key }: { key: string }): string => gameOfKey.get(key)?.id ?? key;
  const byKey = new Map(held.map((record) => [record.key, record]));
  const chosen = new Set(held.filter(({ chosenAt }) => chosenAt > 0).map(idOf));
  const changes: ImportChanges = {
    records: [],
    before: { absent: [], playing: [], played: [] },
    added: { playing: 0, played: 0 },
    moved: { playing: [], played: [] },
  };
  for (const { appId, name, status } of games) {
    const record = { key: steamKey(appId), name, status, chosenAt: 0 };
    const old = byKey.get(record.key);
    if (old?.chosenAt || old?.status === "removed") continue;
    if (old?.name !== name || old.status !== status) changes.records.push(record);
    if (old?.status === status) continue;
    changes.before[old?.status ?? "absent"].push(record.key);
    if (chosen.has(idOf(record))) continue;
    const game = gameOfKey.get(record.key);
    if (old) changes.moved[status].push(game?.listed ? game.title : name);
    else changes.added[status]++;
  }
  return changes;
}

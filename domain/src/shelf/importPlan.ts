import type { ImportResult, ShelfStatus } from "../api/shelf";

export interface StoreGame {
  appId: number;
  name: string;
  minutes: number;
  /** Played in the last two weeks. */
  recent: boolean;
}

export interface ImportPlan extends Omit<ImportResult, "added"> {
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

import type { ShelfGame, ShelfStatus } from "../api/shelf";
import { compareKeys, sortKey } from "../text/sortKey";

/** What an import or the member said about a game. */
export interface ShelfRecord {
  /** A game's id, or a `steamKey`. */
  key: string;
  /** Steam's name for it; empty under a game's id. */
  name: string;
  /** A removal is recorded, so that an import does not undo it. */
  status: ShelfStatus | "removed";
  /** When the member last chose the status, in milliseconds; 0 while it is an import's. */
  chosenAt: number;
}

export interface CatalogueGame {
  id: string;
  title: string;
  coverUrl: string | null;
  listed: boolean;
}

export function steamKey(appId: number): string {
  return `steam:${appId}`;
}

/**
 * The shelf that a member sees. Records are matched to the catalogue as it is now, so an imported
 * game gains its guide when that is published, and is one game with a copy added by hand. The
 * member's latest choice outranks any import.
 */
export function arrangeShelf(
  records: readonly ShelfRecord[],
  gameOfKey: ReadonlyMap<string, CatalogueGame>,
): ShelfGame[] {
  const groups = new Map<string, ShelfRecord[]>();
  for (const record of records) {
    const id = gameOfKey.get(record.key)?.id ?? record.key;
    groups.set(id, [...(groups.get(id) ?? []), record]);
  }
  const games = [...groups].flatMap(([id, group]): ShelfGame[] => {
    const { status } = group.reduce((a, b) => (b.chosenAt > a.chosenAt ? b : a));
    const imported = group.find(({ name }) => name !== "");
    const game = gameOfKey.get(id);
    const shown = game?.listed
      ? { id, gameId: id, title: game.title, coverUrl: game.coverUrl }
      : imported && { id: imported.key, gameId: null, title: imported.name, coverUrl: null };
    if (!shown || status === "removed") return [];
    return [{ ...shown, status, source: imported ? "import" : "manual" }];
  });
  return games
    .map((game) => ({ game, place: `${game.gameId ? 0 : 1}${sortKey(game.title)}\t${game.id}` }))
    .sort((a, b) => compareKeys(a.place, b.place))
    .map(({ game }) => game);
}

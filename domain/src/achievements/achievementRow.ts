import type { AchievementRow } from "../api/achievements";
import { placeOf } from "../guides/guideOrder";
import type { Entry } from "../listing/listing";
import { searchKey } from "../text/search";
import { sortKey } from "../text/sortKey";

/** Achievements follow all the games, and run by their game's title. */
export function achievementPlace(game: { id: string; title: string }, id: string): string {
  return placeOf(["1", sortKey(game.title)], `${game.id}\t${id}`);
}

export function achievementEntry(row: AchievementRow): Entry<AchievementRow> {
  const { game, achievement } = row;
  const texts = achievement
    ? [achievement.name, achievement.requirement, game.title]
    : [game.title, game.publisher];
  return {
    row,
    texts,
    areNames: !achievement,
    searchKey: searchKey(...texts),
    place: achievement
      ? achievementPlace(game, row.id)
      : placeOf(["0", sortKey(game.title)], row.id),
  };
}

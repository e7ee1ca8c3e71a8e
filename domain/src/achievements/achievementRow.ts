import type { AchievementRow } from "../api/achievements";
import { placeOf } from "../guides/guideOrder";
import type { Entry } from "../listing/listing";
import { searchKey } from "../text/search";
import { sortKey } from "../text/sortKey";

/** Games come first, by title; then achievements, by name. `key` is the stored search key. */
export function achievementEntry(row: AchievementRow, key?: string): Entry<AchievementRow> {
  const { game, achievement } = row;
  const texts = achievement
    ? [achievement.name, achievement.requirement]
    : [game.title, game.publisher];
  return {
    row,
    texts,
    searchKey: key ?? searchKey(...texts),
    place: placeOf([achievement ? "1" : "0", sortKey(achievement?.name ?? game.title)], row.id),
  };
}

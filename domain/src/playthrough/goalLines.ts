import type { GoalKind, Goals } from "../content/goals";
import { type GroupTally, sumOf } from "./goals";
import type { Tally } from "./tally";

/** A line of the Progress screen, with the groups that it sums. */
export interface GoalLine<Subject> extends Tally {
  subject: Subject;
  tallies: GroupTally[];
}

/** A whole map, one of its regions, or what lies in none of them. */
export type Area = { mapId: string } & (
  { level: "map" | "region"; name: string } | { level: "elsewhere" }
);

function lineOf<Subject>(subject: Subject, tallies: GroupTally[]): GoalLine<Subject> {
  return { subject, tallies, ...sumOf(tallies) };
}

function listedBy(
  field: "kind" | "place",
  count: number,
  tallies: readonly GroupTally[],
): GroupTally[][] {
  const lists = Array.from({ length: count }, (): GroupTally[] => []);
  for (const tally of tallies) lists[tally.group[field] ?? -1]?.push(tally);
  return lists;
}

/** These add up to the game's total. */
export function linesByKind(
  { kinds }: Goals,
  tallies: readonly GroupTally[],
): GoalLine<GoalKind>[] {
  const lists = listedBy("kind", kinds.length, tallies);
  return kinds
    .map((kind, index) => lineOf(kind, lists[index] ?? []))
    .filter(({ total }) => total > 0);
}

/** Each map, followed by its regions where it has collectibles in any. */
export function linesByArea({ places }: Goals, tallies: readonly GroupTally[]): GoalLine<Area>[] {
  const maps = new Map<string, { name: string; parts: GoalLine<Area>[] }>();
  listedBy("place", places.length, tallies).forEach((list, index) => {
    const place = places[index];
    if (!place || list.length === 0) return;
    const { mapId, mapName, regionName: name } = place;
    const map = maps.get(mapId) ?? { name: mapName, parts: [] };
    map.parts.push(
      lineOf(
        name === null ? { mapId, level: "elsewhere" } : { mapId, level: "region", name },
        list,
      ),
    );
    maps.set(mapId, map);
  });
  return [...maps].flatMap(([mapId, { name, parts }]) => [
    lineOf<Area>(
      { mapId, level: "map", name },
      parts.flatMap((part) => part.tallies),
    ),
    ...(parts[0]?.subject.level === "region" ? parts : []),
  ]);
}

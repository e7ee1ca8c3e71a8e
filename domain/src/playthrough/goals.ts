import { inChunks, type Work } from "../chunks";
import type { GoalGroup, Goals } from "../content/goals";
import { childId } from "../ids";
import { isOn, type OffTags } from "./tags";
import { addTo, type Tally } from "./tally";

/** The ticked ids of one owner, such as a map. */
export type TicksOf = (ownerId: string) => ReadonlyMap<string, unknown>;

/** A group and how much of it is done. */
export interface GroupTally extends Tally {
  group: GoalGroup;
}

interface OwnerIndex {
  groups: GoalGroup[];
  byName: Map<string, GoalGroup>;
  /** Fills `byName` from the owner's first tick on. A count that is dropped leaves it to the next. */
  naming?: Work;
  counted?: { stamp: object; done: Map<GoalGroup | undefined, number> };
}

const indexes = new WeakMap<Goals, Map<string, OwnerIndex>>();

function ownersOf(goals: Goals): Map<string, OwnerIndex> {
  let owners = indexes.get(goals);
  if (owners) return owners;
  indexes.set(goals, (owners = new Map()));
  for (const group of goals.groups) {
    const owner: OwnerIndex = owners.get(group.ownerId) ?? { groups: [], byName: new Map() };
    owner.groups.push(group);
    owners.set(group.ownerId, owner);
  }
  return owners;
}

function* fillNames({ groups, byName }: OwnerIndex): Work {
  for (const group of groups) {
    const names = group.names.split(" ");
    yield* inChunks(names.length, (from, to) => {
      for (let at = from; at < to; at++) byName.set(names[at]!, group);
    });
  }
}

/**
 * The groups that count. It walks the player's ticks, not the game's markers, and only those of
 * owners whose stamp is another object than last time.
 */
export function* tallyGroups(
  goals: Goals,
  off: OffTags,
  ticksOf: TicksOf,
  stampOf: (ownerId: string) => object = () => ({}),
): Work<GroupTally[]> {
  const owners = ownersOf(goals);
  for (const [ownerId, owner] of owners) {
    const stamp = stampOf(ownerId);
    if (owner.counted?.stamp === stamp) continue;
    const done = new Map<GoalGroup | undefined, number>();
    const start = childId(ownerId, "").length;
    const ids = [...ticksOf(ownerId).keys()];
    if (ids.length > 0) while (!(owner.naming ??= fillNames(owner)).next().done) yield;
    yield* inChunks(ids.length, (from, to) => {
      for (let at = from; at < to; at++) {
        const group = owner.byName.get(ids[at]!.slice(start));
        done.set(group, (done.get(group) ?? 0) + 1);
      }
    });
    owner.counted = { stamp, done };
  }
  return goals.groups
    .filter(({ tags }) => isOn(tags, off))
    .map((group) => {
      const done = owners.get(group.ownerId)?.counted?.done.get(group) ?? 0;
      return { group, done, total: group.count };
    });
}

export function sumOf(tallies: readonly Tally[]): Tally {
  const sum = { done: 0, total: 0 };
  for (const tally of tallies) addTo(sum, tally);
  return sum;
}

/** The first of `preferred` that is open in these groups, or else their first open one. */
export function nextGoal(
  tallies: readonly GroupTally[],
  preferred: readonly string[],
  ticksOf: TicksOf,
): string | undefined {
  const open = new Set(
    tallies.flatMap(({ group: { ownerId, names } }) => {
      const ticks = ticksOf(ownerId);
      return names
        .split(" ")
        .map((name) => childId(ownerId, name))
        .filter((id) => !ticks.has(id));
    }),
  );
  const [first] = open;
  return preferred.find((id) => open.has(id)) ?? first;
}

/** A tick to copy when an editor has changed which record a thing is ticked under. */
export interface TickMove {
  from: string;
  to: string;
  /** When they parted. Up to then unticks carry too; without it only ticks do. */
  until?: number;
}

export function tickMoves({ sharedTicks, formerTicks }: Goals): TickMove[] {
  return [
    ...formerTicks.map(({ id, markerId, until }) => ({ from: markerId, to: id, until })),
    ...Object.entries(sharedTicks).map(([from, to]) => ({ from, to })),
  ];
}

import { CHUNK, inChunks, type Work } from "../chunks";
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

/**
 * The ids of one owner whose ticks have changed. The list only grows, and another list means that
 * any may differ.
 */
export type ChangesOf = (ownerId: string) => readonly string[];

/** How far an owner's ticks are counted. Work that is dropped leaves the rest to the next. */
interface Count {
  changes: readonly string[];
  /** How many of `changes` are counted or due. */
  heard: number;
  due: string[];
  /** 1 for each place in `groupAt` that is counted as ticked. */
  ticked: Uint8Array;
  done: Map<GoalGroup, number>;
}

interface OwnerIndex {
  groups: GoalGroup[];
  /** Each name's place in `groupAt`. */
  places: Map<string, number>;
  groupAt: GoalGroup[];
  /** Fills those two from the owner's first tick on. */
  naming?: Work;
  count?: Count;
}

const indexes = new WeakMap<Goals, Map<string, OwnerIndex>>();

function ownersOf(goals: Goals): Map<string, OwnerIndex> {
  let owners = indexes.get(goals);
  if (owners) return owners;
  indexes.set(goals, (owners = new Map()));
  for (const group of goals.groups) {
    const owner: OwnerIndex = owners.get(group.ownerId) ?? {
      groups: [],
      places: new Map(),
      groupAt: [],
    };
    owner.groups.push(group);
    owners.set(group.ownerId, owner);
  }
  return owners;
}

function* fillNames({ groups, places, groupAt }: OwnerIndex): Work {
  for (const group of groups) {
    const names = group.names.split(" ");
    yield* inChunks(names.length, (from, to) => {
      for (let at = from; at < to; at++) places.set(names[at]!, groupAt.push(group) - 1);
    });
  }
}

function* countTicks(
  ownerId: string,
  owner: OwnerIndex,
  ticksOf: TicksOf,
  changesOf: ChangesOf,
): Work {
  const changes = changesOf(ownerId);
  if (owner.count?.changes !== changes) {
    owner.count = {
      changes,
      heard: changes.length,
      due: [...ticksOf(ownerId).keys()],
      ticked: new Uint8Array(owner.groups.reduce((sum, { count }) => sum + count, 0)),
      done: new Map(),
    };
  }
  const { count, places, groupAt } = owner;
  const { due, ticked, done } = count;
  while (count.heard < changes.length) due.push(changes[count.heard++]!);
  if (due.length > 0) while (!(owner.naming ??= fillNames(owner)).next().done) yield;

  const start = childId(ownerId, "").length;
  while (due.length > 0) {
    const ticks = ticksOf(ownerId);
    for (const id of due.splice(-CHUNK)) {
      const place = places.get(id.slice(start));
      if (place === undefined) continue;
      const step = Number(ticks.has(id)) - ticked[place]!;
      ticked[place]! += step;
      done.set(groupAt[place]!, (done.get(groupAt[place]!) ?? 0) + step);
    }
    yield;
  }
}

/**
 * The groups that count. It walks the player's ticks, not the game's markers, and from the second
 * time on only those that have changed.
 */
export function* tallyGroups(
  goals: Goals,
  off: OffTags,
  ticksOf: TicksOf,
  changesOf: ChangesOf = () => [],
): Work<GroupTally[]> {
  const owners = ownersOf(goals);
  for (const [ownerId, owner] of owners) yield* countTicks(ownerId, owner, ticksOf, changesOf);
  return goals.groups
    .filter(({ tags }) => isOn(tags, off))
    .map((group) => {
      const done = owners.get(group.ownerId)?.count?.done.get(group) ?? 0;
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

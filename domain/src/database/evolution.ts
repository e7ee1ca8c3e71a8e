interface Evolving {
  id: string;
  evolvesTo: readonly string[];
}

export interface Link<Creature> {
  creature: Creature;
  /** From 0. */
  stage: number;
  from: Creature[];
}

/**
 * Gives everything that evolution connects to a creature, branches and merges included, by stage.
 * Every member gives the same chain. Empty for a creature that has no evolutions.
 */
export function evolutionChains<Creature extends Evolving>(
  creatures: readonly Creature[],
): (id: string) => Link<Creature>[] {
  const links = new Map<string, Link<Creature>>(
    creatures.map((creature) => [creature.id, { creature, stage: 0, from: [] }]),
  );
  const linksOf = (ids: readonly string[]): Link<Creature>[] =>
    [...new Set(ids)].flatMap((other) => links.get(other) ?? []);
  const nextOf = ({ creature }: Link<Creature>): Link<Creature>[] =>
    linksOf(creature.evolvesTo.filter((other) => other !== creature.id));
  for (const link of links.values()) {
    for (const next of nextOf(link)) next.from.push(link.creature);
  }

  const places = new Map([...links.values()].map((link, place) => [link, place]));
  const chains = new Map<string, Link<Creature>[]>();

  return (id) => chains.get(id) ?? chainOf(id);

  function chainOf(id: string): Link<Creature>[] {
    // A set's loop also visits what is added to it on the way.
    const family = new Set(linksOf([id]));
    for (const link of family) {
      for (const next of nextOf(link)) family.add(next);
      for (const earlier of link.from) family.add(links.get(earlier.id)!);
    }
    if (family.size < 2) return [];

    const members = [...family].sort((a, b) => places.get(a)! - places.get(b)!);
    const awaited = new Map(members.map((link) => [link, link.from.length]));
    const placed = new Set<Link<Creature>>();
    // A creature waits for all that evolve into it. Forms that turn back into each other would wait
    // for ever, so the first of them to be reached goes ahead, or else the first that is listed.
    const placeFrom = (reached: Set<Link<Creature>>): void => {
      for (const start of reached) {
        const ready = placed.has(start) ? [] : [start];
        for (const link of ready) {
          placed.add(link);
          for (const next of nextOf(link).filter((next) => !placed.has(next))) {
            reached.add(next);
            next.stage = Math.max(next.stage, link.stage + 1);
            awaited.set(next, awaited.get(next)! - 1);
            if (awaited.get(next) === 0) ready.push(next);
          }
        }
      }
    };
    placeFrom(new Set(members.filter(({ from }) => from.length === 0)));
    for (const link of members) placeFrom(new Set([link]));
    for (const { creature } of members) chains.set(creature.id, members);
    return members.sort((a, b) => a.stage - b.stage);
  }
}

import { append } from "../directory";
import { type EditorId, haveOtherIds, withEqualIds } from "./editorIds";

/** An id that was given out, and what its holder looked like when last published. */
export interface Holder<Traits> extends EditorId {
  /** The part of the id after its owner's. */
  name: string;
  traits: Traits;
  gone?: true;
}

/** Something in the folder that needs an id. */
export interface Claimant<Traits> extends EditorId {
  traits: Traits;
  /** The holder that the editor says it is, by its name or its earlier editor's id. */
  continues?: string;
  /** The name to give it if it is new. */
  wanted(): string;
}

/** One way to recognise that a claimant is an earlier holder. */
export type Rule<Traits> = (matching: Matching<Traits>) => void;

export interface Candidate<Traits> {
  holder: Holder<Traits>;
  claimant: Claimant<Traits>;
  score: number;
}

/** Pairs what is in the folder with what was published before, one to one. */
export class Matching<Traits> {
  private readonly pairs = new Map<Claimant<Traits>, Holder<Traits>>();
  private readonly taken = new Set<Holder<Traits>>();

  /** Holders that are still published come first, so that they win a tie. */
  constructor(
    readonly holders: Holder<Traits>[],
    readonly claimants: Claimant<Traits>[],
  ) {
    const continuing = claimants.filter(({ continues }) => continues);
    const named = new Map(continuing.length > 0 ? namesOf(holders) : []);
    for (const claimant of continuing) {
      const holder = named.get(claimant.continues);
      if (holder && !this.taken.has(holder)) this.join(holder, claimant);
    }
    for (const [holder, claimant] of withEqualIds(holders, claimants)) this.pair(holder, claimant);
  }

  get settled(): boolean {
    return this.pairs.size === Math.min(this.holders.length, this.claimants.length);
  }

  holderOf(claimant: Claimant<Traits>): Holder<Traits> | undefined {
    return this.pairs.get(claimant);
  }

  isTaken(holder: Holder<Traits>): boolean {
    return this.taken.has(holder);
  }

  freeHolders(): Holder<Traits>[] {
    return this.holders.filter((holder) => !this.taken.has(holder));
  }

  freeClaimants(): Claimant<Traits>[] {
    return this.claimants.filter((claimant) => !this.pairs.has(claimant));
  }

  /** False when either is spoken for, or the editor's ids say that they are two things. */
  pair(holder: Holder<Traits>, claimant: Claimant<Traits>): boolean {
    if (this.taken.has(holder) || this.pairs.has(claimant)) return false;
    if (haveOtherIds(holder, claimant)) return false;
    this.join(holder, claimant);
    return true;
  }

  /** Pairs the highest scores first, and returns how many it paired. */
  pairBest(candidates: Candidate<Traits>[]): number {
    return candidates
      .sort((a, b) => b.score - a.score)
      .filter(({ holder, claimant }) => this.pair(holder, claimant)).length;
  }

  private join(holder: Holder<Traits>, claimant: Claimant<Traits>): void {
    this.pairs.set(claimant, holder);
    this.taken.add(holder);
  }
}

/** Of equal keys the last counts, so a holder's own name outweighs another's editor's id. */
function namesOf<Named extends Holder<unknown>>(holders: Named[]): [string | undefined, Named][] {
  return (["editorId", "name"] as const).flatMap((field) =>
    holders.map((holder): [string | undefined, Named] => [holder[field], holder]),
  );
}

/** An empty key says that the rule does not apply to these traits. */
type KeyOf<Traits> = (traits: Traits) => string;

/** Things with equal keys are the same; several are paired in their order. */
export function same<Traits>(keyOf: KeyOf<Traits>): Rule<Traits> {
  return (matching) => {
    const holders = groupBy(matching.freeHolders().reverse(), keyOf);
    for (const claimant of matching.freeClaimants()) {
      const equals = holders.get(keyOf(claimant.traits));
      const next = equals?.at(-1);
      if (next && matching.pair(next, claimant)) equals?.pop();
    }
  };
}

/**
 * Things with equal keys are the same only if nothing else had that key, then or now. `alsoGone`
 * is for keys that are proof enough to bring back an id that was removed earlier.
 */
export function sameAndUnique<Traits>(keyOf: KeyOf<Traits>, alsoGone = true): Rule<Traits> {
  return (matching) => {
    const published = groupBy(
      matching.holders.filter(({ gone }) => !gone),
      keyOf,
    );
    const removed = groupBy(
      matching.holders.filter(({ gone }) => gone && alsoGone),
      keyOf,
    );
    for (const [key, [claimant, rival]] of groupBy(matching.claimants, keyOf)) {
      const [holder, other] = published.get(key) ?? removed.get(key) ?? [];
      if (holder && claimant && !other && !rival) matching.pair(holder, claimant);
    }
  };
}

export function groupBy<Traits, Thing extends { traits: Traits }>(
  things: Thing[],
  keyOf: KeyOf<Traits>,
): Map<string, Thing[]> {
  const groups = new Map<string, Thing[]>();
  for (const thing of things) {
    const key = keyOf(thing.traits);
    if (key) append(groups, key, thing);
  }
  return groups;
}

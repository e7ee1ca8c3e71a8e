import { childId } from "@ggr/domain/ids";
import { nameDealer } from "../names";
import { type Claimant, type Holder, Matching, type Rule } from "./matching";

export const LEDGER_VERSION = 1;

export interface StoredLedger {
  version: typeof LEDGER_VERSION;
  scopes: Record<string, Holder<unknown>[]>;
}

/**
 * Every id that a game has ever given out. Nothing is struck from it, so an id returns with its
 * content and is never given to anything else.
 */
export class Ledger {
  private readonly updated = new Map<string, Holder<unknown>[]>();

  constructor(private readonly stored: StoredLedger = { version: LEDGER_VERSION, scopes: {} }) {}

  /**
   * The claimants with their ids. An editor's own id decides first, then each rule in turn.
   * Call it once for each owner and kind.
   */
  assign<Traits, Thing extends Claimant<Traits>>(
    ownerId: string,
    kind: string,
    claimants: Thing[],
    rules: Rule<Traits>[],
  ): [id: string, claimant: Thing][] {
    const holders = (this.stored.scopes[scopeOf(ownerId, kind)] ?? []) as Holder<Traits>[];
    const matching = new Matching(holders, claimants);
    for (const rule of rules) if (!matching.settled) rule(matching);

    const deal = nameDealer(holders.map(({ name }) => name));
    const names = claimants.map((claimant) => matching.holderOf(claimant)?.name);
    // An editor's id that is already a fit name must not lose it to a slug or a generated one.
    claimants.forEach((claimant, index) => {
      if (claimant.editorId && !names[index] && claimant.wanted() === claimant.editorId) {
        names[index] = deal(claimant.editorId);
      }
    });
    const present: Holder<Traits>[] = [];
    const assigned = claimants.map((claimant, index): [string, Thing] => {
      const name = names[index] ?? deal(claimant.wanted());
      const { editorId, idFile, traits } = claimant;
      present.push({ name, editorId, idFile, traits });
      return [childId(ownerId, name), claimant];
    });
    const gone = matching.freeHolders().map((holder) => ({ ...holder, gone: true as const }));
    this.updated.set(scopeOf(ownerId, kind), [...present, ...gone]);
    return assigned;
  }

  /** After `assign`: the ids that were published once and are not now. */
  goneIds(ownerId: string, kind: string): string[] {
    return (this.updated.get(scopeOf(ownerId, kind)) ?? [])
      .filter(({ gone }) => gone)
      .map(({ name }) => childId(ownerId, name));
  }

  /** After `assign`: what was published last time and is not now, under its id. */
  lost<Traits>(ownerId: string, kind: string): [id: string, traits: Traits][] {
    const scope = scopeOf(ownerId, kind);
    const wasGone = new Set(
      this.stored.scopes[scope]?.flatMap(({ gone, name }) => (gone ? [name] : [])),
    );
    return (this.updated.get(scope) ?? [])
      .filter(({ gone, name }) => gone && !wasGone.has(name))
      .map(({ name, traits }) => [childId(ownerId, name), traits as Traits]);
  }

  /** The names that were given out before this publish. */
  earlierNames(ownerId: string, kind: string): Set<string> {
    return new Set(this.stored.scopes[scopeOf(ownerId, kind)]?.map(({ name }) => name));
  }

  toStored(): StoredLedger {
    const scopes = { ...this.stored.scopes, ...Object.fromEntries(this.updated) };
    return { version: LEDGER_VERSION, scopes };
  }
}

function scopeOf(ownerId: string, kind: string): string {
  return `${ownerId} ${kind}`;
}

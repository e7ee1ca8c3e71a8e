import { looseName, shortHash } from "../names";
import { type Rule, same, sameAndUnique } from "./matching";

/** What identifies anything but a page or a marker. */
export interface NamedTraits {
  /** Things of different kinds are never the same. */
  kind: string;
  name: string;
  /** Its file, folder or category. */
  home: string;
  /** A hash of what it says besides its name; empty when that is nothing. */
  body: string;
}

export function namedTraits(kind: string, name: string, home: string, body: string): NamedTraits {
  return { kind, name: looseName(name), home, body: body && shortHash(body, 12) };
}

const sameBody = sameAndUnique<NamedTraits>(({ kind, body }) => body && `${kind}\n${body}`);

/** For rows, which share a home. */
export const ROW_RULES: Rule<NamedTraits>[] = [
  same(({ kind, name, home, body }) => [kind, name, home, body].join("\n")),
  same(({ kind, name, home }) => [kind, name, home].join("\n")),
  same(({ kind, name }) => `${kind}\n${name}`),
  sameBody,
];

/** For things with a file or folder of their own, which may be renamed and keep it. */
export const FILE_RULES: Rule<NamedTraits>[] = [
  ...ROW_RULES,
  (matching) => {
    const published = matching.freeHolders().filter(({ gone }) => !gone);
    const byHome = new Map(published.map((holder) => [holder.traits.home, holder]));
    for (const claimant of matching.freeClaimants()) {
      const holder = byHome.get(claimant.traits.home);
      if (holder?.traits.kind === claimant.traits.kind) matching.pair(holder, claimant);
    }
  },
];

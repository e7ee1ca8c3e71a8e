import { byNumber, isNumbered } from "../numbering";
import { type New, type Old, pilesBy } from "./placing";

/** This many markers changed alike are one edit, and not a coincidence. */
const WHOLESALE = 3;

/** What the markers that are already matched tell about the edit, and so about the others. */
export class EditHabits {
  private readonly renumbered = new Set<string>();
  /** By stem: the highest title that kept its number. */
  private readonly keptUpTo = new Map<string, string>();
  private readonly renamed = new Set<string>();
  private readonly counts: Map<string, unknown[]>[];

  constructor(pairs: [Old, New][], olds: Old[], news: New[]) {
    this.counts = [pilesBy(olds, ({ stem }) => stem), pilesBy(news, ({ stem }) => stem)];
    for (const [old, now] of pairs) {
      if (old.stem !== now.stem) continue;
      const { title } = old.traits;
      if (title !== now.traits.title) this.renumbered.add(old.stem);
      else if (byNumber(title, this.keptUpTo.get(old.stem) ?? "") > 0)
        this.keptUpTo.set(old.stem, title);
    }
    for (const [route, alike] of pilesBy(pairs, (pair) => routeOf(...pair))) {
      const changed = alike.filter(([old, now]) => old.stem !== now.stem).length;
      if (changed >= WHOLESALE && changed * 2 >= alike.length) this.renamed.add(route);
    }
  }

  /** Whether this title still names the marker that it named, numbers and all. */
  trusts({ stem, traits: { title } }: Old | New): boolean {
    if (!isNumbered(title)) return true;
    if (this.renumbered.has(stem)) return false;
    const [before, after] = this.counts.map((piles) => piles.get(stem)?.length);
    return before === after || byNumber(title, this.keptUpTo.get(stem) ?? "") <= 0;
  }

  /** Whether markers that went from the one's category to the other's were retitled as a rule. */
  renames(old: Old, now: New): boolean {
    return this.renamed.has(routeOf(old, now));
  }
}

function routeOf(old: Old, now: New): string {
  return `${old.traits.category}\n${now.traits.category}`;
}

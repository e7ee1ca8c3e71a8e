import type { GoalGroup, GoalKind, GoalPlace, Goals } from "@ggr/domain/content/goals";
import { nameOf, ownerOf } from "@ggr/domain/ids";

/** Gathers what counts into groups. A tick that is added again still counts once. */
export class GoalSheet {
  private readonly kinds: GoalKind[] = [];
  private readonly places: GoalPlace[] = [];
  private readonly groups = new Map<string, [Omit<GoalGroup, "names" | "count">, string[]]>();
  private readonly added = new Set<string>();

  /** Kinds and places are listed in the order of these calls, which return their numbers. */
  kind(kind: GoalKind): number {
    return this.kinds.push(kind) - 1;
  }

  place(place: GoalPlace): number {
    return this.places.push(place) - 1;
  }

  add(tickId: string, kind: number, tags: string[] = [], place: number | null = null): void {
    if (this.added.size === this.added.add(tickId).size) return;
    const ownerId = ownerOf(tickId);
    const key = `${kind} ${place} ${ownerId} ${tags.join()}`;
    const names = this.groups.get(key)?.[1];
    if (names) names.push(nameOf(tickId));
    else this.groups.set(key, [{ kind, place, tags, ownerId }, [nameOf(tickId)]]);
  }

  finish(): Pick<Goals, "kinds" | "places" | "groups"> {
    const groups = [...this.groups.values()].map(([group, names]) => {
      return { ...group, names: names.join(" "), count: names.length };
    });
    return { kinds: this.kinds, places: this.places, groups };
  }
}

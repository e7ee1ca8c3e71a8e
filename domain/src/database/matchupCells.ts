import type { Creature } from "../content/database";

export type Effect = "weak" | "neutral" | "resists" | "immune";

export interface MatchupCell {
  type: string;
  effect: Effect;
  /** Null where the editors named a weakness or a resistance without a figure. */
  multiplier: number | null;
}

function effectOf(multiplier: number): Effect {
  if (multiplier === 0) return "immune";
  return multiplier > 1 ? "weak" : multiplier < 1 ? "resists" : "neutral";
}

/**
 * What each attacking type does to a creature. The type chart gives the figures. The creature's
 * own lists add to it, and outrank it where the two disagree.
 */
export function matchupCells({
  matchups,
  weakTo,
  resists,
}: Pick<Creature, "matchups" | "weakTo" | "resists">): MatchupCell[] {
  const cells = new Map<string, MatchupCell>();
  for (const { type, multiplier } of matchups) {
    cells.set(type.toLowerCase(), { type, effect: effectOf(multiplier), multiplier });
  }
  const list = (types: string[], effect: Effect, agrees: (multiplier: number) => boolean): void => {
    for (const type of types) {
      if (agrees(cells.get(type.toLowerCase())?.multiplier ?? 1)) continue;
      cells.set(type.toLowerCase(), { type, effect, multiplier: null });
    }
  };
  list(weakTo, "weak", (multiplier) => multiplier > 1);
  list(resists, "resists", (multiplier) => multiplier < 1);
  return [...cells.values()];
}

import type { Creature } from "../content/database";

/** Multipliers by attacking type, then by defending type. A pair that is absent is 1. */
export type TypeChart = ReadonlyMap<string, ReadonlyMap<string, number>>;

/** The damage that a creature takes from each attacking type. Its types multiply. */
export function matchupsOf(chart: TypeChart, types: readonly string[]): Creature["matchups"] {
  const defenders = [...new Set(types)];
  if (defenders.length === 0) return [];
  return [...chart].map(([type, against]) => {
    const product = defenders.reduce((total, defender) => total * (against.get(defender) ?? 1), 1);
    // 1.6 x 0.625 must be neutral, not a weakness of one part in 10^16.
    return { type, multiplier: Number(product.toPrecision(10)) };
  });
}

/** Immunity counts as resistance. */
export function weaknessesIn(matchups: Creature["matchups"]): Pick<Creature, "weakTo" | "resists"> {
  return {
    weakTo: matchups.filter(({ multiplier }) => multiplier > 1).map(({ type }) => type),
    resists: matchups.filter(({ multiplier }) => multiplier < 1).map(({ type }) => type),
  };
}

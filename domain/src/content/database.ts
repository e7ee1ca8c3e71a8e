import { z } from "zod";

export const Stat = z.object({ key: z.string(), value: z.string() });
export type Stat = z.infer<typeof Stat>;

const Entry = z.object({
  id: z.string(),
  gameId: z.string(),
  name: z.string(),
  description: z.string(),
  stats: z.array(Stat),
  artUrl: z.string().nullable(),
  markerIds: z.array(z.string()),
});

export const Item = Entry.extend({ category: z.string() });
export type Item = z.infer<typeof Item>;

export const Creature = Entry.extend({
  number: z.int().nullable(),
  types: z.array(z.string()),
  /** Creature ids. */
  evolvesTo: z.array(z.string()),
  weakTo: z.array(z.string()),
  resists: z.array(z.string()),
  /** Damage taken from each attacking type; empty when the game has no type chart. */
  matchups: z.array(z.object({ type: z.string(), multiplier: z.number() })),
});
export type Creature = z.infer<typeof Creature>;

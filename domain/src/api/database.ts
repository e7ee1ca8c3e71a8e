import { z } from "zod";
import { Creature, Item } from "../content/database";
import { type Endpoints, listOf } from "./endpoint";

export const ItemRow = Item.pick({ id: true, name: true, category: true, artUrl: true });
export type ItemRow = z.infer<typeof ItemRow>;

export const CreatureRow = Creature.pick({
  id: true,
  name: true,
  number: true,
  types: true,
  artUrl: true,
});
export type CreatureRow = z.infer<typeof CreatureRow>;

export const DatabaseIndex = z.object({
  items: z.array(ItemRow),
  creatures: z.array(CreatureRow),
});
export type DatabaseIndex = z.infer<typeof DatabaseIndex>;

/** A member of an evolution chain. */
export const Evolution = CreatureRow.extend({
  /** From 0, for a creature that nothing evolves into. */
  stage: z.int(),
  /** The names of the creatures that evolve into it. */
  from: z.array(z.string()),
});
export type Evolution = z.infer<typeof Evolution>;

export const DatabaseEntry = z.discriminatedUnion("kind", [
  Item.extend({ kind: z.literal("item") }),
  Creature.extend({ kind: z.literal("creature"), chain: z.array(Evolution) }),
]);
export type DatabaseEntry = z.infer<typeof DatabaseEntry>;

export const EntryLocation = z.object({
  markerId: z.string(),
  /** The marker's. That of a locked extra is withheld, and its category's name stands in. */
  title: z.string(),
  mapName: z.string(),
  /** Null on a map with one floor, and for a locked extra. */
  floorName: z.string().nullable(),
  locked: z.boolean(),
});
export type EntryLocation = z.infer<typeof EntryLocation>;

export const databaseEndpoints = {
  "GET /api/games/:id/items": {
    summary: "All of a game's items",
    access: "public",
    catalogue: true,
    response: listOf(Item),
  },
  "GET /api/games/:id/creatures": {
    summary: "All of a game's creatures",
    access: "public",
    catalogue: true,
    response: listOf(Creature),
  },
  "GET /api/games/:id/database": {
    summary: "What the lists show of a game's items, and of its creatures in number order",
    access: "public",
    catalogue: true,
    response: DatabaseIndex,
  },
  "GET /api/entries/:id": {
    summary: "One item, or one creature with its whole evolution chain",
    access: "public",
    catalogue: true,
    response: DatabaseEntry,
  },
  "GET /api/entries/:id/locations": {
    summary: "The markers that hold an item or a creature",
    access: "viewer",
    response: listOf(EntryLocation),
  },
} as const satisfies Endpoints;

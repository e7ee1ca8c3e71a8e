import { z } from "zod";
import { Category } from "./map";
import { Tag } from "./playthrough";

/** A line of "To 100%". Categories of one name are one kind, on however many maps. */
export const GoalKind = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["steps", "items", "creatures"]) }),
  z.object({ type: z.literal("category"), category: Category }),
  z.object({ type: z.literal("checklist"), id: z.string(), name: z.string() }),
]);
export type GoalKind = z.infer<typeof GoalKind>;

export const GoalPlace = z.object({
  mapId: z.string(),
  mapName: z.string(),
  /** Null for what lies in no region. */
  regionName: z.string().nullable(),
});
export type GoalPlace = z.infer<typeof GoalPlace>;

/** Things that count alike. */
export const GoalGroup = z.object({
  /** Places in `kinds` and `places`. Only markers have a place. */
  kind: z.int(),
  place: z.int().nullable(),
  /** They count unless one of these is off. */
  tags: z.array(z.string()),
  ownerId: z.string(),
  /** The last part of each tick's id, with spaces between. */
  names: z.string(),
  count: z.int(),
});
export type GoalGroup = z.infer<typeof GoalGroup>;

/** A thing that shared a marker's tick until that time, in milliseconds since 1970. */
export const FormerTick = z.object({ id: z.string(), markerId: z.string(), until: z.number() });
export type FormerTick = z.infer<typeof FormerTick>;

/** Everything that counts towards a game's 100%, each thing once. */
export const Goals = z.object({
  tags: z.array(Tag),
  kinds: z.array(GoalKind),
  places: z.array(GoalPlace),
  groups: z.array(GoalGroup),
  /** By the id of a step, checklist row, item or creature: the marker whose tick it shares. */
  sharedTicks: z.record(z.string(), z.string()),
  formerTicks: z.array(FormerTick),
  /** By the id of a checklist or category that an achievement names: the ids of its ticks. */
  tracked: z.record(z.string(), z.array(z.string())),
});
export type Goals = z.infer<typeof Goals>;

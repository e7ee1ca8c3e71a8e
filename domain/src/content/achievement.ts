import { z } from "zod";

export const Platform = z.enum(["ps", "xbox", "pc"]);
export type Platform = z.infer<typeof Platform>;

/** What is collected for an achievement. A category is meant on every map of the game. */
export const Tracked = z.object({
  kind: z.enum(["checklist", "category"]),
  id: z.string(),
  name: z.string(),
});
export type Tracked = z.infer<typeof Tracked>;

export const Achievement = z.object({
  id: z.string(),
  gameId: z.string(),
  platform: Platform,
  name: z.string(),
  /** Empty when unknown. */
  requirement: z.string(),
  difficulty: z.int().min(1).max(10).nullable(),
  hours: z.number().nullable(),
  guidePageId: z.string().nullable(),
  tracks: Tracked.optional(),
  /** The app veils its words until it is tapped or earned. */
  isSecret: z.boolean().optional(),
});
export type Achievement = z.infer<typeof Achievement>;

import { z } from "zod";

export const Platform = z.enum(["ps", "xbox", "pc"]);
export type Platform = z.infer<typeof Platform>;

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
});
export type Achievement = z.infer<typeof Achievement>;

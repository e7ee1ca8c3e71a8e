import { z } from "zod";

/** One line of "What changed". */
export const Change = z.object({
  subject: z.enum([
    "page",
    "map",
    "marker",
    "route",
    "checklist",
    "item",
    "creature",
    "achievement",
  ]),
  action: z.enum(["added", "changed", "removed", "reordered"]),
  /** What to open: the thing itself, or the map of markers and routes. Null if gone or many. */
  targetId: z.string().nullable(),
  /** The target's name; empty when the line stands for many database entries or pages. */
  title: z.string(),
  count: z.int(),
});
export type Change = z.infer<typeof Change>;

/** A publish that changed what players read or use. */
export const ContentUpdate = z.object({ at: z.iso.datetime(), changes: z.array(Change) });
export type ContentUpdate = z.infer<typeof ContentUpdate>;

/** A game and what its guide holds. Every count is computed when publishing. */
export const Guide = z.object({
  id: z.string(),
  title: z.string(),
  /** Other names by which players search for it. */
  otherNames: z.array(z.string()).optional(),
  /** One line on what the guide is. */
  summary: z.string().optional(),
  publisher: z.string(),
  releaseDate: z.iso.date().nullable(),
  contentUpdatedAt: z.iso.datetime(),
  coverUrl: z.string().nullable(),
  /** An invented game from the bundled catalogue. */
  isSample: z.boolean(),
  pageCount: z.int(),
  /** Absent until a guide that release 0.1.0 published is published again. */
  stepCount: z.int().optional(),
  hasMaps: z.boolean(),
  mapCount: z.int(),
  checklistCount: z.int(),
  hasDatabase: z.boolean(),
  itemCount: z.int(),
  creatureCount: z.int(),
  /** Of the platform that has most. */
  achievementCount: z.int(),
  hasAchievementGuide: z.boolean(),
  videoCount: z.int(),
  hasReview: z.boolean(),
  reviewScore: z.number().nullable(),
  /**
   * What the latest content update did to each subject, which is `changed` where it did several
   * things. Empty after a first publish.
   */
  lastChange: z.array(Change.pick({ subject: true, count: true, action: true })),
});
export type Guide = z.infer<typeof Guide>;

import { z } from "zod";
import { Difficulty, Hours } from "../achievements/ratingInputs";
import { Achievement } from "../content/achievement";
import { Guide } from "../content/guide";
import { PageEntry } from "../content/page";
import { type Endpoints, listOf } from "./endpoint";
import { browsePageOf, BrowseQuery } from "./guides";

const Game = Guide.pick({
  id: true,
  title: true,
  publisher: true,
  coverUrl: true,
  achievementCount: true,
  hasAchievementGuide: true,
});

/** A game, or one of its achievements. */
export const AchievementRow = z.object({
  id: z.string(),
  game: Game,
  achievement: Achievement.nullable(),
});
export type AchievementRow = z.infer<typeof AchievementRow>;

const PageLink = PageEntry.pick({ id: true, title: true });

export const WrittenGuides = z.object({
  roadmap: PageLink.nullable(),
  /** The other pages that achievements link to, in reading order. */
  pages: z.array(PageLink),
});
export type WrittenGuides = z.infer<typeof WrittenGuides>;

/** The average is null until enough members have rated. */
export const CommunityRating = z.object({ count: z.int(), average: z.number().nullable() });
export type CommunityRating = z.infer<typeof CommunityRating>;

export const AchievementDetail = Achievement.extend({
  game: Game,
  /** Absent only in a download. */
  community: z.object({ difficulty: CommunityRating, hours: CommunityRating }).optional(),
});
export type AchievementDetail = z.infer<typeof AchievementDetail>;

export const AchievementProgress = z.object({
  achievementId: z.string(),
  earned: z.boolean(),
  screenshotUrl: z.string().max(200).nullable(),
  myDifficulty: Difficulty.nullable(),
  myHours: Hours.nullable(),
});
export type AchievementProgress = z.infer<typeof AchievementProgress>;

export const ProgressChange = AchievementProgress.omit({ achievementId: true })
  .extend({
    /** How long `earned` waited to be sent. It is ignored if it has been set since then. */
    waitedMs: z.number().min(0),
  })
  .partial();
export type ProgressChange = z.infer<typeof ProgressChange>;

export const achievementEndpoints = {
  "GET /api/achievements": {
    summary:
      "Games that have achievements. A search also finds achievements, by name, requirement and game",
    access: "public",
    catalogue: true,
    query: BrowseQuery,
    response: browsePageOf(AchievementRow),
  },
  "GET /api/achievements/:id": {
    summary: "One achievement, with its community ratings",
    access: "public",
    response: AchievementDetail,
  },
  "GET /api/games/:id/achievements": {
    summary: "All of a game's achievements",
    access: "public",
    catalogue: true,
    response: listOf(Achievement),
  },
  "GET /api/games/:id/achievement-guides": {
    summary: "A game's roadmap and written achievement guides",
    access: "public",
    catalogue: true,
    response: WrittenGuides,
  },
  "GET /api/games/:id/achievement-progress": {
    summary: "The member's ticks, screenshots and ratings in one game",
    access: "member",
    response: listOf(AchievementProgress),
  },
  "PATCH /api/achievements/:id/progress": {
    summary: "Changes the fields that are sent. A rating replaces the member's earlier one",
    access: "member",
    body: ProgressChange,
    response: AchievementProgress,
  },
} as const satisfies Endpoints;

import { z } from "zod";
import { type Endpoints, SearchText } from "./endpoint";

const Hit = z.object({
  id: z.string(),
  title: z.string(),
  /** Words around the match, without spoilers, or else a category, types or a requirement. */
  snippet: z.string(),
  /** It lies beyond the page that the request gave as `reached`. */
  isAhead: z.boolean(),
});

export const GameHit = z.discriminatedUnion("kind", [
  /**
   * All of one map's markers that have one title, or whose many titles begin with one name.
   * `id` is the first that is not ahead, if any.
   */
  Hit.extend({
    kind: z.literal("marker"),
    mapId: z.string(),
    categoryId: z.string(),
    count: z.int(),
    aheadCount: z.int(),
    /** The first 100. */
    markerIds: z.array(z.string()),
  }),
  Hit.extend({ kind: z.literal("item") }),
  Hit.extend({ kind: z.literal("creature") }),
  /** `title` is its page's, and `snippet` its own words. */
  Hit.extend({ kind: z.literal("step"), pageId: z.string(), tickId: z.string() }),
  Hit.extend({ kind: z.literal("page"), pageId: z.string(), inSpoiler: z.boolean() }),
  /** One for all the platforms that have it. */
  Hit.extend({
    kind: z.literal("achievement"),
    achievementIds: z.array(z.string()),
    isSecret: z.boolean(),
  }),
]);
export type GameHit = z.infer<typeof GameHit>;
export type HitKind = GameHit["kind"];
export type HitOf<Kind extends HitKind> = Extract<GameHit, { kind: Kind }>;

export const GameSearchResults = z.object({
  /** Grouped by kind. In each, the best 50 that are not ahead, and then the best 20 that are. */
  items: z.array(GameHit),
  /** For each kind that has hits: how many in all, and how many of those are ahead. */
  counts: z.array(
    z.object({
      kind: z.enum(["marker", "item", "creature", "step", "page", "achievement"]),
      total: z.int(),
      ahead: z.int(),
    }),
  ),
});
export type GameSearchResults = z.infer<typeof GameSearchResults>;

export const searchEndpoints = {
  "GET /api/games/:id/search": {
    summary: "What matches every word of q in a whole game, without the caller's locked extras",
    access: "viewer",
    query: z.object({
      q: SearchText.default(""),
      /** The number of the furthest page that the player has read. */
      reached: z.coerce.number<number>().int().min(1).optional(),
    }),
    response: GameSearchResults,
  },
} as const satisfies Endpoints;

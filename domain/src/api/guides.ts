import { z } from "zod";
import { ContentUpdate, Guide } from "../content/guide";
import { GUIDE_SORTS } from "../guides/guideOrder";
import { type Endpoints, listOf, PageQuery, SearchText } from "./endpoint";

export const BrowseQuery = PageQuery.extend({ q: SearchText.default("") });
export type BrowseQuery = z.output<typeof BrowseQuery>;

export const GuideQuery = BrowseQuery.extend({ sort: z.enum(GUIDE_SORTS).default("updated") });
export type GuideQuery = z.output<typeof GuideQuery>;

/** One page of a searchable list. */
export function browsePageOf<Row extends z.ZodType>(row: Row) {
  return listOf(row).extend({
    /** How many rows match, on every page together. */
    total: z.int(),
    /** When nothing matches: a near spelling that does. */
    suggestion: z.string().optional(),
    /** Pages that carry the same number are of the same catalogue. */
    revision: z.int().optional(),
  });
}
export type BrowsePage<Row> = z.output<ReturnType<typeof browsePageOf<z.ZodType<Row>>>>;

/** What a browse row says of a map. */
export const MapRow = z.object({
  id: z.string(),
  gameId: z.string(),
  name: z.string(),
  gameTitle: z.string(),
  publisher: z.string(),
  /** The game's other names. */
  otherNames: z.array(z.string()).optional(),
  coverUrl: z.string().nullable(),
  /** The map's own. */
  pictureUrl: z.string(),
  isExtra: z.boolean(),
  markerCount: z.int(),
  /** Those of `markerCount` that are in extra categories. */
  extraMarkerCount: z.int(),
  categoryCount: z.int(),
  floorCount: z.int(),
  regionCount: z.int(),
  zoneCount: z.int(),
  routeCount: z.int(),
});
export type MapRow = z.infer<typeof MapRow>;

export const guideEndpoints = {
  "GET /api/guides": {
    summary: "Every published game, searched by title, other names and publisher",
    access: "public",
    catalogue: true,
    query: GuideQuery,
    response: browsePageOf(Guide),
  },
  "GET /api/guides/:id": {
    summary: "One guide; its id is its game's id",
    access: "public",
    catalogue: true,
    response: Guide,
  },
  "GET /api/guides/:id/changes": {
    summary: "What each content update changed, newest first",
    access: "public",
    catalogue: true,
    query: PageQuery,
    response: listOf(ContentUpdate),
  },
  "GET /api/maps": {
    summary: "Every game's maps, searched by name, game and publisher",
    access: "public",
    catalogue: true,
    query: BrowseQuery,
    response: browsePageOf(MapRow),
  },
  "GET /api/maps/:id/picture": {
    summary: "A small WebP picture of a map for its row; an extra's is blurred",
    access: "public",
  },
  "GET /api/maps/:id/removed-markers": {
    summary:
      "Ids of markers that were published once and are not now, and of those in extra categories",
    access: "public",
    catalogue: true,
    response: listOf(z.string()).extend({ extraIds: z.array(z.string()) }),
  },
} as const satisfies Endpoints;

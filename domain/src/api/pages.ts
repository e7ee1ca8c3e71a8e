import { z } from "zod";
import { Page, PageEntry } from "../content/page";
import type { FoundPlace } from "../reader/findPlace";
import type { SearchResults } from "../reader/guideSearch";
import { type Endpoints, listOf, SearchText } from "./endpoint";

const PageSearch = z.object({
  items: z.array(
    z.object({
      pageId: z.string(),
      title: z.string(),
      snippet: z.string(),
      inSpoiler: z.boolean(),
    }),
  ),
  total: z.int(),
}) satisfies z.ZodType<SearchResults>;

const SoughtPlace = z.object({
  pageId: z.string().max(600),
  anchor: z.string().max(600).default(""),
  title: z.string().max(600).default(""),
  order: z.coerce.number<number>().int().default(1),
  /** The ids of the pages that were around it, nearest first, with spaces between. */
  near: z.string().max(5000).default(""),
});

const Place = z.object({
  pageId: z.string().nullable(),
  anchor: z.string(),
}) satisfies z.ZodType<FoundPlace>;

export const pageEndpoints = {
  "GET /api/guides/:id/pages": {
    summary: "A guide's contents, in reading order",
    access: "public",
    catalogue: true,
    response: listOf(PageEntry),
  },
  "GET /api/guides/:id/search": {
    summary: "The 50 pages of a guide that best match every word of q, and how many match in all",
    access: "public",
    catalogue: true,
    query: z.object({ q: SearchText.default("") }),
    response: PageSearch,
  },
  "GET /api/guides/:id/place": {
    summary: "Where a reading place from an earlier edition is now; pageId is null for nowhere",
    access: "public",
    catalogue: true,
    query: SoughtPlace,
    response: Place,
  },
  "GET /api/pages/:id": { summary: "One page", access: "public", catalogue: true, response: Page },
  "GET /api/pages/:id/wording": {
    summary: "A fingerprint of each paragraph that a page had in a revision, to tell what is new",
    access: "public",
    catalogue: true,
    query: z.object({ revision: z.string().max(100) }),
    response: z.object({ paragraphs: z.array(z.string()) }),
  },
} as const satisfies Endpoints;

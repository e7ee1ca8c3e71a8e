import { z } from "zod";
import { Page, PageEntry } from "../content/page";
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
  "GET /api/pages/:id": { summary: "One page", access: "public", catalogue: true, response: Page },
} as const satisfies Endpoints;

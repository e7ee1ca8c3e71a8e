import { Page, PageEntry } from "../content/page";
import { type Endpoints, listOf } from "./endpoint";

export const pageEndpoints = {
  "GET /api/guides/:id/pages": {
    summary: "A guide's contents, in reading order",
    access: "public",
    catalogue: true,
    response: listOf(PageEntry),
  },
  "GET /api/pages/:id": { summary: "One page", access: "public", catalogue: true, response: Page },
} as const satisfies Endpoints;

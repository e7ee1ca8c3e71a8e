import { Guide } from "../content/guide";
import type { Endpoints } from "./endpoint";

export const guideEndpoints = {
  "GET /api/guides/:id": {
    summary: "One guide; its id is its game's id",
    access: "public",
    catalogue: true,
    response: Guide,
  },
} as const satisfies Endpoints;

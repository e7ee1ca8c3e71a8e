import { z } from "zod";
import type { Endpoints } from "./endpoint";

export const systemEndpoints = {
  "GET /api/health": {
    summary: "200 when the server can reach its database",
    access: "public",
    response: z.object({ status: z.literal("ok") }),
  },
  "GET /api/openapi.json": { summary: "This description", access: "public" },
  "GET /media/:name": { summary: "A published picture, named by its hash", access: "public" },
} as const satisfies Endpoints;

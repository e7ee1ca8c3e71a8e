import { Goals } from "../content/goals";
import { Playthrough } from "../content/playthrough";
import type { Endpoints } from "./endpoint";

export const playthroughEndpoints = {
  "GET /api/games/:id/playthrough": {
    summary: "Each page's steps and markers, the missables and the points of no return",
    access: "public",
    catalogue: true,
    response: Playthrough,
  },
  "GET /api/games/:id/goals": {
    summary: "The ids of everything that counts towards 100%, without the caller's locked extras",
    access: "viewer",
    response: Goals,
  },
} as const satisfies Endpoints;

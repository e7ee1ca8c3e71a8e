import { hashText } from "../hash";

/** The routes whose answers a download stores as they are, for each id that the game has. */
export const STORED_ROUTES = [
  "GET /api/games/:id/playthrough",
  "GET /api/games/:id/goals",
  "GET /api/games/:id/maps",
  "GET /api/maps/:id",
  "GET /api/maps/:id/marker-table",
  "GET /api/maps/:id/shapes",
  "GET /api/maps/:id/removed-markers",
  "GET /api/markers/:id",
  "GET /api/games/:id/checklists",
  "GET /api/checklists/:id",
  "GET /api/games/:id/database",
  "GET /api/entries/:id",
  "GET /api/entries/:id/locations",
  "GET /api/games/:id/achievements",
  "GET /api/games/:id/achievement-guides",
  "GET /api/achievements/:id",
] as const;
export type StoredRoute = (typeof STORED_ROUTES)[number];

/** Which of a route's `count` files holds an id's answer. */
export function shardOf(id: string, count: number): number {
  return (hashText(id) >>> 2) % count;
}

import { z } from "zod";
import { Checklist } from "../content/map";
import { type Endpoints, listOf } from "./endpoint";

export const ChecklistSummary = Checklist.omit({ locations: true }).extend({
  /** Those of `locationIds` that are map extras which the caller does not have. */
  lockedIds: z.array(z.string()),
});
export type ChecklistSummary = z.infer<typeof ChecklistSummary>;

export const ChecklistLocation = z.object({
  /** What its tick is stored under. */
  id: z.string(),
  markerId: z.string().nullable(),
  isLocked: z.boolean(),
  /** The marker's, or the words of a row without one. While locked, its category's name. */
  title: z.string(),
  /** The checklist's own words, or else the marker's description. */
  text: z.string(),
  /** The checklist's own, or else the marker's. The same screenshot is the same group. */
  screenshotUrl: z.string().nullable(),
  mapName: z.string().nullable(),
  /** Null on a map with one floor. */
  floorName: z.string().nullable(),
});
export type ChecklistLocation = z.infer<typeof ChecklistLocation>;

export const ChecklistDetail = ChecklistSummary.extend({ locations: z.array(ChecklistLocation) });
export type ChecklistDetail = z.infer<typeof ChecklistDetail>;

export const checklistEndpoints = {
  "GET /api/games/:id/checklists": {
    summary: "A game's checklists",
    access: "viewer",
    response: listOf(ChecklistSummary),
  },
  "GET /api/checklists/:id": {
    summary: "One checklist, with its locations in order",
    access: "viewer",
    response: ChecklistDetail,
  },
} as const satisfies Endpoints;

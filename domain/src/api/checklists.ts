import { z } from "zod";
import { Checklist } from "../content/map";
import { type Endpoints, listOf } from "./endpoint";

export const ChecklistSummary = Checklist.omit({ locations: true });
export type ChecklistSummary = z.infer<typeof ChecklistSummary>;

export const ChecklistLocation = z.object({
  markerId: z.string(),
  /** The marker's. That of a map extra is withheld, and its category's name stands in. */
  title: z.string(),
  /** The checklist's own words, or else the marker's description. */
  text: z.string(),
  /** The checklist's own, or else the marker's. The same screenshot is the same group. */
  screenshotUrl: z.string().nullable(),
  mapName: z.string(),
  /** Null on a map with one floor. */
  floorName: z.string().nullable(),
});
export type ChecklistLocation = z.infer<typeof ChecklistLocation>;

export const ChecklistDetail = ChecklistSummary.extend({ locations: z.array(ChecklistLocation) });
export type ChecklistDetail = z.infer<typeof ChecklistDetail>;

export const checklistEndpoints = {
  "GET /api/games/:id/checklists": {
    summary: "A game's checklists",
    access: "public",
    catalogue: true,
    response: listOf(ChecklistSummary),
  },
  "GET /api/checklists/:id": {
    summary: "One checklist, with its locations in order",
    access: "public",
    catalogue: true,
    response: ChecklistDetail,
  },
} as const satisfies Endpoints;

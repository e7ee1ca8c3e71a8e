import { z } from "zod";
import { Stat } from "../content/database";
import { GameMap, MapShapes, Marker, Zone } from "../content/map";
import { PageEntry } from "../content/page";
import { type Endpoints, listOf } from "./endpoint";

/** A map's approved markers, one column per field. `map/markerTable.ts` writes and reads it. */
export const PackedMarkers = z.object({
  mapId: z.string(),
  /** False when the markers of extra categories are withheld from this viewer. */
  includesExtras: z.boolean(),
  floorIds: z.array(z.string()),
  categoryIds: z.array(z.string()),
  /** The last part of each id, end to end. Lengths are in UTF-16 code units. */
  names: z.string(),
  nameLengths: z.array(z.number()),
  titles: z.string(),
  titleLengths: z.array(z.number()),
  /** In ten-millionths of the floor. */
  x: z.array(z.number()),
  y: z.array(z.number()),
  /** Places in `floorIds` and `categoryIds`. */
  floor: z.array(z.number()),
  category: z.array(z.number()),
});
export type PackedMarkers = z.infer<typeof PackedMarkers>;

export const MarkerDetail = Marker.extend({
  /** The other columns of its table, such as an elevation. */
  details: z.array(Stat),
  /** The pages that link to it, in reading order. */
  pages: z.array(PageEntry.pick({ id: true, order: true, title: true })),
});
export type MarkerDetail = z.infer<typeof MarkerDetail>;

export const mapEndpoints = {
  "GET /api/games/:id/maps": {
    summary: "A game's maps",
    access: "public",
    catalogue: true,
    response: listOf(GameMap),
  },
  "GET /api/maps/:id": {
    summary: "One map, with its floors, regions and categories",
    access: "public",
    catalogue: true,
    response: GameMap,
  },
  "GET /api/maps/:id/markers": {
    summary: "The markers that the caller may see; 403 `locked` for an extra map without a pass",
    access: "viewer",
    response: listOf(Marker),
  },
  "GET /api/maps/:id/marker-table": {
    summary: "The same approved markers in columns, without descriptions",
    access: "viewer",
    response: PackedMarkers,
  },
  "GET /api/markers/:id": {
    summary: "One marker and the pages that mention it",
    access: "viewer",
    response: MarkerDetail,
  },
  "GET /api/maps/:id/zones": {
    summary: "A map's zones",
    access: "viewer",
    response: listOf(Zone),
  },
  "GET /api/maps/:id/shapes": {
    summary: "A map's zones, lines, labels and routes",
    access: "viewer",
    response: MapShapes,
  },
  "GET /api/maps/:id/tiles/:set/:z/:x/:y": {
    summary: "One WebP tile, at the address that a floor's `tileUrlTemplate` gives",
    access: "viewer",
  },
} as const satisfies Endpoints;

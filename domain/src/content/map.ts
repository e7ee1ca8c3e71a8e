import { z } from "zod";
import { MARKER_ICONS } from "./markerIcons";

/** Positions run from 0 to 1 across the floor, from its top left corner. */
export const Point = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof Point>;

// What release 0.1.0 published lacks every optional field here.

const Edges = z.object({
  left: z.number(),
  top: z.number(),
  right: z.number(),
  bottom: z.number(),
});

export const Floor = z.object({
  id: z.string(),
  name: z.string(),
  /** The floor's edges in the game's own coordinates, where y may point up. */
  bounds: Edges.optional(),
  /** The picture's size in pixels at `maxZoom`; without a picture, only their ratio matters. */
  width: z.number(),
  height: z.number(),
  /**
   * With `{z}`, `{x}` and `{y}`; null for a plain grid. A tile at level z covers
   * `tileSize * 2 ** (maxZoom - z)` pixels of the picture, counted from its top left corner.
   * Every tile is `tileSize` square, and transparent past the picture's edge.
   */
  tileUrlTemplate: z.string().nullable(),
  tileSize: z.int(),
  maxZoom: z.int(),
});
export type Floor = z.infer<typeof Floor>;

export const Region = z.object({
  id: z.string(),
  name: z.string(),
  floorId: z.string(),
  bounds: Edges,
});
export type Region = z.infer<typeof Region>;

export const Category = z.object({
  id: z.string(),
  name: z.string(),
  icon: z.enum(MARKER_ICONS),
  /** Drawn in place of `icon`, for a category that no glyph is a picture of. */
  initials: z.string().optional(),
  /** The editor's own picture, drawn in place of both. */
  iconUrl: z.string().optional(),
  /** `#rrggbb`. */
  color: z.string(),
  /** The name under which the filters list it. */
  group: z.string().optional(),
  isExtra: z.boolean(),
  /** The editor's word, if any. `isCollectible()` adds the default. */
  isCollectible: z.boolean().optional(),
  /** Its markers stand above the rest, and join none of their clusters. */
  isLandmark: z.boolean().optional(),
  hiddenAtFirst: z.boolean().optional(),
  /** It is drawn once the floor's longer side is `256 * 2 ** fromZoom` points long. */
  fromZoom: z.number().optional(),
  markerCount: z.int(),
});
export type Category = z.infer<typeof Category>;

export const GameMap = z.object({
  id: z.string(),
  gameId: z.string(),
  name: z.string(),
  floors: z.array(Floor),
  openingFloorId: z.string().optional(),
  regions: z.array(Region),
  categories: z.array(Category),
  /** The first floor's. */
  tileUrlTemplate: z.string().nullable(),
  isExtra: z.boolean(),
  markerCount: z.int(),
  zoneCount: z.int().optional(),
  routeCount: z.int().optional(),
});
export type GameMap = z.infer<typeof GameMap>;

export const Marker = z.object({
  id: z.string(),
  mapId: z.string(),
  floorId: z.string(),
  x: z.number(),
  y: z.number(),
  categoryId: z.string(),
  title: z.string(),
  description: z.string(),
  imageUrl: z.string().nullable(),
  itemId: z.string().nullable(),
  checklistId: z.string().nullable(),
  status: z.enum(["approved", "pending", "rejected"]),
  authorId: z.string().nullable(),
  rejectReason: z.string().nullable(),
});
export type Marker = z.infer<typeof Marker>;

const OnFloor = z.object({ id: z.string(), mapId: z.string(), floorId: z.string() });

export const Zone = OnFloor.extend({
  polygon: z.array(Point),
  /** Outlines within `polygon` that are not part of the zone. */
  holes: z.array(z.array(Point)).optional(),
  title: z.string().nullable(),
  showTitle: z.boolean(),
  description: z.string(),
  color: z.string().nullable(),
});
export type Zone = z.infer<typeof Zone>;

/** A drawn path, such as a road or a border. */
export const Line = OnFloor.extend({
  points: z.array(Point),
  title: z.string().nullable(),
  color: z.string().nullable(),
});
export type Line = z.infer<typeof Line>;

export const Label = OnFloor.extend({
  text: z.string(),
  x: z.number(),
  y: z.number(),
  /** Where its dashed arrow points. */
  arrowTo: Point.nullable(),
});
export type Label = z.infer<typeof Label>;

export const Route = z.object({
  id: z.string(),
  mapId: z.string(),
  name: z.string(),
  steps: z.array(
    z.object({
      markerId: z.string(),
      /** From 1. */
      order: z.int(),
      /** The next step's marker. */
      arrowTo: z.string().nullable(),
      text: z.string(),
    }),
  ),
  /** The editor's numbers, rising from 1, of the steps that are left out as extras. */
  lockedSteps: z.array(z.int()).optional(),
});
export type Route = z.infer<typeof Route>;

/** Everything drawn on a map besides tiles and markers. */
export const MapShapes = z.object({
  zones: z.array(Zone),
  lines: z.array(Line),
  labels: z.array(Label),
  routes: z.array(Route),
});
export type MapShapes = z.infer<typeof MapShapes>;

export const Checklist = z.object({
  id: z.string(),
  guideId: z.string(),
  name: z.string(),
  /** What each location's tick is stored under, in order: its marker's id, if it has one. */
  locationIds: z.array(z.string()),
  /** What the checklist says at each of `locationIds`. The same screenshot is the same group. */
  locations: z.array(
    z.object({
      markerId: z.string().nullable(),
      text: z.string(),
      screenshotUrl: z.string().nullable(),
    }),
  ),
});
export type Checklist = z.infer<typeof Checklist>;

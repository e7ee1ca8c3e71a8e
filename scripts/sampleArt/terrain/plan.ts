import type { Place } from "../lib/files";
import type { Point } from "../lib/geometry";

/** Plans, and the markers on their maps, run from 0 to this on both axes. */
export const SPAN = 1000;

export type Disc = readonly [x: number, y: number, radius: number];

export interface Biome {
  name: string;
  at: Point;
  ground: string;
  /** The share of it that is wooded, from 0 to 1. */
  woods: number;
  leaves: string;
  form?: "farms" | "marsh" | "mesas" | "pines";
}

export interface WorldPlan {
  seed: number;
  pixels: number;
  land: Disc[];
  water: Disc[];
  ridges: { line: Point[]; width: number; height: number }[];
  /** From source to mouth. */
  rivers: { name: string; line: Point[] }[];
  biomes: Biome[];
  places: Place[];
  /** Each is the ids of the places that it joins, in order. */
  roads: string[];
  captions: { words: string; at: Point; water?: boolean }[];
  compass: Point;
}

export const isTown = (place: Place): boolean => place.category === "towns";

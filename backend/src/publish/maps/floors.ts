import type { Floor, Point } from "@ggr/domain/content/map";
import { nameOf } from "@ggr/domain/ids";
import { tileUrlTemplate } from "../../media/mediaStore";
import type { Build } from "../build";
import { Directory, uniqueIds } from "../directory";
import { FILE_RULES, namedTraits } from "../identity/namedRules";
import { tilesFromFolder } from "../media/tileFolder/tilesFromFolder";
import { TILE_SIZE, type TileSet, tilesFromPicture } from "../media/tiles";
import { readable, safeName, slug } from "../names";
import { Abandoned, type Place } from "../problems";
import { advice } from "../warningKinds";
import type { Bounds, MapSettings } from "./mapSettings";

const GRID_ZOOM = 4;
/** Finer than a pixel of the largest map, and coarse enough to hide rounding in a spreadsheet. */
const STEPS = 1e7;

/** A floor, and the editor's units on it. */
export class Plane {
  constructor(
    readonly id: string,
    readonly name: string,
    readonly bounds: Bounds,
    readonly tiles: TileSet | undefined,
  ) {}

  /** From the editor's units to 0 to 1. */
  project([x, y]: Point): Point {
    const { left, top, right, bottom } = this.bounds;
    const share = (part: number, whole: number): number =>
      Math.round((part / whole) * STEPS) / STEPS + 0;
    return [share(x - left, right - left), share(y - top, bottom - top)];
  }

  toFloor(mapId: string): Floor {
    const { id, name, tiles, bounds } = this;
    if (tiles) {
      const { set, cutFrom, ...geometry } = tiles;
      return { id, name, bounds, ...geometry, tileUrlTemplate: tileUrlTemplate(mapId, set) };
    }
    const [across, down] = [
      Math.abs(bounds.right - bounds.left),
      Math.abs(bounds.bottom - bounds.top),
    ];
    const pixels = (side: number): number =>
      Math.max(1, Math.round((side / Math.max(across, down)) * TILE_SIZE * 2 ** GRID_ZOOM));
    return {
      id,
      name,
      bounds,
      width: pixels(across),
      height: pixels(down),
      tileSize: TILE_SIZE,
      maxZoom: GRID_ZOOM,
      tileUrlTemplate: null,
    };
  }
}

export interface Floors {
  all: Plane[];
  /** The first floor when `reference` is empty. */
  get(reference: string | undefined, place: Place): Plane;
}

/** The floors as they are listed, before their map has an id. */
export type FloorDrafts = (MapSettings["value"]["floors"][number] & { tileSet?: TileSet })[];

export async function draftFloors(
  build: Build,
  folder: string,
  { value, at }: MapSettings,
): Promise<FloorDrafts> {
  const { image, tiles } = value;
  const listed: FloorDrafts =
    value.floors.length > 0 ? value.floors : [{ name: "Main", image, tiles }];
  const bases = [folder, "."];
  const checkId = uniqueIds();
  const read = await build.problems.each(listed.entries(), async ([index, floor]) => {
    const place = value.floors.length > 0 ? at("floors", index) : at(image ? "image" : "tiles");
    checkId(floor.id, place);
    if (floor.image) {
      floor.tileSet = await tilesFromPicture(
        build,
        build.folder.require(floor.image, bases, place),
      );
    } else if (floor.tiles) {
      const { rowsFrom = value.rowsFrom, pictureSize = value.pictureSize } = floor;
      const settings = { tiles: floor.tiles, rowsFrom, pictureSize };
      floor.tileSet = await tilesFromFolder(build, settings, bases, place);
    }
  });
  // Without its picture a floor has no edges, and every marker would be refused as well.
  if (read.length < listed.length) throw new Abandoned();
  return listed;
}

/** `positions` give the bounds of a map that has neither bounds nor a picture. */
export function buildFloors(
  { ledger, problems }: Build,
  mapId: string,
  { value, at }: MapSettings,
  drafts: FloorDrafts,
  positions: () => Point[],
): Floors {
  let guessed: Bounds | undefined;
  const defaultBounds = (own: TileSet | undefined): Bounds => {
    const picture = own ?? drafts.find(({ tileSet }) => tileSet)?.tileSet;
    if (picture) return { left: 0, top: 0, right: picture.width, bottom: picture.height };
    if (!guessed) {
      problems.warn(
        at(),
        'With no picture and no "bounds", the edges follow the markers. Set "bounds", so that ' +
          "players' notes stay in place when markers are added.",
        advice("Maps without edges"),
      );
    }
    return (guessed ??= boundsAround(positions()));
  };

  // Players' notes and markers hang on a floor's id, so it outlives a change of name.
  const claimants = drafts.map((draft, index) => {
    const { id, name = readable(id ?? `floor ${index + 1}`), tileSet } = draft;
    return {
      ...draft,
      name,
      editorId: id,
      traits: namedTraits("floor", name, String(index), tileSet?.set ?? ""),
      wanted: () => (id ? safeName(id.replace(/^-/, "minus-")) : slug(name)),
    };
  });
  const directory = new Directory<Plane>("floor");
  const all = ledger.assign(mapId, "floors", claimants, FILE_RULES).map(([id, floor]) => {
    const bounds = floor.bounds ?? value.bounds ?? defaultBounds(floor.tileSet);
    const plane = new Plane(nameOf(id), floor.name, bounds, floor.tileSet);
    directory.add(plane, floor.id, floor.name);
    return plane;
  });
  return {
    all,
    get: (reference = "", place) => (!reference && all[0]) || directory.require(reference, place),
  };
}

/** The editor's choice, or else the first floor that has markers. */
export function openingFloor(
  { value, at }: MapSettings,
  floors: Floors,
  markers: readonly { floorId: string }[],
): Plane {
  const used = new Set(markers.map(({ floorId }) => floorId));
  const first = value.openingFloor ? undefined : floors.all.find(({ id }) => used.has(id));
  return first ?? floors.get(value.openingFloor, at("openingFloor"));
}

/** The smallest square with round edges that holds the origin and every position. */
function boundsAround(points: Point[]): Bounds {
  const values = points.flat();
  const round = (reach: number): number => (reach > 0 ? 10 ** Math.ceil(Math.log10(reach)) : 0);
  const low = -round(values.reduce((most, value) => Math.max(most, -value), 0));
  const high = round(values.reduce((most, value) => Math.max(most, value), low ? 0 : 1));
  return { left: low, top: low, right: high, bottom: high };
}

import { posix } from "node:path";
import type { GameMap, MapShapes, Point } from "@ggr/domain/content/map";
import type { Build } from "../build";
import { append, Directory } from "../directory";
import { TABLE_FILE } from "../folder/table";
import { readYaml } from "../folder/yaml";
import type { Claimant } from "../identity/matching";
import { FILE_RULES, type NamedTraits, namedTraits } from "../identity/namedRules";
import { readable, safeName, stemOf } from "../names";
import type { Place } from "../problems";
import type { Database } from "../tables/readDatabase";
import { buildCategories, footprint } from "./categories";
import { buildFloors, draftFloors, type FloorDrafts, openingFloor, type Plane } from "./floors";
import { type Feature, readGeoJson } from "./geojson";
import { MapFile, type MapSettings } from "./mapSettings";
import {
  buildMarkers,
  type BuiltMarker,
  type MarkerSource,
  markerSource,
  readMarkerTables,
} from "./markers";
import { buildRegions, buildShapes } from "./shapes";
import { warnOfUnreadFiles } from "./unreadFiles";

export interface BuiltMap {
  map: GameMap;
  planes: Plane[];
  markers: BuiltMarker[];
  shapes: MapShapes;
  /** The markers whose `missable` cell is filled. */
  missables: { marker: BuiltMarker; written: string; place: Place }[];
  removedMarkerIds: string[];
}

interface Draft extends Claimant<NamedTraits> {
  folder: string;
  folderName: string;
  name: string;
  settings: MapSettings;
  floors: FloorDrafts;
  markers: MarkerSource[];
  /** Lines and polygons. */
  features: Feature[];
}

const SETTINGS_FILE = /\.ya?ml$/i;
const MAP_FILE = /^[^/]+\/(map\.ya?ml|[^/]+\.([ct]sv|geojson))$/i;

export async function readMaps(
  build: Build,
  entries: Database["entries"],
): Promise<{ maps: BuiltMap[]; markers: Directory<BuiltMarker> }> {
  const errorsBefore = build.problems.refused.length;
  const folders = new Map<string, string[]>();
  const files = build.folder.under("maps", MAP_FILE);
  for (const file of files) append(folders, posix.dirname(file), file);
  warnOfUnreadFiles(build, files);
  build.folder.budget.spend("maps", folders.size, { file: "maps" });
  const drafts = await build.problems.each(folders, (entry) => draftMap(build, ...entry));
  const markers = new Directory<BuiltMarker>("marker");
  const assigned = build.ledger.assign(build.gameId, "maps", drafts, FILE_RULES);
  const maps = await build.problems.each(assigned, ([id, draft]) =>
    buildMap(build, id, draft, entries, markers),
  );
  markers.excuse(build.problems.refused.slice(errorsBefore));
  return { maps, markers };
}

async function draftMap(build: Build, folder: string, files: string[]): Promise<Draft> {
  let markers: MarkerSource[] = [];
  const features: Feature[] = [];
  await build.problems.each(
    files.filter((file) => !SETTINGS_FILE.test(file)),
    async (file) => {
      if (TABLE_FILE.test(file)) markers = markers.concat(await readMarkerTables(build, [file]));
      else {
        await build.problems.each(await readGeoJson(build, file), (feature) => {
          if (feature.kind !== "point") features.push(feature);
          else markers.push(markerSource(feature.cells, feature.points[0] as Point));
        });
      }
    },
  );
  const settingsFile = files.find((file) => SETTINGS_FILE.test(file));
  const settings: MapSettings = settingsFile
    ? readYaml(build, settingsFile, MapFile)
    : { value: MapFile.parse({}), at: () => ({ file: folder }) };
  const floors = await draftFloors(build, folder, settings);

  const folderName = posix.basename(folder);
  const name = settings.value.name ?? readable(folderName);
  const pictures = floors.map(({ tileSet }) => tileSet?.set ?? "").join("");
  return {
    traits: namedTraits(
      "map",
      name,
      folderName,
      pictures || footprint(markers.map(({ point }) => point)),
    ),
    wanted: () => safeName(folderName),
    folder,
    folderName,
    name,
    settings,
    floors,
    markers,
    features,
  };
}

async function buildMap(
  build: Build,
  id: string,
  { folder, folderName, name, settings, floors: floorDrafts, markers: sources, features }: Draft,
  entries: Database["entries"],
  gameMarkers: Directory<BuiltMarker>,
): Promise<BuiltMap> {
  const { problems } = build;
  const floors = buildFloors(build, id, settings, floorDrafts, () => [
    ...sources.map(({ point }) => point),
    ...features.flatMap(({ points }) => points),
  ]);
  const used = new Map<string, Point[]>();
  for (const source of sources) append(used, source.category, source.point);
  const { categories, directory } = await buildCategories(build, id, settings, used);
  const built = await buildMarkers(build, id, sources, {
    folder,
    floors,
    categories: directory,
    entries,
  });

  const ownMarkers = new Directory<BuiltMarker>("marker on this map");
  ownMarkers.excuse(problems.refused.filter(({ file }) => posix.dirname(file) === folder));
  for (const [marker, editorId, { file }] of built) {
    const inFile = editorId ? [`${stemOf(file)}/${editorId}`] : [];
    const inMap = [editorId ?? marker.title, ...inFile].map((name) => `${folderName}/${name}`);
    ownMarkers.add(marker, editorId, marker.title, ...inFile);
    gameMarkers.add(marker, editorId, marker.title, ...inFile, ...inMap);
  }
  const markers = built.map(([marker]) => marker);
  const floorRecords = floors.all.map((floor) => floor.toFloor(id));
  return {
    map: {
      id,
      gameId: build.gameId,
      name,
      floors: floorRecords,
      openingFloorId: openingFloor(settings, floors, markers).id,
      regions: buildRegions(settings, floors),
      categories,
      tileUrlTemplate: floorRecords[0]?.tileUrlTemplate ?? null,
      isExtra: settings.value.extra,
      markerCount: built.length,
    },
    planes: floors.all,
    markers,
    missables: built.flatMap(([marker, , place]) => {
      const written = place.text("missable");
      return written ? [{ marker, written, place }] : [];
    }),
    shapes: await buildShapes(id, settings, features, floors, ownMarkers, problems),
    removedMarkerIds: build.ledger.goneIds(id, "markers"),
  };
}

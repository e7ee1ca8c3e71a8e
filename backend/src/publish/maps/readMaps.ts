import { posix } from "node:path";
import type { GameMap, MapShapes, Point } from "@ggr/domain/content/map";
import type { Build } from "../build";
import { Directory } from "../directory";
import { TABLE_FILE } from "../folder/table";
import { readYaml } from "../folder/yaml";
import type { Claimant } from "../identity/ledger";
import { FILE_RULES, type NamedTraits, namedTraits } from "../identity/namedRules";
import { countInWords, LIMITS } from "../limits";
import { readable, safeName } from "../names";
import { Fault } from "../problems";
import type { Database } from "../tables/readDatabase";
import { buildCategories } from "./categories";
import { type Floors, readFloors } from "./floors";
import { type Feature, readGeoJson } from "./geojson";
import { MapFile, type MapSettings } from "./mapSettings";
import {
  buildMarkers,
  type BuiltMarker,
  categoryNameOf,
  type MarkerSource,
  readMarkerTables,
} from "./markers";
import { buildRegions, buildShapes } from "./shapes";

export interface BuiltMap {
  map: GameMap;
  markers: BuiltMarker[];
  shapes: MapShapes;
  removedMarkerIds: string[];
}

interface Draft extends Claimant<NamedTraits> {
  folderName: string;
  name: string;
  settings: MapSettings;
  floors: Floors;
  markers: MarkerSource[];
  /** Lines and polygons. */
  features: Feature[];
}

const MAP_FILE = /^[^/]+\/(map\.ya?ml|[^/]+\.([ct]sv|geojson))$/i;

export async function readMaps(
  build: Build,
  entries: Database["entries"],
): Promise<{ maps: BuiltMap[]; markers: Directory<BuiltMarker> }> {
  const files = build.folder.under("maps", MAP_FILE);
  const folders = new Set(files.map((file) => posix.dirname(file)));
  const drafts = await build.problems.each(folders, (folder) =>
    draftMap(
      build,
      folder,
      files.filter((file) => posix.dirname(file) === folder),
    ),
  );
  const markers = new Directory<BuiltMarker>("marker");
  const assigned = build.ledger.assign(build.gameId, "maps", drafts, FILE_RULES);
  const maps = await build.problems.each(assigned, ([id, draft]) =>
    buildMap(build, id, draft, entries, markers),
  );
  return { maps, markers };
}

async function draftMap(build: Build, folder: string, files: string[]): Promise<Draft> {
  const settingsFile = files.find((file) => /\.ya?ml$/i.test(file));
  const settings: MapSettings = settingsFile
    ? readYaml(build, settingsFile, MapFile)
    : { value: MapFile.parse({}), at: () => ({ file: folder }) };

  let markers: MarkerSource[] = [];
  const features: Feature[] = [];
  for (const file of files.filter((each) => each !== settingsFile)) {
    if (TABLE_FILE.test(file)) markers = markers.concat(await readMarkerTables(build, [file]));
    else {
      for (const feature of readGeoJson(build, file)) {
        if (feature.kind !== "point") features.push(feature);
        else markers.push({ cells: feature.cells, point: feature.points[0] as Point });
      }
    }
    if (markers.length > LIMITS.markersPerMap) {
      throw new Fault({ file }, `A map may have ${countInWords(LIMITS.markersPerMap)} markers.`);
    }
  }
  const floors = await readFloors(build, folder, settings, () => [
    ...markers.map(({ point }) => point),
    ...features.flatMap(({ points }) => points),
  ]);

  const folderName = posix.basename(folder);
  const name = settings.value.name ?? readable(folderName);
  const pictures = floors.all.map(({ tiles }) => tiles?.set ?? "").join("");
  const body =
    pictures ||
    markers
      .map(({ point }) => point.join())
      .sort()
      .join(" ");
  return {
    traits: namedTraits("map", name, folderName, body),
    wanted: () => safeName(folderName),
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
  { folderName, name, settings, floors, markers: sources, features }: Draft,
  entries: Database["entries"],
  gameMarkers: Directory<BuiltMarker>,
): Promise<BuiltMap> {
  const { problems } = build;
  const used = new Set(sources.map(categoryNameOf));
  const { categories, directory } = buildCategories(settings, used, problems);
  const built = await buildMarkers(build, id, sources, { floors, categories: directory, entries });
  problems.stopIfFailed();

  const ownMarkers = new Directory<BuiltMarker>("marker on this map");
  for (const [marker, editorId] of built) {
    ownMarkers.add(marker, editorId, marker.title);
    gameMarkers.add(marker, editorId, marker.title, `${folderName}/${editorId ?? marker.title}`);
  }
  const floorRecords = floors.all.map((floor) => floor.toFloor(id));
  return {
    map: {
      id,
      gameId: build.gameId,
      name,
      floors: floorRecords,
      regions: buildRegions(settings, floors),
      categories,
      tileUrlTemplate: floorRecords[0]?.tileUrlTemplate ?? null,
      isExtra: settings.value.extra,
      markerCount: built.length,
    },
    markers: built.map(([marker]) => marker),
    shapes: await buildShapes(id, settings, features, floors, ownMarkers, problems),
    removedMarkerIds: build.ledger.goneIds(id, "markers"),
  };
}

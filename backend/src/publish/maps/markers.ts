import type { Stat } from "@ggr/domain/content/database";
import type { Category, Point } from "@ggr/domain/content/map";
import { hashText } from "@ggr/domain/hash";
import { toJson } from "../../db/json";
import type { Tables } from "../../db/tables";
import type { Build } from "../build";
import type { Directory } from "../directory";
import { type Cells, titleIn } from "../folder/row";
import { rowIds } from "../identity/editorIds";
import { markerRules } from "../identity/markers/markerRules";
import { labelled, oneLine, plainId, readable, shortHash, stemOf } from "../names";
import { Fault, quote } from "../problems";
import { pictureIn, proseIn, readRows } from "../tables/common";
import type { Database } from "../tables/readDatabase";
import { BROKEN_LINK, IGNORED } from "../warningKinds";
import type { Floors, Plane } from "./floors";
import { continuedBy, reportLostTicks } from "./lostTicks";

export type BuiltMarker = Tables["markers"];

type Column =
  | "id"
  | "title"
  | "category"
  | "floor"
  | "description"
  | "image"
  | "item"
  | "missable"
  | "continues";

/** A marker as its table or GeoJSON file gives it. */
export interface MarkerSource {
  cells: Cells<Column> & { others(): Stat[] };
  /** In the editor's units. */
  point: Point;
  category: string;
}

/** A marker this far past an edge, as a share of the side, is on the edge. */
const OVERHANG = 0.01;
/** Starts the heading of a column that is the editors' own. */
const PRIVATE_MARK = "_";
/** Another program's id, such as `video_id`, says nothing to a player. */
const FOREIGN_ID = /[\s_-]id$|[a-z _-]I[dD]$|^(uu|gu|f)id$/;
const GENERATED_ID_LENGTH = 5;

export async function readMarkerTables(build: Build, files: string[]): Promise<MarkerSource[]> {
  const rows = await readRows<Column | "x" | "y">(build, files, {
    required: ["x", "y"],
    optional: [
      "id",
      "title",
      "category",
      "floor",
      "description",
      "image",
      "item",
      "missable",
      "continues",
    ],
    numeric: ["x", "y"],
    othersAllowed: true,
    aliases: { name: "title" },
  });
  return build.problems.each(rows, (row) =>
    markerSource(row, [row.requiredNumber("x"), row.requiredNumber("y")]),
  );
}

export function markerSource(cells: MarkerSource["cells"], point: Point): MarkerSource {
  return { cells, point, category: titleIn(cells, "category") || readable(stemOf(cells.file)) };
}

/** Also counts each marker in its category, and lists it on its item. */
export async function buildMarkers(
  build: Build,
  mapId: string,
  sources: MarkerSource[],
  { folder, floors, categories, entries }: Surroundings,
): Promise<[marker: BuiltMarker, editorId: string | undefined, cells: Cells<Column>][]> {
  const idOf = rowIds(sources.map(({ cells }) => cells));
  const categoryByName = new Map<string, Category>();
  const claimants = await build.problems.each(sources, (source) => {
    const { cells, point, category: categoryName } = source;
    const editorId = cells.text("id") || undefined;
    const id = idOf(cells);
    const floor = floors.get(cells.text("floor"), cells);
    const [x, y] = positionOn(floor, source);
    const category = categoryByName.get(categoryName) ?? categories.require(categoryName, cells);
    categoryByName.set(categoryName, category);
    category.markerCount++;
    const entry = entryOf(build, cells, entries);
    const given = titleIn(cells, "title") || entry?.name;
    const title = given || titleFromId(plainId(titleIn(cells, "id")), category.name);
    const description = proseIn(cells, "description");
    const traits = {
      floor: floor.id,
      x,
      y,
      typed: point.join(),
      category: category.id,
      // Not the title made from the id, so that adding ids keeps each marker what it was.
      title: (given || category.name).toLowerCase(),
      note: description ? hashText(oneLine(description)) : 0,
    };
    const wanted = (): string =>
      id?.wanted() ?? shortHash(Object.values(traits).join(), GENERATED_ID_LENGTH);
    return {
      editorId,
      idFile: id?.idFile,
      continues: continuedBy(cells),
      traits,
      wanted,
      cells,
      entry,
      title,
      description,
    };
  });

  const detailsOf = detailReader(build);
  const edges = new Map(floors.all.map(({ id, bounds }) => [id, bounds]));
  const assigned = build.ledger.assign(mapId, "markers", claimants, markerRules(edges));
  // A row that was refused would look like a marker that is gone.
  if (!build.problems.failed) reportLostTicks(build, mapId, { file: folder }, assigned);
  const markers: [BuiltMarker, string | undefined, Cells<Column>][] = [];
  for (const [id, { editorId, traits, cells, entry, title, description }] of assigned) {
    entry?.markerIds.push(id);
    const marker = {
      id,
      mapId,
      position: markers.length + 1,
      floorId: traits.floor,
      x: traits.x,
      y: traits.y,
      categoryId: traits.category,
      title,
      description,
      imageUrl: cells.text("image") ? await pictureIn(build, cells, "image") : null,
      itemId: entry?.id ?? null,
      checklistId: null,
      details: toJson(detailsOf(cells)),
    };
    markers.push([marker, editorId, cells]);
  }
  return markers;
}

/** The other columns, for the marker's sheet. */
function detailReader({ problems }: Build): (cells: MarkerSource["cells"]) => Stat[] {
  const warned = new Set<string>();
  return (cells) => {
    const others = cells.others().filter(({ key }) => !key.startsWith(PRIVATE_MARK));
    for (const { key } of others) {
      if (!FOREIGN_ID.test(key) || warned.size === warned.add(cells.file + key).size) continue;
      problems.warn(cells, `${quote(key)} is not used, as it is another program's id.`, IGNORED);
    }
    return labelled(others.filter(({ key }) => !FOREIGN_ID.test(key)));
  };
}

/** "Shells 7" for a number, the id itself for words, and the category's name for a machine's id. */
function titleFromId(id: string, category: string): string {
  if (/^[a-z]{0,2}[-_]?\d{1,6}(-\d+)?$|^[a-z]$/i.test(id)) return `${category} ${id}`;
  const isWords = /^\p{L}[\p{L}\s_'’.-]*\d{0,6}$/u.test(id);
  return isWords ? readable(id) : category;
}

interface Surroundings {
  folder: string;
  floors: Floors;
  categories: Directory<Category>;
  entries: Database["entries"];
}

function positionOn(floor: Plane, { cells, point }: MarkerSource): Point {
  const position = floor.project(point);
  if (position.every((share) => share >= -OVERHANG && share <= 1 + OVERHANG)) {
    return position.map((share) => Math.min(1, Math.max(0, share))) as Point;
  }
  const { left, top, right, bottom } = floor.bounds;
  throw new Fault(
    cells,
    `(${point.join(", ")}) is off the map, where x runs from ${left} to ${right} and y from ` +
      `${top} to ${bottom}. Mend the position, or set "bounds" in map.yaml.`,
  );
}

function entryOf(
  { problems }: Build,
  cells: Cells<Column>,
  entries: Database["entries"],
): Database["items" | "creatures"][number] | undefined {
  if (!cells.text("item")) return undefined;
  const found = entries.find(cells.text("item"));
  if ("cause" in found) problems.warn(cells, `Broken link. ${found.cause}`, BROKEN_LINK);
  return found.value;
}

import type { Stat } from "@ggr/domain/content/database";
import type { Point } from "@ggr/domain/content/map";
import type { Build } from "../build";
import { parseNumber } from "../folder/numbers";
import type { Cells } from "../folder/row";
import { readText, storable } from "../folder/text";
import { countInWords, LIMITS } from "../limits";
import { fieldKey, oneLine } from "../names";
import { Fault, lineAt, quote } from "../problems";
import { IGNORED, LOST_DATA } from "../warningKinds";

// prettier-ignore
const PROPERTIES = [
  "id", "title", "category", "floor", "description", "continues", "image", "item", "color", "showTitle",
  "missable",
] as const;
export type Property = (typeof PROPERTIES)[number];

export interface Feature {
  kind: "point" | "line" | "polygon";
  /** In the editor's units. For a polygon, its outer ring. */
  points: Point[];
  /** A polygon's inner rings. */
  holes: Point[][];
  cells: Cells<Property> & { others(): Stat[] };
}

type Json = Record<string, unknown>;

/** Names that drawing tools give to our properties. */
const ALIASES: Partial<Record<Property, string[]>> = {
  title: ["name"],
  color: ["colour", "fill", "stroke"],
};
const KNOWN = new Set([...PROPERTIES, ...Object.values(ALIASES).flat()].map(fieldKey));
/** What drawing tools save about a feature's look. */
const STYLING = /^(marker|stroke|fill|icon|style)[-_A-Z]/;
const KINDS = new Map<unknown, Feature["kind"]>([
  ["Point", "point"],
  ["LineString", "line"],
  ["Polygon", "polygon"],
]);

/** Takes a collection, one feature or geometry, or a bare list of any of these, as Leaflet does. */
export async function readGeoJson(build: Build, file: string): Promise<Feature[]> {
  const { folder, problems } = build;
  const text = readText(folder, file, LIMITS.tableBytes);
  const lines = scan(text, file);
  const values = [parseJson(text, file)]
    .flat()
    .flatMap((part) => (Array.isArray(objectOf(part).features) ? objectOf(part).features : [part]));
  const keysOf = propertyKeys(build, file);
  const unused = new Set<string>();
  const features = await problems.each(values.entries(), ([index, value]) => {
    const feature = objectOf(value);
    const place = { file, line: lines.length === values.length ? lines[index] : undefined };
    const fail = (cause: string): never => {
      throw new Fault(place, `Feature ${index + 1} ${cause}`);
    };
    const entries = [["id", feature.id] as const, ...Object.entries(objectOf(feature.properties))];
    const given = entries
      .filter(([, each]) => each != null && typeof each !== "object")
      .map(([key, each]) => ({ key: storable(key), value: storable(String(each)).trim() }))
      .filter(({ value }) => value);
    const properties = new Map(given.map(({ key, value }) => [fieldKey(key), value]));
    const keys = keysOf([...properties.keys()]);
    const textOf = (name: Property): string => properties.get(keys.byName.get(name) ?? "") ?? "";
    const others = given.filter(({ key }) => !keys.known.has(fieldKey(key)) && !STYLING.test(key));

    const geometry =
      feature.type === "Feature" || "geometry" in feature ? feature.geometry : feature;
    const shapes = geometry ? shapesOf(objectOf(geometry), fail) : [];
    if (shapes.length === 0) {
      const name = textOf("title") ? `, ${quote(textOf("title"))},` : "";
      problems.warn(
        place,
        `Feature ${index + 1}${name} has no position, so it is left out.`,
        LOST_DATA,
      );
    }
    folder.budget.spend("rows", shapes.length, place);
    // A marker shows its other properties; nothing shows a list or an object.
    const nested = entries
      .filter(([, each]) => each && typeof each === "object")
      .map(([key]) => key);
    const unshown = shapes.some(({ kind }) => kind !== "point") ? others.map(({ key }) => key) : [];
    for (const key of [...nested, ...unshown]) {
      if (key.startsWith("_") || unused.size === unused.add(key).size) continue;
      problems.warn(place, `The property ${quote(key)} is not used.`, IGNORED);
    }
    return shapes.map((shape, part) => ({
      ...shape,
      cells: {
        ...place,
        text: (name: Property) =>
          name === "id" && textOf(name) && part > 0 ? `${textOf(name)}-${part + 1}` : textOf(name),
        others: () => others,
      },
    }));
  });
  return features.flat();
}

interface PropertyKeys {
  byName: Map<Property, string | undefined>;
  /** The keys that have a set meaning. */
  known: Set<string | undefined>;
}

/** Which of a feature's keys is which property. Most features of a file have the same keys. */
function propertyKeys({ columnNames }: Build, file: string): (keys: string[]) => PropertyKeys {
  const find = columnNames.finderFor(file);
  let last: { keys: string; found: PropertyKeys } | undefined;
  return (keys) => {
    if (last?.keys === keys.join()) return last.found;
    const has = (key: string): boolean => keys.includes(key);
    const byName = new Map(
      PROPERTIES.map((name) => [name, find([name, ...(ALIASES[name] ?? [])], has)]),
    );
    last = { keys: keys.join(), found: { byName, known: new Set([...KNOWN, ...byName.values()]) } };
    return last.found;
  };
}

function objectOf(value: unknown): Json {
  return typeof value === "object" && value ? (value as Json) : {};
}

function shapesOf(geometry: Json, fail: (cause: string) => never): Omit<Feature, "cells">[] {
  const listOf = (value: unknown): unknown[] =>
    Array.isArray(value) ? value : fail("has coordinates that are not lists.");
  const pointOf = (value: unknown): Point => {
    // Exports from spreadsheets put numbers in quotes.
    const [x, y] = listOf(value).map((part) =>
      typeof part === "string" ? parseNumber(part, ".") : part,
    );
    const isPoint = Number.isFinite(x) && Number.isFinite(y);
    return isPoint ? ([x, y] as Point) : fail("has a position that is not two numbers.");
  };
  if (geometry.type === "GeometryCollection") {
    return listOf(geometry.geometries).flatMap((part) => shapesOf(objectOf(part), fail));
  }
  const type = typeof geometry.type === "string" ? geometry.type : "";
  const kind = KINDS.get(type.replace(/^Multi/, "")) ?? fail("is not a point, line or polygon.");
  const parts = type.startsWith("Multi") ? listOf(geometry.coordinates) : [geometry.coordinates];
  return parts.map((part) => {
    const [outline, ...holes] =
      kind === "polygon" ? listOf(part) : [kind === "line" ? part : [part]];
    const ringOf = (ring: unknown): Point[] => listOf(ring).map(pointOf);
    return { kind, points: ringOf(outline), holes: holes.map(ringOf) };
  });
}

function parseJson(text: string, file: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const { message } = error as Error;
    // The message has either a position, or the ten characters each side of the fault.
    const [, position, excerpt] = /position (\d+)|\.\.\."(.{11,})"/s.exec(message) ?? [];
    const offset = excerpt ? text.indexOf(excerpt) + 10 : Number(position);
    const line = offset >= 0 ? lineAt(text, offset) : undefined;
    throw new Fault({ file, line }, `This is not valid JSON: ${oneLine(message)}`);
  }
}

/** Refuses what would be too costly to parse, and finds the line where each feature starts. */
function scan(text: string, file: string): number[] {
  const lines: number[] = [];
  let line = 1;
  let depth = 0;
  let values = 0;
  let inString = false;
  let inFeatures = false;
  const isList = text.trimStart().startsWith("[");
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === "\n") line++;
    else if (inString) {
      if (character === "\\") at++;
      else if (character === '"') inString = false;
    } else if (character === '"') {
      inString = true;
      if (depth === 1) inFeatures = text.startsWith('"features"', at);
    } else if (character === "}" || character === "]") depth--;
    else if (character === "{" || character === "[") {
      if (++depth === (isList ? 2 : 3) && (isList || inFeatures)) lines.push(line);
      if (++values > LIMITS.geoJsonPositions) {
        const most = countInWords(LIMITS.geoJsonPositions);
        throw new Fault({ file, line }, `A file may have ${most} positions, lists and objects.`);
      }
      if (depth > LIMITS.nesting) {
        throw new Fault({ file, line }, `Values may nest ${LIMITS.nesting} deep.`);
      }
    }
  }
  return lines;
}

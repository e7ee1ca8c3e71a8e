import type { Stat } from "@ggr/domain/content/database";
import type { Point } from "@ggr/domain/content/map";
import type { Build } from "../build";
import type { Cells } from "../folder/row";
import { readText, storable } from "../folder/text";
import { countInWords, LIMITS } from "../limits";
import { fieldKey } from "../names";
import { Fault, lineAt } from "../problems";

// prettier-ignore
const PROPERTIES = [
  "id", "title", "category", "floor", "description", "image", "item", "color", "showTitle",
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

export function readGeoJson({ folder }: Build, file: string): Feature[] {
  const text = readText(folder, file, LIMITS.tableBytes);
  const lines = scan(text, file);
  const root = objectOf(parseJson(text, file));
  const features = Array.isArray(root.features) ? root.features : [root];
  return features.flatMap((value: unknown, index) => {
    const feature = objectOf(value);
    const fail = (cause: string): never => {
      throw new Fault({ file, line: lines[index] }, `Feature ${index + 1} ${cause}`);
    };
    if (feature.geometry === null) return [];
    const given = [["id", feature.id] as const, ...Object.entries(objectOf(feature.properties))]
      .filter(([, each]) => each != null && typeof each !== "object")
      .map(([key, each]) => ({ key: storable(key), value: storable(String(each)).trim() }));
    const properties = new Map(given.map(({ key, value }) => [fieldKey(key), value]));
    const shapes = shapesOf(objectOf(feature.geometry ?? feature), fail);
    folder.budget.spend("rows", shapes.length, { file, line: lines[index] });
    return shapes.map((shape, part) => ({
      ...shape,
      cells: {
        file,
        line: lines[index],
        text(name: Property) {
          const keys = [fieldKey(name), ...(ALIASES[name] ?? [])];
          const found = keys.map((key) => properties.get(key)).find(Boolean) ?? "";
          return name === "id" && found && part > 0 ? `${found}-${part + 1}` : found;
        },
        others: () =>
          given.filter(
            ({ key, value }) => value && !KNOWN.has(fieldKey(key)) && !STYLING.test(key),
          ),
      },
    }));
  });
}

function objectOf(value: unknown): Json {
  return typeof value === "object" && value ? (value as Json) : {};
}

function shapesOf(geometry: Json, fail: (cause: string) => never): Omit<Feature, "cells">[] {
  const listOf = (value: unknown): unknown[] =>
    Array.isArray(value) ? value : fail("has coordinates that are not lists.");
  const pointOf = (value: unknown): Point => {
    const [x, y] = listOf(value);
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
    const offset = /position (\d+)/.exec(message)?.[1];
    const line = offset ? lineAt(text, Number(offset)) : undefined;
    throw new Fault({ file, line }, `This is not valid JSON: ${message}`);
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
      if (++depth === 3 && inFeatures) lines.push(line);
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

import type { MapShapes, Point, Region, Route } from "@ggr/domain/content/map";
import { childId } from "@ggr/domain/ids";
import { type Directory, uniqueIds } from "../directory";
import * as field from "../folder/fields";
import { titleIn } from "../folder/row";
import { nameDealer, safeName, slug } from "../names";
import { Fault, type Place, type Problems, quote } from "../problems";
import { proseIn } from "../tables/common";
import { IGNORED, LOST_DATA } from "../warningKinds";
import type { Floors, Plane } from "./floors";
import type { Feature } from "./geojson";
import type { MapSettings } from "./mapSettings";
import type { BuiltMarker } from "./markers";

/** Shapes may overhang the map, but one this many sides away is in other units. */
const FARTHEST = 100;

export async function buildShapes(
  mapId: string,
  settings: MapSettings,
  features: Feature[],
  floors: Floors,
  markers: Directory<BuiltMarker>,
  problems: Problems,
): Promise<MapShapes> {
  const deal = nameDealer();
  // Markers' names have no dot, so a shape's id never equals a marker's.
  const idFor = (kind: string, name: string): string => childId(mapId, deal(`${kind}.${name}`));
  const shapes: MapShapes = { zones: [], lines: [], labels: [], routes: [] };

  await problems.each(features, ({ kind, points, holes, cells }) => {
    const floor = floors.get(cells.text("floor"), cells);
    const title = titleIn(cells, "title") || null;
    const name = safeName(cells.text("id") || slug(title ?? "untitled"));
    const color = field.hexColour(cells.text("color")) ?? null;
    if (cells.text("color") && !color) {
      problems.warn(
        cells,
        `${quote(cells.text("color"))} is not a colour such as "#e8b84a".`,
        IGNORED,
      );
    }
    const place = (ring: Point[]): Point[] => {
      const path = ring.map((point) => nearby(floor, point, cells));
      const closes = kind === "polygon" && String(path[0]) === String(path.at(-1));
      return closes ? path.slice(0, -1) : path;
    };
    const path = place(points);
    const common = { mapId, floorId: floor.id, title, color };
    if (path.length < (kind === "line" ? 2 : 3)) {
      problems.warn(cells, `A ${kind} with too few points is left out.`, LOST_DATA);
    } else if (kind === "line") {
      shapes.lines.push({ id: idFor("line", name), ...common, points: path });
    } else {
      shapes.zones.push({
        id: idFor("zone", name),
        ...common,
        polygon: path,
        holes: holes.map(place).filter((ring) => ring.length >= 3),
        showTitle: field.flag.safeParse(cells.text("showTitle")).data ?? false,
        description: proseIn(cells, "description"),
      });
    }
  });

  shapes.labels = await problems.each(settings.value.labels.entries(), ([index, label]) => {
    const place = settings.at("labels", index);
    const floor = floors.get(label.floor, place);
    const [x, y] = nearby(floor, [label.x, label.y], place);
    const arrowTo = label.arrowTo ? nearby(floor, label.arrowTo, place) : null;
    const { text } = label;
    return { id: idFor("label", slug(text)), mapId, floorId: floor.id, text, x, y, arrowTo };
  });

  const checkId = uniqueIds();
  shapes.routes = await problems.each(settings.value.routes.entries(), ([index, route]): Route => {
    checkId(route.id, settings.at("routes", index));
    if (route.steps.length === 0)
      throw new Fault(settings.at("routes", index), "A route needs steps.");
    const stops = route.steps.map(({ marker, text }, step) => ({
      markerId: markers.require(marker, settings.at("routes", index, "steps", step)).id,
      text,
    }));
    return {
      id: idFor("route", route.id ? safeName(route.id) : slug(route.name)),
      mapId,
      name: route.name,
      steps: stops.map((stop, step) => ({
        ...stop,
        order: step + 1,
        arrowTo: stops[step + 1]?.markerId ?? null,
      })),
    };
  });
  return shapes;
}

export function buildRegions({ value, at }: MapSettings, floors: Floors): Region[] {
  const deal = nameDealer();
  return value.regions.map(({ id, name, floor, bounds }, index) => {
    const place = at("regions", index);
    const plane = floors.get(floor, place);
    const [x1, y1] = nearby(plane, [bounds.left, bounds.top], place);
    const [x2, y2] = nearby(plane, [bounds.right, bounds.bottom], place);
    return {
      id: deal(id ? safeName(id) : slug(name)),
      name,
      floorId: plane.id,
      bounds: {
        left: Math.min(x1, x2),
        top: Math.min(y1, y2),
        right: Math.max(x1, x2),
        bottom: Math.max(y1, y2),
      },
    };
  });
}

function nearby(floor: Plane, point: Point, place: Place): Point {
  const position = floor.project(point);
  if (position.every((share) => Math.abs(share) <= FARTHEST)) return position;
  throw new Fault(place, `(${point.join(", ")}) is far off the map. Use the markers' units.`);
}

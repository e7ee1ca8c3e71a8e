import type { Point, Zone } from "@ggr/domain/content/map";
import { unproject, type View } from "@ggr/domain/map/camera";
import type { Pin } from "@ggr/domain/map/clusters";
import { type Bounds, boundsOf } from "@ggr/domain/map/geometry";
import { partsWhenZoomed, targetsAt, zoneAt } from "@ggr/domain/map/hit";
import type { ShapeIndex } from "@ggr/domain/map/shapes";
import type { MarkerField } from "./markerField";
import type { MapTap, OverlayPin } from "./types";

export type Hit = MapTap | { kind: "cluster"; bounds: Bounds };

/** What the latest scene shows. */
export interface Targets {
  /** Topmost first, which settles a tie. */
  pins: (Pin | OverlayPin)[];
  field: MarkerField | null;
  zones: ShapeIndex<Zone>;
}

export function hitTest({ pins, field, zones }: Targets, at: Point, view: View): Hit {
  const under = targetsAt(pins, view, at);
  const [nearest] = under;
  if (nearest && "kind" in nearest) return { kind: "pin", pin: nearest };
  if (nearest && field) {
    const { table } = field;
    const markers = under.flatMap((pin) => ("kind" in pin ? [] : field.markersOf(pin)));
    if (markers.length === 1) return { kind: "marker", id: table.id(nearest.marker) };
    const bounds = boundsOf(markers.map((marker) => table.point(marker)));
    if (partsWhenZoomed(bounds, view)) return { kind: "cluster", bounds };
    return { kind: "stack", ids: markers.sort((a, b) => a - b).map((marker) => table.id(marker)) };
  }
  const point = unproject(view.camera, view.stage, at);
  const zone = zoneAt(zones, point);
  return zone ? { kind: "zone", zone, point } : { kind: "nothing", point };
}

import type { Floor, GameMap, MapShapes, Point, Zone } from "@ggr/domain/content/map";
import type { Camera } from "@ggr/domain/map/camera";
import type { Bounds } from "@ggr/domain/map/geometry";
import type { LiveMarkers } from "@ggr/domain/mapView/liveMarkers";
import type { MapPath } from "@ggr/domain/mapView/paths";
import type { Ref } from "react";
import type { SharedValue } from "react-native-reanimated";

/** A pin that is not in the marker table. It is never clustered or filtered. */
export interface OverlayPin {
  id: string;
  /** `draft` marks a place that is being chosen. */
  kind: "note" | "pending" | "draft";
  floorId: string;
  x: number;
  y: number;
}

/** A route or a checklist, drawn as numbered pins and a line with direction arrows. */
export interface DrawnPath extends Pick<MapPath, "kind" | "steps"> {
  /** A place in `steps`. The way up to it is drawn dimmer. */
  current: number;
}

/** Tapping a cluster that can be taken apart zooms in instead. */
export type MapTap =
  | { kind: "marker"; id: string }
  /** Markers too close together for any zoom to part them. */
  | { kind: "stack"; ids: string[] }
  | { kind: "zone"; zone: Zone; point: Point }
  | { kind: "pin"; pin: OverlayPin }
  | { kind: "nothing"; point: Point };

/** What is drawn. A change of ticks or filter comes straight from `markers`, without a render. */
export interface MapContent {
  map: GameMap;
  floor: Floor;
  /** Tiles are drawn while these two are on their way. */
  markers?: LiveMarkers;
  shapes?: MapShapes;
  /** Drawn larger and on top, even when it is filtered out. So is the path's current step. */
  selectedMarkerId?: string | null;
  selectedZoneId?: string | null;
  path?: DrawnPath | null;
  pins?: readonly OverlayPin[];
}

export interface MapCanvasProps extends MapContent {
  ref?: Ref<MapCanvasHandle>;
  /** Read once. Without it, the whole floor is shown, or the middle of a crowded one. */
  initialCamera?: Camera | null;
  /** Points covered by bars and sheets. Flights aim between them, and a selected marker stays there. */
  topInset?: number;
  bottomInset?: number;
  leftInset?: number;
  rightInset?: number;
  /** Is given `Camera.bearing` on every frame: turn a compass needle by it. */
  bearing?: SharedValue<number>;
  onCameraSettled?: (camera: Camera) => void;
  onTap?: (tap: MapTap) => void;
  /** Only on the floor itself. */
  onLongPress?: (point: Point) => void;
  /** Offered for as long as the map cannot be drawn. */
  onShowList?: () => void;
}

/**
 * Moves start after the next render, so one that is asked for together with a change of floor or
 * inset aims at the new ones. They may be asked for as soon as the canvas is mounted.
 */
export interface MapCanvasHandle {
  /** Centres the point, and zooms in if the view is far out. */
  flyTo(point: Point, options?: { animate?: boolean }): void;
  /** `keep` is a point that must stay in the clear, where there is no room for all. */
  fitBounds(bounds: Bounds, options?: { animate?: boolean; keep?: Point }): void;
  /** Each level doubles the scale. */
  zoomBy(levels: number): void;
  /** Clockwise. */
  rotateBy(radians: number): void;
  toggleTilt(): void;
  /** North up and flat; when it already is, the whole floor. */
  reset(): void;
  /** The point of the floor in the middle of the uncovered part of the screen. */
  centre(): Point;
}

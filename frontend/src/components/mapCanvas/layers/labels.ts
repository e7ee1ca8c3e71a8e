import type { Label, Point, Zone } from "@ggr/domain/content/map";
import { matrixOf, project, type View } from "@ggr/domain/map/camera";
import {
  type Caption,
  CAPTION_WIDEST,
  captionWidth,
  placeCaptions,
} from "@ggr/domain/map/captions";
import type { Obstacle } from "@ggr/domain/map/clearance";
import type { Pin } from "@ggr/domain/map/clusters";
import { between, distance } from "@ggr/domain/map/geometry";
import { chevron, marksAlong, type Patch, toPlane } from "@ggr/domain/map/plane";
import { areaOf, clipSegment, innerPoint } from "@ggr/domain/map/shapes";
import type { SkCanvas, SkImage, SkPaint } from "@shopify/react-native-skia";
import { LRUCache } from "lru-cache";
import { textImage } from "../../../platform/skiaImages";
import { MAP_TYPE, type MapInk } from "../../../theme/mapInk";
import { strokeJoined } from "../brushes";
import { addSprite, type Batch, type Disposable, SCENE_MARGIN, wholeImage } from "../scene";
import { PIN } from "../spriteSheet";

const DASH = 6;
const DASH_PERIOD = 11;
const HEAD = 8;
/** An arrow stops at the edge of the pin that it may be pointing at. */
const TIP_GAP = 15;
/** From a cluster's middle, past the number on its corner. */
const ARROW_CLEARANCE = 24;
const TEXT_HALF_HEIGHT = 12;
/** A zone smaller than this many points across gets its title when the player comes nearer. */
const SMALLEST_TITLED = 22;
const TEXTS_KEPT = 240;

export interface FloorCaption extends Caption {
  arrowTo?: Point | null;
  /** Its zone's share of the floor. */
  area?: number;
}

/** Labels first, then the titles of zones from the largest down: the order in which they get room. */
export function captionsOf(labels: readonly Label[], zones: readonly Zone[]): FloorCaption[] {
  const titles = zones.flatMap((zone) =>
    zone.title && zone.showTitle
      ? [{ text: zone.title, point: innerPoint(zone), area: areaOf(zone.polygon) }]
      : [],
  );
  return [
    ...labels.map(({ text, x, y, arrowTo }): FloorCaption => ({ text, point: [x, y], arrowTo })),
    ...titles.sort((a, b) => b.area - a.area),
  ];
}

export function shownCaptions(
  all: readonly FloorCaption[],
  pins: readonly Pin[],
  { view, patch }: { view: View; patch: Patch },
): FloorCaption[] {
  const smallest = SMALLEST_TITLED ** 2 / (patch.scaleX * patch.scaleY);
  const roomy = all.filter(({ area = Infinity }) => area >= smallest);
  return placeCaptions(roomy, pins, view, SCENE_MARGIN);
}

/** What clusters keep off: the captions, their arrows and the pins that stand above the rest. */
export function obstaclesOf(
  shown: readonly FloorCaption[],
  above: readonly Pin[],
  view: View,
): Obstacle[] {
  const matrix = matrixOf(view.camera, view.stage);
  const obstacles = above.map(({ x, y }): Obstacle => {
    const at = project(matrix, x, y);
    return { from: at, to: at, reach: PIN + 4 };
  });
  for (const { text, point, arrowTo } of shown) {
    const [x, y] = project(matrix, ...point);
    const half = Math.max(0, captionWidth(text) / 2 - TEXT_HALF_HEIGHT);
    obstacles.push({ from: [x - half, y], to: [x + half, y], reach: PIN / 2 + TEXT_HALF_HEIGHT });
    if (!arrowTo) continue;
    // It ends short of the tip, so that what the arrow points at stays there.
    const tip = project(matrix, ...arrowTo);
    const share = Math.min(1, (ARROW_CLEARANCE + 1) / distance(tip, [x, y]));
    obstacles.push({ from: [x, y], to: between(tip, [x, y], share), reach: ARROW_CLEARANCE });
  }
  return obstacles;
}

function arrowOf({ text, point, arrowTo }: FloorCaption, view: View, patch: Patch): Point[][] {
  if (!arrowTo) return [];
  // It is measured from its tip, so that the head always has a whole dash.
  const back: [Point, Point] = [toPlane(patch, arrowTo), toPlane(patch, point)];
  const length = distance(...back);
  const angle = Math.atan2(back[1][1] - back[0][1], back[1][0] - back[0][0]) + view.camera.bearing;
  const underText = Math.min(
    captionWidth(text) / 2 / Math.abs(Math.cos(angle)),
    TEXT_HALF_HEIGHT / Math.abs(Math.sin(angle) * Math.cos(view.camera.pitch)),
  );
  const end = length - underText;
  const tip = Math.min(TIP_GAP, end / 5);
  if (end - tip < HEAD) return [];
  const at = (mark: number): Point => between(...back, mark / length);
  const dashes = marksAlong(back, tip, DASH_PERIOD, patch.frame)
    .filter((mark) => mark < end)
    .map((mark) => [at(mark), at(Math.min(end, mark + DASH))]);
  const tipShows = clipSegment(at(tip), at(tip + HEAD), patch.frame);
  return tipShows ? [...dashes, chevron(at(tip), [back[1], back[0]], HEAD)] : dashes;
}

/** A label that is off the screen keeps its arrow; one that found no room on it does not. */
export function drawArrows(
  canvas: SkCanvas,
  all: readonly FloorCaption[],
  shown: readonly FloorCaption[],
  { view, patch, ink }: { view: View; patch: Patch; ink: MapInk },
): void {
  const { left, top, right, bottom } = patch.bounds;
  const away = all.filter(({ point: [x, y] }) => x < left || x > right || y < top || y > bottom);
  const arrows = [...shown, ...away].flatMap((caption) => arrowOf(caption, view, patch));
  strokeJoined(canvas, arrows, {
    color: ink.text,
    width: 1.75 * patch.boldness,
    casing: ink.casing,
  });
}

/** Sets captions in type, and keeps the recent ones. */
export class Typesetter {
  private readonly images: LRUCache<string, SkImage>;

  constructor(
    private readonly ink: MapInk,
    private readonly density: number,
    retire: (image: Disposable) => void,
  ) {
    this.images = new LRUCache({ max: TEXTS_KEPT, dispose: (image) => retire(image) });
  }

  batchFor({ text, point: [x, y] }: Caption, paint: SkPaint): Batch {
    const { ink, density } = this;
    const image =
      this.images.get(text) ??
      textImage(text.replace(/\s+/g, " "), {
        size: MAP_TYPE.caption * density,
        widest: CAPTION_WIDEST * density,
        color: ink.text,
        halo: ink.casing,
        haloWidth: 2 * density,
      });
    this.images.set(text, image);
    const batch: Batch = { image, paint, sprites: [] };
    addSprite(batch, { x, y }, wholeImage(image));
    return batch;
  }

  dispose(): void {
    this.images.clear();
  }
}

import type { Floor } from "@ggr/domain/content/map";
import { outlineOf } from "@ggr/domain/downloads/layers";
import type { View } from "@ggr/domain/map/camera";
import { type Patch, toPlane } from "@ggr/domain/map/plane";
import {
  childrenOf,
  parentOf,
  ROOT_TILE,
  type Tile,
  tileBounds,
  tilesInView,
  tileUrl,
} from "@ggr/domain/map/tiles";
import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
} from "@shopify/react-native-skia";
import { lacksLargePictures } from "../../../data/downloads/pictures";
import { TileCache } from "../../../data/maps/tileCache";
import { decodeImage } from "../../../platform/skiaImages";
import type { MapInk } from "../../../theme/mapInk";
import { SCENE_MARGIN } from "../scene";
import { drawSheet } from "./grid";

const CACHE_BYTES = 64 * 2 ** 20;
/** Past this, a phone's screen would fetch four times the tiles for little that the eye can see. */
const DENSEST = 1.75;

/** A floor's picture. Each tile that is missing is stood in for by whatever has arrived. */
export class TileLayer {
  private readonly cache: TileCache<SkImage>;

  constructor(
    private readonly floor: Floor,
    private readonly template: string,
    onArrival: () => void,
  ) {
    const capacity = Math.max(16, Math.floor(CACHE_BYTES / (4 * floor.tileSize ** 2)));
    this.cache = new TileCache(capacity, decodeImage, onArrival);
  }

  /** Chooses the view's tiles and starts to fetch them. */
  choose(view: View, density: number): Tile[] {
    const tiles = tilesInView(this.floor, view, {
      margin: SCENE_MARGIN,
      density: Math.min(density, DENSEST),
      most: this.cache.capacity * 0.6,
    });
    const outline = lacksLargePictures(this.template) ? tiles.map(outlineOf) : [];
    const urls = [ROOT_TILE, ...outline, ...tiles].map((tile) => tileUrl(this.template, tile));
    this.cache.want([...new Set(urls)]);
    return tiles;
  }

  draw(canvas: SkCanvas, tiles: readonly Tile[], patch: Patch, ink: MapInk): void {
    if (!this.imageOf(ROOT_TILE)) drawSheet(canvas, patch, ink);
    const paint = Skia.Paint();
    // Smoothed edges would leave a hairline between neighbours.
    paint.setAntiAlias(false);

    const drawPart = (tile: Tile, source: Tile): void => {
      const share = 2 ** (source.z - tile.z);
      const side = this.floor.tileSize * share;
      const x = (tile.x * share - source.x) * this.floor.tileSize;
      const y = (tile.y * share - source.y) * this.floor.tileSize;
      const bounds = tileBounds(this.floor, tile);
      const [left, top] = toPlane(patch, [bounds.left, bounds.top]);
      const [right, bottom] = toPlane(patch, [bounds.right, bounds.bottom]);
      canvas.drawImageRectOptions(
        this.imageOf(source)!,
        { x, y, width: side, height: side },
        { x: left, y: top, width: right - left, height: bottom - top },
        FilterMode.Linear,
        MipmapMode.None,
        paint,
      );
    };

    for (const tile of tiles) {
      let source: Tile | null = tile;
      while (source && !this.imageOf(source)) source = parentOf(source);
      const finer = source === tile ? [] : childrenOf(this.floor, tile);
      if (finer.length > 0 && finer.every((child) => this.imageOf(child))) {
        for (const child of finer) drawPart(child, child);
      } else if (source) drawPart(tile, source);
    }
    paint.dispose();
  }

  dispose(): void {
    this.cache.close();
  }

  private imageOf(tile: Tile): SkImage | undefined {
    return this.cache.get(tileUrl(this.template, tile));
  }
}

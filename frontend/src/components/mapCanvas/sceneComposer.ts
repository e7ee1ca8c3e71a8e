import type { Line, Zone } from "@ggr/domain/content/map";
import type { Camera, Stage, View } from "@ggr/domain/map/camera";
import { movedClear } from "@ggr/domain/map/clearance";
import type { Pin } from "@ggr/domain/map/clusters";
import { type Patch, patchFor } from "@ggr/domain/map/plane";
import { ShapeIndex } from "@ggr/domain/map/shapes";
import type { Tile } from "@ggr/domain/map/tiles";
import { Skia, type SkImage, type SkPicture } from "@shopify/react-native-skia";
import { PixelRatio } from "react-native";
import type { MapInk } from "../../theme/mapInk";
import { record } from "./brushes";
import type { Targets } from "./hitTest";
import { Kept } from "./kept";
import { drawGrid } from "./layers/grid";
import {
  captionsOf,
  drawArrows,
  type FloorCaption,
  obstaclesOf,
  shownCaptions,
  Typesetter,
} from "./layers/labels";
import { drawLines } from "./layers/lines";
import { drawPath } from "./layers/path";
import {
  overlayBatch,
  pinBatches,
  type PinStyle,
  selectedBatches,
  warmUpBatch,
} from "./layers/pins";
import { TileLayer } from "./layers/tiles";
import { drawZones } from "./layers/zones";
import { type Arrangement, type LiftedPin, MarkerField } from "./markerField";
import { OwnIcons } from "./ownIcons";
import { type Disposable, type Layer, packed, type Scene, SCENE_MARGIN } from "./scene";
import { makeSpriteSheet, selectedPinImage, type SpriteSheet } from "./spriteSheet";
import type { MapContent } from "./types";

const FADED_OPACITY = 0.38;
const NO_MARKERS: Arrangement = { pins: [], landmarks: [], onPath: [], selected: [] };

export type Subject = MapContent & { stage: Stage; ink: MapInk };

interface FloorShapes {
  zones: ShapeIndex<Zone>;
  lines: ShapeIndex<Line>;
  captions: FloorCaption[];
}

/** One build's inputs. */
type Draft = Subject & { view: View; patch: Patch; density: number };

/** Lays the map's content out in layers for one view, redoing only what has changed. */
export class SceneComposer {
  /** What the latest scene shows. */
  targets: Targets | null = null;
  private tilesArrived = 0;
  /** Skia objects that the UI thread may still be drawing. */
  private readonly spent: Disposable[] = [];
  private readonly retire = (thing: Disposable): void => void this.spent.push(thing);
  private readonly solid = Skia.Paint();
  private readonly faded = Skia.Paint();
  private readonly kept = {
    sight: new Kept<{ view: View; patch: Patch }>(),
    tileLayer: new Kept<TileLayer | null>((layer) => layer?.dispose()),
    tiles: new Kept<Tile[] | undefined>(),
    ground: new Kept<SkPicture>(this.retire),
    floorShapes: new Kept<FloorShapes>(),
    captions: new Kept<FloorCaption[]>(),
    shapes: new Kept<SkPicture>(this.retire),
    arrows: new Kept<SkPicture>(this.retire),
    path: new Kept<SkPicture>(this.retire),
    field: new Kept<MarkerField | null>(),
    cleared: new Kept<readonly Pin[]>(),
    icons: new Kept<OwnIcons>((icons) => icons.dispose()),
    typesetter: new Kept<Typesetter>((typesetter) => typesetter.dispose()),
    sheet: new Kept<SpriteSheet>(({ image }) => this.retire(image)),
    selected: new Kept<SkImage[]>((images) => images.forEach(this.retire)),
  };

  /** `onPicture` hears that a tile or an icon has arrived, which the next scene will show. */
  constructor(private readonly onPicture: () => void) {
    this.faded.setAlphaf(FADED_OPACITY);
  }

  /** What no scene from now on uses. The caller disposes of it. */
  takeSpent(): Disposable[] {
    return this.spent.splice(0);
  }

  close(): void {
    for (const kept of Object.values(this.kept)) kept.clear();
    this.spent.push(this.solid, this.faded);
  }

  compose(subject: Subject, camera: Camera): Scene {
    const { stage, markers, ink } = subject;
    const { view, patch } = this.kept.sight.from([camera, stage], () => {
      const view = { camera, stage };
      return { view, patch: patchFor(view, SCENE_MARGIN) };
    });
    const draft = { ...subject, view, patch, density: PixelRatio.get() };
    const field = this.kept.field.from([markers], () =>
      markers ? new MarkerField(markers) : null,
    );
    const shapes = this.floorShapes(draft);
    const style = this.pinStyle(draft);
    const overlays = draft.pins?.filter(({ floorId }) => floorId === draft.floor.id) ?? [];
    const arrangement = field?.arrange(draft, view) ?? NO_MARKERS;
    const { landmarks, onPath, selected } = arrangement;
    const { captions, pins } = this.makeRoom(draft, shapes.captions, arrangement);
    this.targets = {
      pins: [...selected, ...overlays, ...onPath, ...landmarks, ...pins],
      field,
      zones: shapes.zones,
    };

    const drawn = (some: readonly Pin[]): Layer[] =>
      field ? pinBatches(some, field.table, style) : [];
    const layers: Layer[] = [
      { picture: this.ground(draft) },
      { picture: this.shapes(draft, shapes) },
      ...this.captions(draft, captions),
      ...drawn(pins),
      ...this.arrows(draft, shapes.captions, captions),
      ...drawn(landmarks),
      ...(field ? this.path(draft, field) : []),
      ...drawn(onPath),
      overlayBatch(overlays, style),
      ...(field ? this.selection(draft, field, selected, style) : [warmUpBatch(camera, style)]),
    ];

    const { x, y, scaleX, scaleY } = patch;
    const backdrop = [...Skia.Color(ink.backdrop)];
    return {
      view,
      density: draft.density,
      backdrop,
      plane: { x, y, scaleX, scaleY },
      layers: packed(layers),
    };
  }

  private ground({ floor, view, patch, ink, density }: Draft): SkPicture {
    const template = floor.tileUrlTemplate;
    const layer = this.kept.tileLayer.from([template], () =>
      template ? new TileLayer(floor, template, () => this.tileArrived()) : null,
    );
    const tiles = this.kept.tiles.from([layer, view], () => layer?.choose(view, density));
    return this.kept.ground.from([layer, view, ink, this.tilesArrived], () =>
      record((canvas) =>
        layer && tiles ? layer.draw(canvas, tiles, patch, ink) : drawGrid(canvas, patch, ink),
      ),
    );
  }

  private tileArrived(): void {
    this.tilesArrived++;
    this.onPicture();
  }

  private floorShapes({ shapes, floor }: Draft): FloorShapes {
    return this.kept.floorShapes.from([shapes, floor.id], () => {
      const here = <Shape extends { floorId: string }>(all: Shape[] = []): Shape[] =>
        all.filter(({ floorId }) => floorId === floor.id);
      const zones = here(shapes?.zones);
      return {
        zones: new ShapeIndex(zones, (zone) => zone.polygon),
        lines: new ShapeIndex(here(shapes?.lines), (line) => line.points),
        captions: captionsOf(here(shapes?.labels), zones),
      };
    });
  }

  private shapes({ patch, ink, selectedZoneId }: Draft, shapes: FloorShapes): SkPicture {
    return this.kept.shapes.from([shapes, patch, ink, selectedZoneId], () =>
      record((canvas) => {
        drawZones(canvas, shapes.zones.touching(patch.bounds), selectedZoneId, patch, ink);
        drawLines(canvas, shapes.lines.touching(patch.bounds), patch, ink);
      }),
    );
  }

  private path(draft: Draft, field: MarkerField): Layer[] {
    const { patch, ink, path, floor, markers } = draft;
    if (!path) return [];
    const picture = this.kept.path.from([patch, ink, path, floor, field, markers?.revision], () =>
      record((canvas) => drawPath(canvas, field.stops(draft), path, patch, ink)),
    );
    return [{ picture }];
  }

  /** Captions step aside from pins, and then clusters from all that must stay in sight. */
  private makeRoom(
    draft: Draft,
    all: FloorCaption[],
    { pins, landmarks, onPath, selected }: Arrangement,
  ): { captions: FloorCaption[]; pins: readonly Pin[] } {
    // `pins` is a new list whenever any of the others holds other markers.
    const captions = this.kept.captions.from([all, pins, draft.view], () =>
      shownCaptions(all, [...pins, ...landmarks, ...onPath, ...selected], draft),
    );
    const cleared = this.kept.cleared.from([captions], () =>
      movedClear(pins, obstaclesOf(captions, [...landmarks, ...onPath], draft.view), draft.view),
    );
    return { captions, pins: cleared };
  }

  private captions({ ink, density }: Draft, shown: FloorCaption[]): Layer[] {
    const typesetter = this.kept.typesetter.from(
      [ink, density],
      () => new Typesetter(ink, density, this.retire),
    );
    return shown.map((caption) => typesetter.batchFor(caption, this.solid));
  }

  private arrows(draft: Draft, all: FloorCaption[], shown: FloorCaption[]): Layer[] {
    if (!all.some(({ arrowTo }) => arrowTo)) return [];
    const picture = this.kept.arrows.from([shown, draft.ink], () =>
      record((canvas) => drawArrows(canvas, all, shown, draft)),
    );
    return [{ picture }];
  }

  private icons({ map: { categories } }: Draft): OwnIcons {
    return this.kept.icons.from([categories], () => new OwnIcons(categories, this.onPicture));
  }

  private pinStyle(draft: Draft): PinStyle {
    const { map, density, markers } = draft;
    const icons = this.icons(draft);
    const sheet = this.kept.sheet.from([icons, icons.revision, density], () =>
      makeSpriteSheet(map.categories, icons, density),
    );
    const foundMode = markers?.filter.foundMode ?? "show";
    return {
      sheet,
      density,
      foundMode,
      fadesClusters: !!draft.path,
      solid: this.solid,
      faded: this.faded,
    };
  }

  private selection(
    draft: Draft,
    { table }: MarkerField,
    pins: LiftedPin[],
    style: PinStyle,
  ): Layer[] {
    const categoryIds = pins.map(({ marker }) => table.categoryId(marker));
    const images = this.kept.selected.from([style.sheet, categoryIds.join("\n")], () =>
      categoryIds.map((categoryId) => {
        const category = draft.map.categories.find(({ id }) => id === categoryId);
        return selectedPinImage(category, this.icons(draft), style.density);
      }),
    );
    return pins.flatMap((pin, place) => selectedBatches(pin, images[place]!, style));
  }
}

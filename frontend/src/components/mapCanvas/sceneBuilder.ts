import type { Point } from "@ggr/domain/content/map";
import type { Camera, View } from "@ggr/domain/map/camera";
import { type Hit, hitTest } from "./hitTest";
import { Kept } from "./kept";
import type { Disposable, Scene } from "./scene";
import { SceneComposer, type Subject } from "./sceneComposer";

/** Pictures that arrive within this time are shown together. */
const PICTURE_BATCH_MS = 16;

const DRAWN = [
  "map",
  "floor",
  "markers",
  "shapes",
  "selectedMarkerId",
  "selectedZoneId",
  "path",
  "pins",
  "stage",
  "ink",
] as const satisfies (keyof Subject)[];

/** Decides when a new scene is due, on the JavaScript thread, and hands it on. */
export class SceneBuilder {
  private subject: Subject | null = null;
  private camera: Camera | null = null;
  private closed = false;
  private pictureTimer?: ReturnType<typeof setTimeout>;
  private readonly composer = new SceneComposer(() => this.pictureArrived());
  private readonly listening = new Kept<(() => void) | undefined>((stop) => stop?.());

  constructor(
    private readonly present: (scene: Scene | null, spent: Disposable[]) => void,
    private readonly onFault: (fault: unknown) => void,
  ) {}

  show(subject: Subject): void {
    if (DRAWN.every((name) => this.subject?.[name] === subject[name])) return;
    this.subject = subject;
    const { markers } = subject;
    this.listening.from([markers], () =>
      markers?.subscribe(() => {
        // The markers hear of another floor a moment before the canvas is given it.
        if (markers.filter.floorId === this.subject?.floor.id) this.build();
      }),
    );
    this.build();
  }

  lookFrom(camera: Camera): void {
    this.camera = camera;
    this.build();
  }

  hit(at: Point, view: View): Hit | undefined {
    const { targets } = this.composer;
    return targets ? hitTest(targets, at, view) : undefined;
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.pictureTimer);
    this.listening.clear();
    this.composer.close();
    this.present(null, this.composer.takeSpent());
  }

  private pictureArrived(): void {
    this.pictureTimer ??= setTimeout(() => {
      this.pictureTimer = undefined;
      this.build();
    }, PICTURE_BATCH_MS);
  }

  private build(): void {
    const { subject, camera, composer } = this;
    if (!subject || !camera || this.closed) return;
    try {
      this.present(composer.compose(subject, camera), composer.takeSpent());
    } catch (fault) {
      this.onFault(fault);
    }
  }
}

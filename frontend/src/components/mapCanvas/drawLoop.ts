import { type Camera, drift } from "@ggr/domain/map/camera";
import { makeMutable } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import type { SkiaSurface } from "../../platform/skiaTypes";
import type { Frame, CameraDriver } from "./cameraDriver";
import { type Disposable, drawScene, type Scene, SCENE_MARGIN } from "./scene";
import { SceneBuilder } from "./sceneBuilder";

/** The next scene is asked for while this one still has half of its margin to spare. */
const MOVING_DRIFT = SCENE_MARGIN / 2;
const RESTING_DRIFT = 0.5;
const LISTENER_ID = -1;

/**
 * Joins the two threads. The JavaScript thread builds a scene of what is near the view, which is
 * small however large the map is. The UI thread draws it from the live camera on every frame.
 */
export function startDrawLoop(
  { frame, redraw }: CameraDriver,
  paint: SkiaSurface["paint"],
  onFault: (fault: unknown) => void,
): { builder: SceneBuilder; close: () => void } {
  const current = makeMutable<Scene | null>(null);
  const asked = makeMutable(false);

  function present(scene: Scene | null, spent: Disposable[]): void {
    "worklet";
    current.set(scene);
    asked.set(false);
    // Only here is it certain that no frame will use them again.
    for (const thing of spent) thing.dispose();
    if (scene) redraw();
  }

  const builder = new SceneBuilder((scene, spent) => scheduleOnUI(present, scene, spent), onFault);
  const lookFrom = (camera: Camera): void => builder.lookFrom(camera);

  function draw(now: Frame | null): void {
    "worklet";
    if (!now) return;
    const scene = current.get();
    if (scene) paint((canvas) => drawScene(canvas, scene, now));
    const serves = scene && drift(scene.view, now) < (now.moving ? MOVING_DRIFT : RESTING_DRIFT);
    if (serves || asked.get()) return;
    asked.set(true);
    scheduleOnRN(lookFrom, now.camera);
  }

  scheduleOnUI(() => {
    "worklet";
    frame.addListener(LISTENER_ID, draw);
    redraw();
  });

  return {
    builder,
    close() {
      scheduleOnUI(() => {
        "worklet";
        frame.removeListener(LISTENER_ID);
      });
      builder.close();
    },
  };
}

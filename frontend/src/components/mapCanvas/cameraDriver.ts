import type { Point } from "@ggr/domain/content/map";
import { type Camera, confine, opening, type Stage, type View } from "@ggr/domain/map/camera";
import { cameraAt, type Flight, type Move, plan } from "@ggr/domain/map/flight";
import {
  follow,
  isLongPress,
  mayLongPress,
  NO_GESTURE,
  touchDown,
  touchMove,
  touchUp,
} from "@ggr/domain/map/touch";
import { makeMutable, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { TouchListener } from "../../platform/rawTouchesProps";

export interface Frame extends View {
  moving: boolean;
}

/** Called on the JavaScript thread. Points are on the screen. */
export interface CameraEvents {
  touched(): void;
  tapped(at: Point, view: View): void;
  held(at: Point, view: View): void;
  settled(camera: Camera): void;
}

/** The camera and what drives it. Every function is a worklet, to be called on the UI thread. */
export interface CameraDriver extends TouchListener {
  /** Set once for each frame to be drawn, and never while the map is at rest. */
  frame: SharedValue<Frame | null>;
  /** Only the first call reads `initial`. */
  setStage(stage: Stage, initial: Camera | null): void;
  move(move: Move, animate: boolean): void;
  redraw(): void;
}

export function createCameraDriver(
  { touched, tapped, held, settled }: CameraEvents,
  bearing: SharedValue<number> | undefined,
  animates: boolean,
): CameraDriver {
  const frame = makeMutable<Frame | null>(null);
  const gesture = makeMutable(NO_GESTURE);
  const flying = makeMutable<{ flight: Flight; since: number | null } | null>(null);
  const queued = makeMutable(false);
  const stale = makeMutable(false);

  function show(next: Frame): void {
    "worklet";
    stale.set(false);
    frame.set(next);
    bearing?.set(next.camera.bearing);
  }

  function followGesture(now: Frame): Camera {
    "worklet";
    const followed = follow(gesture.get(), now.camera, now.stage);
    gesture.set(followed.gesture);
    return followed.camera;
  }

  function step(time: number): void {
    "worklet";
    queued.set(false);
    const now = frame.get();
    if (!now) return;
    let camera = followGesture(now);
    if (isLongPress(gesture.get(), Date.now())) {
      gesture.set({ ...gesture.get(), grip: "held" });
      scheduleOnRN(held, gesture.get().fingers[0]!.at, now);
    }
    const trip = flying.get();
    if (trip) {
      // It counts from the frame before, so that its first frame already moves.
      const since = trip.since ?? time - 16;
      camera = cameraAt(trip.flight, now.stage, time - since);
      flying.set(time - since < trip.flight.duration ? { flight: trip.flight, since } : null);
    }

    const changed = camera !== now.camera;
    const busy = flying.get() !== null || gesture.get().fingers.length > 0;
    const settles = !busy && (changed || now.moving);
    if (changed || settles || stale.get()) {
      show({ camera, stage: now.stage, moving: busy && (changed || now.moving) });
    }
    if (settles) scheduleOnRN(settled, camera);
    if (flying.get() || mayLongPress(gesture.get())) {
      queued.set(true);
      requestAnimationFrame(step);
    }
  }

  function wake(): void {
    "worklet";
    if (queued.get()) return;
    queued.set(true);
    requestAnimationFrame(step);
  }

  function move(asked: Move, animate: boolean): void {
    "worklet";
    const now = frame.get();
    if (!now) return;
    const underWay = flying.get()?.flight;
    const heading = underWay && !underWay.coasts ? underWay.to : now.camera;
    const flight = plan(now.camera, heading, now.stage, asked);
    const { x, y, zoom } = flight.to;
    const slip = Math.abs(x - heading.x) + Math.abs(y - heading.y) + Math.abs(zoom - heading.zoom);
    if (asked.kind === "reveal" && slip < 1e-9) return;
    if (asked.kind === "glide" && !animates) return;
    flying.set({ flight: animate && animates ? flight : { ...flight, duration: 0 }, since: null });
    wake();
  }

  return {
    frame,
    move,
    setStage(stage, initial) {
      "worklet";
      const now = frame.get();
      // A change of insets alone is eased by a `reveal`, where confining would jump.
      const eases = now?.stage.minZoom === stage.minZoom && now.stage.maxZoom === stage.maxZoom;
      const camera = eases ? now.camera : confine(now?.camera ?? initial ?? opening(stage), stage);
      show({ camera, stage, moving: now?.moving ?? false });
    },
    redraw() {
      "worklet";
      const now = frame.get();
      if (queued.get()) stale.set(true);
      else if (now) show({ ...now });
    },
    down(touches, fingers) {
      "worklet";
      flying.set(null);
      // The system can take a touch away without a word, and it must not linger as a second finger.
      if (fingers === touches.length) gesture.set({ ...gesture.get(), fingers: [] });
      for (const touch of touches) gesture.set(touchDown(gesture.get(), touch, Date.now()));
      scheduleOnRN(touched);
      wake();
    },
    moved(touches) {
      "worklet";
      gesture.set(touchMove(gesture.get(), touches, Date.now()));
      wake();
    },
    up(touches) {
      "worklet";
      const before = frame.get();
      if (!before) return gesture.set(NO_GESTURE);
      const camera = followGesture(before);
      if (camera !== before.camera) show({ camera, stage: before.stage, moving: true });
      for (const touch of touches) {
        const lifted = touchUp(gesture.get(), touch.id, Date.now());
        gesture.set(lifted.gesture);
        if (lifted.tap) scheduleOnRN(tapped, lifted.tap, before);
        if (lifted.move) move(lifted.move, true);
      }
      wake();
    },
    cancel() {
      "worklet";
      // Ending a gesture also cancels its lifted touches, which must not undo half a double tap.
      if (gesture.get().fingers.length > 0) gesture.set(NO_GESTURE);
      wake();
    },
  };
}

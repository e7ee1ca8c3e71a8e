import { unproject } from "@ggr/domain/map/camera";
import { DOUBLE_TAP_MS } from "@ggr/domain/map/touch";
import { type RefObject, useEffect, useLayoutEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import type { HitTester } from "./MapPainter";
import { createCameraDriver, type CameraDriver, type CameraEvents } from "./cameraDriver";
import type { MapCanvasProps } from "./types";

/** One driver for the canvas's life, whose events reach the latest props. */
export function useCameraDriver(
  props: MapCanvasProps,
  hitTester: RefObject<HitTester | null>,
): CameraDriver {
  const animates = !useReducedMotion();
  const latest = useRef<MapCanvasProps>(null);
  const waitingTap = useRef<ReturnType<typeof setTimeout>>(undefined);
  useLayoutEffect(() => void (latest.current = props));
  useEffect(() => () => clearTimeout(waitingTap.current), []);

  const [driver] = useState((): CameraDriver => {
    const events: CameraEvents = {
      touched: () => clearTimeout(waitingTap.current),
      tapped(at, view) {
        const hit = hitTester.current?.(at, view);
        if (!hit) return;
        if (hit.kind === "cluster") {
          const leastZoom = view.camera.zoom + 1;
          return scheduleOnUI(driver.move, { kind: "fit", bounds: hit.bounds, leastZoom }, true);
        }
        const report = (): void => latest.current?.onTap?.(hit);
        // A tap on the ground may be the first half of a double tap, which only zooms.
        if (hit.kind !== "zone" && hit.kind !== "nothing") report();
        else waitingTap.current = setTimeout(report, DOUBLE_TAP_MS);
      },
      held(at, { camera, stage }) {
        const point = unproject(camera, stage, at);
        if (point.every((part) => part >= 0 && part <= 1)) latest.current?.onLongPress?.(point);
      },
      settled: (camera) => latest.current?.onCameraSettled?.(camera),
    };
    return createCameraDriver(events, props.bearing, animates);
  });
  return driver;
}

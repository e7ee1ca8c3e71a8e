import type { Point } from "@ggr/domain/content/map";
import type { Stage, View } from "@ggr/domain/map/camera";
import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { scheduleOnUI } from "react-native-worklets";
import { useSkiaSurface } from "../../platform/useSkiaSurface";
import type { MapInk } from "../../theme/mapInk";
import { startDrawLoop } from "./drawLoop";
import type { Hit } from "./hitTest";
import type { CameraDriver } from "./cameraDriver";
import type { SceneBuilder } from "./sceneBuilder";
import type { MapContent } from "./types";

export type HitTester = (at: Point, view: View) => Hit | undefined;

export interface PainterProps {
  ref: Ref<HitTester>;
  content: MapContent;
  stage: Stage;
  ink: MapInk;
  driver: CameraDriver;
}

/** The part of the map that needs Skia. */
export function MapPainter({ ref, content, stage, ink, driver }: PainterProps): ReactElement {
  const builder = useRef<SceneBuilder>(null);
  const redraw = useCallback(() => scheduleOnUI(driver.redraw), [driver]);
  const { element, paint } = useSkiaSurface(stage, redraw);
  const [, raise] = useState();

  useLayoutEffect(() => {
    // Scenes are also built outside React's calls, from where a fault would reach no boundary.
    const drawLoop = startDrawLoop(driver, paint, (fault) =>
      raise(() => {
        throw fault;
      }),
    );
    builder.current = drawLoop.builder;
    return drawLoop.close;
  }, [driver, paint]);

  useLayoutEffect(() => builder.current?.show({ ...content, stage, ink }));
  useImperativeHandle(ref, () => (at, view) => builder.current?.hit(at, view), []);
  return element;
}

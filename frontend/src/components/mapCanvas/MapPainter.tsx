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
import { openEasel } from "./easel";
import type { Hit } from "./hitTest";
import type { Rig } from "./rig";
import type { SceneBuilder } from "./sceneBuilder";
import type { MapContent } from "./types";

export type HitTester = (at: Point, view: View) => Hit | undefined;

export interface PainterProps {
  ref: Ref<HitTester>;
  content: MapContent;
  stage: Stage;
  ink: MapInk;
  rig: Rig;
}

/** The part of the map that needs Skia. */
export function MapPainter({ ref, content, stage, ink, rig }: PainterProps): ReactElement {
  const builder = useRef<SceneBuilder>(null);
  const redraw = useCallback(() => scheduleOnUI(rig.redraw), [rig]);
  const { element, paint } = useSkiaSurface(stage, redraw);
  const [, raise] = useState();

  useLayoutEffect(() => {
    // Scenes are also built outside React's calls, from where a fault would reach no boundary.
    const easel = openEasel(rig, paint, (fault) =>
      raise(() => {
        throw fault;
      }),
    );
    builder.current = easel.builder;
    return easel.close;
  }, [rig, paint]);

  useLayoutEffect(() => builder.current?.show({ ...content, stage, ink }));
  useImperativeHandle(ref, () => (at, view) => builder.current?.hit(at, view), []);
  return element;
}

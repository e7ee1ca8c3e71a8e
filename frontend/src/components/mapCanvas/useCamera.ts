import type { Point } from "@ggr/domain/content/map";
import { focusOf, type Stage, unproject } from "@ggr/domain/map/camera";
import type { Move } from "@ggr/domain/map/flight";
import { clamp } from "@ggr/domain/map/geometry";
import { useImperativeHandle, useLayoutEffect, useReducer, useRef } from "react";
import { scheduleOnUI } from "react-native-worklets";
import type { CameraDriver } from "./cameraDriver";
import type { MapCanvasProps } from "./types";

/** A sheet reports its height a little after the flight that it was opened with has begun. */
const RE_AIM_MS = 700;

interface Order {
  move: Move;
  animate: boolean;
}

function selectedPoint({ markers, selectedMarkerId, floor }: MapCanvasProps): Point | null {
  const table = markers?.table;
  const index = table?.indexOf(selectedMarkerId ?? "") ?? -1;
  return index >= 0 && table?.floorId(index) === floor.id ? table.point(index) : null;
}

/** Gives the driver its stage and the handle's moves, in that order, and keeps the selection in view. */
export function useCamera(driver: CameraDriver, stage: Stage | null, props: MapCanvasProps): void {
  const orders = useRef<Order[]>([]);
  const aimed = useRef<Order & { until: number }>(null);
  const staged = useRef<Stage>(null);
  const selected = useRef(props.selectedMarkerId);
  const [, render] = useReducer((count: number) => count + 1, 0);

  useImperativeHandle(
    props.ref,
    () => {
      const order = (move: Move, animate = true): void => {
        orders.current.push({ move, animate });
        render();
      };
      return {
        flyTo: (point, options) => order({ kind: "show", point }, options?.animate),
        fitBounds: (bounds, options) =>
          order({ kind: "fit", bounds, keep: options?.keep }, options?.animate),
        zoomBy: (levels) => order({ kind: "zoom", levels }),
        rotateBy: (bearing) => order({ kind: "turn", bearing, pitch: 0 }),
        toggleTilt: () => order({ kind: "toggleTilt" }),
        reset: () => order({ kind: "reset" }),
        centre() {
          const now = driver.frame.get();
          const [x, y] = now ? unproject(now.camera, now.stage, focusOf(now.stage)) : [0.5, 0.5];
          return [clamp(x, 0, 1), clamp(y, 0, 1)];
        },
      };
    },
    [driver],
  );

  useLayoutEffect(() => {
    if (!stage) return;
    const opens = staged.current === null;
    const due = orders.current.splice(0);
    const restaged = staged.current !== stage;
    const reselected = selected.current !== props.selectedMarkerId;
    staged.current = stage;
    selected.current = props.selectedMarkerId;
    if (restaged) scheduleOnUI(driver.setStage, stage, props.initialCamera ?? null);
    if (restaged || reselected) {
      const last = aimed.current;
      if (restaged && last && Date.now() < last.until) due.unshift(last);
      else if (!opens) {
        scheduleOnUI(driver.move, { kind: "reveal", point: selectedPoint(props) }, true);
      }
    }
    for (const { move, animate } of due) {
      scheduleOnUI(driver.move, move, animate && !opens);
      const aims = move.kind === "show" || move.kind === "fit";
      aimed.current = aims ? { move, animate, until: Date.now() + RE_AIM_MS } : null;
    }
  });
}

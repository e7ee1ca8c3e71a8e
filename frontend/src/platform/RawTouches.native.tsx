import { type ReactElement, useMemo } from "react";
import { Gesture, GestureDetector, type ManualGesture, State } from "react-native-gesture-handler";
import type { RawTouchesProps, TouchListener } from "./rawTouchesProps";

function touchesFor({ down, moved, up, cancel }: TouchListener): ManualGesture {
  const { ACTIVE } = State;
  return Gesture.Manual()
    .withTestId("map-touches")
    .onTouchesDown((event) => {
      "worklet";
      down(event.changedTouches, event.numberOfTouches);
    })
    .onTouchesMove((event, gesture) => {
      "worklet";
      if (event.state !== ACTIVE) gesture.activate();
      moved(event.changedTouches);
    })
    .onTouchesUp((event, gesture) => {
      "worklet";
      up(event.changedTouches);
      if (event.numberOfTouches === 0) gesture.end();
    })
    .onTouchesCancelled(() => {
      "worklet";
      cancel();
    });
}

/** Hands on the touches of its child, on the UI thread. */
export function RawTouches({ listener, children }: RawTouchesProps): ReactElement {
  const gesture = useMemo(() => touchesFor(listener), [listener]);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

import type { Touch } from "@ggr/domain/map/touch";
import { type ReactElement, useEffect } from "react";
import type { RawTouchesProps } from "./rawTouchesProps";

const NOT_THE_BROWSERS = {
  touchAction: "none",
  userSelect: "none",
  webkitUserSelect: "none",
  webkitTouchCallout: "none",
};

/**
 * Hands on the pointers of its child. Their moves are taken at the window and go no further: on the
 * way through Gesture Handler, React and its responders, each would cost more than drawing it does.
 */
export function RawTouches({ listener, view, children }: RawTouchesProps): ReactElement {
  useEffect(() => {
    const node = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    const first = { signal: listening.signal, capture: true, passive: true };
    Object.assign(node.style, NOT_THE_BROWSERS);
    const down = new Set<number>();
    let corner = { left: 0, top: 0 };
    const touchOf = ({ pointerId: id, clientX, clientY }: PointerEvent): Touch[] => [
      { id, x: clientX - corner.left, y: clientY - corner.top },
    ];

    function press(event: PointerEvent): void {
      if (event.button !== 0) return;
      if (event.isPrimary) down.clear();
      corner = node.getBoundingClientRect();
      // A frame beside the view would otherwise take a mouse that is dragged over it.
      (event.target as Element).setPointerCapture(event.pointerId);
      listener.down(touchOf(event), down.add(event.pointerId).size);
    }
    function move(event: PointerEvent): void {
      if (!down.has(event.pointerId)) return;
      event.stopPropagation();
      listener.moved(touchOf(event));
    }
    function lift(event: PointerEvent): void {
      if (down.delete(event.pointerId)) listener.up(touchOf(event));
    }
    function cancel({ pointerId }: PointerEvent): void {
      if (!down.has(pointerId)) return;
      down.clear();
      listener.cancel();
    }
    function keepTouch(event: TouchEvent): void {
      if (node.contains(event.target as Node)) event.stopPropagation();
    }

    node.addEventListener("pointerdown", press, { signal: listening.signal });
    addEventListener("pointermove", move, first);
    addEventListener("pointerup", lift, first);
    addEventListener("pointercancel", cancel, first);
    addEventListener("touchmove", keepTouch, first);
    return () => listening.abort();
  }, [listener, view]);
  return children;
}

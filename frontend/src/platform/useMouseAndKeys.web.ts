import { dragMove, keyMove, wheelMove } from "@ggr/domain/map/mouseAndKeys";
import type { Move } from "@ggr/domain/map/flight";
import { type RefObject, useEffect } from "react";
import type { View } from "react-native";

const RIGHT_BUTTON = 2;

/** The wheel, the keys, and turning with the right button or with Shift or Control held. */
export function useMouseAndKeys(
  view: RefObject<View | null>,
  move: (move: Move, animate: boolean) => void,
  keysHint: string,
): void {
  useEffect(() => {
    const node = view.current as unknown as HTMLElement;
    const listening = new AbortController();
    const on = <Name extends keyof HTMLElementEventMap>(
      name: Name,
      listener: (event: HTMLElementEventMap[Name]) => void,
    ): void =>
      node.addEventListener(name, listener, {
        signal: listening.signal,
        passive: false,
        capture: true,
      });
    Object.assign(node, { tabIndex: 0, role: "application", ariaDescription: keysHint });
    node.style.outlineOffset = "-3px";
    let turningAt: { x: number; y: number } | null = null;

    on("wheel", (event) => {
      event.preventDefault();
      const { left, top } = node.getBoundingClientRect();
      move(wheelMove(event, [event.clientX - left, event.clientY - top]), !event.ctrlKey);
    });
    on("keydown", (event) => {
      const asked = keyMove(event);
      if (!asked) return;
      event.preventDefault();
      move(asked, true);
    });
    on("contextmenu", (event) => event.preventDefault());
    on("pointerdown", (event) => {
      const turns = event.button === RIGHT_BUTTON || event.ctrlKey || event.shiftKey;
      if (event.pointerType !== "mouse" || !turns) return;
      event.stopImmediatePropagation();
      node.setPointerCapture(event.pointerId);
      turningAt = event;
    });
    on("pointermove", (event) => {
      if (!turningAt) return;
      move(dragMove([event.x - turningAt.x, event.y - turningAt.y]), false);
      turningAt = event;
    });
    on("lostpointercapture", () => (turningAt = null));
    return () => listening.abort();
  }, [view, move, keysHint]);
}

export function hasMouse(): boolean {
  return matchMedia("(any-pointer: fine)").matches;
}

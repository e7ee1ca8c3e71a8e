import { observable } from "@legendapp/state";
import type { ComponentType } from "react";
import { loadSkia } from "../../platform/loadSkia";
import type { PainterProps } from "./MapPainter";

export type Painter = ComponentType<PainterProps>;

/** How much of Skia has been fetched, from 0 to 1. */
export const loadedShare$ = observable(0);

let painter: Painter | undefined;
let loading: Promise<Painter> | undefined;

export function loadedPainter(): Painter | undefined {
  return painter;
}

/** Fetches Skia and the code that draws with it, side by side. After a failure it tries again. */
export function loadPainter(): Promise<Painter> {
  return (loading ??= Promise.all([
    import("./painterChunk"),
    loadSkia((share) => loadedShare$.set(share)),
  ]).then(
    ([chunk]) => (painter = chunk.startPainter()),
    (error: unknown) => {
      loading = undefined;
      throw error;
    },
  ));
}

import type { Painter } from "./loadPainter";

/** On the web, Skia's modules may be fetched before CanvasKit has started, but not run. */
export function startPainter(): Painter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require("./MapPainter") as typeof import("./MapPainter")).MapPainter;
}

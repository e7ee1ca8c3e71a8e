import { JsiSkCanvas } from "@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas";
import type { GrDirectContext, Surface } from "canvaskit-wasm";
import { useLayoutEffect, useMemo, useReducer, useRef } from "react";
import type { SkiaSurface } from "./skiaTypes";

/*
 * Skia's own web view polls on every frame even when idle, shows a picture a frame late, and
 * leaks a WebGL context on each resize. This one draws straight to the screen when asked.
 */

const TEXTURE_BYTES = 96 * 2 ** 20;
/** Beneath its parent's focus ring. */
const FILL = { position: "absolute", zIndex: -1, width: "100%", height: "100%" } as const;

/** `onBlank` is called when what was drawn is gone, after a resize or a lost context. */
export function useSkiaSurface(
  { width, height }: { width: number; height: number },
  onBlank: () => void,
): SkiaSurface {
  const node = useRef<HTMLCanvasElement>(null);
  const gpu = useRef<GrDirectContext>(null);
  const target = useRef<{ surface: Surface; canvas: JsiSkCanvas }>(null);
  const [life, revive] = useReducer((count: number) => count + 1, 0);

  useLayoutEffect(() => {
    const canvas = node.current!;
    const handle = CanvasKit.GetWebGLContext(canvas, { antialias: 0, alpha: 0, depth: 0 });
    const context = (gpu.current = handle ? CanvasKit.MakeWebGLContext(handle) : null);
    if (!context) throw new Error("WebGL is not available.");
    context.setResourceCacheLimitBytes(TEXTURE_BYTES);
    // Without this the browser never offers the context back.
    const allowRestore = (event: Event): void => event.preventDefault();
    canvas.addEventListener("webglcontextlost", allowRestore);
    canvas.addEventListener("webglcontextrestored", revive);
    return () => {
      canvas.removeEventListener("webglcontextlost", allowRestore);
      canvas.removeEventListener("webglcontextrestored", revive);
      context.releaseResourcesAndAbandonContext();
      context.delete();
      CanvasKit.deleteContext(handle);
      // Browsers allow only a few contexts at once, and are slow to collect them.
      canvas.getContext("webgl2")?.getExtension("WEBGL_lose_context")?.loseContext();
    };
  }, [life]);

  useLayoutEffect(() => {
    const pixels = { width: width * devicePixelRatio, height: height * devicePixelRatio };
    const sized = Object.assign(node.current!, pixels);
    const space = CanvasKit.ColorSpace.SRGB;
    const surface = CanvasKit.MakeOnScreenGLSurface(gpu.current!, sized.width, sized.height, space);
    if (!surface) throw new Error("WebGL gave no surface.");
    const canvas = new JsiSkCanvas(CanvasKit, surface.getCanvas());
    canvas.scale(sized.width / width, sized.height / height);
    target.current = { surface, canvas };
    onBlank();
    return () => {
      target.current = null;
      surface.delete();
    };
  }, [width, height, life, onBlank]);

  const paint = useMemo<SkiaSurface["paint"]>(
    () => (draw) => {
      if (!target.current) return;
      draw(target.current.canvas);
      target.current.surface.flush();
    },
    [],
  );
  return { element: <canvas key={life} ref={node} style={FILL} />, paint };
}

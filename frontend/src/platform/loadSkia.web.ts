import type { CanvasKit as Engine } from "canvaskit-wasm";
import wasm from "canvaskit-wasm/bin/canvaskit.wasm";
import { Asset } from "expo-asset";
import { MAP_TYPE } from "../theme/mapInk";

declare global {
  var CanvasKit: Engine;
}

/** Starts CanvasKit, which Skia's modules need before they run. */
export async function loadSkia(): Promise<void> {
  if (globalThis.CanvasKit) return;
  const href = Asset.fromModule(wasm).uri;
  // The download starts now, instead of when the script that asks for it has arrived.
  const hint = { rel: "preload", as: "fetch", crossOrigin: "anonymous", href };
  const link = document.head.appendChild(Object.assign(document.createElement("link"), hint));
  const font = `${MAP_TYPE.weight} ${MAP_TYPE.count}px ${MAP_TYPE.family}`;
  // Text is drawn once and kept, so it waits for our face; the system's will do if that fails.
  const typeface = document.fonts.load(font).catch(() => {});
  try {
    const { default: start } = await import("canvaskit-wasm");
    globalThis.CanvasKit = await start({ locateFile: () => href });
  } finally {
    link.remove();
  }
  await typeface;
}

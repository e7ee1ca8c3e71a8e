import type { CanvasKit as Engine } from "canvaskit-wasm";
import wasm from "canvaskit-wasm/bin/canvaskit.wasm";
import { Asset } from "expo-asset";
import { MAP_TYPE } from "../theme/mapInk";

declare global {
  var CanvasKit: Engine;
}

/** Roughly. A compressed reply does not say how much it will unpack to. */
const ENGINE_BYTES = 7_200_000;

/** CanvasKit's own fetch tells nothing of how far it has come. */
async function download(onShare: (share: number) => void): Promise<Blob> {
  const response = await fetch(Asset.fromModule(wasm).uri);
  if (!response.ok || !response.body) throw new Error(`CanvasKit answered ${response.status}.`);
  const parts: BlobPart[] = [];
  const reader = response.body.getReader();
  let bytes = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    parts.push(part.value);
    bytes += part.value.length;
    onShare(Math.min(99, Math.floor((100 * bytes) / ENGINE_BYTES)) / 100);
  }
  return new Blob(parts, { type: "application/wasm" });
}

/** Starts CanvasKit, which Skia's modules need before they run. */
export async function loadSkia(onShare: (share: number) => void): Promise<void> {
  if (globalThis.CanvasKit) return;
  const font = `${MAP_TYPE.weight} ${MAP_TYPE.count}px ${MAP_TYPE.family}`;
  // Text is drawn once and kept, so it waits for our face; the system's will do if that fails.
  const typeface = document.fonts.load(font).catch(() => {});
  const [engine, { default: start }] = await Promise.all([
    download(onShare),
    import("canvaskit-wasm"),
  ]);
  const address = URL.createObjectURL(engine);
  try {
    globalThis.CanvasKit = await start({ locateFile: () => address });
  } finally {
    URL.revokeObjectURL(address);
  }
  await typeface;
}

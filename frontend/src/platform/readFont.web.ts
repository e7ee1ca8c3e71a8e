import { Asset } from "expo-asset";

/** A bundled font, for the page frame. The frame has no origin, so it cannot fetch one itself. */
export async function readFont(asset: number): Promise<string | ArrayBuffer> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  return response.arrayBuffer();
}

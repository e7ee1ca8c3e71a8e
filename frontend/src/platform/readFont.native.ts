import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** A bundled font, for the page frame. A WebView sees neither the app's fonts nor its bundle. */
export async function readFont(asset: number): Promise<string | ArrayBuffer> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return `url(data:font/ttf;base64,${await new File(localUri ?? uri).base64()})`;
}

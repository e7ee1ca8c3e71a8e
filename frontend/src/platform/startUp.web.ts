import manrope400 from "@expo-google-fonts/manrope/400Regular/Manrope_400Regular.ttf";
import manrope600 from "@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf";
import manrope700 from "@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf";
import spaceGrotesk700 from "@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf";
import "expo";
import { Asset } from "expo-asset";
import { keepShellOffline } from "./offlineApp.web";

type LoadChunk = (path: string) => Promise<void>;

/** Phones have these built in (see app.config.ts). */
const FACES: [family: string, weight: string, file: number][] = [
  ["Manrope", "400", manrope400],
  ["Manrope", "600", manrope600],
  ["Manrope", "700", manrope700],
  ["Space Grotesk", "700", spaceGrotesk700],
];
for (const [family, weight, file] of FACES) {
  const source = `url(${Asset.fromModule(file).uri})`;
  document.fonts.add(new FontFace(family, source, { weight, display: "swap" }));
}

// The export gathers code that lazy screens share into one chunk, and would load it before the
// first screen. The build names it in a meta tag instead, and it comes with the first lazy screen.
const sharedChunk = document.querySelector<HTMLMetaElement>("meta[name=shared-chunk]")?.content;
if (sharedChunk) {
  const runtime = globalThis as unknown as { __loadBundleAsync: LoadChunk };
  const load = runtime.__loadBundleAsync;
  let hasShared = false;
  runtime.__loadBundleAsync = async (path) => {
    // A chunk downloads beside the shared one but must run after it: once it has run, a second
    // `import()` of it succeeds at once, whether or not what it needs has arrived.
    if (!hasShared) await Promise.all([load(sharedChunk), fetch(path).then((file) => file.blob())]);
    hasShared = true;
    await load(path);
  };
}

keepShellOffline();

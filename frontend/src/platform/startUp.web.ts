import "expo";
import { Asset } from "expo-asset";
import { INTERFACE_FONTS } from "../theme/interfaceFonts";
import { keepShellOffline } from "./offlineApp.web";

type LoadChunk = (path: string) => Promise<void>;

// A build has them in its page: see `writeFonts.ts`.
for (const [family, weight, file] of __DEV__ ? INTERFACE_FONTS : []) {
  const source = `url(${Asset.fromModule(file).uri})`;
  document.fonts.add(new FontFace(family, source, { weight, display: "swap" }));
}

// The code that lazy screens share comes with them, in the parts that `splitSharedChunk.ts` lists.
const table = document.querySelector<HTMLMetaElement>("meta[name=shared-chunks]")?.content;
if (table) {
  const { parts, needs } = JSON.parse(table) as {
    parts: string[];
    needs: Record<string, number[]>;
  };
  const runtime = globalThis as unknown as { __loadBundleAsync: LoadChunk };
  const load = runtime.__loadBundleAsync;
  const arrived = new Set<string>();
  runtime.__loadBundleAsync = async (path) => {
    const name = /([^/]+)-\w+\.js$/.exec(path)?.[1] ?? "";
    const missing = parts.filter((part, at) => needs[name]?.includes(at) && !arrived.has(part));
    // A chunk downloads beside its parts but must run after them: once it has run, a second
    // `import()` of it succeeds at once, whether or not what it needs has arrived.
    if (missing.length > 0) {
      await Promise.all([
        ...missing.map((part) => load(part)),
        fetch(path).then((file) => file.blob()),
      ]);
    }
    for (const part of missing) arrived.add(part);
    await load(path);
  };
}

keepShellOffline();

import { rm } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { build, type Plugin } from "esbuild";
import { ROOT } from "../run";

const APP = join(ROOT, "frontend/src");
/** What needs a browser, and the file in `site/unmeasured` that the server has in its place. */
const STAND_INS: Record<string, string> = {
  "@shopify/flash-list": "FlashList.tsx",
  "@react-native-async-storage/async-storage": "asyncStorage.ts",
  "expo-image": "Image.tsx",
  [join(APP, "components/reader/PageView")]: "PageView.tsx",
  [join(APP, "platform/serverAddress")]: "browser.ts",
  [join(APP, "platform/durableStore")]: "browser.ts",
  [join(APP, "platform/otherWindows")]: "browser.ts",
};
/** Every other screen is left out, as the server never draws it. */
const DRAWN_SCREENS = /\/(Guides|GuideOverview|Reader)Screen$|\/theme\/|\/i18n\//;

const forServer: Plugin = {
  name: "for-server",
  setup({ onResolve, onLoad, onEnd }) {
    const unused = new Set(Object.keys(STAND_INS));
    onResolve({ filter: /./ }, ({ path, importer, kind }) => {
      if (!importer.startsWith(APP)) return undefined;
      const name = path.startsWith(".") ? resolve(dirname(importer), path) : path;
      const standIn = STAND_INS[name];
      unused.delete(name);
      if (standIn) return { path: join(APP, "site/unmeasured", standIn) };
      const skipped = kind === "dynamic-import" && !DRAWN_SCREENS.test(name.replaceAll("\\", "/"));
      return skipped ? { path: name, namespace: "left-out" } : undefined;
    });
    onLoad({ filter: /./, namespace: "left-out" }, () => ({ contents: "" }));
    onEnd(() => ({
      errors: [...unused].map((name) => ({
        text: `Nothing imports ${name}, which has a stand-in.`,
      })),
    }));
  },
};

/** Bundles the app's own screens for Node, so that the server can draw them. */
export async function buildDrawer(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await build({
    entryPoints: [join(APP, "site/main.ts")],
    outfile: join(folder, "drawer.cjs"),
    bundle: true,
    minify: true,
    format: "cjs",
    target: "node20",
    external: ["node:*"],
    jsx: "automatic",
    alias: { "react-native": "react-native-web" },
    resolveExtensions: [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"],
    loader: { ".js": "jsx", ".ttf": "empty", ".png": "empty", ".wasm": "empty" },
    define: {
      __DEV__: "false",
      "process.env.NODE_ENV": '"production"',
      "process.env.EXPO_OS": '"web"',
    },
    logLevel: "error",
    plugins: [forServer],
  });
}

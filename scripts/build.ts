import { whenStale } from "./whenStale";

// Set by install.js, whose `npm ci` runs this as `prepare`.
if (process.env.BUILD_LATER) process.exit();

// `npm run build -- server` builds only that part.
const wanted = (name: string): boolean => process.argv.length < 3 || process.argv.includes(name);

if (wanted("server")) {
  await whenStale(
    "server",
    ["backend/src", "domain/src", "scripts/buildServer.ts"],
    async (folder) => (await import("./buildServer")).buildServer(folder),
  );
}

if (wanted("website")) {
  const app = [
    "src",
    "public",
    "assets",
    "App.tsx",
    "index.ts",
    "app.config.ts",
    "babel.config.js",
    "bundling",
    "plugins",
    "metro.config.js",
  ];
  const sources = [...app.map((path) => `frontend/${path}`), "domain/src", "scripts/website"];
  await whenStale("website", sources, async (folder) =>
    (await import("./website/buildWebsite")).buildWebsite(folder),
  );
}

import { createHash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join, sep } from "node:path";
import { build } from "esbuild";
import { ROOT } from "../run";

const APP_FILE = /^\/(_expo|assets)\//;
/** Larger than all the rest, so it is stored only for a downloaded game that has maps. */
const MAP_ENGINE = /\/(canvaskit|painterChunk)[.-][^/]*$/;

/** Writes the worker that lets the website start offline, with this release's files in it. */
export async function buildServiceWorker(folder: string): Promise<void> {
  const html = await readFile(join(folder, "index.html"), "utf8");
  const all = (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name).slice(folder.length).replaceAll(sep, "/"))
    .filter((address) => APP_FILE.test(address))
    .sort();
  const release = {
    shell: all.filter((address) => html.includes(`src="${address}"`)),
    reading: all.filter((address) => !MAP_ENGINE.test(address)),
    all,
    id: createHash("sha256").update(html).digest("hex").slice(0, 16),
  };
  await build({
    entryPoints: [join(ROOT, "frontend/src/platform/serviceWorker.web.ts")],
    outfile: join(folder, "service-worker.js"),
    bundle: true,
    minify: true,
    define: { RELEASE: JSON.stringify(release) },
  });
}

import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { buildServiceWorker } from "./buildServiceWorker";
import { compileAhead } from "./compileAhead";
import { ROOT, run } from "./run";

const COMPRESSIBLE = /\.(js|css|html|json|wasm|ttf|otf|svg)$/;
const SHARED_CHUNK = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;

/** Exports the app for the web, ready for the server to send as it is. */
export async function buildWebsite(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await run("expo", ["export", "--platform", "web", "--output-dir", folder], { cwd: "frontend" });
  await deferSharedChunk(join(folder, "index.html"));
  await compileAhead(folder);
  await nameBridgeScript(folder);
  await buildServiceWorker(folder);
  await precompress(folder);
}

/** The reader's frame has one inline script, which the server's policy allows by its hash. */
async function nameBridgeScript(folder: string): Promise<void> {
  const bridge = await readFile(join(ROOT, "frontend/generated/page.bridge.json"), "utf8");
  await writeFile(join(folder, "bridge-hash.txt"), (JSON.parse(bridge) as { hash: string }).hash);
}

/** See `startUp.web.ts`, which loads the chunk when a lazy screen first needs it. */
async function deferSharedChunk(page: string): Promise<void> {
  const html = await readFile(page, "utf8");
  const [tag, url] = SHARED_CHUNK.exec(html) ?? [];
  if (!tag) return;
  await writeFile(
    page,
    html.replace(tag, "").replace("</head>", `<meta name="shared-chunk" content="${url}"></head>`),
  );
}

async function precompress(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    COMPRESSIBLE.test(name),
  );
  const params = { [constants.BROTLI_PARAM_QUALITY]: 5 };
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
    }),
  );
}

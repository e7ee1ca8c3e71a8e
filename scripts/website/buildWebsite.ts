import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { buildServiceWorker } from "./buildServiceWorker";
import { compileAhead } from "./compileAhead";
import { ROOT, run } from "../run";
import { splitSharedChunk } from "./splitSharedChunk";

const COMPRESSIBLE = /\.(js|css|html|json|wasm|ttf|otf|svg)$/;

/** Exports the app for the web, ready for the server to send as it is. */
export async function buildWebsite(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await run("expo", ["export", "--platform", "web", "--output-dir", folder], { cwd: "frontend" });
  await splitSharedChunk(folder);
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

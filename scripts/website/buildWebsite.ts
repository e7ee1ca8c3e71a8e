import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { buildDrawer } from "./buildDrawer";
import { buildServiceWorker } from "./buildServiceWorker";
import { compileAhead } from "./compileAhead";
import { finishPage } from "./finishPage";
import { run } from "../run";
import { splitSharedChunk } from "./splitSharedChunk";

const COMPRESSIBLE = /\.(js|css|html|json|wasm|ttf|otf|svg)$/;
/** Worth the seconds that hard compression takes. */
const FIRST_BUNDLE = /index-\w+\.js$/;

/** Exports the app for the web, ready for the server to send as it is. */
export async function buildWebsite(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await run("expo", ["export", "--platform", "web", "--output-dir", folder], { cwd: "frontend" });
  await splitSharedChunk(folder);
  await compileAhead(folder);
  await finishPage(folder);
  await buildDrawer(join(folder, "../drawer"));
  await buildServiceWorker(folder);
  await precompress(folder);
}

async function precompress(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    COMPRESSIBLE.test(name),
  );
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const bytes = await readFile(path);
      const params = { [constants.BROTLI_PARAM_QUALITY]: FIRST_BUNDLE.test(name) ? 10 : 5 };
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, { params }));
    }),
  );
}

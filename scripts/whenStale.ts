import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./run";

const NOT_SOURCE = /(^|[\\/])(__tests__|testing)([\\/]|$)/;

function fingerprint(sources: string[]): string {
  const hash = createHash("sha256");
  for (const source of sources.map((path) => join(ROOT, path))) {
    const names = statSync(source).isDirectory()
      ? readdirSync(source, { recursive: true, encoding: "utf8" })
      : [""];
    for (const name of names.sort()) {
      const path = join(source, name);
      if (!NOT_SOURCE.test(name) && statSync(path).isFile())
        hash.update(name).update(readFileSync(path));
    }
  }
  return hash.digest("hex");
}

/** Runs `build` unless `dist/<name>` was made from exactly these sources. */
export async function whenStale(
  name: string,
  sources: string[],
  build: (folder: string) => Promise<void>,
): Promise<void> {
  const folder = join(ROOT, "dist", name);
  const stamp = join(ROOT, "dist", `.${name}-sources`);
  const current = fingerprint([...sources, "package-lock.json"]);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, "utf8") === current) return;
  console.log(`Building the ${name}`);
  await build(folder);
  writeFileSync(stamp, current);
}

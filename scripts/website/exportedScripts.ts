import { createHash } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Script } from "node:vm";

export const SCRIPTS = "/_expo/static/js/web/";
export const MODULE_START = /^(?=__d\(function)/m;
/** A module ends with its id and what it imports. */
const MODULE_END = /\},(\d+),(\[[\d,nul]*\]|\{"[^(){}]*\{[^(){}]*\}\})\);\s*$/;

export interface ExportedModule {
  id: number;
  /** Without those that it loads with `import()`. */
  imports: number[];
  code: string;
}

/** The modules of one of Metro's lazy chunks. */
export function modulesOf(chunk: string): ExportedModule[] {
  return chunk
    .split(MODULE_START)
    .filter((code) => code.trim() !== "")
    .map((code) => {
      const [, id, list] = MODULE_END.exec(code) ?? [];
      if (!list) throw new Error(`Metro has ended a module in a new way: ${code.slice(-200)}`);
      const { paths = {}, ...ids } = JSON.parse(list) as { paths?: object };
      const imports = Object.values<number>(ids).filter((other) => !(other in paths));
      return { id: Number(id), imports, code: `${code.trimEnd()}\n` };
    });
}

export function contentHash(content: string | Uint8Array): string {
  return createHash("sha256").update(content).digest("hex").slice(0, 32);
}

/** Adds a script to the export, and gives its address. */
export async function writeScript(folder: string, name: string, code: string): Promise<string> {
  // Throws if a cut fell anywhere but between two modules.
  new Script(code);
  const url = `${SCRIPTS}${name}-${contentHash(code)}.js`;
  await writeFile(join(folder, url), code);
  return url;
}

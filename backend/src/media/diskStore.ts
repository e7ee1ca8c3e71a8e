import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join, sep } from "node:path";
import type { MediaStore } from "./mediaStore";

export function diskStore(root: string): MediaStore {
  function pathOf(key: string): string {
    const path = join(root, key);
    if (!path.startsWith(root + sep)) throw new Error("A media key left the store.");
    return path;
  }

  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const draft = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      await writeFile(draft, bytes, { flush: true });
      await rename(draft, path);
    },
    get: (key) => readFile(pathOf(key)).catch(nullWhenAbsent),
    size: (key) => stat(pathOf(key)).then(({ size }) => size, nullWhenAbsent),
    delete: (key) => rm(pathOf(key), { force: true }),
  };
}

function nullWhenAbsent(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

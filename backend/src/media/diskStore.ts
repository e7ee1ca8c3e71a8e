import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, rmdir, stat, writeFile } from "node:fs/promises";
import { dirname, join, sep } from "node:path";
import type { MediaStore, StoredFile } from "./mediaStore";

export function diskStore(root: string): MediaStore {
  function pathOf(key: string): string {
    const path = join(root, key);
    if (!path.startsWith(root + sep)) throw new Error("A media key left the store.");
    return path;
  }

  async function* list(prefix: string): AsyncGenerator<StoredFile> {
    const entries = await readdir(pathOf(prefix), { withFileTypes: true }).catch(nullWhenAbsent);
    for (const entry of entries ?? []) {
      const key = prefix + entry.name;
      if (entry.isDirectory()) yield* list(`${key}/`);
      else yield { key, size: (await stat(pathOf(key)).catch(nullWhenAbsent))?.size ?? 0 };
    }
  }

  return {
    async put(key, bytes) {
      const path = pathOf(key);
      const draft = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      await writeFile(draft, bytes, { flush: true }).catch(async (error: unknown) => {
        await rm(draft, { force: true });
        throw error;
      });
      await rename(draft, path);
    },
    get: (key) => readFile(pathOf(key)).catch(nullWhenAbsent),
    size: (key) => stat(pathOf(key)).then(({ size }) => size, nullWhenAbsent),
    async delete(key) {
      await rm(pathOf(key), { force: true });
      // The folders of a set of tiles go with its last one; those at the top stay.
      for (let folder = dirname(key); folder.includes("/"); folder = dirname(folder)) {
        if (await rmdir(pathOf(folder)).catch(() => true)) break;
      }
    },
    list,
  };
}

function nullWhenAbsent(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

import { type FSWatcher, readdirSync, watch } from "node:fs";
import { join } from "node:path";
import { isLitter } from "../publish/folder/guideFolder";
import { LIMITS } from "../publish/limits";

/**
 * Watches the folders that are there now, until the result is called. Files are not watched one by
 * one: editors save by replacing them, and tiles would use up the system's watches.
 */
export function watchFolder(root: string, onChange: () => void): () => void {
  const watchers: FSWatcher[] = [];
  const add = (folder: string, depth: number): void => {
    try {
      const watcher = watch(folder, (_, name) => (name && isLitter(name)) || onChange());
      watchers.push(watcher.on("error", onChange));
      if (depth >= LIMITS.folderDepth) return;
      for (const entry of readdirSync(folder, { withFileTypes: true })) {
        if (entry.isDirectory() && !isLitter(entry.name)) add(join(folder, entry.name), depth + 1);
      }
    } catch (error) {
      // Reading the guide reports a folder that has gone or is shut.
      const { code = "", message } = error as NodeJS.ErrnoException;
      if (!["ENOENT", "ENOTDIR", "EACCES"].includes(code)) console.error(`Not watched: ${message}`);
    }
  };
  add(root, 0);
  return () => watchers.forEach((watcher) => watcher.close());
}

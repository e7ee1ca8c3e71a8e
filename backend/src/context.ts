import { type Db, openDatabase } from "./db/database";
import type { MediaStore } from "./media/mediaStore";
import { openMediaStore } from "./media/openMediaStore";
import { type Environment, readSettings, ServerSettings } from "./settings";

/** What every service works with. */
export interface Context {
  db: Db;
  media: MediaStore;
  settings: ServerSettings;
  /** For a feature's own settings, through `readSettings`. */
  env: Environment;
  /** Prints sign-in codes and accepts local receipts. */
  demo: boolean;
  now: () => Date;
}

export interface ContextOptions {
  demo?: boolean;
  now?: () => Date;
  /** Keeps the embedded database in memory instead of in `DATA_DIR`. */
  inMemory?: boolean;
}

/** Opens and migrates the stores. End it with `context.db.destroy()`. */
export async function openContext(
  env: Environment,
  options: ContextOptions = {},
): Promise<Context> {
  const settings = readSettings(ServerSettings, env);
  return {
    media: await openMediaStore(settings.DATA_DIR, env),
    db: await openDatabase(settings, options.inMemory),
    settings,
    env,
    demo: options.demo ?? false,
    now: options.now ?? (() => new Date()),
  };
}

import { existsSync, readdirSync, statSync } from "node:fs";
import { cp, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { dirname, join, resolve, sep } from "node:path";
import Sqlite from "better-sqlite3";
import { create as createArchive } from "tar";
import { DATABASE_FILE } from "../db/database";
import { OperatorError, readSettings, ServerSettings } from "../settings";

const ARCHIVE = /\.(tar|tar\.gz|tgz)$/;

/** Copies `DATA_DIR` to a folder or a tar file that can stand in its place. Safe while serving. */
export async function backup(destination: string): Promise<void> {
  const { DATA_DIR: dataDir, DATABASE_URL } = readSettings(ServerSettings, process.env);
  const target = resolve(destination);
  if (DATABASE_URL)
    throw new OperatorError("DATABASE_URL is set. Back up PostgreSQL with pg_dump.");
  if (!existsSync(join(dataDir, DATABASE_FILE)))
    throw new OperatorError(`There is no database in ${dataDir}. Set DATA_DIR.`);
  if ((target + sep).startsWith(dataDir + sep))
    throw new OperatorError(`Choose a place outside ${dataDir}.`);
  if (isTaken(target)) throw new OperatorError(`${target} is already there. Choose a new name.`);

  // Built beside the target and renamed, so that an interrupted backup never looks like one.
  await mkdir(dirname(target), { recursive: true });
  const draft = await mkdtemp(`${target}.partial-`);
  try {
    await snapshot(dataDir, draft);
    if (ARCHIVE.test(target)) {
      const file = join(draft, "archive");
      await createArchive(
        { cwd: draft, file, gzip: !target.endsWith(".tar"), mode: 0o600 },
        readdirSync(draft),
      );
      await rename(file, target);
    } else {
      await rename(draft, target);
    }
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  console.log(`Backed up to ${target}`);
  if (process.env.S3_BUCKET) console.log("Pictures are in the S3 bucket; back that up separately.");
}

function isTaken(path: string): boolean {
  const found = statSync(path, { throwIfNoEntry: false });
  return !!found && (!found.isDirectory() || readdirSync(path).length > 0);
}

/** The database goes first: media is written before the rows that name it, so none is missed. */
async function snapshot(dataDir: string, folder: string): Promise<void> {
  const database = new Sqlite(join(dataDir, DATABASE_FILE), { fileMustExist: true });
  try {
    database.prepare("vacuum into ?").run(join(folder, DATABASE_FILE));
  } finally {
    database.close();
  }
  const live = join(dataDir, DATABASE_FILE);
  await cp(dataDir, folder, {
    recursive: true,
    filter: (path) => !path.startsWith(live) && !path.endsWith(".part"),
  });
}

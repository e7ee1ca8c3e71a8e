import { existsSync } from "node:fs";
import { join } from "node:path";
import { type Context, openContext } from "../context";
import { DATABASE_FILE } from "../db/database";
import { describeResult } from "../publish/describe";
import { describeProblems } from "../publish/describeProblems";
import { publishFolder } from "../publish/publishFolder";
import type { PublishOptions, PublishReport } from "../publish/report";
import { unpublishGame } from "../publish/unpublish";
import { OperatorError, readSettings, ServerSettings } from "../settings";
import { withContext } from "./withContext";

export interface Flags {
  force?: boolean;
  /** Prints every problem, not only the first of each group. */
  all?: boolean;
}

export function publish(folders: string[], flags: Flags): Promise<void> {
  return withContext((context) => publishEach(context, folders, flags));
}

export async function check(folders: string[], flags: Flags): Promise<void> {
  // Checking must not even create the database.
  const { DATA_DIR } = readSettings(ServerSettings, process.env);
  const inMemory = !existsSync(join(DATA_DIR, DATABASE_FILE));
  const context = await openContext(process.env, { inMemory });
  try {
    await publishEach(context, folders, { ...flags, dryRun: true });
  } finally {
    await context.db.destroy();
  }
}

export function unpublish(id: string): Promise<void> {
  return withContext(async ({ db }) => {
    if (!(await unpublishGame(db, id))) throw new OperatorError(`No game has the id "${id}".`);
    console.log(`${id} is hidden. Players' progress is kept; publish its folder to bring it back.`);
  });
}

/** Each folder stands alone: one that is refused does not hold back the others. */
async function publishEach(
  context: Context,
  folders: string[],
  { all, ...options }: PublishOptions & Flags,
): Promise<void> {
  const takenIds = new Map<string, string>();
  for (const [index, folder] of folders.entries()) {
    const prefix = folders.length > 1 ? `[${index + 1}/${folders.length}] ` : "";
    const onProgress = (step: string): void => showStatus(`${prefix}${folder}: ${step}…`);
    const report = await publishFolder(context, folder, {
      ...options,
      takenIds,
      onProgress,
    }).finally(() => showStatus(""));
    printReport(folder, report, { all, dryRun: options.dryRun }, prefix);
    if (report.guide) takenIds.set(report.guide.id, folder);
  }
  if (folders.length > 1) {
    const good = `${takenIds.size} of ${folders.length} guides`;
    console.log(`${good} ${options.dryRun ? "can be published" : "are published"}.`);
  }
  if (takenIds.size < folders.length) process.exitCode = 1;
}

export function printReport(
  folder: string,
  report: PublishReport,
  { all, dryRun = false }: Flags & PublishOptions,
  prefix = "",
): void {
  for (const line of describeProblems(folder, report, all)) console.error(line);
  console.log(prefix + describeResult(folder, report, dryRun).join("\n"));
}

/** One line that is rewritten in place, on a terminal only. */
function showStatus(text: string): void {
  if (process.stderr.isTTY)
    process.stderr.write(`\r\x1b[K${text.slice(1 - process.stderr.columns)}`);
}

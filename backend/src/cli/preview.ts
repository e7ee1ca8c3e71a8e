import { statSync } from "node:fs";
import { WEBSITE_DIR } from "../packageFiles";
import { createPreviewServer } from "../preview/previewServer";
import { OperatorError, readSettings, ServerSettings } from "../settings";
import { listen } from "./listen";
import { printReport } from "./publish";

/** Not the server's, whose browser storage and port it would share. */
const DEFAULT_PORT = "8001";

export async function preview(folder: string, { all }: { all?: boolean }): Promise<void> {
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new OperatorError(
      `${folder} is not a folder. To start one: game-guide-reader new ${folder}`,
    );
  }
  const { HOST, PORT } = process.env;
  const settings = readSettings(ServerSettings, { HOST, PORT: PORT || DEFAULT_PORT });
  const { app, preview: live } = await createPreviewServer(folder, WEBSITE_DIR);
  live.on("read", (report) => printReport(folder, report, { all, dryRun: true }));
  live.on("failed", (error) => console.error(`${folder} could not be read: ${String(error)}`));
  const address = await listen(app, settings);
  await live.read();
  console.log(`The preview is at ${address}/guides${live.gameId ? `/${live.gameId}` : ""}`);
  console.log("Save a file to see it there. Nothing is published. Ctrl+C stops it.");
}

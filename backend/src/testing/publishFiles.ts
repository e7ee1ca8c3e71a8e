import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Guide } from "@ggr/domain/content/guide";
import { describeProblems } from "../publish/describeProblems";
import { publishFolder } from "../publish/publishFolder";
import type { PublishOptions, PublishReport } from "../publish/report";
import { type GuideFiles, writeGuideFolder } from "./guideFolder";
import type { TestServer } from "./testServer";

/** Publishes the files as the folder `id`, and throws if it is refused. `guide.yaml` is optional. */
export async function publishFiles(
  server: Pick<TestServer, "context">,
  id: string,
  files: GuideFiles,
): Promise<PublishReport & { guide: Guide }> {
  const report = await tryPublishFiles(server, id, files);
  if (!report.guide) throw new Error(describeProblems(id, report).join("\n"));
  return { ...report, guide: report.guide };
}

/** Like `publishFiles`, but a refusal is returned. */
export async function tryPublishFiles(
  { context }: Pick<TestServer, "context">,
  id: string,
  files: GuideFiles,
  options?: PublishOptions,
): Promise<PublishReport> {
  const scratch = await mkdtemp(join(tmpdir(), "guide-folder-"));
  try {
    await writeGuideFolder(join(scratch, id), { "guide.yaml": `title: ${id}`, ...files });
    return await publishFolder(context, join(scratch, id), options);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

import type { Context } from "../context";
import { GuideFolder } from "./folder/guideFolder";
import { givingBackRoom } from "./fullDisk";
import { type Hold, holdingMedia, HoldLost } from "./media/hold";
import { Abandoned, Fault, type Problem, Problems } from "./problems";
import { reportIfUnchanged } from "./sourceStamp";
import { NO_TOTALS, type PublishOptions, type PublishReport } from "./report";

/**
 * Checks a guide folder and publishes it, all or nothing. What is wrong with the folder is in the
 * report; only a failure of the database or the media store is thrown.
 */
export async function publishFolder(
  context: Context,
  location: string,
  options: PublishOptions = {},
): Promise<PublishReport> {
  for (;;) {
    const problems = new Problems();
    try {
      const folder = new GuideFolder(location);
      const unchanged = !options.force && (await reportIfUnchanged(context.db, folder));
      if (unchanged && !options.takenIds?.has(unchanged.guide?.id ?? "")) return unchanged;
      // The parsers and the picture library take longer to load than an unchanged guide to check.
      const { publishEdition } = await import("./publishEdition");
      const publish = (
        within: Context,
        confirm?: Hold["confirm"],
      ): ReturnType<typeof publishEdition> =>
        publishEdition(within, new GuideFolder(location), problems, options, confirm);
      const onWait = (): void => options.onProgress?.("waiting for prune to end");
      const report = options.dryRun
        ? await publish(context)
        : await givingBackRoom(context, (within) =>
            holdingMedia(within, "publish", onWait, ({ media, confirm }) =>
              publish({ ...within, media }, confirm),
            ),
          );
      // Without a report, another publish of the game won; its ids are the ones to build on.
      if (report) return report;
    } catch (error) {
      if (error instanceof HoldLost) continue;
      if (error instanceof Abandoned) return refusal(problems.list);
      if (!(error instanceof Fault)) throw error;
      problems.error(error.place, error.message);
      return refusal(problems.list);
    }
  }
}

function refusal(problems: Problem[]): PublishReport {
  return { outcome: "refused", guide: null, totals: NO_TOTALS, changes: [], problems };
}

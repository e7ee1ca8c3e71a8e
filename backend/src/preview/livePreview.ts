import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import type { PreviewState } from "@ggr/domain/preview";
import type { Context } from "../context";
import { groupProblems } from "../publish/describeProblems";
import { countOf, placeInWords, type Problem } from "../publish/problems";
import { publishFolder } from "../publish/publishFolder";
import type { PublishReport } from "../publish/report";
import { unpublishGame } from "../publish/unpublish";
import { watchFolder } from "./watchFolder";

/** A save is often several writes. */
const SETTLE_MS = 40;
/** A folder that has gone cannot be watched for its return. */
const LOOK_AGAIN_MS = 500;

/** Publishes a folder into its context again at every save. After an error the last good one stays. */
export class LivePreview extends EventEmitter<{ read: [PublishReport]; failed: [unknown] }> {
  state: PreviewState = stateOf([]);
  gameId: string | undefined;
  private unwatch = (): void => {};
  private timer: NodeJS.Timeout | undefined;
  private reading: Promise<void> | undefined;
  private isStale = false;
  private isStopped = false;

  constructor(
    private readonly context: Context,
    private readonly location: string,
  ) {
    super();
    // One for each open window.
    this.setMaxListeners(0);
  }

  /** Saves that come during a read are taken up by one more. */
  read(): Promise<void> {
    this.isStale = true;
    return (this.reading ??= this.readWhileStale().finally(() => (this.reading = undefined)));
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.reading;
    clearTimeout(this.timer);
    this.unwatch();
  }

  private readIn(delay: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.read(), delay);
  }

  private async readWhileStale(): Promise<void> {
    while (this.isStale && !this.isStopped) {
      this.isStale = false;
      // Before reading, so that no save falls between the two.
      const unwatchOld = this.unwatch;
      this.unwatch = watchFolder(this.location, () => this.readIn(SETTLE_MS));
      unwatchOld();
      await this.publish().catch((error: unknown) => this.emit("failed", error));
    }
  }

  private async publish(): Promise<void> {
    const report = await publishFolder(this.context, this.location, { isPreview: true });
    const { guide, outcome, problems } = report;
    if (problems.some(({ file }) => !file)) this.readIn(LOOK_AGAIN_MS);
    if (guide && this.gameId && this.gameId !== guide.id) {
      await unpublishGame(this.context.db, this.gameId);
    }
    this.gameId = guide?.id ?? this.gameId;
    const state = stateOf(problems);
    const isNews = outcome !== "unchanged" && outcome !== "refused";
    if (!isNews && JSON.stringify(state.groups) === JSON.stringify(this.state.groups)) return;
    this.state = state;
    this.emit("read", report);
  }
}

function stateOf(problems: Problem[]): PreviewState {
  const errorCount = countOf(problems.filter(({ severity }) => severity === "error"));
  return {
    edition: randomUUID(),
    errorCount,
    warningCount: countOf(problems) - errorCount,
    groups: groupProblems(problems).map(({ heading, shown, leftOut }) => ({
      heading,
      problems: shown.map((problem) => ({
        place: placeInWords(problem),
        message: problem.message,
      })),
      leftOut,
    })),
  };
}

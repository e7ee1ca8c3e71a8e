import { MEGABYTE } from "@ggr/domain/downloads/parts";
import i18next from "i18next";
import { storedFiles } from "../../platform/storedFiles";
import { ApiError } from "../api/client";

/** The pause before each retry. */
const RETRY_MS = [250, 1000, 3000];
/** Left free for ticks and bookmarks, which cannot be fetched again. */
const SPARE_BYTES = 20 * MEGABYTE;

/** Something on the device that trying again at once would not mend. Its message is shown. */
export class DownloadFailure extends Error {}

export async function hasRoom(bytes: number): Promise<boolean> {
  return (await storedFiles.freeBytes()) >= bytes + SPARE_BYTES;
}

export function noRoom(bytes: number): DownloadFailure {
  const megabytes = Math.ceil((bytes + SPARE_BYTES) / MEGABYTE);
  return new DownloadFailure(i18next.t("downloads:needSpace", { megabytes }));
}

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !!error.status && error.status < 500 && error.status !== 429;
}

export function isFinal(error: unknown): error is Error {
  return error instanceof DownloadFailure || isRefusal(error);
}

/** Tries once and retries three times, unless it is stopped or the failure is final. */
export async function withRetries<Value>(
  signal: AbortSignal,
  attempt: () => Promise<Value>,
): Promise<Value> {
  for (let retry = 0; ; retry++) {
    if (signal.aborted) throw new Error("Stopped");
    try {
      return await attempt();
    } catch (error) {
      const pause = RETRY_MS[retry];
      if (pause === undefined || signal.aborted || isFinal(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, pause));
    }
  }
}

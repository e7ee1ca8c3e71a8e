import { useRevocations } from "../../data/account/revocations";
import { useWaitingTicks } from "../../data/achievements/waitingTicks";
import { useDownloadWork } from "../../data/downloads/useDownloadWork";
import { useSync } from "../../data/sync/useSync";

/** What runs whichever screen is open. A component, so that its renders touch no other. */
export function BackgroundWork(): null {
  useSync();
  useRevocations();
  useDownloadWork();
  useWaitingTicks();
  return null;
}

import type { FrameCommand, FrameWords } from "@ggr/domain/reader/frameMessages";

type Settings = Pick<Extract<FrameCommand, { type: "look" }>, "turnBy" | "words"> & {
  watchesMarkers?: boolean;
};

/** What the app last asked for. It says so before it sends a page. */
export const settings: Settings = { turnBy: "none", words: {} as FrameWords };

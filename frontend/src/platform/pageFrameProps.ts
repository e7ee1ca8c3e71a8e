import type { FrameCommand, FrameEvent } from "@ggr/domain/reader/frameMessages";
import type { Ref } from "react";

export interface PageFrameHandle {
  /** Heard only after the frame's `ready`, which comes again if the frame has to start over. */
  send(command: FrameCommand): void;
  /** Lets the keyboard scroll the page. */
  focus(): void;
}

export interface PageFrameProps {
  ref: Ref<PageFrameHandle>;
  /** The whole document. It is loaded once; pages reach it as commands. */
  html: string;
  /** What a screen reader calls the frame. */
  label: string;
  onEvent: (event: FrameEvent) => void;
}

import type { FrameCommand, FrameEvent } from "@ggr/domain/reader/frameMessages";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
    /** How a phone app delivers a command. */
    obey?: (command: FrameCommand) => void;
  }
}

const framed = window.parent !== window;

export function tell(event: FrameEvent): void {
  if (framed) window.parent.postMessage(event, "*");
  else window.ReactNativeWebView?.postMessage(JSON.stringify(event));
}

export function connect(obey: (command: FrameCommand) => void): void {
  if (framed) {
    // A frame that was started ahead hears of its page before it has a size to place it in.
    let early: FrameCommand[] | null = innerHeight === 0 ? [] : null;
    window.addEventListener("message", ({ source, data }: MessageEvent<FrameCommand>) => {
      if (source !== window.parent) return;
      if (early && data.type !== "font") early.push(data);
      else obey(data);
    });
    window.addEventListener("resize", () => {
      const waiting = early ?? [];
      early = null;
      for (const command of waiting) obey(command);
    });
  } else {
    window.obey = obey;
  }
  // Android gives a WebView its way to the app no sooner than this.
  window.addEventListener("load", () => tell({ type: "ready" }));
}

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
    window.addEventListener("message", ({ source, data }) => {
      if (source === window.parent) obey(data as FrameCommand);
    });
  } else {
    window.obey = obey;
  }
  // Android gives a WebView its way to the app no sooner than this.
  window.addEventListener("load", () => tell({ type: "ready" }));
}

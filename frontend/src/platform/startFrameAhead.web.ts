import type { FrameCommand, FrameEvent, FrameFont } from "@ggr/domain/reader/frameMessages";

/** Without `allow-same-origin`, nothing in the frame can reach the site or its storage. */
export const FRAME_SANDBOX = "allow-scripts";

export interface StartedFrame {
  element: HTMLIFrameElement;
  /** It has said so already, and will not again. */
  isReady: boolean;
  /** What it was sent while it waited. */
  fonts: FrameFont[];
}

let spare: StartedFrame | undefined;
let hidden: ShadowRoot | undefined;
let fonts: FrameFont[] = [];

function startFrame(parent: ParentNode, html: string): StartedFrame {
  const element = document.createElement("iframe");
  element.setAttribute("sandbox", FRAME_SANDBOX);
  element.srcdoc = html;
  parent.append(element);
  return { element, isReady: false, fonts: [] };
}

function hiddenPlace(): ShadowRoot {
  const holder = document.createElement("div");
  holder.hidden = true;
  document.body.append(holder);
  addEventListener("message", ({ source, data }: MessageEvent<FrameEvent>) => {
    const frame = spare?.element.contentWindow;
    if (!spare || !frame || source !== frame || data.type !== "ready") return;
    Object.assign(spare, { isReady: true, fonts });
    for (const font of fonts) frame.postMessage({ type: "font", font } satisfies FrameCommand, "*");
  });
  return holder.attachShadow({ mode: "closed" });
}

/** A sandboxed frame needs a process of its own, and is slow to start. So one waits, unseen. */
export function keepFrameWaiting(html: string): void {
  spare ??= startFrame((hidden ??= hiddenPlace()), html);
}

export async function startFrameAhead(
  html: string,
  readFonts: () => Promise<FrameFont[]>,
): Promise<void> {
  fonts = await readFonts();
  keepFrameWaiting(html);
}

/** The waiting frame, where the browser can move one without loading it again, or else a new one. */
export function frameIn(parent: HTMLElement, html: string): StartedFrame {
  const taken = spare;
  if (taken?.element.srcdoc !== html || !("moveBefore" in parent)) return startFrame(parent, html);
  spare = undefined;
  parent.moveBefore(taken.element, null);
  return taken;
}

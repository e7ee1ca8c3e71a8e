import type { FrameCommand, FrameEvent } from "@ggr/domain/reader/frameMessages";
import {
  type ReactElement,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from "react";
import { flushSync } from "react-dom";
import { continuePage } from "./firstPage.web";
import type { PageFrameProps } from "./pageFrameProps";
import { frameIn, keepFrameWaiting, type StartedFrame } from "./startFrameAhead.web";

export const FRAME_FILL = {
  position: "absolute",
  width: "100%",
  height: "100%",
  border: 0,
} as const;

export function PageFrame({ ref, html, label, onEvent }: PageFrameProps): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const frame = useRef<StartedFrame>(null);
  useImperativeHandle(
    ref,
    () => ({
      send(command) {
        const post = (each: FrameCommand): void =>
          frame.current?.element.contentWindow?.postMessage(each, "*");
        const file = command.type === "font" && command.font.source;
        if (frame.current?.fonts.some(({ source }) => source === file)) return;
        const first = command.type === "show" && continuePage();
        if (!first) return post(command);
        const { fonts, anchor = command.target.anchor } = first;
        for (const font of fonts) post({ type: "font", font });
        post({ ...command, target: { ...command.target, anchor } });
      },
      focus: () => frame.current?.element.contentWindow?.focus(),
    }),
    [],
  );

  const hear = useEffectEvent(onEvent);
  useLayoutEffect(() => {
    const { element, isReady } = (frame.current = frameIn(holder.current!, html));
    Object.assign(element.style, FRAME_FILL);
    function listener({ source, data }: MessageEvent<FrameEvent>): void {
      // As React treats a click: drawn before the next one, so that quick turns all count.
      if (source && source === element.contentWindow) flushSync(() => hear(data));
    }
    window.addEventListener("message", listener);
    if (isReady) hear({ type: "ready" });
    return () => {
      window.removeEventListener("message", listener);
      keepFrameWaiting(html);
      element.remove();
    };
  }, [html]);
  useLayoutEffect(() => frame.current?.element.setAttribute("title", label), [html, label]);

  return <div ref={holder} style={FRAME_FILL} />;
}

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

/** Without `allow-same-origin`, nothing in the frame can reach the site or its storage. */
export const FRAME_SANDBOX = "allow-scripts";
export const FRAME_FILL = {
  position: "absolute",
  width: "100%",
  height: "100%",
  border: 0,
} as const;

export function PageFrame({ ref, html, label, onEvent }: PageFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      send(command) {
        const post = (each: FrameCommand): void =>
          frame.current?.contentWindow?.postMessage(each, "*");
        const first = command.type === "show" && continuePage();
        if (!first) return post(command);
        const { fonts, anchor = command.target.anchor } = first;
        for (const font of fonts) post({ type: "font", font });
        post({ ...command, target: { ...command.target, anchor } });
      },
      focus: () => frame.current?.contentWindow?.focus(),
    }),
    [],
  );

  const hear = useEffectEvent(({ source, data }: MessageEvent<FrameEvent>) => {
    if (!source || source !== frame.current?.contentWindow) return;
    // As React treats a click: drawn before the next one, so that quick turns all count.
    flushSync(() => onEvent(data));
  });
  useLayoutEffect(() => {
    const listener = (message: MessageEvent<FrameEvent>): void => hear(message);
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  return (
    <iframe ref={frame} title={label} sandbox={FRAME_SANDBOX} srcDoc={html} style={FRAME_FILL} />
  );
}

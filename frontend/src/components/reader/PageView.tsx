import type {
  FrameEvent,
  FramePage,
  FrameSteps,
  PageTarget,
} from "@ggr/domain/reader/frameMessages";
import {
  type ReactElement,
  type RefObject,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { online$ } from "../../data/api/connection";
import { PageFrame } from "../../platform/PageFrame";
import type { PageFrameHandle } from "../../platform/pageFrameProps";
import type { Paper } from "../../theme/papers";
import { PictureViewer } from "../shared/PictureViewer";
import { PAGE_DOCUMENT } from "./pageDocument";
import { type Send, useFrameLook } from "./useFrameLook";
import { useFrameTicks } from "./useFrameTicks";

interface Props {
  /** While there is none, the frame is bare paper. */
  page: FramePage | undefined;
  paper: Paper;
  /** A new number shows the page afresh, at `target`. */
  visit: number;
  target: () => PageTarget;
  onEvent: (event: FrameEvent) => void;
  /** Pages to have ready. Only a view that has them can be turned. */
  neighbours?: FramePage[];
  frameRef?: RefObject<PageFrameHandle | null>;
  steps?: FrameSteps;
  /** The paragraphs whose wording is not among these are marked as new. */
  former?: string[];
  /** Has the frame say which marker is being read. */
  watchesMarkers?: boolean;
}

const NO_PAGES: FramePage[] = [];

/** Draws pages on a paper, and opens their pictures at full screen. */
export function PageView({
  page,
  paper,
  visit,
  target,
  onEvent,
  neighbours,
  frameRef,
  steps,
  former,
  watchesMarkers = false,
}: Props): ReactElement {
  const { t } = useTranslation("reader");
  const ownRef = useRef<PageFrameHandle>(null);
  const frame = frameRef ?? ownRef;
  const [send, setSend] = useState<Send | null>(null);
  const [picture, setPicture] = useState<{ source: string | Blob; alt: string } | null>(null);
  useFrameLook(send, paper, !!neighbours);

  const foundNow = useFrameTicks(send, page, steps);

  const show = useEffectEvent(() => {
    if (!page) return send?.({ type: "clear" });
    send?.({ type: "show", visit, page, target: target(), found: foundNow(), steps });
  });
  useLayoutEffect(() => void show(), [send, page?.key, visit]);
  useEffect(() => send?.({ type: "watchMarkers", on: watchesMarkers }), [send, watchesMarkers]);
  useEffect(() => steps && send?.({ type: "steps", steps }), [send, steps]);
  useEffect(() => send?.({ type: "changes", former: former ?? null }), [send, page?.key, former]);
  useEffect(
    () => send?.({ type: "prepare", pages: neighbours ?? NO_PAGES }),
    [send, neighbours, page?.key, visit],
  );

  useEffect(
    () => online$.onChange(({ value: online }) => online && send?.({ type: "reconnected" })),
    [send],
  );

  function hear(event: FrameEvent): void {
    if (event.type === "ready") setSend((): Send => (command) => frame.current?.send(command));
    if (event.type === "picture") {
      const source = page?.images[event.url];
      if (source) setPicture({ source, alt: event.alt });
    }
    onEvent(event);
  }

  return (
    <View style={[styles.fill, { backgroundColor: paper.ground }]}>
      <PageFrame
        ref={frame}
        html={PAGE_DOCUMENT}
        label={page?.title || t("frame")}
        onEvent={hear}
      />
      {picture && <PictureViewer {...picture} onClose={() => setPicture(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

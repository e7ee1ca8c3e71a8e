import type { FrameCommand, FrameFont } from "@ggr/domain/reader/frameMessages";
import { useEffect, useLayoutEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../data/api/connection";
import { prefs } from "../../data/prefs/prefs";
import { readFont } from "../../platform/readFont";
import { pageVariables } from "../../theme/pageCss";
import { PAPERS } from "../../theme/papers";
import { TYPEFACES } from "../../theme/typefaces";

/** Reaches one life of a frame: a frame that starts over gets a new one. */
export type Send = (command: FrameCommand) => void;

const fontFiles = new Map<number, Promise<FrameFont["source"]>>();

function fontFile(asset: number): Promise<FrameFont["source"]> {
  let file = fontFiles.get(asset);
  if (!file) {
    fontFiles.set(asset, (file = readFont(asset)));
    file.catch(() => fontFiles.delete(asset));
  }
  return file;
}

/** Keeps a frame's paper, text size and typeface as the preferences have them. */
export function useFrameLook(send: Send | null, turns: boolean): void {
  const { t } = useTranslation("reader");
  const { paper, typeface, textSize, navMode } = prefs.useValue();
  const online = useOnline();

  useLayoutEffect(() => {
    send?.({
      type: "look",
      variables: pageVariables(PAPERS[paper], TYPEFACES[typeface], textSize),
      turnBy: turns ? navMode : "none",
      words: t("inPage", { returnObjects: true }),
    });
  }, [send, paper, typeface, textSize, navMode, turns, t]);

  const frame = useMemo(() => ({ send, hasFonts: new Set<number>() }), [send]);
  useEffect(() => {
    for (const { asset, ...face } of TYPEFACES[typeface].files) {
      fontFile(asset).then(
        (source) => {
          if (frame.hasFonts.has(asset)) return;
          frame.hasFonts.add(asset);
          frame.send?.({ type: "font", font: { ...face, source } });
        },
        // The system's face stands in, and the website tries again when it is back online.
        () => {},
      );
    }
  }, [frame, typeface, online]);
}

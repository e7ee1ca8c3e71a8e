import type { FrameCommand, FrameFont } from "@ggr/domain/reader/frameMessages";
import { useLayoutEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../data/api/connection";
import { prefs } from "../../data/prefs/prefs";
import { readFont } from "../../platform/readFont";
import { pageVariables } from "../../theme/pageCss";
import type { Paper } from "../../theme/papers";
import { TYPEFACES } from "../../theme/typefaces";

/** Reaches one life of a frame: a frame that starts over gets a new one. */
export type Send = (command: FrameCommand) => void;

type FontFile = FrameFont["source"];

const fontFiles = new Map<number, FontFile | Promise<FontFile | undefined>>();

/** At once when it can, so that a page is not laid out in another face first. */
function fontFile(asset: number): FontFile | Promise<FontFile | undefined> {
  const file =
    fontFiles.get(asset) ??
    readFont(asset).then(
      (read) => (fontFiles.set(asset, read), read),
      // The system's face stands in, and the website tries again when it is back online.
      () => void fontFiles.delete(asset),
    );
  fontFiles.set(asset, file);
  return file;
}

/** Those of the preferred typeface that can be read. */
export async function readPageFonts(): Promise<FrameFont[]> {
  const fonts: FrameFont[] = [];
  for (const { asset, ...face } of TYPEFACES[prefs.get().typeface].files) {
    const source = await fontFile(asset);
    if (source) fonts.push({ ...face, source });
  }
  return fonts;
}

export function useLookCommand(paper: Paper, turns: boolean): FrameCommand {
  const { t } = useTranslation("reader");
  const { typeface, textSize, navMode } = prefs.useValue();
  return useMemo(
    () => ({
      type: "look",
      variables: pageVariables(paper, TYPEFACES[typeface], textSize),
      turnBy: turns ? navMode : "none",
      words: t("inPage", { returnObjects: true }),
    }),
    [paper, typeface, textSize, navMode, turns, t],
  );
}

/** Keeps a frame on its paper, in the text size and typeface of the preferences. */
export function useFrameLook(send: Send | null, paper: Paper, turns: boolean): void {
  const { typeface } = prefs.useValue();
  const online = useOnline();
  const look = useLookCommand(paper, turns);
  useLayoutEffect(() => send?.(look), [send, look]);

  const frame = useMemo(() => ({ send, hasFonts: new Set<number>() }), [send]);
  useLayoutEffect(() => {
    for (const { asset, ...face } of TYPEFACES[typeface].files) {
      const take = (source: FontFile | undefined): void => {
        if (!source || frame.hasFonts.has(asset)) return;
        frame.hasFonts.add(asset);
        frame.send?.({ type: "font", font: { ...face, source } });
      };
      const file = fontFile(asset);
      if (typeof file === "object" && "then" in file) void file.then(take);
      else take(file);
    }
  }, [frame, typeface, online]);
}

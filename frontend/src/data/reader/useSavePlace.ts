import type { ReadingPosition } from "@ggr/domain/progress/record";
import debounce from "lodash.debounce";
import { useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { progress } from "../progress/progress";

/** While a page scrolls, its place is written no more often than this. */
const SCROLL_SAVES = { waitMs: 150, maxWaitMs: 1000 };

type SavePlace = (position: ReadingPosition, when: "now" | "soon") => void;

function write(guideId: string, position: ReadingPosition): void {
  const saved = progress().get("position", guideId);
  // An unmoved place keeps its time, or opening the guide here would undo reading done elsewhere.
  const unmoved = saved?.pageId === position.pageId && saved.anchor === position.anchor;
  if (unmoved && (saved.neighbourIds.length > 0 || position.neighbourIds.length === 0)) return;
  void progress().set("position", guideId, position);
}

export function useSavePlace(guideId: string): SavePlace {
  const writeSoon = useMemo(
    () => debounce(write, SCROLL_SAVES.waitMs, { maxWait: SCROLL_SAVES.maxWaitMs }),
    [],
  );
  useEffect(() => {
    const leaving = AppState.addEventListener("change", () => writeSoon.flush());
    return () => {
      leaving.remove();
      writeSoon.flush();
    };
  }, [writeSoon]);

  return (position, when) => {
    writeSoon(guideId, position);
    if (when === "now") writeSoon.flush();
  };
}

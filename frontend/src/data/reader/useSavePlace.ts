import type { ReadingPosition } from "@ggr/domain/progress/record";
import debounce from "lodash.debounce";
import { useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { progress } from "../progress/progress";

/** While a page scrolls, its place is written no more often than this. */
const SCROLL_SAVES = { waitMs: 150, maxWaitMs: 1000 };

/** Pass the page's revision on arriving at it: that saves at once, and marks it read. */
type SavePlace = (position: ReadingPosition, revision?: string) => void;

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

  return (position, revision) => {
    writeSoon(guideId, position);
    if (revision === undefined) return;
    writeSoon.flush();
    const book = progress();
    if (book.get("read", position.pageId) !== revision) {
      void book.set("read", position.pageId, revision);
    }
  };
}

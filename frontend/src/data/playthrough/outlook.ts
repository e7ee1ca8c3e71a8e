import type { Errand, Missable } from "@ggr/domain/content/playthrough";
import type { PageEntry } from "@ggr/domain/content/page";
import {
  type Deadline,
  fromPage,
  leftBehind,
  missablesAhead,
  openErrands,
  type Standing,
} from "@ggr/domain/playthrough/errands";
import { useMemo } from "react";
import { useReadingPosition } from "../guides/reading";
import { progress } from "../progress/progress";
import { useProgress } from "../progress/useProgress";
import { useStanding } from "./steps";

/** What is open in a guide, seen from the page being read. */
export interface Outlook {
  pages: Standing["pages"];
  /** The number of the page being read; 0 before the first. */
  order: number;
  ahead: Deadline[];
  behind: Errand[];
  /** Every open step and find, the nearest first. */
  upcoming: Errand[];
  /** By tick id, the pages that lost the missables which the player has read past. */
  lostBy: ReadonlyMap<string, PageEntry>;
}

export function useOutlook(gameId: string): Outlook {
  const standing = useStanding(gameId);
  const { pageId, order = 0 } = useReadingPosition(gameId) ?? {};
  const readings = useProgress(
    (book) => book.within("read", gameId).size + book.within("spot", gameId).size,
  );
  return useMemo(() => {
    const { pages, playthrough } = standing;
    const open = openErrands(standing);
    const [read, spots] = [progress().within("read", gameId), progress().within("spot", gameId)];
    const wasRead = (id: string): boolean => read.has(id) || spots.has(id);
    const passed = ({ tickId, lostByPageId }: Missable): [string, PageEntry][] => {
      const page = pages.get(lostByPageId ?? "");
      return page && page.order < order ? [[tickId, page]] : [];
    };
    return {
      pages,
      order,
      ahead: missablesAhead(order, standing),
      behind: readings > 0 ? leftBehind(open, wasRead, pageId) : [],
      upcoming: fromPage(order, open, standing),
      lostBy: new Map(playthrough.missables.flatMap(passed)),
    };
  }, [gameId, standing, pageId, order, readings]);
}

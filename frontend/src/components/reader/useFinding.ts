import type { FrameEvent, PageTarget } from "@ggr/domain/reader/frameMessages";
import { type RefObject, useState } from "react";
import type { Reading } from "../../data/reader/useReading";
import type { PageFrameHandle } from "../../platform/pageFrameProps";

type Matches = Extract<FrameEvent, { type: "matches" }>;
type At = NonNullable<PageTarget["find"]>["at"];

/** A search whose matches are marked on the open page. */
export interface Finding {
  query: string;
  /** Which of the result pages is open, from 0, and how many there are. */
  hit: number;
  hits: number;
  /** Null until the frame has counted. */
  match: Matches | null;
  step(by: 1 | -1): void;
  close(): void;
}

export interface Finder {
  finding: Finding | null;
  start(query: string, pageIds: string[], pageId: string): void;
  noteMatches(matches: Matches): void;
}

export function useFinding(
  { visit, sitting }: Reading,
  frame: RefObject<PageFrameHandle | null>,
): Finder {
  const [listed, setPageIds] = useState<string[] | null>(null);
  // A search that came in the address has only the page that it opened.
  const pageIds = listed ?? [visit.pageId ?? ""];
  const [matches, noteMatches] = useState<Matches | null>(null);
  const query = visit.target.find?.query;
  const hit = pageIds.indexOf(visit.pageId ?? "");
  const match = matches?.visit === visit.serial ? matches : null;
  const active = query !== undefined && hit >= 0;

  const open = (pageId: string, words: string, at: At): void =>
    sitting.move({ type: "lookUp", pageId, target: { find: { query: words, at } } });

  const finding: Finding | null = !active
    ? null
    : {
        query,
        hit,
        hits: pageIds.length,
        match,
        step(by) {
          const index = (match?.index ?? 0) + by;
          if (match && index >= 0 && index < match.count) {
            noteMatches({ ...match, index });
            return frame.current?.send({ type: "match", index });
          }
          const pageId = pageIds.at((hit + by) % pageIds.length);
          if (pageId) open(pageId, query, by > 0 ? "first" : "last");
        },
        close() {
          setPageIds([]);
          frame.current?.send({ type: "unmark" });
        },
      };

  return {
    finding,
    noteMatches,
    start(words, ids, pageId) {
      setPageIds(ids);
      open(pageId, words, "best");
    },
  };
}

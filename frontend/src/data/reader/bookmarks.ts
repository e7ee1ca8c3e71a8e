import type { PageEntry } from "@ggr/domain/content/page";
import type { ReadingPosition } from "@ggr/domain/progress/record";
import { namesParagraph } from "@ggr/domain/reader/anchor";
import { mayHaveMoved } from "@ggr/domain/reader/place";
import { useQueries } from "@tanstack/react-query";
import { useMemo } from "react";
import { progress } from "../progress/progress";
import { useProgress } from "../progress/useProgress";
import { useContents } from "./contents";
import { usePageSource } from "./usePageSource";

/** A bookmark in today's contents. */
export interface Bookmark {
  page: PageEntry;
  /** Where in the page it leads. Empty for the top. */
  anchor: string;
  /** The pages that it was set on. There are several where pages have been joined. */
  storedUnder: string[];
}

export function addBookmark({ id, order, revision }: PageEntry, anchor: string): void {
  void progress().set("bookmark", id, namesParagraph(anchor) ? { anchor, order, revision } : true);
}

/** Gives the way to undo it. */
export function removeBookmark({ storedUnder }: Bookmark): () => void {
  const book = progress();
  const undone = storedUnder.flatMap((id) =>
    book.changes("bookmark", [id], book.get("bookmark", id) ?? null),
  );
  void book.set("bookmark", storedUnder, null);
  return () => void book.store.set(undone);
}

function storedPlaces(guideId: string): ReadingPosition[] {
  return Array.from(progress().within("bookmark", guideId), ([pageId, mark]) => {
    const { anchor = "", order, revision } = mark === true ? {} : mark;
    return { pageId, anchor, revision, order: Number(order) || 1, title: "", neighbourIds: [] };
  });
}

/**
 * By page id, in reading order. Each is on the page that has its paragraph now, and nothing stored
 * changes: the bookmark of a page that is gone shows again if it returns.
 */
export function useBookmarks(guideId: string): ReadonlyMap<string, Bookmark> {
  // As text, so that other progress draws nothing again.
  const stored = useProgress(() => JSON.stringify(storedPlaces(guideId)));
  const places = useMemo(() => JSON.parse(stored) as ReadingPosition[], [stored]);
  const contents = useContents(guideId, places.length > 0).data;
  const pages = useMemo(() => new Map(contents?.map((page) => [page.id, page])), [contents]);
  const source = usePageSource(guideId);
  const foundOn = useQueries({
    queries: places.map((place) => {
      const page = pages.get(place.pageId);
      const enabled = !!contents && namesParagraph(place.anchor) && mayHaveMoved(place, page);
      return { ...source.find(place, page?.revision), enabled };
    }),
    combine: (answers) => answers.map(({ data }) => data?.pageId),
  });

  return useMemo(() => {
    const bookmarks = new Map<string, Bookmark>();
    places.forEach(({ pageId, anchor }, at) => {
      const page = pages.get(foundOn[at] ?? pageId);
      if (!page) return;
      const other = bookmarks.get(page.id);
      bookmarks.set(page.id, {
        page,
        anchor: other && pageId !== page.id ? other.anchor : anchor,
        storedUnder: [...(other?.storedUnder ?? []), pageId],
      });
    });
    return new Map([...bookmarks].sort(([, a], [, b]) => a.page.order - b.page.order));
  }, [places, pages, foundOn]);
}

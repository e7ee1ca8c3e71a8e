import type { PageEntry } from "@ggr/domain/content/page";
import { namesParagraph } from "@ggr/domain/reader/anchor";
import { useMemo } from "react";
import { progress } from "../progress/progress";
import { useProgress, useProgressVersion } from "../progress/useProgress";

export function useIsBookmarked(pageId: string | undefined): boolean {
  return useProgress((book) => !!pageId && !!book.get("bookmark", pageId));
}

/** `anchor` is the place in the page to keep; null removes the bookmark. */
export function setBookmark(pageId: string, anchor: string | null): void {
  const mark = anchor === null ? null : namesParagraph(anchor) ? { anchor } : true;
  void progress().set("bookmark", pageId, mark);
}

/** Where in its page a bookmark leads. Empty for the top. */
export function bookmarkedAnchor(pageId: string): string {
  const mark = progress().get("bookmark", pageId);
  return typeof mark === "object" ? mark.anchor : "";
}

/** In reading order. The bookmark of a page that is gone stays stored, and shows if it returns. */
export function useBookmarkedPages(contents: readonly PageEntry[]): PageEntry[] {
  const version = useProgressVersion();
  return useMemo(
    () => (void version, contents.filter(({ id }) => progress().get("bookmark", id))),
    [contents, version],
  );
}

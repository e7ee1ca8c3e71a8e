import type { PageEntry } from "@ggr/domain/content/page";
import { useMemo } from "react";
import { progress } from "../progress/progress";
import { useProgress, useProgressVersion } from "../progress/useProgress";

export function useIsBookmarked(pageId: string | undefined): boolean {
  return useProgress((book) => !!pageId && !!book.get("bookmark", pageId));
}

export function setBookmark(pageId: string, marked: boolean): void {
  void progress().set("bookmark", pageId, marked || null);
}

/** In reading order. The bookmark of a page that is gone stays stored, and shows if it returns. */
export function useBookmarkedPages(contents: readonly PageEntry[]): PageEntry[] {
  const version = useProgressVersion();
  return useMemo(
    () => (void version, contents.filter(({ id }) => progress().get("bookmark", id))),
    [contents, version],
  );
}

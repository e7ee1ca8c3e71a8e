import { markerIdsIn } from "@ggr/domain/reader/links";
import { useMemo } from "react";
import { usePage } from "./pages";

/** The markers that a page links to. Read from the page itself, so any edition has them. */
export function usePageMarkers(guideId: string, pageId: string | undefined): string[] {
  const html = usePage(guideId, pageId).data?.html;
  return useMemo(() => markerIdsIn(html ?? ""), [html]);
}

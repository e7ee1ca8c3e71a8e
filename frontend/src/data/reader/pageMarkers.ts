import { markerIdsIn } from "@ggr/domain/reader/links";
import { withoutSpoilers } from "@ggr/domain/site/publicPage";
import { useMemo } from "react";
import { usePage } from "./pages";

/** The markers that a page links to outside its spoilers. Read from the page itself, so any edition has them. */
export function usePageMarkers(guideId: string, pageId: string | undefined): string[] {
  const html = usePage(guideId, pageId).data?.html;
  return useMemo(() => markerIdsIn(withoutSpoilers(html ?? "")), [html]);
}

import type { Page } from "@ggr/domain/content/page";
import type { ReadingPosition } from "@ggr/domain/progress/record";
import type { FoundPlace } from "@ggr/domain/reader/findPlace";
import type { Opening, Visit } from "@ggr/domain/reader/journey";
import { mayHaveMoved, nearestPage } from "@ggr/domain/reader/place";
import i18next from "i18next";
import { useEffect, useEffectEvent, useState } from "react";
import { queryClient } from "../api/queryClient";
import { showNotice } from "../notices";
import { useContents } from "./contents";
import type { Sitting } from "./sitting";
import { usePageSource } from "./usePageSource";

interface Shown {
  opening: Opening;
  visit: Visit;
  page: Page | undefined;
  /** The guide no longer has the page. */
  missing: boolean;
}

/**
 * Keeps the reader on its paragraph when a new edition has put that on another page, and leads from
 * a page that is gone to the nearest. It writes nothing. True when there is nowhere to lead.
 */
export function useFollowParagraph(guideId: string, sitting: Sitting, shown: Shown): boolean {
  const { opening, visit, page, missing } = shown;
  const source = usePageSource(guideId);
  const { refetch: reloadContents, data: contents } = useContents(guideId);
  const [stranded, setStranded] = useState(-1);
  const [addressed] = useState(!opening.peek);

  const find = (place: ReadingPosition, revision?: string): Promise<FoundPlace | undefined> =>
    queryClient.fetchQuery(source.find(place, revision)).catch(() => undefined);
  const follow = (pageId: string, anchor: string, lookingUp = visit.lookingUp): void =>
    sitting.move({ type: "follow", pageId, target: { anchor }, lookingUp });

  const check = useEffectEvent(async (isCurrent: () => boolean) => {
    const { here, saved } = sitting;
    const undisturbed = (): boolean => isCurrent() && sitting.here?.anchor === here?.anchor;
    if (missing) {
      const [{ data: pages = [] }, found] = await Promise.all([
        reloadContents(),
        here && find(here),
      ]);
      if (!isCurrent()) return;
      if (found?.pageId && found.pageId !== visit.pageId) return follow(found.pageId, found.anchor);
      const nearest = here
        ? nearestPage(pages, here)
        : saved
          ? nearestPage(pages, saved)
          : pages[0];
      if (!nearest || nearest.id === visit.pageId) return setStranded(visit.serial);
      const resumes = nearest.id === saved?.pageId;
      follow(nearest.id, resumes ? saved.anchor : "", visit.lookingUp && !resumes);
      const message = here ? i18next.t("reader:goneNamed", { ...here }) : i18next.t("reader:gone");
      showNotice({ message });
    } else if (page && here && mayHaveMoved(here, page)) {
      const found = await find(here, page.revision);
      if (found?.pageId && found.pageId !== page.id && undisturbed()) {
        follow(found.pageId, found.anchor);
      }
    } else if (page && contents && saved && addressed && visit.serial === 0 && visit.lookingUp) {
      // A reload asks for the page that the paragraph went to, which is not yet the saved one.
      const listed = contents.find(({ id }) => id === saved.pageId);
      const found = mayHaveMoved(saved, listed) && (await find(saved, listed?.revision));
      if (found && found.pageId === page.id && undisturbed()) follow(page.id, found.anchor, false);
    }
  });
  const listed = !!contents;
  useEffect(() => {
    let current = true;
    void check(() => current);
    return () => void (current = false);
  }, [visit.serial, page?.revision, missing, listed]);

  return stranded === visit.serial;
}

import type { PageEntry } from "@ggr/domain/content/page";
import type { PageTarget } from "@ggr/domain/reader/frameMessages";
import {
  type Arrival,
  type Journey,
  type Move,
  startJourney,
  travel,
  type Visit,
} from "@ggr/domain/reader/journey";
import { nearestPage, positionAt } from "@ggr/domain/reader/place";
import { countsAsRead, readState } from "@ggr/domain/reader/readState";
import i18next from "i18next";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { isGone } from "../api/client";
import { showNotice } from "../notices";
import { progress } from "../progress/progress";
import { afterThePage } from "./afterThePage";
import { useContents } from "./contents";
import { usePage } from "./pages";
import type { ReadyPage } from "./pageSource";
import { useSavePlace } from "./useSavePlace";

/** Someone still scrolling a page this long after peeking at it is reading it. */
const PEEK_LASTS_MS = 90_000;
const NO_PAGES: PageEntry[] = [];

export interface Opening {
  pageId?: string;
  peek: boolean;
  /** Ignores the saved paragraph. */
  top: boolean;
}

export interface Reading {
  visit: Visit;
  contents: PageEntry[];
  /** The open page's line of the contents, known before its body is. */
  entry: PageEntry | undefined;
  /** Its place in `contents`, or -1. */
  index: number;
  page: ReadyPage | undefined;
  /** Pages that the next move may need. */
  neighbours: ReadyPage[];
  /** Why there is no page to show. */
  failure: Error | "empty" | null;
  retry(): void;
  /** The page that `back` leads to. */
  origin: PageEntry | undefined;
  move(move: Move): void;
  /** Gives the page that it turns to; none at either end of the guide. */
  turn(by: 1 | -1): PageEntry | undefined;
  /** Where to open the page now: where the player has got to, should it be drawn again. */
  target(): PageTarget;
  notePlace(visit: number, anchor: string, byHand: boolean): void;
}

export function arrivalAt(guideId: string, opening: Opening): Arrival {
  const saved = progress().get("position", guideId);
  const pageId = opening.pageId ?? saved?.pageId;
  const resumes = saved && saved.pageId === pageId && !opening.top;
  return {
    pageId,
    target: resumes ? { anchor: saved.anchor } : {},
    mode: opening.peek ? "peeking" : "reading",
  };
}

/** One sitting with a guide: which page is open, how to move, and where Continue reading is. */
export function useReading(guideId: string, opening: Opening): Reading {
  const [journey, setJourney] = useState<Journey>(() =>
    startJourney(arrivalAt(guideId, opening), progress().get("position", guideId)),
  );
  const { visit, origins } = journey;
  const contentsQuery = useContents(guideId);
  const contents = contentsQuery.data ?? NO_PAGES;
  const pageId = visit.pageId ?? contents[0]?.id;
  const index = useMemo(() => contents.findIndex(({ id }) => id === pageId), [contents, pageId]);
  const origin = contents.find(({ id }) => id === origins.at(-1)?.pageId);

  const pageQuery = usePage(guideId, pageId);
  const missing =
    isGone(pageQuery.error) || (!!pageQuery.data && pageQuery.data.guideId !== guideId);
  const page = missing ? undefined : pageQuery.data;
  const entry = contents[index] ?? page;
  const next = usePage(guideId, index < 0 ? undefined : contents[index + 1]?.id).data;
  const previous = usePage(guideId, contents[index - 1]?.id).data;
  const returnTo = usePage(guideId, origin?.id).data;
  const neighbours = useMemo(
    () => [next, previous, returnTo].filter((one) => one !== undefined),
    [next, previous, returnTo],
  );

  const scrolled = useRef<{ serial: number; anchor: string } | null>(null);
  const scrolledTo = (): string | undefined =>
    scrolled.current?.serial === visit.serial ? scrolled.current.anchor : undefined;
  const anchorNow = (): string => scrolledTo() ?? visit.target.anchor ?? "";
  const savePlace = useSavePlace(guideId);

  function move(step: Move): void {
    const here = entry ? { pageId: entry.id, anchor: anchorNow(), mode: visit.mode } : null;
    setJourney((current) => travel(current, step, here));
  }

  const arrivedAt = useRef(0);
  const arrive = useEffectEvent(() => {
    arrivedAt.current = Date.now();
    if (!page) return;
    if (visit.mode === "reading") savePlace(positionAt(contents, page, anchorNow()), "now");
    if (countsAsRead(visit, readState(page, progress().within("read", guideId)))) {
      void progress().set("read", page.id, page.revision);
    }
  });
  useEffect(() => afterThePage(() => arrive()), [page, visit, contents]);

  // After a publish, the contents and the page disagree until both have been read again.
  const { refetch: reloadContents } = contentsQuery;
  const { refetch: reloadPage } = pageQuery;
  const listed = contents[index]?.revision;
  const disagreement =
    page && contents !== NO_PAGES && listed !== page.revision && `${listed} ${page.revision}`;
  useEffect(() => {
    if (disagreement) void Promise.all([reloadContents(), reloadPage()]);
  }, [disagreement, reloadContents, reloadPage]);

  const [stranded, setStranded] = useState(-1);
  const leaveMissingPage = useEffectEvent((pages: PageEntry[]) => {
    const saved = progress().get("position", guideId);
    const gone = saved?.pageId === pageId ? saved : entry && positionAt(contents, entry, "");
    const resumed = pages.find(({ id }) => id === saved?.pageId);
    const nearest = gone ? nearestPage(pages, gone) : (resumed ?? pages[0]);
    if (!nearest || nearest.id === pageId) return setStranded(visit.serial);
    const target = nearest === resumed ? { anchor: saved?.anchor } : {};
    const mode = visit.mode === "peeking" ? "peeking" : "waiting";
    move({ type: "replace", pageId: nearest.id, target, mode });
    showNotice({
      message: gone
        ? i18next.t("reader:goneNamed", { title: gone.title })
        : i18next.t("reader:gone"),
    });
  });
  useEffect(() => {
    if (!missing) return;
    let current = true;
    void reloadContents().then(({ data }) => current && leaveMissingPage(data ?? NO_PAGES));
    return () => void (current = false);
  }, [missing, visit.serial, reloadContents]);

  function failure(): Reading["failure"] {
    if (page) return null;
    if (isGone(contentsQuery.error)) return contentsQuery.error;
    if (contentsQuery.data?.length === 0) return "empty";
    if (missing && stranded !== visit.serial) return null;
    return pageId ? pageQuery.error : contentsQuery.error;
  }

  return {
    visit,
    contents,
    entry,
    index,
    page,
    neighbours,
    origin,
    failure: failure(),
    retry: () => void Promise.all([reloadContents(), pageId && reloadPage()]),
    move,
    turn(by) {
      const to = index < 0 ? undefined : contents[index + by];
      if (to) move({ type: "turn", pageId: to.id, by });
      return to;
    },
    target: () => ({ ...visit.target, anchor: scrolledTo() ?? visit.target.anchor }),
    notePlace(serial, anchor, byHand) {
      if (serial !== visit.serial || !page) return;
      scrolled.current = { serial, anchor };
      if (visit.mode === "reading") return savePlace(positionAt(contents, page, anchor), "soon");
      const lingers = Date.now() - arrivedAt.current > PEEK_LASTS_MS;
      if (byHand && (visit.mode === "waiting" || lingers)) move({ type: "settle" });
    },
  };
}

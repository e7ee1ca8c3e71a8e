import type { PageEntry } from "@ggr/domain/content/page";
import type { FrameEvent, PageTarget } from "@ggr/domain/reader/frameMessages";
import { observable } from "@legendapp/state";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
// These two are slow to start, and so start when the screen is preloaded, not when it opens.
import "react-native-gesture-handler";
import "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Glance, type GlanceHandle, type Named } from "../../components/glance/Glance";
import { ChangesStrip } from "../../components/reader/ChangesStrip";
import { ContentsPanel, ContentsSheet } from "../../components/reader/Contents";
import { FindStrip } from "../../components/reader/FindStrip";
import { MapSide } from "../../components/reader/MapSide";
import { PAGE_DOCUMENT } from "../../components/reader/pageDocument";
import { PlaceStrip } from "../../components/reader/PlaceStrip";
import { PreferencesForm } from "../../components/reader/PreferencesForm";
import { ReaderBar } from "../../components/reader/ReaderBar";
import { ReaderFooter } from "../../components/reader/ReaderFooter";
import { isPlainText, ReadingPage } from "../../components/reader/ReadingPage";
import { SearchSheet } from "../../components/reader/SearchSheet";
import { StepsSheet } from "../../components/reader/StepsSheet";
import { useFinding } from "../../components/reader/useFinding";
import { readPageFonts } from "../../components/reader/useFrameLook";
import { usePageMap } from "../../components/reader/usePageMap";
import { usePageTurn } from "../../components/reader/usePageTurn";
import { usePaper } from "../../components/reader/usePaper";
import { WhileReading } from "../../components/reader/WhileReading";
import { BehindSheets } from "../../components/shared/BehindSheets";
import { Pane } from "../../components/shared/Pane";
import { Sheet } from "../../components/shared/Sheet";
import { StatusBanners } from "../../components/shared/StatusBanners";
import { useGuide } from "../../data/guides/guide";
import { showNotice } from "../../data/notices";
import { usePageChanges } from "../../data/reader/pageChanges";
import type { RouteProps } from "../../navigation/screenTable";
import { announce } from "../../platform/announce";
import type { PageFrameHandle } from "../../platform/pageFrameProps";
import { startFrameAhead } from "../../platform/startFrameAhead";
import { useReaderKeys } from "../../platform/useReaderKeys";
import { useAddressedReading } from "./useAddressedReading";

type SheetName = "contents" | "search" | "preferences" | "steps";

export function warmUp(): void {
  void startFrameAhead(PAGE_DOCUMENT, readPageFonts);
}

export default function ReaderScreen({ route }: RouteProps<"Reader">): ReactElement {
  return <Reader key={route.params.id} route={route} />;
}

function Reader({ route: { params } }: RouteProps<"Reader">): ReactElement {
  const { t } = useTranslation("reader");
  const reading = useAddressedReading(params);
  const { sitting, visit, contents, entry, index, page } = reading;
  const guideTitle = useGuide(params.id).data?.title;
  const paper = usePaper();
  const { left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const pageMap = usePageMap(reading);
  const { panels, mapId } = pageMap;

  const glance = useRef<GlanceHandle>(null);
  const frame = useRef<PageFrameHandle>(null);
  const lastQuery = useRef(params.find ?? "");
  const [scrubbed$] = useState(() => observable<number | null>(null));
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheet(null);
  const finder = useFinding(reading, frame);
  const pageTurn = usePageTurn(visit);
  const changes = usePageChanges(page, visit);
  const [newParagraphs, setNewParagraphs] = useState(0);

  function turn(by: 1 | -1): void {
    const to = reading.turn(by);
    if (to) {
      const words = { order: to.order, total: contents.length, title: to.title };
      return announce(t("pageOf", words));
    }
    pageTurn.drag(0);
    if (index >= 0) showNotice({ message: t(by > 0 ? "lastPage" : "firstPage") });
  }
  useReaderKeys(focused && !sheet, {
    turn,
    scroll: (share) => frame.current?.send({ type: "scroll", share }),
  });

  function jump(to: PageEntry, target?: PageTarget): void {
    closeSheet();
    if (target) sitting.move({ type: "jump", pageId: to.id, target });
    else reading.jump(to);
  }

  function glanceAt(named: Named): void {
    const isOnTheMap = named.kind === "marker" && pageMap.point({ id: named.id, by: "link" });
    if (!isOnTheMap) glance.current?.open(named);
  }

  function hear(event: FrameEvent): void {
    switch (event.type) {
      case "ready":
        if (focused && !sheet) frame.current?.focus();
        return;
      case "matches":
        return finder.noteMatches(event);
      case "marker":
        if (event.visit !== visit.serial) return;
        return void pageMap.point({ id: event.id, by: event.scrolled ? "scroll" : "tick" });
      case "changes":
        return setNewParagraphs(event.count);
      case "filterSteps":
        return setSheet("steps");
      case "turn":
        return turn(event.by);
    }
  }

  const list = {
    guideId: params.id,
    contents,
    pageId: entry?.id,
    html: page?.html,
    panels,
    onOpen: jump,
  };
  const anchor = (): string => sitting.target().anchor ?? "";
  const onTick = (): void => sitting.readHere();
  return (
    <View style={[styles.columns, { backgroundColor: paper.ground }]}>
      {focused && <WhileReading />}
      <Pane>
        <BehindSheets
          style={[styles.columns, { paddingLeft: left, paddingRight: panels.map ? 0 : right }]}
        >
          {panels.contents && <ContentsPanel {...list} scrubbed$={scrubbed$} />}
          <View style={styles.fill}>
            <ReaderBar
              guideId={params.id}
              guideTitle={guideTitle}
              entry={entry}
              anchor={anchor}
              onSearch={() => setSheet("search")}
              onPreferences={() => setSheet("preferences")}
            />
            {focused && <StatusBanners />}
            <ReadingPage
              reading={reading}
              frame={frame}
              pageTurn={pageTurn}
              former={changes?.former}
              watchesMarkers={panels.map}
              onGlance={glanceAt}
              onEvent={hear}
            />
            <ReaderFooter
              contents={contents}
              index={index}
              onTurn={turn}
              onJump={jump}
              onScrub={(at) => scrubbed$.set(at)}
              anchor={anchor}
              finding={!!finder.finding}
              onContents={panels.contents ? undefined : () => setSheet("contents")}
              onMap={mapId && !panels.map ? pageMap.toggle : undefined}
            >
              {finder.finding && (
                <FindStrip finding={finder.finding} onResults={() => setSheet("search")} />
              )}
              {changes && !finder.finding && (
                <ChangesStrip
                  count={changes.former ? newParagraphs : 0}
                  onNext={() => frame.current?.send({ type: "nextChange" })}
                  onDismiss={changes.dismiss}
                />
              )}
              <PlaceStrip reading={reading} />
            </ReaderFooter>
          </View>
        </BehindSheets>
        {sheet === "contents" && <ContentsSheet {...list} onClose={closeSheet} />}
        {sheet === "search" && (
          <SearchSheet
            guideId={params.id}
            lastQuery={lastQuery}
            onClose={closeSheet}
            onOpen={(...chosen) => {
              closeSheet();
              finder.start(...chosen);
            }}
          />
        )}
        {sheet === "steps" && <StepsSheet guideId={params.id} onClose={closeSheet} />}
        {sheet === "preferences" && (
          <Sheet seeThrough title={t("preferences.title")} onClose={closeSheet}>
            <PreferencesForm plainText={isPlainText(page)} />
          </Sheet>
        )}
        <Glance ref={glance} onTick={onTick} />
      </Pane>
      {panels.map && mapId && (
        <MapSide mapId={mapId} pageMap={pageMap} page={{ id: entry?.id, onTick }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: "row" },
});

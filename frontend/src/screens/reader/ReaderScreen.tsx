import type { PageEntry } from "@ggr/domain/content/page";
import type { FrameEvent } from "@ggr/domain/reader/frameMessages";
import { observable } from "@legendapp/state";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
// These two are slow to start, and so start when the screen is preloaded, not when it opens.
import "react-native-gesture-handler";
import "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ChangesStrip } from "../../components/reader/ChangesStrip";
import { ContentsPanel, ContentsSheet } from "../../components/reader/Contents";
import { FindStrip } from "../../components/reader/FindStrip";
import { PlaceStrip } from "../../components/reader/PlaceStrip";
import { PreferencesForm } from "../../components/reader/PreferencesForm";
import { ReaderBar } from "../../components/reader/ReaderBar";
import { ReaderFooter } from "../../components/reader/ReaderFooter";
import { isPlainText, ReadingPage } from "../../components/reader/ReadingPage";
import { SearchSheet } from "../../components/reader/SearchSheet";
import { StepsSheet } from "../../components/reader/StepsSheet";
import { useFinding } from "../../components/reader/useFinding";
import { usePageTurn } from "../../components/reader/usePageTurn";
import { usePaper } from "../../components/reader/usePaper";
import { WhileReading } from "../../components/reader/WhileReading";
import { BehindSheets } from "../../components/shared/BehindSheets";
import { Sheet } from "../../components/shared/Sheet";
import { StatusBanners } from "../../components/shared/StatusBanners";
import { useGuide } from "../../data/guides/guide";
import { showNotice } from "../../data/notices";
import { prefs } from "../../data/prefs/prefs";
import { usePageChanges } from "../../data/reader/pageChanges";
import type { RouteProps } from "../../navigation/screenTable";
import { announce } from "../../platform/announce";
import type { PageFrameHandle } from "../../platform/pageFrameProps";
import { useReaderKeys } from "../../platform/useReaderKeys";
import { useIsTablet } from "../../theme/useIsTablet";
import { useAddressedReading } from "./useAddressedReading";

type SheetName = "contents" | "search" | "preferences" | "steps";

export default function ReaderScreen({ route }: RouteProps<"Reader">): ReactElement {
  return <Reader key={route.params.id} route={route} />;
}

function Reader({ route: { params } }: RouteProps<"Reader">): ReactElement {
  const { t } = useTranslation("reader");
  const reading = useAddressedReading(params);
  const { visit, contents, entry, index, page } = reading;
  const guideTitle = useGuide(params.id).data?.title;
  const paper = usePaper();
  const { left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const { pinContents } = prefs.useValue();
  const pinned = useIsTablet() && pinContents;

  const frame = useRef<PageFrameHandle>(null);
  const lastQuery = useRef("");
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

  function jump(to: PageEntry): void {
    closeSheet();
    reading.jump(to);
  }

  function hear(event: FrameEvent): void {
    switch (event.type) {
      case "ready":
        if (focused && !sheet) frame.current?.focus();
        return;
      case "matches":
        return finder.noteMatches(event);
      case "changes":
        return setNewParagraphs(event.count);
      case "filterSteps":
        return setSheet("steps");
      case "turn":
        return turn(event.by);
    }
  }

  const list = { guideId: params.id, contents, pageId: entry?.id, onOpen: jump };
  return (
    <View style={[styles.fill, { backgroundColor: paper.ground }]}>
      {focused && <WhileReading />}
      <BehindSheets style={[styles.columns, { paddingLeft: left, paddingRight: right }]}>
        {pinned && <ContentsPanel {...list} scrubbed$={scrubbed$} />}
        <View style={styles.fill}>
          <ReaderBar
            guideTitle={guideTitle}
            entry={entry}
            onSearch={() => setSheet("search")}
            onPreferences={() => setSheet("preferences")}
          />
          {focused && <StatusBanners />}
          <ReadingPage
            reading={reading}
            frame={frame}
            pageTurn={pageTurn}
            former={changes?.former}
            onEvent={hear}
          />
          <ReaderFooter
            contents={contents}
            index={index}
            onTurn={turn}
            onJump={jump}
            onScrub={(at) => scrubbed$.set(at)}
            anchor={() => reading.sitting.target().anchor ?? ""}
            finding={!!finder.finding}
            onContents={pinned ? undefined : () => setSheet("contents")}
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
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: "row" },
});

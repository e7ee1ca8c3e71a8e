import type { PageEntry } from "@ggr/domain/content/page";
import type { FrameEvent } from "@ggr/domain/reader/frameMessages";
import { observable } from "@legendapp/state";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
// These two are slow to start, and so start when the screen is preloaded, not when it opens.
import "react-native-gesture-handler";
import "react-native-reanimated";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ContentsPanel, ContentsSheet } from "../../components/reader/Contents";
import { PageCover } from "../../components/reader/PageCover";
import { PageView } from "../../components/reader/PageView";
import { PreferencesForm } from "../../components/reader/PreferencesForm";
import { ReaderBar } from "../../components/reader/ReaderBar";
import { ReaderFooter } from "../../components/reader/ReaderFooter";
import { SearchSheet } from "../../components/reader/SearchSheet";
import { FindStrip, ReturnStrip } from "../../components/reader/Strips";
import { useFinding } from "../../components/reader/useFinding";
import { useFollowLink } from "../../components/reader/useFollowLink";
import { usePageTurn } from "../../components/reader/usePageTurn";
import { usePaper } from "../../components/reader/usePaper";
import { WhileReading } from "../../components/reader/WhileReading";
import { Sheet } from "../../components/shared/Sheet";
import { StatusBanners } from "../../components/shared/StatusBanners";
import { useGuide } from "../../data/guides/guide";
import { showNotice } from "../../data/notices";
import { prefs } from "../../data/prefs/prefs";
import type { RouteProps } from "../../navigation/screenTable";
import type { PageFrameHandle } from "../../platform/pageFrameProps";
import { useReaderKeys } from "../../platform/useReaderKeys";
import { useIsTablet } from "../../theme/useIsTablet";
import { useAddressedReading } from "./useAddressedReading";

export default function ReaderScreen({ route }: RouteProps<"Reader">): ReactElement {
  return <Reader key={route.params.id} route={route} />;
}

function Reader({ route: { params } }: RouteProps<"Reader">): ReactElement {
  const { t } = useTranslation("reader");
  const reading = useAddressedReading(params);
  const { visit, contents, entry, index, page, move } = reading;
  const guideTitle = useGuide(params.id).data?.title;
  const paper = usePaper();
  const { left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const { pinContents } = prefs.useValue();
  const pinned = useIsTablet() && pinContents;

  const frame = useRef<PageFrameHandle>(null);
  const lastQuery = useRef("");
  const [scrubbed$] = useState(() => observable<number | null>(null));
  const [sheet, setSheet] = useState<"contents" | "search" | "preferences" | null>(null);
  const closeSheet = (): void => setSheet(null);
  const finder = useFinding(reading, frame);
  const pageTurn = usePageTurn(visit);

  function turn(by: 1 | -1): void {
    const to = reading.turn(by);
    if (to) {
      const words = { order: to.order, total: contents.length, title: to.title };
      return AccessibilityInfo.announceForAccessibility(t("pageOf", words));
    }
    pageTurn.drag(0);
    if (index >= 0) showNotice({ message: t(by > 0 ? "lastPage" : "firstPage") });
  }
  useReaderKeys(focused && !sheet, {
    turn,
    scroll: (share) => frame.current?.send({ type: "scroll", share }),
  });

  function jump({ id }: PageEntry): void {
    closeSheet();
    if (id !== entry?.id) move({ type: "jump", pageId: id, target: {}, mode: "reading" });
  }

  const follow = useFollowLink((pageId, fragment) => {
    const to = pageId ?? entry?.id;
    if (to) move({ type: "jump", pageId: to, target: { fragment }, mode: "peeking" });
  });

  function hear(event: FrameEvent): void {
    switch (event.type) {
      case "ready":
        return void (focused && !sheet && frame.current?.focus());
      case "place":
        return reading.notePlace(event.visit, event.anchor, event.byHand);
      case "matches":
        return finder.noteMatches(event);
      case "link":
        return follow(event.href);
      case "drag":
        return pageTurn.drag(event.distance);
      case "turn":
        return turn(event.by);
    }
  }

  const list = { contents, pageId: entry?.id, onOpen: jump };
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: paper.ground }]}>
      {focused && <WhileReading />}
      <View style={[styles.columns, { paddingLeft: left, paddingRight: right }]}>
        {pinned && <ContentsPanel {...list} scrubbed$={scrubbed$} />}
        <View style={styles.fill}>
          <ReaderBar
            guideTitle={guideTitle}
            entry={entry}
            onSearch={() => setSheet("search")}
            onPreferences={() => setSheet("preferences")}
          />
          {focused && <StatusBanners />}
          <View role="main" style={styles.page}>
            <Animated.View
              testID="turning-page"
              style={[styles.fill, pageTurn.style]}
              aria-hidden={!page}
            >
              <PageView
                paper={paper}
                frameRef={frame}
                page={page}
                neighbours={reading.neighbours}
                visit={visit.serial}
                target={reading.target}
                onEvent={hear}
              />
            </Animated.View>
            {!page && <PageCover failure={reading.failure} retry={reading.retry} />}
          </View>
          <ReaderFooter
            contents={contents}
            index={index}
            onTurn={turn}
            onJump={jump}
            onScrub={(at) => scrubbed$.set(at)}
            onContents={pinned ? undefined : () => setSheet("contents")}
          >
            {finder.finding && (
              <FindStrip finding={finder.finding} onResults={() => setSheet("search")} />
            )}
            <ReturnStrip
              origin={reading.origin}
              peeking={visit.mode === "peeking"}
              onBack={() => move({ type: "back" })}
              onStay={() => move({ type: "stay" })}
            />
          </ReaderFooter>
        </View>
      </View>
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
      {sheet === "preferences" && (
        <Sheet seeThrough title={t("preferences.title")} onClose={closeSheet}>
          <PreferencesForm />
        </Sheet>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: "row" },
  page: { flex: 1, overflow: "hidden" },
});

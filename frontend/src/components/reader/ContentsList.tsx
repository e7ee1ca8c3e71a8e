import type { PageEntry } from "@ggr/domain/content/page";
import type { PageTallies } from "@ggr/domain/playthrough/steps";
import type { Heading } from "@ggr/domain/reader/headings";
import type { FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RecycledList } from "../shared/RecycledList";
import { useBottomSpace } from "../shared/useBottomSpace";
import { ContentsRow } from "./ContentsRow";
import { HeadingRow } from "./HeadingRow";

/** Rows are all this high, so that where any of a thousand is can be worked out at once. */
const ROW_HEIGHT = 48;
/** A list that was scrolled by hand stays put for this long. */
const STAYS_PUT_MS = 3000;
/** Scroll events this soon after we moved the list may still be about that. */
const OWN_SCROLL_MS = 400;

type Line = PageEntry | Heading;

const isPage = (line: Line): line is PageEntry => "id" in line;

interface Props {
  pages: readonly PageEntry[];
  /** Of steps, by page id. Empty in a guide that has none. */
  tallies: ReadonlyMap<string, PageTallies>;
  bookmarks: ReadonlyMap<string, unknown>;
  /** The list follows this page. */
  highlightedId: string | undefined;
  /** The open page, and the headings that are listed under it. */
  openId: string | undefined;
  headings: readonly Heading[];
  onOpen: (entry: PageEntry) => void;
  onOpenHeading: (heading: Heading) => void;
}

export function ContentsList(props: Props): ReactElement {
  const { pages, tallies, bookmarks, highlightedId, openId, headings } = props;
  const { onOpen, onOpenHeading } = props;
  const lines = useMemo(
    () => pages.flatMap((page): Line[] => (page.id === openId ? [page, ...headings] : [page])),
    [pages, openId, headings],
  );
  const heads = useMemo(
    () => new Set(pages.filter(({ depth }, index) => (pages[index + 1]?.depth ?? 0) > depth)),
    [pages],
  );
  const list = useRef<FlashListRef<Line>>(null);
  const rowHeight = Math.round(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  const paddingBottom = useBottomSpace();
  const [height, setHeight] = useState(0);
  const [drawn, setDrawn] = useState(false);
  const scrolling = useRef({ offset: 0, wanted: 0, movedAt: 0, draggedAt: -Infinity });
  const byHand = (): void => void (scrolling.current.draggedAt = Date.now());

  const follow = useEffectEvent(() => {
    const state = scrolling.current;
    const index = lines.findIndex((line) => isPage(line) && line.id === highlightedId);
    if (index < 0 || height === 0 || Date.now() - state.draggedAt < STAYS_PUT_MS) return;
    const top = index * rowHeight;
    const margin = Math.min(rowHeight, top);
    // The page comes with as many of its headings as fit.
    const rows = 1 + (highlightedId === openId ? headings.length : 0);
    const span = Math.min(rows * rowHeight, Math.max(rowHeight, height - 2 * rowHeight));
    const inView = top - margin >= state.offset && top + span + rowHeight <= state.offset + height;
    if (inView) return;
    const furthest = lines.length * rowHeight + paddingBottom - height;
    const offset = Math.max(0, Math.min(furthest, top - (height - span) / 2));
    Object.assign(state, { offset, wanted: offset, movedAt: Date.now() });
    list.current?.scrollToOffset({ offset, animated: false });
  });
  useEffect(() => {
    if (drawn) follow();
  }, [highlightedId, lines, height, drawn]);

  // Rows keep one handler, so that a moving highlight redraws two of them and not all.
  const latestOpen = useRef(onOpen);
  useEffect(() => void (latestOpen.current = onOpen));
  const open = useCallback((entry: PageEntry) => latestOpen.current(entry), []);

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      {...{ onWheel: byHand }}
    >
      <RecycledList
        ref={list}
        data={lines}
        extraData={tallies}
        keyExtractor={(line) => (isPage(line) ? line.id : `#${line.fragment}`)}
        getItemType={(line) => (isPage(line) ? "page" : "heading")}
        contentContainerStyle={{ paddingBottom }}
        onLoad={() => setDrawn(true)}
        onScrollBeginDrag={byHand}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          const state = scrolling.current;
          state.offset = contentOffset.y;
          // The web does not say who scrolled.
          const ours = Math.abs(state.offset - state.wanted) < 2;
          if (!ours && Date.now() - state.movedAt > OWN_SCROLL_MS) byHand();
        }}
        renderItem={({ item }) =>
          !isPage(item) ? (
            <HeadingRow heading={item} height={rowHeight} onOpen={onOpenHeading} />
          ) : (
            <ContentsRow
              entry={item}
              highlighted={item.id === highlightedId}
              bookmarked={bookmarks.has(item.id)}
              heads={heads.has(item)}
              {...tallies.get(item.id)?.section}
              inGuideWithSteps={tallies.size > 0}
              height={rowHeight}
              onOpen={open}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

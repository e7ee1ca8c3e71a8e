import type { FrameEvent, FramePage } from "@ggr/domain/reader/frameMessages";
import { type ReactElement, type RefObject, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { prefs, setPrefs } from "../../data/prefs/prefs";
import { setFound } from "../../data/progress/ticks";
import type { Reading } from "../../data/reader/useReading";
import type { PageFrameHandle } from "../../platform/pageFrameProps";
import type { Named } from "../glance/Glance";
import { PageCover } from "./PageCover";
import { PageView } from "./PageView";
import { useFollowLink } from "./useFollowLink";
import { useFrameSteps } from "./useFrameSteps";
import type { PageTurn } from "./usePageTurn";
import { usePaper } from "./usePaper";

/** A notice has room for this much of a step. */
const NAMED_LENGTH = 60;

interface Props {
  reading: Reading;
  frame: RefObject<PageFrameHandle | null>;
  pageTurn: PageTurn;
  /** The wording that the player read, if the page has changed since. */
  former: string[] | undefined;
  watchesMarkers: boolean;
  onGlance(named: Named): void;
  /** What the page does not answer by itself. */
  onEvent(event: FrameEvent): void;
}

export function isPlainText(page: FramePage | undefined): boolean {
  return !!page?.html.includes('class="typed"');
}

function inLayout(page: FramePage, original: boolean): FramePage {
  if (!isPlainText(page)) return page;
  const layout = original ? "original" : "reflowed";
  return { ...page, key: `${page.key} ${layout}`, layout };
}

/** The open page of a guide: its scrolling, links and ticks. A tick draws nothing else again. */
export function ReadingPage(props: Props): ReactElement {
  const { reading, frame, pageTurn, former, watchesMarkers, onGlance, onEvent } = props;
  const { sitting, visit, entry } = reading;
  const { t } = useTranslation("reader");
  const { originalLayout } = prefs.useValue();
  const page = useMemo(
    () => reading.page && inLayout(reading.page, originalLayout),
    [reading.page, originalLayout],
  );
  const neighbours = useMemo(
    () => reading.neighbours.map((one) => inLayout(one, originalLayout)),
    [reading.neighbours, originalLayout],
  );

  const follow = useFollowLink((pageId, fragment) => {
    const to = pageId ?? entry?.id;
    if (to) sitting.move({ type: "jump", pageId: to, target: { fragment } });
  }, onGlance);

  function tick(id: string, found: boolean, name: string): void {
    const words =
      name.length > NAMED_LENGTH ? `${[...name].slice(0, NAMED_LENGTH).join("")}…` : name;
    setFound(id, found, { message: t(found ? "steps.ticked" : "steps.unticked", { words }) });
    sitting.readHere();
  }

  function hear(event: FrameEvent): void {
    switch (event.type) {
      case "place":
        return sitting.notePlace(event.visit, event.anchor, event.byHand);
      case "link":
        return follow(event);
      case "tick":
        return tick(event.id, event.found, event.words);
      case "drag":
        return pageTurn.drag(event.distance);
      case "layout":
        return setPrefs({ originalLayout: !originalLayout });
      default:
        return onEvent(event);
    }
  }

  return (
    <View role="main" style={styles.window}>
      <Animated.View
        testID="turning-page"
        style={[styles.fill, pageTurn.style]}
        aria-hidden={!page}
      >
        <PageView
          paper={usePaper()}
          frameRef={frame}
          page={page}
          neighbours={neighbours}
          visit={visit.serial}
          target={() => sitting.target()}
          steps={useFrameSteps(reading)}
          former={former}
          watchesMarkers={watchesMarkers}
          onEvent={hear}
        />
      </Animated.View>
      {!page && <PageCover failure={reading.failure} retry={reading.retry} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, window: { flex: 1, overflow: "hidden" } });

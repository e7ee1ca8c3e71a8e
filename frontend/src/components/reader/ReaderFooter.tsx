import { pageAddress } from "@ggr/domain/site/addresses";
import type { PageEntry } from "@ggr/domain/content/page";
import { gameOf } from "@ggr/domain/ids";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { prefs, setPrefs } from "../../data/prefs/prefs";
import { GUTTER, RADIUS } from "../../theme/metrics";
import { IconButton } from "../shared/IconButton";
import { ShareButton } from "../shared/ShareButton";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { useNoticeClearance } from "../shared/useNoticeClearance";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";
import { type Landing, Scrubber } from "./Scrubber";
import { useIsShort } from "./useIsShort";
import { usePaper } from "./usePaper";

interface Props {
  contents: readonly PageEntry[];
  index: number;
  onTurn: (by: 1 | -1) => void;
  onJump: (entry: PageEntry) => void;
  /** The index of the page under the scrubber's thumb, or null when it is let go. */
  onScrub: (index: number | null) => void;
  /** Absent while the contents are pinned. */
  onContents?: () => void;
  /** Absent in a game without maps, and while the map is open beside the page. */
  onMap?: () => void;
  /** A search is being stepped through, which in a short window takes the scrubber's room. */
  finding: boolean;
  /** Names the paragraph at the top of the window. */
  anchor: () => string;
  /** Strips above the scrubber. */
  children: ReactNode;
}

export function ReaderFooter(props: Props): ReactElement {
  const { contents, index, onTurn, onJump, onScrub, onContents, onMap, finding, children } = props;
  const { t } = useTranslation(["reader", "map"]);
  const { ink, ground, rule } = usePaper();
  const { bottom } = useSafeAreaInsets();
  const [landing, setLanding] = useState<Landing | null>(null);
  const [hinting, endHint] = useFirstRunHint(contents.length > 1 ? index : -1);
  const [from, to] = [contents[index], landing && contents[landing.index]];
  const titles = useVeiledTitles(gameOf(from?.id ?? ""));
  const short = useIsShort();
  const [height, setHeight] = useState(0);
  useNoticeClearance(useIsFocused() ? height : 0);
  const addressAt = (at: number): string | undefined =>
    contents[at] && pageAddress(contents[at].id);
  const onInk = { color: ground };

  function scrub(next: Landing | null): void {
    endHint();
    setLanding((last) =>
      last?.index === next?.index && last?.coarse === next?.coarse ? last : next,
    );
    onScrub(next?.index ?? null);
  }

  return (
    <View
      role="navigation"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ paddingBottom: bottom }}
    >
      <View style={styles.above}>
        {to && (
          <View testID="scrubber-bubble" style={[styles.bubble, { backgroundColor: ink }]}>
            {from && (
              <Text type="caption" numberOfLines={1} style={onInk}>
                {t("scrubber.from", from)}
              </Text>
            )}
            <Text type="title" numberOfLines={2} style={onInk}>
              {t("numbered", to === from ? to : titles.page(to))}
            </Text>
            {landing?.coarse && (
              <Text type="label" style={onInk}>
                {t("scrubber.finer")}
              </Text>
            )}
          </View>
        )}
      </View>
      {hinting && !finding && (
        <View style={[styles.hint, { backgroundColor: ink }]}>
          <Text type="caption" style={[styles.hintText, onInk]}>
            {t("scrubber.hint")}
          </Text>
          <Touch onPress={endHint} style={styles.gotIt}>
            <Text type="button" style={onInk}>
              {t("scrubber.gotIt")}
            </Text>
          </Touch>
        </View>
      )}
      <View style={short && styles.sideBySide}>{children}</View>
      <View style={[styles.bar, { borderColor: rule }, short && finding && styles.away]}>
        {onContents && (
          <IconButton
            icon="format-list-bulleted"
            tint={ink}
            label={t("contents.title")}
            onPress={onContents}
          />
        )}
        <ShareButton
          title={from?.title ?? ""}
          address={from && (() => pageAddress(from.id, props.anchor()))}
          tint={ink}
        />
        <IconButton
          icon="chevron-left"
          tint={ink}
          label={t("previous")}
          disabled={index <= 0}
          href={addressAt(index - 1)}
          onPress={() => onTurn(-1)}
        />
        <Scrubber
          contents={contents}
          index={index}
          onScrub={scrub}
          onTurn={onTurn}
          onRelease={(at) => contents[at] && onJump(contents[at])}
        />
        <IconButton
          icon="chevron-right"
          tint={ink}
          label={t("next")}
          disabled={index < 0 || index >= contents.length - 1}
          href={addressAt(index + 1)}
          onPress={() => onTurn(1)}
        />
        {onMap && <IconButton icon="map" tint={ink} label={t("map:title")} onPress={onMap} />}
      </View>
    </View>
  );
}

/** True on the first page ever opened that has another to scrub to, until it is left. */
function useFirstRunHint(index: number): [shown: boolean, end: () => void] {
  const [shownAt, setShownAt] = useState<number | null>(null);
  useEffect(() => {
    const first = index >= 0 && !prefs.get().hintSeen;
    setShownAt(first ? index : null);
    if (first) setPrefs({ hintSeen: true });
  }, [index]);
  return [shownAt === index, () => setShownAt(null)];
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "flex-start", paddingHorizontal: 4, borderTopWidth: 1 },
  sideBySide: { flexDirection: "row" },
  away: { display: "none" },
  above: { height: 0, zIndex: 1, alignItems: "center", pointerEvents: "none" },
  // High enough to be read above a thumb that has slid up.
  bubble: {
    position: "absolute",
    bottom: 56,
    width: 288,
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
  hint: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    maxWidth: 480,
    margin: 8,
    paddingLeft: GUTTER,
    borderRadius: RADIUS.tile,
  },
  hintText: { flexShrink: 1, paddingVertical: 10 },
  gotIt: { justifyContent: "center", paddingHorizontal: GUTTER },
});

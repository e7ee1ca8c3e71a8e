import type { PageEntry } from "@ggr/domain/content/page";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { addBookmark, removeBookmark, useBookmarks } from "../../data/reader/bookmarks";
import { GUTTER, TARGET, TOP_BAR_HEIGHT } from "../../theme/metrics";
import { IconButton } from "../shared/IconButton";
import { usePaneSize } from "../shared/Pane";
import { Text } from "../shared/Text";
import { useGoBack } from "../shared/useGoBack";
import { useIsShort } from "./useIsShort";
import { usePaper } from "./usePaper";

/** In less room than this, the buttons would leave the title a few letters. */
const TITLE_BETWEEN_FROM = 375;
const LARGEST_TEXT = 1.4;

interface Props {
  guideId: string;
  guideTitle: string | undefined;
  entry: PageEntry | undefined;
  /** The paragraph at the top of the window. */
  anchor: () => string;
  onSearch: () => void;
  onPreferences: () => void;
}

/** The reader's title bar. It takes the paper's colours, so that only the page stands out. */
export function ReaderBar(props: Props): ReactElement {
  const { guideId, guideTitle, entry, anchor, onSearch, onPreferences } = props;
  const { t } = useTranslation(["reader", "common"]);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  const { ink, muted, link, rule } = usePaper();
  const bookmark = useBookmarks(guideId).get(entry?.id ?? "");
  const { fontScale } = useWindowDimensions();
  const { width } = usePaneSize();
  const short = useIsShort();
  const stacked = !short && width / Math.min(fontScale, LARGEST_TEXT) < TITLE_BETWEEN_FROM;
  const line = { numberOfLines: 1, maxFontSizeMultiplier: LARGEST_TEXT };
  const title = entry && (
    <Text
      testID="reader-title"
      type="button"
      heading={1}
      {...line}
      style={[styles.line, stacked && styles.above, { color: ink }]}
    >
      {entry.title}
    </Text>
  );

  return (
    <View
      role="banner"
      style={[
        styles.bar,
        { marginTop: top, minHeight: short ? TARGET : TOP_BAR_HEIGHT, borderColor: rule },
      ]}
    >
      {stacked && title}
      <View style={styles.row}>
        <IconButton icon="arrow-back" tint={ink} label={t("common:back")} onPress={goBack} />
        <View style={styles.titles}>
          {!!guideTitle && !stacked && !short && (
            <Text type="label" {...line} style={[styles.line, { color: muted }]}>
              {guideTitle}
            </Text>
          )}
          {!stacked && title}
        </View>
        <IconButton icon="search" tint={ink} label={t("search.title")} onPress={onSearch} />
        <IconButton
          icon={bookmark ? "bookmark" : "bookmark-border"}
          tint={bookmark ? link : ink}
          label={t(bookmark ? "bookmarks.remove" : "bookmarks.add")}
          disabled={!entry}
          onPress={() =>
            bookmark ? removeBookmark(bookmark) : entry && addBookmark(entry, anchor())
          }
        />
        <IconButton
          icon="chat-bubble-outline"
          tint={ink}
          label={t("comments")}
          disabled={!entry}
          onPress={() => entry && navigation.navigate("Comments", { pageId: entry.id })}
        />
        <IconButton
          icon="text-fields"
          tint={ink}
          label={t("preferences.title")}
          onPress={onPreferences}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: "flex-end", borderBottomWidth: 1 },
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", paddingHorizontal: 4 },
  above: { marginTop: 4, marginBottom: -4, paddingHorizontal: GUTTER },
  titles: { flex: 1, paddingHorizontal: 2 },
  line: { textAlign: "left" },
});

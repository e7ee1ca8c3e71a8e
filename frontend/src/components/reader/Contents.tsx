import type { PageEntry } from "@ggr/domain/content/page";
import type { ObservableReadable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import { Theme } from "@tamagui/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStepTallies } from "../../data/playthrough/steps";
import { prefs, setPrefs } from "../../data/prefs/prefs";
import { useBookmarkedPages } from "../../data/reader/bookmarks";
import { TOP_BAR_HEIGHT } from "../../theme/metrics";
import { useIsTablet } from "../../theme/useIsTablet";
import { ChosenTheme } from "../../theme/usePalette";
import { Choices } from "../shared/Choices";
import { Sheet } from "../shared/Sheet";
import { Column, Row } from "../shared/Stack";
import { Empty } from "../shared/States";
import { Text } from "../shared/Text";
import { Toggle } from "../shared/Toggle";
import { ContentsList } from "./ContentsList";
import { usePaper } from "./usePaper";

const PANEL = { widest: 340, share: 0.4 };

interface Props {
  guideId: string;
  contents: readonly PageEntry[];
  /** The open page's id. */
  pageId: string | undefined;
  onOpen: (entry: PageEntry) => void;
}

export function ContentsSheet({ onClose, ...list }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation("reader");
  return (
    <Sheet tall title={t("contents.title")} heading={<Heading onPin={onClose} />} onClose={onClose}>
      <Pages {...list} />
    </Sheet>
  );
}

/** The contents beside the page. `scrubbed$` is the index of the page under the scrubber. */
export function ContentsPanel({
  scrubbed$,
  ...list
}: Props & { scrubbed$: ObservableReadable<number | null> }): ReactElement {
  const { t } = useTranslation("reader");
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { scheme, ground, rule } = usePaper();
  const scrubbed = useSelector(() => list.contents[scrubbed$.get() ?? -1]?.id);
  return (
    // It lies on the paper, and so takes the theme that suits that.
    <ChosenTheme value={scheme}>
      <Theme name={scheme}>
        <Column
          role="navigation"
          aria-label={t("contents.title")}
          width={Math.min(PANEL.widest, width * PANEL.share)}
          // The status bar takes its colour from the paper, so paper must lie under all of it.
          marginTop={top}
          borderRightWidth={1}
          style={{ backgroundColor: ground, borderColor: rule }}
        >
          <Column minHeight={TOP_BAR_HEIGHT} justifyContent="center" paddingHorizontal="gutter">
            <Heading />
          </Column>
          <Pages {...list} pageId={scrubbed ?? list.pageId} />
        </Column>
      </Theme>
    </ChosenTheme>
  );
}

function Heading({ onPin }: { onPin?: () => void }): ReactElement {
  const { t } = useTranslation("reader");
  const { pinContents } = prefs.useValue();
  return (
    <Row justifyContent="space-between" flexWrap="wrap" columnGap={8}>
      <Text type="title" heading={2}>
        {t("contents.title")}
      </Text>
      {useIsTablet() && (
        <Toggle
          label={t("contents.keepOpen")}
          value={pinContents}
          onChange={(pinned) => {
            setPrefs({ pinContents: pinned });
            onPin?.();
          }}
        />
      )}
    </Row>
  );
}

function Pages({ guideId, contents, pageId, onOpen }: Props): ReactElement {
  const { t } = useTranslation("reader");
  const [onlyBookmarks, setOnlyBookmarks] = useState(false);
  const bookmarked = useBookmarkedPages(contents);
  const tallies = useStepTallies(guideId);
  const pages = onlyBookmarks ? bookmarked : contents;
  const options = [
    { value: false, label: t("contents.all") },
    { value: true, label: t("bookmarks.title") },
  ];
  return (
    <>
      <Column paddingHorizontal="gutter" paddingBottom={8}>
        <Choices
          label={t("contents.show")}
          options={options}
          value={onlyBookmarks}
          onChange={setOnlyBookmarks}
        />
      </Column>
      {pages.length > 0 ? (
        <ContentsList
          key={String(onlyBookmarks)}
          pages={pages}
          tallies={tallies}
          highlightedId={pageId}
          onOpen={onOpen}
        />
      ) : onlyBookmarks ? (
        <Empty
          icon="bookmark-border"
          title={t("bookmarks.empty")}
          message={t("bookmarks.emptyDetail")}
        />
      ) : (
        <Empty icon="format-list-bulleted" title={t("contents.waiting")} />
      )}
    </>
  );
}

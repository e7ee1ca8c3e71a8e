import type { PageEntry } from "@ggr/domain/content/page";
import type { PageTarget } from "@ggr/domain/reader/frameMessages";
import { headingsOf } from "@ggr/domain/reader/headings";
import type { ObservableReadable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import { Theme } from "@tamagui/core";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStepTallies } from "../../data/playthrough/steps";
import { useBookmarks } from "../../data/reader/bookmarks";
import { TOP_BAR_HEIGHT } from "../../theme/metrics";
import { ChosenTheme } from "../../theme/usePalette";
import { Choices } from "../shared/Choices";
import { usePaneSize } from "../shared/Pane";
import { Sheet } from "../shared/Sheet";
import { Column, Row } from "../shared/Stack";
import { Empty } from "../shared/States";
import { Text } from "../shared/Text";
import { Toggle } from "../shared/Toggle";
import { HideAheadSwitch } from "../spoilers/HideAheadSwitch";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";
import { ContentsList } from "./ContentsList";
import type { Panels } from "./usePanels";
import { usePaper } from "./usePaper";

const PANEL = { widest: 340, share: 0.4 };

interface Props {
  guideId: string;
  contents: readonly PageEntry[];
  /** The open page's id. */
  pageId: string | undefined;
  /** The open page's, once it has come. */
  html: string | undefined;
  panels: Panels;
  /** Without a target, where the page was left. */
  onOpen: (entry: PageEntry, target?: PageTarget) => void;
}

export function ContentsSheet({ onClose, ...list }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation("reader");
  return (
    <Sheet
      tall
      title={t("contents.title")}
      heading={<Title panels={list.panels} onPin={onClose} />}
      onClose={onClose}
    >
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
  const { width } = usePaneSize();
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
            <Title panels={list.panels} />
          </Column>
          <Pages {...list} scrubbedId={scrubbed} />
        </Column>
      </Theme>
    </ChosenTheme>
  );
}

function Title({ panels, onPin }: { panels: Panels; onPin?: () => void }): ReactElement {
  const { t } = useTranslation("reader");
  return (
    <Row justifyContent="space-between" flexWrap="wrap" columnGap={8}>
      <Text type="title" heading={2}>
        {t("contents.title")}
      </Text>
      {panels.possible && (
        <Toggle
          label={t("contents.keepOpen")}
          value={panels.contents}
          onChange={(pinned) => {
            panels.pinContents(pinned);
            onPin?.();
          }}
        />
      )}
    </Row>
  );
}

function Pages(props: Props & { scrubbedId?: string }): ReactElement {
  const { guideId, contents, pageId, scrubbedId, html, onOpen } = props;
  const { t } = useTranslation("reader");
  const [onlyBookmarks, setOnlyBookmarks] = useState(false);
  const bookmarks = useBookmarks(guideId);
  const bookmarked = useMemo(() => Array.from(bookmarks.values(), ({ page }) => page), [bookmarks]);
  const tallies = useStepTallies(guideId);
  const titles = useVeiledTitles(guideId);
  const veiled = useMemo(
    () => contents.map((page) => (page.id === pageId ? page : titles.page(page))),
    [contents, pageId, titles],
  );
  const veiledCount = veiled.filter((page, index) => page !== contents[index]).length;
  const pages = onlyBookmarks ? bookmarked : veiled;
  const headings = useMemo(
    () => (html && !onlyBookmarks ? headingsOf(html) : []),
    [html, onlyBookmarks],
  );
  const openPage = contents.find(({ id }) => id === pageId);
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
        {contents.length > 1 && !onlyBookmarks && (
          <HideAheadSwitch gameId={guideId} veiled={veiledCount} />
        )}
      </Column>
      {pages.length > 0 ? (
        <ContentsList
          key={String(onlyBookmarks)}
          pages={pages}
          tallies={tallies}
          bookmarks={bookmarks}
          highlightedId={scrubbedId ?? pageId}
          openId={pageId}
          headings={headings}
          onOpen={(entry) =>
            onOpen(
              contents.find(({ id }) => id === entry.id) ?? entry,
              onlyBookmarks ? { anchor: bookmarks.get(entry.id)?.anchor } : undefined,
            )
          }
          onOpenHeading={({ fragment }) => openPage && onOpen(openPage, { fragment })}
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

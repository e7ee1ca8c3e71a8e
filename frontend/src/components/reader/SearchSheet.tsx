import type { SearchHit, SearchResults } from "@ggr/domain/reader/guideSearch";
import { matchRanges, searchTerms } from "@ggr/domain/text/search";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePageSearch } from "../../data/reader/pages";
import { SheetInput } from "../../platform/SheetInput";
import { GUTTER } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Marked } from "../shared/Marked";
import { RecycledList } from "../shared/RecycledList";
import { SearchField } from "../shared/SearchField";
import { Sheet } from "../shared/Sheet";
import { Empty, Loaded, Loading } from "../shared/States";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { useBottomSpace } from "../shared/useBottomSpace";
import { useDebounced } from "../shared/useDebounced";

interface Props {
  guideId: string;
  /** What was last typed here, kept by the reader between openings. */
  lastQuery: { current: string };
  onOpen: (query: string, pageIds: string[], pageId: string) => void;
  onClose: () => void;
}

export function SearchSheet({ guideId, lastQuery, onOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation("reader");
  const [typed, setTyped] = useState(lastQuery.current);
  const [startsBlank] = useState(typed === "");
  useEffect(() => void (lastQuery.current = typed), [lastQuery, typed]);
  const query = useDebounced(typed).trim();
  const results = usePageSearch(guideId, query);
  const stale = results.isPlaceholderData || query !== typed.trim();

  function open(hit: SearchHit | undefined): void {
    const pageIds = results.data?.items.map(({ pageId }) => pageId) ?? [];
    if (hit) onOpen(query, pageIds, hit.pageId);
  }

  return (
    <Sheet tall title={t("search.title")} onClose={onClose}>
      <View style={styles.field}>
        <SearchField
          Input={SheetInput}
          label={t("search.title")}
          autoFocus={startsBlank}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => stale || open(results.data?.items[0])}
        />
      </View>
      {query === "" ? (
        <Text color="muted" center style={styles.prompt}>
          {t("search.prompt")}
        </Text>
      ) : (
        <Loaded query={results}>
          {(found) => {
            if (found.total > 0) return <Hits results={found} query={query} onOpen={open} />;
            if (results.isPlaceholderData) return <Loading />;
            return (
              <Empty icon="search-off" title={t("search.none")} message={t("search.noneDetail")} />
            );
          }}
        </Loaded>
      )}
    </Sheet>
  );
}

interface HitsProps {
  results: SearchResults;
  query: string;
  onOpen: (hit: SearchHit) => void;
}

function Hits({ results: { items, total }, query, onOpen }: HitsProps): ReactElement {
  const { t } = useTranslation("reader");
  const { border } = usePalette();
  const terms = searchTerms(query);
  const marked = (text: string): ReactElement => (
    <Marked text={text} ranges={matchRanges(text, terms)} />
  );
  return (
    <>
      <Text type="eyebrow" color="muted" aria-live="polite" style={styles.count}>
        {total > items.length
          ? t("search.best", { shown: items.length, total })
          : t("search.count", { count: total })}
      </Text>
      <RecycledList
        // New results start from their best.
        key={`${items[0]?.pageId} ${total}`}
        data={items}
        extraData={query}
        keyExtractor={({ pageId }) => pageId}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: useBottomSpace() }}
        renderItem={({ item }) => (
          <Touch onPress={() => onOpen(item)} style={[styles.hit, { borderColor: border }]}>
            <Text type="strong">{marked(item.title)}</Text>
            <Text type="caption" color="muted">
              {item.inSpoiler ? t("search.inSpoiler") : marked(item.snippet)}
            </Text>
          </Touch>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  prompt: { padding: 2 * GUTTER },
  count: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  hit: { gap: 2, marginHorizontal: GUTTER, paddingVertical: 10, borderBottomWidth: 1 },
});

import { searchTerms } from "@ggr/domain/text/search";
import { useNavigation } from "@react-navigation/native";
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useOnline } from "../../data/api/connection";
import type { RowSource } from "../../data/listing/rowSource";
import { type Browse, type BrowseAnswer, useBrowse } from "../../data/listing/useBrowse";
import { isAd, useRowsWithAds } from "../../data/membership/ads";
import { GUTTER } from "../../theme/metrics";
import { AdRow } from "../membership/AdRow";
import { Button } from "../shared/Button";
import type { IconName } from "../shared/Icon";
import { SearchField } from "../shared/SearchField";
import { Empty, Failure, Loaded, Loading } from "../shared/States";
import { Text } from "../shared/Text";
import { useDebounced } from "../shared/useDebounced";
import { NARROW_BELOW, type RowPlace } from "./BrowseRow";
import { RowGrid } from "./RowGrid";

export interface RowProps<Row> extends RowPlace {
  row: Row;
}

export interface BrowseWords {
  /** The search field's name, and the hint inside it. */
  search: string;
  placeholder: string;
  /** For a list with no rows at all. */
  emptyTitle: string;
  emptyMessage: string;
  /** For a search that finds none. */
  noMatch: string;
}

interface Props<Row> {
  source: RowSource<Row>;
  /** Memoise it: the list renders with every keystroke. */
  Row: ComponentType<RowProps<Row>>;
  icon: IconName;
  words: BrowseWords;
  /** Beside the search field, such as a sort picker. */
  control?: ReactNode;
  /** Above the rows while nothing is searched. */
  header?: ReactNode;
}

const LEAST_FIELD_WIDTH = 130;
/** Short, because a search costs the server a few milliseconds and the player is waiting. */
const DEBOUNCE_MS = 30;
/** Rows that still answer an earlier search are dimmed after this long. */
const SLOW_AFTER_MS = 400;

/** A searchable, paged list of cards that also works offline, over the rows the device has. */
export function BrowseList<Row extends { id: string }>(props: Props<Row>): ReactElement {
  const { source, words, control } = props;
  const { t } = useTranslation("guides");
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [text, setText] = useState("");
  const typed = text.trim();
  const browse = useBrowse(source, typed, useDebounced(typed, DEBOUNCE_MS));
  const behind = !!browse.data && (browse.data.query !== typed || browse.data.sort !== source.sort);
  const slow = useDebounced(behind, SLOW_AFTER_MS) && behind;
  useEffect(() => navigation.addListener("focus", browse.freshen), [navigation, browse.freshen]);
  return (
    <>
      <View style={styles.controls}>
        <View style={[styles.field, { flexBasis: LEAST_FIELD_WIDTH * fontScale }]}>
          <SearchField
            label={words.search}
            placeholder={
              control && width / fontScale < NARROW_BELOW ? t("search") : words.placeholder
            }
            value={text}
            onChangeText={setText}
          />
        </View>
        {control}
      </View>
      <View aria-busy={slow} style={[styles.results, slow && styles.outdated]}>
        <Loaded query={browse}>
          {(answer) => <Results {...props} browse={browse} answer={answer} onSearch={setText} />}
        </Loaded>
      </View>
    </>
  );
}

interface ResultsProps<Row> extends Props<Row> {
  browse: Browse<Row>;
  answer: BrowseAnswer<Row>;
  onSearch: (text: string) => void;
}

function Results<Row extends { id: string }>(props: ResultsProps<Row>): ReactElement {
  const { Row, header, browse, answer } = props;
  const { t } = useTranslation("guides");
  const terms = useMemo(() => searchTerms(answer.query), [answer.query]);
  const rows = useRowsWithAds(answer.items, answer.query === "");
  const { loadMore, error } = browse;
  const matchCount = answer.total > 0 && (
    <Text type="label" color="muted" aria-live="polite" style={styles.total}>
      {t("count.match", { count: answer.total })}
    </Text>
  );
  const footer =
    loadMore &&
    (browse.loadMoreFailed && error ? <Failure error={error} onRetry={loadMore} /> : <Loading />);
  return (
    <RowGrid
      rows={rows}
      getItemType={(row) => (isAd(row) ? "ad" : "row")}
      renderRow={(row, index) =>
        isAd(row) ? <AdRow ad={row.ad} /> : <Row row={row} index={index} terms={terms} />
      }
      showing={`${answer.sort} ${answer.query}`}
      onRefresh={browse.refetch}
      onEndReached={loadMore}
      ListHeaderComponent={<>{answer.query ? matchCount : header}</>}
      ListEmptyComponent={<NoRows {...props} />}
      ListFooterComponent={footer}
    />
  );
}

function NoRows<Row>({ icon, words, answer, onSearch }: ResultsProps<Row>): ReactElement {
  const { t } = useTranslation("guides");
  const online = useOnline();
  const { query, suggestion } = answer;
  if (!query) return <Empty icon={icon} title={words.emptyTitle} message={words.emptyMessage} />;
  return (
    <Empty
      icon="search-off"
      title={words.noMatch}
      message={t(online ? "noMatchHint" : "noMatchOffline")}
    >
      {!!suggestion && (
        <Button label={t("didYouMean", { suggestion })} onPress={() => onSearch(suggestion)} />
      )}
    </Empty>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 6,
  },
  field: { flexGrow: 1, flexShrink: 1 },
  results: { flex: 1 },
  outdated: { opacity: 0.5 },
  total: { padding: 4 },
});

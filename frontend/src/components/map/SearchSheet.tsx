import { foldTitles, nameSearch } from "@ggr/domain/mapView/nameSearch";
import { placesOf } from "@ggr/domain/mapView/places";
import { searchTerms } from "@ggr/domain/text/search";
import { type ReactElement, useDeferredValue, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SheetInput } from "../../platform/SheetInput";
import { SearchField } from "../shared/SearchField";
import { Sheet } from "../shared/Sheet";
import { Column } from "../shared/Stack";
import { Empty } from "../shared/States";
import { Text } from "../shared/Text";
import { EntryList } from "./EntryList";
import type { LoadedSession } from "./session";

const SLID_IN_MS = 250;

interface Props {
  session: LoadedSession;
  /** Outlives the sheet, so that the next result is one tap away. */
  lastQuery: { current: string };
}

export function SearchSheet({ session, lastQuery }: Props): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "search" });
  const { map, markers, shapes, floor, close } = session;
  const [query, setQuery] = useState(lastQuery.current);
  const [opensBlank] = useState(query === "");
  useEffect(() => void (lastQuery.current = query), [lastQuery, query]);

  const search = useMemo(
    () => nameSearch(markers, map.categories, placesOf(map, shapes)),
    [map, markers, shapes],
  );
  useEffect(() => {
    const timer = setTimeout(() => foldTitles(markers), SLID_IN_MS);
    return () => clearTimeout(timer);
  }, [markers]);
  const asked = useDeferredValue(query);
  const terms = useMemo(() => searchTerms(asked), [asked]);
  const results = useMemo(() => search(terms, floor.id), [search, terms, floor.id]);

  const empty =
    terms.length === 0 ? (
      <Empty icon="travel-explore" title={t("hintTitle")} message={t("hint")} />
    ) : (
      <Empty icon="search-off" title={t("none")} message={t("noneHint")} />
    );
  return (
    <Sheet tall title={t("title")} onClose={close}>
      <Column paddingHorizontal="gutter" paddingVertical={4} gap={8}>
        <SearchField
          autoFocus={opensBlank}
          Input={SheetInput}
          label={t("field")}
          value={query}
          onChangeText={setQuery}
        />
        <Text type="caption" color="muted" aria-live="polite">
          {results.length > 0 && t("results", { count: results.length })}
        </Text>
      </Column>
      <EntryList session={session} entries={results} terms={terms} empty={empty} />
    </Sheet>
  );
}

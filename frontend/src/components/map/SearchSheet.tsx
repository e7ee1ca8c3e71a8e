import { foldTitles, type MapEntry, searchNames } from "@ggr/domain/mapView/nameSearch";
import { Phrase } from "@ggr/domain/text/phrase";
import { type ReactElement, useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWork } from "../../data/useWork";
import { SheetInput } from "../../platform/SheetInput";
import { SearchField } from "../shared/SearchField";
import { Sheet } from "../shared/Sheet";
import { Column } from "../shared/Stack";
import { Empty } from "../shared/States";
import { Text } from "../shared/Text";
import { EntryList } from "./EntryList";
import type { LoadedSession } from "./session";

const NONE: MapEntry[] = [];

interface Props {
  session: LoadedSession;
  /** Outlives the sheet, so that the next result is one tap away. */
  lastQuery: { current: string };
}

export function SearchSheet({ session, lastQuery }: Props): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "search" });
  const { map, live, places, close } = session;
  const [query, setQuery] = useState(lastQuery.current);
  const [opensBlank] = useState(query === "");
  useEffect(() => void (lastQuery.current = query), [lastQuery, query]);

  const phrase = useMemo(() => new Phrase(query), [query]);
  // Blank, it has the titles folded, ready for the first keystroke.
  const found = useWork(
    useCallback(
      function* () {
        yield* foldTitles(live.table);
        return {
          live,
          terms: phrase.terms,
          results: yield* searchNames(live, map.categories, places, phrase),
        };
      },
      [live, map, places, phrase],
    ),
  );
  // Results are places in one table, and mean nothing in the next.
  const { terms: shownTerms = [], results = NONE } = found?.live === live ? found : {};

  const empty =
    shownTerms.length === 0 ? (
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
      <EntryList session={session} entries={results} terms={shownTerms} empty={empty} />
    </Sheet>
  );
}

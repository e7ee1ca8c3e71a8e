import type { GameHit, GameSearchResults } from "@ggr/domain/api/search";
import { Phrase } from "@ggr/domain/text/phrase";
import { type ComponentProps, type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { isFolded, useGameSearch } from "../../data/search/gameSearch";
import { COLUMN_WIDTH } from "../../theme/metrics";
import { SearchField } from "../shared/SearchField";
import { Column } from "../shared/Stack";
import { Empty, Failure, Loading } from "../shared/States";
import { Text } from "../shared/Text";
import { useDebounced } from "../shared/useDebounced";
import { HitRow } from "./HitRow";
import { countOf, type ResultGroup, ResultList } from "./ResultList";
import { useOpenHit } from "./useOpenHit";

interface Props {
  gameId: string;
  typed: string;
  onType: (text: string) => void;
  field?: Partial<Pick<ComponentProps<typeof SearchField>, "Input" | "label">>;
  /** An open map's own results, which stand in for the hits on that map. */
  here?: { mapId: string; group: ResultGroup };
  /** Before any hit opens. */
  onLeave?: () => void;
  /** For a reader that is open. `pageIds` are the pages to step through from that one. */
  onPage?: (query: string, pageIds: string[], pageId: string) => void;
}

/** The one search of a game: its field and its results, for a screen or a tall sheet. */
export function GameSearch(props: Props): ReactElement {
  const { gameId, typed, onType, field, here, onLeave, onPage } = props;
  const { t } = useTranslation("search");
  const [startsBlank] = useState(typed === "");
  const query = useDebounced(typed).trim();
  const phrase = useMemo(() => new Phrase(query), [query]);
  const { data, error, refetch, isPlaceholderData } = useGameSearch(gameId, query);
  const openHit = useOpenHit();
  const pages = data?.items.filter(({ kind }) => kind === "page") ?? [];

  function open(hit: GameHit): void {
    onLeave?.();
    if (hit.kind !== "page" || !onPage) return openHit(hit, query);
    // Stepping from match to match must not walk into what is folded.
    const pageIds = pages.filter((page) => hit.isAhead || !page.isAhead).map(({ id }) => id);
    onPage(query, pageIds, hit.id);
  }

  function submit(): void {
    const best = pages.find(({ isAhead }) => !isAhead);
    if (best && onPage && !isPlaceholderData && query === typed.trim()) open(best);
  }

  const drawHit = (hit: GameHit): ReactElement => (
    <HitRow hit={hit} phrase={phrase} onPress={() => open(hit)} />
  );
  const groups = [...(here ? [here.group] : []), ...groupsOf(data, drawHit, here?.mapId)];
  const count = query === "" ? 0 : countOf(groups);

  function body(): ReactElement {
    if (query === "") {
      return <Empty icon="travel-explore" title={t("promptTitle")} message={t("prompt")} />;
    }
    if (count > 0) {
      const remark = error && !data ? t("onlyThisMap") : undefined;
      return <ResultList query={typed.trim()} groups={groups} remark={remark} />;
    }
    if (error && !data) return <Failure error={error} onRetry={() => void refetch()} />;
    if (!data || isPlaceholderData) return <Loading />;
    return <Empty icon="search-off" title={t("none")} message={t("noneDetail")} />;
  }

  return (
    <>
      <Column
        width="100%"
        maxWidth={COLUMN_WIDTH}
        alignSelf="center"
        paddingHorizontal="gutter"
        paddingTop={8}
        gap={8}
      >
        <SearchField
          label={t("title")}
          {...field}
          autoFocus={startsBlank}
          value={typed}
          onChangeText={onType}
          onSubmitEditing={submit}
        />
        <Text type="caption" color="muted" aria-live="polite">
          {count > 0 && t("count", { count })}
        </Text>
      </Column>
      {body()}
    </>
  );
}

function groupsOf(
  found: GameSearchResults | undefined,
  draw: (hit: GameHit) => ReactElement,
  openMapId: string | undefined,
): ResultGroup<GameHit>[] {
  if (!found) return [];
  return found.counts.map(({ kind, total, ahead }) => {
    const listed = found.items.filter((hit) => hit.kind === kind);
    const listedAhead = listed.filter(({ isAhead }) => isAhead).length;
    const hits = listed.filter((hit) => hit.kind !== "marker" || hit.mapId !== openMapId);
    // The counts do not say which map the unlisted markers are on.
    const isElsewhere = kind === "marker" && !!openMapId;
    return {
      name: isElsewhere ? "elsewhere" : kind,
      inView: {
        results: hits.filter((hit) => !isFolded(hit)),
        unlisted: isElsewhere ? 0 : total - ahead - (listed.length - listedAhead),
      },
      ahead: { results: hits.filter(isFolded), unlisted: isElsewhere ? 0 : ahead - listedAhead },
      lineOf: (hit) => ({ key: `${kind} ${hit.id}`, type: kind, draw: () => draw(hit) }),
    };
  });
}

import { type Gathered, gatherByName, type Namesakes } from "@ggr/domain/gameSearch/gatherByName";
import { titleUpTo } from "@ggr/domain/gameSearch/stems";
import { searchNames } from "@ggr/domain/mapView/nameSearch";
import { Phrase } from "@ggr/domain/text/phrase";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLive } from "../../data/mapView/useLiveMarkers";
import { useHorizon } from "../../data/spoilers/horizon";
import { useWork } from "../../data/useWork";
import { SheetInput } from "../../platform/SheetInput";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { GameSearch } from "../search/GameSearch";
import type { ResultGroup } from "../search/ResultList";
import { NamesakesRow } from "../search/ResultRow";
import { Sheet } from "../shared/Sheet";
import { describeMarker } from "./describeMarker";
import { EntryRow } from "./EntryList";
import type { LoadedSession } from "./session";

interface Props {
  session: LoadedSession;
  /** Outlives the sheet, so that the next result is one tap away. */
  lastQuery: { current: string };
}

/** The game's search. This map is searched on the device, which adds its places and categories. */
export function SearchSheet({ session, lastQuery }: Props): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "search" });
  const { map, live, places, close } = session;
  const [typed, setTyped] = useState(lastQuery.current);
  useEffect(() => void (lastQuery.current = typed), [lastQuery, typed]);
  const phrase = useMemo(() => new Phrase(typed), [typed]);
  const horizon = useHorizon(map.gameId);

  // Blank, it has the titles folded, ready for the first keystroke.
  const search = useWork(
    useCallback(
      function* () {
        if (!horizon) return undefined;
        const isAhead = live.isAmongUnfound(horizon.hiddenMarkers());
        const entries = yield* searchNames(live, map.categories, places, phrase);
        return {
          live,
          phrase,
          isAhead,
          ...(yield* gatherByName(live.table, entries, phrase, isAhead)),
        };
      },
      [live, map, places, phrase, horizon],
    ),
  );
  // Results are places in one table, and mean nothing in the next.
  const found = search?.live === live ? search : undefined;

  const group: ResultGroup<Gathered> = {
    name: "here",
    inView: { results: found?.inView ?? [] },
    ahead: { results: found?.ahead ?? [] },
    lineOf(result) {
      const entry = "markers" in result ? result.markers[0]! : result;
      const key = typeof entry === "number" ? `marker ${entry}` : `${entry.kind} ${entry.id}`;
      if (!found || !("markers" in result) || result.markers.length === 1) {
        const draw = (): ReactElement => (
          <EntryRow session={session} entry={entry} phrase={found?.phrase} />
        );
        return { key, type: "entry", draw };
      }
      const draw = (): ReactElement => (
        <NamesakesHere session={session} namesakes={result} {...found} />
      );
      return { key, type: "namesakes", draw };
    },
  };
  return (
    <Sheet tall title={t("title")} onClose={close}>
      <GameSearch
        gameId={map.gameId}
        typed={typed}
        onType={setTyped}
        field={{ Input: SheetInput, label: t("field") }}
        here={{ mapId: map.id, group }}
        onLeave={close}
      />
    </Sheet>
  );
}

interface NamesakesProps {
  session: LoadedSession;
  namesakes: Namesakes;
  phrase: Phrase;
  isAhead: (marker: number) => boolean;
}

function NamesakesHere({
  session,
  namesakes: { key, markers },
  phrase,
  isAhead,
}: NamesakesProps): ReactElement {
  const { navigate } = useNavigation();
  const { map, live, close } = session;
  const { title: first, category } = describeMarker(session, markers[0]!)!;
  const title = titleUpTo(first, key);
  useLive(live, () => live.tickRevision);
  return (
    <NamesakesRow
      title={title}
      phrase={phrase}
      badge={category && <CategoryBadge category={category} />}
      count={markers.length}
      found={markers.filter((marker) => live.counts.ticked[marker]).length}
      ahead={markers.filter(isAhead).length}
      onPress={() => {
        close();
        navigate("Map", { id: map.id, named: title });
      }}
    />
  );
}

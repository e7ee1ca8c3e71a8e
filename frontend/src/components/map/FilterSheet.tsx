import type { Category } from "@ggr/domain/content/map";
import {
  type CategoryGroup,
  groupsOf,
  matchingGroups,
  unfoldedAtFirst,
} from "@ggr/domain/mapView/categoryGroups";
import { FOUND_MODES } from "@ggr/domain/mapView/view";
import { searchTerms } from "@ggr/domain/text/search";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useGuide } from "../../data/guides/guide";
import { useViewPart } from "../../data/mapView/mapView";
import { useLive } from "../../data/mapView/useLiveMarkers";
import { foundWithin, useTicks } from "../../data/progress/ticks";
import { SheetInput } from "../../platform/SheetInput";
import { GUTTER } from "../../theme/metrics";
import { NotesFilter } from "../community/NotesSheet";
import { Button } from "../shared/Button";
import { Choices } from "../shared/Choices";
import { RecycledList } from "../shared/RecycledList";
import { SearchField } from "../shared/SearchField";
import { Sheet } from "../shared/Sheet";
import { Empty } from "../shared/States";
import { Text } from "../shared/Text";
import { useBottomSpace } from "../shared/useBottomSpace";
import { HideAheadSwitch } from "../spoilers/HideAheadSwitch";
import {
  CategoryRow,
  EdgeButton,
  GroupRow,
  isLockedIn,
  LockedRow,
  switchCategories,
} from "./FilterRows";
import type { LoadedSession } from "./session";

type FilterRow = Category | CategoryGroup;

interface Props {
  session: LoadedSession;
}

const isGroup = (row: FilterRow): row is CategoryGroup => "categories" in row;

/** It leaves the map in sight, so that each change shows at once. */
export function FilterSheet({ session }: Props): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "filters" });
  const { map, live, region, close } = session;
  const paddingBottom = useBottomSpace();
  const list = useRef<FlashListRef<FilterRow>>(null);
  const [query, setQuery] = useState("");
  const all = useMemo(() => groupsOf(map.categories, (group) => t(`groups.${group}`)), [map, t]);
  const groups = useMemo(() => matchingGroups(all, searchTerms(query)), [all, query]);
  const searching = query.trim() !== "";

  // The groups that are not as they open: unfolded in a search, and otherwise only the first few.
  const [turned, setTurned] = useState<string[]>([]);
  const atFirst = searching ? groups.map(({ name }) => name) : unfoldedAtFirst(all);
  const isUnfolded = ({ name }: CategoryGroup): boolean =>
    atFirst.includes(name) !== turned.includes(name);
  const fold = useCallback(
    (name: string) =>
      setTurned((was) =>
        was.includes(name) ? was.filter((each) => each !== name) : [...was, name],
      ),
    [],
  );
  const rows = groups.flatMap((group): FilterRow[] => {
    if (all.length === 1) return group.categories;
    return isUnfolded(group) ? [group, ...group.categories] : [group];
  });
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const ticks = useLive(live, () => region && live.tickRevision);
  const inRegion = useMemo(
    () => region && live.counts.within(region.floorId, region.bounds),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `ticks` stands for the counts
    [live, region, ticks],
  );

  function rowOf(row: FilterRow): ReactElement {
    if (isGroup(row)) {
      return (
        <GroupRow
          session={session}
          inRegion={inRegion}
          group={row}
          unfolded={isUnfolded(row)}
          onFold={fold}
        />
      );
    }
    if (isLockedIn(session, row)) return <LockedRow session={session} category={row} />;
    return <CategoryRow session={session} inRegion={inRegion} category={row} />;
  }

  const field = (
    <SearchField
      Input={SheetInput}
      label={t("find")}
      value={query}
      onChangeText={(text) => {
        setQuery(text);
        setTurned([]);
      }}
    />
  );
  const listed = groups.flatMap(({ categories }) => categories);
  return (
    <Sheet tall seeThrough title={t("title")} heading={field} onClose={close}>
      <RecycledList
        ref={list}
        data={rows}
        keyExtractor={(row) => (isGroup(row) ? `group ${row.name}` : row.id)}
        getItemType={(row) => (isGroup(row) ? "group" : "category")}
        renderItem={({ item }) => rowOf(item)}
        ListHeaderComponent={
          <View style={styles.top}>
            {!searching && <FoundModes session={session} />}
            {listed.length > 0 && (
              <View style={styles.line}>
                <Text type="eyebrow" color="muted" heading={2} style={styles.grow}>
                  {t("categories")}
                </Text>
                <EdgeButton
                  label={t("all")}
                  onPress={() => switchCategories(session, listed, true)}
                />
                <EdgeButton
                  label={t("none")}
                  onPress={() => switchCategories(session, listed, false)}
                />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={<Empty icon="search-off" title={t("noMatch")} />}
        ListFooterComponent={searching ? null : <Footer session={session} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      />
    </Sheet>
  );
}

function FoundModes({ session: { remembered } }: Props): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "filters" });
  return (
    <View style={[styles.line, styles.modes]}>
      <Text type="eyebrow" color="muted" heading={2}>
        {t("found")}
      </Text>
      <View style={styles.grow}>
        <Choices
          label={t("foundMode")}
          options={FOUND_MODES.map((value) => ({ value, label: t(value) }))}
          value={useViewPart(remembered, "foundMode")}
          onChange={(foundMode) => remembered.change({ foundMode })}
        />
      </View>
    </View>
  );
}

function Footer({ session }: Props): ReactElement {
  const { t } = useTranslation("map");
  const { gameId } = session.map;
  const pageCount = useGuide(gameId).data?.pageCount ?? 0;
  const hasTicks = useTicks(() => foundWithin(session.map.id).size > 0);
  return (
    <View style={styles.foot}>
      <NotesFilter session={session} />
      {pageCount > 1 && <HideAheadSwitch gameId={gameId} />}
      {hasTicks && (
        <Button
          icon="restart-alt"
          label={t("reset.title")}
          onPress={() => session.open({ kind: "reset" })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: 8 },
  line: { flexDirection: "row", alignItems: "center" },
  modes: { gap: 12 },
  grow: { flex: 1 },
  foot: { paddingTop: 12, gap: 12 },
});

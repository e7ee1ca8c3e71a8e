import type { MapEntry } from "@ggr/domain/mapView/nameSearch";
import type { Place } from "@ggr/domain/mapView/places";
import type { Phrase } from "@ggr/domain/text/phrase";
import type { FlashListRef } from "@shopify/flash-list";
import {
  memo,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { setFound, useFound } from "../../data/progress/ticks";
import { GUTTER } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { Icon, type IconName } from "../shared/Icon";
import { Marked } from "../shared/Marked";
import { RecycledList } from "../shared/RecycledList";
import { Text } from "../shared/Text";
import { Tick } from "../shared/Tick";
import { Touch } from "../shared/Touch";
import { useBottomSpace } from "../shared/useBottomSpace";
import { describeMarker, floorNameOn, joined } from "./describeMarker";
import type { LoadedSession } from "./session";

/** A list lays out every row it is given, so 100,000 are handed over a part at a time. */
const FIRST_ROWS = 200;
const BADGE = 32;
const PLACE_ICONS: Record<Place["kind"], IconName> = {
  region: "crop-free",
  zone: "pentagon",
  label: "label-outline",
  line: "timeline",
};

interface RowProps {
  session: LoadedSession;
  /** The search to highlight. */
  phrase?: Phrase;
  /** The markers on one spot, when those are what is listed. */
  stack?: string[];
}

/** Markers and places, for a tall sheet. A row leads to its entry on the map. */
export function EntryList({
  entries,
  empty,
  ...row
}: RowProps & { entries: ArrayLike<MapEntry>; empty?: ReactElement }): ReactElement {
  const paddingBottom = useBottomSpace();
  const list = useRef<FlashListRef<{ entry: MapEntry }>>(null);
  const [grown, setGrown] = useState({ entries, rows: FIRST_ROWS });
  const rows = grown.entries === entries ? grown.rows : FIRST_ROWS;
  const data = useMemo(
    () =>
      Array.from({ length: Math.min(rows, entries.length) }, (_, row) => ({
        entry: entries[row]!,
      })),
    [entries, rows],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [entries]);
  return (
    <RecycledList
      ref={list}
      data={data}
      renderItem={({ item }) => <EntryRow entry={item.entry} {...row} />}
      onEndReached={() => rows < entries.length && setGrown({ entries, rows: rows * 2 })}
      onEndReachedThreshold={2}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

export const EntryRow = memo(function EntryRow({
  entry,
  session,
  phrase,
  stack,
}: RowProps & { entry: MapEntry }): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "list" });
  const { map, live } = session;
  if (typeof entry !== "number") {
    return (
      <Line
        title={entry.title}
        phrase={phrase}
        detail={joined(t(entry.kind), floorNameOn(map, entry.floorId))}
        badge={<Icon name={PLACE_ICONS[entry.kind]} size={24} color="violetText" />}
        onPress={() => session.showPlace(entry)}
      />
    );
  }

  const { id, title, category, floorName, regionName, position } = describeMarker(session, entry)!;
  const hindrance = phrase && live.rule()(entry);
  return (
    <Line
      title={title}
      phrase={phrase}
      // Titles repeat, so the position tells one from the next.
      detail={joined(
        category?.name,
        floorName,
        !stack && joined(regionName, position),
        hindrance && hindrance !== "floor" && t("filteredOut"),
      )}
      badge={category && <CategoryBadge category={category} size={BADGE} />}
      onPress={() => {
        session.open({ kind: "marker", id, stack });
        if (!stack) session.flyToMarker(id);
      }}
    >
      <RowTick id={id} title={title} />
    </Line>
  );
});

function RowTick({ id, title }: { id: string; title: string }): ReactElement {
  const { t } = useTranslation("map");
  const label = t("foundNamed", { title });
  return (
    <Tick
      label={label}
      subject={id}
      checked={useFound(id)}
      onChange={(found) => setFound(id, found)}
    />
  );
}

interface LineProps {
  title: string;
  phrase: Phrase | undefined;
  detail: string;
  badge: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

function Line({ title, phrase, detail, badge, onPress, children }: LineProps): ReactElement {
  return (
    <View style={[styles.line, { borderColor: usePalette().border }]}>
      <Touch
        aria-label={`${title}, ${detail}`}
        style={styles.target}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <View style={styles.badge}>{badge}</View>
        <View style={styles.words}>
          <Text type="strong" numberOfLines={2}>
            <Marked text={title} ranges={phrase?.rangesIn(title) ?? []} />
          </Text>
          <Text type="caption" color="muted">
            {detail}
          </Text>
        </View>
      </Touch>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  target: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 8 },
  badge: { width: BADGE, alignItems: "center" },
  words: { flex: 1 },
});

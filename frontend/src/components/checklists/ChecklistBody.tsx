import type { ChecklistDetail, ChecklistLocation } from "@ggr/domain/api/checklists";
import { type ScreenshotGroup, screenshotGroups } from "@ggr/domain/checklists/screenshotGroups";
import { ownerOf } from "@ggr/domain/ids";
import type { Tally } from "@ggr/domain/mapView/liveCounts";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isFound } from "../../data/progress/ticks";
import { COLUMN_WIDTH, GUTTER } from "../../theme/metrics";
import { Button } from "../shared/Button";
import { RecycledList } from "../shared/RecycledList";
import { Empty } from "../shared/States";
import { Toggle } from "../shared/Toggle";
import { useBottomSpace } from "../shared/useBottomSpace";
import { FoundBar } from "./FoundBar";
import { LocationCard } from "./LocationCard";
import { useReveal } from "./useReveal";

interface Props {
  checklist: ChecklistDetail;
  tally: Tally;
  /** The id of the location to open at. */
  openAt?: string;
}

const isOpen = ({ id }: ChecklistLocation): boolean => !isFound(id);

export function ChecklistBody({ checklist, tally, openAt }: Props): ReactElement {
  const { t } = useTranslation("checklists");
  const { navigate } = useNavigation();
  const paddingBottom = useBottomSpace();
  const { id, lockedIds, locations } = checklist;
  const [hideFound, setHideFound] = useState(false);
  const [current, setCurrent] = useState({ id: openAt });
  const [laidOut, setLaidOut] = useState(false);
  const { list, frame, row, reveal } = useReveal<ScreenshotGroup<ChecklistLocation>>();

  const groups = useMemo(() => screenshotGroups(locations), [locations]);
  const cards = hideFound ? groups.filter((group) => group.locations.some(isOpen)) : groups;
  const reachable = locations.filter(({ isLocked }) => !isLocked);
  const next = reachable.find(isOpen);
  const mapped = reachable.filter(({ markerId }) => markerId !== null);
  // With nothing but extras to draw, the map says how to unlock them.
  const drawnFrom = mapped.find(isOpen) ?? mapped[0] ?? locations.find(({ isLocked }) => isLocked);

  useEffect(() => setCurrent({ id: openAt }), [openAt]);
  useEffect(() => {
    const index = (list.current?.props.data ?? []).findIndex((group) =>
      group.locations.some((location) => location.id === current.id),
    );
    if (laidOut && index >= 0) void reveal(index);
  }, [current, laidOut, list, reveal]);

  const openMap = useCallback(
    (mapId: string, marker?: string) => navigate("Map", { id: mapId, marker, checklist: id }),
    [navigate, id],
  );

  return (
    <View style={styles.column}>
      <View style={styles.top}>
        <View style={styles.frame}>
          <FoundBar {...tally} locked={lockedIds.length} />
        </View>
        <Toggle label={t("hideFound")} value={hideFound} onChange={setHideFound} />
      </View>
      <View ref={frame} style={styles.frame}>
        <RecycledList
          ref={list}
          data={cards}
          keyExtractor={(group) => String(group.start)}
          getItemType={(group) => (group.screenshotUrl ? "picture" : "words")}
          onLoad={() => setLaidOut(true)}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <Empty icon="task-alt" title={t("allFound")} message={t("allFoundHint")} />
          }
          renderItem={({ item, index }) => (
            <LocationCard
              group={item}
              stripe={index}
              currentId={current.id}
              currentRef={row}
              hideFound={hideFound}
              openMap={openMap}
            />
          )}
        />
      </View>
      <View style={[styles.actions, { paddingBottom: paddingBottom - 8 }]}>
        <Button
          label={t("nextToFind")}
          disabled={!next}
          onPress={() => setCurrent({ id: next?.id })}
          style={styles.action}
        />
        {drawnFrom && (
          <Button
            look="primary"
            label={t("draw")}
            onPress={() => openMap(ownerOf(drawnFrom.id))}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  top: {
    flexDirection: "row",
    alignItems: "center",
    gap: 20,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  actions: { flexDirection: "row", gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
  frame: { flex: 1 },
  list: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  action: { flex: 1, paddingHorizontal: 8 },
});

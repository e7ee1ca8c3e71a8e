import type { ChecklistDetail, ChecklistLocation } from "@ggr/domain/api/checklists";
import { type ScreenshotGroup, screenshotGroups } from "@ggr/domain/checklists/screenshotGroups";
import { ownerOf } from "@ggr/domain/ids";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isFound, useFoundCount } from "../../data/progress/ticks";
import { COLUMN_WIDTH, GUTTER } from "../../theme/metrics";
import { Button } from "../shared/Button";
import { RecycledList } from "../shared/RecycledList";
import { Column, Row } from "../shared/Stack";
import { Empty } from "../shared/States";
import { Toggle } from "../shared/Toggle";
import { useBottomSpace } from "../shared/useBottomSpace";
import { FoundBar } from "./FoundBar";
import { LocationCard } from "./LocationCard";
import { useReveal } from "./useReveal";

interface Props {
  checklist: ChecklistDetail;
  /** The location to open at. */
  markerId?: string;
}

const isOpen = ({ markerId }: ChecklistLocation): boolean => !isFound(markerId);

export function ChecklistBody({ checklist, markerId }: Props): ReactElement {
  const { t } = useTranslation("checklists");
  const { navigate } = useNavigation();
  const paddingBottom = useBottomSpace();
  const { id, locationIds, locations } = checklist;
  const found = useFoundCount(locationIds);
  const [hideFound, setHideFound] = useState(false);
  const [current, setCurrent] = useState({ markerId });
  const [laidOut, setLaidOut] = useState(false);
  const { list, frame, row, reveal } = useReveal<ScreenshotGroup<ChecklistLocation>>();

  const groups = useMemo(() => screenshotGroups(locations), [locations]);
  const cards = hideFound ? groups.filter((group) => group.locations.some(isOpen)) : groups;
  const next = locations.find(isOpen);

  useEffect(() => setCurrent({ markerId }), [markerId]);
  useEffect(() => {
    const index = (list.current?.props.data ?? []).findIndex((group) =>
      group.locations.some((location) => location.markerId === current.markerId),
    );
    if (laidOut && index >= 0) void reveal(index);
  }, [current, laidOut, list, reveal]);

  // A map that is already open underneath is reused, so that going to and fro stacks up no canvases.
  const openMap = useCallback(
    (mapId: string, marker?: string) =>
      navigate("Map", { id: mapId, marker, checklist: id }, { pop: true }),
    [navigate, id],
  );

  return (
    <Column flex={1} width="100%" maxWidth={COLUMN_WIDTH} alignSelf="center">
      <Row paddingHorizontal="gutter" paddingVertical={4} gap={20}>
        <Column flex={1}>
          <FoundBar found={found} total={locationIds.length} />
        </Column>
        <Toggle label={t("hideFound")} value={hideFound} onChange={setHideFound} />
      </Row>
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
              currentId={current.markerId}
              currentRef={row}
              hideFound={hideFound}
              openMap={openMap}
            />
          )}
        />
      </View>
      <Row gap={8} paddingHorizontal="gutter" paddingTop={8} paddingBottom={paddingBottom - 8}>
        <Button
          label={t("nextToFind")}
          disabled={!next}
          onPress={() => setCurrent({ markerId: next?.markerId })}
          style={styles.action}
        />
        <Button
          look="primary"
          label={t("draw")}
          onPress={() => openMap(ownerOf(next?.markerId ?? locationIds[0] ?? ""))}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  list: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  action: { flex: 1, paddingHorizontal: 8 },
});

import { touches } from "@ggr/domain/mapView/places";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLive } from "../../data/mapView/useLiveMarkers";
import { Button } from "../shared/Button";
import { Choices } from "../shared/Choices";
import { Sheet } from "../shared/Sheet";
import { Column, Row } from "../shared/Stack";
import { Empty } from "../shared/States";
import { Text } from "../shared/Text";
import { EntryList } from "./EntryList";
import type { LoadedSession } from "./session";

/** All that the floor draws, or its chosen region, as a list: the map for a screen reader. */
export function ListSheet({ session }: { session: LoadedSession }): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "list" });
  const { live, floor, region, places: allPlaces, close, showRegion } = session;
  const filter = useLive(live, () => live.filter);
  // A row that is ticked stays until the list is opened again, so that focus is not lost.
  const markers = useMemo(() => {
    const shown = live.shown();
    return region ? shown.filter((marker) => live.table.isWithin(marker, region.bounds)) : shown;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `filter` decides what is shown
  }, [live, filter, region]);
  const places = useMemo(
    () =>
      allPlaces.filter(
        (place) => place.floorId === floor.id && (!region || touches(place, region.bounds)),
      ),
    [allPlaces, floor, region],
  );
  const lists = { markers, places };
  const [listed, setListed] = useState<keyof typeof lists>(
    markers.length === 0 && places.length > 0 ? "places" : "markers",
  );
  const options = (["markers", "places"] as const).map((value) => ({
    value,
    label: t(value, { count: lists[value].length }),
  }));

  return (
    <Sheet tall title={t("title")} onClose={close}>
      {region && (
        <Row paddingLeft="gutter">
          <Column flex={1}>
            <Text color="muted">
              {t("inRegion", { count: markers.length, region: region.name })}
            </Text>
          </Column>
          <Button look="quiet" label={t("wholeFloor")} onPress={() => showRegion(undefined)} />
        </Row>
      )}
      {places.length > 0 && (
        <Column paddingHorizontal="gutter" paddingVertical={4}>
          <Choices label={t("what")} options={options} value={listed} onChange={setListed} />
        </Column>
      )}
      <EntryList
        session={session}
        entries={lists[listed]}
        empty={<Empty icon="filter-list-off" title={t("empty")} message={t("emptyHint")} />}
      />
    </Sheet>
  );
}

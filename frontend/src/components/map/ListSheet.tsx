import { placesOf } from "@ggr/domain/mapView/places";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "../shared/Choices";
import { Sheet } from "../shared/Sheet";
import { Column } from "../shared/Stack";
import { Empty } from "../shared/States";
import { EntryList } from "./EntryList";
import type { LoadedSession } from "./session";

/** All that the floor draws, as a list: the map for a screen reader. */
export function ListSheet({ session }: { session: LoadedSession }): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "list" });
  const { map, shapes, counts, filter, close } = session;
  // A row that is ticked stays until the list is opened again, so that focus is not lost.
  const markers = useMemo(() => counts.shown(filter), [counts, filter]);
  const places = useMemo(
    () => placesOf(map, shapes).filter(({ floorId }) => floorId === filter.floorId),
    [map, shapes, filter],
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

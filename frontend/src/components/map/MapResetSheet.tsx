import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLive } from "../../data/mapView/useLiveMarkers";
import { foundWithin } from "../../data/progress/ticks";
import { ResetRow, ResetSheet } from "../checklists/ResetSheet";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { Icon } from "../shared/Icon";
import type { LoadedSession } from "./session";

export function MapResetSheet({ session }: { session: LoadedSession }): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "reset" });
  const { map, markers, live, close } = session;
  const { counts } = live;
  useLive(live, () => live.tickRevision);
  const [categories] = useState(() =>
    map.categories.filter(({ id }) => counts.ofCategory(id).found > 0),
  );
  const found = map.categories.reduce((sum, { id }) => sum + counts.ofCategory(id).found, 0);
  return (
    <ResetSheet note={t("everyFloor")} onClose={close}>
      <ResetRow
        name={t("wholeMap")}
        badge={<Icon name="map" size={32} color="cyanText" />}
        tally={{ found, total: markers.count }}
        // Also the ticks of markers that are locked or gone, which would otherwise come back.
        tickIds={() => [...foundWithin(map.id).keys()]}
      />
      {categories.map((category) => (
        <ResetRow
          key={category.id}
          name={category.name}
          badge={<CategoryBadge category={category} size={32} />}
          tally={counts.ofCategory(category.id)}
          tickIds={() => counts.foundIds(category.id)}
        />
      ))}
    </ResetSheet>
  );
}

import type { Tally } from "@ggr/domain/mapView/liveCounts";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { showNotice } from "../../data/notices";
import { foundWithin, resetFound } from "../../data/progress/ticks";
import { useProgressVersion } from "../../data/progress/useProgress";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { Button } from "../shared/Button";
import { Icon } from "../shared/Icon";
import { ListRow } from "../shared/ListRow";
import { Sheet } from "../shared/Sheet";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";
import type { LoadedSession } from "./session";

export function ResetSheet({ session }: { session: LoadedSession }): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "reset" });
  const { map, markers, counts, close } = session;
  useProgressVersion();
  const [categories] = useState(() =>
    map.categories.filter(({ id }) => counts.ofCategory(id).found > 0),
  );
  const found = map.categories.reduce((sum, { id }) => sum + counts.ofCategory(id).found, 0);
  return (
    <Sheet title={t("title")} onClose={close}>
      <Text color="muted">{t("everyFloor")}</Text>
      <Column>
        <ResetRow
          name={t("wholeMap")}
          badge={<Icon name="map" size={32} color="cyanText" />}
          tally={{ found, total: markers.count }}
          // Also the ticks of markers that are locked or gone, which would otherwise come back.
          markerIds={() => [...foundWithin(map.id).keys()]}
        />
        {categories.map((category) => (
          <ResetRow
            key={category.id}
            name={category.name}
            badge={<CategoryBadge category={category} size={32} />}
            tally={counts.ofCategory(category.id)}
            markerIds={() => counts.foundIds(category.id)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

interface RowProps {
  name: string;
  badge: ReactNode;
  tally: Tally;
  markerIds: () => string[];
}

/** Its Undo stays for as long as the sheet does, well after the notice has gone. */
function ResetRow({ name, badge, tally, markerIds }: RowProps): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const [done, setDone] = useState<{ undo: () => void } | null>(null);
  const undoable = tally.found === 0 && done;

  function press(): void {
    if (!undoable) return setDone({ undo: resetFound(markerIds()) });
    undoable.undo();
    showNotice(null);
    setDone(null);
  }

  return (
    <ListRow
      title={name}
      detail={t("foundOf", { ...tally })}
      leading={badge}
      trailing={
        <Button
          look={undoable ? "outline" : "danger"}
          label={undoable ? t("common:undo") : t("reset.do")}
          aria-label={t(undoable ? "reset.undoNamed" : "reset.doNamed", { name })}
          disabled={!undoable && tally.found === 0}
          onPress={press}
        />
      }
    />
  );
}

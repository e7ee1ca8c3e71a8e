import { countedIds, firstOpenStep, type MapPath } from "@ggr/domain/mapView/paths";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isFound, useFoundCount } from "../../data/progress/ticks";
import { ListRow } from "../shared/ListRow";
import { Sheet } from "../shared/Sheet";
import { Column } from "../shared/Stack";
import type { MapSession } from "./session";

/** Chooses a route or a checklist to draw and follow. */
export function PathsSheet({ session }: { session: MapSession }): ReactElement {
  const { t } = useTranslation("map");
  const { paths, goToStep, close } = session;

  function follow(path: MapPath): void {
    close();
    goToStep(path, firstOpenStep(path.steps, isFound));
  }

  return (
    <Sheet title={t("paths.title")} onClose={close}>
      <Column>
        {paths.map((path) => (
          <PathRow key={`${path.kind} ${path.id}`} path={path} onPress={() => follow(path)} />
        ))}
      </Column>
    </Sheet>
  );
}

function PathRow({ path, onPress }: { path: MapPath; onPress: () => void }): ReactElement {
  const { t } = useTranslation("map");
  const { kind, name } = path;
  const ids = countedIds(path);
  const tally = { found: useFoundCount(ids), total: ids.length };
  const detail = `${t(`paths.${kind}`)} · ${t("foundOf", tally)}`;
  return <ListRow icon={kind} title={name} detail={detail} onPress={onPress} />;
}

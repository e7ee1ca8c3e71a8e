import type { Zone } from "@ggr/domain/content/map";
import { boundsOf } from "@ggr/domain/map/geometry";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../shared/Button";
import { Sheet } from "../shared/Sheet";
import { Text } from "../shared/Text";
import type { MapSession } from "./session";

interface Props {
  session: MapSession;
  zone: Zone;
  onHeight: (height: number) => void;
}

export function ZoneSheet({ session, zone, onHeight }: Props): ReactElement {
  const { t } = useTranslation("map");
  const { canvas, close } = session;
  return (
    <Sheet seeThrough title={zone.title || t("list.zone")} onClose={close} onHeight={onHeight}>
      {!!zone.description && <Text>{zone.description}</Text>}
      <Button
        icon="center-focus-strong"
        label={t("zoomToZone")}
        onPress={() => canvas.current?.fitBounds(boundsOf(zone.polygon))}
      />
    </Sheet>
  );
}

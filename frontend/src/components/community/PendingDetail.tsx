import type { Marker } from "@ggr/domain/content/map";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { PrivatePicture } from "../shared/PrivatePicture";
import type { MapSession } from "../map/session";
import { Text } from "../shared/Text";

/** For the sheet of a marker that waits for review, which the map's own table does not hold. */
export function PendingDetail({
  session,
  marker,
}: {
  session: MapSession;
  marker: Marker;
}): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "marker" });
  const { change, canvas } = session;
  const { floorId, x, y, title, imageUrl } = marker;
  useEffect(() => {
    change({ floorId });
    canvas.current?.flyTo([x, y]);
  }, [change, canvas, floorId, x, y]);
  return (
    <>
      <Text type="strong" color="violetText">
        {t("pendingDetail")}
      </Text>
      {imageUrl && <PrivatePicture url={imageUrl} alt={t("photoOf", { title })} />}
    </>
  );
}

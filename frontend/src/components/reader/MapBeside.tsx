import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MapButton } from "../map/MapButton";
import { type AdmittedMap, MapGate } from "../map/MapGate";
import { MapPanel } from "../map/MapPanel";
import { MapStage } from "../map/MapStage";
import type { PageBeside } from "../map/MarkerSheet";
import { type ChosenMarkers, type MapSession, OF_A_SPOT, useMapSession } from "../map/session";
import { useChosenView } from "../map/useChosenView";
import { useOpeningView } from "../map/useOpeningView";
import { BehindSheets } from "../shared/BehindSheets";
import type { PageMap, Pointing } from "./usePageMap";

export interface MapBesideProps {
  mapId: string;
  pageMap: PageMap;
  page: PageBeside;
  closeButton: ReactElement;
  /** For what stands in for the map. */
  frame(state: ReactElement): ReactElement;
}

/** The map beside the page. It shows the page's markers, and goes where the page points. */
export function MapBeside(props: MapBesideProps): ReactElement {
  const { t } = useTranslation("map");
  const { mapId, frame } = props;
  const { markerIds: ids, showMap: openMap } = props.pageMap;
  const [isOn, setOn] = useState(true);
  const chosen =
    ids.length > 0 ? { label: t("chosen.thisPage"), ids, isOn, setOn, openMap } : undefined;
  return (
    <MapGate key={mapId} mapId={mapId} meanwhile={frame}>
      {(admitted) => <OpenMap {...props} {...admitted} chosen={chosen} />}
    </MapGate>
  );
}

function OpenMap(
  props: MapBesideProps & AdmittedMap & { chosen: ChosenMarkers | undefined },
): ReactElement {
  const { map, remembered, chosen, pageMap, page, closeButton } = props;
  const { t } = useTranslation("map");
  const session = useMapSession(map, remembered, chosen);
  const [sheetHeight, setSheetHeight] = useState(0);
  useOpeningView(session, false);
  useChosenView(session);
  useFollowPage(session, page.id, pageMap.pointing);

  const buttons = (
    <>
      {closeButton}
      <MapButton
        icon="list"
        label={t("list.title")}
        onPress={() => session.open({ kind: "list" })}
      />
    </>
  );
  return (
    <>
      <BehindSheets style={styles.fill}>
        <MapStage
          session={session}
          sheetHeight={sheetHeight}
          pointedId={pageMap.pointing?.id}
          buttons={buttons}
        />
      </BehindSheets>
      <MapPanel session={session} beside={page} onHeight={setSheetHeight} />
    </>
  );
}

/** Reading on shuts a sheet about one spot. Any other is work in hand, and the map waits for it. */
function useFollowPage(
  session: MapSession,
  pageId: string | undefined,
  pointing: Pointing | undefined,
): void {
  const { panel, markers, open, close, flyToMarker } = session;
  const isOfASpot = !!panel && OF_A_SPOT.includes(panel.kind);
  const leavePage = useEffectEvent(() => isOfASpot && close());
  useEffect(() => void leavePage(), [pageId]);

  const follow = useEffectEvent(({ id, by }: Pointing) => {
    if (by === "link") open({ kind: "marker", id });
    else if (by === "scroll" && isOfASpot) close();
    else if (panel) return;
    flyToMarker(id);
  });
  const loaded = !!markers;
  useEffect(() => pointing && follow(pointing), [pointing, loaded]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

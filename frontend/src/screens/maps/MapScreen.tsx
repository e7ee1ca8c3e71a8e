import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackToReading } from "../../components/map/BackToReading";
import { type AdmittedMap, MapGate } from "../../components/map/MapGate";
import { MapPanel } from "../../components/map/MapPanel";
import { MapStage } from "../../components/map/MapStage";
import { useMapSession } from "../../components/map/session";
import { useChosenView } from "../../components/map/useChosenView";
import { useMapLink } from "../../components/map/useMapLink";
import { useOpeningView } from "../../components/map/useOpeningView";
import { IconButton } from "../../components/shared/IconButton";
import { Pane } from "../../components/shared/Pane";
import { Screen } from "../../components/shared/Screen";
import { useStayAwake } from "../../components/shared/useStayAwake";
import type { RouteProps } from "../../navigation/screenTable";
import { useLinkedChoice } from "./useLinkedChoice";

type Link = RouteProps<"Map">["route"]["params"];

export default function MapScreen({ route: { params } }: RouteProps<"Map">): ReactElement {
  const { t } = useTranslation("map");
  useStayAwake();
  return (
    <MapGate
      key={params.id}
      mapId={params.id}
      meanwhile={(state, name) => (
        <Screen title={name ?? t("title")} scroll>
          {state}
        </Screen>
      )}
    >
      {(admitted) => <OpenMap {...admitted} link={params} />}
    </MapGate>
  );
}

function OpenMap({ map, remembered, link }: AdmittedMap & { link: Link }): ReactElement {
  const { t } = useTranslation("map");
  const session = useMapSession(map, remembered, useLinkedChoice(link));
  const { open } = session;
  const [sheetHeight, setSheetHeight] = useState(0);
  useMapLink(session, link);
  useOpeningView(session, !!(link.marker ?? link.checklist));
  useChosenView(session);

  const actions = useMemo(
    () => (
      <>
        <BackToReading gameId={map.gameId} />
        <IconButton icon="list" label={t("list.title")} onPress={() => open({ kind: "list" })} />
        <IconButton
          icon="search"
          label={t("search.title")}
          onPress={() => open({ kind: "search" })}
        />
      </>
    ),
    [map.gameId, open, t],
  );
  return (
    <Pane>
      <Screen
        title={map.name}
        actions={actions}
        overlay={<MapPanel session={session} onHeight={setSheetHeight} />}
      >
        <MapStage session={session} sheetHeight={sheetHeight} />
      </Screen>
    </Pane>
  );
}

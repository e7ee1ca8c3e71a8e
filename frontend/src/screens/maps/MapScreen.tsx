import type { GameMap } from "@ggr/domain/content/map";
import { gameOf } from "@ggr/domain/ids";
import { useNavigationState, useRoute } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { LockedExtra } from "../../components/map/LockedExtra";
import { MapPanel } from "../../components/map/MapPanel";
import { MapStage } from "../../components/map/MapStage";
import { useMapSession } from "../../components/map/session";
import { useMapLink } from "../../components/map/useMapLink";
import { useOpeningView } from "../../components/map/useOpeningView";
import { FaultStrip } from "../../components/shared/FaultStrip";
import { IconButton } from "../../components/shared/IconButton";
import { Pane } from "../../components/shared/Pane";
import { Screen } from "../../components/shared/Screen";
import { Loaded, Loading } from "../../components/shared/States";
import { isGone } from "../../data/api/client";
import { useChecklists } from "../../data/checklists/checklists";
import { isLocked, useGameMap, useMapShapes, useMarkerTable } from "../../data/maps/maps";
import { type RememberedView, useRememberedView } from "../../data/mapView/mapView";
import type { RouteProps } from "../../navigation/screenTable";

type Link = RouteProps<"Map">["route"]["params"];

export default function MapScreen({ route: { params } }: RouteProps<"Map">): ReactElement {
  return <MapGate key={params.id} link={params} />;
}

/** Starts all of the map's reads side by side, and stands in until it can be drawn. */
function MapGate({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation("map");
  const query = useGameMap(link.id);
  const remembered = useRememberedView(link.id);
  const table = useMarkerTable(link.id);
  useMapShapes(link.id);
  const map = query.data;
  const locked = isLocked(table.error);
  // An extra map's tiles are refused too, so none is asked for until the server has let us in.
  const admitted = !locked && !isGone(query.error) && (!map?.isExtra || table.data !== undefined);

  if (map && remembered && admitted)
    return <OpenMap map={map} remembered={remembered} link={link} />;
  return (
    <Screen title={map?.name ?? t("title")} scroll>
      {locked ? (
        <LockedExtra gameId={gameOf(link.id)} />
      ) : (
        <Loaded query={query}>{() => <Loaded query={table}>{() => <Loading />}</Loaded>}</Loaded>
      )}
    </Screen>
  );
}

interface Props {
  map: GameMap;
  remembered: RememberedView;
  link: Link;
}

function OpenMap({ map, remembered, link }: Props): ReactElement {
  const { t } = useTranslation("map");
  const session = useMapSession(map, remembered);
  const { panel, open } = session;
  const [sheetHeight, setSheetHeight] = useState(0);
  const besideMap = ["marker", "stack", "zone", "placing"].includes(panel?.kind ?? "");
  const { key } = useRoute();
  const buried = useNavigationState(({ routes }) =>
    routes
      .slice(routes.findIndex((route) => route.key === key))
      .slice(1)
      .some(({ name }) => name === "Map"),
  );
  const reads = [useMarkerTable(map.id), useMapShapes(map.id), useChecklists(map.gameId)];
  useMapLink(session, link);
  useOpeningView(session, !!(link.marker ?? link.checklist));

  const actions = (
    <>
      <IconButton icon="list" label={t("list.title")} onPress={() => open({ kind: "list" })} />
      <IconButton
        icon="search"
        label={t("search.title")}
        onPress={() => open({ kind: "search" })}
      />
    </>
  );
  return (
    <Pane>
      <Screen
        title={map.name}
        actions={actions}
        overlay={<MapPanel session={session} onHeight={setSheetHeight} />}
      >
        <FaultStrip queries={reads} />
        <MapStage session={session} sheetHeight={besideMap ? sheetHeight : null} buried={buried} />
      </Screen>
    </Pane>
  );
}

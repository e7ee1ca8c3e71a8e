import type { Camera } from "@ggr/domain/map/camera";
import { useNavigationState, useRoute } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useChecklists } from "../../data/checklists/checklists";
import { useMapShapes, useMarkerTable } from "../../data/maps/maps";
import { noteMapTap } from "../../data/preview/previewing";
import { TAB_BAR_HEIGHT } from "../../theme/metrics";
import { usePlayerLayers } from "../community/usePlayerLayers";
import { MapCanvas } from "../mapCanvas/MapCanvas";
import type { MapTap } from "../mapCanvas/types";
import { Button } from "../shared/Button";
import { FaultStrip } from "../shared/FaultStrip";
import { useDockWidth } from "../shared/useDockWidth";
import { useNoticeClearance } from "../shared/useNoticeClearance";
import { Floating } from "./MapButton";
import { MapChips } from "./MapChips";
import { MapTools, TOOL_SIDE, toolLayoutIn } from "./MapTools";
import type { MapSession, Panel } from "./session";
import { Stepper } from "./Stepper";

const EDGE = 12;
/** A notice lies above whatever covers the foot, and no lower than a tab bar would. */
const NOTICE_ROOM = 64;
/** With less of the map uncovered below the chips, they give way to the selected marker. */
const LEAST_OPEN = 120;
/** The sheets that the map's view keeps clear of. */
const BESIDE_THE_VIEW: Panel["kind"][] = ["marker", "stack", "zone", "placing"];

interface Props {
  session: MapSession;
  /** As `MapPanel` last told it. */
  sheetHeight: number;
  /** A marker to single out while no sheet is about another. */
  pointedId?: string;
  /** Buttons ahead of the map's own, where there is no bar to hold them. */
  buttons?: ReactNode;
}

/** Another map lies over this one. Browsers allow only a few canvases, so this one lets go. */
function useIsBuried(): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) =>
    routes
      .slice(routes.findIndex((route) => route.key === key) + 1)
      .some(({ name }) => name === "Map"),
  );
}

/** The canvas and all that floats over it. It fills its parent, and goes by that one's size. */
export function MapStage(props: Props): ReactElement {
  const { session, pointedId = null, buttons } = props;
  const { map, floor, live, shapes, remembered, followed, canvas, panel } = session;
  const sheetHeight = panel && BESIDE_THE_VIEW.includes(panel.kind) ? props.sheetHeight : null;
  const buried = useIsBuried();
  const reads = [useMarkerTable(map.id), useMapShapes(map.id), useChecklists(map.gameId)];
  const { camera: initialCamera } = remembered.view;
  const own = usePlayerLayers(session);
  const { bottom } = useSafeAreaInsets();
  const bearing = useSharedValue(initialCamera?.bearing ?? 0);
  const [tilted, setTilted] = useState((initialCamera?.pitch ?? 0) > 0);
  const [{ width, height }, setSize] = useState({ width: Infinity, height: Infinity });
  const [chipsHeight, setChipsHeight] = useState(TOOL_SIDE);
  const [stepperHeight, setStepperHeight] = useState(0);
  const path = useMemo(() => followed && { ...followed.path, current: followed.step }, [followed]);

  const stepping = sheetHeight === null && followed;
  const panelHeight = sheetHeight ?? (followed ? stepperHeight : null);
  const dockWidth = useDockWidth();
  const covered = dockWidth === null ? (panelHeight ?? bottom) : bottom;
  const docked = panelHeight === null ? 0 : (dockWidth ?? 0);
  const cramped = panelHeight !== null && height - covered - chipsHeight < LEAST_OPEN;
  const layout = toolLayoutIn({
    width: width - docked,
    height: height - Math.max(covered, bottom + TAB_BAR_HEIGHT) - NOTICE_ROOM,
  });
  useNoticeClearance(stepping ? stepperHeight : 0, stepping ? dockWidth : null);

  function onTap(tap: MapTap): void {
    if ("point" in tap) noteMapTap(floor, tap.point);
    if (own.takeTap(tap)) return;
    if (tap.kind === "marker" || tap.kind === "stack" || tap.kind === "zone") session.open(tap);
    else session.close();
  }

  function onCameraSettled(camera: Camera): void {
    setTilted(camera.pitch > 0);
    remembered.rememberCamera(camera);
  }

  // A screen that is covered by another measures nothing on the web.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > 0) setSize(layout);
  };

  return (
    <>
      <FaultStrip queries={reads} />
      <View style={styles.stage} onLayout={measure}>
        {!buried && (
          <MapCanvas
            ref={canvas}
            map={map}
            floor={floor}
            markers={live}
            shapes={shapes}
            selectedMarkerId={panel?.kind === "marker" ? panel.id : pointedId}
            selectedZoneId={panel?.kind === "zone" ? panel.zone.id : null}
            path={path}
            initialCamera={initialCamera}
            topInset={cramped ? 0 : chipsHeight + EDGE}
            bottomInset={covered}
            leftInset={docked}
            rightInset={layout === "column" ? TOOL_SIDE + EDGE : 0}
            bearing={bearing}
            onCameraSettled={onCameraSettled}
            pins={own.pins}
            onTap={onTap}
            onLongPress={own.startNote}
            onShowList={() => session.open({ kind: "list" })}
          />
        )}
        <View style={styles.controls}>
          <View style={[styles.top, { left: docked }, cramped && styles.givenWay]}>
            <MapChips
              session={session}
              onHeight={(measured) => measured > 0 && setChipsHeight(measured)}
            />
            <MapTools
              canvas={canvas}
              open={session.open}
              hasPaths={session.paths.length > 0}
              layout={layout}
              bearing={bearing}
              tilted={tilted}
              onAddMarker={own.startMarker}
            >
              {buttons}
            </MapTools>
          </View>
          <MarkersFailure mapId={map.id} />
          {stepping && <Stepper session={session} {...stepping} onHeight={setStepperHeight} />}
        </View>
      </View>
    </>
  );
}

/** A map without its markers must not pass for an empty one. */
function MarkersFailure({ mapId }: { mapId: string }): ReactElement | null {
  const { t } = useTranslation("map");
  const { data, errorUpdateCount, isFetching, refetch } = useMarkerTable(mapId);
  // The error itself is cleared at every new try.
  if (data || errorUpdateCount === 0) return null;
  return (
    <Floating style={styles.failure}>
      <Button
        look="quiet"
        icon="refresh"
        label={t("markersFailed")}
        busy={isFetching}
        onPress={() => void refetch()}
      />
    </Floating>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  controls: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  top: {
    position: "absolute",
    top: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 8,
    padding: EDGE,
    pointerEvents: "box-none",
  },
  givenWay: { display: "none" },
  failure: { position: "absolute", top: "40%", alignSelf: "center", maxWidth: "90%" },
});

import type { Camera } from "@ggr/domain/map/camera";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMarkerTable } from "../../data/maps/maps";
import { usePlayerLayers } from "../community/usePlayerLayers";
import { MapCanvas } from "../mapCanvas/MapCanvas";
import type { MapTap } from "../mapCanvas/types";
import { Button } from "../shared/Button";
import { useDockWidth } from "../shared/useDockWidth";
import { CameraButtons, Compass } from "./CameraButtons";
import { Floating, MapButton } from "./MapButton";
import { MapChips } from "./MapChips";
import type { MapSession } from "./session";
import { Stepper } from "./Stepper";

const EDGE = 12;
/** One row of chips. */
const TOP_INSET = 46 + EDGE;
/** With less of the map uncovered than this, the camera buttons would hide the rest of it. */
const ROOM_FOR_BUTTONS = 300;

interface Props {
  session: MapSession;
  /** How much of the map the open sheet covers; null when there is none. */
  sheetHeight: number | null;
}

/** The canvas and all that floats over it. */
export function MapStage({ session, sheetHeight }: Props): ReactElement {
  const { t } = useTranslation(["map", "community"]);
  const { map, floor, markers, shapes, view, filter, paths, followed, canvas, panel } = session;
  const own = usePlayerLayers(session);
  const { bottom } = useSafeAreaInsets();
  const bearing = useSharedValue(view.camera?.bearing ?? 0);
  const [tilted, setTilted] = useState((view.camera?.pitch ?? 0) > 0);
  const [height, setHeight] = useState(0);
  const [stepperHeight, setStepperHeight] = useState(0);
  const path = useMemo(
    () => followed && { markerIds: followed.path.markerIds, current: followed.step },
    [followed],
  );
  const stepping = sheetHeight === null && followed;
  const docked = useDockWidth() !== null;
  const covered = docked ? bottom : (sheetHeight ?? (followed ? stepperHeight : bottom));
  const cramped = covered > bottom && height - covered < ROOM_FOR_BUTTONS;

  function onTap(tap: MapTap): void {
    if (own.takeTap(tap)) return;
    if (tap.kind === "marker" || tap.kind === "stack" || tap.kind === "zone") session.open(tap);
    else session.close();
  }

  function onCameraSettled(camera: Camera): void {
    setTilted(camera.pitch > 0);
    session.rememberCamera(camera);
  }

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <MapCanvas
        ref={canvas}
        map={map}
        floor={floor}
        markers={markers}
        shapes={shapes}
        hiddenCategories={filter.hiddenCategories}
        foundMode={filter.foundMode}
        selectedMarkerId={panel?.kind === "marker" ? panel.id : null}
        selectedZoneId={panel?.kind === "zone" ? panel.zone.id : null}
        path={path}
        initialCamera={view.camera}
        topInset={TOP_INSET}
        bottomInset={covered}
        bearing={bearing}
        onCameraSettled={onCameraSettled}
        pins={own.pins}
        onTap={onTap}
        onLongPress={own.startNote}
      />
      <View style={styles.controls}>
        <View style={styles.top}>
          <MapChips session={session} />
          <View style={styles.tools}>
            <Compass canvas={canvas} bearing={bearing} />
            {paths.length > 0 && (
              <MapButton
                icon="route"
                label={t("paths.title")}
                onPress={() => session.open({ kind: "paths" })}
              />
            )}
            <MapButton
              icon="add-location-alt"
              label={t("community:marker.add")}
              onPress={own.startMarker}
            />
          </View>
        </View>
        <MarkersFailure mapId={map.id} />
        <View style={[styles.camera, { bottom: covered + EDGE }]}>
          {!cramped && <CameraButtons canvas={canvas} tilted={tilted} />}
        </View>
        {stepping && <Stepper session={session} {...stepping} onHeight={setStepperHeight} />}
      </View>
    </View>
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
  controls: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  top: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 8,
    padding: EDGE,
    pointerEvents: "box-none",
  },
  tools: { gap: 8, pointerEvents: "box-none" },
  camera: { position: "absolute", right: EDGE, pointerEvents: "box-none" },
  failure: { position: "absolute", top: "40%", alignSelf: "center", maxWidth: "90%" },
});

import { type Stage, stageFor } from "@ggr/domain/map/camera";
import type { Move } from "@ggr/domain/map/flight";
import { type ReactElement, useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { scheduleOnUI } from "react-native-worklets";
import { RawTouches } from "../../platform/RawTouches";
import { useMouseAndKeys } from "../../platform/useMouseAndKeys";
import { mapInkFor } from "../../theme/mapInk";
import { usePalette } from "../../theme/usePalette";
import type { HitTester } from "./MapPainter";
import { PainterHost } from "./PainterHost";
import type { MapCanvasProps } from "./types";
import { useCamera } from "./useCamera";
import { useCameraDriver } from "./useCameraDriver";

/** The map itself. It fills its parent, and renders nothing in React while the camera moves. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { map, floor, topInset = 0, bottomInset = 0, leftInset, rightInset } = props;
  const { t } = useTranslation("mapCanvas");
  const ink = mapInkFor(usePalette());
  const surface = useRef<View>(null);
  const hitTester = useRef<HitTester>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const stage = useMemo<Stage | null>(() => {
    const screen = { width, height, topInset, bottomInset, leftInset, rightInset };
    return width > 0 ? stageFor(floor, map.markerCount, screen) : null;
  }, [floor, map.markerCount, width, height, topInset, bottomInset, leftInset, rightInset]);
  const driver = useCameraDriver(props, hitTester);
  useCamera(driver, stage, props);
  const move = useCallback(
    (asked: Move, animate: boolean) => scheduleOnUI(driver.move, asked, animate),
    [driver],
  );
  useMouseAndKeys(surface, move, t("keys"));

  // A screen that is covered by another measures nothing on the web.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  };

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: ink.backdrop }]}>
      <RawTouches view={surface} listener={driver}>
        <View
          ref={surface}
          testID="map-canvas"
          aria-label={t("label", { name: map.name })}
          collapsable={false}
          onLayout={measure}
          style={StyleSheet.absoluteFill}
        >
          {stage && (
            <PainterHost
              ref={hitTester}
              content={props}
              stage={stage}
              ink={ink}
              driver={driver}
              onShowList={props.onShowList}
            />
          )}
        </View>
      </RawTouches>
    </View>
  );
}

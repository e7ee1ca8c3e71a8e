import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { hasMouse } from "../../platform/useMouseAndKeys";
import { usePalette } from "../../theme/usePalette";
import { IconButton } from "../shared/IconButton";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { Floating, MapButton } from "./MapButton";
import type { MapSession } from "./session";

const TURN = Math.PI / 6;
const GAP = 8;
/** A button and its border. */
export const TOOL_SIDE = 46;
/** What a row of tools must leave for the chips beside it. */
const CHIP_ROOM = 240;

/** Down the right side, along the top, or only the compass. */
export type ToolLayout = "column" | "row" | "compass";

export function toolLayoutIn(room: { width: number; height: number }): ToolLayout {
  const length = (hasMouse() ? 8 : 4) * (TOOL_SIDE + GAP);
  if (room.height >= length) return "column";
  return room.width >= length + CHIP_ROOM ? "row" : "compass";
}

interface Props extends Pick<MapSession, "canvas" | "open"> {
  hasPaths: boolean;
  layout: ToolLayout;
  bearing: SharedValue<number>;
  tilted: boolean;
  onAddMarker: () => void;
  /** Buttons that come first, in any layout. */
  children?: ReactNode;
}

/** Fingers zoom and turn the map by themselves, so only a mouse gets buttons for that. */
export const MapTools = memo(function MapTools(props: Props): ReactElement {
  const { canvas, open, hasPaths, layout, bearing, tilted, onAddMarker, children } = props;
  const { t } = useTranslation(["map", "community"]);
  const along = { flexDirection: layout === "row" ? "row" : "column" } as const;
  const turn = (radians: number) => () => canvas.current?.rotateBy(radians);
  const zoom = (levels: number) => () => canvas.current?.zoomBy(levels);
  const first = (
    <>
      {children}
      <Compass canvas={canvas} bearing={bearing} />
    </>
  );
  if (layout === "compass") return <View style={styles.tools}>{first}</View>;
  return (
    <View style={[styles.tools, along]}>
      {first}
      <Floating>
        <Touch
          aria-label={t(tilted ? "camera.flatten" : "camera.tilt")}
          onPress={() => canvas.current?.toggleTilt()}
          style={styles.centred}
        >
          <Text type="button" color={tilted ? "cyanText" : "text"} maxFontSizeMultiplier={1.3}>
            {t(tilted ? "camera.flattenSign" : "camera.tiltSign")}
          </Text>
        </Touch>
      </Floating>
      {hasMouse() && (
        <>
          <Floating style={along}>
            <IconButton icon="add" label={t("camera.zoomIn")} onPress={zoom(1)} />
            <IconButton icon="remove" label={t("camera.zoomOut")} onPress={zoom(-1)} />
          </Floating>
          <Floating style={along}>
            <IconButton icon="rotate-left" label={t("camera.rotateLeft")} onPress={turn(-TURN)} />
            <IconButton icon="rotate-right" label={t("camera.rotateRight")} onPress={turn(TURN)} />
          </Floating>
        </>
      )}
      <MapButton icon="add-location-alt" label={t("community:marker.add")} onPress={onAddMarker} />
      {hasPaths && (
        <MapButton icon="route" label={t("paths.title")} onPress={() => open({ kind: "paths" })} />
      )}
    </View>
  );
});

/** Its needle points to the top of the floor. */
function Compass({ canvas, bearing }: Pick<Props, "canvas" | "bearing">): ReactElement {
  const { t } = useTranslation("map");
  const palette = usePalette();
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${bearing.get()}rad` }] }));
  return (
    <Floating>
      <Touch
        aria-label={t("camera.compass")}
        onPress={() => canvas.current?.reset()}
        style={styles.centred}
      >
        <Animated.View aria-hidden style={turned}>
          <Svg width={28} height={28} viewBox="-14 -14 28 28">
            <Path d="M0-13 5 0H-5Z" fill={palette.error} />
            <Path d="M0 13 5 0H-5Z" fill={palette.muted} />
          </Svg>
        </Animated.View>
      </Touch>
    </Floating>
  );
}

const styles = StyleSheet.create({
  tools: { gap: GAP, pointerEvents: "box-none" },
  centred: { alignItems: "center", justifyContent: "center" },
});

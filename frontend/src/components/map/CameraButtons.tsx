import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "../../theme/usePalette";
import { IconButton } from "../shared/IconButton";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { Floating } from "./MapButton";
import type { MapSession } from "./session";

const TURN = Math.PI / 6;

type Props = Pick<MapSession, "canvas">;

/** Everything that two fingers do, for one thumb. */
export function CameraButtons({ canvas, tilted }: Props & { tilted: boolean }): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "camera" });
  const turn = (radians: number) => () => canvas.current?.rotateBy(radians);
  const zoom = (levels: number) => () => canvas.current?.zoomBy(levels);
  return (
    <View style={styles.corner}>
      <Floating style={styles.row}>
        <IconButton icon="rotate-left" label={t("rotateLeft")} onPress={turn(-TURN)} />
        <Touch
          aria-label={t(tilted ? "flatten" : "tilt")}
          onPress={() => canvas.current?.toggleTilt()}
          style={styles.centred}
        >
          <Text type="button" color={tilted ? "cyanText" : "text"} maxFontSizeMultiplier={1.3}>
            {t(tilted ? "flattenSign" : "tiltSign")}
          </Text>
        </Touch>
        <IconButton icon="rotate-right" label={t("rotateRight")} onPress={turn(TURN)} />
      </Floating>
      <Floating>
        <IconButton icon="add" label={t("zoomIn")} onPress={zoom(1)} />
        <IconButton icon="remove" label={t("zoomOut")} onPress={zoom(-1)} />
      </Floating>
    </View>
  );
}

/** Its needle points to the top of the floor. */
export function Compass({
  canvas,
  bearing,
}: Props & { bearing: SharedValue<number> }): ReactElement {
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
  corner: { flexDirection: "row", alignItems: "flex-end", gap: 8, pointerEvents: "box-none" },
  row: { flexDirection: "row" },
  centred: { alignItems: "center", justifyContent: "center" },
});

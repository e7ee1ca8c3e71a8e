import { Image } from "expo-image";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { absoluteUrl } from "../../data/api/client";
import { GUTTER } from "../../theme/metrics";
import { VIEWER } from "../../theme/papers";
import { IconButton } from "./IconButton";
import { FITTED, panned, type Zoom, zoomedAbout } from "./pictureZoom";

const DOUBLE_TAP_SCALE = 2.5;
const BUTTON_STEP = 1.6;

interface Props {
  /** An address, or on the web the picture itself. */
  source: string | Blob;
  alt: string;
  onClose: () => void;
}

function useAddress(source: string | Blob): string | undefined {
  const [made, setMade] = useState<string>();
  useEffect(() => {
    if (typeof source === "string") return;
    const address = URL.createObjectURL(source);
    setMade(address);
    return () => URL.revokeObjectURL(address);
  }, [source]);
  return typeof source === "string" ? absoluteUrl(source) : made;
}

/** A picture at full screen, to pinch, drag and double-tap. It is open while it is rendered. */
export function PictureViewer({ source, alt, onClose }: Props): ReactElement {
  const { t } = useTranslation(["reader", "common"]);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const address = useAddress(source);
  const [aspect, setAspect] = useState(width / height);
  const zoom = useSharedValue<Zoom>(FITTED);
  const stage = useMemo(() => ({ width, height, aspect }), [width, height, aspect]);
  // The picture may load, and give its shape, after the player has begun to zoom.
  useEffect(() => zoom.set(panned(zoom.get(), 0, 0, stage)), [zoom, stage]);

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
          zoom.set(zoomedAbout(zoom.get(), scaleChange, focalX, focalY, stage)),
        ),
        Gesture.Pan()
          .averageTouches(true)
          .onChange(({ changeX, changeY }) =>
            zoom.set(panned(zoom.get(), changeX, changeY, stage)),
          ),
        Gesture.Tap()
          .numberOfTaps(2)
          .onEnd(({ x, y }) =>
            zoom.set(
              zoom.get().scale > 1 ? FITTED : zoomedAbout(FITTED, DOUBLE_TAP_SCALE, x, y, stage),
            ),
          ),
      ),
    [zoom, stage],
  );
  const zoomBy = (factor: number): void =>
    zoom.set(zoomedAbout(zoom.get(), factor, width / 2, height / 2, stage));
  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const button = { tint: VIEWER.ink, style: styles.button };

  return (
    <Modal
      aria-label={alt}
      statusBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, beyond the root of the app. */}
      <GestureHandlerRootView style={styles.ground}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View testID="zoomed-picture" style={[styles.picture, moved]}>
              <Image
                source={address}
                alt={alt}
                accessibilityLabel={alt}
                accessible
                contentFit="contain"
                allowDownscaling={false}
                onLoad={({ source: size }) => setAspect(size.width / size.height || aspect)}
                style={styles.fill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.buttons, { top: insets.top + GUTTER, right: insets.right + GUTTER }]}>
          <IconButton
            icon="zoom-out"
            label={t("picture.zoomOut")}
            onPress={() => zoomBy(1 / BUTTON_STEP)}
            {...button}
          />
          <IconButton
            icon="zoom-in"
            label={t("picture.zoomIn")}
            onPress={() => zoomBy(BUTTON_STEP)}
            {...button}
          />
          <IconButton icon="close" label={t("common:close")} onPress={onClose} {...button} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: "hidden", backgroundColor: VIEWER.ground },
  fill: { flex: 1 },
  picture: { flex: 1, pointerEvents: "none" },
  buttons: { position: "absolute", flexDirection: "row", gap: 8 },
  button: { backgroundColor: VIEWER.button },
});

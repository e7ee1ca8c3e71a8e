import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { usePrivateSource } from "../../data/forms/photos";
import { RADIUS } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";

/** A player's picture, asked for with the session and never left in the device's cache. */
export function PrivatePicture({ url, alt }: { url: string; alt: string }): ReactElement {
  return (
    <Image
      source={usePrivateSource(url)}
      recyclingKey={url}
      cachePolicy="none"
      contentFit="contain"
      alt={alt}
      accessibilityLabel={alt}
      accessible
      style={[styles.frame, { backgroundColor: usePalette().tile }]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", aspectRatio: 16 / 9, maxHeight: 320, borderRadius: RADIUS.tile },
});

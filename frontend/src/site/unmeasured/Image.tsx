import type { ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** Expo's image, which on the web shows only once its script has heard that it loaded. */
export function Image({ source, alt, contentFit = "cover", style }: ImageProps): ReactElement {
  const src = typeof source === "string" ? source : (source as { uri?: string } | null)?.uri;
  return (
    <View style={style as ViewProps["style"]}>
      <img
        src={src}
        alt={alt}
        loading="lazy"
        fetchPriority="low"
        style={{ position: "absolute", width: "100%", height: "100%", objectFit: contentFit }}
      />
    </View>
  );
}

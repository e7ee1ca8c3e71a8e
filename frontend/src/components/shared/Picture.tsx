import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { usePictureAddress } from "../../data/downloads/pictures";
import { usePalette } from "../../theme/usePalette";

interface Props extends Omit<ImageProps, "source"> {
  url: string;
  /** Leave it out when the words beside the picture already say what it is. */
  alt?: string;
}

/** A published picture. Its style must give it a size. */
export function Picture({ url, alt = "", style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const address = usePictureAddress(url);
  return (
    <Image
      source={address}
      recyclingKey={url}
      alt={alt}
      accessibilityLabel={alt}
      accessible={alt !== ""}
      style={[{ backgroundColor: palette.tile }, style]}
      {...rest}
    />
  );
}

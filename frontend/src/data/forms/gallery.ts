import { PHOTO_SIDE } from "@ggr/domain/accounts/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from "expo-image-picker";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

const MAY_BE_TRANSPARENT = /png|webp|gif|avif|svg/;

/** Opens the gallery, and gives the address on this device of a copy that is fit to upload. */
export async function choosePhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  if (!assets?.[0]) return null;
  // The picker's own figures can be zero, or ignore the picture's rotation.
  const editor = ImageManipulator.manipulate(assets[0].uri);
  let picture = await editor.renderAsync();
  const { width, height } = picture;
  if (Math.max(width, height) > PHOTO_SIDE) {
    const size = width >= height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE };
    picture = await editor.resize(size).renderAsync();
  }
  // JPEG would turn what is transparent black.
  const format = MAY_BE_TRANSPARENT.test(assets[0].mimeType ?? "")
    ? SaveFormat.PNG
    : SaveFormat.JPEG;
  return (await picture.saveAsync({ format, compress: 0.9 })).uri;
}

/** Looks again whenever the player comes back, as from the system's settings. */
export function useGalleryDenied(): boolean {
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    const look = (): void =>
      void getMediaLibraryPermissionsAsync().then(({ status }) =>
        setDenied(status === PermissionStatus.DENIED),
      );
    look();
    const watch = AppState.addEventListener("change", look);
    return () => watch.remove();
  }, []);
  return denied;
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePictureAddress } from "../../data/downloads/pictures";
import { RADIUS } from "../../theme/metrics";
import { Picture } from "../shared/Picture";
import { PictureViewer } from "../shared/PictureViewer";
import { Touch } from "../shared/Touch";

/** Never cropped, since what it shows may be at its very edge. A tap enlarges it. */
export function Screenshot({ url, title }: { url: string; title: string }): ReactElement {
  const { t } = useTranslation("map");
  const alt = t("marker.screenshot", { title });
  const address = usePictureAddress(url);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touch aria-label={alt} onPress={() => setEnlarged(true)}>
        <Picture url={url} contentFit="contain" style={styles.picture} />
      </Touch>
      {enlarged && address && (
        <PictureViewer source={address} alt={alt} onClose={() => setEnlarged(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: 16 / 9, borderRadius: RADIUS.tile },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../theme/metrics";
import { Picture } from "../shared/Picture";

/** Never cropped, since what it shows may be at its very edge. */
export function Screenshot({ url, title }: { url: string; title: string }): ReactElement {
  const { t } = useTranslation("map");
  const alt = t("marker.screenshot", { title });
  return <Picture url={url} alt={alt} contentFit="contain" style={styles.picture} />;
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: 16 / 9, borderRadius: RADIUS.tile },
});

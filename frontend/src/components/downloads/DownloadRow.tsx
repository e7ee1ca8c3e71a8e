import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Download } from "../../data/downloads/records";
import { usePalette } from "../../theme/usePalette";
import { Cover } from "../listing/Cover";
import { ProgressBar } from "../shared/ProgressBar";
import { Button } from "../shared/Button";
import { Icon } from "../shared/Icon";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { useDownloadState } from "./useDownloadState";
import { useStartDownload } from "./useStartDownload";

export const COVER_WIDTH = 44;

interface Props {
  download: Download;
  /** With it, the row names its guide, as in a list of several. */
  onPress?: () => void;
}

export function DownloadRow({ download, onPress }: Props): ReactElement {
  const { t } = useTranslation("downloads");
  const { guide } = download;
  const start = useStartDownload();
  const { headline, detail, color, share, action } = useDownloadState(download, start);
  const Frame = onPress ? Touch : View;
  return (
    <View style={[styles.row, { borderColor: usePalette().border }]}>
      <View style={styles.line}>
        <Frame onPress={onPress} style={styles.about}>
          {onPress ? (
            <Cover game={guide} width={COVER_WIDTH} />
          ) : (
            <Icon name={download.copy ? "offline-pin" : "download"} color="cyanText" />
          )}
          <View style={styles.words}>
            <Text type="strong" aria-live="polite">
              {onPress ? guide.title : headline}
            </Text>
            <Text type="caption" color={color}>
              {onPress ? `${headline} · ${detail}` : detail}
            </Text>
          </View>
          {onPress && !action && <Icon name="delete-outline" color="muted" />}
        </Frame>
        {action && (
          <Button
            look="quiet"
            label={action.label}
            aria-label={onPress ? t("actionOn", { ...action, ...guide }) : action.label}
            onPress={action.run}
          />
        )}
      </View>
      {share !== undefined && <ProgressBar share={share} />}
      {start.dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 8, borderBottomWidth: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 8,
  },
  words: { flex: 1 },
  about: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
  },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Download } from "../../data/downloads/records";
import { usePalette } from "../../theme/usePalette";
import { Cover } from "../listing/Cover";
import { ProgressBar } from "../shared/ProgressBar";
import { Button } from "../shared/Button";
import { Icon } from "../shared/Icon";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { useDownloadState } from "./useDownloadState";

export const COVER_WIDTH = 44;

interface Props {
  download: Download;
  /** With it, the row names its guide, as in a list of several. */
  onPress?: () => void;
}

export function DownloadRow({ download, onPress }: Props): ReactElement {
  const { t } = useTranslation("downloads");
  const { guide } = download;
  const { headline, detail, color, share, action } = useDownloadState(download);
  const Frame = onPress ? Touch : View;
  return (
    <View style={[styles.row, { borderColor: usePalette().border }]}>
      <Row flexWrap="wrap" justifyContent="flex-end" columnGap={8}>
        <Frame onPress={onPress} style={styles.about}>
          {onPress ? (
            <Cover game={guide} width={COVER_WIDTH} />
          ) : (
            <Icon name={download.copy ? "offline-pin" : "download"} color="cyanText" />
          )}
          <Column flex={1}>
            <Text type="strong" aria-live="polite">
              {onPress ? guide.title : headline}
            </Text>
            <Text type="caption" color={color}>
              {onPress ? `${headline} · ${detail}` : detail}
            </Text>
          </Column>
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
      </Row>
      {share !== undefined && <ProgressBar share={share} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 8, borderBottomWidth: 1 },
  about: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
  },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { isOffline } from "../../data/api/client";
import type { Reading } from "../../data/reader/useReading";
import { usePalette } from "../../theme/usePalette";
import { Button } from "../shared/Button";
import { Empty, Failure } from "../shared/States";
import { usePaper } from "./usePaper";

/** Covers the frame while there is no page for it, and says why. */
export function PageCover({ failure, retry }: Pick<Reading, "failure" | "retry">): ReactElement {
  const { t } = useTranslation(["reader", "common"]);
  const { ground, accent } = usePaper();
  const palette = usePalette();

  if (!failure) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.middle, { backgroundColor: ground }]}>
        <ActivityIndicator aria-label={t("common:loading")} size="large" color={accent} />
      </View>
    );
  }
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.page }]}
      contentContainerStyle={styles.middle}
    >
      {failure === "empty" ? (
        <Empty icon="menu-book" title={t("empty")} />
      ) : isOffline(failure) ? (
        <Empty icon="cloud-off" title={t("notDownloaded")} message={t("notDownloadedDetail")}>
          <Button label={t("common:retry")} onPress={retry} />
        </Empty>
      ) : (
        <Failure error={failure} onRetry={retry} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: "center" } });

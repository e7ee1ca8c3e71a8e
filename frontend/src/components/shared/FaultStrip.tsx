import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isServerFault } from "../../data/api/client";
import { GUTTER } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Button } from "./Button";
import { Text } from "./Text";

interface Props {
  queries: readonly { error: Error | null; refetch: () => unknown }[];
  /** What is missing or may be old. */
  message?: string;
}

/** For a screen that can be drawn although the server failed at some of its reads. */
export function FaultStrip({ queries, message }: Props): ReactElement | null {
  const { t } = useTranslation();
  const ground = { backgroundColor: usePalette().tile };
  const failed = queries.filter(({ error }) => isServerFault(error));
  if (failed.length === 0) return null;
  return (
    <View role="alert" style={[styles.strip, ground]}>
      <Text type="caption" color="error" aria-live="polite" style={styles.words}>
        {message ?? t("partFailed")}
      </Text>
      <Button
        look="quiet"
        label={t("retry")}
        onPress={() => failed.forEach(({ refetch }) => void refetch())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", paddingLeft: GUTTER },
  words: { flex: 1, paddingVertical: 6 },
});

import { useSelector } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOnline } from "../../data/api/connection";
import { hasUnsaved$, retrySaves } from "../../data/storage/deviceStorage";
import { GUTTER } from "../../theme/metrics";
import { usePalette } from "../../theme/usePalette";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** Under every top bar: that the app is offline, and that a save has failed. */
export function StatusBanners(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const unsaved = useSelector(hasUnsaved$);
  const ground = { backgroundColor: usePalette().tile };
  return (
    <>
      {!online && (
        <View role="status" style={[styles.offline, ground]}>
          <Icon name="cloud-off" size={16} color="limeText" />
          <Text type="label" aria-live="polite">
            {t("offline")}
          </Text>
          <Text type="caption" color="muted">
            {t("offlineDetail")}
          </Text>
        </View>
      )}
      {unsaved && (
        <View role="alert" style={[styles.unsaved, ground]}>
          <Text type="caption" color="error" aria-live="assertive" style={{ flex: 1 }}>
            {t("saveFailed")}
          </Text>
          <Button look="quiet" label={t("retry")} onPress={() => void retrySaves()} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 8,
    padding: 6,
  },
  unsaved: { flexDirection: "row", alignItems: "center", paddingLeft: GUTTER },
});

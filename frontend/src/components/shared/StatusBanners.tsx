import { useSelector } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../data/api/connection";
import { hasUnsaved$, retrySaves } from "../../data/storage/deviceStorage";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { Text } from "./Text";

/** Under every top bar: that the app is offline, and that a save has failed. */
export function StatusBanners(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const unsaved = useSelector(hasUnsaved$);
  return (
    <>
      {!online && (
        <Row
          role="status"
          aria-live="polite"
          backgroundColor="tile"
          justifyContent="center"
          flexWrap="wrap"
          columnGap={8}
          padding={6}
        >
          <Icon name="cloud-off" size={16} color="limeText" />
          <Text type="label">{t("offline")}</Text>
          <Text type="caption" color="muted">
            {t("offlineDetail")}
          </Text>
        </Row>
      )}
      {unsaved && (
        <Row role="alert" aria-live="assertive" backgroundColor="tile" paddingLeft="gutter">
          <Text type="caption" color="error" style={{ flex: 1 }}>
            {t("saveFailed")}
          </Text>
          <Button look="quiet" label={t("retry")} onPress={() => void retrySaves()} />
        </Row>
      )}
    </>
  );
}

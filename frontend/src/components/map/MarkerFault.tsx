import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isGone, isOffline } from "../../data/api/client";
import { Text } from "../shared/Text";

/** Why a marker's description is missing. */
export function MarkerFault({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation("map", { keyPrefix: "marker" });
  const words = isOffline(error) ? t("offline") : isGone(error) ? t("gone") : error.message;
  return <Text color="muted">{words}</Text>;
}

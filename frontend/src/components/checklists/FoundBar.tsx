import type { Tally } from "@ggr/domain/mapView/liveCounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "../shared/ProgressBar";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";

/** "3 of 12 found", in words and as a bar. */
export function FoundBar({ found, total, locked = 0 }: Tally & { locked?: number }): ReactElement {
  const { t } = useTranslation("map");
  return (
    <Column gap={6}>
      <Text type="caption" color={total > 0 && found === total ? "success" : "muted"}>
        {t("foundOf", { found, total })}
        {locked > 0 && ` · ${t("lockedCount", { count: locked })}`}
      </Text>
      <ProgressBar share={found / total} />
    </Column>
  );
}

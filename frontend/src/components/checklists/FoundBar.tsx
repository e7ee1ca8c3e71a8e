import type { Tally } from "@ggr/domain/mapView/liveCounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccentFill } from "../shared/AccentFill";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";

/** "3 of 12 found", in words and as a bar. */
export function FoundBar({ found, total }: Tally): ReactElement {
  const { t } = useTranslation("map");
  return (
    <Column gap={6}>
      <Text type="caption" color={found === total ? "success" : "muted"}>
        {t("foundOf", { found, total })}
      </Text>
      <Column height={6} borderRadius="pill" backgroundColor="border" overflow="hidden">
        <Column height={6} style={{ width: `${(100 * found) / Math.max(1, total)}%` }}>
          <AccentFill />
        </Column>
      </Column>
    </Column>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { setHidesAhead, useHidesAhead } from "../../data/spoilers/horizon";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Toggle } from "../shared/Toggle";

interface Props {
  gameId: string;
  /** How many things are veiled in what lies below it. Without this, it says what it does. */
  veiled?: number;
}

export function HideAheadSwitch({ gameId, veiled }: Props): ReactElement {
  const { t } = useTranslation("search");
  return (
    <Column>
      <Toggle
        label={t("hideAhead")}
        value={useHidesAhead(gameId)}
        onChange={(hides) => setHidesAhead(gameId, hides)}
      />
      {veiled !== 0 && (
        <Column marginTop={-8} paddingRight={56} pointerEvents="none">
          <Text type="caption" color="muted">
            {veiled ? t("veiledCount", { count: veiled }) : t("hideAheadDetail")}
          </Text>
        </Column>
      )}
    </Column>
  );
}

import { type ImportResult, ShelfStatus } from "@ggr/domain/api/shelf";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";

const NAMED_TITLES = 5;

interface Props {
  result: ImportResult;
  tense: "will" | "did";
}

/** Whose library it is, and what importing it will do or did. */
export function ImportSummary({ result, tense }: Props): ReactElement {
  const { t } = useTranslation("shelf");
  const { owner, steamId, added, moved, unstarted, playingAre } = result;
  const lines = ShelfStatus.options.flatMap((status) => {
    const shelf = t(`${status}.name`);
    const named = moved[status].slice(0, NAMED_TITLES).join(", ");
    const count = moved[status].length - NAMED_TITLES;
    const titles = count > 0 ? t("import.andMore", { named, count }) : named;
    return [
      added[status] > 0 && t(`import.${tense}.add`, { count: added[status], shelf }),
      moved[status].length > 0 && t(`import.${tense}.move`, { titles, shelf }),
    ].filter(Boolean);
  });
  return (
    <Column gap={8}>
      <Column>
        <Text type="strong" color="cyanText">
          {t("import.owner", { owner })}
        </Text>
        <Text type="caption" color="muted">
          {t("import.id", { steamId })}
        </Text>
      </Column>
      <Text type="strong" aria-live="polite">
        {lines.join(" ") || t("import.nothingNew")}
      </Text>
      <Text color="muted">{t(`import.playingAre.${playingAre}`)}</Text>
      {unstarted > 0 && <Text color="muted">{t("import.unstarted", { count: unstarted })}</Text>}
    </Column>
  );
}

import { FOUND_MODES } from "@ggr/domain/mapView/view";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStepFilter } from "../../data/playthrough/steps";
import { TagSwitches } from "../playthrough/TagSwitches";
import { Choices } from "../shared/Choices";
import { Sheet } from "../shared/Sheet";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";

/** What becomes of done steps, and which tags are shown. The page follows behind it. */
export function StepsSheet({
  guideId,
  onClose,
}: {
  guideId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation("reader", { keyPrefix: "steps" });
  const { tags, doneMode, setDoneMode } = useStepFilter(guideId);
  return (
    <Sheet seeThrough title={t("title")} onClose={onClose}>
      <Column gap={6}>
        <Text type="eyebrow" color="muted">
          {t("doneMode")}
        </Text>
        <Choices
          label={t("doneMode")}
          options={FOUND_MODES.map((value) => ({ value, label: t(value) }))}
          value={doneMode}
          onChange={setDoneMode}
        />
      </Column>
      {tags.length > 0 && (
        <Column role="group" aria-label={t("tags")} paddingTop={6}>
          <Text type="eyebrow" color="muted">
            {t("tags")}
          </Text>
          <Text type="caption" color="muted">
            {t("tagsDetail")}
          </Text>
          <TagSwitches gameId={guideId} tags={tags} />
        </Column>
      )}
    </Sheet>
  );
}

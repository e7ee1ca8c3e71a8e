import type { Errand } from "@ggr/domain/content/playthrough";
import { gameOf } from "@ggr/domain/ids";
import { MISSABLE } from "@ggr/domain/playthrough/tags";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Outlook } from "../../data/playthrough/outlook";
import { setFound, useFound } from "../../data/progress/ticks";
import { Icon } from "../shared/Icon";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Tick } from "../shared/Tick";
import { Touch } from "../shared/Touch";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";
import { useOpenErrand } from "./useOpenErrand";

interface Props {
  errand: Errand;
  outlook: Pick<Outlook, "pages" | "lostBy">;
  /** For a list in which not everything is missable. */
  marksMissable?: boolean;
}

/** The box ticks it, and its words lead to it. */
export function ErrandRow({ errand, outlook, marksMissable }: Props): ReactElement {
  const { t } = useTranslation(["playthrough", "reader"]);
  const open = useOpenErrand();
  const { tickId, stepId, pageId, tags } = errand;
  const titles = useVeiledTitles(gameOf(tickId));
  const isDone = useFound(tickId);
  const veiled = stepId ? !isDone && titles.hidesPage(pageId) : titles.hidesMarker(tickId);
  const title = veiled ? titles.standIn : errand.text || t("reader:steps.inSpoiler");
  const page = outlook.pages.get(pageId ?? "");
  const lostBy = outlook.lostBy.get(tickId);
  const warning = lostBy ? t("lostAt", { page: lostBy.order }) : t("missable");
  const tick = (done: boolean): void => {
    const message = t(done ? "reader:steps.ticked" : "reader:steps.unticked", { words: title });
    setFound(tickId, done, stepId ? { message } : title);
  };
  return (
    <Row alignItems="flex-start" marginLeft={-10} gap={2}>
      <Tick label={title} subject={tickId} checked={isDone} onChange={tick} />
      <Column flex={1}>
        <Touch onPress={() => open(errand)}>
          <Row gap={8} paddingTop={10} paddingBottom={6}>
            <Column flex={1}>
              <Text>{title}</Text>
              <Text type="caption" color="muted">
                {page ? t("reader:steps.onPage", titles.page(page)) : t("reader:steps.onMap")}
              </Text>
              {marksMissable && tags.includes(MISSABLE) && (
                <Text type="label" color="warning">
                  {warning}
                </Text>
              )}
            </Column>
            <Icon name={stepId ? "chevron-right" : "place"} color="muted" />
          </Row>
        </Touch>
      </Column>
    </Row>
  );
}

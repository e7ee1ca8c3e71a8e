import type { Tally } from "@ggr/domain/playthrough/tally";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isOffline } from "../../data/api/client";
import type { Outlook } from "../../data/playthrough/outlook";
import { usePlaythrough } from "../../data/playthrough/steps";
import { RunPicker } from "../runs/RunPicker";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { MissablesCard } from "./MissablesCard";
import { ProgressRing } from "./ProgressRing";

interface Props {
  gameId: string;
  tally: Tally;
  outlook: Outlook;
}

/** The top of the Progress screen: how far the player is, and what they are about to lose. */
export function ProgressSummary({ gameId, tally, outlook }: Props): ReactElement {
  const { t } = useTranslation("playthrough");
  const { data, error } = usePlaythrough(gameId);
  const { order, pages } = outlook;
  return (
    <Column paddingTop="gutter" gap={12}>
      <Row gap={20} flexWrap="wrap">
        <ProgressRing tally={tally} />
        <Column flexGrow={1} flexShrink={1} flexBasis={150} alignItems="flex-start" gap={2}>
          <Column maxWidth="100%" paddingBottom={6}>
            <RunPicker gameId={gameId} />
          </Column>
          <Text aria-live="polite">{t("doneOf", { ...tally })}</Text>
          {order > 0 && pages.size > 0 && (
            <Text color="muted">{t("reading", { page: order, total: pages.size })}</Text>
          )}
        </Column>
      </Row>
      {!data && isOffline(error) && <Text color="muted">{t("offline")}</Text>}
      <MissablesCard gameId={gameId} outlook={outlook} />
    </Column>
  );
}

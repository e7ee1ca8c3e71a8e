import type { Submission } from "@ggr/domain/api/community";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/forms/ActionButton";
import { MembersOnly } from "../../components/shared/MembersOnly";
import { CommentCard } from "../../components/community/CommentCard";
import { HideButton } from "../../components/community/HideButton";
import { PagedList } from "../../components/community/PagedList";
import { ReasonDialog } from "../../components/community/ReasonDialog";
import { SubmissionCard } from "../../components/community/SubmissionCard";
import { Verdict } from "../../components/community/Verdict";
import { Button } from "../../components/shared/Button";
import { Choices } from "../../components/shared/Choices";
import { Screen } from "../../components/shared/Screen";
import { Column, Row } from "../../components/shared/Stack";
import { Empty } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { judgeComment, useReportedComments } from "../../data/community/comments";
import { useReviewQueue } from "../../data/community/submissions";
import { COLUMN_WIDTH } from "../../theme/metrics";

const QUEUES = ["pending", "comments", "approved"] as const;

function PlayersMarkers({ status }: { status: "pending" | "approved" }): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "review" });
  const [turningDown, setTurningDown] = useState<Submission | null>(null);
  return (
    <>
      <PagedList
        list={useReviewQueue(status)}
        empty={<Empty icon="task-alt" title={t(`none.${status}`)} />}
      >
        {(marker, index) => (
          <SubmissionCard marker={marker} stripe={index}>
            <Verdict marker={marker} onTurnDown={() => setTurningDown(marker)} />
          </SubmissionCard>
        )}
      </PagedList>
      {turningDown && <ReasonDialog marker={turningDown} onClose={() => setTurningDown(null)} />}
    </>
  );
}

function ReportedComments(): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "review" });
  const { navigate } = useNavigation();
  return (
    <PagedList
      list={useReportedComments()}
      empty={<Empty icon="task-alt" title={t("none.comments")} />}
    >
      {(comment) => (
        <Column>
          <Row justifyContent="space-between">
            <Text type="caption" color="muted" style={{ flex: 1 }}>
              {t("reports", { count: comment.reportCount, page: comment.pageTitle })}
            </Text>
            <Button
              look="quiet"
              label={t("thread")}
              onPress={() => navigate("Comments", { pageId: comment.pageId })}
            />
          </Row>
          <CommentCard comment={comment}>
            <ActionButton
              look="quiet"
              label={t("keep")}
              action={() => judgeComment(comment.id, false)}
            />
            <HideButton commentId={comment.id} />
          </CommentCard>
        </Column>
      )}
    </PagedList>
  );
}

export default function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation(["community", "common"]);
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>("pending");
  return (
    <Screen title={t("common:settings.reviewQueue")}>
      <MembersOnly>
        <Column
          width="100%"
          maxWidth={COLUMN_WIDTH}
          alignSelf="center"
          padding="gutter"
          paddingBottom={4}
        >
          <Choices
            label={t("review.queue")}
            options={QUEUES.map((value) => ({ value, label: t(`review.queues.${value}`) }))}
            value={queue}
            onChange={setQueue}
          />
        </Column>
        {queue === "comments" ? (
          <ReportedComments />
        ) : (
          <PlayersMarkers key={queue} status={queue} />
        )}
      </MembersOnly>
    </Screen>
  );
}

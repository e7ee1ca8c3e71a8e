import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/forms/ActionButton";
import { MembersOnly } from "../../components/shared/MembersOnly";
import { CommentCard } from "../../components/community/CommentCard";
import { HideButton } from "../../components/community/HideButton";
import { PagedList } from "../../components/community/PagedList";
import { SubmissionCard } from "../../components/community/SubmissionCard";
import { Verdict } from "../../components/community/Verdict";
import { Choices } from "../../components/shared/Choices";
import { Screen } from "../../components/shared/Screen";
import { Column } from "../../components/shared/Stack";
import { Empty } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { judgeComment, useReportedComments } from "../../data/community/comments";
import { useReviewQueue } from "../../data/community/submissions";
import { COLUMN_WIDTH } from "../../theme/metrics";

const QUEUES = ["markers", "comments"] as const;

function PendingMarkers(): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "review" });
  return (
    <PagedList list={useReviewQueue()} empty={<Empty icon="task-alt" title={t("noMarkers")} />}>
      {(marker, index) => (
        <SubmissionCard marker={marker} stripe={index}>
          <Verdict marker={marker} />
        </SubmissionCard>
      )}
    </PagedList>
  );
}

function ReportedComments(): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "review" });
  return (
    <PagedList
      list={useReportedComments()}
      empty={<Empty icon="task-alt" title={t("noComments")} />}
    >
      {(comment) => (
        <Column gap={6}>
          <Text type="caption" color="muted">
            {t("reports", { count: comment.reportCount, page: comment.pageTitle })}
          </Text>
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
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>("markers");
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
            options={QUEUES.map((value) => ({ value, label: t(`review.${value}`) }))}
            value={queue}
            onChange={setQueue}
          />
        </Column>
        {queue === "markers" ? <PendingMarkers /> : <ReportedComments />}
      </MembersOnly>
    </Screen>
  );
}

import type { Comment } from "@ggr/domain/api/community";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { CommentCard } from "../../components/community/CommentCard";
import { Composer } from "../../components/community/Composer";
import { ConfirmButton } from "../../components/community/ConfirmButton";
import { HideButton } from "../../components/community/HideButton";
import { PagedList } from "../../components/community/PagedList";
import { Screen } from "../../components/shared/Screen";
import { Column } from "../../components/shared/Stack";
import { Empty } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { useAccount } from "../../data/account/account";
import { deleteComment, reportComment, useComments } from "../../data/community/comments";
import { useUserId } from "../../data/session/session";
import type { RouteProps } from "../../navigation/screenTable";
import { COLUMN_WIDTH } from "../../theme/metrics";

function DeleteOrReport({ comment, isOwn }: { comment: Comment; isOwn: boolean }): ReactElement {
  return (
    <ConfirmButton
      kind={isOwn ? "comments.delete" : "comments.report"}
      quote={comment.text}
      action={() => (isOwn ? deleteComment : reportComment)(comment.id)}
    />
  );
}

export default function CommentsScreen({ route }: RouteProps<"Comments">): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "comments" });
  const { pageId } = route.params;
  const userId = useUserId();
  const isStaff = useAccount().data?.role === "staff";
  const list = useRef<FlashListRef<Comment>>(null);
  const thread = useComments(pageId);
  return (
    <Screen title={t("title")}>
      {thread.pageTitle && (
        <Column
          width="100%"
          maxWidth={COLUMN_WIDTH}
          alignSelf="center"
          paddingHorizontal="gutter"
          paddingTop={12}
        >
          <Text type="strong" color="muted" heading={2} numberOfLines={2}>
            {t("on", { page: thread.pageTitle })}
          </Text>
        </Column>
      )}
      <Column flex={1} overflow="hidden">
        <PagedList
          ref={list}
          list={thread}
          empty={
            <Empty icon="chat-bubble-outline" title={t("emptyTitle")} message={t("emptyMessage")} />
          }
        >
          {(comment) => (
            <CommentCard comment={comment}>
              {isStaff && <HideButton commentId={comment.id} />}
              {userId && <DeleteOrReport comment={comment} isOwn={comment.userId === userId} />}
            </CommentCard>
          )}
        </PagedList>
      </Column>
      <Composer pageId={pageId} onPosted={() => list.current?.scrollToOffset({ offset: 0 })} />
    </Screen>
  );
}

import type { Comment } from "@ggr/domain/api/community";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { CommentActions } from "../../components/community/CommentActions";
import { CommentCard } from "../../components/community/CommentCard";
import { Composer } from "../../components/community/Composer";
import { HideButton } from "../../components/community/HideButton";
import { PagedList } from "../../components/community/PagedList";
import { Screen } from "../../components/shared/Screen";
import { Column } from "../../components/shared/Stack";
import { Empty } from "../../components/shared/States";
import { useAccount } from "../../data/account/account";
import { useComments } from "../../data/community/comments";
import { useUserId } from "../../data/session/session";
import type { RouteProps } from "../../navigation/screenTable";

export default function CommentsScreen({ route }: RouteProps<"Comments">): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "comments" });
  const { pageId } = route.params;
  const userId = useUserId();
  const isStaff = useAccount().data?.role === "staff";
  const list = useRef<FlashListRef<Comment>>(null);
  return (
    <Screen title={t("title")}>
      <Column flex={1} overflow="hidden">
        <PagedList
          ref={list}
          list={useComments(pageId)}
          empty={
            <Empty icon="chat-bubble-outline" title={t("emptyTitle")} message={t("emptyMessage")} />
          }
        >
          {(comment) => (
            <CommentCard comment={comment}>
              {isStaff && <HideButton commentId={comment.id} />}
              {userId && <CommentActions comment={comment} userId={userId} />}
            </CommentCard>
          )}
        </PagedList>
      </Column>
      <Composer pageId={pageId} onPosted={() => list.current?.scrollToOffset({ offset: 0 })} />
    </Screen>
  );
}

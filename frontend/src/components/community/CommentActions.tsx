import type { Comment } from "@ggr/domain/api/community";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { deleteComment, reportComment } from "../../data/community/comments";
import { showNotice } from "../../data/notices";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { ErrorText } from "../shared/ErrorText";
import { Text } from "../shared/Text";

const ACTIONS = { delete: deleteComment, report: reportComment };

/** Deletes the member's own comment or reports another's, after asking. */
export function CommentActions({
  comment,
  userId,
}: {
  comment: Comment;
  userId: string;
}): ReactElement {
  const kind = comment.userId === userId ? "delete" : "report";
  const { t } = useTranslation("community", { keyPrefix: `comments.${kind}` });
  const [asking, setAsking] = useState(false);
  const action = useMutation({
    mutationFn: () => ACTIONS[kind](comment.id),
    onSuccess() {
      setAsking(false);
      showNotice({ message: t("done") });
    },
  });
  return (
    <>
      <Button look="quiet" label={t("button")} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title={t("question")} onClose={() => setAsking(false)}>
          <Text color="muted" numberOfLines={4}>
            {comment.text}
          </Text>
          <ErrorText error={action.error} />
          <Button
            look="danger"
            label={t("confirm")}
            busy={action.isPending}
            onPress={() => action.mutate()}
          />
        </Dialog>
      )}
    </>
  );
}

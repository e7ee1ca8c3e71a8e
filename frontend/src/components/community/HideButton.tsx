import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { judgeComment } from "../../data/community/comments";
import { showNotice } from "../../data/notices";
import { ActionButton } from "../forms/ActionButton";

/** For staff. */
export function HideButton({ commentId }: { commentId: string }): ReactElement {
  const { t } = useTranslation(["community", "common"]);
  const undo = (): void =>
    void judgeComment(commentId, false).catch(({ message }: Error) => showNotice({ message }));
  const hide = async (): Promise<void> => {
    await judgeComment(commentId, true);
    showNotice({ message: t("comments.hidden"), action: { label: t("common:undo"), run: undo } });
  };
  return <ActionButton subject={commentId} look="quiet" label={t("comments.hide")} action={hide} />;
}

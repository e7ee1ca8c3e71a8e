import type { Submission } from "@ggr/domain/api/community";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { approveMarker } from "../../data/community/submissions";
import { showNotice } from "../../data/notices";
import { ActionButton } from "../forms/ActionButton";
import { Button } from "../shared/Button";
import { Row } from "../shared/Stack";
import { Text } from "../shared/Text";

const SHARE = { flex: 1 };

interface Props {
  marker: Submission;
  onTurnDown: () => void;
}

/** A reviewer's choices for a player's marker. */
export function Verdict({ marker, onTurnDown }: Props): ReactElement {
  const { t } = useTranslation("community");
  const { id, title, status, authorName } = marker;
  const isPending = status === "pending";
  const approve = async (): Promise<void> => {
    await approveMarker(id);
    showNotice({ message: t("review.approved", { title }) });
  };
  return (
    <>
      <Text type="caption" color="muted">
        {t("review.by", { name: authorName ?? t("deletedUser") })}
      </Text>
      <Row gap={8}>
        <Button
          look="danger"
          label={t(isPending ? "review.reject.button" : "review.remove.button")}
          style={SHARE}
          onPress={onTurnDown}
        />
        {isPending && (
          <ActionButton look="primary" label={t("review.approve")} style={SHARE} action={approve} />
        )}
      </Row>
    </>
  );
}

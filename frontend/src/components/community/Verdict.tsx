import type { Submission } from "@ggr/domain/api/community";
import { LIMITS, RejectionInput } from "@ggr/domain/community/inputs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDraftForm } from "../../data/forms/useDraftForm";
import { approveMarker, rejectMarker } from "../../data/community/submissions";
import { showNotice } from "../../data/notices";
import { ActionButton } from "../forms/ActionButton";
import { SubmitButton } from "../forms/SubmitButton";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { FormField } from "../forms/FormField";
import { Row } from "../shared/Stack";
import { Text } from "../shared/Text";

function RejectionDialog({
  marker,
  onClose,
}: {
  marker: Submission;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "review" });
  const { id, title } = marker;
  const form = useDraftForm({
    name: `rejection ${id}`,
    schema: RejectionInput,
    initial: { reason: "" },
    save: (input) => rejectMarker(id, input),
    onSaved: () => showNotice({ message: t("rejected", { title }) }),
  });
  return (
    <Dialog title={t("rejectTitle", { title })} onClose={onClose}>
      <FormField
        control={form.control}
        name="reason"
        label={t("reason")}
        limit={LIMITS.reason}
        multiline
        autoFocus
      />
      <SubmitButton form={form} look="danger" label={t("sendRejection")} />
    </Dialog>
  );
}

/** A reviewer's two choices for a pending marker. */
export function Verdict({ marker }: { marker: Submission }): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "review" });
  const [rejecting, setRejecting] = useState(false);
  const approve = async (): Promise<void> => {
    await approveMarker(marker.id);
    showNotice({ message: t("approved", { title: marker.title }) });
  };
  return (
    <>
      <Text type="caption" color="muted">
        {t("by", { name: marker.authorName })}
      </Text>
      <Row gap={8}>
        <Button
          look="danger"
          label={t("reject")}
          style={styles.half}
          onPress={() => setRejecting(true)}
        />
        <ActionButton look="primary" label={t("approve")} style={styles.half} action={approve} />
      </Row>
      {rejecting && <RejectionDialog marker={marker} onClose={() => setRejecting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });

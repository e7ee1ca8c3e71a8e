import { LIMITS, RejectionInput } from "@ggr/domain/community/inputs";
import type { Marker } from "@ggr/domain/content/map";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { turnDownMarker } from "../../data/community/submissions";
import { useDraftForm } from "../../data/forms/useDraftForm";
import { showNotice } from "../../data/notices";
import { FormField } from "../forms/FormField";
import { SubmitButton } from "../forms/SubmitButton";
import { Dialog } from "../shared/Dialog";

interface Props {
  marker: Marker;
  onClose: () => void;
}

/**
 * Rejects a pending marker or removes an approved one. Mount it outside the marker's row, which
 * goes when another reviewer decides first.
 */
export function ReasonDialog({ marker, onClose }: Props): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "review" });
  const { id, title, status } = marker;
  const step = status === "approved" ? "remove" : "reject";
  const form = useDraftForm({
    name: `rejection ${id}`,
    schema: RejectionInput,
    initial: { reason: "" },
    save: (input) => turnDownMarker(marker, input),
    onSaved() {
      showNotice({ message: t(`${step}.done`, { title }) });
      onClose();
    },
  });
  return (
    <Dialog title={t(`${step}.title`, { title })} onClose={onClose}>
      <FormField
        control={form.control}
        name="reason"
        label={t("reason")}
        limit={LIMITS.reason}
        multiline
        autoFocus
      />
      <SubmitButton form={form} look="danger" label={t(`${step}.confirm`)} />
    </Dialog>
  );
}

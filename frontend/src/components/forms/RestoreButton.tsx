import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../shared/Button";

/** The start of a form that edits something saved: offers back a change that was left unsaved. */
export function RestoreButton({
  form,
}: {
  form: { restore: (() => void) | null };
}): ReactElement | null {
  const { t } = useTranslation("account");
  return (
    form.restore && (
      <Button look="quiet" icon="history" label={t("restoreDraft")} onPress={form.restore} />
    )
  );
}

import { NameInput, PROFILE_LIMITS } from "@ggr/domain/accounts/inputs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { changeAccount } from "../../data/account/account";
import { useDraftForm } from "../../data/forms/useDraftForm";
import { Dialog } from "../shared/Dialog";
import { FormField } from "../forms/FormField";
import { RestoreButton } from "../forms/RestoreButton";
import { SubmitButton } from "../forms/SubmitButton";

export function NameDialog({
  displayName,
  onClose,
}: NameInput & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const form = useDraftForm({
    name: "displayName",
    schema: NameInput,
    initial: { displayName },
    edits: true,
    save: (_, changes) => changeAccount(changes),
    onSaved: onClose,
  });
  return (
    <Dialog title={t("security.changeName")} onClose={onClose}>
      <RestoreButton form={form} />
      <FormField
        control={form.control}
        name="displayName"
        label={t("security.displayName")}
        limit={PROFILE_LIMITS.displayName}
        autoFocus
        onSubmitEditing={form.submit.onPress}
      />
      <SubmitButton form={form} label={t("common:save")} />
    </Dialog>
  );
}

import { DeletionInput } from "@ggr/domain/accounts/inputs";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { deleteAccount } from "../../data/account/account";
import { showNotice } from "../../data/notices";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { ErrorText } from "../shared/ErrorText";
import { FormField } from "../forms/FormField";
import { Text } from "../shared/Text";
import { useGoBack } from "../shared/useGoBack";

export function DeletionDialog({
  userId,
  onClose,
}: {
  userId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "deletion" });
  const goBack = useGoBack();
  const form = useForm({ resolver: zodResolver(DeletionInput), defaultValues: { confirm: "" } });
  const deletion = useMutation({
    mutationFn: (input: DeletionInput) => deleteAccount(userId, input),
    onSuccess() {
      showNotice({ message: t("done") });
      goBack();
    },
  });
  return (
    <Dialog title={t("title")} onClose={onClose}>
      <Text>{t("what")}</Text>
      <Text type="strong">{t("store")}</Text>
      <FormField
        control={form.control}
        name="confirm"
        label={t("confirm")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorText error={deletion.error} />
      <Button
        look="danger"
        label={t("action")}
        busy={deletion.isPending}
        onPress={form.handleSubmit((input) => deletion.mutate(input))}
      />
    </Dialog>
  );
}

import type { ComponentProps, ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { DraftForm } from "../../data/forms/useDraftForm";
import { Button } from "../shared/Button";
import { ErrorText } from "../shared/ErrorText";
import { Text } from "../shared/Text";

interface Props extends Pick<ComponentProps<typeof Button>, "label" | "look"> {
  form: Omit<DraftForm<FieldValues>, "control">;
}

/** The end of a form: why it was refused or cannot be sent, and the button that sends it. */
export function SubmitButton({ form, label, look = "primary" }: Props): ReactElement {
  const { t } = useTranslation("account");
  return (
    <>
      {form.submit.disabled ? (
        <Text type="caption" color="muted" aria-live="polite">
          {t("draftKept")}
        </Text>
      ) : (
        <ErrorText error={form.error} />
      )}
      <Button look={look} label={label} {...form.submit} />
    </>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { FormField } from "../forms/FormField";
import { Button } from "../shared/Button";

interface Props {
  label: string;
  rule: z.ZodString;
  initial: string;
  submitLabel: string;
  onSubmit: (line: string) => unknown;
  /** Between the field and the button. */
  children?: ReactNode;
}

/** One line of text that is saved on the device, so it needs neither an account nor a signal. */
export function LineForm({
  label,
  rule,
  initial,
  submitLabel,
  onSubmit,
  children,
}: Props): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ line: rule })),
    defaultValues: { line: initial },
  });
  const busy = formState.isSubmitting;
  const submit = (): void => {
    if (!busy) void handleSubmit(({ line }) => onSubmit(line))();
  };
  return (
    <>
      <FormField
        control={control}
        name="line"
        label={label}
        limit={rule.maxLength ?? undefined}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      {children}
      <Button look="primary" label={submitLabel} busy={busy} onPress={submit} />
    </>
  );
}

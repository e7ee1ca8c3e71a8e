import { TypedHours } from "@ggr/domain/achievements/ratingInputs";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../shared/Button";
import { FormField } from "../forms/FormField";
import { Column } from "../shared/Stack";

interface Props {
  hours: number | null;
  onSave: (hours: number | null) => void;
  disabled?: boolean;
}

const resolver = zodResolver(z.object({ hours: TypedHours }), undefined, { raw: true });

export function HoursForm({ hours, onSave, disabled }: Props): ReactElement {
  const { t } = useTranslation("achievements");
  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({
    resolver,
    values: { hours: String(hours ?? "") },
    // What was typed stays when a save fails and the stored value comes back.
    resetOptions: { keepDirtyValues: true },
  });
  const save = (): void => void handleSubmit((typed) => onSave(TypedHours.parse(typed.hours)))();
  return (
    <Column gap={8}>
      <FormField
        control={control}
        name="hours"
        label={t("myHours")}
        inputMode="decimal"
        onSubmitEditing={save}
        // So that leaving the screen does not lose what was typed.
        onBlur={() => isDirty && !disabled && save()}
      />
      <Button label={t("saveHours")} disabled={disabled} onPress={save} />
    </Column>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { type Control, type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";
import { useOnline } from "../api/connection";
import { useUserId } from "../session/session";
import { parseStored } from "../storage/deviceStorage";
import { readDraft, writeDraft } from "./drafts";

interface Options<Values> {
  /** What the form is about, such as one page's comments. */
  name: string;
  schema: z.ZodType<Values, Values>;
  initial: Values;
  save: (values: Values) => Promise<unknown>;
  onSaved?: () => void;
}

export interface DraftForm<Values extends FieldValues> {
  control: Control<Values>;
  /** Why the last save failed. */
  error: Error | null;
  /** For the button that saves. */
  submit: { onPress: () => void; busy: boolean; disabled: boolean };
}

/**
 * A member's form whose text is kept on the device until the server has it. It belongs to whoever
 * is signed in when it mounts, so mount it anew for another account or another `name`.
 */
export function useDraftForm<Values extends FieldValues>(
  options: Options<Values>,
): DraftForm<Values> {
  const { name, schema, initial, save, onSaved } = options;
  const [userId] = useState(useUserId() ?? "");
  const { control, getValues, handleSubmit, reset, subscribe } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });

  useEffect(() => {
    let typed = false;
    void readDraft(userId, name).then((text) => {
      if (text && !typed)
        reset({ ...getValues(), ...Object(parseStored(text)) }, { keepDefaultValues: true });
    });
    return subscribe({
      formState: { values: true },
      callback({ type, values }) {
        if (type !== "change") return;
        typed = true;
        void writeDraft(userId, name, values);
      },
    });
  }, [userId, name, getValues, reset, subscribe]);

  const { mutate, error, isPending } = useMutation({
    async mutationFn(values: Values) {
      const sent = JSON.stringify(getValues());
      await save(values);
      // What was typed while the call was on its way is not saved yet.
      if (JSON.stringify(getValues()) !== sent) return;
      await writeDraft(userId, name, null);
      reset();
    },
    onSuccess: () => onSaved?.(),
  });
  const onPress = (): void => void handleSubmit((values) => mutate(values))();
  return { control, error, submit: { onPress, busy: isPending, disabled: !useOnline() } };
}

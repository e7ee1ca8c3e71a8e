import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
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
  /** When these change, the fields that the member has not touched follow them. */
  initial: Values;
  /** The form changes something that is saved. It opens as saved, and only offers its draft. */
  edits?: boolean;
  /** `changes` has the fields that differ from `initial`. */
  save: (values: Values, changes: Partial<Values>) => Promise<unknown>;
  onSaved?: () => void;
}

export interface DraftForm<Values extends FieldValues> {
  control: Control<Values>;
  /** Why the last save failed. */
  error: Error | null;
  /** Brings back an edit that was left unsaved. Null when there is none. */
  restore: (() => void) | null;
  /** For the button that saves. */
  submit: { onPress: () => void; busy: boolean; disabled: boolean };
}

function changesTo<Values extends FieldValues>(
  base: Values,
  values: Partial<Values>,
): Partial<Values> {
  const differs = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(base[field]);
  return Object.fromEntries(Object.entries(values).filter(differs)) as Partial<Values>;
}

/**
 * A member's form whose text is kept on the device until the server has it. It belongs to whoever
 * is signed in when it mounts, so mount it anew for another account or another `name`.
 */
export function useDraftForm<Values extends FieldValues>(
  options: Options<Values>,
): DraftForm<Values> {
  const { name, schema, initial, edits, save, onSaved } = options;
  const [userId] = useState(useUserId() ?? "");
  const { control, getValues, handleSubmit, reset, subscribe } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const base = useRef(initial);
  const [offered, setOffered] = useState<Partial<Values> | null>(null);

  useEffect(() => {
    if (JSON.stringify(initial) === JSON.stringify(base.current)) return;
    const typed = changesTo(base.current, getValues());
    base.current = initial;
    reset({ ...initial, ...typed });
  }, [initial, getValues, reset]);

  useEffect(() => {
    let typed = false;
    void readDraft(userId, name).then((text) => {
      const draft = changesTo(base.current, Object(parseStored(text)) as Partial<Values>);
      if (typed || Object.keys(draft).length === 0) return;
      if (edits) setOffered(draft);
      else reset({ ...getValues(), ...draft });
    });
    return subscribe({
      formState: { values: true },
      callback({ type, values }) {
        if (type !== "change") return;
        typed = true;
        setOffered(null);
        void writeDraft(userId, name, changesTo(base.current, values));
      },
    });
  }, [userId, name, edits, getValues, reset, subscribe]);

  const { mutate, error, isPending } = useMutation({
    async mutationFn(values: Values) {
      const sent = JSON.stringify(getValues());
      await save(values, changesTo(base.current, values));
      // What was typed while the call was on its way is not saved yet.
      if (JSON.stringify(getValues()) !== sent) return;
      await writeDraft(userId, name, null);
      if (!edits) reset(base.current);
    },
    onSuccess: () => onSaved?.(),
  });
  const onPress = (): void => void handleSubmit((values) => mutate(values))();
  function restore(): void {
    reset({ ...getValues(), ...offered });
    setOffered(null);
  }
  return {
    control,
    error,
    restore: offered && restore,
    submit: { onPress, busy: isPending, disabled: !useOnline() },
  };
}

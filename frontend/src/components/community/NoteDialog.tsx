import type { Note } from "@ggr/domain/api/community";
import { LIMITS, NoteInput } from "@ggr/domain/community/inputs";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDraftForm } from "../../data/account/useDraftForm";
import { deleteNote, saveNote } from "../../data/community/notes";
import { showNotice } from "../../data/notices";
import { SubmitButton } from "../account/SubmitButton";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { ErrorText } from "../shared/ErrorText";
import { FormField } from "../shared/FormField";

interface Props {
  /** A new one has no text yet. */
  note: Omit<Note, "updatedAt">;
  onClose: () => void;
}

export function NoteDialog({ note, onClose }: Props): ReactElement {
  const { t } = useTranslation(["community", "common"]);
  const isNew = note.text === "";
  const form = useDraftForm({
    name: `note ${isNew ? note.mapId : note.id}`,
    schema: NoteInput,
    initial: { text: note.text },
    save: (input) => saveNote({ ...note, ...input }),
    onSaved: onClose,
  });
  const undo = (): void =>
    void saveNote(note).catch(({ message }: Error) => showNotice({ message }));
  const deletion = useMutation({
    mutationFn: () => deleteNote(note),
    onSuccess() {
      showNotice({ message: t("note.deleted"), action: { label: t("common:undo"), run: undo } });
      onClose();
    },
  });
  return (
    <Dialog title={t("note.title")} onClose={onClose}>
      <FormField
        control={form.control}
        name="text"
        label={t("note.text")}
        placeholder={t("note.hint")}
        limit={LIMITS.note}
        multiline
        autoFocus={isNew}
      />
      <SubmitButton form={form} label={t("common:save")} />
      <ErrorText error={deletion.error} />
      {!isNew && (
        <Button
          look="danger"
          label={t("note.delete")}
          busy={deletion.isPending}
          disabled={form.submit.disabled}
          onPress={() => deletion.mutate()}
        />
      )}
    </Dialog>
  );
}

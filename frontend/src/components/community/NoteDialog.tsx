import type { Note } from "@ggr/domain/api/community";
import { LIMITS, NoteInput } from "@ggr/domain/community/inputs";
import type { Point } from "@ggr/domain/content/map";
import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDraftForm } from "../../data/forms/useDraftForm";
import { refresh } from "../../data/api/queries";
import { deleteNote, saveNote, useNotes } from "../../data/community/notes";
import { showNotice } from "../../data/notices";
import { useUserId } from "../../data/session/session";
import { RestoreButton } from "../forms/RestoreButton";
import { SubmitButton } from "../forms/SubmitButton";
import type { MapSession } from "../map/session";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { ErrorText } from "../shared/ErrorText";
import { FormField } from "../forms/FormField";

interface Props {
  /** A new one has no text yet. */
  note: Omit<Note, "updatedAt">;
  onClose: () => void;
}

function NoteForm({ note: opened, onClose }: Props): ReactElement {
  // Saving or deleting changes the list under the dialog before it closes.
  const [first] = useState(opened);
  const isNew = first.text === "";
  const note = isNew || opened.text === "" ? first : opened;
  // Another device may have changed it since the map was read.
  useEffect(() => {
    if (!isNew) void refresh("GET /api/maps/:id/notes");
  }, [isNew]);
  const { t } = useTranslation(["community", "common"]);
  const form = useDraftForm({
    name: `note ${isNew ? note.mapId : note.id}`,
    schema: NoteInput,
    initial: { text: note.text },
    edits: !isNew,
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
      <RestoreButton form={form} />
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

/** Waits out a sign-in, and shows only the text of whoever is signed in after it. */
export function NoteDialog({
  session,
  id,
  point: [x, y],
}: {
  session: MapSession;
  id: string;
  point: Point;
}): ReactElement | null {
  const { map, floor, close } = session;
  const userId = useUserId();
  const focused = useIsFocused();
  const saved = useNotes(map.id).data?.items.find((note) => note.id === id);
  if (!userId || !focused) return null;
  const note = saved ?? { id, mapId: map.id, floorId: floor.id, x, y, text: "" };
  return <NoteForm key={`${userId} ${id}`} note={note} onClose={close} />;
}

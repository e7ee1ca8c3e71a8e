import { RunNoteText } from "@ggr/domain/progress/runInputs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { setRunNote } from "../../data/progress/runs";
import { Dialog } from "../shared/Dialog";
import { LineForm } from "./LineForm";

interface Props {
  gameId: string;
  note: string;
  onClose: () => void;
}

export function RunNoteDialog({ gameId, note, onClose }: Props): ReactElement {
  const { t } = useTranslation(["runs", "common"]);
  function save(line: string): void {
    setRunNote(gameId, line);
    onClose();
  }
  return (
    <Dialog title={t("note.title")} onClose={onClose}>
      <LineForm
        label={t("note.label")}
        rule={RunNoteText}
        initial={note}
        submitLabel={t("common:save")}
        onSubmit={save}
      />
    </Dialog>
  );
}

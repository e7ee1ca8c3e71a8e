import { RunNoteText } from "@ggr/domain/progress/runInputs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { setRunNote } from "../../data/progress/runs";
import { useRunNote } from "../../data/progress/useRuns";
import { Dialog } from "../shared/Dialog";
import { Icon } from "../shared/Icon";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { LineForm } from "./LineForm";

/** The run's private line about where the player stopped. A tap edits it. */
export function RunNote({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation(["runs", "common"]);
  const note = useRunNote(gameId);
  const [editing, setEditing] = useState(false);
  function save(line: string): void {
    setRunNote(gameId, line);
    setEditing(false);
  }
  return (
    <>
      <Touch
        aria-label={note ? t("note.edit", { note }) : t("note.add")}
        onPress={() => setEditing(true)}
      >
        <Row gap={8} minHeight={44} justifyContent="center">
          <Icon name="edit-note" size={20} color="cyanText" />
          <Column flexShrink={1}>
            <Text color={note ? "text" : "cyanText"}>{note || t("note.add")}</Text>
          </Column>
        </Row>
      </Touch>
      {editing && (
        <Dialog title={t("note.title")} onClose={() => setEditing(false)}>
          <LineForm
            label={t("note.label")}
            rule={RunNoteText}
            initial={note}
            submitLabel={t("common:save")}
            onSubmit={save}
          />
        </Dialog>
      )}
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRunNote } from "../../data/progress/useRuns";
import { Icon } from "../shared/Icon";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { useRunDialog } from "./useRunDialog";

/** The run's private line about where the player stopped. A tap edits it. */
export function RunNote({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation("runs");
  const note = useRunNote(gameId);
  const [dialogs, open, close] = useRunDialog(true);
  return (
    <>
      <Touch aria-label={note ? t("note.edit", { note }) : t("note.add")} onPress={open}>
        <Row gap={8} minHeight={44} justifyContent="center">
          <Icon name="edit-note" size={20} color="cyanText" />
          <Column flexShrink={1}>
            <Text color={note ? "text" : "cyanText"}>{note || t("note.add")}</Text>
          </Column>
        </Row>
      </Touch>
      {dialogs && <dialogs.RunNoteDialog gameId={gameId} note={note} onClose={close} />}
    </>
  );
}

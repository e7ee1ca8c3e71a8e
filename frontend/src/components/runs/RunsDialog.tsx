import { type ListedRun, RUN_LIMITS } from "@ggr/domain/progress/runs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { showNotice } from "../../data/notices";
import { deleteRun, switchRun } from "../../data/progress/runs";
import { runName, useRuns } from "../../data/progress/useRuns";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { Icon } from "../shared/Icon";
import { IconButton } from "../shared/IconButton";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { Touch } from "../shared/Touch";
import { NewRunForm, RenameRunForm } from "./RunForms";

export function RunsDialog({
  gameId,
  onClose,
}: {
  gameId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["runs", "common"]);
  const { runs, current } = useRuns(gameId);
  const [editing, setEditing] = useState<ListedRun | "new" | null>(null);
  const full = runs.length >= RUN_LIMITS.runs;

  function choose(run: ListedRun): void {
    switchRun(gameId, run.id);
    onClose();
  }

  function remove(run: ListedRun): void {
    const undo = deleteRun(gameId, run);
    onClose();
    showNotice({
      message: t("deleted", { name: runName(run) }),
      action: { label: t("common:undo"), run: undo },
    });
  }

  if (editing) {
    const back = (): void => setEditing(null);
    return (
      <Dialog title={t(editing === "new" ? "new" : "rename")} onClose={back}>
        {editing === "new" ? (
          <NewRunForm gameId={gameId} onDone={onClose} />
        ) : (
          <RenameRunForm gameId={gameId} run={editing} onDone={back} />
        )}
      </Dialog>
    );
  }
  return (
    <Dialog title={t("title")} onClose={onClose}>
      <Text type="caption" color="muted">
        {t("hint")}
      </Text>
      <Column>
        {runs.map((run) => {
          const name = runName(run);
          const chosen = run.id === current.id;
          return (
            <Row key={run.id} borderBottomWidth={1} borderColor="border">
              <Column flex={1}>
                <Touch
                  role="radio"
                  aria-label={name}
                  aria-checked={chosen}
                  onPress={() => choose(run)}
                >
                  <Row gap={12} minHeight={56}>
                    <Icon
                      name={chosen ? "radio-button-checked" : "radio-button-unchecked"}
                      color={chosen ? "cyanText" : "muted"}
                    />
                    <Column flex={1}>
                      <Text type="strong">{name}</Text>
                    </Column>
                  </Row>
                </Touch>
              </Column>
              <IconButton
                icon="edit"
                color="muted"
                label={t("renameNamed", { name })}
                onPress={() => setEditing(run)}
              />
              {runs.length > 1 && (
                <IconButton
                  icon="delete-outline"
                  color="muted"
                  subject={run.id}
                  label={t("deleteNamed", { name })}
                  onPress={() => remove(run)}
                />
              )}
            </Row>
          );
        })}
      </Column>
      {full && <Text color="muted">{t("tooMany", { count: RUN_LIMITS.runs })}</Text>}
      <Button icon="add" label={t("new")} disabled={full} onPress={() => setEditing("new")} />
    </Dialog>
  );
}

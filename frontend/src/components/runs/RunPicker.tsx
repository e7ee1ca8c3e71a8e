import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { runName, useRuns } from "../../data/progress/useRuns";
import { Button } from "../shared/Button";
import { useRunDialog } from "./useRunDialog";

interface Props {
  gameId: string;
  /** Draws nothing for a player with one run. */
  onlyAmongSeveral?: boolean;
}

/** Names the run being played, and opens the list in which runs are started and switched. */
export function RunPicker({ gameId, onlyAmongSeveral }: Props): ReactElement {
  const { t } = useTranslation("runs");
  const { runs, current } = useRuns(gameId);
  const shown = !onlyAmongSeveral || runs.length > 1;
  const [dialogs, open, close] = useRunDialog(shown);
  const name = runName(current);
  return (
    <>
      {shown && (
        <Button icon="unfold-more" label={name} aria-label={t("picker", { name })} onPress={open} />
      )}
      {dialogs && <dialogs.RunsDialog gameId={gameId} onClose={close} />}
    </>
  );
}

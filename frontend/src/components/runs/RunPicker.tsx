import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { runName, useRuns } from "../../data/progress/useRuns";
import { Button } from "../shared/Button";
import { RunsDialog } from "./RunsDialog";

interface Props {
  gameId: string;
  /** Draws nothing for a player with one run. */
  onlyAmongSeveral?: boolean;
}

/** Names the run being played, and opens the list in which runs are started and switched. */
export function RunPicker({ gameId, onlyAmongSeveral }: Props): ReactElement {
  const { t } = useTranslation("runs");
  const { runs, current } = useRuns(gameId);
  const [open, setOpen] = useState(false);
  const name = runName(current);
  return (
    <>
      {(!onlyAmongSeveral || runs.length > 1) && (
        <Button
          icon="unfold-more"
          label={name}
          aria-label={t("picker", { name })}
          onPress={() => setOpen(true)}
        />
      )}
      {open && <RunsDialog gameId={gameId} onClose={() => setOpen(false)} />}
    </>
  );
}

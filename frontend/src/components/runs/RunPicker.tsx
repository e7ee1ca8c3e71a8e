import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { showNotice } from "../../data/notices";
import { runName, useRuns } from "../../data/progress/useRuns";
import { Button } from "../shared/Button";

// Its form brings zod, which is a third of what a guide's overview would otherwise load.
const loadDialog = (): Promise<typeof import("./RunsDialog")> => import("./RunsDialog");

interface Props {
  gameId: string;
  /** Draws nothing for a player with one run. */
  onlyAmongSeveral?: boolean;
}

/** Names the run being played, and opens the list in which runs are started and switched. */
export function RunPicker({ gameId, onlyAmongSeveral }: Props): ReactElement {
  const { t } = useTranslation(["runs", "common"]);
  const { runs, current } = useRuns(gameId);
  const [dialog, setDialog] = useState<Awaited<ReturnType<typeof loadDialog>> | null>(null);
  const shown = !onlyAmongSeveral || runs.length > 1;
  // Ahead of the press, which may come offline.
  useEffect(() => {
    if (shown) loadDialog().catch(() => {});
  }, [shown]);
  const open = (): void =>
    void loadDialog().then(setDialog, () => showNotice({ message: t("common:offlineAction") }));
  const name = runName(current);
  return (
    <>
      {shown && (
        <Button icon="unfold-more" label={name} aria-label={t("picker", { name })} onPress={open} />
      )}
      {dialog && <dialog.RunsDialog gameId={gameId} onClose={() => setDialog(null)} />}
    </>
  );
}

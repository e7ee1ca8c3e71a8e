import { RunName } from "@ggr/domain/progress/runInputs";
import type { ListedRun } from "@ggr/domain/progress/runs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { renameRun, startRun } from "../../data/progress/runs";
import { runName, useRuns } from "../../data/progress/useRuns";
import { Choices } from "../shared/Choices";
import { LineForm } from "./LineForm";

interface Props {
  gameId: string;
  onDone: () => void;
}

export function NewRunForm({ gameId, onDone }: Props): ReactElement {
  const { t } = useTranslation("runs");
  const { runs, current } = useRuns(gameId);
  const [copies, setCopies] = useState(false);
  const options = [
    { value: false, label: t("empty") },
    { value: true, label: t("copy", { name: runName(current) }) },
  ];
  return (
    <LineForm
      label={t("name")}
      rule={RunName}
      initial={t("suggested", { number: runs.length + 1 })}
      submitLabel={t("start")}
      onSubmit={(name) => startRun(gameId, name, copies ? current.id : undefined).then(onDone)}
    >
      <Choices label={t("startWith")} options={options} value={copies} onChange={setCopies} />
    </LineForm>
  );
}

export function RenameRunForm({ gameId, run, onDone }: Props & { run: ListedRun }): ReactElement {
  const { t } = useTranslation(["runs", "common"]);
  function save(name: string): void {
    renameRun(gameId, run, name);
    onDone();
  }
  return (
    <LineForm
      label={t("name")}
      rule={RunName}
      initial={runName(run)}
      submitLabel={t("common:save")}
      onSubmit={save}
    />
  );
}

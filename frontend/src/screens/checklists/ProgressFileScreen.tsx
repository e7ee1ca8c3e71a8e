import { PROGRESS_FILE_BYTES, ProgressFileError } from "@ggr/domain/progress/file";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/shared/Button";
import { Card } from "../../components/shared/Card";
import { ErrorText } from "../../components/shared/ErrorText";
import { Screen } from "../../components/shared/Screen";
import { Column } from "../../components/shared/Stack";
import { Text } from "../../components/shared/Text";
import { progress } from "../../data/progress/progress";
import {
  bringBack,
  exportProgress,
  type Imported,
  importProgress,
  type ProgressCounts,
  countProgress,
} from "../../data/progress/progressFile";
import { useProgressVersion } from "../../data/progress/useProgress";

const KINDS = ["found", "bookmark", "position"] as const satisfies (keyof ProgressCounts)[];
const TEXT = ["checklists", { keyPrefix: "file" }] as const;

export default function ProgressFileScreen(): ReactElement {
  const { t } = useTranslation(...TEXT);
  useProgressVersion();
  const held = countProgress(progress().records());
  const exporting = useMutation({ mutationFn: exportProgress });
  const importing = useMutation({ mutationFn: importProgress });
  const fault = importing.error instanceof ProgressFileError ? importing.error.fault : "unreadable";
  const megabytes = PROGRESS_FILE_BYTES / 2 ** 20;

  return (
    <Screen title={t("title")} scroll>
      <Card stripe={0}>
        <Text type="eyebrow" color="muted" heading={2}>
          {t("onDevice")}
        </Text>
        <Text type="title">{KINDS.map((kind) => t(kind, { count: held[kind] })).join("\n")}</Text>
        <Text color="muted">{t("exportHint")}</Text>
        <Button
          look="primary"
          icon="ios-share"
          label={t("export")}
          busy={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
        <ErrorText error={exporting.error && { message: t("faults.export") }} />
      </Card>
      <Card stripe={1}>
        <Text color="muted">{t("importHint")}</Text>
        <Button icon="file-open" label={t("import")} onPress={() => importing.mutate()} />
        <ErrorText error={importing.error && { message: t(`faults.${fault}`, { megabytes }) }} />
        {importing.data && <Outcome key={importing.submittedAt} imported={importing.data} />}
      </Card>
    </Screen>
  );
}

function Outcome({ imported }: { imported: Imported }): ReactElement {
  const { t } = useTranslation(...TEXT);
  const [{ added, removedSince }, setImported] = useState(imported);
  const counts = countProgress(added);
  const words = KINDS.filter((kind) => counts[kind] > 0).map((kind) =>
    t(kind, { count: counts[kind] }),
  );

  function restore(): void {
    void bringBack(removedSince);
    setImported({ added: [...added, ...removedSince], removedSince: [] });
  }

  return (
    <Column role="alert" aria-live="polite" gap={12}>
      <Text type="strong" color="success">
        {words.length > 0 ? t("imported", { added: words.join(", ") }) : t("nothingNew")}
      </Text>
      {removedSince.length > 0 && (
        <>
          <Text>{t("removedSince", { count: removedSince.length })}</Text>
          <Button icon="restore" label={t("bringBack")} onPress={restore} />
        </>
      )}
    </Column>
  );
}

import { PROGRESS_FILE_BYTES, ProgressFileError } from "@ggr/domain/progress/file";
import { useSelector } from "@legendapp/state/react";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/shared/Button";
import { Card } from "../../components/shared/Card";
import { ErrorText } from "../../components/shared/ErrorText";
import { Screen } from "../../components/shared/Screen";
import { Column } from "../../components/shared/Stack";
import { Text } from "../../components/shared/Text";
import { showNotice } from "../../data/notices";
import { addGuestProgress } from "../../data/progress/guestProgress";
import { bookOf, progress } from "../../data/progress/progress";
import {
  bringBack,
  exportProgress,
  type Imported,
  importProgress,
  COUNTED,
  type ProgressCounts,
  countProgress,
} from "../../data/progress/progressFile";
import { useProgressVersion } from "../../data/progress/useProgress";
import { useUserId } from "../../data/session/session";
import { hasUnsaved$ } from "../../data/storage/deviceStorage";
import type { ProgressBook } from "../../data/progress/progressBook";

const SETTLE_MS = 30;
const TEXT = ["checklists", { keyPrefix: "file" }] as const;

export default function ProgressFileScreen(): ReactElement {
  const { t } = useTranslation(...TEXT);
  const held = useCounts(progress());
  const userId = useUserId();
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
        <Text type="title">
          {held &&
            COUNTED.filter((kind) => kind !== "run" || held.run > 0)
              .map((kind) => t(kind, { count: held[kind] }))
              .join("\n")}
        </Text>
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
      {userId && <GuestCard userId={userId} />}
    </Screen>
  );
}

function useCounts(book: ProgressBook): ProgressCounts | undefined {
  const version = useProgressVersion();
  const [counts, setCounts] = useState<ProgressCounts>();
  useEffect(() => {
    let current = true;
    // An import changes the version many times, and only its end is worth counting.
    const timer = setTimeout(async () => {
      const records = await book.belongings();
      if (current) setCounts(countProgress(records));
    }, SETTLE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [book, version]);
  return counts;
}

/** For a member who did not add the guest's progress when they were asked. */
function GuestCard({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation("runs", { keyPrefix: "guest" });
  const guests = useCounts(bookOf(null));
  const adding = useMutation({
    mutationFn: addGuestProgress,
    onSuccess: (saved) => saved && showNotice({ message: t("added") }),
  });
  if (!guests || !Object.values(guests).some(Boolean)) return null;
  return (
    <Card stripe={2}>
      <Text color="muted">{t("later")}</Text>
      <Button
        icon="merge"
        label={t("add")}
        busy={adding.isPending}
        onPress={() => adding.mutate(userId)}
      />
    </Card>
  );
}

function Outcome({ imported }: { imported: Imported }): ReactElement {
  const { t } = useTranslation(...TEXT);
  const [{ added, removedSince, saved }, setImported] = useState(imported);
  const stillUnsaved = useSelector(hasUnsaved$);
  const counts = countProgress(added);
  const words = COUNTED.filter((kind) => counts[kind] > 0).map((kind) =>
    t(kind, { count: counts[kind] }),
  );

  async function restore(): Promise<void> {
    const saved = await bringBack(removedSince);
    setImported({ added: [...added, ...removedSince], removedSince: [], saved });
  }

  if (!saved && stillUnsaved) return <ErrorText error={{ message: t("notSaved") }} />;
  return (
    <Column gap={12}>
      <Text role="alert" aria-live="polite" type="strong" color="success">
        {words.length > 0 ? t("imported", { added: words.join(", ") }) : t("nothingNew")}
      </Text>
      {removedSince.length > 0 && (
        <>
          <Text>{t("removedSince", { count: removedSince.length })}</Text>
          <Button icon="restore" label={t("bringBack")} onPress={() => void restore()} />
        </>
      )}
    </Column>
  );
}

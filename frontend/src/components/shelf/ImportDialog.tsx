import { ImportInput } from "@ggr/domain/api/shelf";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../data/api/client";
import { useOnline } from "../../data/api/connection";
import { showNotice } from "../../data/notices";
import { importLibrary, previewImport, undoImport } from "../../data/shelf/shelf";
import { FormField } from "../forms/FormField";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { ErrorText } from "../shared/ErrorText";
import { Text } from "../shared/Text";
import { ImportSummary } from "./ImportSummary";

interface Props {
  /** The profile of the last import. */
  steamId: string | null;
  canUndo: boolean;
  onClose: () => void;
}

function UndoButton({ onUndone }: { onUndone: () => void }): ReactElement {
  const { t } = useTranslation("shelf", { keyPrefix: "import" });
  const { mutate, error, isPending } = useMutation({
    mutationFn: undoImport,
    onSuccess() {
      showNotice({ message: t("undone") });
      onUndone();
    },
  });
  return (
    <>
      <ErrorText error={error} />
      <Button look="quiet" label={t("undo")} busy={isPending} onPress={() => mutate()} />
    </>
  );
}

/** Asks for a profile, shows whose library that is, and only then adds it. */
export function ImportDialog({ steamId, canUndo, onClose }: Props): ReactElement {
  const { t } = useTranslation("shelf", { keyPrefix: "import" });
  const disabled = !useOnline();
  const preview = useMutation({ mutationFn: previewImport });
  const adding = useMutation({ mutationFn: importLibrary });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ImportInput),
    defaultValues: { profile: steamId ?? "" },
  });
  const { data: found, error } = preview;
  const undo = canUndo && <UndoButton onUndone={onClose} />;

  function lookUp(): void {
    if (preview.isPending) return;
    adding.reset();
    void handleSubmit((input) => preview.mutate(input), preview.reset)();
  }

  function step(): ReactElement {
    if (adding.data) {
      return (
        <>
          <ImportSummary result={adding.data} tense="did" />
          <Button look="primary" label={t("done")} onPress={onClose} />
          {undo}
        </>
      );
    }
    if (found) {
      return (
        <>
          <ImportSummary result={found} tense="will" />
          <ErrorText error={adding.error} />
          <Button
            look="primary"
            label={t("confirm")}
            busy={adding.isPending}
            disabled={disabled}
            onPress={() => adding.mutate(found.steamId)}
          />
          <Button label={t("notMine")} disabled={adding.isPending} onPress={preview.reset} />
        </>
      );
    }
    return (
      <>
        <Text color="muted">{t("hint")}</Text>
        <FormField
          control={control}
          name="profile"
          label={t("field")}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={lookUp}
        />
        <ErrorText error={error} />
        {error instanceof ApiError && error.code === "private" && (
          <Text type="caption" color="muted">
            {t("privateHint")}
          </Text>
        )}
        <Button
          look="primary"
          subject="profile"
          label={t("action")}
          busy={preview.isPending}
          disabled={disabled}
          onPress={lookUp}
        />
        {undo}
      </>
    );
  }

  return (
    <Dialog title={t("title")} onClose={onClose}>
      {step()}
    </Dialog>
  );
}

import { ImportInput, type ImportResult } from "@ggr/domain/api/shelf";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../data/api/client";
import { useOnline } from "../../data/api/connection";
import { useSteamImport } from "../../data/shelf/shelf";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { ErrorText } from "../shared/ErrorText";
import { FormField } from "../forms/FormField";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";

interface Props {
  /** The profile of the last import. */
  steamId: string | null;
  onClose: () => void;
}

function Outcome({ added, unstarted, playingAre }: ImportResult): ReactElement {
  const { t } = useTranslation("shelf");
  const lines = (["playing", "played"] as const)
    .filter((status) => added[status] > 0)
    .map((status) => t("import.added", { count: added[status], shelf: t(`${status}.name`) }));
  return (
    <Column role="alert" gap={8}>
      <Text type="strong">{lines.join(" ") || t("import.nothingNew")}</Text>
      <Text color="muted">{t(`import.playingAre.${playingAre}`)}</Text>
      {unstarted > 0 && <Text color="muted">{t("import.unstarted", { count: unstarted })}</Text>}
    </Column>
  );
}

export function ImportDialog({ steamId, onClose }: Props): ReactElement {
  const { t } = useTranslation("shelf", { keyPrefix: "import" });
  const online = useOnline();
  const { mutate, data: result, error, isPending, reset } = useSteamImport();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ImportInput),
    defaultValues: { profile: steamId ?? "" },
  });
  const submit = (): void => void (isPending || handleSubmit((input) => mutate(input), reset)());
  return (
    <Dialog title={t("title")} onClose={onClose}>
      {result ? (
        <>
          <Outcome {...result} />
          <Button look="primary" label={t("done")} onPress={onClose} />
        </>
      ) : (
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
            onSubmitEditing={submit}
          />
          <ErrorText error={error} />
          {error instanceof ApiError && error.code === "private" && (
            <Text type="caption" color="muted">
              {t("privateHint")}
            </Text>
          )}
          <Button
            look="primary"
            label={t("action")}
            busy={isPending}
            disabled={!online}
            onPress={submit}
          />
        </>
      )}
    </Dialog>
  );
}

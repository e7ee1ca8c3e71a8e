import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { showNotice } from "../../data/notices";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { ErrorText } from "../shared/ErrorText";
import { Text } from "../shared/Text";

interface Props {
  /** Where its words are. */
  kind: "comments.delete" | "comments.report" | "marker.withdraw";
  /** What the player wrote, which the question quotes. */
  quote: string;
  action: () => Promise<void>;
}

/** Does something that cannot be undone, after asking. */
export function ConfirmButton({ kind, quote, action }: Props): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: kind });
  const [asking, setAsking] = useState(false);
  const { mutate, error, isPending } = useMutation({
    mutationFn: action,
    onSuccess() {
      setAsking(false);
      showNotice({ message: t("done") });
    },
  });
  return (
    <>
      <Button look="quiet" label={t("button")} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title={t("question")} onClose={() => setAsking(false)}>
          <Text color="muted" numberOfLines={4}>
            {quote}
          </Text>
          <ErrorText error={error} />
          <Button look="danger" label={t("confirm")} busy={isPending} onPress={() => mutate()} />
        </Dialog>
      )}
    </>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { answerGuestOffer, useGuestOffer } from "../../data/progress/guestProgress";
import { useUserId } from "../../data/session/session";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { Text } from "../shared/Text";

/** Asks once, at an account's first sign-in on this device, whether the guest's progress is theirs. */
export function GuestOffer(): ReactElement | null {
  const userId = useUserId();
  return useGuestOffer() && userId ? <Question userId={userId} /> : null;
}

function Question({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation("runs", { keyPrefix: "guest" });
  const [adding, setAdding] = useState(false);
  function answer(add: boolean): void {
    if (adding) return;
    setAdding(add);
    void answerGuestOffer(userId, add);
  }
  return (
    <Dialog title={t("title")} onClose={() => answer(false)}>
      <Text>{t("question")}</Text>
      <Button look="primary" label={t("add")} busy={adding} onPress={() => answer(true)} />
      <Button label={t("keepApart")} disabled={adding} onPress={() => answer(false)} />
    </Dialog>
  );
}

import type { Account } from "@ggr/domain/api/accounts";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DeletionDialog } from "../../components/account/DeletionDialog";
import { EmailCodeForm } from "../../components/account/EmailCodeForm";
import { LinkedMethods } from "../../components/account/LinkedMethods";
import { MembersOnly } from "../../components/shared/MembersOnly";
import { NameDialog } from "../../components/account/NameDialog";
import { ActionButton } from "../../components/forms/ActionButton";
import { Button } from "../../components/shared/Button";
import { Dialog } from "../../components/shared/Dialog";
import { ListRow } from "../../components/shared/ListRow";
import { Screen } from "../../components/shared/Screen";
import { Section } from "../../components/shared/Section";
import { Loaded } from "../../components/shared/States";
import { useGoBack } from "../../components/shared/useGoBack";
import { setEmail, useAccount } from "../../data/account/account";
import { signOut, signOutEverywhere, useSignInMethods } from "../../data/account/signIn";

function SignOutButton(): ReactElement {
  const { t } = useTranslation("account");
  const goBack = useGoBack();
  const leave = (): void => {
    goBack();
    void signOut();
  };
  return <Button icon="logout" label={t("security.signOut")} onPress={leave} />;
}

function Details({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "security" });
  const [open, setOpen] = useState<"name" | "email" | "deletion" | null>(null);
  const close = (): void => setOpen(null);
  const goBack = useGoBack();
  const sendsCodes = useSignInMethods().data?.email;
  return (
    <>
      <Section title={t("details")}>
        <ListRow
          icon="badge"
          title={t("displayName")}
          detail={account.displayName}
          onPress={() => setOpen("name")}
        />
        <ListRow
          icon="mail"
          title={t("email")}
          detail={account.email ?? t("noEmail")}
          onPress={sendsCodes ? () => setOpen("email") : undefined}
        />
      </Section>
      <LinkedMethods account={account} />
      <SignOutButton />
      <ActionButton
        label={t("signOutEverywhere")}
        action={() => signOutEverywhere().then(goBack)}
      />
      <Button look="danger" label={t("delete")} onPress={() => setOpen("deletion")} />
      {open === "name" && <NameDialog displayName={account.displayName} onClose={close} />}
      {open === "email" && (
        <Dialog title={t("changeEmail")} onClose={close}>
          <EmailCodeForm onCode={(input) => setEmail(input).then(close)} />
        </Dialog>
      )}
      {open === "deletion" && <DeletionDialog userId={account.id} onClose={close} />}
    </>
  );
}

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Screen title={t("settings.security")} scroll>
      <MembersOnly>
        <Loaded query={account}>{(details) => <Details account={details} />}</Loaded>
        {!account.data && <SignOutButton />}
      </MembersOnly>
    </Screen>
  );
}

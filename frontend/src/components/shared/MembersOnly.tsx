import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUserId } from "../../data/session/session";
import { Button } from "./Button";
import { Empty } from "./States";

/** Offers a guest sign-in. Its children start afresh for each account, and keep nothing of the last. */
export function MembersOnly({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "signIn" });
  const navigation = useNavigation();
  const userId = useUserId();
  if (userId) return <Fragment key={userId}>{children}</Fragment>;
  return (
    <Empty icon="login" title={t("needed")}>
      <Button look="primary" label={t("title")} onPress={() => navigation.navigate("SignIn")} />
    </Empty>
  );
}

import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { EmailCodeForm } from "../../components/account/EmailCodeForm";
import { Screen } from "../../components/shared/Screen";
import { Empty, Loaded } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { useGoBack } from "../../components/shared/useGoBack";
import { signInWithCode, useSignInMethods } from "../../data/account/signIn";
import { useUserId } from "../../data/session/session";

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "signIn" });
  const methods = useSignInMethods();
  const userId = useUserId();
  const leave = useEffectEvent(useGoBack());
  useEffect(() => void (userId && leave()), [userId]);

  return (
    <Screen title={t("title")} scroll>
      <Loaded query={methods}>
        {({ email }) =>
          email ? (
            <>
              <Text color="muted">{t("why")}</Text>
              <EmailCodeForm onCode={signInWithCode} />
            </>
          ) : (
            <Empty icon="no-accounts" title={t("noneTitle")} message={t("noneMessage")} />
          )
        }
      </Loaded>
    </Screen>
  );
}

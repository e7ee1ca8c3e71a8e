import { type ReactElement, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { EmailCodeForm } from "../../components/account/EmailCodeForm";
import { ProviderButton } from "../../components/account/ProviderButton";
import { Screen } from "../../components/shared/Screen";
import { Empty, Loaded } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { useGoBack } from "../../components/shared/useGoBack";
import { signInWithCode, signInWithProof, useSignInMethods } from "../../data/account/signIn";
import { useUserId } from "../../data/session/session";

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation("account");
  const methods = useSignInMethods();
  const userId = useUserId();
  const leave = useEffectEvent(useGoBack());
  useEffect(() => {
    if (userId) leave();
  }, [userId]);

  return (
    <Screen title={t("signIn.title")} scroll>
      <Loaded query={methods}>
        {({ email, providers }) =>
          email || providers.length > 0 ? (
            <>
              <Text color="muted">{t("signIn.why")}</Text>
              {providers.map((offer) => (
                <ProviderButton
                  key={offer.name}
                  offer={offer}
                  label={t("signIn.with", { method: t(`method.${offer.name}`) })}
                  onProof={signInWithProof}
                />
              ))}
              {email && <EmailCodeForm onCode={signInWithCode} />}
            </>
          ) : (
            <Empty
              icon="no-accounts"
              title={t("signIn.noneTitle")}
              message={t("signIn.noneMessage")}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

import type { Account } from "@ggr/domain/api/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { linkProvider, removeMethod } from "../../data/account/account";
import { useSignInMethods } from "../../data/account/signIn";
import { ListRow } from "../shared/ListRow";
import { Section } from "../shared/Section";
import { Text } from "../shared/Text";
import { ActionButton } from "../forms/ActionButton";
import { ProviderButton } from "./ProviderButton";

export function LinkedMethods({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation("account");
  const { email, providers } = account;
  const linked = [...(email ? [{ name: "email", email } as const] : []), ...providers];
  const linkable = useSignInMethods().data?.providers.filter(
    (offer) => !providers.some(({ name }) => name === offer.name),
  );
  return (
    <Section title={t("security.methods")} gap={12}>
      {linked.map(({ name, email }) => (
        <ListRow
          key={name}
          title={t(`method.${name}`)}
          detail={email ?? undefined}
          trailing={
            linked.length > 1 && (
              <ActionButton
                look="quiet"
                label={t("security.remove")}
                aria-label={t("security.removeMethod", { method: t(`method.${name}`) })}
                action={() => removeMethod(name)}
              />
            )
          }
        />
      ))}
      {linked.length === 1 && (
        <Text type="caption" color="muted">
          {t("security.onlyMethod")}
        </Text>
      )}
      {linkable?.map((offer) => (
        <ProviderButton
          key={offer.name}
          offer={offer}
          label={t("security.link", { method: t(`method.${offer.name}`) })}
          onProof={linkProvider}
        />
      ))}
    </Section>
  );
}

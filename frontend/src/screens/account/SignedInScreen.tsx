import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/shared/Screen";
import { Empty, Loading } from "../../components/shared/States";
import { handBackAnswer } from "../../platform/providerLibraries";

/** Where the website's pop-up lands after a provider's page. The waiting window closes it. */
export default function SignedInScreen(): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "signIn" });
  const [delivered] = useState(handBackAnswer);
  return (
    <Screen title={t("title")}>
      {delivered ? <Loading /> : <Empty icon="error-outline" title={t("failed")} />}
    </Screen>
  );
}

import { useSelector } from "@legendapp/state/react";
import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../components/shared/ListRow";
import { Screen } from "../../components/shared/Screen";
import { Section } from "../../components/shared/Section";
import { Text } from "../../components/shared/Text";
import { useAccount } from "../../data/account/account";
import { session$, setSession, shownAccount$ } from "../../data/session/session";

const INFO_PAGES = ["about", "team", "privacy", "terms"] as const;

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation("common", { keyPrefix: "settings" });
  const { navigate } = useNavigation();
  const name = useAccount().data?.displayName;
  const role = useSelector(() => session$.get()?.role);
  const expired = useSelector(shownAccount$) !== null && !role;
  const { t: words } = useTranslation("runs", { keyPrefix: "guest" });
  return (
    <Screen title={t("title")} scroll>
      <Section title={t("account")}>
        {role ? (
          <>
            <ListRow
              icon="person"
              title={t("profile")}
              detail={name}
              onPress={() => navigate("Profile")}
            />
            <ListRow icon="lock" title={t("security")} onPress={() => navigate("Account")} />
            <ListRow
              icon="add-location-alt"
              title={t("submissions")}
              onPress={() => navigate("Submissions")}
            />
          </>
        ) : (
          <ListRow
            icon="login"
            title={t("signIn")}
            detail={expired ? words("expired") : t("signInDetail")}
            onPress={() => navigate("SignIn")}
          />
        )}
        {expired && (
          <ListRow icon="logout" title={words("leave")} onPress={() => void setSession(null)} />
        )}
        <ListRow
          icon="workspace-premium"
          title={t("membership")}
          onPress={() => navigate("Membership")}
        />
        {role === "staff" && (
          <ListRow
            icon="fact-check"
            title={t("reviewQueue")}
            onPress={() => navigate("ReviewQueue")}
          />
        )}
      </Section>
      <Section title={t("device")}>
        <ListRow
          icon="text-fields"
          title={t("preferences")}
          detail={t("preferencesDetail")}
          onPress={() => navigate("Preferences")}
        />
        <ListRow icon="download" title={t("downloads")} onPress={() => navigate("Downloads")} />
        <ListRow
          icon="import-export"
          title={t("progress")}
          onPress={() => navigate("ProgressFile")}
        />
      </Section>
      <Section title={t("info")}>
        {INFO_PAGES.map((name) => (
          <ListRow key={name} title={t(name)} onPress={() => navigate("Info", { name })} />
        ))}
      </Section>
      <Text type="caption" color="muted" center>
        {t("version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

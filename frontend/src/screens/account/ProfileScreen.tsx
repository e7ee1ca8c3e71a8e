import type { Profile } from "@ggr/domain/api/community";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../components/forms/ActionButton";
import { MembersOnly } from "../../components/shared/MembersOnly";
import { ProfileDialog } from "../../components/account/ProfileDialog";
import { Button } from "../../components/shared/Button";
import { Card } from "../../components/shared/Card";
import { ListRow } from "../../components/shared/ListRow";
import { Screen } from "../../components/shared/Screen";
import { Section } from "../../components/shared/Section";
import { Loaded } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { setFollowing, useProfile } from "../../data/community/profiles";
import { useUserId } from "../../data/session/session";
import type { RouteProps } from "../../navigation/screenTable";

function MainAction({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "profile" });
  const navigation = useNavigation();
  const userId = useUserId();
  const [editing, setEditing] = useState(false);
  const { id, isFollowed } = profile;
  if (id === userId) {
    return (
      <>
        <Button look="primary" label={t("edit")} onPress={() => setEditing(true)} />
        {editing && <ProfileDialog profile={profile} onClose={() => setEditing(false)} />}
      </>
    );
  }
  return (
    <ActionButton
      look={isFollowed ? "outline" : "primary"}
      label={t(isFollowed ? "unfollow" : "follow")}
      action={async () => (userId ? setFollowing(id, !isFollowed) : navigation.navigate("SignIn"))}
    />
  );
}

function ProfileBody({ id }: { id: string }): ReactElement {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const fact = (name: "bio" | "platforms" | "setup", text: string): ReactElement => (
    <Section title={t(`profile.${name}`)}>
      <Text color={text ? "text" : "muted"}>{text || t("profile.blank")}</Text>
    </Section>
  );
  return (
    <Loaded query={useProfile(id)}>
      {(profile) => (
        <>
          <Card>
            {profile.role === "staff" && (
              <Text type="eyebrow" color="violetText">
                {t("profile.staff")}
              </Text>
            )}
            <Text type="display" heading={2}>
              {profile.displayName}
            </Text>
            <Text color="muted">{t("profile.followers", { count: profile.followerCount })}</Text>
            <MainAction profile={profile} />
          </Card>
          {fact("bio", profile.bio)}
          {fact("platforms", profile.platforms.map((name) => t(`platform.${name}`)).join(", "))}
          {fact("setup", profile.setup)}
          <Section title={t("profile.following")}>
            {profile.following.length === 0 && (
              <Text color="muted">{t("profile.followsNobody")}</Text>
            )}
            {profile.following.map(({ id, displayName }) => (
              <ListRow
                key={id}
                icon="person"
                title={displayName}
                onPress={() => navigation.dispatch(StackActions.push("Profile", { id }))}
              />
            ))}
          </Section>
        </>
      )}
    </Loaded>
  );
}

export default function ProfileScreen({ route }: RouteProps<"Profile">): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const id = route.params?.id;
  return (
    <Screen title={t("settings.profile")} scroll>
      {id ? (
        <ProfileBody id={id} />
      ) : (
        <MembersOnly>
          <ProfileBody id={userId ?? ""} />
        </MembersOnly>
      )}
    </Screen>
  );
}

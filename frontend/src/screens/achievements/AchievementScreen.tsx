import { achievementAddress } from "@ggr/domain/site/addresses";
import { LEAST_RATINGS } from "@ggr/domain/achievements/ratings";
import type { AchievementDetail } from "@ggr/domain/api/achievements";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { difficultyWords } from "../../components/achievements/achievementWords";
import { MyProgress } from "../../components/achievements/MyProgress";
import { StatTable } from "../../components/database/StatTable";
import { TrackedRow } from "../../components/playthrough/TrackedRow";
import { Button } from "../../components/shared/Button";
import { Card } from "../../components/shared/Card";
import { Screen } from "../../components/shared/Screen";
import { Section } from "../../components/shared/Section";
import { Empty, Loaded } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { GameLink } from "../../components/shelf/GameLink";
import { useAchievement } from "../../data/achievements/achievements";
import { useSecret } from "../../data/spoilers/secrets";
import type { RouteProps } from "../../navigation/screenTable";
import { ShareButton } from "../../components/shared/ShareButton";

function Details({ achievement }: { achievement: AchievementDetail }): ReactElement {
  const { t } = useTranslation("achievements");
  const unknown = useTranslation().t("unknown");
  const navigation = useNavigation();
  const { game, requirement, guidePageId, community } = achievement;
  const measures = [
    { name: "difficulty", key: t("difficulty"), say: (value: number) => difficultyWords(t, value) },
    { name: "hours", key: t("time"), say: (value: number) => t("hours", { value }) },
  ] as const;
  const byEditors = measures.map(({ name, key, say }) => {
    const value = achievement[name];
    return { key, value: value === null ? unknown : say(value) };
  });
  const byMembers =
    community &&
    measures.map(({ name, key, say }) => {
      const { count, average } = community[name];
      const ratings = t("ratings", { count });
      const value =
        average === null
          ? t("tooFew", { count: LEAST_RATINGS - count })
          : `${say(average)} · ${ratings}`;
      return { key, value };
    });
  return (
    <>
      <Card>
        <Text type="display" heading={2}>
          {achievement.name}
        </Text>
        <Text color={requirement ? "text" : "muted"}>{requirement || t("noRequirement")}</Text>
        {achievement.tracks && <TrackedRow gameId={game.id} tracks={achievement.tracks} />}
        <StatTable stats={byEditors} />
        {guidePageId && (
          <Button
            look="primary"
            icon="menu-book"
            label={t("readGuide")}
            onPress={() =>
              navigation.navigate("Reader", { id: game.id, pageId: guidePageId, peek: "1" })
            }
          />
        )}
      </Card>
      <GameLink game={game} detail={t(`platform.${achievement.platform}`)} />
      {byMembers && (
        <Section title={t("community")}>
          <StatTable stats={byMembers} />
        </Section>
      )}
      <Section title={t("mine")} gap={12}>
        <MyProgress key={achievement.id} achievement={achievement} />
      </Section>
    </>
  );
}

function Guarded({ achievement }: { achievement: AchievementDetail }): ReactElement {
  const { t } = useTranslation("search");
  const { veiled, reveal } = useSecret(achievement);
  if (!veiled) return <Details achievement={achievement} />;
  return (
    <Empty icon="visibility-off" title={t("secret")}>
      <Button look="primary" label={t("reveal")} onPress={reveal} />
    </Empty>
  );
}

export default function AchievementScreen({ route }: RouteProps<"Achievement">): ReactElement {
  const { t } = useTranslation("achievements");
  const query = useAchievement(route.params.id);
  return (
    <Screen
      scroll
      title={t("achievement")}
      actions={
        query.data && (
          <ShareButton
            title={query.data.isSecret ? t("achievement") : query.data.name}
            address={achievementAddress(query.data.id)}
          />
        )
      }
    >
      <Loaded query={query}>{(achievement) => <Guarded achievement={achievement} />}</Loaded>
    </Screen>
  );
}

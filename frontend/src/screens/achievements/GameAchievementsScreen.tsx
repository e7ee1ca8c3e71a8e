import type { Achievement, Platform } from "@ggr/domain/content/achievement";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AchievementLine } from "../../components/achievements/AchievementLine";
import { WrittenGuideList } from "../../components/achievements/WrittenGuideList";
import { ProgressBar } from "../../components/shared/ProgressBar";
import { RowGrid } from "../../components/listing/RowGrid";
import { Choices } from "../../components/shared/Choices";
import { ErrorText } from "../../components/shared/ErrorText";
import { Screen, ScrollColumn } from "../../components/shared/Screen";
import { Column, Row } from "../../components/shared/Stack";
import { Empty, Loaded } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { Tick } from "../../components/shared/Tick";
import { Toggle } from "../../components/shared/Toggle";
import { useMemberAction } from "../../components/shared/useMemberAction";
import { GameLink } from "../../components/shelf/GameLink";
import { useAchievements } from "../../data/achievements/achievements";
import { earnedHidden, useGameProgress } from "../../data/achievements/progress";
import { useOnline } from "../../data/api/connection";
import { useGuide } from "../../data/guides/guide";
import { useUserId } from "../../data/session/session";
import type { RouteProps } from "../../navigation/screenTable";
import { useIsTablet } from "../../theme/useIsTablet";

const PLATFORMS: Platform[] = ["ps", "xbox", "pc"];
/** Of the column that holds the written guides on a tablet. */
const SIDE_WIDTH = 280;

interface Props {
  gameId: string;
  achievements: Achievement[];
  onRefresh: () => Promise<unknown>;
}

function Sets({ gameId, achievements, onRefresh }: Props): ReactElement {
  const { t } = useTranslation(["achievements", "guides"]);
  const game = useGuide(gameId).data;
  const asMember = useMemberAction();
  const isMember = useUserId() !== null;
  const tablet = useIsTablet();
  const online = useOnline();
  const { data: progressOf, tick: setEarned, error, refetch } = useGameProgress(gameId);
  const hides = earnedHidden.useValue();
  const [chosen, setChosen] = useState<Platform>();
  const sets = useMemo(
    () =>
      PLATFORMS.map((platform) => ({
        platform,
        rows: achievements.filter((achievement) => achievement.platform === platform),
      })).filter(({ rows }) => rows.length > 0),
    [achievements],
  );
  const set = sets.find(({ platform }) => platform === chosen) ?? sets[0];
  if (!set) return <Empty icon="emoji-events" title={t("noneTitle")} message={t("noneMessage")} />;

  const total = set.rows.length;
  const unearned = set.rows.filter(({ id }) => !progressOf?.(id).earned);
  const earned = total - unearned.length;
  const options = sets.map(({ platform, rows }) => ({
    value: platform,
    label: t("counted", { name: t(`platform.${platform}`), total: rows.length }),
  }));
  const count = t("guides:count.achievement", { count: achievements.length });
  const about = (
    <>
      {game && <GameLink game={game} detail={count} />}
      <WrittenGuideList gameId={gameId} whole={tablet} />
    </>
  );
  const header = (
    <Column gap={12} paddingTop={tablet ? 16 : 4} paddingBottom={6}>
      {!tablet && about}
      {sets.length > 1 && (
        <Choices
          label={t("platform.label")}
          options={options}
          value={set.platform}
          onChange={setChosen}
        />
      )}
      {progressOf ? (
        <Column gap={4}>
          <Text type="label" color="cyanText" aria-live="polite">
            {t("earnedOf", { earned, total })}
          </Text>
          <ProgressBar share={earned / total} />
          <Toggle
            label={t("hideEarned")}
            value={hides}
            onChange={(value) => void earnedHidden.set(value)}
          />
        </Column>
      ) : (
        <ErrorText error={error} />
      )}
    </Column>
  );
  const tick = ({ id }: Achievement, name: string): ReactElement => (
    <Tick
      label={t("earnedNamed", { name })}
      checked={progressOf?.(id).earned ?? false}
      disabled={isMember ? !progressOf : !online}
      onChange={(earned) => asMember(() => setEarned(id, earned))}
    />
  );
  return (
    <Row flex={1} alignItems="stretch">
      {tablet && (
        <Column width={SIDE_WIDTH}>
          <ScrollColumn>{about}</ScrollColumn>
        </Column>
      )}
      <Column flex={1}>
        <RowGrid
          rows={hides ? unearned : set.rows}
          renderRow={(row) => (
            <AchievementLine achievement={row} tick={(name) => tick(row, name)} />
          )}
          onRefresh={() => Promise.all([onRefresh(), isMember && refetch()])}
          leastColumnWidth={Infinity}
          ListHeaderComponent={header}
          ListEmptyComponent={<Empty icon="emoji-events" title={t("allEarned")} />}
        />
      </Column>
    </Row>
  );
}

export default function GameAchievementsScreen({
  route,
}: RouteProps<"GameAchievements">): ReactElement {
  const { t } = useTranslation("achievements");
  const { id } = route.params;
  const query = useAchievements(id);
  return (
    <Screen title={t("title")}>
      <Loaded query={query}>
        {({ items }) => <Sets gameId={id} achievements={items} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}

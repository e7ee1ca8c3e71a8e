import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AchievementListRow } from "../../components/achievements/AchievementListRow";
import { BrowseList } from "../../components/listing/BrowseList";
import { TabScreen } from "../../components/shared/TabScreen";
import { ACHIEVEMENT_SOURCE } from "../../data/achievements/achievements";

export default function AchievementsScreen(): ReactElement {
  const { t } = useTranslation("achievements");
  return (
    <TabScreen title={t("title")}>
      <BrowseList
        source={ACHIEVEMENT_SOURCE}
        Row={AchievementListRow}
        icon="emoji-events"
        words={t("list", { returnObjects: true })}
      />
    </TabScreen>
  );
}

import type { NavigatorScreenParams } from "@react-navigation/native";
import { type SettingsParams, settingsScreens } from "../screens/settings/routes";
import { type GuideParams, guideScreens } from "../screens/guides/routes";
import { type ReaderParams, readerScreens } from "../screens/reader/routes";
import { type MapParams, mapScreens } from "../screens/maps/routes";
import { type ChecklistParams, checklistScreens } from "../screens/checklists/routes";
import { type PlaythroughParams, playthroughScreens } from "../screens/playthrough/routes";
import { type SearchParams, searchScreens } from "../screens/search/routes";
import { type DatabaseParams, databaseScreens } from "../screens/database/routes";
import { type AchievementParams, achievementScreens } from "../screens/achievements/routes";
import { type UpdateParams, updateScreens } from "../screens/updates/routes";
import { type ShelfParams, shelfScreens } from "../screens/shelf/routes";
import { type AccountParams, accountScreens } from "../screens/account/routes";
import { type CommunityParams, communityScreens } from "../screens/community/routes";
import { type MembershipParams, membershipScreens } from "../screens/membership/routes";
import { type DownloadParams, downloadScreens } from "../screens/downloads/routes";
import type { ScreenTable } from "./screenTable";

type AllParams = SettingsParams &
  GuideParams &
  ReaderParams &
  MapParams &
  ChecklistParams &
  PlaythroughParams &
  SearchParams &
  DatabaseParams &
  AchievementParams &
  UpdateParams &
  ShelfParams &
  AccountParams &
  CommunityParams &
  MembershipParams &
  DownloadParams;

export const SCREENS: ScreenTable<AllParams> = {
  ...settingsScreens,
  ...guideScreens,
  ...readerScreens,
  ...mapScreens,
  ...checklistScreens,
  ...playthroughScreens,
  ...searchScreens,
  ...databaseScreens,
  ...achievementScreens,
  ...updateScreens,
  ...shelfScreens,
  ...accountScreens,
  ...communityScreens,
  ...membershipScreens,
  ...downloadScreens,
};

export const TABS = ["Guides", "Maps", "Achievements", "Updates", "MyGames"] as const;
type TabName = (typeof TABS)[number];

/** The tabs are one screen, `Home`; everything else is stacked over it. */
export type StackParams = Omit<AllParams, TabName> & {
  Home: NavigatorScreenParams<Pick<AllParams, TabName>> | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns our routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

export const TAB_SCREENS = TABS.map((name) => [name, SCREENS[name]] as const);
export const STACK_SCREENS = Object.entries(SCREENS).filter(
  ([name]) => !TABS.includes(name as TabName),
);

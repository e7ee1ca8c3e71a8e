import type { ScreenTable } from "../../navigation/screenTable";

export type SettingsParams = {
  Settings: undefined;
  NotFound: undefined;
};

export const settingsScreens: ScreenTable<SettingsParams> = {
  Settings: { path: "settings", load: () => import("./SettingsScreen") },
  NotFound: { path: "*", load: () => import("./NotFoundScreen") },
};

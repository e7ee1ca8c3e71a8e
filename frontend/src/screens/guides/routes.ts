import type { ScreenTable } from "../../navigation/screenTable";

export type GuideParams = {
  Guides: undefined;
  Maps: undefined;
  GuideOverview: { id: string };
  GameMaps: { id: string };
};

export const guideScreens: ScreenTable<GuideParams> = {
  Guides: { path: "guides", load: () => import("./GuidesScreen") },
  Maps: { path: "maps", load: () => import("./MapsScreen") },
  GuideOverview: { path: "guides/:id", load: () => import("./GuideOverviewScreen") },
  GameMaps: { path: "guides/:id/maps", load: () => import("./GameMapsScreen") },
};

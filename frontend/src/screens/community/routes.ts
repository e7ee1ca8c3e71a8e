import type { ScreenTable } from "../../navigation/screenTable";

export type CommunityParams = {
  Comments: { pageId: string };
  /** `x` and `y` run from 0 to 1. */
  AddMarker: { mapId: string; floorId: string; x: string; y: string };
  Submissions: undefined;
  ReviewQueue: undefined;
};

export const communityScreens: ScreenTable<CommunityParams> = {
  Comments: { path: "pages/:pageId/comments", load: () => import("./CommentsScreen") },
  AddMarker: { path: "maps/:mapId/add-marker", load: () => import("./AddMarkerScreen") },
  Submissions: { path: "my-markers", load: () => import("./SubmissionsScreen") },
  ReviewQueue: { path: "review", load: () => import("./ReviewQueueScreen") },
};

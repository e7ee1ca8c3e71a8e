import type { Context } from "./context";
import type { Router } from "./http/router";
import { systemRoutes } from "./system/routes";
import { guideRoutes } from "./guides/routes";
import { pageRoutes } from "./pages/routes";
import { mapRoutes } from "./maps/routes";
import { checklistRoutes } from "./checklists/routes";
import { playthroughRoutes } from "./playthrough/routes";
import { searchRoutes } from "./search/routes";
import { accountRoutes } from "./accounts/routes";
import { uploadRoutes } from "./uploads/routes";
import { communityRoutes } from "./community/routes";
import { entryRoutes } from "./entries/routes";
import { achievementRoutes } from "./achievements/routes";
import { updateRoutes } from "./updates/routes";
import { shelfRoutes } from "./shelf/routes";
import { adRoutes } from "./ads/routes";
import { billingRoutes } from "./billing/routes";
import { downloadRoutes } from "./downloads/routes";
import { syncRoutes } from "./sync/routes";

export const FEATURES: ((router: Router, context: Context) => void | Promise<void>)[] = [
  systemRoutes,
  guideRoutes,
  pageRoutes,
  mapRoutes,
  checklistRoutes,
  playthroughRoutes,
  searchRoutes,
  accountRoutes,
  uploadRoutes,
  communityRoutes,
  entryRoutes,
  achievementRoutes,
  updateRoutes,
  shelfRoutes,
  billingRoutes,
  adRoutes,
  downloadRoutes,
  syncRoutes,
];

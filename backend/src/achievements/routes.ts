import type { Context } from "../context";
import { listRecords } from "../entries/records";
import type { Router } from "../http/router";
import { changeProgress, listProgress } from "./progress";
import { browseAchievements } from "./search";
import { describeAchievement, writtenGuides } from "./service";

export function achievementRoutes(router: Router, context: Context): void {
  const { db } = context;
  router.handle("GET /api/achievements", ({ query }) => browseAchievements(db, query));
  router.handle("GET /api/achievements/:id", ({ params }) => describeAchievement(db, params.id));
  router.handle("GET /api/games/:id/achievements", async ({ params }) => ({
    items: await listRecords(db, "achievements", params.id),
  }));
  router.handle("GET /api/games/:id/achievement-guides", ({ params }) =>
    writtenGuides(db, params.id),
  );
  router.handle("GET /api/games/:id/achievement-progress", async ({ params, viewer }) => ({
    items: await listProgress(db, viewer.id, params.id),
  }));
  router.handle("PATCH /api/achievements/:id/progress", ({ params, viewer, body }) =>
    changeProgress(context, viewer.id, params.id, body),
  );
}

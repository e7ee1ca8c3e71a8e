import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { Ad } from "@ggr/domain/api/billing";
import { z } from "zod";
import { viewerHas } from "../billing/entitlements";
import type { Context } from "../context";
import type { Router } from "../http/router";
import { OperatorError } from "../settings";

const HOUSE_ADS: Ad[] = [
  {
    title: "Take your guides anywhere",
    text: "Premium downloads whole guides, syncs your ticks and removes ads.",
    url: null,
  },
];

/** The operator's `ads.yaml` takes the place of our own ad. */
async function readAds(dataDir: string): Promise<Ad[]> {
  const path = join(dataDir, "ads.yaml");
  if (!existsSync(path)) return HOUSE_ADS;
  try {
    const { parse } = await import("yaml");
    return z
      .array(Ad)
      .max(100)
      .parse(parse(readFileSync(path, "utf8")) ?? []);
  } catch (error) {
    throw new OperatorError(
      `${path}: ${error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message}`,
    );
  }
}

export async function adRoutes(router: Router, context: Context): Promise<void> {
  const ads = await readAds(context.settings.DATA_DIR);
  router.handle("GET /api/ads", async ({ viewer }) => ({
    items: (await viewerHas(context, viewer, "noAds")) ? [] : ads,
  }));
}

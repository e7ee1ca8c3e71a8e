import { APP_LINK_ROOTS } from "@ggr/domain/site/addresses";
import type { FastifyInstance } from "fastify";
import { OperatorError } from "../settings";
import { type SiteSettings, UNLISTED } from "./settings";

/** The files by which iOS and Android learn that the operator's app may open these links. */
export function serveAppLinks(app: FastifyInstance, settings: SiteSettings): void {
  const { APP_ID: appId, APPLE_TEAM_ID: team, ANDROID_CERT_SHA256: certificates } = settings;
  if (!appId && (team || certificates)) {
    throw new OperatorError("A setting is missing. APP_ID: the id of the app that opens links");
  }
  if (team) {
    const components = APP_LINK_ROOTS.flatMap((root) => [{ "/": root }, { "/": `${root}/*` }]);
    app.get("/.well-known/apple-app-site-association", UNLISTED, async () => ({
      applinks: { details: [{ appIDs: [`${team}.${appId}`], components }] },
    }));
  }
  if (certificates) {
    app.get("/.well-known/assetlinks.json", UNLISTED, async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: appId,
          sha256_cert_fingerprints: certificates,
        },
      },
    ]);
  }
}

const { join } = require("node:path");
const { build } = require("esbuild");
const { dependencies } = require("../../../../package.json");

/** Two levels below the root, as the backend expects. */
const BACKEND_BUNDLE = join(__dirname, "../../../../dist/test-backend/index.js");

/** Once for a run, since each worker would take seconds to load the backend from its source. */
async function bundleBackend() {
  await build({
    entryPoints: ["@ggr/backend/testing/index"],
    outfile: BACKEND_BUNDLE,
    bundle: true,
    format: "esm",
    platform: "node",
    external: Object.keys(dependencies),
  });
}

module.exports = Object.assign(bundleBackend, { BACKEND_BUNDLE });

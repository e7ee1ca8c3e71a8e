const { createHash } = require("node:crypto");
const { join } = require("node:path");
const { buildSync } = require("esbuild");
const writeGenerated = require("./writeGenerated");

/**
 * Bundles src/bridge into a string for the reader's document, with the hash by which content
 * security policies allow it. Hermes cannot turn a function back into its source, so this runs
 * whenever Metro or Jest starts. Being a file, the result is cached by its content like any other.
 */
module.exports = function buildBridge() {
  const [{ text: code }] = buildSync({
    entryPoints: [join(__dirname, "..", "src", "bridge", "main.ts")],
    bundle: true,
    minify: true,
    write: false,
    format: "iife",
    target: ["safari16", "chrome90"],
  }).outputFiles;
  const hash = `sha256-${createHash("sha256").update(code).digest("base64")}`;
  writeGenerated("page.bridge.json", { code, hash });
};

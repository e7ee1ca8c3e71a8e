const { getDefaultConfig } = require("expo/metro-config");

require("./bundling/buildBridge")();
require("./bundling/stampBuild")();
require("./bundling/traceIcons")();

const config = getDefaultConfig(__dirname);

// The website serves CanvasKit itself, under a hashed name.
config.resolver.assetExts.push("wasm");

// A module runs when it is first used, so a screen pays only for the code it needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = require("./bundling/trimBundles")();

// Set by `npm test`, which checks that both phones bundle.
if (process.env.BOTH_PHONES) config.transformerPath = require.resolve("./bundling/transformOnce");

module.exports = config;

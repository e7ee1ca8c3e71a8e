const { pathToFileURL } = require("node:url");
const PhoneEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

let backendModules;
let canvasKit;

/** The backend is ordinary Node code, so it is loaded out here, beyond Jest's mocks and presets. */
function loadBackend() {
  backendModules ??= import("tsx/esm/api").then(({ tsImport }) =>
    tsImport("@ggr/backend/testing/index", pathToFileURL(__filename).href),
  );
  return backendModules;
}

/** CanvasKit knows a list of colours by its classes, and Jest's sandbox has classes of its own. */
async function loadCanvasKit() {
  const kit = await require("canvaskit-wasm/bin/full/canvaskit")();
  const make = kit.Shader.MakeLinearGradient;
  kit.Shader.MakeLinearGradient = (from, to, colors, ...rest) =>
    make(from, to, Float32Array.from(colors.flatMap((color) => [...color])), ...rest);
  return kit;
}

module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.loadBackend = loadBackend;
    this.global.loadJsdom = () => require("jsdom");
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
  }
};

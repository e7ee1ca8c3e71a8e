const { pathToFileURL } = require("node:url");
const PhoneEnvironment = require(require("jest-expo/jest-preset").testEnvironment);
const { BACKEND_BUNDLE } = require("./bundleBackend.cjs");
const ownTimers = require("./timers.cjs");

let canvasKit;

/** The backend is ordinary Node code, so it is loaded out here, beyond Jest's mocks and presets. */
function loadBackend() {
  return import(pathToFileURL(BACKEND_BUNDLE).href);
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
    this.stopTimers = ownTimers(this.global);
    this.global.loadBackend = loadBackend;
    this.global.loadJsdom = () => require("jsdom");
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
  }

  async teardown() {
    this.stopTimers();
    await super.teardown();
  }
};

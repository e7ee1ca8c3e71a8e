// Babel is most of what a cold Jest run costs. So esbuild compiles the libraries that need nothing
// of Babel, and what Babel does compile is shared between the two platforms.
const { createHash } = require("node:crypto");
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { transformSync } = require("esbuild");

/** All that a compiled file depends on, besides its source. */
const SETTINGS = [
  __filename,
  "../../../babel.config.js",
  "../../../bundling/inlineGlyphs.js",
  ...["babel-preset-expo", "react-native-worklets", "esbuild"].map(
    (name) => `${name}/package.json`,
  ),
].map((name) => require.resolve(name));

/** Flow, worklets, hoisted mocks and native component declarations. */
const NEEDS_BABEL = /@flow|["']worklet["']|react-native-reanimated["']|jest\.mock\(|codegenNative/;
/** Outside production, this is all that the platform changes in the compiled code. */
const NAMES_PLATFORM = /EXPO_OS/;
const LONGEST_COMPILE_MS = 2000;
/** Jest asks for ES modules when it counts the lines of a file that no test loaded. */
const AS_COMMON_JS = { supportsStaticESM: false, supportsDynamicImport: false };

const hash = (...parts) => createHash("sha1").update(parts.join("\0")).digest("hex");
const settings = hash(...SETTINGS.map((path) => readFileSync(path, "utf8")));

/** How many files this process has compiled; see `timers.cjs`. */
const compiled = { count: 0 };

/** Undefined for syntax that esbuild does not know, which is Flow without its mark. */
function withEsbuild(source, path, platform) {
  try {
    const { code } = transformSync(source, {
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      supported: { "dynamic-import": false },
      define: { "process.env.EXPO_OS": JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  } catch {
    return undefined;
  }
}

/** Workers start cold together and want the same files, so each waits for one that has begun. */
function awaitOthers(file) {
  if (mkdirSync(`${file}.begun`, { recursive: true })) return;
  const pause = new Int32Array(new SharedArrayBuffer(4));
  const deadline = Date.now() + LONGEST_COMPILE_MS;
  while (!existsSync(file) && Date.now() < deadline) Atomics.wait(pause, 0, 0, 2);
}

/** Jest's own cache belongs to one project, so the other platform would compile the file again. */
function keptAt(file, compile) {
  awaitOthers(file);
  if (existsSync(file)) return JSON.parse(readFileSync(file, "utf8"));
  const { code, map } = compile();
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, JSON.stringify({ code, map }));
  renameSync(draft, file);
  return { code, map };
}

function createTransformer({ platform }) {
  const babel = require("babel-jest").createTransformer({
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  });
  const getCacheKey = (source, path, { instrument }) =>
    hash(settings, path, source, instrument, NAMES_PLATFORM.test(source) && platform);
  return {
    canInstrument: true,
    getCacheKey,
    process(source, path, options) {
      compiled.count++;
      const isPlainLibrary = path.includes("node_modules") && !NEEDS_BABEL.test(source);
      const file = join(
        options.config.cacheDirectory,
        "phones",
        getCacheKey(source, path, options),
      );
      return keptAt(
        file,
        () =>
          (isPlainLibrary && withEsbuild(source, path, platform)) ||
          babel.process(source, path, { ...options, ...AS_COMMON_JS }),
      );
    },
  };
}

module.exports = { compiled, createTransformer };

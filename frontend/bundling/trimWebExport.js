const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");
const writeGenerated = require("./writeGenerated");

const SOURCE = join(__dirname, "..", "src");
const ICON_NAMES =
  "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json";

/** Parts that a library always brings and nothing here uses: its name, and what it imports. */
const UNUSED = [
  ["react-native-web", /^\.\/components\/Animated(Flat|Section)List$/],
  ["react-i18next", /^\.\/(Icu)?Trans(WithoutContext)?\.js$/],
  ["/zod/", /^\.\.\/locales\/index\.js$/],
];

/** The icon font's 2,000 names, cut to those that the source has in quotes. */
function usedIconNames() {
  const files = readdirSync(SOURCE, { recursive: true }).filter((name) => /\.tsx?$/.test(name));
  const quoted = new Set(
    files.flatMap(
      (name) => readFileSync(join(SOURCE, name), "utf8").match(/(?<=")[\w-]+(?=")/g) ?? [],
    ),
  );
  return Object.fromEntries(
    Object.entries(require(ICON_NAMES)).filter(([name]) => quoted.has(name)),
  );
}

/** A Metro resolver that keeps unused code out of the website, as Metro does not tree-shake. */
module.exports = function trimWebExport() {
  const iconNames = writeGenerated("iconNames.json", usedIconNames());
  return (context, name, platform) => {
    const resolve = (target) => context.resolveRequest(context, target, platform);
    if (platform !== "web" || context.dev) return resolve(name);
    if (name.endsWith("/glyphmaps/MaterialIcons.json")) return resolve(iconNames);
    // Its compiled form takes the whole of React Native for Web.
    if (name === "@shopify/flash-list") return resolve(`${name}/src/index.ts`);
    const unused = UNUSED.some(
      ([library, part]) => part.test(name) && context.originModulePath.includes(library),
    );
    return unused ? { type: "empty" } : resolve(name);
  };
};

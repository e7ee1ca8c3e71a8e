/** Parts that a library always brings and nothing here uses: its name, and what it imports. */
const UNUSED = [
  ["react-native-web", /^\.\/components\/Animated(Flat|Section)List$/],
  ["react-i18next", /^\.\/(Icu)?Trans(WithoutContext)?\.js$/],
  ["/zod/", /^\.\.\/locales\/index\.js$/],
];

/** A Metro resolver that keeps unused code out of the website, as Metro does not tree-shake. */
module.exports = function trimWebExport() {
  return (context, name, platform) => {
    const resolve = (target) => context.resolveRequest(context, target, platform);
    if (platform !== "web" || context.dev) return resolve(name);
    // Its compiled form takes the whole of React Native for Web.
    if (name === "@shopify/flash-list") return resolve(`${name}/src/index.ts`);
    const unused = UNUSED.some(
      ([library, part]) => part.test(name) && context.originModulePath.includes(library),
    );
    return unused ? { type: "empty" } : resolve(name);
  };
};

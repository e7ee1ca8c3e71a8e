/** In files under `from`, the import `name` is left empty, or leads `to` another. */
const EVERYWHERE = [
  { from: "/zod/", name: "../locales/index.js" },
  // It takes the whole of lodash for one function.
  {
    from: "/react-native-element-dropdown/",
    name: "lodash",
    to: require.resolve("./onlyDebounce"),
  },
];

const ON_THE_WEB = [
  ...EVERYWHERE,
  // The navigators' own header and tab bar, with the colour library that they use.
  ...[
    "./Badge.js",
    "./Button.js",
    "./Header/Header.js",
    "./Header/HeaderBackButton.js",
    "./Header/HeaderButton.js",
    "./PlatformPressable.js",
  ].map((name) => ({ from: "/@react-navigation/elements/lib/module/index.js", name })),
  { from: "/@react-navigation/bottom-tabs/", name: "./BottomTabItem.js" },
  { from: "/react-native-web/", name: "./components/AnimatedFlatList" },
  { from: "/react-native-web/", name: "./components/AnimatedSectionList" },
  ...["./Trans.js", "./TransWithoutContext.js", "./IcuTrans.js", "./IcuTransWithoutContext.js"].map(
    (name) => ({ from: "/react-i18next/", name }),
  ),
  // Its compiled form takes the whole of React Native for Web.
  { from: "/frontend/src/", name: "@shopify/flash-list", to: "@shopify/flash-list/src/index.ts" },
];

/** A Metro resolver that keeps unused code out of a release, as Metro does not tree-shake. */
module.exports = function trimBundles() {
  let unmatched;
  process.once("exit", () => {
    for (const { from, name } of unmatched ?? []) {
      console.error(`A trim in trimBundles.js matches nothing: "${name}" in ${from}`);
      process.exitCode = 1;
    }
  });
  return (context, name, platform) => {
    const resolve = (target) => context.resolveRequest(context, target, platform);
    if (context.dev) return resolve(name);
    const trims = platform === "web" ? ON_THE_WEB : EVERYWHERE;
    const origin = context.originModulePath.replaceAll("\\", "/");
    const trim = trims.find((each) => each.name === name && origin.includes(each.from));
    (unmatched ??= new Set(trims)).delete(trim);
    if (!trim) return resolve(name);
    return trim.to ? resolve(trim.to) : { type: "empty" };
  };
};

// The project's own ESLint rules. eslint.config.js says where each applies.

/** A rule that reports whatever matches one of the selectors. */
function forbid(message, ...selectors) {
  return {
    meta: { type: "problem", schema: [] },
    create: (context) =>
      Object.fromEntries(
        selectors.map((selector) => [selector, (node) => context.report({ node, message })]),
      ),
  };
}

const ITERATOR_SOURCE = "/^(keys|values|entries|matchAll)$/";
const ITERATOR_HELPER = "/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/";

export const rules = {
  hermes: forbid(
    "Hermes, the phones' engine, lacks this.",
    "MemberExpression[property.name='toSorted']",
    "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
    "MemberExpression[object.name='Array'][property.name='fromAsync']",
    "MemberExpression[object.name='Iterator']",
    // An iterator in a variable is left to `lib` in frontend/tsconfig.json.
    `MemberExpression[property.name=${ITERATOR_HELPER}][object.callee.property.name=${ITERATOR_SOURCE}]:not([object.callee.object.name='Object'])`,
    "Literal[regex.flags=/v/]",
    "[callee.name='RegExp'][arguments.1.value=/v/]",
  ),
  "one-way-to-style": forbid(
    "A file uses Tamagui or StyleSheet, never both; see LOOK.md.",
    String.raw`Program:has(ImportDeclaration[source.value=/tamagui|\u002FStack$/]) ImportSpecifier[imported.name='StyleSheet']`,
  ),
  "ticks-door": forbid(
    "Read and write ticks through data/progress/ticks.ts.",
    "CallExpression:not([callee.name='t'], [callee.property.name='t']) > Literal[value='found']",
    "BinaryExpression:has(Identifier[name='kind']) > Literal[value='found']",
  ),
  "plain-conditions": forbid(
    "Write it with `if`.",
    "UnaryExpression[operator='void'] > LogicalExpression",
  ),
  "one-way-to-announce": forbid(
    "Put aria-live on a Text, or call announce() from platform/announce.",
    "JSXOpeningElement[name.name!='Text'] > JSXAttribute[name.name='aria-live']",
    "JSXAttribute[name.name='accessibilityLiveRegion']",
    "MemberExpression[property.name=/^announceForAccessibility/]",
  ),
};

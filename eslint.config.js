import reactHooks from "eslint-plugin-react-hooks";
import tseslint from "typescript-eslint";
import { rules } from "./scripts/lint/rules.js";

const TESTS = ["**/__tests__/**", "**/testing/**", "e2e/**"];

/** Imports go screens → components → data → platform and domain, never back. */
function layer(files, above, packages = []) {
  const patterns = [
    {
      regex: `^(\\.\\./)+(${above.join("|")})/`,
      allowTypeImports: true,
      message: "Imports go screens → components → data → platform and domain.",
    },
    ...packages,
  ];
  return {
    files,
    ignores: TESTS,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

function projectRule(name, files, ignores = []) {
  return {
    files,
    ignores: [...ignores, ...TESTS],
    rules: { [`project/${name}`]: "error" },
  };
}

const APP = "frontend/src/**/*.{ts,tsx}";

const NO_STORAGE = {
  group: ["@react-native-async-storage/*", "axios"],
  message: "Go through data/.",
};

export default tseslint.config(
  {
    ignores: [
      "**/dist",
      "**/.expo",
      "data",
      "**/coverage",
      "test-results",
      "frontend/{ios,android}",
    ],
  },
  tseslint.configs.recommended,
  {
    plugins: { project: { rules } },
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      eqeqeq: ["error", "always", { null: "ignore" }],
    },
  },
  {
    files: ["frontend/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: [APP],
    ignores: ["**/*.web.*", "frontend/src/bridge/**", ...TESTS],
    rules: { "no-restricted-globals": ["error", "window", "document", "localStorage"] },
  },
  projectRule("hermes", [APP, "domain/src/**"], ["**/*.web.*"]),
  projectRule("plain-conditions", ["**/*.{ts,tsx}"]),
  projectRule("one-way-to-style", [APP]),
  projectRule("ticks-door", [APP], ["frontend/src/data/progress/**"]),
  projectRule("one-way-to-announce", [APP], ["frontend/src/platform/announce.*"]),
  layer(["frontend/src/screens/**"], ["navigation"], [NO_STORAGE]),
  layer(["frontend/src/components/**"], ["navigation", "screens"], [NO_STORAGE]),
  layer(["frontend/src/data/**"], ["navigation", "screens", "components"]),
  layer(["frontend/src/{platform,theme}/**"], ["navigation", "screens", "components", "data"]),
  layer(
    ["domain/src/**"],
    ["backend", "frontend"],
    [
      {
        group: ["node:*", "react", "react-native"],
        message: "The domain has no React and no I/O.",
      },
    ],
  ),
  {
    files: ["frontend/{,bundling/,plugins/}*.js", "**/*.cjs", ...TESTS],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);

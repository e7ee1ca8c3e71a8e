import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { writeGuideFolder } from "@ggr/backend/testing/guideFolder";
import { ESLint } from "eslint";
import { expect, onTestFinished, test } from "vitest";
import { ROOT } from "../../run";
import { findCircles } from "../circles";

async function circlesIn(files: Record<string, string>) {
  const root = await mkdtemp(join(tmpdir(), "circles-"));
  onTestFinished(() => rm(root, { recursive: true }));
  await writeGuideFolder(root, files);
  return findCircles(root, ["."]);
}

test("finds a circle of files, also one that only the website has", async () => {
  expect(
    await circlesIn({
      "a.ts": `import "./b";`,
      "b.native.ts": "",
      "b.web.ts": `export * from "./c";`,
      "c.tsx": `import "./a";`,
    }),
  ).toEqual(["a.ts imports b.web.ts\nb.web.ts imports c.tsx\nc.tsx imports a.ts"]);
});

test("finds a circle of backend folders whose files make none", async () => {
  expect(
    await circlesIn({
      "backend/src/maps/routes.ts": `import "../users/names";`,
      "backend/src/maps/ids.ts": "",
      "backend/src/users/routes.ts": `import "../maps/ids";`,
      "backend/src/users/names.ts": "",
    }),
  ).toEqual([expect.stringMatching(/maps\/routes.* imports .*names.ts\n.*users\/routes.*ids.ts/)]);
});

test("types, lazy imports and shared leaves make no circle", async () => {
  expect(
    await circlesIn({
      "a.ts": `import "./b"; import "./c"; export type A = 1;`,
      "b.ts": `import "./c"; import type { A } from "./a"; export const b: A = 1;`,
      "c.ts": `export const later = () => import("./a");`,
    }),
  ).toEqual([]);
});

const eslint = new ESLint({ cwd: ROOT, ruleFilter: ({ ruleId }) => ruleId.startsWith("project/") });
const STYLE_SHEET = `import { StyleSheet } from "react-native";`;

test.each([
  ["list.toSorted()", "hermes"],
  ["Object.groupBy(list, key)", "hermes"],
  ["Map.groupBy(list, key)", "hermes"],
  ["Array.fromAsync(list)", "hermes"],
  ["map.values().filter(keep)", "hermes"],
  ["Iterator.from(list)", "hermes"],
  ["/[a--b]/v", "hermes"],
  [`new RegExp(text, "gv")`, "hermes"],
  [`${STYLE_SHEET} import { Row } from "../shared/Stack";`, "one-way-to-style"],
  [`progress().get("found", id)`, "ticks-door"],
  [`record.kind === "found"`, "ticks-door"],
  ["void (busy || send())", "plain-conditions"],
  [`<View aria-live="polite" />`, "one-way-to-announce"],
  ["AccessibilityInfo.announceForAccessibility(words)", "one-way-to-announce"],
  [
    `${STYLE_SHEET} Object.values(map).filter(keep); [...map.keys()].map(name); /v/u;
    <Text aria-live="polite">{t("found")}</Text>`,
    undefined,
  ],
])("%s breaks the rule: %s", async (code, rule) => {
  const [{ messages }] = await eslint.lintText(code, { filePath: "frontend/src/screens/A.tsx" });
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(rule ? [`project/${rule}`] : []);
});

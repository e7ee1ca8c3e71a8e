import { ESLint } from "eslint";
import { expect, test } from "vitest";

const eslint = new ESLint();

test.each([
  ["frontend/src/data/a/b.ts", "../../components/shared/Text", 1],
  ["frontend/src/components/a/B.tsx", "../../screens/guides/GuidesScreen", 1],
  ["frontend/src/screens/a/B.tsx", "@react-native-async-storage/async-storage", 1],
  ["frontend/src/platform/a.ts", "../data/notices", 1],
  ["domain/src/a.ts", "node:fs", 1],
  ["frontend/src/screens/a/B.tsx", "../../data/notices", 0],
])("the lint rule on %s importing %s finds %i faults", async (filePath, source, faults) => {
  const [result] = await eslint.lintText(`export { thing } from "${source}";\n`, { filePath });
  expect(result.messages.map(({ ruleId }) => ruleId)).toEqual(
    Array(faults).fill("@typescript-eslint/no-restricted-imports"),
  );
});

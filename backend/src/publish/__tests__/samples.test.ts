import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestServer } from "../../testing/testServer";
import { publishFolder } from "../publishFolder";

const SAMPLES = join(import.meta.dirname, "../../../../samples");
const games = readdirSync(SAMPLES).filter((name) => statSync(join(SAMPLES, name)).isDirectory());

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each(games)("%s checks without a warning", { timeout: 60_000 }, async (game) => {
  const report = await publishFolder(server.context, join(SAMPLES, game), { dryRun: true });
  expect(report.problems).toEqual([]);
  expect(report.guide.pageCount).toBeGreaterThan(0);
  expect(report.guide.isSample).toBe(game !== "colossal-cave");
});

test("the samples stay under 8 MB", () => {
  const files = readdirSync(SAMPLES, { recursive: true }).map((path) =>
    statSync(join(SAMPLES, path)),
  );
  expect(files.reduce((bytes, file) => bytes + file.size, 0)).toBeLessThan(8_000_000);
});

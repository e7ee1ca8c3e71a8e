import { spawnSync } from "node:child_process";
import { expect, test } from "vitest";
import { ROOT } from "../run";

test("a build fails, naming each trim that has matched nothing", () => {
  const build = `
    const resolve = require("./frontend/bundling/trimBundles.js")();
    const context = { originModulePath: "/node_modules/zod/v4/index.js" };
    console.log(resolve(context, "../locales/index.js", "web").type);`;
  const { status, stdout, stderr } = spawnSync(process.execPath, ["-e", build], {
    cwd: ROOT,
    encoding: "utf8",
  });
  expect(stdout.trim()).toBe("empty");
  expect(status).toBe(1);
  expect(stderr).toContain('matches nothing: "./Trans.js" in /react-i18next/');
  expect(stderr).not.toContain("/zod/");
});

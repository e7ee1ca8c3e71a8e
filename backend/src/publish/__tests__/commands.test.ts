import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { DATABASE_FILE } from "../../db/database";
import { PACKAGE_ROOT } from "../../packageFiles";
import { writeGuideFolder } from "../../testing/guideFolder";
import { publishFolder } from "../publishFolder";
import { staleSamples } from "../samples";
import { unpublishGame } from "../unpublish";
import { GRID, usePublisher } from "./publisher";

const publisher = usePublisher();

function start(data, ...args) {
  const main = join(PACKAGE_ROOT, "backend/src/cli/main.ts");
  const env = {
    ...process.env,
    DATA_DIR: publisher.scratch(data),
    DATABASE_URL: "",
    S3_BUCKET: "",
  };
  return spawn(process.execPath, ["--import", "tsx", main, ...args], { env });
}

async function run(data, ...args) {
  const child = start(data, ...args);
  const [out, errors, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  return { out, errors, code };
}

test("check reports on every folder, fails if any has errors, and creates nothing", async () => {
  await writeGuideFolder(publisher.scratch(), {
    "good/guide.yaml": "title: Good",
    "good/pages/a.md": "A",
    "bad/guide.yaml": "title: Bad",
    "bad/items.csv": "name,id\n,x",
    "twin/guide.yaml": "title: Twin\nid: good",
  });
  const folders = ["bad", "good", "twin", "absent"].map((name) => publisher.scratch(name));
  const { out, errors, code } = await run("unused", "check", ...folders);
  expect(code).toBe(1);
  expect(errors).toContain(
    `${publisher.scratch("bad/items.csv")}:2: error: The "name" cell is empty.`,
  );
  expect(errors).toContain('has the id "good" too');
  expect(errors).toContain("It does not exist.");
  expect(out).toContain("Good (good): ready to publish\n  1 page");
  expect(existsSync(publisher.scratch("unused"))).toBe(false);
});

test("a publish that is killed while it writes leaves the old guide whole", async () => {
  const folder = publisher.scratch("vale");
  await writeGuideFolder(folder, { ...GRID, "guide.yaml": "title: Vale", "pages/a.md": "Old" });
  expect((await run("killed", "publish", folder)).code).toBe(0);
  await writeGuideFolder(folder, { "pages/a.md": "New", "maps/m/a.csv": "x,y\n1,1" });

  // The trigger holds the transaction open after the page is written and before the marker is.
  const database = new Sqlite(publisher.scratch("killed", DATABASE_FILE), { timeout: 0 });
  database.exec(`create view forever as with recursive n(i) as (select 1 union all select i + 1 from n) select * from n;
    create trigger stall before insert on markers begin select count(*) from forever; end`);
  const isLocked = () => {
    try {
      database.exec("begin immediate; rollback");
      return false;
    } catch {
      return true;
    }
  };
  const child = start("killed", "publish", folder);
  const exited = once(child, "exit");
  for (let held = 0; held < 10 && child.exitCode === null; await sleep(30))
    held = isLocked() ? held + 1 : 0;
  child.kill("SIGKILL");
  expect(await exited).toEqual([null, "SIGKILL"]);

  expect(database.prepare("select html from pages").pluck().all()).toEqual(["<p>Old</p>"]);
  database.exec("drop trigger stall").close();
  const { out } = await run("killed", "publish", folder);
  expect(out).toContain("- page changed: A\n  - 1 marker added on M");
});

test("samples are published once, and one that was unpublished stays away until it is published", async () => {
  const { db } = publisher.context();
  const samples = publisher.scratch("samples");
  const folder = join(samples, "demo");
  await writeGuideFolder(folder, {
    "guide.yaml": "title: Demo",
    "pages/a.md": "One",
  });
  expect(await staleSamples(db, samples)).toEqual([folder]);
  await publishFolder(publisher.context(), folder);
  expect(await staleSamples(db, samples)).toEqual([]);
  await writeGuideFolder(folder, { "pages/a.md": "Two" });
  expect(await staleSamples(db, samples)).toEqual([folder]);

  expect(await unpublishGame(db, "demo")).toBe(true);
  expect(await unpublishGame(db, "unknown")).toBe(false);
  expect(await staleSamples(db, samples)).toEqual([]);
  await publishFolder(publisher.context(), folder);
  const game = db.selectFrom("games").select("listed").where("id", "=", "demo");
  expect(await game.execute()).toEqual([{ listed: 1 }]);
});

test("a sample never replaces an operator's guide of the same id", async () => {
  await writeGuideFolder(publisher.scratch(), {
    "bundled/cave/guide.yaml": "title: Sample",
    "own/cave/guide.yaml": "title: Own",
  });
  await publishFolder(publisher.context(), publisher.scratch("own/cave"));
  expect(await staleSamples(publisher.context().db, publisher.scratch("bundled"))).toEqual([]);
});

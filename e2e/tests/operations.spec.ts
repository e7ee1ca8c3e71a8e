import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openContext } from "@ggr/backend/context";
import { grant } from "@ggr/backend/testing/grant";
import { MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import { scratchBucket } from "@ggr/backend/testing/scratchBucket";
import { scratchDatabase } from "@ggr/backend/testing/scratchDatabase";
import { expect, test } from "@playwright/test";
import { extract } from "tar";
import { signInByApi } from "../support/signIn";
import { startSite } from "../support/site";

let cleanUps = [];
test.afterEach(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
  cleanUps = [];
});

async function start(env = {}, demo = true) {
  const site = await startSite({ demo, env });
  cleanUps.push(site.stop);
  return site;
}

async function legend(site, env = { DATA_DIR: site.dataDir }) {
  const session = await signInByApi(site, "legend@example.com");
  const context = await openContext(env);
  await grant(context, session.userId, "legend");
  await context.db.destroy();
  return session;
}

function post(site, path, body, headers = {}) {
  return fetch(site.url + path, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
}

async function sync(site, { userId, token }, ids = []) {
  const changes = ids.map((id) => ({ kind: "found", id, updatedAt: 1, value: true }));
  const response = await post(
    site,
    "/api/sync",
    { userId, cursor: "", changes },
    { authorization: `Bearer ${token}` },
  );
  return (await response.json()).records.map(({ id }) => id);
}

const read = async (site, path) => (await fetch(site.url + path)).json();

async function firstTile(site) {
  const { tileUrlTemplate } = await read(site, "/api/maps/ember~vale");
  const response = await fetch(site.url + tileUrlTemplate.replace(/{[zxy]}/g, "0"));
  expect(response.status).toBe(200);
  return Buffer.from(await response.arrayBuffer());
}

test("a server killed among writes keeps every one that it acknowledged", async () => {
  const site = await start();
  const session = await legend(site);
  const acknowledged = [];
  let killed;
  const write = async (writer) => {
    for (let count = 0; count < 100; count++) {
      const id = `g~m~${writer}-${count}`;
      await sync(site, session, [id]);
      if (acknowledged.push(id) === 80) killed = site.kill();
    }
  };
  await Promise.allSettled([0, 1, 2, 3].map(write));
  await killed;
  expect(acknowledged.length).toBeGreaterThanOrEqual(80);
  expect(await sync(await start({ DATA_DIR: site.dataDir }), session)).toEqual(
    expect.arrayContaining(acknowledged),
  );
});

test("a backup taken while serving restores whole, as a folder and as an archive", async () => {
  const site = await start();
  await site.publish("ember", MAPPED_GUIDE);
  const session = await legend(site);
  await sync(site, session, ["ember~vale~shard-1"]);
  const scratch = await mkdtemp(join(tmpdir(), "guide-backup-"));
  cleanUps.push(() => rm(scratch, { recursive: true }));

  const [folder, archive, unpacked] = ["folder", "copy.tar.gz", "unpacked"].map((name) =>
    join(scratch, name),
  );
  await site.command("backup", folder);
  await site.command("backup", archive);
  await expect(site.command("backup", archive)).rejects.toThrow("is already there");
  await mkdir(unpacked);
  await extract({ file: archive, cwd: unpacked });

  for (const DATA_DIR of [folder, unpacked]) {
    const restored = await start({ DATA_DIR });
    expect(await read(restored, "/api/guides")).toEqual(await read(site, "/api/guides"));
    expect(await firstTile(restored)).toEqual(await firstTile(site));
    expect(await sync(restored, session)).toEqual(["ember~vale~shard-1"]);
  }
});

test("two processes on PostgreSQL and S3 act as one server", async () => {
  test.skip(
    !process.env.TEST_DATABASE_URL || !process.env.TEST_S3_URL,
    "Needs the services of .ci/run",
  );
  const database = await scratchDatabase();
  cleanUps.push(database.drop);
  const env = { DATABASE_URL: database.url, ...(await scratchBucket(process.env.TEST_S3_URL)) };
  const [one, two] = await Promise.all([start(env), start(env)]);

  await one.publish("ember", MAPPED_GUIDE);
  expect(await firstTile(two)).toEqual(await firstTile(one));
  for (const site of [one, two]) expect((await read(site, "/api/guides/ember")).pageCount).toBe(1);
  await two.publish("ember", { ...MAPPED_GUIDE, "pages/more.md": "# More\n\nAnother page." });
  for (const site of [one, two]) expect((await read(site, "/api/guides/ember")).pageCount).toBe(2);

  const session = await legend(one, env);
  const ids = Array.from({ length: 20 }, (_, index) => `g~m~${index}`);
  await Promise.all(ids.map((id, index) => sync(index % 2 ? one : two, session, [id])));
  expect((await sync(two, session)).sort()).toEqual(ids.sort());
});

test("behind a proxy a rate limit follows the real address, across processes", async () => {
  const one = await start({ TRUST_PROXY: "1" });
  const two = await start({ TRUST_PROXY: "1", DATA_DIR: one.dataDir });
  const ask = async (site, forwarded) =>
    (await post(site, "/api/auth/email/code", {}, { "x-forwarded-for": forwarded })).status;

  // The proxy appends the real address to whatever the caller claims.
  const statuses = [];
  for (let count = 0; count <= 120; count++)
    statuses.push(await ask(count % 2 ? one : two, `127.0.1.${count}, 127.0.0.7`));
  expect(statuses.indexOf(429)).toBe(120);
  expect(await ask(one, "127.0.0.8")).toBe(400);
});

test("a plain server has no samples, prints no secrets and sends a strict policy", async () => {
  const demo = await start();
  const { token } = await signInByApi(demo, "player@example.com");
  const site = await start({ DATA_DIR: demo.dataDir }, false);
  expect(
    (await fetch(`${site.url}/api/me`, { headers: { authorization: `Bearer ${token}` } })).status,
  ).toBe(200);
  await post(site, "/api/auth/email/code", { email: "player@example.com" });

  expect((await read(site, "/api/guides")).items).toEqual([]);
  expect(site.output()).not.toMatch(new RegExp(`${token}|player@`));
  const policy = (await fetch(`${site.url}/guides/any`)).headers.get("content-security-policy");
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/script-src[^;]*'unsafe-(inline|eval)'/);
});

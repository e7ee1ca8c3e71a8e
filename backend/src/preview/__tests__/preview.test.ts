import { mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PREVIEW_HEADER, PREVIEW_PATH } from "@ggr/domain/preview";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { newGuide } from "../../cli/newGuide";
import { writeGuideFolder } from "../../testing/guideFolder";
import { startTestServer } from "../../testing/testServer";
import { createPreviewServer } from "../previewServer";

let scratch, folder, app, address;
const get = async (path) => (await fetch(address + path)).json();

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), "guide-preview-test-"));
  folder = join(scratch, "my-game");
  vi.spyOn(console, "log").mockImplementation(() => {});
  newGuide(folder);
  const server = await createPreviewServer(folder);
  app = server.app;
  address = await app.listen({ port: 0, host: "127.0.0.1" });
  await server.preview.read();
});
afterAll(async () => {
  await app.close();
  await rm(scratch, { recursive: true, force: true });
});

/** The state that a window which is waiting gets after an edit. */
async function after(edit, isDone = () => true) {
  let state = await get(PREVIEW_PATH);
  await edit();
  do state = await get(`${PREVIEW_PATH}?after=${state.edition}`);
  while (!isDone(state));
  return state;
}

test("the starting guide has no problems, and never replaces an editor's files", async () => {
  expect(await get(PREVIEW_PATH)).toMatchObject({ errorCount: 0, warningCount: 0 });
  expect(await get("/api/guides/my-game")).toMatchObject({
    title: "My game",
    pageCount: 2,
    mapCount: 1,
  });
  expect(() => newGuide(folder)).toThrow("already has files");
});

test("a save shows, also by renaming and in a new folder, and an error keeps the last good guide", async () => {
  const html = async () => (await get("/api/pages/my-game~2-the-gate")).html;
  for (const word of ["once", "twice"]) {
    await after(async () => {
      await writeFile(join(folder, "pages/.draft"), `# The gate\nSaved ${word}.`);
      await rename(join(folder, "pages/.draft"), join(folder, "pages/2-the-gate.md"));
    });
    expect(await html()).toContain(word);
  }

  const cave = (row) => () =>
    writeGuideFolder(folder, {
      "maps/cave/map.yaml": "extra: true\nbounds: {left: 0, top: 0, right: 9, bottom: 9}",
      "maps/cave/bats.csv": `x,y\n${row}`,
    });
  const refused = await after(cave("1,near"), ({ errorCount }) => errorCount > 0);
  expect(refused.groups[0].problems).toMatchObject([{ place: "maps/cave/bats.csv:2" }]);
  expect(await html()).toContain("twice");

  await after(cave("1,2"), ({ errorCount }) => errorCount === 0);
  await expect
    .poll(async () => (await get("/api/maps/my-game~cave/markers")).items)
    .toHaveLength(1);
});

test("only a preview has its route and its header", async () => {
  expect((await fetch(`${address}/api/guides/none`)).headers.has(PREVIEW_HEADER)).toBe(true);
  const server = await startTestServer();
  const reply = await server.app.inject(PREVIEW_PATH);
  await server.close();
  expect([reply.statusCode, reply.headers[PREVIEW_HEADER]]).toEqual([404, undefined]);
});

import { expect, onTestFinished, test } from "vitest";
import { startTestServer, writeGuideFolder } from "../../testing";

test("the packaged pages show until the operator writes their own", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const read = (name: string) => server.call("GET /api/info/:name", { params: { name } });
  for (const name of ["about", "team", "privacy", "terms"]) {
    expect((await read(name)).body.title).not.toBe("");
  }

  await writeGuideFolder(server.context.settings.DATA_DIR, {
    "info/team.md": "\uFEFF# Our crew\r\n\r\nHello<script>alert(1)</script>\r\n",
    "info/other.md": "# Other",
  });
  const { title, html } = (await read("team")).body;
  expect([title, html.trim()]).toEqual(["Our crew", "<p>Hello</p>"]);
  expect([(await read("other")).status, (await read("../README")).status]).toEqual([404, 404]);
});

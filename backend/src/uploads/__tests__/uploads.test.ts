import { readdirSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { afterEach, beforeEach, expect, test } from "vitest";
import { type Member, plainPicture, startTestServer, type TestServer } from "../../testing";
import { attachUpload, sweepUploads } from "../service";
import { cleanPhoto } from "../cleanPhoto";

let server: TestServer;
let owner: Member;

beforeEach(async () => {
  server = await startTestServer();
  owner = await server.addMember();
});
afterEach(() => server.close());

const bearer = (as?: Member) => (as ? { authorization: `Bearer ${as.token}` } : {});
const fetchAs = (url: string, as?: Member) => server.app.inject({ url, headers: bearer(as) });

async function upload(bytes: Buffer | string) {
  const payload = new FormData();
  payload.append(
    "photo",
    new Blob([Uint8Array.from(Buffer.from(bytes))], { type: "image/png" }),
    "../a.png",
  );
  const reply = await server.app.inject({
    method: "POST",
    url: "/api/uploads",
    payload,
    headers: bearer(owner),
  });
  return { status: reply.statusCode, ...reply.json<{ url: string }>() };
}

test("a photo is turned upright, shrunk and stripped of its metadata", async () => {
  const photo = await sharp(await plainPicture(3200, 800))
    .withExif({ IFD0: { Make: "Telltale" }, IFD3: { GPSLatitudeRef: "N" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(photo.includes("Telltale")).toBe(true);
  const stored = (await fetchAs((await upload(photo)).url, owner)).rawPayload;
  const { format, width, height, exif } = await sharp(stored).metadata();
  expect({ format, width, height, exif }).toEqual({ format: "webp", width: 400, height: 1600 });
});

test("anything but a whole JPEG, PNG or WebP of a sane size is refused", async () => {
  const png = await plainPicture(600, 600);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ["", "text", svg, png.subarray(0, png.length / 2)]) {
    expect((await upload(bytes)).status).toBe(415);
  }
  expect((await upload(Buffer.alloc(11 * 2 ** 20))).status).toBe(413);
  expect((await upload(await plainPicture(7200, 7200))).status).toBe(413);
  expect((await server.call("POST /api/uploads", {}, owner)).status).toBe(400);
  expect((await server.call("POST /api/uploads")).status).toBe(401);
});

test("an upload is its owner's alone, and is swept after a day unless something keeps it", async () => {
  const picture = await plainPicture(9, 9);
  const [kept, abandoned] = [(await upload(picture)).url, (await upload(picture)).url];
  const [other, staff] = [await server.addMember(), await server.addMember("staff")];
  await expect(attachUpload(server.context.db, other.id, kept, "owner")).rejects.toThrow();
  await attachUpload(server.context.db, owner.id, kept, "owner");
  for (const as of [undefined, other, staff])
    expect((await fetchAs(kept, as)).statusCode).toBe(404);

  server.skip(25 * 3_600_000);
  await sweepUploads(server.context);
  expect((await fetchAs(kept, owner)).statusCode).toBe(200);
  expect((await fetchAs(abandoned, owner)).statusCode).toBe(404);
  expect(readdirSync(join(server.context.settings.DATA_DIR, "media/uploads"))).toHaveLength(1);
});

test("what is transparent becomes white", async () => {
  const create = { width: 4, height: 4, channels: 4, background: "transparent" } as const;
  const stored = await cleanPhoto(await sharp({ create }).png().toBuffer());
  expect(Math.min(...(await sharp(stored).raw().toBuffer()))).toBeGreaterThan(250);
});

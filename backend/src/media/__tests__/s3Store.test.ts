import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, beforeAll, expect, test } from "vitest";
import { s3Store } from "../s3Store";

/** A store with the bucket `there`, that refuses checksums and can stall before or within a body. */
const store = createServer((request, response) => {
  const [, bucket, key] = request.url.split("?")[0].split("/");
  const refuse = (status, code) =>
    response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
  if (Object.keys(request.headers).some((name) => name.includes("checksum"))) {
    return refuse(501, "NotImplemented");
  }
  if (bucket !== "there") return refuse(404, "NoSuchBucket");
  if (key === "absent") return refuse(404, "NoSuchKey");
  if (key === "cut") return void response.writeHead(200, { "content-length": 9 }).write("pic");
  if (key !== "silent") response.end("picture");
});
beforeAll(() => once(store.listen(0, "127.0.0.1"), "listening"));
afterAll(() => {
  store.closeAllConnections();
  store.close();
});

function open(S3_BUCKET, timeouts?) {
  const S3_ENDPOINT = `http://127.0.0.1:${store.address().port}`;
  const env = { S3_BUCKET, S3_ENDPOINT, S3_ACCESS_KEY_ID: "a", S3_SECRET_ACCESS_KEY: "b" };
  return s3Store(env, timeouts);
}

test("stalled calls end, and leave their connections to later ones", async () => {
  const timeouts = { read: 300, write: 300 };
  const media = open("there", timeouts);
  const stalled = await Promise.allSettled([
    media.put("silent", Buffer.from("x")),
    ...Array.from({ length: 60 }, (_, n) => media.get(n % 2 ? "silent" : "cut")),
  ]);
  expect(stalled.filter(({ status }) => status !== "rejected")).toEqual([]);
  timeouts.read = 8000;
  expect(String(await media.get("fine"))).toBe("picture");
});

test("no checksum is sent, and a missing bucket is not a missing picture", async () => {
  const [media, lost] = [open("there"), open("mistyped")];
  await media.put("fine", Buffer.from("x"));
  expect([await media.get("absent"), await media.size("absent")]).toEqual([null, null]);
  await expect(lost.get("fine")).rejects.toThrow('no bucket "mistyped"');
  await expect(lost.size("fine")).rejects.toThrow('no bucket "mistyped"');
  await expect(lost.put("fine", Buffer.from("x"))).rejects.toThrow('no bucket "mistyped"');
});

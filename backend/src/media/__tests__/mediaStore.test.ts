import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { scratchBucket } from "../../testing/scratchBucket";
import { startTestServer, type TestServer } from "../../testing/testServer";
import { contentHash, publicKey, publicUrl } from "../mediaStore";

const S3_URL = process.env.TEST_S3_URL ?? "";

describe.for(["disk", "S3"])("media on %s", (store) => {
  describe.skipIf(store === "S3" && !S3_URL)("when there is such a store", () => {
    let server: TestServer;
    beforeAll(async () => {
      server = await startTestServer({ env: store === "S3" ? await scratchBucket(S3_URL) : {} });
    });
    afterAll(() => server.close());

    test("gives back what was put, until it is deleted", async () => {
      const { media } = server.context;
      const bytes = Buffer.from([0, 255, 13, 10]);
      await Promise.all([
        media.put("tiles/a/0/0/0.webp", bytes),
        media.put("tiles/a/0/0/0.webp", bytes),
      ]);
      expect(await media.get("tiles/a/0/0/0.webp")).toEqual(bytes);
      expect(await media.size("tiles/a/0/0/0.webp")).toBe(4);
      const listed = [];
      for await (const file of media.list("tiles/")) listed.push(file);
      expect(listed).toEqual([{ key: "tiles/a/0/0/0.webp", size: 4 }]);

      await media.delete("tiles/a/0/0/0.webp");
      await media.delete("tiles/a/0/0/0.webp");
      expect(await media.get("tiles/a/0/0/0.webp")).toBeNull();
      expect(await media.size("tiles/a/0/0/0.webp")).toBeNull();
    });

    test("serves public pictures as immutable, and nothing else", async () => {
      const name = `${contentHash("picture")}.webp`;
      await server.context.media.put(publicKey(publicUrl(name)), Buffer.from("picture"));
      await server.context.media.put(`uploads/${name}`, Buffer.from("private"));

      const reply = await server.app.inject(publicUrl(name));
      expect(reply.body).toBe("picture");
      expect(reply.headers["cache-control"]).toContain("immutable");
      expect(
        (await server.call("GET /media/:name", { params: { name: `../uploads/${name}` } })).status,
      ).toBe(404);
    });
  });
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
// Written by the first release. Never edit it: every later release must open it.
import VERSION_1 from "./fixtures/download-v1.json";

test("a guide that the first release downloaded still opens", async () => {
  await AsyncStorage.multiSet(Object.entries(VERSION_1.storage));
  for (const [encoding, files] of Object.entries(VERSION_1.files)) {
    for (const [path, contents] of Object.entries(files)) {
      const file = new File(Paths.document, path);
      file.create({ intermediates: true });
      file.write(contents, { encoding });
    }
  }
  // It reads the device as it is imported.
  const { downloads, ownDownload } = await import("../records");
  const { readFromCopy } = await import("../copyRoutes");
  const { pagePicture } = await import("../pictures");
  const { setSession } = await import("../../session/session");
  await Promise.all([downloads.loaded, setSession({ token: "t", userId: "member", role: "user" })]);

  const download = ownDownload("ember");
  const read = (route, id, query) => readFromCopy(download, route, { params: { id }, query });
  expect(download.guide).toMatchObject({ title: "Ember", pageCount: 2 });
  const contents = await read("GET /api/guides/:id/pages", "ember");
  expect(contents.items.map(({ title }) => title)).toEqual(["Gate", "Kiln"]);
  const page = await read("GET /api/pages/:id", "ember~gate");
  expect(page.html).toContain("Rest at the café.");
  expect(new File(await pagePicture("ember", page.imageUrls[0])).size).toBeGreaterThan(0);
  const found = await read("GET /api/games/:id/search", "ember", { q: "rope" });
  expect(found.items).toMatchObject([{ pageId: "ember~kiln" }]);
  expect(await read("GET /api/games/:id/maps", "ember")).toBeUndefined();
});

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
  const { readContents, readPage, searchCopy } = await import("../readCopy");
  const { setSession } = await import("../../session/session");
  await Promise.all([downloads.loaded, setSession({ token: "t", userId: "member", role: "user" })]);

  const { id, guide, copy } = ownDownload("ember");
  const own = { id, edition: copy.edition };
  expect(guide).toMatchObject({ title: "Ember", pageCount: 2 });
  expect((await readContents(own)).items.map(({ title }) => title)).toEqual(["Gate", "Kiln"]);
  const page = await readPage(own, "ember~gate");
  expect(page.html).toContain("Rest at the café.");
  expect(new File(page.images[page.imageUrls[0]]).size).toBeGreaterThan(0);
  expect((await searchCopy(own, "rope")).items).toMatchObject([{ pageId: "ember~kiln" }]);
});

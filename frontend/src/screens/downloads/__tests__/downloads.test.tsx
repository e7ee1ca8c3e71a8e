import { MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanupAsync, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { http } from "../../../data/api/client";
import { refresh } from "../../../data/api/queries";
import { queryClient } from "../../../data/api/queryClient";
import { waitingTicks } from "../../../data/achievements/waitingTicks";
import { dropDownloads } from "../../../data/downloads/folders";
import { downloads } from "../../../data/downloads/records";
import { readRoute } from "../../../data/downloads/source";
import { progress } from "../../../data/progress/progress";
import { setSession } from "../../../data/session/session";
import { storedFiles } from "../../../platform/storedFiles";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";
import { pageWindow } from "../../../testing/webView";

const backend = withStandIn();
const DAY = 24 * 3_600_000;
let member;
/** The address of each request for a part or a picture. */
let asked;
/** Stands between the app and the server for those. */
let onPart;

const stored = () => storedFiles.names(downloads.get()[0].id);

async function start(button = "Download") {
  await press(button);
  await press(/^Download \d/);
}

async function publish(id, clue = "Bring a rope.") {
  await backend.publish(id, {
    "pages/1.md": `# Gate\n\n${clue} ![The gate](gate.png)`,
    "pages/2.md": "# Stair\n\nMind the café step.",
    "pages/gate.png": await backend.tools.plainPicture(40, 30),
  });
}

async function download(id) {
  await publish(id);
  await launch(`/guides/${id}`);
  await start();
  await screen.findByText("Downloaded");
}

async function relaunch(path, { offline = false } = {}) {
  await cleanupAsync();
  await queryClient.cancelQueries();
  queryClient.clear();
  backend.switches.networkError = offline;
  await launch(path);
}

async function expectToRead(id, words, options = { offline: true }) {
  await relaunch(`/guides/${id}/read/${id}~1`, options);
  const { document } = await pageWindow();
  expect(document.querySelector(".leaf.open").textContent).toContain(words);
  return document;
}

async function endPremium(daysAgo) {
  const endsAt = new Date(Date.now() - daysAgo * DAY).toISOString();
  await backend.server.context.db.updateTable("entitlements").set({ endsAt }).execute();
  await act(() => refresh("GET /api/entitlements"));
}

beforeEach(async () => {
  member = await backend.signIn();
  await backend.tools.grant(backend.server.context, member.id, "premium");
  [asked, onPart] = [[], (send) => send()];
  const adapter = http.defaults.adapter;
  http.defaults.adapter = (config) => {
    if (config.responseType !== "arraybuffer") return adapter(config);
    asked.push(config.url);
    return onPart(() => adapter(config), config);
  };
});
afterEach(async () => {
  await cleanupAsync();
  await dropDownloads(() => true);
  await queryClient.cancelQueries();
});

test("offline, the page loads from a file that may read the downloaded picture", async () => {
  await download("vale");
  const document = await expectToRead("vale", "Bring a rope.");
  const { source, allowingReadAccessToURL, allowFileAccess } = screen.getByTestId("web-view").props;
  const picture = document.querySelector(".leaf.open img").src;
  expect(allowFileAccess).toBe(true);
  for (const uri of [source.uri, picture]) expect(uri).toContain(allowingReadAccessToURL);
  expect(Buffer.from(await new File(picture).bytes()).toString("latin1", 8, 12)).toBe("WEBP");

  await press(/^Search/);
  fireEvent.changeText(await screen.findByRole("searchbox"), "CAFE");
  await screen.findByText(/Mind the café step/);
});

test("a bad picture is retried three times, fails the download, and is all that is left", async () => {
  const pictures = () => asked.filter((url) => url.startsWith("/media/"));
  onPart = async (send, { url }) => {
    const reply = await send();
    if (url.startsWith("/media/")) return { ...reply, data: reply.data.slice(1) };
    // One wrong letter in a page, the first time.
    const bytes = Buffer.from(reply.data);
    if (url === asked[0]) bytes[bytes.indexOf("rope")] ^= 1;
    return reply;
  };
  await publish("kiln");
  await launch("/guides/kiln");
  await start();
  await screen.findByText("Download failed");
  expect(pictures()).toHaveLength(4);
  expect(asked).toHaveLength(6);

  onPart = (send) => send();
  await press("Try again");
  await screen.findByText("Downloaded");
  expect(asked.slice(6)).toEqual([pictures()[0]]);
  await expectToRead("kiln", "Bring a rope.");
});

test("progress counts bytes against the manifest, and a relaunch carries on", async () => {
  onPart = (_send, { onDownloadProgress, signal }) => {
    onDownloadProgress({ loaded: 10_000 });
    return new Promise((_, reject) => signal.addEventListener("abort", reject));
  };
  await backend.publish("long", { "pages/1.md": `# Long\n\n${"word ".repeat(7980)}` });
  await launch("/guides/long");
  await start();
  await screen.findByText("10 KB of 41 KB");

  await act(() => setSession(null));
  onPart = (send) => send();
  await cleanupAsync();
  await setSession({ token: member.token, userId: member.id, role: "user" });
  await relaunch("/downloads");
  await screen.findByText("Downloaded · 41 KB");
});

test("a phone restored from a backup, which holds no files, fetches its downloads again", async () => {
  await download("restored");
  await storedFiles.removeFolder(downloads.get()[0].id);
  await relaunch("/downloads");
  await waitFor(async () => expect(await stored()).not.toEqual([]));
  await screen.findByText(/^Downloaded · /);
  await expectToRead("restored", "Bring a rope.");
});

test("low storage says how much is needed, before or while writing", async () => {
  const free = jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(5_000_000);
  await publish("full");
  await launch("/guides/full");
  await start();
  await screen.findByText("Need 21 MB free");
  expect(asked).toEqual([]);

  free.mockReturnValueOnce(50_000_000);
  jest.spyOn(storedFiles, "write").mockRejectedValueOnce(new Error("No space left on device"));
  await press("Try again");
  await waitFor(() => expect(asked).not.toEqual([]));
  await screen.findByText("Need 21 MB free");
  free.mockRestore();
});

test("a failed update leaves the copy, and a publish during the next gives no mix", async () => {
  await download("salt");
  const { length } = await stored();
  await publish("salt", "Bring a ladder.");
  await relaunch("/downloads");
  // The changed page is stored, and then the manifest is not.
  jest.spyOn(storedFiles, "write").mockRejectedValueOnce(new Error("Cut off"));
  await press("Update: salt");
  await screen.findByText(/Update failed/);
  await expectToRead("salt", "Bring a rope.");

  await publish("salt", "Bring a chain.");
  onPart = async (send) => {
    await publish("salt", "Bring a lamp.");
    return send();
  };
  await relaunch("/downloads");
  await press("Try again: salt");
  await screen.findByText(/Downloaded · /);
  await waitFor(async () => expect(await stored()).toHaveLength(length));
  await expectToRead("salt", "Bring a lamp.");
});

test("online, an outdated copy gives way to the server; a damaged one is mended", async () => {
  await download("mill");
  const [{ id }] = downloads.get();
  for (const name of await stored()) {
    const isFirstPage = (await storedFiles.text(id, name)).includes("Bring a rope.");
    if (isFirstPage) await storedFiles.write(id, [[name, "{"]]);
  }
  await expectToRead("mill", "Bring a rope.", { offline: false });
  await waitFor(() => expect(downloads.get()[0].status).toBe("failed"));
  await relaunch("/downloads");
  await press("Try again: mill");
  await screen.findByText(/Downloaded · /);
  await expectToRead("mill", "Bring a rope.");

  await publish("mill", "Bring a lamp.");
  await relaunch("/guides/mill/read/mill~1");
  const { document } = await pageWindow();
  await waitFor(() => expect(document.body.textContent).toContain("Bring a lamp."));
});

test("after a lapse it is readable for 7 days, with notice, and then deleted", async () => {
  await download("dusk");
  await endPremium(6);
  await screen.findByRole("button", { name: "Renew membership" });
  await expectToRead("dusk", "Bring a rope.");

  const later = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 2 * DAY);
  await relaunch("/guides/dusk/read/dusk~1", { offline: true });
  await screen.findByText("Not downloaded – connect to read");
  expect(await stored()).not.toEqual([]);
  await relaunch("/downloads");
  await waitFor(async () => expect(await storedFiles.folders()).toEqual([]));
  later.mockRestore();
});

test("renewing calls the deletion off, and being offline never starts it", async () => {
  await download("dawn");
  await endPremium(6);
  await screen.findByRole("button", { name: "Renew membership" });
  await endPremium(-30);
  await waitFor(() => expect(screen.queryByText("Renew membership")).not.toBeOnTheScreen());

  const later = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 90 * DAY);
  await expectToRead("dawn", "Bring a rope.");
  later.mockRestore();
});

test("another account cannot read it, and it is there when its owner is back", async () => {
  await download("mine");
  await cleanupAsync();
  await backend.signIn();
  await relaunch("/downloads");
  await screen.findByText("Downloads of signed-out accounts");
  expect(screen.queryByText("mine")).toBeNull();
  await relaunch("/guides/mine/read/mine~1", { offline: true });
  await screen.findByText("Not downloaded – connect to read");

  await cleanupAsync();
  await setSession({ token: member.token, userId: member.id, role: "user" });
  await expectToRead("mine", "Bring a rope.");
});

test("a guide on another device is offered, and stays listed when it is deleted here", async () => {
  await publish("far");
  const changes = [{ kind: "download", id: "far@tablet", updatedAt: Date.now(), value: true }];
  const body = { userId: member.id, cursor: "", changes };
  expect((await backend.server.call("POST /api/sync", { body }, member)).status).toBe(200);
  await launch("/downloads");
  await start("Download: far");
  await press(/Downloaded · /);
  await press("Delete");
  await screen.findByText("No downloads yet");
  await waitFor(() => expect(new Directory(Paths.document, "downloads-v1").list()).toEqual([]));
  expect([...progress().within("download").keys()]).toEqual(["far@tablet"]);
  await press("Remove from the list: far");
  await waitFor(() =>
    expect(screen.queryByText("Downloaded on other devices")).not.toBeOnTheScreen(),
  );
});

test("a copy of pages only offers the rest, whose large pictures can wait", async () => {
  await backend.publish("wide", {
    "pages/1.md": "# Gate\n\nBring a rope.",
    "maps/land/map.yaml": "image: land.png",
    "maps/land/land.png": await backend.tools.plainPicture(1100, 20),
    "maps/land/markers.csv": "title,x,y\nWell,5,5",
  });
  const finest = async () => (await stored()).filter((name) => /-3-\d-0.webp$/.test(name));
  await launch("/guides/wide");
  await start();
  await screen.findByText("Downloaded");
  const [download] = downloads.get();
  const { edition, bytes } = download.copy;
  await act(() => downloads.set([{ ...download, copy: { edition, bytes } }]));
  await screen.findByText("Pages only");

  await press("Get the rest");
  fireEvent.press(await screen.findByRole("switch", { name: /^Large map pictures · \d/ }));
  await press(/^Download \d/);
  await screen.findByText(/without large map pictures/);
  await waitFor(async () => expect(await finest()).toEqual([]));
  await start("Get the rest");
  await waitFor(async () => expect(await finest()).toHaveLength(5));
});

test("offline, the whole game opens, ticks wait, and extras end with their membership", async () => {
  const { db } = backend.server.context;
  await backend.tools.grant(backend.server.context, member.id, "mapexplorer");
  await backend.publish("all", {
    ...MAPPED_GUIDE,
    "achievements.csv": "id,name,platform\nring,Ringer,pc\ndive,Diver,pc",
  });
  const setEarned = (id, earned) =>
    backend.server.call(
      "PATCH /api/achievements/:id/progress",
      { params: { id }, body: { earned } },
      member,
    );
  await setEarned("all~dive", true);
  await launch("/guides/all");
  await start();
  await screen.findByText("Downloaded");
  await waitFor(async () => expect(await stored()).toContain("earned.progress"));
  const cached = (await AsyncStorage.getAllKeys()).filter((key) => key.includes("cache/"));
  await AsyncStorage.multiRemove(cached);
  await relaunch("/guides", { offline: true });
  await screen.findByTestId("guide-row");

  await relaunch("/maps/all~vale?marker=secret-1", { offline: true });
  await screen.findByText("Strike it twice.");
  await press("Checklist");
  await screen.findByText("On the altar.");
  const found = async (q) => {
    const input = { params: { id: "all" }, query: { q } };
    return (await readRoute("GET /api/games/:id/search", input, {})).items.map(({ kind }) => kind);
  };
  expect(await found("false wall")).toEqual(["marker"]);
  expect(await found("bell")).toContain("item");
  expect(await found("ringer")).toEqual(["achievement"]);

  await relaunch("/games/all/achievements", { offline: true });
  await screen.findByText("1 of 2 earned");
  for (const name of [/Ringer/, /Diver/]) fireEvent.press(screen.getByRole("checkbox", { name }));
  await waitFor(() => expect(waitingTicks.get()).toHaveLength(2));
  expect(screen.getByRole("checkbox", { name: /Ringer/ })).toBeChecked();
  // Another device has the later word on one of them.
  backend.server.skip(60_000);
  await setEarned("all~dive", true);
  backend.server.skip(-60_000);
  await db.deleteFrom("entitlements").where("kind", "=", "mapexplorer").execute();
  await relaunch("/games/all/achievements");
  await waitFor(() => expect(waitingTicks.get()).toEqual([]));
  await screen.findByText("2 of 2 earned");

  await waitFor(async () => {
    for (const name of await stored()) {
      expect(await storedFiles.text(downloads.get()[0].id, name)).not.toContain("Strike it twice.");
    }
  });
  await relaunch("/maps/all~vale?marker=secret-1", { offline: true });
  await screen.findByText("This is a map extra");
  expect(await found("false wall")).toEqual([]);
});

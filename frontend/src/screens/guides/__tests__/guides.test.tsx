import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { View } from "react-native";
import { http } from "../../../data/api/client";
import { queryClient } from "../../../data/api/queryClient";
import { queryKeyOf } from "../../../data/api/queryKey";
import { prefs, setPrefs } from "../../../data/prefs/prefs";
import { progress } from "../../../data/progress/progress";
import { launch } from "../../../testing/launch";
import { withStandIn } from "../../../testing/standIn";

const backend = withStandIn();
afterEach(() => setPrefs({ guideSort: "updated" }));

const PAGES = { "pages/a.md": "# Gate\n\nKnock.", "pages/b.md": "# Belfry\n\nRing." };
const vale = (...ids: number[]) => ({
  "maps/vale/map.yaml": "name: Cinder Vale\nbounds: { left: 0, top: 0, right: 9, bottom: 9 }",
  "maps/vale/chests.csv": ["id,title,x,y", ...ids.map((n) => `${n},Chest ${n},${n},${n}`)].join(
    "\n",
  ),
});

async function publishTitles(...titles: string[]) {
  for (const [index, title] of titles.entries()) {
    backend.server.skip(1000);
    await backend.publish(`game${index}`, { "guide.yaml": `title: ${title}`, ...PAGES });
  }
}

const shownTitles = () =>
  screen.queryAllByTestId("guide-row").map((row) => row.props.accessibilityLabel.split(",")[0]);
// Recycled rows are not in the tree in the order they are drawn, so order is tested in the browser.
const expectTitles = (...titles: string[]) =>
  waitFor(() => expect(shownTitles().sort()).toEqual(titles));
const search = (text: string) => fireEvent.changeText(screen.getByLabelText("Search guides"), text);
const button = (name: string | RegExp) => screen.findByRole("button", { name });

test("a row says what its guide holds, and the overview repeats it", async () => {
  await backend.publish("ember", {
    "guide.yaml": "title: Ember\npublisher: Lantern\nreleaseDate: 2025-01-01",
    ...PAGES,
    ...vale(1, 2),
    "items.csv": "name\nRope\nLamp\nKey",
    "achievements.csv": "name,platform\nFirst Bell,pc",
    "checklists/chests.csv": "marker\n1\n2",
    "updates/review.md": "---\nkind: review\ntitle: Good\ndate: 2025-01-02\nscore: 9\n---\nYes.",
    "updates/video.md":
      "---\nkind: video\ntitle: Tour\ndate: 2025-01-03\nurl: https://example.com/v\n---",
  });
  await progress().set("found", "ember~vale~2", true);
  await progress().set("bookmark", ["ember~a", "ember~gone"], true);
  await launch();
  await userEvent.press(
    await button(
      "Ember, Lantern, 2025, 2 pages, 1 map, 3 database entries, 1 achievement, 1 video, " +
        "9.0 review score out of 10, 20% done, Added today",
    ),
  );
  expect(await screen.findByText("1 January 2025")).toBeOnTheScreen();
  for (const name of ["Read", "Database, 3", "Achievements, 1", "Checklists, 1, 1 of 2 found"]) {
    expect(await button(name)).toBeOnTheScreen();
  }
  const bookmarks = await button("Bookmarks");
  await waitFor(() => expect(bookmarks).toHaveTextContent(/1 page/));
  await userEvent.press(await button("Maps, 1"));
  expect(await button(/^Cinder Vale, Ember, Lantern, 2 markers, 1 of 2 found/)).toBeOnTheScreen();
});

test("a search with no match offers a spelling that has one, also offline", async () => {
  await publishTitles("Dark Souls", "Pokémon");
  await launch();
  await expectTitles("Dark Souls", "Pokémon");
  backend.switches.networkError = true;
  search("pokemno");
  await screen.findByText("Offline");
  expect(await screen.findByText("No guides match")).toBeOnTheScreen();
  await userEvent.press(await button("Did you mean “pokemon”?"));
  await expectTitles("Pokémon");
  expect(screen.getByTestId("match")).toHaveTextContent("Pokémon");
});

test("a slow reply to an old search does not replace a newer one", async () => {
  await publishTitles("Dark Souls", "Pokémon");
  await launch();
  await expectTitles("Dark Souls", "Pokémon");
  let release: (() => void) | undefined;
  const hold = http.interceptors.request.use(async (config) => {
    if (config.url?.includes("q=dark")) await new Promise<void>((resolve) => (release = resolve));
    return { ...config, signal: undefined };
  });
  search("dark");
  await waitFor(() => expect(release).toBeDefined());
  search("poke");
  await waitFor(() =>
    expect(
      queryClient.getQueriesData({
        queryKey: queryKeyOf("GET /api/guides", { query: { q: "poke" } }, null),
      })[0]?.[1],
    ).toBeDefined(),
  );
  await act(async () => {
    release?.();
    await http.get("/api/health");
  });
  http.interceptors.request.eject(hold);
  expect(shownTitles()).toEqual(["Pokémon"]);
});

test("the sort is chosen from a menu, or by a screen reader's action", async () => {
  const measure = View.prototype.measureInWindow as jest.Mock;
  measure.mockImplementation((give) => give(200, 100, 120, 46));
  await launch();
  expect(await screen.findByText("No guides yet")).toBeOnTheScreen();
  await userEvent.press(await button("Sort: Updated"));
  await userEvent.press(await screen.findByRole("radio", { name: "Title", checked: false }));
  expect(prefs.get().guideSort).toBe("title");
  fireEvent(await button("Sort: Title"), "accessibilityAction", {
    nativeEvent: { actionName: "Publisher" },
  });
  expect(await button("Sort: Publisher")).toBeOnTheScreen();
  measure.mockReset();
});

test("a guest sees which pages changed since they read them, and continues in one tap", async () => {
  await backend.publish("saga", PAGES);
  await progress().set("read", "saga~a", "an older revision");
  const place = { pageId: "saga~b", title: "Belfry", order: 2, anchor: "", neighbourIds: [] };
  await progress().set("position", "saga", place);
  await progress().set("position", "unpublished", { ...place, title: "Lost" });
  await backend.publish("saga", { ...PAGES, "pages/a.md": "# Gate\n\nKnock twice." });
  await launch();
  expect(await button("Continue reading, Belfry, saga")).toBeOnTheScreen();
  await userEvent.press(await button("saga, 2 pages, Page 2 of 2, Updated today, 1 page changed"));
  expect(await screen.findByText("Page 2 of 2 · Belfry")).toBeOnTheScreen();
  await userEvent.press(await screen.findByText("Edited since you read it"));
  expect(await screen.findByTestId("reader-title")).toHaveTextContent("Gate");
});

test("a map's found count leaves out markers that have gone", async () => {
  await backend.publish("cave", vale(1, 2, 3));
  await progress().set("found", ["cave~vale~1", "cave~vale~3"], true);
  await backend.publish("cave", vale(1, 2));
  await launch("/maps");
  expect(await button("Cinder Vale, cave, 2 markers, 1 of 2 found")).toBeOnTheScreen();
});

test("with nothing saved, a failure says why and can be retried", async () => {
  await publishTitles("Dark Souls");
  backend.switches.refuseWith = 403;
  await launch();
  expect(await screen.findByText("The server refused.")).toBeOnTheScreen();
  backend.switches.refuseWith = null;
  await userEvent.press(await button("Try again"));
  await expectTitles("Dark Souls");
});

test("a game without pages is listed, and leads with what it has", async () => {
  await backend.publish("moss", {
    "guide.yaml": "title: Moss II\notherNames: [Lichen]",
    "items.csv": "name\nAxe",
  });
  await launch();
  await button(/^Moss II/);
  search("lichen 2");
  await userEvent.press(await button(/^Moss II.*Also called Lichen/));
  expect(await screen.findByText(/^First published on/)).toBeOnTheScreen();
  await userEvent.press(await button("Browse the database"));
  expect(await screen.findByText("Axe")).toBeOnTheScreen();
});

test("one route's failure is said with a retry, and an unpublished guide offers nothing", async () => {
  await publishTitles("Dark Souls");
  await launch();
  const { db } = backend.server.context;
  backend.server.app.log.level = "silent";
  await db.schema.alterTable("contentUpdates").renameTo("away").execute();
  await userEvent.press(await button(/^Dark Souls/));
  expect(await screen.findByText(/^The server failed to send part/)).toBeOnTheScreen();
  expect(screen.queryByText("Offline")).toBeNull();
  await db.schema.alterTable("away").renameTo("contentUpdates").execute();
  await userEvent.press(await button("Try again"));
  await waitFor(() => expect(screen.queryByText(/^The server failed/)).not.toBeOnTheScreen());

  expect(await button(/^Download/)).toBeOnTheScreen();
  await backend.tools.unpublishGame(db, "game0");
  await act(() => queryClient.invalidateQueries());
  expect(await screen.findByText("There is no such guide.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Download/ })).toBeNull();
});

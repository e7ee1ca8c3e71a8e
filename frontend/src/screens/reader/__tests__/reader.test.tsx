import { anchorOf } from "@ggr/domain/reader/anchor";
import { StackActions } from "@react-navigation/native";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Dimensions } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { api } from "../../../data/api/client";
import { queryClient } from "../../../data/api/queryClient";
import { setPrefs } from "../../../data/prefs/prefs";
import { addBookmark } from "../../../data/reader/bookmarks";
import { progress } from "../../../data/progress/progress";
import { setFound } from "../../../data/progress/ticks";
import { navigator } from "../../../navigation/RootNavigator";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";
import { pageWindow } from "../../../testing/webView";

jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({
      async downloadAsync() {
        const { File, Paths } = require("expo-file-system");
        const file = new File(Paths.cache, "face.ttf");
        file.write("font bytes");
        return { localUri: file.uri };
      },
    }),
  },
}));

const standIn = withStandIn();
const PAGES = {
  "pages/1.md": [
    "# Gate",
    "See [the crypt](3.md#altar), [the wiki](https://example.com/wiki).",
    'The warden is <span class="spoiler">your brother</span>.',
    "![The gate](gate.png)",
    "- [x] Rest",
  ].join("\n\n"),
  "pages/2.md": "# Yard\n\nAn em**ber** glows. Another ember fades.",
  "pages/3.md": "# Crypt\n\nDark and cold.\n\n## Altar\n\nThe last ember.",
  "pages/4.md": "# Tower\n\nWind over the battlements.",
};

const KILN = {
  "maps/kiln/map.yaml": "name: Kiln\nbounds: { left: 0, top: 0, right: 10, bottom: 10 }",
  "maps/kiln/shards.csv": "id,title,x,y\nshard,Bell Shard,5,5",
};
const STEP_PAGES = {
  ...KILN,
  "pages/1.md": [
    "# Gate\n",
    '- [x] Buy a rope from <span class="spoiler">your brother</span>',
    "- [ ] Take [the shard](marker:shard)",
    "- [ ] Ring the bell {.missable}",
    "- [ ] Ring it again {.second-run}",
  ].join("\n"),
  "pages/2.md": "---\npointOfNoReturn: true\n---\n# Bridge\n\nIt falls behind you.",
};

async function publish(id, pages = PAGES) {
  await standIn.publish(id, {
    "guide.yaml": `title: ${id}`,
    "pages/gate.png": await standIn.tools.plainPicture(300, 200),
    ...pages,
  });
  const { items } = await api("GET /api/guides/:id/pages", { params: { id } });
  return items.map((page) => page.id);
}

const placeIn = (id) => progress().get("position", id)?.title;

/** Waits until both the title bar and the WebView show this page, and gives its elements. */
async function shown(title) {
  const { document } = await pageWindow();
  return waitFor(() => {
    expect(screen.getByTestId("reader-title")).toHaveTextContent(title);
    expect(navigator.getCurrentOptions()).toMatchObject({ title });
    expect(document.querySelector(".leaf.open h1")?.textContent).toBe(title);
    return document.querySelector(".leaf.open");
  });
}
const link = (leaf, words) => [...leaf.querySelectorAll("a")].find((a) => a.textContent === words);

async function pull(leaf, distance) {
  const { Event } = await pageWindow();
  const touch = { pointerType: "touch", isPrimary: true, screenY: 0 };
  for (const [type, screenX] of Object.entries({ down: 0, move: distance, up: distance })) {
    leaf.dispatchEvent(
      Object.assign(new Event(`pointer${type}`, { bubbles: true }), touch, { screenX }),
    );
  }
}

test("pages reach the WebView, and turn by swipe, tap, scrubber and screen reader", async () => {
  await publish("turns");
  await launch("/guides/turns/read");
  await pull(await shown("Gate"), -120);
  const yard = await shown("Yard");

  act(() => setPrefs({ navMode: "tap" }));
  const { MouseEvent } = await pageWindow();
  yard.dispatchEvent(new MouseEvent("click", { bubbles: true, clientX: 5 }));
  await shown("Gate");

  const scrubber = screen.getByRole("adjustable", { name: "Page scrubber" });
  fireEvent(scrubber, "layout", { nativeEvent: { layout: { width: 320 } } });
  const drag = [{ state: State.BEGAN, x: 10 }, { state: State.ACTIVE, x: 50 }, { x: 310 }];
  act(() =>
    fireGestureHandler(getByGestureTestId("scrubber"), [...drag, { state: State.CANCELLED }]),
  );
  await shown("Gate");
  act(() => fireGestureHandler(getByGestureTestId("scrubber"), drag));
  await shown("Tower");
  expect(screen.getByRole("button", { name: "Next page" })).toBeDisabled();

  fireEvent(scrubber, "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
  await shown("Crypt");
  expect(scrubber).toHaveAccessibilityValue({ text: "Page 3 of 4, Crypt" });
  await waitFor(() => expect(placeIn("turns")).toBe("Crypt"));
});

test("the guide's links move the place, and a link from outside does not", async () => {
  const ids = await publish("links");
  await launch("/guides/links/read");
  const gate = await shown("Gate");
  link(gate, "the wiki").click();
  await waitFor(() => expect(openURL).toHaveBeenCalledWith("https://example.com/wiki"));
  const { onShouldStartLoadWithRequest: mayLoad, source } = screen.getByTestId("web-view").props;
  expect([source.uri, "https://example.com/"].map((url) => mayLoad({ url }))).toEqual([
    true,
    false,
  ]);

  gate.querySelector(".spoiler").click();
  expect(gate.querySelector(".shut")).toBeNull();
  gate.querySelector("img").click();
  expect(await screen.findByLabelText("Zoom in")).toBeOnTheScreen();
  await press("Close");

  link(gate, "the crypt").click();
  await shown("Crypt");
  await waitFor(() => expect(placeIn("links")).toBe("Crypt"));
  await press("Back to 1 · Gate");
  await shown("Gate");

  act(() => void navigator.navigate("Reader", { id: "links", pageId: ids[3] }));
  await shown("Tower");
  expect(screen.getByRole("button", { name: "Back to 1 · Gate" })).toHaveTextContent(/is kept/);
  await press("Read from here");
  await waitFor(() => expect(placeIn("links")).toBe("Tower"));

  const theirs = { pageId: ids[1], title: "Yard", order: 2, anchor: "", neighbourIds: [] };
  await act(() => progress().set("position", "links", { ...theirs, device: "tablet" }));
  await press("Page 2 on another device");
  await shown("Yard");

  act(() => navigator.dispatch(StackActions.push("Reader", { id: "links", pageId: ids[2] })));
  await shown("Crypt");
  await press("Next page");
  await waitFor(() => expect(placeIn("links")).toBe("Tower"));
  await press("Back");
  await waitFor(() => expect(placeIn("links")).toBe("Yard"));

  act(() => void navigator.navigate("Reader", { id: "links", pageId: "links~nowhere" }));
  expect(await screen.findByText("That page is no longer in this guide.")).toBeOnTheScreen();
});

test("preferences reach the page, fonts and all, and outlive its process", async () => {
  await publish("looks");
  await launch("/guides/looks/read");
  await shown("Gate");
  await press("Reader preferences");
  fireEvent.press(screen.getByRole("radio", { name: "Atkinson Hyperlegible" }));
  await press("Larger text");
  const first = await pageWindow();
  fireEvent(screen.getByTestId("web-view"), "contentProcessDidTerminate");

  await shown("Gate");
  const second = await pageWindow();
  expect(second === first).toBe(false);
  expect(second.document.documentElement.style.getPropertyValue("--size")).toBe("20px");
  await waitFor(() =>
    expect([...second.document.fonts].map((face) => ({ ...face }))).toContainEqual({
      family: "Atkinson Hyperlegible",
      source: `url(data:font/ttf;base64,${btoa("font bytes")})`,
    }),
  );
});

test("matches are marked, and stepped through from page to page", async () => {
  await publish("finds");
  await launch("/guides/finds/read");
  await shown("Gate");
  for (const turn of ["Next", "Next", "Previous", "Previous"]) await press(`${turn} page`);
  await shown("Gate");
  await press("Search this guide");
  fireEvent.changeText(screen.getByRole("searchbox"), "EMBER");
  await press(/^Yard/);
  const yard = await shown("Yard");
  await screen.findByText("Match 1 of 2");
  expect([...yard.querySelectorAll(".current")].map((mark) => mark.textContent)).toEqual([
    "em",
    "ber",
  ]);

  await press("Next match");
  await screen.findByText("Match 2 of 2");
  await press("Next match");
  const crypt = await shown("Crypt");
  await press("Close search");
  expect(crypt.querySelector("mark")).toBeNull();
  expect(crypt.textContent).toContain("The last ember.");
  expect(placeIn("finds")).toBe("Gate");
});

test("after a new edition, a page that is gone gives way and a changed one is marked", async () => {
  const ids = await publish("moves");
  await launch(`/guides/moves/read/${ids[1]}`);
  await shown("Yard");
  await press("Read from here");
  await press("Bookmark this page");
  await press("Next page");
  await shown("Crypt");

  const { "pages/3.md": _gone, ...rest } = PAGES;
  await publish("moves", { ...rest, "pages/2.md": `${PAGES["pages/2.md"]}\n\nSmoke rises.` });
  await act(() => queryClient.invalidateQueries());
  await shown("Tower");
  expect(screen.getByText(/“Crypt” is no longer in this guide/)).toBeOnTheScreen();
  await press("Contents");
  await press("2 Yard, Changed, Bookmarked");
  const yard = await shown("Yard");
  await screen.findByText("Changed since you read it");
  await press(/Show the new paragraph/);
  expect([...yard.querySelectorAll(".new")].map((one) => one.textContent)).toEqual([
    "Smoke rises.",
  ]);
  await press("Mark as read");
  await waitFor(() => expect(yard.querySelector(".new")).toBeNull());

  act(() => void navigator.navigate("Bookmarks", { id: "moves" }));
  await press("Remove bookmark from Yard");
  expect(await screen.findByText("No bookmarks yet")).toBeOnTheScreen();
  await press("Undo");
  expect(await screen.findByText("Page 2")).toBeOnTheScreen();
});

test("a bookmark goes with its paragraph when pages are split and joined", async () => {
  const ids = await publish("splits");
  const { body } = await standIn.server.call("GET /api/pages/:id", { params: { id: ids[2] } });
  const texts = ["Crypt", "Dark and cold.", "Altar", "The last ember."];
  addBookmark(body, anchorOf(texts, { index: 3, share: 0 }));
  const [crypt, altar] = PAGES["pages/3.md"].split("\n\n#");
  await publish("splits", { ...PAGES, "pages/3.md": crypt, "pages/3b.md": altar });
  await launch("/guides/splits/bookmarks");
  await press(/^Altar/);
  await shown("Altar");
  await press("Remove bookmark");
  await screen.findByRole("button", { name: "Bookmark this page" });
  expect(progress().within("bookmark", "splits").size).toBe(0);

  addBookmark(body, anchorOf(texts, { index: 3, share: 0 }));
  const { "pages/3.md": joined, ...rest } = PAGES;
  await publish("splits", { ...rest, "pages/4.md": `${PAGES["pages/4.md"]}\n\n#${joined}` });
  act(() => void navigator.navigate("Bookmarks", { id: "splits" }));
  await act(() => queryClient.invalidateQueries());
  await screen.findByRole("button", { name: "Remove bookmark from Tower" });
});

test("row, card and overview name the place as it is in today's contents", async () => {
  const ids = await publish("named");
  const was = { pageId: ids[1], title: "Old name", order: 4, anchor: "", neighbourIds: [] };
  await progress().set("position", "named", was);
  await launch("/guides");
  await screen.findByRole("button", { name: "Continue reading, Yard, named" });
  expect(await screen.findByText("Page 2 of 4")).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId("guide-row"));
  await screen.findByText("Page 2 of 4 · Yard");

  await press("Read from the start");
  await shown("Gate");
  expect(placeIn("named")).toBe("Gate");
  await act(() => progress().set("spot", ids[3], ""));
  await press("You have read as far as page 4");
  await shown("Tower");
});

test("steps are ticked, undone, counted, hidden and filtered, and missables are called", async () => {
  const ids = await publish("plays", STEP_PAGES);
  await launch("/guides/plays/read");
  const gate = await shown("Gate");
  const box = (leaf, name) => leaf.querySelector(`[role=checkbox][aria-label^="${name}"]`);
  const tally = (words) =>
    waitFor(() => expect(gate.querySelector(".tally").textContent).toBe(words));
  const hidden = () =>
    [...gate.querySelectorAll(".away > .box")].map((one) => one.getAttribute("aria-label"));
  await tally("0 of 3 done");
  expect(hidden()).toEqual(["Ring it again"]);

  box(gate, "Buy a rope from Spoiler").click();
  await tally("1 of 3 done");
  await screen.findByText("Done: Buy a rope from Spoiler");
  await press("Undo");
  await tally("0 of 3 done");
  expect(box(gate, "Buy").getAttribute("aria-checked")).toBe("false");

  act(() => setFound("plays~kiln~shard", true));
  await tally("1 of 3 done");
  expect(link(gate, "the shard").className).toBe("is-found");
  gate.querySelector(".filter").click();
  fireEvent.press(await screen.findByRole("radio", { name: "Hide" }));
  fireEvent.press(screen.getByRole("switch", { name: "Second run" }));
  await tally("1 of 4 done");
  expect(hidden()).toEqual(["Take the shard"]);
  await press("Close");

  await press("Contents");
  await screen.findByRole("button", { name: /^1 Gate, 1 of 4 done/ });
  await press("2 Bridge");
  const bridge = await shown("Bridge");
  const call = (words) =>
    waitFor(() => expect(bridge.querySelector(".last-call h2")?.textContent).toMatch(words));
  await call("1 missable is still open");
  box(bridge, "Ring the bell").click();
  await call("nothing missable is left");
  expect(box(bridge, "Ring the bell").getAttribute("aria-checked")).toBe("true");

  const { step } = box(bridge, "Ring the bell").parentElement.dataset;
  act(() => void navigator.navigate("Reader", { id: "plays", pageId: ids[0], step }));
  const sought = (await shown("Gate")).querySelector(".sought.done:not(.away)");
  expect([sought.textContent.trim(), placeIn("plays")]).toEqual(["Ring the bell", "Bridge"]);
});

test("plain text has a switch for its original layout", async () => {
  await standIn.publish("typed", {
    "guide.yaml": "title: Typed",
    "pages/faq.txt": "THE GATE\n========\n\nWalk north and\nring the bell.\n",
  });
  await launch("/guides/typed/read");
  const { document } = await pageWindow();
  document.querySelector(".open [role=switch]").click();
  await waitFor(() => expect(document.querySelector(".open .original")).not.toBeNull());
  await press("Reader preferences");
  fireEvent.press(screen.getByRole("switch", { name: "Original layout", checked: true }));
  await waitFor(() => expect(document.querySelector(".open .original")).toBeNull());
});

test("offline it says so, and opens the page once the server is back", async () => {
  const ids = await publish("away", { "pages/1.md": "# Only\n\nOne page." });
  standIn.switches.networkError = true;
  await launch(`/guides/away/read/${ids[0]}`);
  expect(await screen.findByText("Not downloaded – connect to read")).toBeOnTheScreen();
  expect(placeIn("away")).toBeUndefined();
  standIn.switches.networkError = false;
  await shown("Only");
  await waitFor(() =>
    expect(screen.getByLabelText("Page scrubber")).toHaveAccessibilityValue({
      min: 1,
      max: 1,
      now: 1,
    }),
  );
});

const LINKED = {
  "pages/1.md": "# Gate\n\nStart.",
  "pages/2.md": [
    "# Kiln\n\n[the rope](item:rope) [the list](checklist:shards) [the echo](marker:echo)\n",
    "- [ ] Take [the shard](marker:shard)",
    "- [ ] Climb to [the second](marker:second)\n",
    "## Upstairs\n\nSoot.",
  ].join("\n"),
  "items.csv": "id,name,description\nrope,Rope,Ten fathoms.",
  "maps/kiln/map.yaml": `${KILN["maps/kiln/map.yaml"]}
categories: [{ name: Shards }, { name: Echoes, extra: true }]`,
  "maps/kiln/markers.csv": `id,title,category,x,y,description,item
shard,Bell Shard,Shards,5,5,Under the stair.,
second,Second Shard,Shards,7,2,,rope
third,Third Shard,Shards,1,8,,
echo,Cave Echo,Echoes,2,2,,`,
  "checklists/shards.csv": "marker\nshard",
};
const resize = (width, height) =>
  Dimensions.set({ window: { ...Dimensions.get("window"), width, height } });
const routes = () => navigator.getRootState().routes;

test("links open sheets over the page, and the map opens on the page's markers", async () => {
  resize(390, 844);
  const ids = await publish("over", LINKED);
  await launch(`/guides/over/read/${ids[1]}`);
  const kiln = await shown("Kiln");
  link(kiln, "the echo").click();
  await screen.findByText("This is a map extra");
  expect(screen.queryByRole("checkbox", { name: "Found" })).toBeNull();
  await press("Close");

  link(kiln, "the rope").click();
  await screen.findByText("Ten fathoms.");
  await screen.findByLabelText("The map around Second Shard");
  await press("Full entry");
  expect(routes().at(-1)).toMatchObject({ name: "Item", params: { id: "over~rope" } });
  act(() => navigator.goBack());

  await press("Map");
  await screen.findByRole("button", { name: "This page", selected: true });
  await press("List view");
  await screen.findByRole("button", { name: /^Second Shard/ });
  await waitFor(() =>
    expect(screen.queryByRole("button", { name: /^Third Shard/ })).not.toBeOnTheScreen(),
  );
  await press("Close");
  await press("This page");
  await screen.findByRole("button", { name: "Filters, 3 shown" });
  await press("Back to reading");

  link(kiln, "the shard").click();
  await screen.findByText("Under the stair.");
  expect(placeIn("over")).toBeUndefined();
  fireEvent.press(screen.getByRole("checkbox", { name: "Found" }));
  await screen.findByText(/^Shards · 1 of 3 found/);
  await waitFor(() => expect(link(kiln, "the shard").className).toBe("is-found"));
  await waitFor(() => expect(placeIn("over")).toBe("Kiln"));
  await press("Open map");
  expect(routes().at(-1)).toMatchObject({ name: "Map", params: { marker: "over~kiln~shard" } });
  await press("Back to page 2, Kiln");
  expect(routes().at(-1).name).toBe("Reader");

  link(kiln, "the list").click();
  await waitFor(() => expect(routes().at(-1).name).toBe("Checklist"));
  screen.unmount();
});

test("on a tablet the map stays beside the page, and shares its links and ticks", async () => {
  resize(1180, 820);
  const ids = await publish("side", LINKED);
  await launch(`/guides/side/read/${ids[1]}`);
  const kiln = await shown("Kiln");
  await press("Map");
  await screen.findByRole("button", { name: "This page" });
  link(kiln, "the shard").click();
  await screen.findByText("Under the stair.");
  expect(screen.queryByRole("button", { name: "Open map" })).toBeNull();
  kiln.querySelector("[role=checkbox]").click();
  fireEvent.press(await screen.findByRole("checkbox", { name: "Found", checked: true }));
  await waitFor(() => expect(kiln.querySelector("[aria-checked=true]")).toBeNull());

  // There is no room for both.
  await press("Contents");
  await screen.findByRole("button", { name: "Upstairs" });
  fireEvent.press(screen.getByRole("switch", { name: "Keep open" }));
  expect(screen.queryByTestId("map-canvas")).toBeNull();
  screen.unmount();
});

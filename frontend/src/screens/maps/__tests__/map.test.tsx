import { MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { refreshMaps } from "../../../data/maps/maps";
import { setHidesAhead } from "../../../data/spoilers/horizon";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";

jest.mock("expo-haptics", () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: "light", Medium: "medium" },
}));

const backend = withStandIn();
const find = (role: string, name: string | RegExp) => screen.findByRole(role, { name });

const pick = async (name: RegExp, actionName: string) =>
  fireEvent(await find("button", name), "accessibilityAction", { nativeEvent: { actionName } });

/** The count on the map itself, which an open sheet hides from screen readers. */
const expectShown = (count: number) =>
  expect(screen.getByText(`${count} shown`, { includeHiddenElements: true })).toBeOnTheScreen();

async function openMap(game: string, query = "") {
  await backend.publish(game, MAPPED_GUIDE);
  await launch(`/maps/${game}~vale${query}`);
  await find("button", /^Filters, /);
}

test("a linked marker opens with its links, and its tick is felt and can be undone", async () => {
  await openMap("link", "?marker=shard-1");
  expect(await screen.findByText("Behind the broken pew.")).toBeOnTheScreen();
  for (const name of ["Item", "Checklist", "Page 1 · The Belfry"]) await find("button", name);

  await press("Found", "checkbox");
  expect(screen.getByText("Shards · 1 of 6 found")).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledWith("medium");
  await press("Undo");
  expect(await find("checkbox", "Found")).not.toBeChecked();

  await press("Checklist");
  await press("Show on map: Émile's Shard");
  expect(await screen.findByText("Under the falls.")).toBeOnTheScreen();
  await press("Close");
  expect(await screen.findByText("Step 5 of 6 · Shards")).toBeOnTheScreen();
  await find("button", "Floor: Caves");
  await press("Next step");
  await press("Unlock this step");
  expect(await screen.findByText("This is a map extra")).toBeOnTheScreen();
});

test("counts follow the floor, the filters and the found mode, and a reset can be undone", async () => {
  await openMap("counts");
  await press("List view");
  await press("Found: Shard 2", "checkbox");
  await press("Found: Upper chest", "checkbox");
  await press("Close");
  await press("Filters, 7 shown");
  await find("checkbox", "Shards, 5, 1 of 6 found · 1 left on Caves");
  await press("Hide", "radio");
  await find("checkbox", "Shards, 4, 1 of 6 found · 1 left on Caves");
  await press("Only Chests");
  expectShown(1);
  expect(await find("checkbox", "All of Collectibles")).toBePartiallyChecked();
  await press("All of Collectibles", "checkbox");
  expectShown(5);
  await press("Collectibles, 2 of 8");
  expect(screen.queryByRole("checkbox", { name: /^Shards/ })).toBeNull();
  fireEvent.changeText(await find("searchbox", "Find a category"), "chest");
  await press(/^Chests/, "checkbox");
  expect(screen.queryByText("Secrets")).toBeNull();
  await press("Clear search");
  expectShown(4);

  await press("Reset progress");
  await press("Reset Shards");
  expectShown(5);
  expect(screen.getByText("1 of 2 found")).toBeOnTheScreen();
  await press("Undo reset of Shards");
  expectShown(4);
  await press("Close");

  const floors = await find("button", "Floor: Surface");
  expect(floors.props.accessibilityActions).toMatchObject([
    { label: "Surface, 4 left" },
    { label: "Caves, 1 left" },
  ]);
  await pick(/^Floor/, "Caves");
  await find("button", "Filters, 1 shown");
});

test("search reaches a filtered marker on another floor, and a zone", async () => {
  await openMap("search");
  await press(/^Filters/);
  await press("None");
  await press("Close");
  await press("Search the map");
  fireEvent.changeText(await find("searchbox", "Search by name"), "EMILES");
  await press("Émile's Shard, Shards · Caves · Deep Hollow · 500, 500 · Hidden by filters");
  expect(await screen.findByText("Under the falls.")).toBeOnTheScreen();
  await find("button", "Floor: Caves");

  await press("Search the map");
  fireEvent.changeText(await find("searchbox", "Search by name"), "marsh");
  await press("Salt Marsh, Zone · Surface");
  expect(await screen.findByText("Slow going.")).toBeOnTheScreen();
  await find("button", "Floor: Surface");
});

test("a route ticks, skips what is found and changes floor", async () => {
  await openMap("route");
  await press("Routes and checklists");
  await press(/Shard run/);
  expect(screen.getByText("Start at the gate.")).toBeOnTheScreen();
  await press("Next step");
  await press("Found", "checkbox");
  await press("Previous step");
  await press("Skip found", "switch");
  await press("Found", "checkbox");
  expect(screen.getByText("Step 3 of 4 · Shard run")).toBeOnTheScreen();
  expect(await find("button", "Previous step")).toBeDisabled();
  expect(screen.getByText("Found Shard 1")).toBeOnTheScreen();
  await press("Undo");
  expect(screen.getByText("Step 1 of 4 · Shard run")).toBeOnTheScreen();
  await press("Next step");

  const yaml = MAPPED_GUIDE["maps/vale/map.yaml"]
    .toString()
    .replace("steps: [", "steps: [shard-5, ");
  await backend.publish("route", { ...MAPPED_GUIDE, "maps/vale/map.yaml": yaml });
  await act(refreshMaps);
  expect(await screen.findByText("Step 4 of 5 · Shard run")).toBeOnTheScreen();
  await find("heading", "Shard 3");
  await press("Next step");
  await find("button", "Floor: Caves");
  await press("Stop following Shard run");
  expect(screen.queryByRole("button", { name: "Next step" })).toBeNull();
});

test("a route keeps the number of a locked step, and veils one that lies ahead", async () => {
  await backend.publish("veil", {
    ...MAPPED_GUIDE,
    "pages/crypt.md": "# The Crypt\n\nTake [the last shard](marker:shard-6).",
    "maps/vale/map.yaml": MAPPED_GUIDE["maps/vale/map.yaml"]
      .toString()
      .replace("shard-2, shard-3, shard-6", "secret-1, { marker: shard-6, text: Dive. }"),
  });
  await launch("/maps/veil~vale");
  await act(() => setHidesAhead("veil", true));
  await press("Routes and checklists");
  await press(/Shard run/);
  await press("Next step");
  expect(screen.getByText("Step 2 of 3 · Shard run")).toBeOnTheScreen();
  expect(screen.getByText("0 of 2 found")).toBeOnTheScreen();
  await find("button", "Unlock this step");
  await press("Next step");
  await find("heading", "Further on");
  expect(screen.queryByText(/Émile|Dive/)).toBeNull();
  await press("Found", "checkbox");
  await find("heading", "Émile's Shard");
  expect(screen.getByText("Dive.")).toBeOnTheScreen();
});

test("a region narrows the list, and neither it nor a sheet outlasts its floor", async () => {
  await backend.publish("region", {
    ...MAPPED_GUIDE,
    "maps/vale/more.csv":
      "id,category,floor,x,y,elevation,missable\nfar,chest,caves,10,10,-40 m,yes",
  });
  await launch("/maps/region~vale?marker=far");
  for (const words of ["-40 m", "10, 10", "Missable"]) await screen.findByText(words);
  await pick(/^Floor/, "Surface");
  expect(screen.queryByText("-40 m")).toBeNull();

  await pick(/^Region/, "Deep Hollow");
  await press("Filters, 2 shown");
  await find("checkbox", /^Chests, 1, 0 of 0 in Deep Hollow/);
  await press("List view");
  expect(screen.getByText("1 in Deep Hollow")).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox")).toHaveLength(1);
  await press("Close");
  await pick(/^Floor/, "Surface");
  await pick(/^Floor/, "Caves");
  await find("button", "Region");
});

test("a checklist leads from map to map, and Back retraces the way", async () => {
  const map = (name: string) => ({
    [`maps/${name}/map.yaml`]: "bounds: { left: 0, top: 0, right: 9, bottom: 9 }",
    [`maps/${name}/keys.csv`]: `id,title,x,y\n${name},${name} key,1,1`,
  });
  await backend.publish("two", {
    "guide.yaml": "title: Two",
    ...map("east"),
    ...map("west"),
    "checklists/another.csv": "marker\neast",
    "checklists/keys.csv": "marker,text\neast,Under the mat.\nwest,\n,Wave to the guard",
  });
  await launch("/checklists/two~keys");
  await press("Wave to the guard", "checkbox");
  await press("Show on map: east key");
  await press("Found", "checkbox");
  await find("button", "Also on Another");
  await press("Checklist");
  await find("heading", "Keys");
  await press("Back");
  await press("Close");

  expect(await screen.findByText("Under the mat.")).toBeOnTheScreen();
  expect(screen.getByText("2 of 3 found")).toBeOnTheScreen();
  await press("Continue on West");
  expect(await screen.findByText("Step 2 of 3 · Keys")).toBeOnTheScreen();
  await press("Back");
  await find("heading", "East");
  await press("Back");
  await find("button", "Draw on map");
});

test.each([
  ["secret-1", "This is a map extra"],
  ["never-was", "This marker is no longer on the map."],
])("a link to %s says why it cannot be shown", async (name, words) => {
  await openMap("why", `?marker=why~vale~${name}`);
  expect(await screen.findByText(words)).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox", { name: "Found" })).toBeNull();
});

test("a marker can be ticked offline", async () => {
  await openMap("offline");
  backend.switches.networkError = true;
  await press("List view");
  await press(/^Shard 3/);
  await press("Found", "checkbox");
  expect(await screen.findByText(/Connect to see/)).toBeOnTheScreen();
  expect(await find("checkbox", "Found")).toBeChecked();
});

test.each([
  ["with ids", (rows: string[]) => `id,title,x,y\n${rows.join("\n")}`],
  ["without", (rows: string[]) => `title,x,y\n${rows.map((row) => row.slice(2)).join("\n")}`],
])(
  "ticks follow markers %s through a publish that moves, retitles and reorders",
  async (how, csv) => {
    const game = how.replace(" ", "-");
    const publish = (rows: string[]) =>
      backend.publish(game, {
        "guide.yaml": "title: Moving",
        "maps/all/map.yaml": "name: All\nbounds: { left: 0, top: 0, right: 100, bottom: 100 }",
        "maps/all/keys.csv": csv(rows),
      });
    await publish([
      "a,Iron key,10,10",
      "b,Brass kye,50,50",
      "c,Bone key,90,90",
      "d,Salt key,90,10",
    ]);
    await launch(`/maps/${game}~all`);
    await press("List view");
    await press("Found: Iron key", "checkbox");
    await press("Found: Brass kye", "checkbox");

    await publish(["e,New key,10,90", "d,Salt key,90,10", "b,Brass key,50,50", "a,Iron key,12,11"]);
    await act(refreshMaps);
    await find("checkbox", "Found: New key");
    expect(
      screen
        .getAllByRole("checkbox", { checked: true })
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual(["Found: Brass key", "Found: Iron key"]);
  },
);

import { SEARCHED_GUIDE } from "@ggr/backend/testing/searchedGuide";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { progress } from "../../../data/progress/progress";
import { isFound } from "../../../data/progress/ticks";
import { navigator } from "../../../navigation/RootNavigator";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const backend = withStandIn();
const find = (name, role = "button") => screen.findByRole(role, { name });
const type = async (text) => fireEvent.changeText(await screen.findByRole("searchbox"), text);

test("one search leads from the overview to a tick, a secret, a match and the map", async () => {
  await backend.publish("forge", SEARCHED_GUIDE);
  await launch("/guides/forge");
  await press("Search this guide");
  await type("crown");
  await press(/^Secret achievement/);
  await find("Usurper, Take the crown.");

  await type("sky iron");
  await press(/^Mine the sky iron/, "checkbox");
  expect(isFound("forge~isle~iron-1")).toBe(true);
  await find("Sky iron, 3 places · 1 found");
  await press("Sky iron, Materials");
  await press("Show all");
  await find("Sky iron");

  await press("Search the map");
  await type("sky iron");
  await find("Show all: Sky iron");
  await press(/^The Regent, More sky iron/);
  await screen.findByText("Match 1 of 1");
  expect(progress().get("position", "forge")).toBeUndefined();
});

test("what lies ahead is folded in search, and veiled on the map once the player asks", async () => {
  await backend.publish("ahead", SEARCHED_GUIDE);
  await launch("/maps/ahead~isle");
  await act(() => progress().set("read", ["ahead~2-mill", "ahead~4-appendix"], "any"));
  await press(/^Filters, 6 /);
  await press("Hide what's ahead", "switch");
  await press("Close");
  await find(/^Filters, 4 .* · 2 veiled$/);

  await press("Search the map");
  await type("regent");
  await screen.findByText("3 more, further on in the story");
  await find(/^Appendix/);
  expect(screen.queryByRole("button", { name: /throne|^The Regent/ })).toBeNull();
  await press("Show");
  await find(/^Regent's throne/);
  await find(/^The Regent, Strike/);
});

test("later pages are veiled in the reader, and the screen stays awake where one plays", async () => {
  const calls = (mock) => jest.mocked(mock).mock.calls.length;
  const holds = () => calls(activateKeepAwakeAsync) - calls(deactivateKeepAwake);
  await backend.publish("veil", { ...SEARCHED_GUIDE, "checklists/ore.csv": "marker\niron-1" });
  await launch("/guides/veil");
  await press("Hide what's ahead", "switch");
  expect(holds()).toBe(0);

  await press("Read");
  await screen.findByRole("adjustable", { value: { text: /The Gate/ } });
  expect(holds()).toBe(1);
  const { handlers } = getByGestureTestId("scrubber");
  fireEvent(screen.getByRole("adjustable"), "layout", { nativeEvent: { layout: { width: 320 } } });
  act(() => handlers.onBegin({ x: 210 }));
  await waitFor(() =>
    expect(screen.getByTestId("scrubber-bubble")).toHaveTextContent(/Further on/),
  );
  act(() => handlers.onFinalize({ state: State.CANCELLED }));
  await press("Contents");
  await find("3 Further on, 0 of 1 done");
  await find(/^4 Appendix/);
  expect(screen.queryByText(/Regent/, { includeHiddenElements: true })).toBeNull();

  for (const [name, id] of [
    ["Map", "veil~isle"],
    ["Checklist", "veil~ore"],
  ]) {
    const before = calls(activateKeepAwakeAsync);
    act(() => navigator.navigate(name, { id }));
    await waitFor(() => expect([calls(activateKeepAwakeAsync), holds()]).toEqual([before + 1, 1]));
  }
  act(() => navigator.navigate("Bookmarks", { id: "veil" }));
  await waitFor(() => expect(holds()).toBe(0));
});

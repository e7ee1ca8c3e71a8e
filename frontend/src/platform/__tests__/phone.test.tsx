import { type SkPicture, Skia } from "@shopify/react-native-skia";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setItemAsync } from "expo-secure-store";
import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  DeviceEventEmitter,
  Platform,
  StatusBar,
  StyleSheet,
} from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { prefs } from "../../data/prefs/prefs";
import { launch } from "../../testing/launch";
import { withStandIn } from "../../testing/standIn";
import { TYPE } from "../../theme/typography";

// What only a phone does, as far as it can be seen without one.

const backend = withStandIn();
const isAndroid = Platform.OS === "android";
const onAndroid = isAndroid ? test : () => {};
const SIZE = { width: 400, height: 400 };

const find = (role: string, name: string | RegExp) => screen.findByRole(role, { name });
const press = async (role: string, name: string | RegExp) =>
  fireEvent.press(await find(role, name));
const pressBack = () => act(() => DeviceEventEmitter.emit("hardwareBackPress"));
const hosts = (type: string) => screen.UNSAFE_root.findAll((node) => node.type === type);

async function openMap(game: string) {
  await backend.publish(game, {
    "maps/vale/map.yaml": `name: Vale
image: vale.png
bounds: { left: 0, top: 0, right: 400, bottom: 400 }
categories: [{ id: gems, name: Gems, color: "#ff0000" }]`,
    "maps/vale/vale.png": await backend.tools.plainPicture(400, 400, "#0000ff"),
    "maps/vale/gems.csv": "id,title,x,y\nruby,Ruby,200,200",
  });
  await launch(`/maps/${game}~vale`);
  await find("button", /^Filters, /);
}

/** How many pixels of this pure colour are in the picture that Skia's native view was given. */
function pixelsOf(channel: 0 | 2): number {
  const picture: SkPicture = hosts("skPicture")[0].props.picture.get();
  const surface = Skia.Surface.Make(SIZE.width, SIZE.height)!;
  surface.getCanvas().drawPicture(picture);
  const bytes = surface.getCanvas().readPixels(0, 0, { ...SIZE, colorType: 4, alphaType: 3 })!;
  surface.dispose();
  let count = 0;
  for (let at = 0; at < bytes.length; at += 4)
    if (bytes[at + channel] > 240 && bytes[at + 1] < 15) count++;
  return count;
}

test("the map's native view is given tiles and pins, and a new picture after a change", async () => {
  await openMap("drawn");
  fireEvent(screen.getByTestId("map-canvas"), "layout", { nativeEvent: { layout: SIZE } });
  await waitFor(() => expect(pixelsOf(2)).toBeGreaterThan(10_000));
  await waitFor(() => expect(pixelsOf(0)).toBeGreaterThan(100));

  await press("button", /^Filters, /);
  await press("checkbox", /^Gems/);
  await waitFor(() => expect(pixelsOf(0)).toBe(0));
  expect(pixelsOf(2)).toBeGreaterThan(10_000);
  // A swipe from anywhere would take a pan to the right.
  expect(hosts("RNSScreen").at(-1)!.props.fullScreenSwipeEnabled).toBe("false");
});

onAndroid(
  "a sheet hides the screen from TalkBack, and Back undoes one thing at a time",
  async () => {
    const exit = jest.spyOn(BackHandler, "exitApp").mockImplementation();
    const hiddenFromTalkBack = () => {
      let node = screen.getByTestId("map-canvas", { includeHiddenElements: true });
      while (node.parent && !node.props["aria-hidden"]) node = node.parent;
      return !!node.props["aria-hidden"];
    };
    await openMap("back");
    await press("button", /^Search/);
    const sheet = await screen.findByRole("searchbox");
    expect(hiddenFromTalkBack()).toBe(true);

    pressBack();
    expect(sheet).not.toBeOnTheScreen();
    expect(hiddenFromTalkBack()).toBe(false);
    pressBack();
    await screen.findByRole("tab", { name: "Guides", selected: true });
    expect(exit).not.toHaveBeenCalled();
    pressBack();
    expect(exit).toHaveBeenCalled();
  },
);

test("a screen reader hears what a search found, once it has settled", async () => {
  const say = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
  await backend.publish("heard", { "pages/1.md": "# Gate\n\nRing the bell." });
  await launch();
  await screen.findByTestId("guide-row");
  say.mockClear();
  for (const typed of ["z", "zz"]) fireEvent.changeText(screen.getByRole("searchbox"), typed);
  const heard = () => say.mock.calls.filter(([words]) => words.startsWith("No guides match"));
  await waitFor(() => expect(heard()).toEqual([[expect.any(String), { queue: true }]]));
});

test("the system is told our theme, our text size and that secrets stay on this device", async () => {
  const setScheme = jest.spyOn(Appearance, "setColorScheme");
  await backend.publish("told", { "pages/1.md": "# Gate\n\nRing the bell." });
  await backend.signIn();
  await launch("/guides/told/read/told~1");
  expect((await screen.findByTestId("web-view")).props.textZoom).toBe(100);
  expect(setScheme).toHaveBeenLastCalledWith("dark");
  await act(() => prefs.set({ ...prefs.get(), theme: "light" }));
  expect(setScheme).toHaveBeenLastCalledWith("light");

  expect(jest.mocked(setItemAsync).mock.lastCall![2]).toEqual({
    keychainAccessible: "this device only",
  });
  expect(Object.values(TYPE).filter((style) => "fontVariant" in style)).toEqual([]);
});

onAndroid("the tab bar blurs the open tab, and a menu drops from its own pill", async () => {
  jest.replaceProperty(StatusBar, "currentHeight", 24);
  await backend.publish("frost", { "pages/1.md": "# Gate\n\nRing the bell." });
  await launch();
  const target = () =>
    screen.UNSAFE_getByProps({ blurMethod: "dimezisBlurViewSdk31Plus" }).props.blurTarget;
  await waitFor(() => expect(target().current).not.toBeNull());
  const ofGuides = target();
  await press("tab", "Maps");
  await waitFor(() => expect(target()).not.toBe(ofGuides));
  await press("tab", "Guides");
  await waitFor(() => expect(target()).toBe(ofGuides));

  await press("button", /^Sort/);
  const menu = await waitFor(() => screen.UNSAFE_getByType(Dropdown));
  expect(StyleSheet.flatten(menu.props.containerStyle).top).toBe(-24);
});

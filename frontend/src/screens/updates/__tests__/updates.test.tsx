import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { queryClient } from "../../../data/api/queryClient";
import { storedOnDevice } from "../../../testing/deviceLimits";
import { launch } from "../../../testing/launch";
import { withStandIn } from "../../../testing/standIn";

const backend = withStandIn();
const url = "https://example.com/watch";

test("a game's videos open in the system's browser, beside its other updates", async () => {
  await backend.publish("moss", {
    "updates/a.md": `---\nkind: video\ntitle: First hour\ndate: 2026-03-01\nurl: ${url}\n---`,
    "updates/b.md": "---\nkind: review\ntitle: Green\ndate: 2026-05-01\nscore: 0\n---\nNo.",
  });
  await launch("/games/moss/updates?kind=video");
  await screen.findByText("First hour");
  expect(screen.queryByText("Green")).toBeNull();

  fireEvent(screen.getByRole("button", { name: "Show: Videos" }), "accessibilityAction", {
    nativeEvent: { actionName: "All updates" },
  });
  expect(await screen.findByText("0.0 / 10")).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("button", { name: /^First hour/ }));
  await userEvent.press(await screen.findByRole("button", { name: "Watch video" }));
  expect(openURL).toHaveBeenCalledWith(url);
});

test("offline, a filter and an article that was read are shown from what is kept", async () => {
  await backend.publish("fern", {
    "updates/a.md": `---\ntitle: Patch\ndate: 2026-03-01\nurl: ${url}\n---\nFixes.`,
    "updates/b.md": "---\nkind: review\ntitle: Fronds\ndate: 2026-05-01\n---\nYes.",
  });
  await launch("/updates");
  const read = async () => {
    await userEvent.press(await screen.findByRole("button", { name: /^Patch.*Fixes/ }));
    await screen.findByRole("button", { name: "Read more at example.com" });
  };
  await read();
  await waitFor(() => expect(Object.keys(storedOnDevice()).join()).toContain("updates/:id"));

  screen.unmount();
  queryClient.clear();
  backend.switches.networkError = true;
  await launch("/updates");
  await screen.findByText("Fronds");
  fireEvent(screen.getByRole("button", { name: "Show: All updates" }), "accessibilityAction", {
    nativeEvent: { actionName: "News" },
  });
  await waitFor(() => expect(screen.queryByText("Fronds")).not.toBeOnTheScreen());
  await read();
});

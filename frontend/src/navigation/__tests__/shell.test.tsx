import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { api, http } from "../../data/api/client";
import { queryClient } from "../../data/api/queryClient";
import { noteMapTap, previewing$ } from "../../data/preview/previewing";
import { launch } from "../../testing/launch";
import { withStandIn } from "../../testing/standIn";

const backend = withStandIn();

test("the header leads to account and settings", async () => {
  await launch();
  await userEvent.press(await screen.findByRole("button", { name: "Account and settings" }));
  expect(await screen.findByText("Reader preferences")).toBeOnTheScreen();
});

test("a link to nowhere offers the way home", async () => {
  await launch("/no/such/place");
  await userEvent.press(await screen.findByRole("button", { name: "Go to Guides" }));
  expect(await screen.findByRole("tab", { name: "Guides", selected: true })).toBeOnTheScreen();
});

test.each([{ networkError: true }, { delayMs: 10_000 }])(
  "%j shows the Offline banner until the server is back",
  async (fault) => {
    await launch("/settings");
    // An answer that is still on its way would say that the server is back.
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    Object.assign(backend.switches, fault);
    await act(() => expect(api("GET /api/health")).rejects.toMatchObject({ code: "offline" }));
    const banner = await screen.findByText("Offline");

    Object.assign(backend.switches, { networkError: false, delayMs: 0 });
    await act(() => api("GET /api/health"));
    expect(banner).not.toBeOnTheScreen();
  },
);

test("under a preview, a save shows its problems and redraws the screen", async () => {
  await backend.publish("vale", { "guide.yaml": "title: Vale", "pages/a.md": "A" });
  const send = http.defaults.adapter;
  let answer;
  http.defaults.adapter = async (config) => {
    const headers = { "x-preview": "1" };
    if (!config.url.startsWith("/api/preview")) {
      const response = await send(config);
      return { ...response, headers: { ...response.headers, ...headers } };
    }
    return { config, headers, status: 200, data: await new Promise((done) => (answer = done)) };
  };
  await launch();
  await screen.findByText("Vale");
  await screen.findByText("Preview");

  await backend.publish("vale", { "guide.yaml": "title: Dale", "pages/a.md": "A" });
  const problems = [{ place: "pages/a.md:3", message: "No such picture." }];
  const groups = [{ heading: "Pictures left out", problems, leftOut: 2 }];
  await act(async () => answer({ edition: "2", errorCount: 0, warningCount: 3, groups }));
  expect(await screen.findByText("Dale")).toBeOnTheScreen();
  await userEvent.press(screen.getByText("3 warnings"));
  expect(screen.getByText("pages/a.md:3")).toBeOnTheScreen();

  const floor = { name: "Main", bounds: { left: 0, top: 100, right: 100, bottom: 0 } };
  await act(async () => noteMapTap(floor, [0.123456, 0.25]));
  expect(screen.getByText("12.35,75")).toBeOnTheScreen();
  await act(async () => previewing$.set(false));
});

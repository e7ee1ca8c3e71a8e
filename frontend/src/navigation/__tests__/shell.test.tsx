import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { api } from "../../data/api/client";
import { queryClient } from "../../data/api/queryClient";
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

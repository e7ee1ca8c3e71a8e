import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { http } from "../../../data/api/client";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const backend = withStandIn({ demo: true });

test("a cancelled or failed purchase changes nothing, and a good one shows its renewal", async () => {
  const member = await backend.signIn();
  const held = async () =>
    (await backend.server.call("GET /api/entitlements", {}, member)).body.items;
  await launch("/membership");
  await press("Buy Premium, $24.99 a year");
  await press("Cancel");

  await press("Buy Premium, $24.99 a year");
  backend.switches.refuseWith = 403;
  await press("Confirm purchase");
  await screen.findByText("The server refused.");
  backend.switches.refuseWith = null;
  expect(await held()).toEqual([]);

  await press("Confirm purchase");
  await screen.findByText(/^Annual · Renews \d+ \w+ \d{4}$/);
  await press("Restore purchases");
  await screen.findByText("1 purchase restored");
  expect(await held()).toMatchObject([{ kind: "premium", period: "year", active: true }]);
});

test("a lost reply, a double tap and a late Cancel all end in one purchase", async () => {
  const member = await backend.signIn();
  await backend.tools.grant(backend.server.context, member.id, "premium");
  await backend.publish("plain", { "maps/vale/chests.csv": "title,x,y\nA,1,1\nB,5,5" });
  const send = http.defaults.adapter as (config) => Promise<never>;
  let receipts = 0;
  http.defaults.adapter = async (config) => {
    const reply = await send(config);
    if (config.url === "/api/receipts" && ++receipts === 1) throw new Error("Network Error");
    return reply;
  };
  await launch("/membership?gameId=plain");
  await press("Restore purchases");
  await screen.findByText("Your purchases are already on this account");
  expect(screen.queryByText("Map Pass")).toBeNull();

  await press("Buy Premium, $24.99 a year");
  await screen.findByText(/includes all that your Premium \(Monthly\) gives/);
  await press("Confirm purchase");
  await screen.findByText(/You are offline/);
  const confirm = await screen.findByRole("button", { name: "Confirm purchase", disabled: false });
  for (const button of [confirm, confirm, screen.getByText("Cancel")]) fireEvent.press(button);
  await screen.findByText("Premium is yours");
  await screen.findByText(/^Monthly · .* cancel it in the store$/);
  const { items } = (await backend.server.call("GET /api/entitlements", {}, member)).body;
  expect([receipts, items.length]).toEqual([2, 2]);
});

test("offline nothing can be bought, and the phone's own store is still linked", async () => {
  backend.switches.networkError = true;
  await launch("/membership");
  await screen.findByText("Purchases need a connection.");
  expect(await screen.findByRole("button", { name: /^Buy Legend/ })).toBeDisabled();

  await press(/^Manage subscriptions/);
  expect(jest.mocked(openURL).mock.calls[0][0]).toContain(
    Platform.OS === "ios" ? "apps.apple.com" : "play.google.com",
  );
});

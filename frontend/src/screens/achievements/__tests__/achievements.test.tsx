import { screen, userEvent } from "@testing-library/react-native";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  getMediaLibraryPermissionsAsync: async () => ({ status: "granted" }),
}));

const backend = withStandIn({ demo: true });

beforeEach(() =>
  backend.publish("moss", {
    "guide.yaml": "title: Moss\nroadmap: plan.md",
    "pages/plan.md": "# The plan",
    "achievements.csv": "id,name,platform,difficulty\nring,Ringer,ps,4\nwalk,Walker,xbox,",
  }),
);

test("each platform has its set, and a guest's tick asks for sign-in", async () => {
  await launch("/achievements");
  await press(/^Moss/);
  expect(await screen.findByText("The plan")).toBeOnTheScreen();
  await press("Xbox (1)", "radio");
  expect(screen.queryByText("Ringer")).toBeNull();
  await press("Earned: Walker", "checkbox");
  expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
});

test("a tick that the server refuses is put back with the reason, and earned ones can be hidden", async () => {
  await backend.signIn();
  await launch("/games/moss/achievements");
  await screen.findByText("0 of 1 earned");
  backend.switches.refuseWith = 403;
  await press("Earned: Ringer", "checkbox");
  await screen.findByText("Not saved. The server refused.");
  expect(await screen.findByRole("checkbox", { checked: false })).toBeOnTheScreen();

  backend.switches.refuseWith = null;
  await press("Hide earned", "switch");
  await press("Earned: Ringer", "checkbox");
  await screen.findByText("You have earned them all");
  expect(screen.queryByText("Ringer")).toBeNull();
});

test("the fifth rating shows the average, and hours that make no sense are refused", async () => {
  const input = { params: { id: "moss~ring" }, body: { myDifficulty: 5 } };
  for (let count = 0; count < 4; count++) {
    const member = await backend.server.addMember();
    await backend.server.call("PATCH /api/achievements/:id/progress", input, member);
  }
  await backend.signIn();
  await launch("/achievements/moss~ring");
  expect(await screen.findByText("Needs 1 more rating")).toBeOnTheScreen();
  await press("8 of 10", "radio");
  expect(await screen.findByText("5.6 / 10 · 5 ratings")).toBeOnTheScreen();

  await userEvent.paste(screen.getByLabelText("Hours it took you"), "0");
  await press("Save time");
  expect(await screen.findByText(/^Enter hours above 0/)).toBeOnTheScreen();
});

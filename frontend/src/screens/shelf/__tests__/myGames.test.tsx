import { screen, userEvent } from "@testing-library/react-native";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";

declare const loadBackend: () => Promise<typeof import("@ggr/backend/testing/index")>;

const env = {};
const backend = withStandIn({ env });
let steam;
beforeAll(async () => {
  const games = [{ appid: 1, name: "MOSS", playtime_forever: 9, playtime_2weeks: 9 }];
  steam = await (
    await loadBackend()
  ).startSteamMock([{ steamId: "76561197960265851", name: "wick", games }]);
  Object.assign(env, steam.env);
});
afterAll(() => steam.close());

const shelfNamed = (name) => screen.findByRole("radio", { name });

beforeEach(() =>
  backend.publish("moss", { "guide.yaml": "title: Moss\nsteamAppId: 1", "items.csv": "name\nAxe" }),
);

test("a member adds a game, marks it as played, removes it and undoes that", async () => {
  await backend.signIn();
  await launch("/my-games");
  await press("Add game");
  await press(/^Moss/);
  await press("Mark Moss as played");
  await press("Played (1)", "radio");

  await press("Remove Moss");
  await screen.findByText("Moss removed");
  expect(await shelfNamed("Played (0)")).toBeOnTheScreen();
  await press("Undo");
  expect(await shelfNamed("Played (1)")).toBeOnTheScreen();

  backend.switches.refuseWith = 403;
  await press("Remove Moss");
  expect(await screen.findByText("Not saved. The server refused.")).toBeOnTheScreen();
  expect(await shelfNamed("Played (1)")).toBeOnTheScreen();
});

test("an import shows whose it is, brings a game whose Add was undone, and can be undone", async () => {
  await backend.signIn();
  await launch("/my-games");
  await press("Add game");
  await press(/^Moss/);
  await press("Undo");
  await shelfNamed("Currently Playing (0)");

  await press("Import from Steam");
  await userEvent.paste(screen.getByLabelText("Steam profile ID"), "123");
  await press("Import");
  await screen.findByText("The library of wick");
  await press("Add to My Games");
  await screen.findByText("Added 1 game to Currently Playing.");
  await shelfNamed("Currently Playing (1)");
  await press("Undo the last import");
  expect(await shelfNamed("Currently Playing (0)")).toBeOnTheScreen();
});

test("a refused import gives its reason and keeps what was typed", async () => {
  await backend.signIn();
  await launch("/my-games");
  await press("Import from Steam");
  await press("Import");
  expect(await screen.findByText(/^Enter your Steam profile/)).toBeOnTheScreen();

  await userEvent.paste(screen.getByLabelText("Steam profile ID"), "lamp");
  await press("Import");
  expect(await screen.findByText(/Steam has no profile/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Steam profile ID")).toHaveDisplayValue("lamp");
});

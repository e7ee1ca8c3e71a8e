import { screen, userEvent } from "@testing-library/react-native";
import { Share } from "react-native";
import { SERVER_ADDRESS } from "../../../platform/serverAddress";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";

const backend = withStandIn();

beforeEach(() =>
  backend.publish("moss", {
    "creatures.csv":
      "id,name,types,evolvesTo,Height\nsprout,Sprout,wood,reed,4\nreed,Reed,wood|water,,9",
    "types.csv": "attacker,defender,multiplier\nfire,wood,2\nfire,water,0.5",
    "maps/vale/map.yaml": "name: Vale\nbounds: { left: 0, top: 0, right: 10, bottom: 10 }",
    "maps/vale/nests.csv": ["x,y,title,item", ..."abcdefghijk"]
      .map((line, at) => (at ? `1,1,Nest ${line},reed` : line))
      .join("\n"),
  }),
);

test("a creature is found in the grid, and leads along its chain", async () => {
  await launch("/games/moss/database");
  await userEvent.paste(await screen.findByLabelText("Search creatures"), "spr");
  await screen.findByText("1 creature");
  await press(/^Sprout/);
  expect(await screen.findByText("×2 Weak")).toBeOnTheScreen();
  await press(/From Sprout/);
  expect(await screen.findByText("×1 Normal")).toBeOnTheScreen();
});

test("a link to an item may name a creature, with all of its locations", async () => {
  await launch("/items/moss~reed");
  await press("Show more locations (1 left)");
  expect(screen.getByText("Nest k")).toBeOnTheScreen();

  const sheet = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await press("Share");
  expect(Object.values(sheet.mock.calls[0][0])).toEqual([
    "Reed",
    `${SERVER_ADDRESS}/creatures/moss~reed`,
  ]);
});

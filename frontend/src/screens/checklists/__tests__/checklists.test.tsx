import { MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import { act, screen, userEvent, within } from "@testing-library/react-native";
import { progress } from "../../../data/progress/progress";
import { launch } from "../../../testing/launch";
import { withStandIn } from "../../../testing/standIn";

const mockFiles = new Map<string, string>();
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join("/");
    }
    get size() {
      return mockFiles.get(this.uri)!.length;
    }
    create() {}
    write = (text: string) => mockFiles.set(this.uri, text);
    text = async () => mockFiles.get(this.uri);
  },
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: [...mockFiles.keys()].at(-1) }] }),
}));

const backend = withStandIn();
const press = async (role: string, name: string | RegExp) =>
  userEvent.press(await screen.findByRole(role, { name }));

test("a checklist ticks, hides what is found, and resets with undo", async () => {
  await backend.publish("lists", MAPPED_GUIDE);
  await launch("/guides/lists/checklists");
  await press("button", /Shards/);
  const [shared] = await screen.findAllByTestId("checklist-card");
  expect(within(shared!).getAllByRole("checkbox")).toHaveLength(3);

  await press("checkbox", "Shard 1");
  await press("checkbox", "Shard 4");
  await press("switch", "Hide found");
  expect(screen.queryByRole("checkbox", { name: /Shard [14]/ })).toBeNull();
  expect(screen.getByText("2 of 5 found · 1 locked")).toBeOnTheScreen();

  await press("button", "Reset checklist");
  expect(screen.getByText("2 of 5 found")).toBeOnTheScreen();
  await press("button", "Reset Shards");
  expect(screen.getByText("0 of 5 found")).toBeOnTheScreen();
  await press("button", "Undo reset of Shards");
  await press("button", "Close");
  expect(screen.getByText("2 of 5 found · 1 locked")).toBeOnTheScreen();
});

test("a backup restores ticks that were cleared after it, once the player says so", async () => {
  const ids = ["file~map~a", "file~map~b"];
  await progress().set("found", ids, true);
  await launch("/settings/progress");
  await press("button", "Export progress");
  expect(jest.requireMock("expo-sharing").shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/game-guide-progress-.*\.json$/),
    expect.anything(),
  );

  await act(() => progress().set("found", ids, null));
  await press("button", "Import progress");
  await press("button", "Restore from the file");
  expect(screen.getByText("Imported 2 ticks.")).toBeOnTheScreen();
  expect([...progress().within("found", "file~map").keys()]).toEqual(ids);

  mockFiles.set("file:///notes.txt", "Buy milk");
  await press("button", "Import progress");
  expect(await screen.findByText(/isn't a progress file/)).toBeOnTheScreen();
});

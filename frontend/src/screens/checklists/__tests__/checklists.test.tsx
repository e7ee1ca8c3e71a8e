import { MAPPED_GUIDE } from "@ggr/backend/testing/mappedGuide";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import { progress } from "../../../data/progress/progress";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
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

test("a checklist ticks, hides what is found, and resets with undo", async () => {
  await backend.publish("lists", MAPPED_GUIDE);
  await launch("/guides/lists/checklists");
  await press(/Shards/);
  const [shared] = await screen.findAllByTestId("checklist-card");
  expect(within(shared!).getAllByRole("checkbox")).toHaveLength(3);

  await press("Shard 1", "checkbox");
  await press("Shard 4", "checkbox");
  await press("Hide found", "switch");
  expect(screen.queryByRole("checkbox", { name: /Shard [14]/ })).toBeNull();
  expect(screen.getByText("2 of 5 found · 1 locked")).toBeOnTheScreen();

  await press("Reset checklist");
  expect(screen.getByText("2 of 5 found")).toBeOnTheScreen();
  await press("Reset Shards");
  expect(screen.getByText("0 of 5 found")).toBeOnTheScreen();
  await press("Undo reset of Shards");
  await press("Close");
  expect(screen.getByText("2 of 5 found · 1 locked")).toBeOnTheScreen();
});

test("a backup restores ticks that were cleared after it, once the player says so", async () => {
  const ids = ["file~map~a", "file~map~b"];
  await progress().set("found", ids, true);
  await launch("/settings/progress");
  await press("Export progress");
  await waitFor(() =>
    expect(jest.requireMock("expo-sharing").shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/game-guide-progress-.*\.json$/),
      expect.anything(),
    ),
  );

  await act(() => progress().set("found", ids, null));
  await press("Import progress");
  await press("Restore from the file");
  expect(await screen.findByText("Imported 2 ticks.")).toBeOnTheScreen();
  expect([...progress().within("found", "file~map").keys()]).toEqual(ids);

  mockFiles.set("file:///notes.txt", "Buy milk");
  await press("Import progress");
  expect(await screen.findByText(/isn't a progress file/)).toBeOnTheScreen();
});

import { PLAYED_GUIDE } from "@ggr/backend/testing/playedGuide";
import { act, cleanupAsync, fireEvent, screen } from "@testing-library/react-native";
import { queryClient } from "../../../data/api/queryClient";
import { progress } from "../../../data/progress/progress";
import { isFound, setFound } from "../../../data/progress/ticks";
import { CACHE_PREFIX, deviceStorage } from "../../../data/storage/deviceStorage";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";

const backend = withStandIn();
const shows = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function relaunch(path) {
  await cleanupAsync();
  queryClient.clear();
  await launch(path);
}

test("one percentage follows the ticks from Progress to the overview and the row", async () => {
  await backend.publish("gale", PLAYED_GUIDE);
  const place = { pageId: "gale~2-cliff", title: "", order: 2, anchor: "", neighbourIds: [] };
  await launch("/guides");
  await act(async () => {
    await progress().set("read", ["gale~1-quay", "gale~2-cliff"], "any");
    await progress().set("position", "gale", place);
  });
  await press(/^Gale.*7 steps/);
  await press("Progress, 0%, 0 of 13 done");
  await shows("2 missables before page 3");
  await shows("Reading page 2 of 4");

  await press("Blue kite", "checkbox");
  await shows("1 missable before page 3");
  await screen.findByRole("button", { name: "Coast, 1 of 2 done" });
  await press("Second run", "switch");
  await shows("1 of 14 done");
  await press("4 things on pages you have read");
  await press("Climb to the red kite.", "checkbox");
  await shows("3 things on pages you have read");
  expect(isFound("gale~isle~kite-1")).toBe(true);

  await press("Back");
  await press("Creatures, 0 of 2 done");
  await press("Caught", "checkbox");
  await press("Back");
  await press("Back");
  await screen.findByRole("button", { name: "Progress, 21%, 3 of 14 done" });
  await press("Back");
  await screen.findByRole("button", { name: /^Gale.*21% done, Page 2 of 4/ });

  await relaunch("/achievements/gale~high-flyer");
  await screen.findByRole("button", { name: "Kites, 2 of 3" });

  // The step that links to a locked extra ticks a marker that a guest's map does not count.
  await act(async () => setFound("gale~isle~echo-1", true));
  await relaunch("/maps");
  await screen.findByRole("button", { name: /^Isle.* 4 markers.* 2 of 4 found/ });
});

test("a tick outlives the editor's linking its step to a marker, and unlinking it", async () => {
  const publish = async (first, second) => {
    const steps = `- [ ] Climb to the ${first} {#climb}\n- [ ] Fetch the ${second} {#fetch}`;
    await backend.publish("edit", { ...PLAYED_GUIDE, "pages/4-end.md": `# End\n${steps}` });
    await relaunch("/guides/edit/progress");
    await screen.findByText(/^\d+ of \d+ done/);
  };
  await publish("kite", "[kite](marker:kite-2)");
  await act(async () => setFound(["edit~_steps~climb", "edit~isle~kite-2"], true));
  await shows("2 of 14 done");

  await publish("[kite](marker:kite-3)", "kite");
  await shows("3 of 14 done");
  expect(["edit~isle~kite-3", "edit~_steps~fetch"].map(isFound)).toEqual([true, true]);
  await act(async () => setFound(["edit~isle~kite-3", "edit~isle~kite-2"], false));
  await publish("[kite](marker:kite-3)", "kite");
  await shows("1 of 14 done");
});

test("a downloaded guide has its totals and missables with no server and no cache", async () => {
  const member = await backend.signIn();
  await backend.tools.grant(backend.server.context, member.id, "premium");
  await backend.publish("copy", PLAYED_GUIDE);
  await launch("/guides/copy");
  await press("Download");
  await press(/^Download \d/);
  await shows("Downloaded");
  backend.switches.networkError = true;
  await deviceStorage.remove((await deviceStorage.readAll(CACHE_PREFIX)).map(([key]) => key));
  await relaunch("/guides/copy/progress/missables");
  await shows("2 missables before page 3");
  await relaunch("/guides/copy/progress");
  await shows("0 of 13 done");
});

test("runs are started, renamed, switched and deleted with Undo, each with its own note", async () => {
  await backend.publish("twice", PLAYED_GUIDE);
  const type = async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await launch("/guides/twice");
  await act(async () => {
    setFound("twice~isle~kite-1", true);
    await progress().set("position", "twice", {
      pageId: "twice~2-cliff",
      title: "",
      order: 2,
      anchor: "",
      neighbourIds: [],
    });
  });
  expect(screen.queryByRole("button", { name: /^Run:/ })).toBeNull();
  await press("Note where you stopped");
  await type("Only you see this", "Out of rope");
  await press("Save");
  await shows("Out of rope");

  await press(/^Progress/);
  await press("Run: First run");
  await press("Start a new run");
  await type("Name", " ");
  await press("Start");
  await shows("Give the run a name.");
  await type("Name", "Hard");
  await press("Start");
  await shows("0 of 13 done");
  await press("Run: Hard");
  await press("Rename First run");
  await type("Name", "Easy");
  await press("Save");
  await press("Easy", "radio");
  await shows("1 of 13 done");

  await press("Run: Easy");
  await press("Delete Easy");
  await shows("0 of 13 done");
  await press("Undo");
  await relaunch("/guides");
  await screen.findByRole("button", { name: /^Continue reading.*Easy, Out of rope$/ });
});

import { COMMUNITY_GUIDE } from "@ggr/backend/testing/communityGuide";
import { act, fireEventAsync, screen, waitFor, userEvent } from "@testing-library/react-native";
import type { AxiosAdapter } from "axios";
import { ImageManipulator } from "expo-image-manipulator";
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from "expo-image-picker";
import { openSettings } from "expo-linking";
import { http } from "../../../data/api/client";
import { setSession } from "../../../data/session/session";
import { launch } from "../../../testing/launch";
import { press } from "../../../testing/press";
import { withStandIn } from "../../../testing/standIn";

jest.mock("expo-image-picker", () => ({
  PermissionStatus: { DENIED: "denied" },
  getMediaLibraryPermissionsAsync: jest.fn(async () => ({ status: "undetermined" })),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: "file:///gallery/shot.heic" }],
  })),
}));
jest.mock("expo-image-manipulator", () => {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/shot.${format}` });
  const editor = {
    resize: jest.fn(() => editor),
    renderAsync: async () => ({ width: 3000, height: 4000, saveAsync }),
  };
  return {
    SaveFormat: { JPEG: "jpg", PNG: "png" },
    ImageManipulator: { manipulate: () => editor },
  };
});

const backend = withStandIn();
const THREAD = "/pages/game~gate/comments";
const FORM = "/maps/game~vale/add-marker?floorId=main&x=0.25&y=0.5";

beforeEach(() => backend.publish("game", COMMUNITY_GUIDE));

const button = (name: string | RegExp) => screen.findByRole("button", { name });
const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
const become = ({ id, token }: { id: string; token: string }) =>
  act(() => setSession({ userId: id, token, role: "user" }));

const chooseCategory = async (actionName: string) =>
  fireEventAsync(await button(/^Category/), "accessibilityAction", { nativeEvent: { actionName } });
async function submitAs(member, title: string) {
  const body = { floorId: "main", x: 0.5, y: 0.5, categoryId: "chests", title };
  const input = { params: { id: "game~vale" }, body };
  return (await backend.server.call("POST /api/maps/:id/markers", input, member)).body;
}

/** As a phone's network layer does: sends the file that a form's part names by its address. */
function sendFilesAsPhonesDo(files: Record<string, Buffer>) {
  const send = http.defaults.adapter as AxiosAdapter;
  http.defaults.adapter = (config) => {
    const [part] = config.data?.getParts?.() ?? [];
    if (!part) return send(config);
    const head = Object.entries(part.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    config.headers.setContentType(`${config.headers.getContentType()}; boundary=edge`);
    const pieces = [`--edge\r\n${head.join("")}\r\n`, files[part.uri], "\r\n--edge--\r\n"];
    return send({ ...config, data: Buffer.concat(pieces.map((piece) => Buffer.from(piece))) });
  };
}

test("a draft waits out a lost connection and a 401, and shows to no other account", async () => {
  const member = await backend.signIn();
  await launch(THREAD);
  await screen.findByText("No comments yet");
  await type("Write a comment", "Take the left stair");

  backend.switches.networkError = true;
  await press("Post");
  await screen.findByText(/What you typed is kept/);
  expect(await button("Post")).toBeDisabled();
  backend.switches.networkError = false;
  await screen.findByRole("button", { name: "Post", disabled: false });

  backend.switches.refuseWith = 401;
  await press("Post");
  await screen.findByRole("heading", { name: "Sign in" });
  backend.switches.refuseWith = null;
  await become(await backend.server.addMember());
  await button("Post");
  expect(screen.getByLabelText("Write a comment")).toHaveDisplayValue("");

  await become(member);
  await screen.findByDisplayValue("Take the left stair");
  await press("Post");
  await press("Delete");
  await press("Delete comment");
  expect(await screen.findByText("No comments yet")).toBeOnTheScreen();
});

test("a gallery photo is shrunk and sent with its marker, and a rejection comes back with its reason", async () => {
  sendFilesAsPhonesDo({ "file:///cache/shot.png": await backend.tools.plainPicture(12, 16) });
  const author = await backend.signIn();
  await launch(FORM);
  await press("Submit marker");
  await screen.findByText("Choose a category.");
  await chooseCategory("Secrets");
  await screen.findByText("This is a map extra");
  expect(screen.queryByRole("button", { name: "Submit marker" })).toBeNull();
  await chooseCategory("Chests");
  await type("Title", "Hidden chest");
  await press("Choose photo");
  await button("Change photo");
  expect(ImageManipulator.manipulate("").resize).toHaveBeenCalledWith({ height: 1600 });
  // Submit waits for a photo that is still being made ready, and a PNG stays one.
  let pick;
  jest.mocked(launchImageLibraryAsync).mockReturnValueOnce(new Promise((done) => (pick = done)));
  await press("Change photo");
  await press("Submit marker");
  pick({ assets: [{ uri: "file:///gallery/map.png", mimeType: "image/png" }] });
  await screen.findByText(/Your marker is pending review/);

  screen.unmount();
  const staff = await backend.signIn("staff");
  await launch("/review");
  expect((await screen.findByLabelText("Screenshot of Hidden chest")).props.source).toMatchObject([
    { headers: { Authorization: `Bearer ${staff.token}` } },
  ]);
  await press("Reject");
  await type("Reason", "Already on the map");
  await press("Reject marker");
  await screen.findByText("No markers are waiting");

  screen.unmount();
  await become(author);
  await launch("/guides");
  await screen.findByText(/"Hidden chest" was turned down: Already on the map/);
  await press("View");
  expect(await screen.findByText("Reason: Already on the map")).toBeOnTheScreen();
});

test("a reviewer hears that another approved first and removes it, and an author withdraws", async () => {
  const staff = await backend.signIn("staff");
  const { id } = await submitAs(await backend.server.addMember(), "Hidden chest");
  await launch("/review");
  await press("Reject");
  await backend.server.call("POST /api/review/markers/:id/approve", { params: { id } }, staff);
  await type("Reason", "Not there");
  await press("Reject marker");
  await screen.findByText("This marker is already approved.");
  await press("Close");

  await userEvent.press(await screen.findByRole("radio", { name: "Approved" }));
  await press("Remove from map");
  await screen.findByDisplayValue("Not there");
  await press("Remove marker");
  await screen.findByText("No player's marker is on a map");

  screen.unmount();
  await submitAs(staff, "Mistake");
  await launch("/my-markers");
  await press("Withdraw");
  await press("Withdraw marker");
  expect(await screen.findByText("No markers yet")).toBeOnTheScreen();
});

test("without photo permission the field is disabled and leads to settings", async () => {
  jest.mocked(getMediaLibraryPermissionsAsync).mockResolvedValueOnce({ status: "denied" } as never);
  await backend.signIn();
  await launch(FORM);
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();
  expect(await button("Choose photo")).toBeDisabled();
});

test("a reported comment is hidden from the review queue", async () => {
  const input = { params: { id: "game~gate" }, body: { text: "Buy gold" } };
  await backend.server.call(
    "POST /api/pages/:id/comments",
    input,
    await backend.server.addMember(),
  );
  await backend.signIn("staff");
  await launch(THREAD);
  await press("Report");
  await press("Report comment");
  await screen.findByText(/^Reported/);

  screen.unmount();
  await launch("/review");
  await userEvent.press(await screen.findByRole("radio", { name: "Comments" }));
  await screen.findByText("1 report · Ashen Gate");
  await press("Hide");
  await screen.findByText("No comments are reported");
  expect((await backend.server.call("GET /api/pages/:id/comments", input)).body.items).toEqual([]);
  await press("Undo");
  await press("Open thread");
  expect(await screen.findByText('On "Ashen Gate"')).toBeOnTheScreen();
});

test("a note is added without a long press, and edited from the list", async () => {
  const member = await backend.signIn();
  await launch("/maps/game~vale");
  await press("Add marker");
  await press("Pin a private note here instead");
  await type("Note", "Needs a key");
  await press("Save");
  await waitFor(() => expect(screen.queryByLabelText("Note")).not.toBeOnTheScreen());
  await press(/^Filters, /);
  await press("List my notes");
  await press("Needs a key");
  await type("Note", "x".repeat(501));
  await press("Save");
  await screen.findByText("Use at most 500 characters.");
  await press("Delete note");
  await press("Undo");
  await press(/^Filters, /);
  await press("List my notes");
  await button("Needs a key");
  const notes = await backend.server.call(
    "GET /api/maps/:id/notes",
    { params: { id: "game~vale" } },
    member,
  );
  expect(notes.body.items).toMatchObject([{ text: "Needs a key", floorId: "main" }]);
});

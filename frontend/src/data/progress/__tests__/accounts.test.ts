import { storedOnDevice } from "../../../testing/deviceLimits";
import { expireSession, loadSession, setSession } from "../../session/session";
import { answerGuestOffer, noteSignIn, separateAccounts } from "../guestProgress";
import { bookOf, dropBook, progress } from "../progress";
import { deleteRun, startRun, switchRun } from "../runs";
import { carryTicks, resetFound } from "../ticks";

const tick = (id: string, value: true | null = true) => progress().set("found", id, value);
const seen = (map: string) =>
  [...progress().within("found", map).keys()].map((id) => id.slice(map.length + 1)).sort();
const asked = () => progress().get("offerGuest", "guest");
const readTo = (game: string, order: number) =>
  progress().set("position", game, {
    pageId: `${game}~${order}`,
    title: "",
    order,
    anchor: "",
    neighbourIds: [],
  });

async function become(userId: string | null) {
  await setSession(userId ? { token: "token", userId, role: "user" } : null);
  if (userId) await noteSignIn(userId);
}

test("each account has its own progress, and the guest's joins only the one that says so", async () => {
  await tick("a~m~guest");
  await become("free");
  expect([seen("a~m"), asked()]).toEqual([[], true]);
  await answerGuestOffer("free", false);
  await tick("a~m~free");

  await become("premium");
  await answerGuestOffer("premium", true);
  expect(seen("a~m")).toEqual(["guest"]);

  await become(null);
  await tick("a~m~guest", null);
  await become("premium");
  expect([seen("a~m"), asked()]).toEqual([["guest"], false]);
  await become("free");
  expect([seen("a~m"), asked()]).toEqual([["free"], false]);
});

test("adding the guest's progress removes no tick and moves no place back", async () => {
  await become("reader");
  await Promise.all([tick("b~m~own"), readTo("b", 47), readTo("c", 2), startRun("d", "Second")]);
  await tick("b~m~both", null);
  deleteRun("d", progress().runs("d")[0]!);
  await become(null);
  await Promise.all([
    tick("b~m~own", null),
    tick("b~m~both"),
    tick("d~m~x"),
    readTo("b", 3),
    readTo("c", 9),
  ]);

  await become("reader");
  await answerGuestOffer("reader", true);
  expect(seen("b~m")).toEqual(["both", "own"]);
  expect(["b", "c"].map((game) => progress().get("position", game)?.order)).toEqual([47, 9]);
  switchRun("d", progress().runs("d")[0]!.id);
  expect(seen("d~m")).toEqual(["x"]);
});

test("an expired sign-in keeps its progress, also after a relaunch; a deleted account does not", async () => {
  await become("lapsed");
  await tick("e~m~a");
  await expireSession();
  await loadSession();
  expect(seen("e~m")).toEqual(["a"]);

  void tick("e~m~b");
  await dropBook("lapsed");
  expect(seen("e~m")).toEqual([]);
  expect(Object.keys(storedOnDevice()).filter((key) => key.includes("/lapsed/"))).toEqual([]);
});

test("whoever was signed in at the upgrade keeps the device's progress, and nobody after them", async () => {
  await tick("f~m~shared");
  await separateAccounts("upgrader");
  await separateAccounts("next");
  expect(
    ["upgrader", "next", null].map((userId) => bookOf(userId).get("found", "f~m~shared")),
  ).toEqual([true, undefined, true]);
});

test("ticks and the place belong to a run, bookmarks do not, and Undo finds its own run", async () => {
  await Promise.all([tick("g~m~a"), readTo("g", 5), progress().set("bookmark", "g~p", true)]);
  await startRun("g", "Copy", "first");
  await tick("g~m~b");
  expect([seen("g~m"), progress().within("position").get("g")?.order]).toEqual([["a", "b"], 5]);
  const undoReset = resetFound(["g~m~a", "g~m~b"]);

  await startRun("g", "Empty");
  undoReset();
  expect([seen("g~m"), progress().within("position").has("g")]).toEqual([[], false]);
  expect(progress().get("bookmark", "g~p")).toBe(true);

  switchRun(
    "g",
    progress()
      .runs("g")
      .find(({ name }) => name === "Copy")!.id,
  );
  const undoDelete = deleteRun(
    "g",
    progress()
      .runs("g")
      .find(({ name }) => name === "Copy")!,
  );
  expect(seen("g~m")).toEqual(["a"]);
  expect((await progress().belongings()).map(({ id }) => id)).not.toContain("g~m~b");
  undoDelete();
  expect(seen("g~m")).toEqual(["a", "b"]);
});

test("a tick is carried to another id unless the player has changed that one since", async () => {
  await tick("h~_steps~one");
  await tick("h~_steps~two");
  await progress().store.merge([
    { kind: "found", id: "h~m~two", updatedAt: Date.now() + 9, value: null },
  ]);
  await carryTicks(["one", "two"].map((name) => ({ from: `h~_steps~${name}`, to: `h~m~${name}` })));
  expect(seen("h~m")).toEqual(["one"]);
});

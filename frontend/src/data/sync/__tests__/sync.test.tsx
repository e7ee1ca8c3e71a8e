import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import fc from "fast-check";
import { launch } from "../../../testing/launch";
import { memoryDevice } from "../../../testing/memoryDevice";
import { withStandIn } from "../../../testing/standIn";
import { progress } from "../../progress/progress";
import { setSession } from "../../session/session";
import { hasWaiting, syncBook } from "../syncBook";

const backend = withStandIn();
const YEAR = 365 * 24 * 3_600_000;
const IDS = ["g~m~a", "g~m~b", "g~m~c"];

async function premiumMember() {
  const member = await backend.server.addMember();
  await backend.tools.grant(backend.server.context, member.id, "premium");
  const send = async (request) =>
    (
      await backend.server.call(
        "POST /api/sync",
        { body: { userId: member.id, ...request } },
        member,
      )
    ).body;
  return { ...member, send };
}

async function makeDevice(clockError = 0) {
  const { open } = memoryDevice(() => backend.server.context.now().getTime() + clockError);
  return {
    book: await open(),
    async relaunch() {
      this.book = await open();
    },
  };
}

/** Takes a backup of what the server holds, and gives the way to restore it. */
async function backUp() {
  const { db } = backend.server.context;
  const tables = ["progress", "progressHeads", "progressDevices"] as const;
  const saved = await Promise.all(
    tables.map((table) => db.selectFrom(table).selectAll().execute()),
  );
  return async () => {
    for (const [at, table] of tables.entries()) {
      await db.deleteFrom(table).execute();
      for (const row of saved[at]) await db.insertInto(table).values(row).execute();
    }
  };
}

const step = fc.record({
  device: fc.nat(2),
  act: fc.constantFrom(
    "tick",
    "tick",
    "untick",
    "untick",
    "sync",
    "loseRequest",
    "loseReply",
    "arriveLate",
    "relaunch",
    "backUp",
    "restore",
  ),
  pick: fc.nat(),
});

async function converge(steps, clockErrors) {
  const { send } = await premiumMember();
  const devices = await Promise.all(clockErrors.map(makeDevice));
  let restore = await backUp();
  const everSent = [];
  const lastSet = new Map();

  for (const { device: index, act, pick } of steps) {
    const device = devices[index];
    backend.server.skip(1000);
    if (act === "tick" || act === "untick") {
      lastSet.set(IDS[pick % 3], act === "tick");
      await device.book.set("found", IDS[pick % 3], act === "tick" || null);
    } else if (act === "relaunch") {
      await device.relaunch();
    } else if (act === "backUp") {
      restore = await backUp();
    } else if (act === "restore") {
      await restore();
    } else if (act === "arriveLate") {
      if (everSent.length > 0) await send(everSent[pick % everSent.length]);
    } else {
      const unreliable = async (request) => {
        everSent.push(request);
        const reply = act === "loseRequest" ? null : await send(request);
        if (act !== "sync") throw new Error("lost");
        return reply;
      };
      await syncBook(device.book, unreliable).catch((error) => expect(error.message).toBe("lost"));
    }
  }
  for (const device of [...devices, ...devices]) await syncBook(device.book, send);

  const found = devices.map(({ book }) => [...book.within("found", "g~m").keys()].sort());
  expect(found).toEqual([found[0], found[0], found[0]]);
  expect(await Promise.all(devices.map(({ book }) => hasWaiting(book)))).not.toContain(true);
  return { found: found[0], latest: IDS.filter((id) => lastSet.get(id)) };
}

const history = fc.array(step, { maxLength: 25, size: "max" });

test("three devices end on the latest changes under any order, repeat or loss of requests, and restores", async () => {
  await fc.assert(
    fc.asyncProperty(history, async (steps) => {
      const { found, latest } = await converge(steps, [0, 0, 0]);
      expect(found).toEqual(latest);
    }),
    { numRuns: 30 },
  );
});

test("they agree even when their clocks are years apart", async () => {
  await fc.assert(
    fc.asyncProperty(history, async (steps) => void (await converge(steps, [-YEAR, 0, 50 * YEAR]))),
    { numRuns: 30 },
  );
});

test("after a restore a device sends again what the server lacks, however much came since", async () => {
  const { send } = await premiumMember();
  const [{ book: one }, { book: two }] = [await makeDevice(), await makeDevice()];
  await syncBook(one, send);
  const restore = await backUp();
  await one.set("found", "g~m~a", true);
  await syncBook(one, send);
  await restore();
  await two.set("found", ["g~m~b", "g~m~c"], true);
  for (const book of [two, one, two]) await syncBook(book, send);
  expect([one, two].map((book) => book.within("found", "g~m").size)).toEqual([3, 3]);
});

test("two devices that each start a run offline end with both, and each stays in its own", async () => {
  const { send } = await premiumMember();
  const books = [(await makeDevice()).book, (await makeDevice()).book];
  for (const [at, book] of books.entries()) {
    backend.server.skip(1000);
    await book.store.set([
      { kind: "run", id: `g@r${at}`, value: { name: `Run ${at}`, startedAt: at + 1 } },
      { kind: "playing", id: "g", value: `r${at}` },
    ]);
    await book.set("found", IDS[at], true);
  }
  books.push((await makeDevice()).book);
  for (const book of [...books, ...books]) await syncBook(book, send);
  expect(books.map((book) => book.runs("g").length)).toEqual([3, 3, 3]);
  expect(books.map((book) => [...book.within("found", "g~m").keys()])).toEqual([
    [IDS[0]],
    [IDS[1]],
    [IDS[1]],
  ]);
});

test("a guest who signs in is asked once, adds their ticks, and gets the account's further place", async () => {
  const member = await premiumMember();
  const page = (order) => ({
    pageId: `app~${order}`,
    title: "",
    order,
    anchor: "",
    neighbourIds: [],
  });
  await member.send({
    cursor: "",
    changes: [{ kind: "position", id: "app", updatedAt: 5, value: page(47) }],
  });
  await launch();
  await act(() => progress().set("found", "app~map~guest", true));
  await act(() => progress().set("position", "app", page(2)));
  await act(() => setSession({ token: member.token, userId: member.id, role: "user" }));
  fireEvent.press(await screen.findByRole("button", { name: "Add to my account" }));
  await waitFor(() => expect(screen.queryByText("Add to my account")).not.toBeOnTheScreen());

  await act(() => progress().set("found", "app~map~member", true));
  await waitFor(async () => {
    const { records } = await member.send({ cursor: "", changes: [] });
    expect(records.map(({ id }) => id).sort()).toEqual(["app", "app~map~guest", "app~map~member"]);
  });
  expect(progress().get("position", "app")?.order).toBe(47);

  await act(() => setSession(null));
  expect([...progress().within("found", "app~map").keys()]).toEqual(["app~map~guest"]);
});

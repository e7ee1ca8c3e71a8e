import { act, waitFor } from "@testing-library/react-native";
import fc from "fast-check";
import { launch } from "../../../testing/launch";
import { withStandIn } from "../../../testing/standIn";
import { progress } from "../../progress/progress";
import { ProgressBook } from "../../progress/progressBook";
import { setSession } from "../../session/session";
import { syncBook, waitingIn } from "../syncBook";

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

function makeDevice(clockError) {
  const stored = new Map();
  const storage = {
    read: async (key) => stored.get(key) ?? null,
    readAll: async () => [...stored],
    write: async (key, value) => void stored.set(key, value),
  };
  const open = () =>
    new ProgressBook(storage, "", () => backend.server.context.now().getTime() + clockError);
  let cursor = 0;
  return {
    book: open(),
    cursor: { get: () => cursor, set: async (next) => void (cursor = next) },
    async relaunch() {
      this.book = open();
      await this.book.load();
    },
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
  ),
  pick: fc.nat(),
});

async function converge(steps, clockErrors) {
  const { send } = await premiumMember();
  const devices = clockErrors.map(makeDevice);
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
    } else if (act === "arriveLate") {
      if (everSent.length > 0) await send(everSent[pick % everSent.length]);
    } else {
      const unreliable = async (request) => {
        everSent.push(request);
        const reply = act === "loseRequest" ? null : await send(request);
        if (act !== "sync") throw new Error("lost");
        return reply;
      };
      await syncBook(device.book, { ...device, send: unreliable }).catch((error) =>
        expect(error.message).toBe("lost"),
      );
    }
  }
  for (const device of [...devices, ...devices]) await syncBook(device.book, { ...device, send });

  const found = devices.map(({ book }) => [...book.within("found", "g~m").keys()].sort());
  expect(found).toEqual([found[0], found[0], found[0]]);
  expect(devices.flatMap(({ book }) => waitingIn(book))).toEqual([]);
  return { found: found[0], latest: IDS.filter((id) => lastSet.get(id)) };
}

const history = fc.array(step, { maxLength: 25, size: "max" });

test("three devices end on the latest changes under any order, repeat or loss of requests", async () => {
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

test("the app sends a guest's ticks to the first Premium account, and takes that account's", async () => {
  const member = await premiumMember();
  await member.send({
    cursor: 0,
    changes: [{ kind: "bookmark", id: "app~page", updatedAt: 5, value: true }],
  });
  await launch();
  await act(() => progress().set("found", "app~map~guest", true));
  await act(() => setSession({ token: member.token, userId: member.id, role: "user" }));
  await waitFor(() => expect(progress().get("bookmark", "app~page")).toBe(true));

  await act(() => progress().set("found", "app~map~member", true));
  await waitFor(async () => {
    const { records } = await member.send({ cursor: 0, changes: [] });
    expect(records.map(({ id }) => id).sort()).toEqual([
      "app~map~guest",
      "app~map~member",
      "app~page",
    ]);
  });

  await act(() => setSession(null));
  expect([...progress().within("found", "app~map").keys()]).toEqual(["app~map~guest"]);
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { limitStorage, storedOnDevice, storedSize } from "../../../testing/deviceLimits";
import { deviceStorage, hasUnsaved$ } from "../../storage/deviceStorage";
import { ProgressBook } from "../progressBook";
import { shardName } from "../shard";

const PREFIX = "progress/guest/";
const MAP = "vale~surface";
const markers = (count: number) => Array.from({ length: count }, (_, n) => `${MAP}~m${n}`);
const ticks = (book: ProgressBook) => [...book.within("found", MAP).keys()].sort();
const keyOf = (id: string) => `v1/${PREFIX}${shardName("found", id)}`;

/** The app starting: nothing in memory but what the device has stored. */
async function start(now?: () => number) {
  const book = new ProgressBook(deviceStorage, PREFIX, now);
  await book.load();
  return book;
}

test("a tick is in memory at once, and stored before any timer could run", async () => {
  const book = await start();
  void book.set("found", `${MAP}~a`, true);
  expect(book.get("found", `${MAP}~a`)).toBe(true);
  for (let turn = 0; turn < 50; turn++) await Promise.resolve();
  expect(storedOnDevice()[keyOf(`${MAP}~a`)]).toContain('"a"');
  expect(ticks(await start())).toEqual([`${MAP}~a`]);
});

test("an untick outlasts a restart, even after the clock has gone back", async () => {
  await (await start(() => 5000)).set("found", `${MAP}~a`, true);
  const stale = await start(() => 5000);
  await (await start(() => 10)).set("found", `${MAP}~a`, null);
  await stale.set("found", markers(100), true);
  expect((await start()).get("found", `${MAP}~a`)).toBeUndefined();
});

test("two tabs that write at the same moment end up with every change", async () => {
  const change = fc.tuple(fc.nat(1), fc.constantFrom(...markers(40)), fc.boolean(), fc.boolean());
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 30 }), async (changes) => {
      await AsyncStorage.clear();
      let clock = 1000;
      const events: (() => void)[] = [];
      const tabs: ProgressBook[] = [0, 1].map((index) => {
        const write = async (key: string, text: string) => {
          const changed = storedOnDevice()[`v1/${key}`] !== text;
          const written = deviceStorage.write(key, text);
          if (changed) events.push(() => tabs[1 - index]!.absorb(key, text));
          await written;
        };
        return new ProgressBook({ ...deviceStorage, write }, PREFIX, () => (clock += 10));
      });
      const expected = new Set<string>();
      for (const [tab, id, found, waits] of changes) {
        const saved = tabs[tab]!.set("found", id, found || null);
        expected[found ? "add" : "delete"](id);
        if (waits) await saved;
      }
      do {
        for (const deliver of events.splice(0)) deliver();
        await new Promise(setImmediate);
      } while (events.length > 0);
      for (const book of [...tabs, await start()])
        expect(ticks(book)).toEqual([...expected].sort());
    }),
    { numRuns: 40 },
  );
});

test.each([1, 200])(
  "50,000 synced ticks with 36-character ids on %d maps fit, and one tick rewrites little",
  async (maps) => {
    const ids = Array.from(
      { length: 50_000 },
      (_, n) => `some-long-game-title~map-${n % maps}~${String(n).padStart(36, "0")}`,
    );
    const book = await start();
    const now = Date.now();
    await book.acceptFromServer(
      ids.map((id) => ({ kind: "found", id, updatedAt: now, value: true })),
    );
    // A browser holds 5 Mi characters. Android holds 6 MB, and reads no value over 2 MB.
    expect(storedSize()).toBeLessThan(4.5 * 2 ** 20);
    const sizes = Object.values(storedOnDevice()).map((text) => text.length);
    expect(Math.max(...sizes)).toBeLessThan(200_000);

    jest.mocked(AsyncStorage.setItem).mockClear();
    await book.set("found", ids[7]!, null);
    const writes = jest.mocked(AsyncStorage.setItem).mock.calls;
    expect(writes).toHaveLength(1);
    expect(writes[0]![1].length).toBeLessThan(storedSize() / 25);
    expect((await start()).records().filter(({ value }) => value)).toHaveLength(49_999);
  },
);

test("a cache that fills the device gives way to a tick", async () => {
  await deviceStorage.write("cache/lists", "x".repeat(1000));
  await deviceStorage.write("prefs", "{}");
  limitStorage(storedSize());
  await (await start()).set("found", `${MAP}~a`, true);
  expect(hasUnsaved$.get()).toBe(false);
  expect(ticks(await start())).toEqual([`${MAP}~a`]);
  expect(await deviceStorage.read("prefs")).toBe("{}");
});

test("a tick that cannot be saved is reported, and is saved with the next one that can", async () => {
  const book = await start();
  limitStorage(0);
  await book.set("found", `${MAP}~a`, true);
  expect([hasUnsaved$.get(), ticks(book)]).toEqual([true, [`${MAP}~a`]]);

  limitStorage(Infinity);
  await book.set("bookmark", "vale~gate", true);
  expect([hasUnsaved$.get(), ticks(await start())]).toEqual([false, [`${MAP}~a`]]);
});

test.each(["", '[["m0",17', "null", '"text"', "{}", '[7,null,["m0"],["m0","soon",true]]'])(
  "a stored value damaged to %j costs only its own part, and takes ticks again",
  async (damage) => {
    const ids = markers(200);
    await (await start()).set("found", ids, true);
    storedOnDevice()[keyOf(ids[0]!)] = damage;
    const book = await start();
    expect(ticks(book)).toEqual(ids.filter((id) => keyOf(id) !== keyOf(ids[0]!)).sort());
    await book.set("found", ids[0]!, true);
    expect(ticks(await start())).toContain(ids[0]);
  },
);

test.each(['[["a",1,true,"x"]]', '[["a",1e308,true]]'])(
  "a damaged time in %s does not swallow later changes",
  async (damage) => {
    storedOnDevice()[keyOf(`${MAP}~a`)] = damage;
    for (const value of [null, true, null] as const) {
      await (await start()).set("found", `${MAP}~a`, value);
      expect((await start()).get("found", `${MAP}~a`)).toBe(value ?? undefined);
    }
  },
);

test("a kind from a later release is left alone, also when another tab writes it", async () => {
  const [key, text] = [`${PREFIX}rating/3/vale`, '[["a",1,5]]'];
  await deviceStorage.write(key, text);
  const book = await start();
  book.absorb(key, text);
  await book.set("found", `${MAP}~a`, true);
  expect([book.records().length, await deviceStorage.read(key)]).toEqual([1, text]);
});

test("one value that the device cannot read hides no other", async () => {
  await (await start()).set("found", markers(50), true);
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error("Row too big"));
  expect(ticks(await start())).toHaveLength(50);
});

test("a change made while its last one was being sent stays in the queue", async () => {
  const book = await start(() => 1000);
  await book.set("found", [`${MAP}~a`, `${MAP}~b`], true);
  const sent = book.records("pending");
  await book.set("found", `${MAP}~b`, null);
  await book.acceptFromServer(sent, sent);
  expect((await start()).records("pending")).toMatchObject([{ id: `${MAP}~b`, value: null }]);
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { limitStorage, storedOnDevice, storedSize } from "../../../testing/deviceLimits";
import { durableStore } from "../../../platform/durableStore";
import { memoryDevice } from "../../../testing/memoryDevice";
import { deviceStorage, hasUnsaved$ } from "../../storage/deviceStorage";
import { ProgressBook } from "../progressBook";
import { RecordStore } from "../recordStore";
import { shardName } from "../shard";

const PREFIX = "progress/guest/";
const MAP = "vale~surface";
const markers = (count: number) => Array.from({ length: count }, (_, n) => `${MAP}~m${n}`);
const ticks = (book: ProgressBook) => [...book.within("found", MAP).keys()].sort();
const keyOf = (id: string) => `v1/${PREFIX}${shardName("found", id)}`;

/** The app starting: nothing in memory but what the device has stored. */
async function start(now?: () => number) {
  const book = new ProgressBook(new RecordStore(durableStore, `v1/${PREFIX}`, now), () => {});
  await book.store.loaded;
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
      let clock = 1000;
      const device = memoryDevice(() => (clock += 10));
      const tabs = [await device.open(), await device.open()];
      const expected = new Set<string>();
      for (const [tab, id, found, waits] of changes) {
        const saved = tabs[tab]!.set("found", id, found || null);
        expected[found ? "add" : "delete"](id);
        if (waits) await saved;
      }
      await device.deliver();
      for (const book of [...tabs, await device.open()])
        expect(ticks(book)).toEqual([...expected].sort());
    }),
    { numRuns: 40 },
  );
});

test("200,000 synced ticks with long ids on one map fit a phone, and a tick rewrites little", async () => {
  const ids = Array.from({ length: 200_000 }, (_, n) => `${MAP}~${String(n).padStart(36, "0")}`);
  const book = await start();
  const updatedAt = Date.now();
  await book.store.acceptFromServer(
    ids.map((id) => ({ kind: "found", id, updatedAt, value: true })),
  );
  expect(storedSize()).toBeLessThan(16 * 2 ** 20);
  // Android reads no value over 2 MB.
  const sizes = Object.values(storedOnDevice()).map((text) => text.length);
  expect(Math.max(...sizes)).toBeLessThan(2 ** 20);

  jest.mocked(AsyncStorage.multiSet).mockClear();
  await book.set("found", ids[7]!, null);
  const written = jest.mocked(AsyncStorage.multiSet).mock.calls.flatMap(([rows]) => rows);
  expect(written.flat().join("").length).toBeLessThan(storedSize() / 25);
  expect((await start()).within("found", MAP).size).toBe(199_999);
});

test("what an earlier release kept elsewhere is merged in, and forgotten only once saved", async () => {
  const key = shardName("found", `${MAP}~a`);
  const device = memoryDevice(Date.now, [[key, '[["a",5,true],["b",5,true]]']]);
  device.stored.set(key, '[["b",9,null],["c",9,true]]');
  expect(ticks(await device.open())).toEqual([`${MAP}~a`, `${MAP}~c`]);
  await device.deliver();
  expect(device.leftBehind).toEqual([]);
  expect(ticks(await device.open())).toEqual([`${MAP}~a`, `${MAP}~c`]);
});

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

test("kinds and values from a later release outlast this one's writes beside them", async () => {
  const later = [
    { kind: "rating", id: "vale~a", updatedAt: 1, value: 5 },
    ...markers(100).map((id) => ({ kind: "found", id, updatedAt: 1, value: { twice: true } })),
  ];
  await (await start()).store.acceptFromServer(later);
  const book = await start();
  await book.store.acceptFromServer([{ kind: "rating", id: "vale~b", updatedAt: 1, value: 2 }]);
  await book.set("found", `${MAP}~a`, true);
  const again = await start();
  expect(await again.store.records()).toEqual(expect.arrayContaining(later));
  expect(ticks(again)).toEqual([`${MAP}~a`]);
});

test("one value that the device cannot read hides no other", async () => {
  await (await start()).set("found", markers(50), true);
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error("Row too big"));
  expect(ticks(await start())).toHaveLength(50);
});

test("a change made while its last one was being sent stays in the queue", async () => {
  const book = await start(() => 1000);
  await book.set("found", [`${MAP}~a`, `${MAP}~b`], true);
  const sent = await book.store.records("pending");
  await book.set("found", `${MAP}~b`, null);
  await book.store.acceptFromServer(sent, sent);
  expect(await (await start()).store.records("pending")).toMatchObject([
    { id: `${MAP}~b`, value: null },
  ]);
});

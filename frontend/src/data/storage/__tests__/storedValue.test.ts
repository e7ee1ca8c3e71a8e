import { limitStorage, storedOnDevice } from "../../../testing/deviceLimits";
import { hasUnsaved$, retrySaves } from "../deviceStorage";
import { storedValue } from "../storedValue";

const counter = () => storedValue("count", (stored) => (typeof stored === "number" ? stored : 0));

async function afterRestart() {
  const value = counter();
  await value.loaded;
  return value.get();
}

test("a value outlives the app, and a damaged one falls back", async () => {
  await counter().set(4);
  expect(await afterRestart()).toBe(4);
  storedOnDevice()["v1/count"] = "{4";
  expect(await afterRestart()).toBe(0);
});

test("a change made while loading is not undone by what was stored", async () => {
  await counter().set(4);
  const value = counter();
  await Promise.all([value.set(5), value.loaded]);
  expect([value.get(), await afterRestart()]).toEqual([5, 5]);
});

test("trying a failed save again stores the latest value", async () => {
  const value = counter();
  limitStorage(0);
  await value.set(1);
  await value.set(2);
  await retrySaves();
  expect(hasUnsaved$.get()).toBe(true);
  limitStorage(Infinity);
  await retrySaves();
  expect([hasUnsaved$.get(), await afterRestart()]).toEqual([false, 2]);
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook, waitFor } from "@testing-library/react-native";
import { storedOnDevice } from "../../../testing/deviceLimits";
// Written by the first release. Never edit it: every later release must open it.
import VERSION_1 from "./fixtures/device-v1.json";

test("what the first release stored on a device still opens", async () => {
  await AsyncStorage.multiSet(Object.entries(VERSION_1));
  // Each of these reads the device as it is imported.
  const { prefs } = await import("../../prefs/prefs");
  const { useRememberedView } = await import("../../mapView/mapView");
  const { allProgressLoaded, loadProgress } = await import("../../progress/loadProgress");
  const { progress } = await import("../../progress/progress");
  const { setSession } = await import("../../session/session");
  await Promise.all([prefs.loaded, loadProgress(), allProgressLoaded()]);

  expect(prefs.get()).toMatchObject({ theme: "light", paper: "sepia", textSize: 20 });
  expect([...progress().within("found", "ember~vale").keys()]).toEqual(["ember~vale~shard-1"]);
  expect(progress().record("found", "ember~vale~shard-2")).toMatchObject({ value: null });
  expect(progress().get("bookmark", "ember~belfry")).toBe(true);
  expect(progress().get("read", "ember~belfry")).toBe("9f2c");
  expect(progress().get("position", "ember")).toMatchObject({ pageId: "ember~belfry" });

  const { result } = renderHook(() => useRememberedView("ember~vale"));
  const view = JSON.parse(VERSION_1["v1/mapView/ember~vale"]);
  await waitFor(() => expect(result.current?.view).toMatchObject(view));

  await setSession({ token: "token", userId: "member", role: "user" });
  await allProgressLoaded();
  expect([...progress().within("found", "ember~vale").keys()]).toEqual(["ember~vale~shard-3"]);
  expect(await progress().store.records("pending")).toMatchObject([
    { kind: "download", id: "ember" },
  ]);

  // A change must land under the key that already holds its record, or the old one would return.
  await progress().set("found", "ember~vale~shard-3", null);
  const ticks = (rows) => Object.keys(rows).filter((key) => key.includes("/found/"));
  expect(ticks(storedOnDevice())).toEqual(ticks(VERSION_1));
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { AxiosError, type AxiosResponse } from "axios";
import { AppState } from "react-native";
import { storedOnDevice, storedSize } from "../../../testing/deviceLimits";
import { withStandIn } from "../../../testing/standIn";
import { session$, setSession } from "../../session/session";
import { readAnswer, storeAnswer } from "../answerStore";
import { api, http } from "../client";
import { online$ } from "../connection";
import { pagedQuery } from "../pagedQuery";
import { personalQuery, publicQuery } from "../queries";
import { queryClient } from "../queryClient";
import { queryKeyOf } from "../queryKey";

const [[, tellAppState]] = jest.mocked(AppState.addEventListener).mock.calls;
const backend = withStandIn();
const KEEP = { keep: true, staleTime: 0 };
const guide = (id: string) => publicQuery("GET /api/guides/:id", { params: { id } }, KEEP);
const cacheKeys = () => Object.keys(storedOnDevice()).filter((key) => key.includes("cache/"));
const titled = (title: string) => ({ "guide.yaml": `title: ${title}`, "pages/a.md": "# A\n\nB." });

function answerAllWith(status: number, data: unknown, type: string) {
  http.defaults.adapter = async (config) => {
    const response = { config, status, data, headers: { "content-type": type } } as AxiosResponse;
    if (status < 300) return response;
    throw new AxiosError("Refused", "ERR_BAD_RESPONSE", config, null, response);
  };
}

async function readAndKeep(id: string) {
  await backend.publish(id, titled(id));
  await queryClient.fetchQuery(guide(id));
  await waitFor(() => expect(cacheKeys().join()).toContain(id));
}

async function afterRelaunch(id: string) {
  queryClient.clear();
  await queryClient.prefetchQuery(guide(id));
  return queryClient.getQueryState<{ title: string }>(guide(id).queryKey);
}

test("the kept answers stay within their cap, and the oldest go first", async () => {
  const json = JSON.stringify("x".repeat(100_000));
  const keys = Array.from({ length: 30 }, (_, index) => queryKeyOf("big", index, null));
  for (const queryKey of keys)
    await storeAnswer(JSON.stringify(queryKey), { queryKey, at: 1, json });
  expect(storedSize()).toBeLessThan(1_200_000);
  expect(await readAnswer(JSON.stringify(keys[0]))).toBeUndefined();
  expect(await readAnswer(JSON.stringify(keys[29]))).toMatchObject({ json });
});

test("only the answer that is asked for is read back, and none that another build kept", async () => {
  await readAndKeep("ember");
  await readAndKeep("moss");
  backend.switches.networkError = true;
  jest.mocked(AsyncStorage.multiGet).mockClear();
  expect((await afterRelaunch("ember"))?.data?.title).toBe("ember");
  expect(jest.mocked(AsyncStorage.multiGet).mock.calls.join()).not.toContain("moss");

  for (const key of cacheKeys()) {
    await AsyncStorage.setItem(key, storedOnDevice()[key].replace(/^\w+/, "older"));
  }
  expect((await afterRelaunch("ember"))?.data).toBeUndefined();
});

test.each([
  [200, "<html>Log in to our Wi-Fi</html>", "text/html"],
  [200, "", "text/plain"],
  [401, "<html>Proxy login</html>", "text/html"],
  [404, "<html>No such site</html>", "text/html"],
  [503, { error: "Service Unavailable", message: "Service Unavailable" }, "application/json"],
])("a %i that is not our server's is being offline, and harms nothing", async (...answer) => {
  await backend.signIn();
  await readAndKeep("ember");
  answerAllWith(...answer);
  expect(await afterRelaunch("ember")).toMatchObject({
    data: { title: "ember" },
    error: { code: "offline" },
  });
  await expect(api("GET /api/me")).rejects.toMatchObject({ code: "offline" });
  expect(online$.peek()).toBe(false);
  expect(session$.peek()).not.toBeNull();
});

test("one route's own failure is not being offline", async () => {
  answerAllWith(500, { code: "server_error", message: "It broke." }, "application/json");
  await expect(api("GET /api/guides")).rejects.toMatchObject({ status: 500, message: "It broke." });
  expect(online$.peek()).toBe(true);
});

test("an answer is asked for, and kept, only as the account that its key names", async () => {
  const { id } = await backend.signIn();
  const me = (userId: string | null) => personalQuery(userId, "GET /api/me", {}, KEEP);
  for (const other of [null, "someone else"]) {
    await expect(queryClient.fetchQuery(me(other))).rejects.toMatchObject({ status: 401 });
  }
  await queryClient.fetchQuery(me(id));
  await waitFor(() => expect(cacheKeys().join()).toContain(id));
  await setSession(null);
  expect(queryClient.getQueryData(me(id).queryKey)).toBeUndefined();
  await waitFor(() => expect(cacheKeys()).toEqual([]));
});

test("what is on screen is read again on returning to the app", async () => {
  await readAndKeep("ember");
  queryClient.mount();
  const shown = new QueryObserver(queryClient, { ...guide("ember"), refetchOnMount: false });
  const leave = shown.subscribe(() => {});
  tellAppState("background");
  await backend.publish("ember", titled("Embers"));
  tellAppState("active");
  await waitFor(() => expect(shown.getCurrentResult().data?.title).toBe("Embers"));
  leave();
  queryClient.unmount();
});

test("a long list costs one request to read again, until something is published", async () => {
  for (const id of ["a", "b", "c"]) await backend.publish(id, titled(id));
  const list = pagedQuery(null, "GET /api/guides", { query: { sort: "title", limit: 1 } });
  const titles = async () => {
    const { pages } = await queryClient.fetchInfiniteQuery({ ...list, pages: 3 });
    return pages.map(({ items }) => items[0].title);
  };
  await titles();
  const requests = jest.spyOn(http, "request");
  expect(await titles()).toEqual(["a", "b", "c"]);
  expect(requests).toHaveBeenCalledTimes(1);
  await backend.publish("c", titled("cc"));
  expect(await titles()).toEqual(["a", "b", "cc"]);
});

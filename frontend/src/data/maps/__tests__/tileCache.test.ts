import { tileUrl } from "@ggr/domain/map/tiles";
import { waitFor } from "@testing-library/react-native";
import { withStandIn } from "../../../testing/standIn";
import { api, http } from "../../api/client";
import { serverAnswers$ } from "../../api/connection";
import { TileCache } from "../tileCache";

const backend = withStandIn();

async function open(capacity: number) {
  await backend.publish("tiles", {
    "maps/vale/map.yaml": "name: Vale\nfloors: [{ id: main, name: Main, image: main.png }]",
    "maps/vale/main.png": await backend.tools.plainPicture(1024, 256),
  });
  const map = await api("GET /api/maps/:id", { params: { id: "tiles~vale" } });
  const urls = [0, 1, 2, 3, 4].map((x) => tileUrl(map.tileUrlTemplate!, { z: 2, x, y: 0 }));
  const alive = new Set<object>();
  const decode = async () => {
    const image = { dispose: () => void alive.delete(image) };
    alive.add(image);
    return image;
  };
  return { urls, alive, cache: new TileCache(capacity, decode, () => {}) };
}

test("holds no more than its capacity, and frees all of it when closed", async () => {
  const { cache, urls, alive } = await open(2);
  for (const wanted of [urls, urls.slice(2)]) {
    cache.want(wanted);
    await waitFor(() => expect(wanted.slice(0, 2).every((url) => cache.get(url))).toBe(true));
    expect(alive.size).toBe(2);
  }
  cache.close();
  expect(alive.size).toBe(0);
});

test("tries again after a failure, but not for a tile that the map does not have", async () => {
  const { cache, urls } = await open(8);
  backend.switches.networkError = true;
  cache.want([urls[0]]);
  await waitFor(() => expect(serverAnswers$.peek()).toBe(false));
  backend.switches.networkError = false;
  await waitFor(() => expect(cache.get(urls[0])).toBeDefined());

  const get = jest.spyOn(http, "get");
  cache.want([urls[4]]);
  await new Promise((resolve) => setTimeout(resolve, 900));
  cache.want([urls[4]]);
  expect(get).toHaveBeenCalledTimes(1);
  cache.close();
});

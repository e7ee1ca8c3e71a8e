import { expect, test } from "vitest";
import { MarkerTable, packMarkers } from "../../map/markerTable";
import { countByMap, mapToOpen } from "../chosen";
import { visibilityRule } from "../visibility";

test("chosen markers show alone, even from a hidden category, under the found mode and floor", () => {
  const map = {
    id: "g~m",
    floors: [{ id: "top" }, { id: "deep" }],
    categories: [{ id: "off" }, { id: "on" }],
  };
  const rows = ["top off", "top on", "top on", "deep on"].map((row, n) => {
    const [floorId, categoryId] = row.split(" ");
    return { id: `g~m~${n}`, title: "", x: 0, y: 0, floorId, categoryId };
  });
  const rule = visibilityRule(
    new MarkerTable(packMarkers(map, rows, true)),
    Uint8Array.of(0, 0, 1, 0),
    {
      floorId: "top",
      hiddenCategories: new Set(["off"]),
      foundMode: "hide",
      only: new Set(["g~m~0", "g~m~2", "g~m~3", "g~m~gone", "g~other~1"]),
    },
  );
  expect([0, 1, 2, 3].map(rule)).toEqual([null, "category", "found", "floor"]);
});

test("the map that opens holds the next marker to find, and is not a locked one", () => {
  const maps = ["extra", "isle", "caves"].map((name) => ({
    id: `g~${name}`,
    isExtra: name === "extra",
  }));
  const ids = ["g~extra~a", "g~caves~b", "g~isle~c", "g~caves~d"];
  const opened = (markers, found = [], hasExtras = false) =>
    mapToOpen(maps, markers, { hasExtras, isFound: (id) => found.includes(id) });
  expect(opened(ids)).toBe("g~caves");
  expect(opened(ids, ["g~caves~b"])).toBe("g~isle");
  expect(opened(ids, ids)).toBe("g~caves");
  expect(opened(ids, [], true)).toBe("g~extra");
  expect(opened([])).toBe("g~isle");
  expect(countByMap(ids).get("g~caves")).toBe(2);
});

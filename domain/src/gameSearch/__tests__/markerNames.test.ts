import fc from "fast-check";
import { expect, test } from "vitest";
import { finish } from "../../chunks";
import { MarkerTable, packMarkers } from "../../map/markerTable";
import { Story } from "../../spoilers/horizon";
import { indexEntries } from "../entryNames";
import { markersNamed } from "../gatherByName";
import { indexMarkers } from "../markerNames";
import { searchGame } from "../searchGame";

function mapOf(titles) {
  const map = { id: "g~m", floors: [{ id: "f" }], categories: [{ id: "a" }, { id: "b" }] };
  const rows = titles.map((title, n) => {
    const categoryId = title.endsWith("!") ? "b" : "a";
    return { id: `g~m~${n}`, title, floorId: "f", categoryId, x: 0, y: 0 };
  });
  const table = new MarkerTable(packMarkers(map, rows, true));
  const story = new Story([], []);
  const maps = [finish(indexMarkers(map, table, story))];
  const entries = finish(indexEntries({ items: [], creatures: [] }, []));
  const index = { story, maps, pages: [], entries };
  return { table, search: (query) => finish(searchGame(index, query)).items };
}

test("many titles that begin alike are one result, until the query tells them apart", () => {
  const places = ["by the mill", "by the well", "north", "south", "4"];
  const { search } = mapOf([
    ...places.map((place) => `Sky iron: ${place}`),
    "Sky iron!",
    "Old sky",
  ]);
  const lines = (query) => search(query).map(({ title, count }) => `${title} ${count}`);
  expect(lines("sky")).toEqual(["Sky iron 6", "Old sky 1"]);
  expect(lines("iron mill")).toEqual(["Sky iron: by the mill 1"]);
});

test("Show all leaves exactly the markers that a result counted, and none is listed twice", () => {
  const word = fc.constantFrom("Sky", "sky", "iron", "Iron:", "é", "-", "4", "mill!");
  const title = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(" "));
  fc.assert(
    fc.property(fc.array(title, { maxLength: 50, size: "max" }), word, (titles, query) => {
      const { table, search } = mapOf(titles);
      const hits = search(query);
      for (const hit of hits.filter(({ count }) => count > 1)) {
        expect(finish(markersNamed(table, hit.title))).toEqual(hit.markerIds);
      }
      const ids = hits.flatMap(({ markerIds }) => markerIds);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

import { expect, test } from "vitest";
import { isSamePacking, MarkerTable, packMarkers } from "../markerTable";

const map = { id: "g~m", floors: [{ id: "f" }], categories: [{ id: "c" }] };
const well = { id: "g~m~well", title: "Well", floorId: "f", categoryId: "c", x: 0.5, y: 0.5 };
const packed = (...markers) => packMarkers(map, markers, true);

test("a map that is read again is the same only if nothing in it has changed", () => {
  expect(isSamePacking(packed(well), packed(well))).toBe(true);
  for (const other of [
    undefined,
    packed(),
    packed({ ...well, y: 0.6 }),
    packed({ ...well, title: "Wall" }),
  ]) {
    expect(isSamePacking(other, packed(well))).toBe(false);
  }
  // The query cache asks about the tables too.
  const moved = new MarkerTable(packed({ ...well, y: 0.6 }));
  expect(isSamePacking(new MarkerTable(packed(well)), moved)).toBe(false);
});

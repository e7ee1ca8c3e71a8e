import { FITTED, panned, zoomedAbout } from "../pictureZoom";

const stage = { width: 400, height: 800, aspect: 2 };

test("zooming keeps the point under the fingers, and zooming out recentres", () => {
  const zoomed = zoomedAbout(FITTED, 2, 300, 400, stage);
  expect(zoomed).toMatchObject({ scale: 2, x: -100 });
  const { scale, x } = zoomedAbout(zoomed, 0.1, 0, 0, stage);
  expect([scale, Math.abs(x)]).toEqual([1, 0]);
});

test("a picture is dragged to its edge and no further", () => {
  expect(panned({ scale: 2, x: 0, y: 0 }, 999, 999, stage)).toEqual({ scale: 2, x: 200, y: 0 });
});

import { PAPERS } from "../papers";

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_ON_GROUND = [
  ...["ink", "muted", "link", "tip", "warning"].flatMap((ink) => [
    [ink, "ground"],
    [ink, "tint"],
  ]),
  ...["ink", "muted", "missable"].map((ink) => [ink, "missableTint"]),
  ["onTicked", "ticked"],
  ["ink", "match"],
  ["onCurrentMatch", "currentMatch"],
];

// The browser tests' checks cannot see into the page's frame.
test.each(Object.entries(PAPERS))("all text on the %s paper has a contrast of 4.5", (_, paper) => {
  const faint = TEXT_ON_GROUND.filter(([ink, ground]) => contrast(paper[ink], paper[ground]) < 4.5);
  expect(faint).toEqual([]);
});
